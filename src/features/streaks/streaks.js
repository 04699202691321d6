const INITIAL_LOOK_BACK_DAYS = 32;
const LOOK_BACK_GROWTH_FACTOR = 4;

function countDoneDays(statuses, startIndex, endIndex) {
  let doneCount = 0;
  for (let index = startIndex; index < endIndex; index += 1) {
    if (statuses[index] === 'done') {
      doneCount += 1;
    }
  }
  return doneCount;
}

/**
 * `statuses` has one entry per day, oldest first, ending today. 'done' extends a streak, 'missed'
 * ends it, and any other value does neither.
 */
export function calculateStreaks(statuses) {
  let longest = 0;
  let startIndex = 0;
  let missedIndex = statuses.indexOf('missed');
  while (missedIndex !== -1) {
    // Most ranges between two misses are too short to hold a longer streak, and are not counted.
    if (missedIndex - startIndex > longest) {
      longest = Math.max(longest, countDoneDays(statuses, startIndex, missedIndex));
    }
    startIndex = missedIndex + 1;
    missedIndex = statuses.indexOf('missed', startIndex);
  }
  const current = countDoneDays(statuses, startIndex, statuses.length);
  return { current, longest: Math.max(longest, current) };
}

/** Streaks of consecutive calendar days. `activeDays` is ascending. Today cannot be missed yet. */
export function calculateDailyStreaks(activeDays, todayDay) {
  const firstDay = Math.min(activeDays[0] ?? todayDay, todayDay);
  const statuses = new Array(todayDay - firstDay).fill('missed');
  statuses.push('due');
  for (let index = 0; activeDays[index] <= todayDay; index += 1) {
    statuses[activeDays[index] - firstDay] = 'done';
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
  let activeDays = [];
  let lastUnreadDay = todayDay;
  for (const firstDay of generateLookBackDays(todayDay)) {
    activeDays = (await listActiveDays(firstDay, lastUnreadDay)).concat(activeDays);
    const { current } = calculateDailyStreaks(activeDays, todayDay);
    if (current < todayDay - firstDay) {
      return current;
    }
    lastUnreadDay = firstDay - 1;
  }
}
