import {
  formatDuration,
  formatGoalTarget,
  formatReportPeriod,
} from '../../../src/features/reports/reportLabels';
import { formatChange } from '../../../src/features/stats/periods';

test.each([
  ['month', '2027-03-01', '2027-03-31', 'March 2027'],
  ['week', '2027-03-08', '2027-03-14', 'March 8 – 14, 2027'],
  ['week', '2027-03-29', '2027-04-04', 'Mar 29 – Apr 4, 2027'],
  ['week', '2026-12-28', '2027-01-03', 'Dec 28, 2026 – Jan 3, 2027'],
])('formats the %s from %s to %s as "%s"', (unit, firstDate, lastDate, expectedText) => {
  expect(formatReportPeriod({ unit, firstDate, lastDate })).toBe(expectedText);
});

test.each([
  [45, '45 min'],
  [120, '2 h'],
  [470, '7 h 50 min'],
])('formats %i minutes as "%s"', (minutes, expectedText) => {
  expect(formatDuration(minutes)).toBe(expectedText);
});

test.each([
  [12, '+12% on the week before'],
  [-30, '−30% on the week before'],
  [0, 'Level with the week before'],
  [null, null],
])('formats a changePercent of %p as %p', (changePercent, expectedText) => {
  const report = { changePercent, period: { unit: 'week' }, isInProgress: false };

  expect(formatChange(report)).toBe(expectedText);
});

test('compares a period in progress with the same point of the previous period', () => {
  const report = { changePercent: 5, period: { unit: 'month' }, isInProgress: true };

  expect(formatChange(report)).toBe('+5% on this point last month');
});

test.each([
  ['minutes', 1200, 150, '150 of 1,200 minutes logged'],
  ['sessions', 1, 0, '0 of 1 session logged'],
  ['none', null, 4, null],
])('formats the goal target of type %s', (targetType, targetValue, loggedValue, expectedText) => {
  expect(formatGoalTarget({ targetType, targetValue, loggedValue })).toBe(expectedText);
});
