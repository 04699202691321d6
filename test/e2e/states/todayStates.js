import {
  CROWDED,
  DISCARD_TEXT,
  EMPTY,
  failNextWrite,
  failReads,
  FIELD_ERROR_TEXT,
  fillField,
  openTab,
  PERMISSION_DENIED,
  pressButton,
  pressRadio,
  READ_ERROR_TEXT,
  waitForText,
  WRITE_ERROR_TEXT,
} from './steps';

const OPEN_SHEET = pressButton('Complete Sprint ladder');
const SKIP_SESSION = [OPEN_SHEET, pressButton('Skip this day')];
const PAUSE_ALL = [openTab('Sessions'), pressButton('Take a break'), pressButton('Start break')];

async function longPressCheck(app) {
  await app.getByRole('button', 'Complete Sprint ladder').click({ delay: 1000 });
}

async function tapDeletedSessionReminder(app) {
  await app.tapReminder('session:deleted-schedule:2027-03-17');
}

export const TODAY_STATES = [
  { name: 'today', expectedText: '2 sessions to go' },
  { name: 'today-empty', searchParams: EMPTY, expectedText: 'No sessions today' },
  { name: 'today-crowded', searchParams: CROWDED, expectedText: '5 sessions to go' },
  { name: 'today-past-day', steps: [pressRadio(/March 16/)], expectedText: 'Yesterday' },
  {
    name: 'today-past-day-empty',
    searchParams: EMPTY,
    steps: [pressRadio(/March 14/)],
    expectedText: 'No sessions that day',
  },
  {
    name: 'today-all-done',
    steps: [
      OPEN_SHEET,
      pressButton('Save'),
      pressButton(/^Complete Weak-foot/),
      pressButton('Save'),
    ],
    expectedText: 'All done',
  },
  {
    name: 'today-skipped',
    steps: [...SKIP_SESSION],
    expectedText: 'Skipped. Your streak is safe.',
  },
  {
    name: 'today-undo-toast',
    steps: [longPressCheck],
    expectedText: 'Sprint ladder: 30 min logged',
  },
  {
    name: 'today-stale-reminder',
    steps: [tapDeletedSessionReminder],
    expectedText: 'That session was deleted',
  },
  {
    name: 'today-all-paused',
    steps: [...PAUSE_ALL, openTab('Today')],
    expectedText: "You're on a break",
  },
  {
    name: 'today-permission-banner',
    searchParams: PERMISSION_DENIED,
    expectedText: /^Reminders are off/,
  },
  {
    name: 'today-read-error',
    // A save makes Today read its data again when it is next shown.
    steps: [
      openTab('Goals'),
      pressButton('Use 67%'),
      waitForText('69%'),
      failReads(),
      openTab('Today'),
    ],
    expectedText: READ_ERROR_TEXT,
  },
  { name: 'completion-sheet', steps: [OPEN_SHEET], expectedText: 'Skip this day' },
  {
    name: 'completion-sheet-crowded',
    searchParams: CROWDED,
    steps: [pressButton(/^Complete 1 /), fillField('Note', 'Left foot only. '.repeat(30))],
    expectedText: '480 / 500',
  },
  {
    name: 'completion-sheet-field-error',
    steps: [OPEN_SHEET, fillField('Minutes', '601'), pressButton('Save')],
    expectedText: /600/,
  },
  {
    name: 'completion-sheet-write-error',
    steps: [OPEN_SHEET, failNextWrite(), pressButton('Save')],
    expectedText: WRITE_ERROR_TEXT,
  },
  {
    name: 'completion-sheet-discard-dialog',
    steps: [OPEN_SHEET, pressButton('More minutes'), pressButton('Close')],
    expectedText: DISCARD_TEXT,
  },
  {
    name: 'completion-sheet-done',
    steps: [pressButton('Juggling, done')],
    expectedText: 'Undo completion',
  },
  {
    name: 'completion-sheet-done-crowded',
    searchParams: CROWDED,
    steps: [pressButton(/^3 Weak-foot.*, done$/)],
    expectedText: 'Undo completion',
  },
  {
    name: 'completion-sheet-skipped',
    steps: [...SKIP_SESSION, pressButton('Sprint ladder, skipped')],
    expectedText: 'Log it anyway',
  },
  { name: 'quick-log', steps: [pressButton('Quick log')], expectedText: 'Recent' },
  {
    name: 'quick-log-empty',
    searchParams: EMPTY,
    steps: [pressButton('Quick log')],
    expectedText: 'Category',
  },
  {
    name: 'quick-log-crowded',
    searchParams: CROWDED,
    steps: [pressButton('Quick log')],
    expectedText: 'Recent',
  },
  {
    name: 'quick-log-field-errors',
    steps: [pressButton('Quick log'), fillField('Minutes', '0'), pressButton('Save')],
    expectedText: FIELD_ERROR_TEXT,
  },
  {
    name: 'quick-log-saved',
    searchParams: EMPTY,
    steps: [pressButton('Quick log'), fillField('Title', 'Park kickabout'), pressButton('Save')],
    expectedText: '1 session logged',
  },
];
