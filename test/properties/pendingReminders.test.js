/** @jest-environment ./test/support/TimeZoneEnvironment.js */
import { createFakeNotifier } from '../../dev/fakes/createFakeNotifier';
import { createReminderScheduler } from '../../src/features/reminders/createReminderScheduler';
import { parseReminderId } from '../../src/features/reminders/reminderId';
import { describeInTimeZones } from '../support/timeZones';
import { checkReachableStates } from './actionSequences';
import { getStatus, listDateRange, shiftDate } from './oracle';

const MAX_REMINDER_COUNT = 63;

/** Rebuilds twice at noon, as two rapid saves do. */
async function rebuildReminders({ store, model }) {
  const now = new Date(`${model.today}T12:00`);
  const notifier = createFakeNotifier();
  const clock = { getNow: () => now };
  const scheduler = createReminderScheduler({ database: store.database, notifier, clock });
  await scheduler.rebuildReminders();
  await scheduler.rebuildReminders();
  return { now, reminders: notifier.getState().pendingReminders };
}

/** Returns `{ scheduleId, date }` for everything in the window that is still to do after noon. */
function listOpenTargets(model) {
  const isAhead = (date, time) => date > model.today || time > '12:00';
  return listDateRange(model.today, shiftDate(model.today, 29)).flatMap((date) => {
    const scheduleIds = model.schedules
      .filter(({ values }) => values.reminderOn && isAhead(date, values.reminderTime))
      .filter((schedule) => ['due', 'upcoming'].includes(getStatus(model, schedule, date)))
      .map(({ id }) => id);
    const isJournalOpen =
      model.journalReminderOn &&
      isAhead(date, model.journalReminderTime) &&
      !model.writtenDates.has(date);
    const journalIds = isJournalOpen ? [null] : [];
    return [...scheduleIds, ...journalIds].map((scheduleId) => ({ scheduleId, date }));
  });
}

describeInTimeZones(() => {
  test('pending reminders stay under 64, with none past or duplicated', () =>
    checkReachableStates(15, async (state) => {
      const { now, reminders } = await rebuildReminders(state);
      expect(reminders.length).toBeLessThan(64);
      expect(reminders.filter(({ fireDate }) => fireDate <= now)).toEqual([]);
      expect(new Set(reminders.map(({ id }) => id)).size).toBe(reminders.length);
    }));
});

test('up to the limit, everything open has a reminder and nothing else does', () =>
  checkReachableStates(25, async (state) => {
    const { reminders } = await rebuildReminders(state);
    const openTargets = listOpenTargets(state.model);
    expect(reminders).toHaveLength(Math.min(openTargets.length, MAX_REMINDER_COUNT));
    expect(openTargets).toEqual(
      expect.arrayContaining(reminders.map(({ id }) => parseReminderId(id))),
    );
  }));
