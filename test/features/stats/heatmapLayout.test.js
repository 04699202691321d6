import { layOutHeatmap } from '../../../src/features/stats/heatmapLayout';
import { listDays, toDay } from '../../../src/lib/calendarDate';

const MONDAY = 1;
const SUNDAY = 0;

function buildHeatmap(lastDate) {
  return { firstDay: toDay(lastDate) - 364, levels: [4, ...new Array(363).fill(0), 2] };
}

function listCells(lastDate, weekStart) {
  return layOutHeatmap(buildHeatmap(lastDate), weekStart).flatMap(({ cells }) => cells);
}

test.each(['2027-03-08', '2027-03-10', '2027-03-14'])(
  'has one cell for each of the 365 days that end on %s',
  (lastDate) => {
    expect(listCells(lastDate, MONDAY).map(({ day }) => day)).toEqual(
      listDays(toDay(lastDate) - 364, toDay(lastDate)),
    );
  },
);

test('starts on the weekday of the first day, with its level', () => {
  expect(listCells('2027-03-10', MONDAY)[0]).toMatchObject({ column: 1, row: 2, level: 4 });
});

test('ends in the last column, with the level of the last day', () => {
  expect(listCells('2027-03-10', MONDAY).at(-1)).toMatchObject({ column: 26, row: 2, level: 2 });
});

test('counts rows from the week start', () => {
  expect(listCells('2027-03-10', SUNDAY).at(-1)).toMatchObject({ column: 26, row: 3 });
});

test('labels the first week that begins in each month', () => {
  const [, secondBlock] = layOutHeatmap(buildHeatmap('2027-03-10'), MONDAY);

  expect(secondBlock.monthStarts).toEqual([
    { column: 0, date: '2026-09-07' },
    { column: 4, date: '2026-10-05' },
    { column: 8, date: '2026-11-02' },
    { column: 13, date: '2026-12-07' },
    { column: 17, date: '2027-01-04' },
    { column: 21, date: '2027-02-01' },
    { column: 25, date: '2027-03-01' },
  ]);
});
