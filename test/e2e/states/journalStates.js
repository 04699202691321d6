import {
  CROWDED,
  EMPTY,
  failReads,
  FIELD_ERROR_TEXT,
  fillField,
  openTab,
  pickValue,
  pressButton,
  READ_ERROR_TEXT,
  waitForText,
} from './steps';

const OPEN_JOURNAL = openTab('Journal');
const OPEN_NEW_ENTRY = [OPEN_JOURNAL, pressButton('Write entry')];
const OPEN_STORED_ENTRY = [OPEN_JOURNAL, pressButton(/Yesterday/)];
const TYPE_HIGHLIGHTS = fillField('Highlights and wins', 'Kept my head up before every pass.');
// Switching to a date that has an entry keeps the typed text as a draft.
const LEAVE_DRAFT = [
  ...OPEN_NEW_ENTRY,
  TYPE_HIGHLIGHTS,
  pickValue('Entry date', '2027-03-16'),
  waitForText('Yesterday, Mar 16'),
  pressButton('Close'),
];

export const JOURNAL_STATES = [
  { name: 'journal', steps: [OPEN_JOURNAL], expectedText: 'March 2027' },
  {
    name: 'journal-empty',
    searchParams: EMPTY,
    steps: [OPEN_JOURNAL],
    expectedText: 'Your first entry starts your streak.',
  },
  {
    name: 'journal-crowded',
    searchParams: CROWDED,
    steps: [OPEN_JOURNAL],
    expectedText: 'March 2027',
  },
  {
    name: 'journal-mood-only',
    searchParams: EMPTY,
    steps: [...OPEN_NEW_ENTRY, pressButton('Save entry')],
    expectedText: /^Mood only/,
  },
  { name: 'journal-draft', steps: [...LEAVE_DRAFT], expectedText: 'Finish your draft' },
  {
    name: 'journal-search',
    steps: [OPEN_JOURNAL, fillField('Search your entries', 'coach')],
    expectedText: /coach/i,
  },
  {
    name: 'journal-no-matches',
    steps: [OPEN_JOURNAL, fillField('Search your entries', 'bicycle kick')],
    expectedText: 'No entries match',
  },
  {
    name: 'journal-read-error',
    steps: [waitForText('Write today'), failReads(), OPEN_JOURNAL],
    expectedText: READ_ERROR_TEXT,
  },
  { name: 'journal-editor-new', steps: [...OPEN_NEW_ENTRY], expectedText: 'Save entry' },
  { name: 'journal-editor-edit', steps: [...OPEN_STORED_ENTRY], expectedText: 'Save entry' },
  {
    name: 'journal-editor-crowded',
    searchParams: CROWDED,
    steps: [...OPEN_STORED_ENTRY],
    expectedText: '2,000 / 2,000',
  },
  {
    name: 'journal-editor-draft',
    steps: [...LEAVE_DRAFT, pressButton(/^Finish your draft/)],
    expectedText: /^This is your draft/,
  },
  {
    name: 'journal-editor-late-night',
    searchParams: { ...EMPTY, now: '2027-03-17T00:30' },
    steps: [...OPEN_NEW_ENTRY],
    expectedText: 'Up late? Write for yesterday',
  },
  {
    name: 'journal-editor-field-error',
    steps: [
      ...OPEN_NEW_ENTRY,
      fillField('Gratitude', 'Thanks, coach. '.repeat(140)),
      pressButton('Save entry'),
    ],
    expectedText: FIELD_ERROR_TEXT,
  },
  {
    name: 'journal-editor-read-error',
    steps: [waitForText('Write today'), failReads(), pressButton('Write today')],
    expectedText: READ_ERROR_TEXT,
  },
  {
    name: 'journal-editor-delete-dialog',
    steps: [...OPEN_STORED_ENTRY, pressButton('Delete entry')],
    expectedText: 'Delete this entry?',
  },
];
