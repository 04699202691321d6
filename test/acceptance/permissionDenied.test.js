import { screen } from '@testing-library/react-native';

import { pressButton, setSwitch } from '../support/playerActions';
import { renderApp } from '../support/renderApp';
import { isSwitchOn } from '../support/settingsActions';

describe('check 10: reminders with permission denied', () => {
  let app;

  beforeEach(async () => {
    app = await renderApp({ permission: 'denied' });
    jest.spyOn(app.notifier, 'schedule');
    await pressButton('Settings');
    await setSwitch('Journal reminder', true);
  });

  test('saves the setting', async () => {
    await app.restartApp();
    await pressButton('Settings');

    expect(isSwitchOn('Journal reminder')).toBe(true);
  });

  test('explains in the banner that reminders are off', () => {
    expect(
      screen.getByText('Reminders are off — enable notifications in Settings'),
    ).toBeOnTheScreen();
  });

  test('schedules nothing', () => {
    expect(app.notifier.schedule).not.toHaveBeenCalled();
  });
});
