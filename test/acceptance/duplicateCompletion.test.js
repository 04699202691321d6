import { screen } from '@testing-library/react-native';

import { buildCompletions, buildSchedule } from '../support/builders';
import { openTab, pressButton } from '../support/playerActions';
import { renderApp } from '../support/renderApp';

describe('check 4: tapping the check of a done occurrence', () => {
  beforeEach(async () => {
    const schedule = buildSchedule({ title: 'Juggling' });
    await renderApp({
      schedules: [schedule],
      completions: buildCompletions(schedule, ['2027-03-01']),
    });
    await pressButton('Juggling, done');
  });

  test('offers edit and undo', () => {
    expect(screen.getByRole('button', { name: 'Edit' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Undo completion' })).toBeOnTheScreen();
  });

  test('creates no second completion', async () => {
    await pressButton('Edit');
    await pressButton('Save');
    await openTab('Stats');

    expect(screen.getByLabelText('Total sessions: 1')).toBeOnTheScreen();
  });
});
