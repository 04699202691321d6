/** @jest-environment ./test/support/TimeZoneEnvironment.js */
import { createFakeNotifier } from '../../../dev/fakes/createFakeNotifier';
import { deleteCompletion } from '../../../src/features/completions/completionRepository';
import { completeOccurrence } from '../../../src/features/occurrences/completeOccurrence';
import { createReminderScheduler } from '../../../src/features/reminders/createReminderScheduler';
import { deleteSchedule } from '../../../src/features/schedules/scheduleRepository';
import { toLocalDate, toLocalInstant, toLocalTime } from '../../../src/lib/calendarDate';
import { buildJournalEntry, buildPause, buildSchedule } from '../../support/builders';
import { createTestStore } from '../../support/createTestStore';
import { describeInTimeZones, setTimeZone } from '../../support/timeZones';

const JUGGLING = buildSchedule({ id: 'juggling', reminderOn: true });

/** Returns a scheduler after its first rebuild. */
async function startScheduler({
  today = '2027-03-01',
  time = '08:00',
  now = toLocalInstant(today, time),
  notifier = createFakeNotifier(),
  ...records
} = {}) {
  const store = await createTestStore({ today, schedules: [JUGGLING], ...records });
  const clock = { getNow: () => now };
  const scheduler = createReminderScheduler({ database: store.database, notifier, clock });
  await scheduler.rebuildReminders();
  const listReminders = () => notifier.getState().pendingReminders;
  const listFireTimes = () =>
    listReminders().map(({ fireDate }) => `${toLocalDate(fireDate)} ${toLocalTime(fireDate)}`);
  return { store, notifier, scheduler, listReminders, listFireTimes };
}

describeInTimeZones(() => {
  test('the window is today and the next 29 days', async () => {
    const fireTimes = (await startScheduler()).listFireTimes();
    expect(fireTimes).toHaveLength(30);
    expect([fireTimes[0], fireTimes[29]]).toEqual(['2027-03-01 17:00', '2027-03-30 17:00']);
  });

  test('an offset moves the reminder earlier', async () => {
    const schedules = [{ ...JUGGLING, reminderOffsetMin: 30 }];
    expect((await startScheduler({ schedules })).listFireTimes()[0]).toBe('2027-03-01 16:30');
  });

  test('an offset across midnight fires the day before, for the same occurrence', async () => {
    const schedules = [{ ...JUGGLING, reminderTime: '00:15', reminderOffsetMin: 30 }];
    const { listFireTimes, listReminders } = await startScheduler({ schedules });
    expect(listFireTimes()[0]).toBe('2027-03-01 23:45');
    expect(listReminders()[0].id).toBe('session:juggling:2027-03-02');
  });

  test('the earliest 63 of 73 reminders are kept', async () => {
    const weekly = { reminderOn: true, recurrence: 'weekly' };
    const { listFireTimes, scheduler } = await startScheduler({
      schedules: [
        JUGGLING,
        buildSchedule({ ...weekly, weekdays: [2, 4], reminderTime: '18:00' }),
        buildSchedule({ ...weekly, weekdays: [6], reminderTime: '10:00' }),
      ],
      settings: { journalReminderOn: true },
    });
    expect(listFireTimes()).toHaveLength(63);
    expect(listFireTimes()[62]).toBe('2027-03-26 20:00');
    expect(scheduler.getStatus()).toMatchObject({
      lastReminderDate: '2027-03-26',
    });
  });

  test.each([
    [55, '2027-03-01 17:00'],
    [56, '2027-03-02 17:00'],
  ])('at 16:59:%i the first reminder is %s', async (seconds, expected) => {
    const now = new Date(2027, 2, 1, 16, 59, seconds);
    expect((await startScheduler({ now })).listFireTimes()[0]).toBe(expected);
  });

  test("completing removes only today's reminder, and undo restores it", async () => {
    const { store, scheduler, listFireTimes } = await startScheduler({ time: '16:00' });
    const variables = { schedule: JUGGLING, date: '2027-03-01', minutes: 20, note: null };
    const completionId = await store.write(completeOccurrence, variables);
    await scheduler.rebuildReminders();
    expect(listFireTimes()[0]).toBe('2027-03-02 17:00');

    await store.write(deleteCompletion, completionId);
    await scheduler.rebuildReminders();
    expect(listFireTimes()[0]).toBe('2027-03-01 17:00');
  });

  test('a skipped occurrence has no reminder', async () => {
    const scheduleSkips = [{ scheduleId: 'juggling', date: '2027-03-01' }];
    expect((await startScheduler({ scheduleSkips })).listFireTimes()[0]).toBe('2027-03-02 17:00');
  });

  test('reminders start again on the return date of a pause', async () => {
    const schedulePauses = [buildPause(JUGGLING, '2027-03-01', '2027-03-29')];
    expect((await startScheduler({ schedulePauses })).listFireTimes()).toEqual([
      '2027-03-29 17:00',
      '2027-03-30 17:00',
    ]);
  });

  test.each([
    ['Scored', '2027-03-02 20:00'],
    ['', '2027-03-01 20:00'],
  ])('with the journal text %j today, its first reminder is %s', async (highlights, expected) => {
    const { listFireTimes } = await startScheduler({
      schedules: [],
      journalEntries: [buildJournalEntry({ highlights })],
      settings: { journalReminderOn: true },
    });
    expect(listFireTimes()[0]).toBe(expected);
  });
});

