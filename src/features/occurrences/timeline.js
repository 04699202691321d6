import { toDay } from '../../lib/calendarDate';
import { getPauseState } from '../schedules/pauses';
import { listRecurrenceDays } from '../schedules/recurrence';

function markDays({ firstDay, statuses }, days, status) {
  // Runs once per day of history. Without a JIT, for...of costs several times an indexed loop.
  for (let index = 0, count = days.length; index < count; index += 1) {
    statuses[days[index] - firstDay] = status;
  }
}

/** Gives `status` to the days of a range that have an occurrence. */
function markOccurrences({ firstDay, lastDay, statuses }, rangeFirstDay, rangeLastDay, status) {
  const lastIndex = Math.min(lastDay, rangeLastDay) - firstDay;
  for (let index = Math.max(0, rangeFirstDay - firstDay); index <= lastIndex; index += 1) {
    if (statuses[index]) {
      statuses[index] = status;
    }
  }
}

/** Marks every planned day as missed. The later steps correct the days that were not. */
function markPlannedDays(timeline, { schedule, revisions }) {
  const { firstDay, lastDay, statuses } = timeline;
  let ruleFirstDay = Math.max(firstDay, toDay(schedule.startDate));
  // A revision applies before its `endDate`; the schedule holds the rule after the last one.
  for (const rule of [...revisions, schedule]) {
    const ruleLastDay = rule.endDate ? Math.min(lastDay, toDay(rule.endDate) - 1) : lastDay;
    if (ruleLastDay < ruleFirstDay) {
      continue;
    }
    if (rule.recurrence === 'daily') {
      // One native call replaces listing and marking thousands of days.
      statuses.fill('missed', ruleFirstDay - firstDay, ruleLastDay - firstDay + 1);
    } else {
      markDays(timeline, listRecurrenceDays(rule, ruleFirstDay, ruleLastDay), 'missed');
    }
    ruleFirstDay = ruleLastDay + 1;
  }
}

/**
 * Derives a schedule's status on each day of a range: 'done', 'paused', 'skipped', 'missed', 'due',
 * 'upcoming', or null without an occurrence. Each step overrides the ones before it.
 * `schedule.paused` and `schedule.returnDate` require a range that starts on or before `today`.
 */
export function buildTimeline(history, { firstDate, lastDate, today }) {
  const firstDay = Math.max(toDay(firstDate), history.earliestDay);
  const lastDay = toDay(lastDate);
  const todayDay = toDay(today);
  const timeline = {
    schedule: { ...history.schedule, ...getPauseState(history.pauses, today) },
    firstDay,
    lastDay,
    includesFirstOccurrence: firstDay === history.earliestDay,
    // Empty when the schedule begins after `lastDate`.
    statuses: new Array(Math.max(0, lastDay - firstDay + 1)).fill(null),
  };
  markPlannedDays(timeline, history);
  markOccurrences(timeline, todayDay, todayDay, 'due');
  markOccurrences(timeline, todayDay + 1, lastDay, 'upcoming');
  for (const day of history.skippedDays) {
    markOccurrences(timeline, day, day, 'skipped');
  }
  for (const { startDate, endDate } of history.pauses) {
    markOccurrences(timeline, toDay(startDate), endDate ? toDay(endDate) - 1 : lastDay, 'paused');
  }
  markDays(timeline, history.doneDays, 'done');
  return timeline;
}

export function getOccurrenceStatus(timeline, day) {
  return timeline.statuses[day - timeline.firstDay] ?? null;
}

export function isPendingStatus(status) {
  return status === 'due' || status === 'upcoming';
}

/** Skipped, paused and upcoming occurrences are not counted as planned. */
export function countOccurrences(statuses) {
  const doneCount = statuses.filter((status) => status === 'done').length;
  const openCount = statuses.filter((status) => status === 'missed' || status === 'due').length;
  return { doneCount, plannedCount: doneCount + openCount };
}
