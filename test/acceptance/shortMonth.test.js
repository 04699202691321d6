import { screen } from '@testing-library/react-native';

import { buildSchedule } from '../support/builders';
import { openSession } from '../support/playerActions';
import { renderApp } from '../support/renderApp';

describe('check 6: viewing a monthly session on day 31 in February', () => {
  beforeEach(() =>
    renderApp({
      now: '2027-02-28T08:00',
      schedules: [
        buildSchedule({
          title: 'Fitness test',
          recurrence: 'monthly',
          monthDay: 31,
          startDate: '2027-02-01',
        }),
      ],
    }),
  );

  test('shows the occurrence on Today on February 28', () => {
    expect(screen.getByRole('button', { name: 'Complete Fitness test' })).toBeOnTheScreen();
  });

  test("shows February 28 as the calendar's only occurrence", async () => {
    await openSession('Fitness test');

    expect(screen.getByRole('button', { name: /February \d+:/ })).toHaveAccessibleName(
      'Sunday, February 28: due',
    );
  });
});
