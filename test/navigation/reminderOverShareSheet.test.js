import { screen } from '@testing-library/react-native';

import { buildCompletion, buildSchedule } from '../support/builders';
import { openTab, pressButton } from '../support/playerActions';
import { renderApp } from '../support/renderApp';

test('closes the share sheet when a reminder opens Today', async () => {
  const app = await renderApp({
    schedules: [buildSchedule({ id: 'juggling', title: 'Juggling' })],
    completions: [buildCompletion()],
  });
  await openTab('Stats');
  await pressButton('Share with a coach');

  await app.tapReminder('session:juggling:2027-03-01', 'markDone');

  expect(screen.getByRole('button', { name: 'Juggling, done' })).toBeOnTheScreen();
});
