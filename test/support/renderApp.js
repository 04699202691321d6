import { act, render, screen, userEvent } from '@testing-library/react-native';
import { AppState, BackHandler } from 'react-native';

import { createFaultInjector } from '../../dev/fakes/createFaultInjector';
import { App } from '../../src/App';
import { createTestDatabase } from './createTestDatabase';
import { createTestServices } from './createTestServices';

// Long enough for queries, debounces and transitions; shorter than any toast.
const SETTLE_STEP_MS = 100;
const SETTLE_STEP_COUNT = 4;

const appStateListeners = new Set();
const backButtonListeners = new Set();

beforeEach(() => {
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_type, listener) => {
    backButtonListeners.add(listener);
    return { remove: () => backButtonListeners.delete(listener) };
  });
});

afterEach(() => {
  jest.clearAllTimers();
  jest.useRealTimers();
});

export async function advanceTime(milliseconds) {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

/** Runs pending work. It takes several steps, because effects run only when each `act` ends. */
export async function waitUntilSettled() {
  for (let step = 0; step < SETTLE_STEP_COUNT; step += 1) {
    await advanceTime(SETTLE_STEP_MS);
  }
}

export async function leaveApp() {
  await act(async () => [...appStateListeners].forEach((listener) => listener('background')));
}

/** Returns the app to the foreground, at the local time `now` if it is given. */
export async function resumeApp(now) {
  if (now) {
    jest.setSystemTime(new Date(now));
  }
  await act(async () => [...appStateListeners].forEach((listener) => listener('active')));
  await waitUntilSettled();
}

/** Presses Android's back button. As on the phone, the latest listener receives it first. */
export async function pressBackButton() {
  await act(async () => [...backButtonListeners].reverse().some((listener) => listener()));
  await waitUntilSettled();
}

/**
 * Seeds a real SQLite database and builds the fakes, without starting the app yet. `now` is a local
 * time. The remaining options are those of createTestDatabase: records by table, and `settings`.
 */
export async function prepareApp({
  now = '2027-03-01T08:00',
  permission,
  promptAnswer,
  ...seed
} = {}) {
  const { connection } = await createTestDatabase(seed);
  jest.useFakeTimers({ now: new Date(now) });
  const faults = createFaultInjector();
  const services = createTestServices({
    connection: faults.wrapConnection(connection),
    permission,
    promptAnswer,
  });

  async function launchApp() {
    render(<App services={services} />);
    await waitUntilSettled();
  }

  async function restartApp() {
    screen.unmount();
    await launchApp();
  }

  async function tapReminder(id, action) {
    await act(async () => services.notifier.tapReminder(id, action));
    await waitUntilSettled();
  }

  return {
    ...services,
    connection,
    faults,
    launchApp,
    restartApp,
    tapReminder,
    listRows: (table) => connection.getAllAsync(`SELECT * FROM ${table} ORDER BY rowid`),
    listFireDates: () =>
      services.notifier.getState().pendingReminders.map(({ fireDate }) => fireDate),
  };
}

/** Starts the whole app on Today. Takes the options of prepareApp. */
export async function renderApp(options) {
  const app = await prepareApp(options);
  await app.launchApp();
  return app;
}

export function createUser() {
  return userEvent.setup({ advanceTimers: jest.advanceTimersByTime });
}
