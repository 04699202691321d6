import { toLocalDate } from '../../lib/calendarDate';
import { buildTimeline } from '../occurrences/timeline';
import { listScheduleHistories } from '../schedules/scheduleRepository';
import { getSettings } from '../settings/settingsRepository';
import { getReminderWindowLastDate, planReminders } from './planReminders';

/**
 * Tells whether a reminder for one of `scheduleIds` would be pending once the pause is saved. Both
 * the reminder window and the limit on pending reminders can exclude the return date.
 */
export async function hasReminderAfterPause(connection, { scheduleIds, ...pause }, now) {
  const today = toLocalDate(now);
  const range = { firstDate: today, lastDate: getReminderWindowLastDate(today), today };
  const timelines = (await listScheduleHistories(connection, range)).map((history) => {
    const isSelected = scheduleIds.includes(history.schedule.id);
    const pauses = isSelected ? [...history.pauses, pause] : history.pauses;
    return buildTimeline({ ...history, pauses }, range);
  });
  const settings = await getSettings(connection);
  const reminders = planReminders({ timelines, writtenDays: [], settings, now, today });
  return reminders.some(({ scheduleId }) => scheduleIds.includes(scheduleId));
}