test.each([
  ['America/New_York', '2027-03-13', '17:00', ['2027-03-13T22:00', '2027-03-14T21:00']],
  ['America/New_York', '2027-03-13', '02:30', ['2027-03-13T07:30', '2027-03-14T07:30']],
  ['America/New_York', '2027-11-07', '01:30', ['2027-11-07T05:30', '2027-11-08T06:30']],
  ['America/Havana', '2027-03-13', '00:30', ['2027-03-13T05:30', '2027-03-14T05:30']],
  ['Australia/Sydney', '2027-04-03', '17:00', ['2027-04-03T06:00', '2027-04-04T07:00']],
  ['Pacific/Kiritimati', '2027-03-13', '09:00', ['2027-03-12T19:00', '2027-03-13T19:00']],
])('in %s from %s, %s fires at %j UTC', async (timeZone, today, reminderTime, expected) => {
  setTimeZone(timeZone);
  const schedules = [{ ...JUGGLING, reminderTime }];
  const { listReminders } = await startScheduler({ today, time: '00:01', schedules });
  const instants = listReminders().map(({ fireDate }) => fireDate.toISOString().slice(0, 16));
  expect(instants.slice(0, 2)).toEqual(expected);
});

describe('content', () => {
  test.each([
    [0, 'Time to train: Ball Skills · 20 min.'],
    [30, 'Starts in 30 minutes: Ball Skills · 20 min.'],
  ])('with offset %i, a session reminder says "%s"', async (reminderOffsetMin, body) => {
    const schedules = [{ ...JUGGLING, reminderOffsetMin }];
    const [reminder] = (await startScheduler({ schedules })).listReminders();
    expect(reminder).toMatchObject({ title: 'Juggling', body, canMarkDone: true });
  });

  test('a journal reminder cannot be marked done', async () => {
    const settings = { journalReminderOn: true };
    const [reminder] = (await startScheduler({ schedules: [], settings })).listReminders();
    expect(reminder).toMatchObject({ id: 'journal:2027-03-01', canMarkDone: false });
  });

  test('only the last reminder asks the player to open the app', async () => {
    const reminders = (await startScheduler()).listReminders();
    const ids = reminders.filter(({ body }) => body.includes('Open Keepup')).map(({ id }) => id);
    expect(ids).toEqual(['session:juggling:2027-03-30']);
  });
});

