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
  pickValue,
  pressButton,
  pressCheckbox,
  pressRadio,
  pressSwitch,
  READ_ERROR_TEXT,
  waitForText,
  WRITE_ERROR_TEXT,
} from './steps';

const OPEN_SESSIONS = openTab('Sessions');
const OPEN_DETAIL = [OPEN_SESSIONS, pressButton(/^Juggling/)];
const OPEN_CROWDED_DETAIL = [OPEN_SESSIONS, pressButton(/^W{60}/)];
const OPEN_NEW_SESSION = [OPEN_SESSIONS, pressButton('Add session')];
const OPEN_BREAK = [OPEN_SESSIONS, pressButton('Take a break')];
const OPEN_RESUME = [OPEN_SESSIONS, pressButton('Resume sessions')];

export const SESSION_STATES = [
  { name: 'sessions', steps: [OPEN_SESSIONS], expectedText: 'Take a break' },
  {
    name: 'sessions-empty',
    searchParams: EMPTY,
    steps: [OPEN_SESSIONS],
    expectedText: 'Add your first training session.',
  },
  {
    name: 'sessions-crowded',
    searchParams: CROWDED,
    steps: [OPEN_SESSIONS],
    expectedText: '15 active',
  },
  {
    name: 'sessions-all-paused',
    steps: [...OPEN_BREAK, pressButton('Start break')],
    expectedText: '6 paused',
  },
  {
    name: 'sessions-permission-banner',
    searchParams: PERMISSION_DENIED,
    steps: [OPEN_SESSIONS],
    expectedText: 'Take a break',
  },
  {
    name: 'sessions-read-error',
    steps: [waitForText('Write today'), failReads(), OPEN_SESSIONS],
    expectedText: READ_ERROR_TEXT,
  },
  { name: 'session-detail', steps: [...OPEN_DETAIL], expectedText: 'Past 8 weeks' },
  {
    name: 'session-detail-weekly',
    steps: [OPEN_SESSIONS, pressButton(/^Sprint ladder/)],
    expectedText: 'Past 8 weeks',
  },
  {
    name: 'session-detail-new',
    searchParams: EMPTY,
    steps: [
      ...OPEN_NEW_SESSION,
      fillField('Title', 'Juggling'),
      pressRadio('Daily'),
      pressButton('Save session'),
      waitForText('1 active'),
      pressButton(/^Juggling/),
    ],
    expectedText: 'Past 8 weeks',
  },
  {
    name: 'session-detail-paused',
    steps: [OPEN_SESSIONS, pressButton(/^Match clips/)],
    expectedText: 'Resume',
  },
  {
    name: 'session-detail-crowded',
    searchParams: CROWDED,
    steps: [...OPEN_CROWDED_DETAIL],
    expectedText: 'Past 8 weeks',
  },
  {
    name: 'session-detail-read-error',
    steps: [OPEN_SESSIONS, waitForText('Take a break'), failReads(), pressButton(/^Juggling/)],
    expectedText: READ_ERROR_TEXT,
  },
  {
    name: 'session-detail-expired-sheet',
    steps: [...OPEN_DETAIL, pressButton(/: missed$/)],
    expectedText: /up to 7 days back/,
  },
  {
    name: 'session-detail-remove-dialog',
    steps: [...OPEN_DETAIL, pressButton(/: done$/), pressButton('Undo completion')],
    expectedText: 'Remove this logged session?',
  },
  { name: 'session-editor-new', steps: [...OPEN_NEW_SESSION], expectedText: 'New session' },
  {
    name: 'session-editor-starter',
    searchParams: EMPTY,
    steps: [OPEN_SESSIONS, pressButton(/^Team practice/i)],
    expectedText: 'New session',
  },
  {
    name: 'session-editor-monthly',
    steps: [...OPEN_NEW_SESSION, pressRadio('Monthly'), pressRadio('Day 31')],
    expectedText: /^In a shorter month/,
  },
  {
    name: 'session-editor-edit',
    steps: [OPEN_SESSIONS, pressButton(/^Sprint ladder/), pressButton('Edit session')],
    expectedText: 'How early',
  },
  {
    name: 'session-editor-crowded',
    searchParams: CROWDED,
    steps: [...OPEN_CROWDED_DETAIL, pressButton('Edit session')],
    expectedText: 'How early',
  },
  {
    name: 'session-editor-field-errors',
    steps: [
      ...OPEN_NEW_SESSION,
      fillField('Minutes', '601'),
      pressRadio('Weekly'),
      pressButton('Save session'),
    ],
    expectedText: FIELD_ERROR_TEXT,
  },
  {
    name: 'session-editor-write-error',
    steps: [
      ...OPEN_DETAIL,
      pressButton('Edit session'),
      failNextWrite(),
      pressButton('Save session'),
    ],
    expectedText: WRITE_ERROR_TEXT,
  },
  {
    name: 'session-editor-permission-banner',
    searchParams: PERMISSION_DENIED,
    steps: [...OPEN_NEW_SESSION, pressSwitch('Reminder')],
    expectedText: /^Reminders are off/,
  },
  {
    name: 'session-editor-alarm-dialog',
    searchParams: { platform: 'android' },
    steps: [...OPEN_NEW_SESSION, pressSwitch('Reminder')],
    expectedText: 'Get reminders on time',
  },
  {
    name: 'session-editor-discard-dialog',
    steps: [...OPEN_NEW_SESSION, fillField('Title', 'Headers'), pressButton('Close')],
    expectedText: DISCARD_TEXT,
  },
  {
    name: 'session-editor-delete-dialog',
    steps: [...OPEN_DETAIL, pressButton('Edit session'), pressButton('Delete session')],
    expectedText: 'Delete this session?',
  },
  { name: 'break', steps: [...OPEN_BREAK], expectedText: 'Sessions to pause' },
  {
    name: 'break-near-return',
    steps: [...OPEN_BREAK, pickValue('Back on', '2027-03-24')],
    expectedText: /^Reminders start again/,
  },
  {
    name: 'break-distant-return',
    steps: [...OPEN_BREAK, pickValue('Back on', '2027-06-01')],
    expectedText: /^Your next session is too far ahead/,
  },
  {
    name: 'break-crowded',
    searchParams: CROWDED,
    steps: [...OPEN_BREAK],
    expectedText: 'Sessions to pause',
  },
  { name: 'resume', steps: [...OPEN_RESUME], expectedText: 'Sessions to resume' },
  {
    name: 'resume-field-error',
    steps: [...OPEN_RESUME, pressCheckbox('Match clips'), pressButton('Resume today')],
    expectedText: FIELD_ERROR_TEXT,
  },
];
