import { fireEvent, screen } from '@testing-library/react-native';

import { dumpDatabase } from './support/dumpDatabase';
import { buildSchedule } from './support/builders';
import { fillField, longPressButton, openTab, pressButton } from './support/playerActions';
import { prepareApp, renderApp, resumeApp, waitUntilSettled } from './support/renderApp';

const juggling = buildSchedule({ title: 'Juggling' });

describe('startup', () => {
  test('keeps the splash screen until the database is open', async () => {
    const app = await prepareApp();
    let finishOpening;
    app.openDatabase.mockReturnValueOnce(
      new Promise((resolve) => {
        finishOpening = resolve;
      }),
    );
    await app.launchApp();
    expect(app.system.hideSplashScreen).not.toHaveBeenCalled();

    finishOpening(app.connection);
    await waitUntilSettled();

    expect(app.system.hideSplashScreen).toHaveBeenCalledTimes(1);
  });

  describe('with a database that does not open', () => {
    let app;

    beforeEach(async () => {
      app = await prepareApp({ schedules: [juggling] });
      app.openDatabase.mockRejectedValueOnce(new Error('unable to open database file'));
      await app.launchApp();
    });

    test('replaces the splash screen with an explanation', () => {
      expect(screen.getByRole('heading', { name: "Couldn't open your data" })).toBeOnTheScreen();
      expect(app.system.hideSplashScreen).toHaveBeenCalledTimes(1);
    });

    test('finds the data intact on "Try again"', async () => {
      await pressButton('Try again');

      expect(screen.getByRole('button', { name: 'Complete Juggling' })).toBeOnTheScreen();
    });
  });

  test('refuses a database from a newer version and leaves it untouched', async () => {
    const app = await prepareApp({ schedules: [juggling] });
    await app.connection.execAsync('PRAGMA user_version = 999');
    const expectedDump = await dumpDatabase(app.connection);

    await app.launchApp();

    expect(screen.getByRole('heading', { name: 'Update Keepup' })).toBeOnTheScreen();
    expect(await dumpDatabase(app.connection)).toEqual(expectedDump);
  });
});

test('recovers from a render error on "Try again"', async () => {
  const app = await prepareApp({ schedules: [juggling] });
  // React logs each error that a boundary catches.
  console.error.mockImplementation(() => {});
  app.clock.uses24HourClock.mockImplementation(() => {
    throw new Error('uses24HourClock failed on request');
  });
  await app.launchApp();
  expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeOnTheScreen();

  app.clock.uses24HourClock.mockReturnValue(false);
  await pressButton('Try again');

  expect(screen.getByRole('button', { name: 'Complete Juggling' })).toBeOnTheScreen();
});

describe('a failed read', () => {
  test.each([
    ['Today', () => resumeApp('2027-03-02T08:00'), '1 session to go'],
    ['Sessions', () => openTab('Sessions'), '1 active'],
    ['Session detail', () => pressButton('Juggling'), 'Past 8 weeks'],
  ])('on %s succeeds on "Try again"', async (_screenName, startRead, expectedText) => {
    const app = await renderApp({ schedules: [juggling] });
    app.faults.setReadsFailing(true);
    await startRead();

    app.faults.setReadsFailing(false);
    await pressButton('Try again');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('after a save does not report the save as failed', async () => {
    const app = await renderApp({ schedules: [juggling] });

    app.faults.setReadsFailing(true);
    await longPressButton('Complete Juggling');

    expect(screen.getByText("Couldn't load this")).toBeOnTheScreen();
    expect(screen.queryByText("Couldn't save, try again")).not.toBeOnTheScreen();
  });
});

describe('a save', () => {
  async function recordSaveReads(visitedTabs) {
    const app = await renderApp({ schedules: [juggling] });
    for (const tabName of [...visitedTabs, 'Today']) {
      await openTab(tabName);
    }
    const readSpies = ['getAllAsync', 'getFirstAsync'].map((methodName) =>
      jest.spyOn(app.connection, methodName),
    );
    await longPressButton('Complete Juggling');
    screen.unmount();
    return readSpies.flatMap((spy) => spy.mock.calls.map(([sql]) => sql));
  }

  test('reads no more after the other tabs have been opened', async () => {
    const expectedReads = await recordSaveReads([]);

    const reads = await recordSaveReads(['Sessions', 'Journal', 'Goals', 'Stats']);

    expect(reads).toEqual(expectedReads);
  });

  test('shows on a tab that was opened before it', async () => {
    await renderApp({ schedules: [juggling] });
    await openTab('Stats');
    await openTab('Today');

    await longPressButton('Complete Juggling');
    await openTab('Stats');

    expect(screen.getByLabelText('Total sessions: 1')).toBeOnTheScreen();
  });
});

test('re-renders no other field on a keystroke', async () => {
  await renderApp();
  await pressButton('Add a session');
  // The first keystroke makes the form dirty, which the whole screen observes.
  await fillField('Title', 'J');
  const minutesProps = screen.getByLabelText('Minutes').props;

  fireEvent.changeText(screen.getByLabelText('Title'), 'Ju');
  await waitUntilSettled();

  // A render creates a new props object.
  expect(screen.getByLabelText('Minutes').props).toBe(minutesProps);
});
