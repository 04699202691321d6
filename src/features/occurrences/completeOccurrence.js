import { createCompletion } from '../completions/completionRepository';
import { deleteSkip } from '../schedules/skipRepository';

/** Returns the new completion's id, or null when the occurrence was already done. */
export async function completeOccurrence(connection, { schedule, date, minutes, note }, context) {
  await deleteSkip(connection, { scheduleId: schedule.id, date });
  const { id: scheduleId, title, category } = schedule;
  const values = { scheduleId, title, category, occurrenceDate: date, minutes, note };
  return createCompletion(connection, values, context);
}
