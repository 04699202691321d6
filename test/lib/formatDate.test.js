/** @jest-environment ./test/support/TimeZoneEnvironment.js */
import {
  formatDateRange,
  formatInlineDate,
  formatLongDate,
  formatMonth,
  formatRelativeDate,
  formatTime,
} from '../../src/lib/formatDate';
import { describeInTimeZones } from '../support/timeZones';

const TODAY = '2027-03-17';

describeInTimeZones(() => {
  test('formats a date on which daylight saving starts', () => {
    expect(formatLongDate('2027-03-14')).toBe('Sunday, March 14');
  });

  test('formats a month', () => {
    expect(formatMonth('2027-03')).toBe('March 2027');
  });

  test.each([
    ['2027-03-16', 'Yesterday'],
    ['2027-03-17', 'Today'],
    ['2027-03-18', 'Tomorrow'],
    ['2027-03-15', 'Mon, Mar 15'],
    ['2026-12-31', 'Thu, Dec 31, 2026'],
  ])('formats %s relative to March 17 as "%s"', (date, expected) => {
    expect(formatRelativeDate(date, TODAY)).toBe(expected);
  });

  test('lowercases only a relative day name inside a sentence', () => {
    expect(formatInlineDate('2027-03-16', TODAY)).toBe('yesterday');
    expect(formatInlineDate('2027-03-15', TODAY)).toBe('Mon, Mar 15');
  });

  test.each([
    ['2027-03-08', '2027-03-14', 'Mar 8 – 14'],
    ['2027-03-29', '2027-04-04', 'Mar 29 – Apr 4'],
    ['2026-03-02', '2026-03-08', 'Mar 2 – 8, 2026'],
  ])('formats %s to %s as "%s"', (firstDate, lastDate, expected) => {
    expect(formatDateRange(firstDate, lastDate, TODAY)).toBe(expected);
  });

  test.each([
    ['17:00', true, '17:00'],
    ['17:00', false, '5:00 PM'],
    ['00:15', false, '12:15 AM'],
  ])('formats %s with is24Hour %s as "%s"', (time, is24Hour, expected) => {
    expect(formatTime(time, is24Hour)).toBe(expected);
  });
});
