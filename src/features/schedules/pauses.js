/** Derives whether `today` is inside a pause, and the return date unless a pause is open-ended. */
export function getPauseState(pauses, today) {
  const endDates = pauses
    .filter(({ startDate, endDate }) => startDate <= today && (endDate === null || endDate > today))
    .map(({ endDate }) => endDate);
  const paused = endDates.length > 0;
  const hasReturnDate = paused && !endDates.includes(null);
  return { paused, returnDate: hasReturnDate ? endDates.sort().pop() : null };
}
