import { screen } from '@testing-library/react-native';

import {
  fillField,
  openTab,
  pickValue,
  pressButton,
  pressControl,
  selectOption,
  setSwitch,
} from '../support/playerActions';
import { renderApp, resumeApp } from '../support/renderApp';

describe('check 2: creating a weekly session with a reminder', () => {
  let app;

  beforeEach(async () => {
    app = await renderApp({
      now: '2027-02-28T08:00',
      settings: { alarmPromptShownAt: '2027-01-01T12:00:00.000Z' },
    });
    await openTab('Sessions');
    await pressButton('Add session');
    await fillField('Title', 'Juggling');
    await selectOption('Ball Skills');
    await fillField('Minutes', '20');
    await selectOption('Weekly');
    await pressControl('checkbox', 'Monday');
    await pressControl('checkbox', 'Thursday');
    await setSwitch('Reminder', true);
    await pickValue('Reminder time', '17:00');
    await pressButton('Save session');
  });

  test('lists it in Sessions as "Mon, Thu"', () => {
    expect(screen.getByRole('heading', { name: 'Ball Skills' })).toBeOnTheScreen();
    expect(screen.getByText('Mon, Thu · 5:00 PM')).toBeOnTheScreen();
  });

  test('leaves it off Today on a Sunday', async () => {
    await openTab('Today');

    expect(screen.getByText('No sessions today')).toBeOnTheScreen();
  });

  test('shows it on Today on a Monday', async () => {
    await openTab('Today');
    await resumeApp('2027-03-01T08:00');

    expect(screen.getByRole('button', { name: 'Juggling' })).toHaveTextContent(/20 min/);
  });

  test('schedules notifications for 17:00 on Monday and Thursday', () => {
    expect(app.notifier.getState().pendingReminders.slice(0, 2)).toMatchObject([
      { title: 'Juggling', fireDate: new Date('2027-03-01T17:00') },
      { title: 'Juggling', fireDate: new Date('2027-03-04T17:00') },
    ]);
  });
});
