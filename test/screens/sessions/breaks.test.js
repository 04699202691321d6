import { screen } from '@testing-library/react-native';

import { buildCompletions, buildPause, buildSchedule } from '../../support/builders';
import {
  fillField,
  openTab,
  pickValue,
  pressButton,
  pressControl,
} from '../../support/playerActions';
import { renderApp, resumeApp } from '../../support/renderApp';

const juggling = buildSchedule({ title: 'Juggling', reminderOn: true });
const sprints = buildSchedule({ title: 'Sprints', category: 'physical' });
const SEED = {
  now: '2027-03-10T08:00',
  schedules: [juggling, sprints],
  completions: buildCompletions(juggling, ['2027-03-01', '2027-03-02']),
};

describe('taking a break', () => {
  let app;

  beforeEach(async () => {
    app = await renderApp(SEED);
    await openTab('Sessions');
    await pressButton('Take a break');
  });

  test('pauses every active session by default', async () => {
    await pressButton('Start break');

    expect(screen.getByText('2 paused')).toBeOnTheScreen();
  });

  test('leaves an unticked session active', async () => {
    await pressControl('checkbox', 'Sprints');
    await pressButton('Start break');

    expect(screen.getByRole('button', { name: 'Sprints' })).toHaveTextContent(/Active/);
  });

  test('refuses an empty selection', async () => {
    await pressControl('checkbox', 'Juggling');
    await pressControl('checkbox', 'Sprints');
    await pressButton('Start break');

    expect(screen.getByRole('alert')).toHaveTextContent('Pick at least one session');
  });

  test('stops the reminders', async () => {
    await pressButton('Start break');

    expect(app.listFireDates()).toEqual([]);
  });

  test('restores the streak when it is backdated by 7 days', async () => {
    await pickValue('From', '2027-03-03');
    await pressButton('Start break');

    expect(screen.getByLabelText('Current streak: 2')).toBeOnTheScreen();
  });

  test.each([
    ['From', '2027-03-02'],
    ['Back on', '2027-03-10'],
  ])('does not offer "%s" %s', async (label, date) => {
    await pressButton(new RegExp(`^${label}:`));
    await fillField('Picker value', date);

    expect(screen.getByRole('button', { name: 'Done' })).toBeDisabled();
  });

  test('schedules the reminders from the return date, and says so', async () => {
    await pickValue('Back on', '2027-03-20');
    expect(screen.getByText(/Reminders start again by themselves/)).toBeOnTheScreen();

    await pressButton('Start break');

    expect(app.listFireDates()[0]).toEqual(new Date('2027-03-20T17:00'));
  });

  test('warns about a return date beyond the reminder window', async () => {
    await pickValue('Back on', '2027-04-09');

    expect(screen.getByText(/too far ahead to set reminders now/)).toBeOnTheScreen();
  });

  test('clears the return date', async () => {
    await pickValue('Back on', '2027-03-20');

    await pressButton('Clear return date');

    expect(screen.getByRole('button', { name: 'Back on: Not sure yet' })).toBeOnTheScreen();
  });
});

describe('during a break', () => {
  beforeEach(() =>
    renderApp({
      ...SEED,
      schedulePauses: [
        buildPause(juggling, '2027-03-03', '2027-03-20'),
        buildPause(sprints, '2027-03-03'),
      ],
    }),
  );

  test('says on Today that everything is paused', () => {
    expect(
      screen.getByText('All sessions are paused and their streaks are safe. Back Sat, Mar 20.'),
    ).toBeOnTheScreen();
  });

  test('shows the return date in Sessions', async () => {
    await openTab('Sessions');

    expect(screen.getByText('Paused · back Sat, Mar 20')).toBeOnTheScreen();
  });

  test('resumes several sessions at once', async () => {
    await pressButton('Resume sessions');
    await pressButton('Resume today');

    expect(screen.getByText('2 sessions to go')).toBeOnTheScreen();
  });

  test('makes a session due on its return date, with its streak', async () => {
    await resumeApp('2027-03-20T08:00');

    expect(screen.getByRole('button', { name: 'Complete Juggling' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Current streak: 2')).toBeOnTheScreen();
  });
});
