import {
  CROWDED,
  dragSlider,
  EMPTY,
  failNextWrite,
  failReads,
  FIELD_ERROR_TEXT,
  fillField,
  openTab,
  pressButton,
  pressRadio,
  READ_ERROR_TEXT,
  waitForText,
  WRITE_ERROR_TEXT,
} from './steps';

const OPEN_GOALS = openTab('Goals');
const OPEN_NEW_GOAL = [OPEN_GOALS, pressButton('Add goal')];
const OPEN_STORED_GOAL = [OPEN_GOALS, pressButton('Edit 300 minutes of speed work')];
const LONG_TITLE =
  'Score with my weak foot from outside the box in three league matches this month';

export const GOAL_STATES = [
  { name: 'goals', steps: [OPEN_GOALS], expectedText: '100 juggles in a row' },
  {
    name: 'goals-empty',
    searchParams: EMPTY,
    steps: [OPEN_GOALS],
    expectedText: 'Set a goal for this month.',
  },
  { name: 'goals-crowded', searchParams: CROWDED, steps: [OPEN_GOALS], expectedText: 'Overall' },
  {
    name: 'goals-past-month',
    steps: [OPEN_GOALS, pressButton('Previous month')],
    expectedText: /^This month is over/,
  },
  {
    name: 'goals-past-month-empty',
    searchParams: EMPTY,
    steps: [OPEN_GOALS, pressButton('Previous month')],
    expectedText: 'No goals that month',
  },
  {
    name: 'goals-next-month',
    steps: [OPEN_GOALS, pressButton('Next month')],
    expectedText: "Copy last month's goals",
  },
  {
    name: 'goals-celebration',
    steps: [OPEN_GOALS, dragSlider('100 juggles in a row', 100)],
    expectedText: 'Goal crushed!',
  },
  {
    name: 'goals-month-celebration',
    searchParams: EMPTY,
    steps: [
      ...OPEN_NEW_GOAL,
      fillField('Title', LONG_TITLE),
      pressButton('Save goal'),
      dragSlider(LONG_TITLE, 100),
    ],
    expectedText: 'March is 100% complete',
  },
  {
    name: 'goals-write-error',
    steps: [OPEN_GOALS, failNextWrite(), pressButton(/^Use \d+%$/)],
    expectedText: WRITE_ERROR_TEXT,
  },
  {
    name: 'goals-read-error',
    steps: [waitForText('Write today'), failReads(), OPEN_GOALS],
    expectedText: READ_ERROR_TEXT,
  },
  { name: 'goal-editor-new', steps: [...OPEN_NEW_GOAL], expectedText: 'New goal for March' },
  { name: 'goal-editor-edit', steps: [...OPEN_STORED_GOAL], expectedText: 'Target minutes' },
  {
    name: 'goal-editor-field-errors',
    steps: [...OPEN_NEW_GOAL, pressRadio('Sessions'), pressButton('Save goal')],
    expectedText: FIELD_ERROR_TEXT,
  },
  {
    name: 'goal-editor-delete-dialog',
    steps: [...OPEN_STORED_GOAL, pressButton(/^Delete /)],
    expectedText: 'Delete this goal?',
  },
];
