import {
  addMonths,
  DAYS_PER_WEEK,
  getMonth,
  getWeekday,
  listDays,
  listWeekdays,
  toDate,
  toDay,
} from '../../lib/calendarDate';
import { formatMonthDay, WEEKDAY_NAMES } from '../../lib/formatDate';

function listWeeklyDays(weekdays, firstDay, lastDay) {
  const days = [];
  for (const weekday of weekdays) {
    const offset = (weekday - getWeekday(firstDay) + DAYS_PER_WEEK) % DAYS_PER_WEEK;
    for (let day = firstDay + offset; day <= lastDay; day += DAYS_PER_WEEK) {
      days.push(day);
    }
  }
  return days;
}

function listMonthlyDays(monthDay, firstDay, lastDay) {
  const days = [];
  let month = getMonth(toDate(firstDay));
  let monthFirstDay = toDay(`${month}-01`);
  while (monthFirstDay <= lastDay) {
    month = addMonths(month, 1);
    const nextMonthFirstDay = toDay(`${month}-01`);
    days.push(Math.min(monthFirstDay + monthDay, nextMonthFirstDay) - 1);
    monthFirstDay = nextMonthFirstDay;
  }
  return days.filter((day) => day >= firstDay && day <= lastDay);
}

/** Returns the days from `firstDay` to `lastDay` on which `rule` occurs, in no particular order. */
export function listRecurrenceDays(rule, firstDay, lastDay) {
  switch (rule.recurrence) {
    case 'daily':
      return listDays(firstDay, lastDay);
    case 'weekly':
      return listWeeklyDays(rule.weekdays, firstDay, lastDay);
    case 'monthly':
      return listMonthlyDays(rule.monthDay, firstDay, lastDay);
    default:
      throw new RangeError(
        `recurrence must be daily, weekly or monthly, received ${rule.recurrence}`,
      );
  }
}

export function describeRecurrence({ recurrence, weekdays, monthDay }, weekStart) {
  if (recurrence === 'monthly') {
    return `Monthly on the ${formatMonthDay(monthDay)}`;
  }
  if (recurrence === 'daily' || weekdays.length === DAYS_PER_WEEK) {
    return 'Every day';
  }
  return listWeekdays(weekStart)
    .filter((weekday) => weekdays.includes(weekday))
    .map((weekday) => WEEKDAY_NAMES[weekday].slice(0, 3))
    .join(', ');
}
