/** `fixedTime` is an ISO 8601 local date and time at which the clock stays, or null for real time. */
export function createBrowserClock(fixedTime) {
  if (fixedTime !== null && Number.isNaN(Date.parse(fixedTime))) {
    throw new RangeError(`now must be an ISO 8601 date and time, received ${fixedTime}`);
  }
  return {
    getNow: () => (fixedTime === null ? new Date() : new Date(fixedTime)),
    getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
    uses24HourClock: () => !Intl.DateTimeFormat([], { hour: 'numeric' }).resolvedOptions().hour12,
  };
}
