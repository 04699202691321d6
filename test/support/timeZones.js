// A file that uses these functions selects ./test/support/TimeZoneEnvironment.js in its docblock.

const TIME_ZONES = [
  'America/New_York',
  // Daylight saving skips from 00:00 to 01:00.
  'America/Havana',
  // Daylight saving runs from October to April.
  'Australia/Sydney',
  // UTC+14
  'Pacific/Kiritimati',
  // UTC-11
  'Pacific/Pago_Pago',
];

export function setTimeZone(timeZone) {
  globalThis.setProcessTimeZone(timeZone);
  expect(Intl.DateTimeFormat().resolvedOptions().timeZone).toBe(timeZone);
}

/** Defines the same tests once for each of TIME_ZONES. */
export function describeInTimeZones(defineTests) {
  describe.each(TIME_ZONES)('in %s', (timeZone) => {
    beforeEach(() => setTimeZone(timeZone));
    defineTests();
  });
}
