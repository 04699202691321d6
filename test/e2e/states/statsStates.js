import {
  CROWDED,
  EMPTY,
  failReads,
  fillField,
  openTab,
  pressButton,
  pressRadio,
  READ_ERROR_TEXT,
  waitForText,
} from './steps';

const OPEN_STATS = openTab('Stats');
const OPEN_HISTORY = [OPEN_STATS, pressButton('History')];
const OPEN_SHARE_SHEET = [OPEN_STATS, pressButton('Share with a coach')];

export const STATS_STATES = [
  { name: 'stats', steps: [OPEN_STATS], expectedText: 'Personal bests' },
  {
    name: 'stats-empty',
    searchParams: EMPTY,
    steps: [OPEN_STATS],
    expectedText: 'Log a session to see stats.',
  },
  {
    name: 'stats-first-session',
    searchParams: EMPTY,
    steps: [
      pressButton('Quick log'),
      fillField('Title', 'Park kickabout'),
      pressButton('Save'),
      OPEN_STATS,
    ],
    expectedText: 'Personal bests',
  },
  {
    name: 'stats-past-month',
    steps: [OPEN_STATS, pressRadio('Month'), pressButton('Previous month')],
    expectedText: /the month before$/,
  },
  {
    name: 'stats-crowded',
    searchParams: CROWDED,
    steps: [OPEN_STATS],
    expectedText: 'Personal bests',
  },
  {
    name: 'stats-crowded-month',
    searchParams: CROWDED,
    steps: [OPEN_STATS, pressRadio('Month'), pressRadio('All time')],
    expectedText: /last month$/,
  },
  {
    name: 'stats-read-error',
    steps: [waitForText('Write today'), failReads(), OPEN_STATS],
    expectedText: READ_ERROR_TEXT,
  },
  { name: 'share-sheet', steps: [...OPEN_SHARE_SHEET], expectedText: 'Share PDF report' },
  {
    name: 'share-sheet-error',
    searchParams: { fault: 'share' },
    steps: [...OPEN_SHARE_SHEET, pressButton('Share PDF report')],
    expectedText: "Couldn't share the file, try again",
  },
  { name: 'history', steps: [...OPEN_HISTORY], expectedText: 'Yesterday' },
  {
    name: 'history-crowded',
    searchParams: CROWDED,
    steps: [...OPEN_HISTORY],
    expectedText: 'Today',
  },
  {
    name: 'history-empty-category',
    steps: [...OPEN_HISTORY, pressRadio('Reflection')],
    expectedText: 'Nothing in Reflection yet',
  },
  {
    name: 'history-read-error',
    steps: [OPEN_STATS, waitForText('Personal bests'), failReads(), pressButton('History')],
    expectedText: READ_ERROR_TEXT,
  },
  {
    name: 'history-editor',
    steps: [...OPEN_HISTORY, pressButton(/^Juggling/)],
    expectedText: 'Edit logged session',
  },
  {
    name: 'history-delete-dialog',
    steps: [...OPEN_HISTORY, pressButton(/^Juggling/), pressButton('Delete logged session')],
    expectedText: 'Delete this logged session?',
  },
];
