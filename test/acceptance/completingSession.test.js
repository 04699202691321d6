import { screen, within } from '@testing-library/react-native';

import { buildSchedule } from '../support/builders';
import { fillField, openTab, pressButton } from '../support/playerActions';
import { renderApp } from '../support/renderApp';

describe('check 3: completing a session', () => {
  let app;

  beforeEach(async () => {
    app = await renderApp({ schedules: [buildSchedule({ title: 'Juggling' })] });
    await pressButton('Complete Juggling');
    await fillField('Minutes', '25');
    await pressButton('Save');
  });

  test('plays the sound', () => {
    expect(app.soundPlayer.playCompletionSound).toHaveBeenCalledTimes(1);
  });

  test('shows the row as done', () => {
    expect(screen.getByRole('button', { name: 'Juggling, done' })).toBeOnTheScreen();
  });

  test('shows a streak of 1 with fire', () => {
    const streak = screen.getByLabelText('Current streak: 1');

    expect(within(streak).getByTestId('fire-icon')).toBeOnTheScreen();
  });

  test('still shows the completion after a restart', async () => {
    await app.restartApp();

    expect(screen.getByRole('button', { name: 'Juggling' })).toHaveTextContent(/25 min done/);
  });

  test('counts 1 session and 25 minutes in Stats', async () => {
    await openTab('Stats');

    expect(screen.getByLabelText('Total sessions: 1')).toBeOnTheScreen();
    expect(screen.getByLabelText('Total minutes: 25')).toBeOnTheScreen();
  });
});
