import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import {
  buildCompletions,
  buildGoal,
  buildJournalEntry,
  buildSchedule,
} from '../../support/builders';
import { dumpDatabase } from '../../support/dumpDatabase';
import {
  fillField,
  openTab,
  pickValue,
  pressButton,
  selectOption,
  setSwitch,
} from '../../support/playerActions';
import { renderApp, resumeApp } from '../../support/renderApp';
import { isSwitchOn, submitErase } from '../../support/settingsActions';

async function openSettings(options) {
  const app = await renderApp(options);
  await pressButton('Settings');
  return app;
}

test('shows the version', async () => {
  await openSettings();

  expect(screen.getByText(/^Version 1\.0\.0/)).toBeOnTheScreen();
});

describe('training', () => {
  test('a completion is silent once the sound is off', async () => {
    const { soundPlayer } = await openSettings({ schedules: [buildSchedule()] });

    await setSwitch('Completion sound', false);
    await pressButton('Back');
    await pressButton('Complete Juggling');
    await pressButton('Save');

    expect(screen.getByRole('button', { name: 'Juggling, done' })).toBeOnTheScreen();
    expect(soundPlayer.playCompletionSound).not.toHaveBeenCalled();
  });

  test('the week start survives a restart', async () => {
    const app = await openSettings();

    await selectOption('Sunday');
    await app.restartApp();
    await pressButton('Settings');

    expect(screen.getByRole('radio', { name: 'Sunday' })).toBeChecked();
  });

  test('a switch returns to its stored value when the write fails', async () => {
    const { faults } = await openSettings();

    faults.failNextWrite();
    await setSwitch('Completion sound', false);

    expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
    expect(isSwitchOn('Completion sound')).toBe(true);
  });
});

describe('reminders', () => {
  const settings = { journalReminderOn: true };

  test('turning on the journal reminder asks for permission and schedules 20:00', async () => {
    const { notifier } = await openSettings({ permission: 'undetermined' });
    expect(notifier.getState().promptCount).toBe(0);

    await setSwitch('Journal reminder', true);

    expect(notifier.getState().promptCount).toBe(1);
    expect(notifier.getState().pendingReminders[0].fireDate).toEqual(new Date('2027-03-01T20:00'));
  });

  test('a new time moves the journal reminder', async () => {
    const { notifier } = await openSettings({ settings });

    await pickValue('Journal reminder time', '21:15');

    expect(screen.getByLabelText('Journal reminder time: 9:15 PM')).toBeOnTheScreen();
    expect(notifier.getState().pendingReminders[0].fireDate).toEqual(new Date('2027-03-01T21:15'));
  });

  test('turning off the journal reminder cancels it', async () => {
    const { notifier } = await openSettings({ settings });

    await setSwitch('Journal reminder', false);

    expect(notifier.getState().pendingReminders).toEqual([]);
    expect(screen.queryByText(/^Reminders are set through/)).not.toBeOnTheScreen();
  });

  test('shows the date through which reminders are set', async () => {
    await openSettings({ settings });

    expect(screen.getByText(/^Reminders are set through Tue, Mar 30\./)).toBeOnTheScreen();
  });

  test('the permission row opens system settings and shows what was chosen there', async () => {
    const { notifier, system } = await openSettings({ settings, permission: 'denied' });
    expect(screen.getByRole('button', { name: 'Notifications' })).toHaveTextContent(/Off/);

    await pressButton('Notifications');
    notifier.setPermission('granted');
    await resumeApp();

    expect(system.openSettings).toHaveBeenCalledTimes(1);
    expect(screen.getByRole('button', { name: 'Notifications' })).toHaveTextContent(/On/);
    expect(screen.queryByText(/^Reminders are off/)).not.toBeOnTheScreen();
  });

  test('the permission row prompts while the player has not been asked', async () => {
    const { notifier, system } = await openSettings({ permission: 'undetermined' });

    await pressButton('Notifications');

    expect(notifier.getState().promptCount).toBe(1);
    expect(system.openSettings).not.toHaveBeenCalled();
  });

  if (Platform.OS === 'android') {
    test('"Alarms & reminders" opens its system screen', async () => {
      const { system } = await openSettings();

      await pressButton('Alarms & reminders');

      expect(system.openAlarmSettings).toHaveBeenCalledTimes(1);
    });
  } else {
    test('there is no "Alarms & reminders" row', async () => {
      await openSettings();

      expect(screen.queryByText('Alarms & reminders')).not.toBeOnTheScreen();
    });
  }
});

