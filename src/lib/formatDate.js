import { format } from 'date-fns/format';

import { countDaysBetween, getMonth, toLocalInstant } from './calendarDate';

export const WEEKDAY_NAMES = [
  'Sunday',
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
];

const RELATIVE_DAY_NAMES = { '-1': 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

/** `pattern` is a date-fns format pattern. */
export function formatDate(date, pattern) {
  return format(toLocalInstant(date), pattern);
}

function isSameYear(date, otherDate) {
  return date.slice(0, 4) === otherDate.slice(0, 4);
}

/** "Wednesday, March 17" */
export function formatLongDate(date) {
  return formatDate(date, 'EEEE, MMMM d');
}

/** "Mar 17", with the year when it differs from that of `today`. */
export function formatShortDate(date, today) {
  return formatDate(date, isSameYear(date, today) ? 'MMM d' : 'MMM d, yyyy');
}

/** Returns "Yesterday", "Today" or "Tomorrow", or undefined for any other date. */
export function getRelativeDayName(date, today) {
  return RELATIVE_DAY_NAMES[countDaysBetween(today, date)];
}

/** "Today", or "Mon, Mar 15" */
export function formatRelativeDate(date, today) {
  return (
    getRelativeDayName(date, today) ?? `${formatDate(date, 'EEE')}, ${formatShortDate(date, today)}`
  );
}

/** "today", or "Mon, Mar 15": the form that follows another word. */
export function formatInlineDate(date, today) {
  return getRelativeDayName(date, today)?.toLowerCase() ?? formatRelativeDate(date, today);
}

/** "March 2027" */
export function formatMonth(month) {
  return formatDate(`${month}-01`, 'MMMM yyyy');
}

/** "Mar 8 – 14", or "Mar 29 – Apr 4" */
export function formatDateRange(firstDate, lastDate, today) {
  const lastPattern = getMonth(firstDate) === getMonth(lastDate) ? 'd' : 'MMM d';
  const yearPattern = isSameYear(lastDate, today) ? '' : ', yyyy';
  return `${formatDate(firstDate, 'MMM d')} – ${formatDate(lastDate, lastPattern + yearPattern)}`;
}

/** "17:00", or "5:00 PM" */
export function formatTime(time, is24Hour) {
  return format(toLocalInstant('2000-01-01', time), is24Hour ? 'HH:mm' : 'h:mm a');
}

/** "31st" */
export function formatMonthDay(monthDay) {
  return format(new Date(2000, 0, monthDay), 'do');
}
