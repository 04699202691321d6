// A naive model of the rules that walks the calendar one date at a time. It imports nothing from
// src/ and never reads the database, so that it cannot share a mistake with the app.

/** No action reaches back before this date. */
const FIRST_DATE = '2026-12-01';

export function shiftDate(date, dayCount) {
  const instant = new Date(`${date}T00:00:00Z`);
  instant.setUTCDate(instant.getUTCDate() + dayCount);
  return instant.toISOString().slice(0, 10);
}

export function listDateRange(firstDate, lastDate) {
  const dates = [];
  for (let date = firstDate; date <= lastDate; date = shiftDate(date, 1)) {
    dates.push(date);
  }
  return dates;
}

/**
 * A schedule is `{ id, values, rules, pauses, skippedDates }`, where `rules` lists each recurrence
 * with its `firstDate`, in the order of editing. A completion is `{ id, scheduleId, date, minutes }`.
 */
export function createModel(today) {
  return { today, weekStart: 1, schedules: [], completions: [], writtenDates: new Set() };
}

function isPlanned({ values, rules }, date) {
  const rule = rules.findLast(({ firstDate }) => firstDate <= date);
  if (date < values.startDate || !rule) {
    return false;
  }
  const instant = new Date(`${date}T00:00:00Z`);
  const isLastOfMonth = shiftDate(date, 1).endsWith('-01');
  const monthDay = instant.getUTCDate();
  return {
    daily: true,
    weekly: rule.weekdays.includes(instant.getUTCDay()),
    monthly: monthDay === rule.monthDay || (isLastOfMonth && monthDay < rule.monthDay),
  }[rule.recurrence];
}

export function coversDate({ startDate, endDate }, date) {
  return startDate <= date && (endDate === null || date < endDate);
}

export function getStatus(model, schedule, date) {
  if (model.completions.some((item) => item.date === date && item.scheduleId === schedule.id)) {
    return 'done';
  }
  if (!isPlanned(schedule, date)) {
    return null;
  }
  if (schedule.pauses.some((pause) => coversDate(pause, date))) {
    return 'paused';
  }
  if (schedule.skippedDates.has(date)) {
    return 'skipped';
  }
  if (date === model.today) {
    return 'due';
  }
  return date < model.today ? 'missed' : 'upcoming';
}

function countStreaks(model, getDateStatus) {
  let current = 0;
  let longest = 0;
  for (const date of listDateRange(FIRST_DATE, model.today)) {
    const status = getDateStatus(date);
    if (status === 'done') {
      current += 1;
    } else if (status === 'missed') {
      current = 0;
    }
    longest = Math.max(longest, current);
  }
  return { current, longest };
}

function countCalendarStreaks(model, activeDates) {
  return countStreaks(model, (date) => {
    if (activeDates.has(date)) {
      return 'done';
    }
    return date < model.today ? 'missed' : 'due';
  });
}

export function getSessionStreaks(model, schedule) {
  return countStreaks(model, (date) => getStatus(model, schedule, date));
}

export function getTrainingStreaks(model) {
  return countCalendarStreaks(model, new Set(model.completions.map(({ date }) => date)));
}

export function getJournalStreaks(model) {
  return countCalendarStreaks(model, model.writtenDates);
}
