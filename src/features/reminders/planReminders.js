import { addDays, listDays, toDate, toDay, toLocalInstant } from '../../lib/calendarDate';
import { formatMinutes, joinDetails } from '../../lib/formatText';
import { CATEGORIES } from '../categories/categories';
import { getOccurrenceStatus, isPendingStatus } from '../occurrences/timeline';

const WINDOW_DAY_COUNT = 30;
// iOS silently discards pending notifications beyond 64.
const MAX_REMINDER_COUNT = 63;
// iOS rejects a trigger that is under a second away by the time it is registered.
const MIN_LEAD_TIME_MS = 5000;
const MILLISECONDS_PER_MINUTE = 60_000;

export function getReminderWindowLastDate(today) {
  return addDays(today, WINDOW_DAY_COUNT - 1);
}

function createSessionReminder(schedule, date) {
  const { reminderTime, reminderOffsetMin } = schedule;
  const startInstant = toLocalInstant(date, reminderTime);
  const lead = reminderOffsetMin ? `Starts in ${reminderOffsetMin} minutes` : 'Time to train';
  const details = joinDetails(
    CATEGORIES[schedule.category].label,
    formatMinutes(schedule.plannedMinutes),
  );
  return {
    scheduleId: schedule.id,
    date,
    fireDate: new Date(startInstant.getTime() - reminderOffsetMin * MILLISECONDS_PER_MINUTE),
    title: schedule.title,
    body: `${lead}: ${details}.`,
  };
}

function createJournalReminder(time, date) {
  return {
    scheduleId: null,
    date,
    fireDate: toLocalInstant(date, time),
    title: 'Journal',
    body: 'How did today go? Take two minutes to write it down.',
  };
}

/**
 * Returns the reminders to schedule, earliest first. `timelines` and `writtenDays` cover the
 * reminder window.
 */
export function planReminders({ timelines, writtenDays, settings, now, today }) {
  const days = listDays(toDay(today), toDay(getReminderWindowLastDate(today)));
  const sessionReminders = timelines
    .filter(({ schedule }) => schedule.reminderOn)
    .flatMap((timeline) =>
      days
        .filter((day) => isPendingStatus(getOccurrenceStatus(timeline, day)))
        .map((day) => createSessionReminder(timeline.schedule, toDate(day))),
    );
  const journalReminders = days
    .filter((day) => settings.journalReminderOn && !writtenDays.includes(day))
    .map((day) => createJournalReminder(settings.journalReminderTime, toDate(day)));

  const reminders = [...sessionReminders, ...journalReminders]
    .filter(({ fireDate }) => fireDate.getTime() - now.getTime() >= MIN_LEAD_TIME_MS)
    .sort((first, second) => first.fireDate.getTime() - second.fireDate.getTime())
    .slice(0, MAX_REMINDER_COUNT);
  if (reminders.length > 0) {
    reminders.at(-1).body += ' Open Keepup to keep your reminders coming.';
  }
  return reminders;
}
