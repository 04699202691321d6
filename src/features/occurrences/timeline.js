import { toDay } from '../../lib/calendarDate';
import { getPauseState } from '../schedules/pauses';
import { listRecurrenceDays } from '../schedules/recurrence';

function markPlannedDays({ firstDay, lastDay, statuses }, { schedule, revisions }, todayDay) {
  let ruleFirstDay = Math.max(firstDay, toDay(schedule.startDate));
  // A revision applies before its `endDate`; the schedule holds the rule after the last one.
  for (const rule of [...revisions, schedule]) {
    const ruleLastDay = rule.endDate ? Math.min(lastDay, toDay(rule.endDate) - 1) : lastDay;
    for (const day of listRecurrenceDays(rule, ruleFirstDay, ruleLastDay)) {
      if (day < todayDay) {
        statuses[day - firstDay] = 'missed';
      } else {
        statuses[day - firstDay] = day === todayDay ? 'due' : 'upcoming';
      }
    }
    ruleFirstDay = Math.max(ruleFirstDay, ruleLastDay + 1);
  }
}

function markSkippedDays({ firstDay, statuses }, skippedDays) {
  for (const day of skippedDays) {
    if (statuses[day - firstDay]) {
      statuses[day - firstDay] = 'skipped';
    }
  }
}

function markPausedDays({ firstDay, lastDay, statuses }, pauses) {
  for (const { startDate, endDate } of pauses) {
    const pauseLastDay = endDate ? Math.min(lastDay, toDay(endDate) - 1) : lastDay;
    for (let day = Math.max(firstDay, toDay(startDate)); day <= pauseLastDay; day += 1) {
      if (statuses[day - firstDay]) {
        statuses[day - firstDay] = 'paused';
      }
    }
  }
}

function markDoneDays({ firstDay, statuses }, doneDays) {
  for (const day of doneDays) {
    statuses[day - firstDay] = 'done';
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
  const timeline = {
    schedule: { ...history.schedule, ...getPauseState(history.pauses, today) },
    firstDay,
    lastDay,
    includesFirstOccurrence: firstDay === history.earliestDay,
    statuses: new Array(lastDay - firstDay + 1).fill(null),
  };
  markPlannedDays(timeline, history, toDay(today));
  markSkippedDays(timeline, history.skippedDays);
  markPausedDays(timeline, history.pauses);
  markDoneDays(timeline, history.doneDays);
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
