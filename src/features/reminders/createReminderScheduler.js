import { toDay, toLocalDate } from '../../lib/calendarDate';
import { createTaskQueue } from '../../lib/createTaskQueue';
import { listWrittenDays } from '../journal/journalRepository';
import { loadTimelines } from '../occurrences/occurrenceQueries';
import { getSettings, saveNotificationIds } from '../settings/settingsRepository';
import { getReminderWindowLastDate, planReminders } from './planReminders';
import { createReminderId } from './reminderId';

const INITIAL_STATUS = {
  permission: null,
  hasEnabledReminders: false,
  // True when reminders are switched on in the app but none could be scheduled.
  isBlocked: false,
  lastReminderDate: null,
};

async function loadReminderSources(connection, today) {
  const lastDate = getReminderWindowLastDate(today);
  const [timelines, writtenDays, settings] = await Promise.all([
    loadTimelines(connection, { firstDate: today, lastDate, today }),
    listWrittenDays(connection, toDay(today), toDay(lastDate)),
    getSettings(connection),
  ]);
  return { timelines, writtenDays, settings };
}

/** Returns the OS ids by schedule id or "journal". */
async function scheduleReminders(notifier, reminders) {
  const notificationIds = {};
  for (const reminder of reminders) {
    const { scheduleId, fireDate, title, body } = reminder;
    const osId = await notifier.schedule(createReminderId(reminder), fireDate, title, body, {
      canMarkDone: scheduleId !== null,
    });
    const key = scheduleId ?? 'journal';
    notificationIds[key] = [...(notificationIds[key] ?? []), osId];
  }
  return notificationIds;
}

/** `notificationIds` is null without permission or after a failure, and then none is pending. */
async function replaceNotifications(notifier, reminders) {
  let permission = null;
  try {
    await notifier.cancelAll();
    permission = await notifier.getPermissionStatus();
    const isGranted = permission === 'granted';
    const notificationIds = isGranted ? await scheduleReminders(notifier, reminders) : null;
    return { permission, notificationIds };
  } catch {
    // The null ids report the failure, also when cancelling is what fails.
    await notifier.cancelAll().catch(() => {});
    return { permission, notificationIds: null };
  }
}

async function replaceReminders({ database, notifier, clock }) {
  const today = toLocalDate(clock.getNow());
  const sources = await database.read((connection) => loadReminderSources(connection, today));
  const reminders = planReminders({ ...sources, today, now: clock.getNow() });
  const { permission, notificationIds } = await replaceNotifications(notifier, reminders);
  // Nothing reads the ids back to cancel a reminder, so a failed write here changes no behaviour.
  await database
    .write((connection) => saveNotificationIds(connection, notificationIds ?? {}))
    .catch(() => {});

  const hasEnabledReminders =
    sources.settings.journalReminderOn ||
    sources.timelines.some(({ schedule }) => schedule.reminderOn);
  const isScheduled = notificationIds !== null && reminders.length > 0;
  return {
    permission,
    hasEnabledReminders,
    isBlocked: hasEnabledReminders && notificationIds === null,
    lastReminderDate: isScheduled ? toLocalDate(reminders.at(-1).fireDate) : null,
  };
}

/** Keeps the OS's pending notifications equal to the plan, and publishes the outcome as a status. */
export function createReminderScheduler(dependencies) {
  const enqueueTask = createTaskQueue();
  const listeners = new Set();
  let status = INITIAL_STATUS;
  let waitingRebuild = null;

  async function runRebuild() {
    waitingRebuild = null;
    // A failed read leaves the pending reminders in place, so the previous status still holds.
    status = await replaceReminders(dependencies).catch(() => status);
    listeners.forEach((listener) => listener());
  }

  return {
    /** Never rejects. Calls made while a rebuild is waiting for its turn share that rebuild. */
    rebuildReminders() {
      waitingRebuild ??= enqueueTask(runRebuild);
      return waitingRebuild;
    },
    getStatus: () => status,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
