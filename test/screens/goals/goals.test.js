import { screen } from '@testing-library/react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { listDates } from '../../../src/lib/calendarDate';
import { buildCompletion, buildGoal } from '../../support/builders';
import {
  fillField,
  openTab,
  pickValue,
  pressButton,
  selectOption,
} from '../../support/playerActions';
import { advanceTime, renderApp, resumeApp } from '../../support/renderApp';
import {
  adjustSlider,
  dragSlider,
  getNativeSlider,
  getSlider,
  moveSlider,
} from '../../support/sliderActions';

jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: jest.fn(),
}));

const CELEBRATION = 'Goal crushed!';
const TARGET_ERROR = 'Enter a whole number from 1 to 99,999';

const buildWeakFootGoal = (overrides) => buildGoal({ title: 'Weak foot', ...overrides });

async function openGoals(options) {
  const app = await renderApp({ now: '2027-03-10T08:00', ...options });
  await openTab('Goals');
  return app;
}

beforeEach(() => useReducedMotion.mockReturnValue(false));

describe('the list', () => {
  test('shows the empty state, with nothing to copy', async () => {
    await openGoals();

    expect(screen.getByText('Set a goal for this month.')).toBeOnTheScreen();
    expect(screen.queryByText("Copy last month's goals")).not.toBeOnTheScreen();
  });

  test("copies last month's goals at 0%", async () => {
    await openGoals({ goals: [buildWeakFootGoal({ month: '2027-02', progress: 70 })] });

    await pressButton("Copy last month's goals");

    expect(screen.getByRole('heading', { name: 'March 2027' })).toBeOnTheScreen();
    expect(getSlider('Weak foot')).toHaveAccessibilityValue({ now: 0 });
  });

  test('recovers from a failed read through "Try again"', async () => {
    const goals = [buildGoal({ progress: 40 }), buildGoal({ progress: 75 })];
    const { faults } = await renderApp({ goals });
    faults.setReadsFailing(true);
    await openTab('Goals');

    faults.setReadsFailing(false);
    await pressButton('Try again');

    expect(screen.getByLabelText('Overall completion: 58%')).toBeOnTheScreen();
  });
});

describe('the form', () => {
  test('adds a goal whose bar counts earlier sessions of its category and month', async () => {
    await openGoals({
      completions: [
        buildCompletion({ category: 'physical', minutes: 57 }),
        buildCompletion({ category: 'physical', occurrenceDate: '2027-02-28' }),
        buildCompletion({ category: 'ball_skills' }),
      ],
    });

    await pressButton('Add a goal');
    await fillField('Title', 'Get fitter');
    await selectOption('Physical');
    await selectOption('Minutes');
    await fillField('Target minutes', '200');
    await pressButton('Save goal');

    expect(screen.getByText('57 of 200 min logged')).toBeOnTheScreen();
    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 29 });
  });

  test('shows errors for a blank title and a target of 0, and keeps the input', async () => {
    await openGoals();
    await pressButton('Add goal');
    await fillField('Title', '  ');
    await selectOption('Sessions');
    await fillField('Target sessions', '0');

    await pressButton('Save goal');

    expect(screen.getByText('Enter a title')).toBeOnTheScreen();
    expect(screen.getByText(TARGET_ERROR)).toBeOnTheScreen();
    expect(screen.getByLabelText('Target sessions')).toHaveDisplayValue('0');
  });

  test('stops asking for a fix once an invalid target is switched off', async () => {
    await openGoals();
    await pressButton('Add goal');
    await fillField('Title', 'Weak foot');
    await selectOption('Sessions');
    await pressButton('Save goal');

    await selectOption('None');

    expect(screen.queryByText(/Not saved yet/)).not.toBeOnTheScreen();
  });

  test('edits a goal and keeps its progress', async () => {
    await openGoals({ goals: [buildWeakFootGoal({ progress: 40 })] });

    await pressButton('Edit Weak foot');
    await fillField('Title', 'Left foot');
    await pressButton('Save goal');

    expect(getSlider('Left foot')).toHaveAccessibilityValue({ now: 40 });
  });

  test('keeps the input when the write fails', async () => {
    const { faults } = await openGoals();
    await pressButton('Add goal');
    await fillField('Title', 'Weak foot');

    faults.failNextWrite();
    await pressButton('Save goal');

    expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Weak foot');
  });

  test('asks before it discards an edit', async () => {
    await openGoals();
    await pressButton('Add goal');
    await fillField('Title', 'Weak foot');

    await pressButton('Close');
    await pressButton('Discard');

    expect(screen.getByText('Set a goal for this month.')).toBeOnTheScreen();
  });
});

describe('the slider', () => {
  let app;

  beforeEach(async () => {
    app = await openGoals({ goals: [buildWeakFootGoal({ progress: 40 })] });
  });

  test('moves only its own figure during a drag', () => {
    moveSlider('Weak foot', [45, 50]);

    expect(screen.getByText('50%')).toBeOnTheScreen();
    expect(screen.getByLabelText('Overall completion: 40%')).toBeOnTheScreen();
  });

  test('writes once per drag', async () => {
    const runAsync = jest.spyOn(app.connection, 'runAsync');

    await dragSlider('Weak foot', 45, 50, 55, 60);

    expect(runAsync.mock.calls.filter(([sql]) => sql.includes('goals'))).toHaveLength(1);
    expect(screen.getByLabelText('Overall completion: 60%')).toBeOnTheScreen();
  });

  test.each([
    ['increment', 'Overall completion: 45%'],
    ['decrement', 'Overall completion: 35%'],
  ])("saves a screen reader's %s", async (actionName, expectedLabel) => {
    await adjustSlider('Weak foot', actionName);

    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
  });

  test('returns to the stored value, without a celebration, when the write fails', async () => {
    app.faults.failNextWrite();

    await dragSlider('Weak foot', 100);

    expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
    expect(getNativeSlider('Weak foot')).toHaveProp('value', 40);
    expect(screen.queryByText(CELEBRATION)).not.toBeOnTheScreen();
  });
});

