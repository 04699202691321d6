import { screen } from '@testing-library/react-native';

import { buildCompletions, buildSchedule } from '../support/builders';
import { openSession, openTab, pressButton } from '../support/playerActions';
import { renderApp } from '../support/renderApp';

const DONE_DATES = ['2027-03-01', '2027-03-02', '2027-03-03', '2027-03-04', '2027-03-05'];

describe('check 12: deleting a schedule', () => {
  let app;
  let initialReminderCount;

  beforeEach(async () => {
    const schedule = buildSchedule({ title: 'Juggling', reminderOn: true });
    app = await renderApp({
      now: '2027-03-06T08:00',
      schedules: [schedule],
      completions: buildCompletions(schedule, DONE_DATES),
    });
    initialReminderCount = app.listFireDates().length;
    await openSession('Juggling');
    await pressButton('Edit session');
    await pressButton('Delete session');
    await pressButton('Delete');
  });

  test('removes it from Sessions', () => {
    expect(screen.getByText('Add your first training session.')).toBeOnTheScreen();
  });

  test('cancels its reminders', () => {
    expect(initialReminderCount).toBe(30);
    expect(app.listFireDates()).toEqual([]);
  });

  test('still counts the 5 sessions in Stats', async () => {
    await openTab('Stats');

    expect(screen.getByLabelText('Total sessions: 5')).toBeOnTheScreen();
  });
});
