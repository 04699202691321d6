const INITIAL_LOOK_BACK_DAYS = 32;
const LOOK_BACK_GROWTH_FACTOR = 4;

/**
 * `statuses` has one entry per day, oldest first, ending today. 'done' extends a streak, 'missed'
 * ends it, and any other value does neither.
 */
export function calculateStreaks(statuses) {
  let current = 0;
  let longest = 0;
  for (let index = 0; index < statuses.length; index += 1) {
    const status = statuses[index];
    if (status === 'done') {
      current += 1;
      if (current > longest) {
        longest = current;
      }
    } else if (status === 'missed') {
      current = 0;
    }
  }
  return { current, longest };
}

/** Streaks of consecutive calendar days. `activeDays` is ascending. Today cannot be missed yet. */
export function calculateDailyStreaks(activeDays, todayDay) {
  const firstDay = Math.min(activeDays[0] ?? todayDay, todayDay);
  const statuses = new Array(todayDay - firstDay).fill('missed');
  statuses.push('due');
  for (const day of activeDays) {
    if (day <= todayDay) {
      statuses[day - firstDay] = 'done';
    }
  }
  return calculateStreaks(statuses);
}

/**
 * Yields the first day of ever longer ranges that end on `todayDay`. A caller stops at the first
 * range that contains a gap, so a current streak costs its own length and not the whole history.
 */
export function* generateLookBackDays(todayDay) {
  for (let dayCount = INITIAL_LOOK_BACK_DAYS; ; dayCount *= LOOK_BACK_GROWTH_FACTOR) {
    yield todayDay - dayCount;
  }
}

/** `listActiveDays(firstDay, lastDay)` resolves to the ascending active days of that range. */
export async function loadCurrentDailyStreak(listActiveDays, todayDay) {
  for (const firstDay of generateLookBackDays(todayDay)) {
    const { current } = calculateDailyStreaks(await listActiveDays(firstDay, todayDay), todayDay);
    if (current < todayDay - firstDay) {
      return current;
    }
  }
}
