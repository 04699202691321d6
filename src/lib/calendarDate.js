// A date is a 'YYYY-MM-DD' string with no time zone, and a month is 'YYYY-MM'.
// A day is the integer count of days since 1970-01-01; loops over history use days.

const MILLISECONDS_PER_DAY = 86_400_000;
const EPOCH_WEEKDAY = 4;

export const DAYS_PER_WEEK = 7;
export const MIN_DATE = '1970-01-01';
export const MAX_DATE = '2999-12-31';

export function toDay(date) {
  return Date.parse(date) / MILLISECONDS_PER_DAY;
}

export function toDate(day) {
  return new Date(day * MILLISECONDS_PER_DAY).toISOString().slice(0, 10);
}

export function isValidDate(date) {
  return /^\d{4}-\d{2}-\d{2}$/.test(date) && !isNaN(toDay(date)) && toDate(toDay(date)) === date;
}

export function addDays(date, dayCount) {
  return toDate(toDay(date) + dayCount);
}

export function countDaysBetween(firstDate, lastDate) {
  return toDay(lastDate) - toDay(firstDate);
}

/** Returns every day from `firstDay` to `lastDay`, both inclusive. */
export function listDays(firstDay, lastDay) {
  const days = [];
  for (let day = firstDay; day <= lastDay; day += 1) {
    days.push(day);
  }
  return days;
}

export function listDates(firstDate, lastDate) {
  return listDays(toDay(firstDate), toDay(lastDate)).map(toDate);
}

/** Returns 0 for Sunday through 6 for Saturday. */
export function getWeekday(day) {
  return (((day + EPOCH_WEEKDAY) % DAYS_PER_WEEK) + DAYS_PER_WEEK) % DAYS_PER_WEEK;
}

export function listWeekdays(weekStart) {
  return listDays(weekStart, weekStart + 6).map((weekday) => weekday % DAYS_PER_WEEK);
}

export function getWeekFirstDay(day, weekStart) {
  return day - getWeekday(day - weekStart);
}

export function getWeekFirstDate(date, weekStart) {
  return toDate(getWeekFirstDay(toDay(date), weekStart));
}

export function getMonth(date) {
  return date.slice(0, 7);
}

export function getMonthDay(date) {
  return Number(date.slice(8));
}

export function addMonths(month, monthCount) {
  const instant = new Date(`${month}-01`);
  instant.setUTCMonth(instant.getUTCMonth() + monthCount);
  return instant.toISOString().slice(0, 7);
}

export function getMonthRange(month) {
  return { firstDate: `${month}-01`, lastDate: addDays(`${addMonths(month, 1)}-01`, -1) };
}

export function getEarlierDate(firstDate, secondDate) {
  return firstDate < secondDate ? firstDate : secondDate;
}

/** Returns the date that `instant` has in the device's time zone. */
export function toLocalDate(instant) {
  const utcMidnight = Date.UTC(instant.getFullYear(), instant.getMonth(), instant.getDate());
  return toDate(utcMidnight / MILLISECONDS_PER_DAY);
}

/** Returns the 'HH:mm' time that `instant` has in the device's time zone. */
export function toLocalTime(instant) {
  return [instant.getHours(), instant.getMinutes()]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
}

/** Returns the 'HH:mm' time `minuteCount` minutes before `time`, wrapping at midnight. */
export function subtractMinutes(time, minuteCount) {
  const milliseconds = Date.parse(`${MAX_DATE}T${time}Z`) - minuteCount * 60_000;
  return new Date(milliseconds).toISOString().slice(11, 16);
}

/** The default `time` is noon because daylight saving never skips it. */
export function toLocalInstant(date, time = '12:00') {
  const [year, month, monthDay] = date.split('-').map(Number);
  const [hours, minutes] = time.split(':').map(Number);
  return new Date(year, month - 1, monthDay, hours, minutes);
}
