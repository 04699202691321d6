/** @jest-environment ./test/support/TimeZoneEnvironment.js */
import {
  addDays,
  addMonths,
  countDaysBetween,
  getMonthRange,
  getWeekday,
  getWeekFirstDate,
  isValidDate,
  listDates,
  listWeekdays,
  subtractMinutes,
  toDate,
  toDay,
  toLocalDate,
  toLocalInstant,
  toLocalTime,
} from '../../src/lib/calendarDate';
import { describeInTimeZones, setTimeZone } from '../support/timeZones';

describeInTimeZones(() => {
  test('converts between a date and its day number', () => {
    expect(toDay('2027-03-01')).toBe(20878);
    expect(toDate(20878)).toBe('2027-03-01');
  });

  test.each([
    ['2027-12-31', 1, '2028-01-01'],
    ['2028-02-28', 1, '2028-02-29'],
    ['2027-03-01', -1, '2027-02-28'],
  ])('%s plus %i days is %s', (date, dayCount, expected) => {
    expect(addDays(date, dayCount)).toBe(expected);
  });

  test('lists each date once across a daylight saving change', () => {
    expect(listDates('2027-03-13', '2027-03-15')).toEqual([
      '2027-03-13',
      '2027-03-14',
      '2027-03-15',
    ]);
  });

  test('counts whole days across a daylight saving change', () => {
    expect(countDaysBetween('2027-03-01', '2027-05-01')).toBe(61);
  });

  test('numbers weekdays from Sunday, also before 1970', () => {
    expect(['2027-02-28', '2027-03-01', '1969-12-20'].map(toDay).map(getWeekday)).toEqual([
      0, 1, 6,
    ]);
  });

  test('starts a week on the chosen weekday', () => {
    expect(getWeekFirstDate('2027-03-07', 1)).toBe('2027-03-01');
    expect(getWeekFirstDate('2027-03-07', 0)).toBe('2027-03-07');
  });

  test('adds months across a year boundary', () => {
    expect(addMonths('2027-12', 1)).toBe('2028-01');
    expect(addMonths('2027-01', -1)).toBe('2026-12');
  });

  test('ends a leap February on the 29th', () => {
    expect(getMonthRange('2028-02')).toEqual({ firstDate: '2028-02-01', lastDate: '2028-02-29' });
  });

  test('changes the local date at local midnight', () => {
    expect(toLocalDate(new Date(2027, 2, 1, 23, 58))).toBe('2027-03-01');
    expect(toLocalDate(new Date(2027, 2, 2, 0, 1))).toBe('2027-03-02');
  });

  test('pads the local time', () => {
    expect(toLocalTime(toLocalInstant('2027-03-01', '07:05'))).toBe('07:05');
  });

  test.each(['00:00', '12:00', '23:59'])('keeps %s on its date all year', (time) => {
    const dates = listDates('2027-01-01', '2027-12-31');
    expect(dates.map((date) => toLocalDate(toLocalInstant(date, time)))).toEqual(dates);
  });
});

test.each([
  ['America/New_York', '2027-03-01'],
  ['Pacific/Kiritimati', '2027-03-02'],
  ['Pacific/Pago_Pago', '2027-02-28'],
])('10:30 UTC on March 1 in %s is %s', (timeZone, expected) => {
  setTimeZone(timeZone);
  expect(toLocalDate(new Date('2027-03-01T10:30:00Z'))).toBe(expected);
});

test('orders weekdays from the week start', () => {
  expect(listWeekdays(1)).toEqual([1, 2, 3, 4, 5, 6, 0]);
});

test('accepts a leap day', () => {
  expect(isValidDate('2028-02-29')).toBe(true);
});

test.each(['2027-02-29', '2027-13-01', '2027-3-1', '2027-03-01T00:00', ''])(
  'rejects the date %j',
  (date) => {
    expect(isValidDate(date)).toBe(false);
  },
);

test.each([
  ['17:00', 30, '16:30'],
  ['00:15', 30, '23:45'],
])('%s minus %i minutes is %s', (time, minuteCount, expectedTime) => {
  expect(subtractMinutes(time, minuteCount)).toBe(expectedTime);
});