describe('erasing all data', () => {
  const schedule = buildSchedule({ reminderOn: true });
  const seed = {
    schedules: [schedule],
    completions: buildCompletions(schedule, ['2027-03-01']),
    journalEntries: [buildJournalEntry()],
    goals: [buildGoal()],
    settings: {
      soundOn: false,
      journalReminderOn: true,
      journalReminderTime: '07:00',
      weekStart: 0,
    },
  };

  test('needs the word ERASE', async () => {
    const { connection } = await openSettings(seed);
    const initialDump = await dumpDatabase(connection);

    await submitErase('erase it');

    expect(screen.getByText('Type ERASE to confirm')).toBeOnTheScreen();
    expect(await dumpDatabase(connection)).toEqual(initialDump);
  });

  test('accepts it in any letter case and empties every tab that was open', async () => {
    const emptyTextByTab = {
      Sessions: 'Add your first training session.',
      Journal: 'Your first entry starts your streak.',
      Goals: 'Set a goal for this month.',
      Stats: 'Log a session to see stats.',
      Today: 'No sessions today',
    };
    await renderApp(seed);
    for (const tabName of Object.keys(emptyTextByTab)) {
      await openTab(tabName);
    }
    await pressButton('Settings');

    await submitErase('eRaSe');

    expect(screen.getByText('All data erased')).toBeOnTheScreen();
    for (const [tabName, emptyText] of Object.entries(emptyTextByTab)) {
      await openTab(tabName);
      expect(screen.getByText(emptyText)).toBeOnTheScreen();
    }
  });

  test('returns the settings to their defaults', async () => {
    await openSettings(seed);

    await submitErase('ERASE');
    await pressButton('Settings');

    expect(isSwitchOn('Completion sound')).toBe(true);
    expect(isSwitchOn('Journal reminder')).toBe(false);
    expect(screen.getByLabelText('Journal reminder time: 8:00 PM')).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Monday' })).toBeChecked();
  });

  test('commits, cancels notifications, deletes exports and compacts, in that order', async () => {
    const { connection, files, notifier } = await openSettings(seed);
    const execAsync = jest.spyOn(connection, 'execAsync');
    const cancelAll = jest.spyOn(notifier, 'cancelAll');

    await submitErase('ERASE');

    const getStatementOrder = (keyword) =>
      execAsync.mock.invocationCallOrder[
        execAsync.mock.calls.findIndex(([sql]) => sql.startsWith(keyword))
      ];
    const [cancelOrder] = cancelAll.mock.invocationCallOrder;
    const [deleteOrder] = files.deleteCachedFiles.mock.invocationCallOrder;
    expect(getStatementOrder('COMMIT')).toBeLessThan(cancelOrder);
    expect(cancelOrder).toBeLessThan(deleteOrder);
    expect(deleteOrder).toBeLessThan(getStatementOrder('VACUUM'));
  });

  test('cancels notifications even when the database cannot be read afterwards', async () => {
    const { faults, notifier } = await openSettings(seed);

    faults.setReadsFailing(true);
    await submitErase('ERASE');

    expect(notifier.getState().pendingReminders).toEqual([]);
  });

  test('still compacts and succeeds when the exports cannot be deleted', async () => {
    const { connection, files } = await openSettings(seed);
    const execAsync = jest.spyOn(connection, 'execAsync');
    files.deleteCachedFiles.mockRejectedValue(new Error('deleteCachedFiles failed on request'));

    await submitErase('ERASE');

    expect(execAsync).toHaveBeenCalledWith(expect.stringContaining('VACUUM'));
    expect(screen.getByText('All data erased')).toBeOnTheScreen();
  });

  test('changes nothing when the write fails', async () => {
    const { connection, faults, files } = await openSettings(seed);
    const initialDump = await dumpDatabase(connection);
    await pressButton('Erase all data');
    await fillField('Type ERASE', 'ERASE');

    faults.failNextWrite();
    await pressButton('Erase everything');

    expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
    expect(await dumpDatabase(connection)).toEqual(initialDump);
    expect(files.deleteCachedFiles).not.toHaveBeenCalled();
  });
});

test('erasing dismisses the reminders that were already delivered', async () => {
  const app = await renderApp();
  await pressButton('Settings');

  await submitErase('ERASE');

  expect(app.notifier.getState().dismissCount).toBe(1);
});

test('erasing returns the other tabs to the current period', async () => {
  await renderApp();
  await openTab('Goals');
  await pressButton('Previous month');
  await openTab('Today');
  await pressButton('Settings');

  await submitErase('ERASE');
  await openTab('Goals');

  expect(screen.getByRole('heading', { name: 'March 2027' })).toBeOnTheScreen();
});
