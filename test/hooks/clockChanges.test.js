import { screen } from '@testing-library/react-native';

import { buildCompletions, buildSchedule } from '../support/builders';
import {
  fillField,
  longPressButton,
  openSession,
  openTab,
  pressButton,
  selectOption,
} from '../support/playerActions';
import { advanceTime, renderApp, resumeApp, waitUntilSettled } from '../support/renderApp';

const THREE_MINUTES_MS = 180_000;
const juggling = buildSchedule({ id: 'juggling', title: 'Juggling', reminderOn: true });

describe('at midnight', () => {
  let app;

  beforeEach(async () => {
    app = await renderApp({ now: '2027-03-01T23:58', schedules: [juggling] });
  });

  test.each([
    ['stays open', () => advanceTime(THREE_MINUTES_MS)],
    ['is resumed', () => resumeApp('2027-03-02T00:01')],
  ])(
    'the header and the rows move to the new day when the app %s',
    async (_state, passMidnight) => {
      await longPressButton('Complete Juggling');

      await passMidnight();
      await waitUntilSettled();

      expect(screen.getByText('Tuesday, March 2')).toBeOnTheScreen();
      expect(screen.getByRole('button', { name: 'Complete Juggling' })).toBeOnTheScreen();
    },
  );

  test('the strip returns to today', async () => {
    await selectOption('Saturday, February 27');

    await resumeApp('2027-03-02T00:01');

    expect(screen.getByRole('radio', { name: 'Tuesday, March 2' })).toBeChecked();
  });

  test('the reminder window gains a day', async () => {
    await advanceTime(THREE_MINUTES_MS);
    await waitUntilSettled();

    expect(app.listFireDates().at(-1)).toEqual(new Date('2027-03-31T17:00'));
  });

  test('a sheet keeps the date it opened with', async () => {
    await pressButton('Complete Juggling');

    await resumeApp('2027-03-02T00:03');
    await pressButton('Save');

    expect(await app.listRows('completions')).toMatchObject([{ occurrenceDate: '2027-03-01' }]);
  });

  test('a quick log keeps the date it opened with', async () => {
    await pressButton('Quick log');
    await fillField('Title', 'Hill runs');

    await resumeApp('2027-03-02T00:03');
    await pressButton('Save');

    expect(await app.listRows('completions')).toMatchObject([{ occurrenceDate: '2027-03-01' }]);
    expect(screen.getByText('30 min logged for yesterday')).toBeOnTheScreen();
  });
});

test('shows three done days and a streak of 3 across daylight saving', async () => {
  await renderApp({
    now: '2027-03-15T20:00',
    schedules: [juggling],
    completions: buildCompletions(juggling, ['2027-03-13', '2027-03-14', '2027-03-15']),
  });

  await openSession('Juggling');

  expect(screen.getAllByLabelText(/March 1[345]: done/)).toHaveLength(3);
  expect(screen.getByLabelText('Current streak: 3')).toBeOnTheScreen();
});

describe('after travelling west over a completed day', () => {
  beforeEach(() =>
    renderApp({
      now: '2027-04-05T20:00',
      schedules: [juggling],
      completions: buildCompletions(juggling, ['2027-04-04', '2027-04-05', '2027-04-06']),
    }),
  );

  test('the totals count that day and the streak does not', async () => {
    await openTab('Stats');

    expect(screen.getByLabelText('Total sessions: 3')).toBeOnTheScreen();
    expect(screen.getByLabelText('Current streak: 2')).toBeOnTheScreen();
  });

  test('that day is already done when it arrives', async () => {
    await resumeApp('2027-04-06T08:00');

    expect(screen.getByRole('button', { name: 'Juggling, done' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Current streak: 3')).toBeOnTheScreen();
  });
});

test("follows the phone's change to a 24-hour clock", async () => {
  const app = await renderApp({ schedules: [juggling] });

  app.clock.uses24HourClock.mockReturnValue(true);
  await resumeApp();

  expect(screen.getByText('20 min · 17:00')).toBeOnTheScreen();
});

describe('the time zone', () => {
  let app;

  beforeEach(async () => {
    app = await renderApp({ schedules: [juggling] });
  });

  function resumeInNewTimeZone() {
    app.clock.getTimeZone.mockReturnValue('Europe/Madrid');
    return resumeApp();
  }

  test('causes no reload while it is unchanged', async () => {
    await resumeApp();

    expect(app.system.reloadApp).not.toHaveBeenCalled();
  });

  test('reloads the app when it changes', async () => {
    await resumeInNewTimeZone();

    expect(app.system.reloadApp).toHaveBeenCalledTimes(1);
  });

  test('delays the reload until unsaved input is saved', async () => {
    await pressButton('Quick log');
    await fillField('Title', 'Hill runs');
    await resumeInNewTimeZone();
    expect(app.system.reloadApp).not.toHaveBeenCalled();

    await pressButton('Save');

    expect(app.system.reloadApp).toHaveBeenCalledTimes(1);
  });

  test("delays the reload until a tapped reminder's sheet is closed", async () => {
    await app.tapReminder('session:juggling:2027-03-01');
    await resumeInNewTimeZone();
    expect(app.system.reloadApp).not.toHaveBeenCalled();

    await pressButton('Close');

    expect(app.system.reloadApp).toHaveBeenCalledTimes(1);
  });

  test('delays the reload until the "Mark done" that resumed the app is stored', async () => {
    const { getAllAsync } = app.connection;
    let finishRead;
    jest.spyOn(app.connection, 'getAllAsync').mockImplementationOnce(async (...parameters) => {
      await new Promise((resolve) => {
        finishRead = resolve;
      });
      return getAllAsync(...parameters);
    });
    let rowsAtReload;
    app.system.reloadApp.mockImplementationOnce(() => {
      rowsAtReload = app.listRows('completions');
    });

    await app.tapReminder('session:juggling:2027-03-01', 'markDone');
    await resumeInNewTimeZone();
    finishRead();
    await waitUntilSettled();

    expect(await rowsAtReload).toHaveLength(1);
  });
});