describe('the automatic bar', () => {
  const completions = listDates('2027-03-01', '2027-03-07').map((occurrenceDate) =>
    buildCompletion({ occurrenceDate }),
  );

  test('copies its exact value into the slider', async () => {
    await openGoals({
      goals: [buildWeakFootGoal({ targetType: 'sessions', targetValue: 12 })],
      completions,
    });

    await pressButton('Use 58%');

    expect(getSlider('Weak foot')).toHaveAccessibilityValue({ now: 58 });
    expect(screen.getByLabelText('Overall completion: 58%')).toBeOnTheScreen();
  });

  test('at 100 neither moves the ring nor celebrates', async () => {
    const goal = buildGoal({ progress: 40, targetType: 'sessions', targetValue: 5 });
    await openGoals({ goals: [goal], completions });

    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 100 });
    expect(screen.getByLabelText('Overall completion: 40%')).toBeOnTheScreen();
    expect(screen.queryByText(CELEBRATION)).not.toBeOnTheScreen();
  });
});

describe('the celebration', () => {
  const finishedGoal = buildGoal({ progress: 100, celebrated: true });

  test('names only the goal while the month is unfinished', async () => {
    await openGoals({ goals: [buildWeakFootGoal(), buildGoal()] });

    await dragSlider('Weak foot', 100);

    expect(screen.getByRole('button', { name: CELEBRATION })).toHaveTextContent(/Weak foot$/);
  });

  test('closes by itself and is not repeated by 95 → 100', async () => {
    await openGoals({ goals: [buildWeakFootGoal({ progress: 80 })] });
    await dragSlider('Weak foot', 100);
    expect(screen.getByText('March is 100% complete')).toBeOnTheScreen();
    await advanceTime(4000);

    await dragSlider('Weak foot', 95);
    await dragSlider('Weak foot', 100);

    expect(screen.queryByText(CELEBRATION)).not.toBeOnTheScreen();
  });

  test('follows a deletion that completes the month, once', async () => {
    await openGoals({ goals: [finishedGoal, buildWeakFootGoal({ progress: 40 })] });
    await pressButton('Edit Weak foot');
    await pressButton('Delete Weak foot');
    await pressButton('Delete');

    await pressButton('March is 100% complete');
    await openTab('Today');
    await pressButton('Settings');
    await pressButton('Back');
    await openTab('Goals');

    expect(screen.queryByText(CELEBRATION)).not.toBeOnTheScreen();
  });

  test('does not follow such a deletion in a past month', async () => {
    const goals = [finishedGoal, buildWeakFootGoal({ progress: 40 })];
    await openGoals({ now: '2027-04-02T08:00', goals });
    await pressButton('Previous month');

    await pressButton('Delete Weak foot');
    await pressButton('Delete');

    expect(screen.getByLabelText('Overall completion: 100%')).toBeOnTheScreen();
    expect(screen.queryByText(CELEBRATION)).not.toBeOnTheScreen();
  });

  test('is the banner alone with reduced motion', async () => {
    useReducedMotion.mockReturnValue(true);
    await openGoals({ goals: [buildWeakFootGoal()] });

    await dragSlider('Weak foot', 100);

    expect(screen.getByText(CELEBRATION)).toBeOnTheScreen();
    expect(screen.queryByTestId('confetti')).not.toBeOnTheScreen();
  });
});

describe('other months', () => {
  test('a month that ends while the app is open becomes read-only', async () => {
    await openGoals({ now: '2027-03-31T23:58', goals: [buildWeakFootGoal({ progress: 40 })] });
    await resumeApp('2027-04-01T00:01');
    await pressButton('Previous month');

    await adjustSlider('Weak foot', 'increment');

    expect(getSlider('Weak foot')).toHaveAccessibilityValue({ now: 40 });
    expect(
      screen.queryByRole('button', { name: /^(Add goal|Edit Weak foot)$/ }),
    ).not.toBeOnTheScreen();
  });

  test("a late log moves a past month's bar, and its slider stays locked", async () => {
    const goal = buildWeakFootGoal({ targetType: 'minutes', targetValue: 100 });
    await renderApp({ now: '2027-04-02T08:00', goals: [goal] });
    await pressButton('Quick log');
    await fillField('Title', 'Wall passes');
    await pickValue('Date', '2027-03-31');
    await pressButton('Save');

    await openTab('Goals');
    await pressButton('Previous month');

    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 30 });
    expect(getSlider('Weak foot')).toBeDisabled();
    expect(screen.queryByText('Use 30%')).not.toBeOnTheScreen();
  });

  test('an empty past month leads back to the current one', async () => {
    await openGoals();
    await pressButton('Previous month');

    await pressButton('Go to this month');

    expect(screen.getByRole('heading', { name: 'March 2027' })).toBeOnTheScreen();
  });

  test('a future month works as the current one does', async () => {
    await openGoals();
    await pressButton('Next month');
    await pressButton('Add goal');
    await fillField('Title', 'Weak foot');
    await pressButton('Save goal');

    await dragSlider('Weak foot', 100);

    expect(screen.getByText('April is 100% complete')).toBeOnTheScreen();
  });
});

test('a tap on the track moves the slider, which iOS does only with tapToSeek', async () => {
  await renderApp({ goals: [buildGoal({ title: 'Juggles' })] });
  await openTab('Goals');

  expect(getNativeSlider('Juggles')).toHaveProp('tapToSeek', true);
});
