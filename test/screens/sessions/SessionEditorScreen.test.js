import { screen } from '@testing-library/react-native';

import { buildCompletions, buildSchedule } from '../../support/builders';
import {
  doublePressButton,
  fillField,
  openSession,
  openTab,
  pickValue,
  pressButton,
  selectOption,
  setSwitch,
} from '../../support/playerActions';
import { prepareApp, pressBackButton, renderApp } from '../../support/renderApp';

const BANNER = 'Reminders are off — enable notifications in Settings';
const ALARM_OFFER = 'Get reminders on time';

async function openNewSession(options, openAlarmSettings = null) {
  const app = await prepareApp(options);
  app.system.openAlarmSettings = openAlarmSettings;
  await app.launchApp();
  await pressButton('Add a session');
  return app;
}

describe('a new session', () => {
  let app;

  beforeEach(async () => {
    app = await openNewSession();
    await fillField('Title', 'Juggling');
  });

  test('refuses a weekly recurrence without a day', async () => {
    await selectOption('Weekly');
    await pressButton('Save session');

    expect(screen.getByRole('alert')).toHaveTextContent('Pick at least one day');
  });

  test('drops the weekday error when the recurrence changes to daily', async () => {
    await selectOption('Weekly');
    await pressButton('Save session');

    await selectOption('Daily');

    expect(screen.queryByText(/Not saved yet/)).not.toBeOnTheScreen();
  });

  test('saves a monthly recurrence', async () => {
    await selectOption('Monthly');
    await selectOption('Day 31');
    await pressButton('Save session');
    await openTab('Sessions');

    expect(screen.getByText('Monthly on the 31st')).toBeOnTheScreen();
  });

  test('saves one row on a double tap', async () => {
    await doublePressButton('Save session');

    expect(await app.listRows('schedules')).toHaveLength(1);
  });

  test('keeps the input when the write fails', async () => {
    app.faults.failNextWrite();
    await pressButton('Save session');

    expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Juggling');
  });

  test('closes without saving once the player discards it', async () => {
    await pressButton('Close');
    await pressButton('Discard');

    expect(screen.getByText('No sessions today')).toBeOnTheScreen();
  });

  test('sets the reminder 30 minutes before the chosen time', async () => {
    await setSwitch('Reminder', true);
    await pickValue('Reminder time', '18:15');
    await selectOption('30 min before');
    await pressButton('Save session');

    expect(app.listFireDates()[0]).toEqual(new Date('2027-03-01T17:45'));
  });
});

test('prefills the editor from a starter', async () => {
  await renderApp();
  await openTab('Sessions');

  await pressButton(/^Team practice/);

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Team practice');
  expect(screen.getByLabelText('Minutes')).toHaveDisplayValue('90');
  expect(screen.getByRole('checkbox', { name: 'Tuesday' })).toBeChecked();
});

describe('a session with a completion', () => {
  beforeEach(async () => {
    const schedule = buildSchedule({ title: 'Juggling', category: 'ball_skills' });
    await renderApp({
      now: '2027-03-03T08:00',
      schedules: [schedule],
      completions: buildCompletions(schedule, ['2027-03-01']),
    });
    await openSession('Juggling');
    await pressButton('Edit session');
  });

  test('locks the start date and says why', () => {
    expect(screen.getByRole('button', { name: 'Starts: Mar 1' })).toBeDisabled();
    expect(screen.getByText(/locked because you have logged this session/)).toBeOnTheScreen();
  });

  test('shows an edit in Session detail', async () => {
    await fillField('Minutes', '40');
    await pressButton('Save session');

    expect(screen.getByText('Every day · 40 min · Next: today')).toBeOnTheScreen();
  });

  test("keeps the completion's category when the session's changes", async () => {
    await selectOption('Physical');
    await pressButton('Save session');
    await pressButton('Back');
    await openTab('Stats');

    expect(screen.getByLabelText('Ball Skills: 1 session, 20 minutes')).toBeOnTheScreen();
  });

  test("closes only the delete question on Android's back button", async () => {
    await pressButton('Delete session');

    await pressBackButton();

    expect(screen.getByRole('heading', { name: 'Edit session' })).toBeOnTheScreen();
  });
});

describe('the notification permission', () => {
  test('is not requested at launch or on opening the editor', async () => {
    const app = await openNewSession({ permission: 'undetermined' });

    expect(app.notifier.getState().promptCount).toBe(0);
  });

  test('is requested when the first reminder is turned on', async () => {
    const app = await openNewSession({ permission: 'undetermined' });

    await setSwitch('Reminder', true);

    expect(app.notifier.getState().promptCount).toBe(1);
  });

  test('shows the banner in the editor when it is refused', async () => {
    await openNewSession({ permission: 'undetermined', promptAnswer: 'denied' });

    await setSwitch('Reminder', true);

    expect(screen.getByText(BANNER)).toBeOnTheScreen();
  });

  test.each([
    ['it is denied', (notifier) => notifier.setPermission('denied')],
    ['the tenth schedule call fails', (notifier) => notifier.failScheduleCall(10)],
  ])('saves the session with a banner and no reminder when %s', async (_cause, breakNotifier) => {
    const app = await openNewSession();
    breakNotifier(app.notifier);

    await fillField('Title', 'Juggling');
    await setSwitch('Reminder', true);
    await pressButton('Save session');

    expect(screen.getByRole('button', { name: 'Complete Juggling' })).toBeOnTheScreen();
    expect(screen.getByText(BANNER)).toBeOnTheScreen();
    expect(app.listFireDates()).toEqual([]);
  });
});

describe("Android's exact alarms", () => {
  let app;

  beforeEach(async () => {
    app = await openNewSession({}, jest.fn());
    await setSwitch('Reminder', true);
  });

  test('are offered with the first reminder', async () => {
    await pressButton('Open Alarms & reminders');

    expect(app.system.openAlarmSettings).toHaveBeenCalledTimes(1);
  });

  test('are not offered again after a restart', async () => {
    await pressButton('Not now');
    await app.restartApp();

    await pressButton('Add a session');
    await setSwitch('Reminder', true);

    expect(screen.queryByText(ALARM_OFFER)).not.toBeOnTheScreen();
  });
});