describe('rebuilding', () => {
  test('a session with its reminder off has none', async () => {
    const { listReminders } = await startScheduler({ schedules: [buildSchedule()] });
    expect(listReminders()).toEqual([]);
  });

  test('an open pause stops all reminders', async () => {
    const schedulePauses = [buildPause(JUGGLING, '2027-03-01')];
    expect((await startScheduler({ schedulePauses })).listReminders()).toEqual([]);
  });

  test('deleting a schedule cancels its reminders', async () => {
    const { store, scheduler, listReminders } = await startScheduler();
    await store.write(deleteSchedule, 'juggling');
    await scheduler.rebuildReminders();
    expect(listReminders()).toEqual([]);
  });

  test('a rebuild requested during another leaves one reminder per occurrence', async () => {
    const { notifier, scheduler, listReminders } = await startScheduler();
    const secondRebuild = new Promise((resolve) => {
      const unsubscribe = notifier.subscribeToState(() => {
        unsubscribe();
        resolve(scheduler.rebuildReminders());
      });
    });
    await Promise.all([scheduler.rebuildReminders(), secondRebuild]);
    expect(listReminders()).toHaveLength(30);
  });

  test('requests that wait together share one rebuild', async () => {
    const { notifier, scheduler } = await startScheduler();
    jest.spyOn(notifier, 'cancelAll');
    await Promise.all([scheduler.rebuildReminders(), scheduler.rebuildReminders()]);
    expect(notifier.cancelAll).toHaveBeenCalledTimes(1);
  });

  test('the OS ids are stored by schedule', async () => {
    const { store } = await startScheduler({
      schedules: [{ ...JUGGLING, recurrence: 'monthly', monthDay: 5 }],
    });
    const [{ notificationIds }] = await store.listRows('settings');
    expect(JSON.parse(notificationIds)).toEqual({ juggling: ['os-1'] });
  });

  test('a listener is notified until it unsubscribes', async () => {
    const { scheduler } = await startScheduler();
    const listener = jest.fn();
    const unsubscribe = scheduler.subscribe(listener);
    await scheduler.rebuildReminders();
    unsubscribe();
    await scheduler.rebuildReminders();
    expect(listener).toHaveBeenCalledTimes(1);
  });
});

describe('permission and failures', () => {
  test('a rebuild never shows the permission prompt', async () => {
    const notifier = createFakeNotifier({ permission: 'undetermined' });
    await startScheduler({ notifier });
    expect(notifier.getState().promptCount).toBe(0);
  });

  test('without permission, schedule is never called and the status is blocked', async () => {
    const notifier = createFakeNotifier({ permission: 'denied' });
    jest.spyOn(notifier, 'schedule');
    const { scheduler } = await startScheduler({ notifier });
    expect(notifier.schedule).not.toHaveBeenCalled();
    expect(scheduler.getStatus()).toMatchObject({ isBlocked: true, lastReminderDate: null });
  });

  test('without permission and without reminders, the status is not blocked', async () => {
    const notifier = createFakeNotifier({ permission: 'denied' });
    const { scheduler } = await startScheduler({ notifier, schedules: [buildSchedule()] });
    expect(scheduler.getStatus().isBlocked).toBe(false);
  });

  test('permission granted later schedules the reminders at the next rebuild', async () => {
    const notifier = createFakeNotifier({ permission: 'denied' });
    const { scheduler, listReminders } = await startScheduler({ notifier });
    notifier.setPermission('granted');
    await scheduler.rebuildReminders();
    expect(listReminders()).toHaveLength(30);
    expect(scheduler.getStatus().isBlocked).toBe(false);
  });

  test('when the tenth schedule call fails, none is pending and the status is blocked', async () => {
    const notifier = createFakeNotifier();
    notifier.failScheduleCall(10);
    const { scheduler, listReminders } = await startScheduler({ notifier });
    expect(listReminders()).toEqual([]);
    expect(scheduler.getStatus().isBlocked).toBe(true);
  });

  test.each(['cancelAll', 'getPermissionStatus'])(
    'when %s fails in the first rebuild, the status is blocked',
    async (methodName) => {
      const notifier = createFakeNotifier();
      jest.spyOn(notifier, methodName).mockRejectedValue(new Error(`${methodName} failed`));
      const { scheduler } = await startScheduler({ notifier });
      expect(scheduler.getStatus().isBlocked).toBe(true);
    },
  );

  test('a failed read leaves the pending reminders and the status as they were', async () => {
    const { store, scheduler, listReminders } = await startScheduler();
    jest.spyOn(store.connection, 'getAllAsync').mockRejectedValue(new Error('read failed'));
    await scheduler.rebuildReminders();
    expect(listReminders()).toHaveLength(30);
    expect(scheduler.getStatus()).toMatchObject({
      isBlocked: false,
      lastReminderDate: '2027-03-30',
    });
  });

  test('a failure to store the OS ids does not block reminders', async () => {
    const { store, scheduler } = await startScheduler();
    jest.spyOn(store.connection, 'runAsync').mockRejectedValue(new Error('write failed'));
    await scheduler.rebuildReminders();
    expect(scheduler.getStatus().isBlocked).toBe(false);
  });
});
