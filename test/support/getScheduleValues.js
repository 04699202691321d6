/** Returns the values that the session editor submits for `schedule` after `changes`. */
export function getScheduleValues({ createdAt, updatedAt, ...schedule }, changes) {
  return { ...schedule, ...changes };
}
