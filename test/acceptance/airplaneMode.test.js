import { onlineManager } from '@tanstack/react-query';
import { screen } from '@testing-library/react-native';

import { buildCompletions, buildGoal, buildSchedule } from '../support/builders';
import { writeEntry } from '../support/journalActions';
import {
  fillField,
  openTab,
  pickValue,
  pressButton,
  pressControl,
  selectOption,
  setSwitch,
} from '../support/playerActions';
import { renderApp } from '../support/renderApp';
import { isSwitchOn } from '../support/settingsActions';
import { dragSlider } from '../support/sliderActions';

const NETWORK_API_NAMES = ['fetch', 'XMLHttpRequest', 'WebSocket'];

describe('check 11: airplane mode', () => {
  const originalDescriptors = Object.getOwnPropertyDescriptors(globalThis);
  let networkAttempts;

  beforeEach(() => {
    onlineManager.setOnline(false);
    networkAttempts = [];
    for (const apiName of NETWORK_API_NAMES) {
      // The attempt is recorded as well, because the caller could catch the error.
      const value = jest.fn((...parameters) => {
        networkAttempts.push({ apiName, parameters });
        throw new Error(`${apiName} was called while offline`);
      });
      Object.defineProperty(globalThis, apiName, { value, configurable: true, writable: true });
    }
  });

  afterEach(() => {
    onlineManager.setOnline(true);
    for (const apiName of NETWORK_API_NAMES) {
      Object.defineProperty(
        globalThis,
        apiName,
        originalDescriptors[apiName] ?? { value: undefined },
      );
    }
    expect(networkAttempts).toEqual([]);
  });

  test('a fresh install shows its empty states', async () => {
    await renderApp();
    expect(screen.getByText('No sessions today')).toBeOnTheScreen();

    await openTab('Stats');
    expect(screen.getByText('Log a session to see stats.')).toBeOnTheScreen();
  });

  test('a weekly session is created with its reminder', async () => {
    // The Android prompt for exact alarms has been answered before.
    const settings = { alarmPromptShownAt: '2027-02-01T12:00:00.000Z' };
    const { notifier } = await renderApp({ settings });
    await openTab('Sessions');

    await pressButton('Add session');
    await fillField('Title', 'Juggling');
    await fillField('Minutes', '20');
    await selectOption('Weekly');
    await pressControl('checkbox', 'Monday');
    await pressControl('checkbox', 'Thursday');
    await setSwitch('Reminder', true);
    await pickValue('Reminder time', '17:00');
    await pressButton('Save session');

    expect(screen.getByText('Mon, Thu · 5:00 PM')).toBeOnTheScreen();
    expect(notifier.getState().pendingReminders[0].fireDate).toEqual(new Date('2027-03-01T17:00'));
  });

  test('a session is completed', async () => {
    const { soundPlayer } = await renderApp({ schedules: [buildSchedule()] });

    await pressButton('Complete Juggling');
    await fillField('Minutes', '25');
    await pressButton('Save');
    await openTab('Stats');

    expect(soundPlayer.playCompletionSound).toHaveBeenCalledTimes(1);
    expect(screen.getByLabelText('Total minutes: 25')).toBeOnTheScreen();
  });

  test('a second tap on the check offers edit and undo', async () => {
    const schedule = buildSchedule();
    await renderApp({
      schedules: [schedule],
      completions: buildCompletions(schedule, ['2027-03-01']),
    });

    await pressButton('Juggling, done');

    expect(screen.getByRole('button', { name: 'Edit' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Undo completion' })).toBeOnTheScreen();
  });

  test('a missed day breaks the streak', async () => {
    const schedule = buildSchedule();
    const completions = buildCompletions(schedule, ['2027-03-01', '2027-03-02', '2027-03-03']);
    await renderApp({ now: '2027-03-05T08:00', schedules: [schedule], completions });

    await pressButton('Juggling');

    expect(screen.getByLabelText('Current streak: 0')).toBeOnTheScreen();
    expect(screen.getByLabelText('Longest streak: 3')).toBeOnTheScreen();
  });

  test("a session on day 31 falls on February's last day", async () => {
    const schedule = buildSchedule({
      recurrence: 'monthly',
      monthDay: 31,
      startDate: '2027-01-01',
    });
    await renderApp({ now: '2027-02-28T08:00', schedules: [schedule] });

    await pressButton('Juggling');

    expect(screen.getByLabelText('Sunday, February 28: due')).toBeOnTheScreen();
  });

  test('two journal entries make a streak of 2', async () => {
    await renderApp({ now: '2027-03-02T19:00' });
    await openTab('Journal');

    await writeEntry('Scored from a corner');
    await writeEntry('Clean first touch', '2027-03-01');

    expect(screen.getByLabelText('Current streak: 2')).toBeOnTheScreen();
  });

  test('a goal dragged to 100 is celebrated', async () => {
    await renderApp({ goals: [buildGoal({ title: 'Weak foot', progress: 80 })] });
    await openTab('Goals');

    await dragSlider('Weak foot', 100);

    expect(screen.getByText('Goal crushed!')).toBeOnTheScreen();
  });

  test('a quick log moves the automatic bar', async () => {
    await renderApp({
      goals: [buildGoal({ category: 'physical', targetType: 'minutes', targetValue: 100 })],
    });

    await pressButton('Quick log');
    await fillField('Title', 'Sprints');
    await selectOption('Physical');
    await fillField('Minutes', '50');
    await pressButton('Save');
    await openTab('Goals');

    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 50 });
  });

  test('the journal reminder is saved with permission denied', async () => {
    await renderApp({ permission: 'denied' });
    await pressButton('Settings');

    await setSwitch('Journal reminder', true);

    expect(isSwitchOn('Journal reminder')).toBe(true);
    expect(screen.getByText(/^Reminders are off/)).toBeOnTheScreen();
  });

  test('a schedule is deleted with its reminders, and its sessions still count', async () => {
    const schedule = buildSchedule({ reminderOn: true });
    const dates = ['2027-03-01', '2027-03-02', '2027-03-03', '2027-03-04', '2027-03-05'];
    const { notifier } = await renderApp({
      now: '2027-03-06T08:00',
      schedules: [schedule],
      completions: buildCompletions(schedule, dates),
    });

    await pressButton('Juggling');
    await pressButton('Edit session');
    await pressButton('Delete session');
    await pressButton('Delete');
    await openTab('Stats');

    expect(notifier.getState().pendingReminders).toEqual([]);
    expect(screen.getByLabelText('Total sessions: 5')).toBeOnTheScreen();
  });
});
