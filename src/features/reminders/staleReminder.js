import { isLoggableDate } from '../completions/lateLogging';

/** Returns why a tapped reminder cannot be acted on, or null. `occurrence` is null once deleted. */
export function getStaleReminderMessage(occurrence, today) {
  if (occurrence === null) {
    return 'That session was deleted';
  }
  const { schedule, date, status } = occurrence;
  if (date > today) {
    return `You can log ${schedule.title} on the day`;
  }
  if (!isLoggableDate(date, today)) {
    return 'That reminder is more than 7 days old';
  }
  switch (status) {
    case null:
      return `${schedule.title} is no longer planned for that day`;
    case 'skipped':
      return `You skipped ${schedule.title} that day`;
    case 'paused':
      return `${schedule.title} is paused for that day`;
    default:
      return null;
  }
}
