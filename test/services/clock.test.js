import { getCalendars } from 'expo-localization';
import { clock } from '../../src/services/clock';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));

afterEach(() => jest.useRealTimers());

test('returns the current instant', () => {
  jest.useFakeTimers({ now: new Date('2027-03-01T22:00:00Z') });

  expect(clock.getNow()).toEqual(new Date('2027-03-01T22:00:00Z'));
});

test('reads the time zone from the OS on every call', () => {
  getCalendars.mockReturnValueOnce([{ timeZone: 'Europe/Paris' }]);
  getCalendars.mockReturnValueOnce([{ timeZone: 'Asia/Tokyo' }]);

  expect([clock.getTimeZone(), clock.getTimeZone()]).toEqual(['Europe/Paris', 'Asia/Tokyo']);
});

test.each([true, false])('reports a 24-hour clock setting of %s', (uses24hourClock) => {
  getCalendars.mockReturnValueOnce([{ uses24hourClock }]);

  expect(clock.uses24HourClock()).toBe(uses24hourClock);
});
