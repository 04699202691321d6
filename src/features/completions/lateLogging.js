import { addDays } from '../../lib/calendarDate';

const MAX_LATE_DAYS = 7;

export function getEarliestLoggableDate(today) {
  return addDays(today, -MAX_LATE_DAYS);
}

export function isLoggableDate(date, today) {
  return date >= getEarliestLoggableDate(today) && date <= today;
}
