import { screen } from '@testing-library/react-native';

import { buildCompletions, buildSchedule } from '../support/builders';
import { openSession } from '../support/playerActions';
import { renderApp } from '../support/renderApp';

describe('check 5: missing a day after three completed days', () => {
  beforeEach(async () => {
    const schedule = buildSchedule({ title: 'Juggling' });
    await renderApp({
      now: '2027-03-05T08:00',
      schedules: [schedule],
      completions: buildCompletions(schedule, ['2027-03-01', '2027-03-02', '2027-03-03']),
    });
    await openSession('Juggling');
  });

  test('shows a current streak of 0', () => {
    expect(screen.getByLabelText('Current streak: 0')).toBeOnTheScreen();
  });

  test('shows a longest streak of 3', () => {
    expect(screen.getByLabelText('Longest streak: 3')).toBeOnTheScreen();
  });

  test('shows no fire', () => {
    expect(screen.queryByTestId('fire-icon')).not.toBeOnTheScreen();
  });

  test('marks the missed day in the calendar', () => {
    expect(screen.getByRole('button', { name: 'Thursday, March 4: missed' })).toBeOnTheScreen();
  });
});
