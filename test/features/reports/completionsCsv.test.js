import Papa from 'papaparse';

import { buildCompletionsCsv } from '../../../src/features/reports/completionsCsv';
import { buildCompletion } from '../../support/builders';

function exportAndParse(overrides) {
  const csv = buildCompletionsCsv([buildCompletion(overrides)], { includeNotes: true });
  return Papa.parse(csv, { header: true }).data[0];
}

test('writes a header and one CRLF-separated row per completion', () => {
  const completions = [
    buildCompletion({ title: 'Juggling', minutes: 25 }),
    buildCompletion({ title: 'Sprints', category: 'physical', occurrenceDate: '2027-03-02' }),
  ];

  expect(buildCompletionsCsv(completions, { includeNotes: false }).split('\r\n')).toEqual([
    '\uFEFFDate,Session,Category,Minutes',
    '2027-03-01,Juggling,Ball Skills,25',
    '2027-03-02,Sprints,Physical,30',
  ]);
});

test('starts with the UTF-8 byte order mark', () => {
  const bytes = Buffer.from(buildCompletionsCsv([], { includeNotes: false }));

  expect([...bytes.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
});

test('writes only the header when there are no completions', () => {
  expect(buildCompletionsCsv([], { includeNotes: true })).toBe(
    '\uFEFFDate,Session,Category,Minutes,Note',
  );
});

test('omits the note column without includeNotes', () => {
  const completions = [buildCompletion({ note: 'Knee hurt' })];

  expect(buildCompletionsCsv(completions, { includeNotes: false })).toBe(
    '\uFEFFDate,Session,Category,Minutes\r\n2027-03-01,Pickup game,Ball Skills,30',
  );
});

test('writes a null note as an empty cell', () => {
  expect(exportAndParse({ note: null }).Note).toBe('');
});

test('preserves accents, emoji, commas and quotes', () => {
  expect(exportAndParse({ title: 'Tir/été, "A" ⚽' }).Session).toBe('Tir/été, "A" ⚽');
});

test('keeps a multi-line note in one cell', () => {
  expect(exportAndParse({ note: 'Left foot\nRight foot' }).Note).toBe('Left foot\nRight foot');
});

test.each([
  ['=1+1', "'=1+1"],
  ['+x', "'+x"],
  ['-x', "'-x"],
  ['@x', "'@x"],
])('escapes the formula prefix of the title %j', (title, expectedCell) => {
  expect(exportAndParse({ title }).Session).toBe(expectedCell);
});

test.each([
  ['=1+1\nsecond line', "'=1+1\nsecond line"],
  ['- cones\n- ladder', "'- cones\n- ladder"],
  ['\t=1+1', "'\t=1+1"],
])('escapes the formula prefix of the note %j', (note, expectedCell) => {
  expect(exportAndParse({ note }).Note).toBe(expectedCell);
});

test('does not escape a formula character inside the text', () => {
  expect(exportAndParse({ title: '5-a-side + rondo' }).Session).toBe('5-a-side + rondo');
});
