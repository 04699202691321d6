import { getMonth } from '../../lib/calendarDate';
import { formatDate, formatMonth } from '../../lib/formatDate';
import { formatCount, formatMinutes, formatNumber } from '../../lib/formatText';

const MINUTES_PER_HOUR = 60;

/** "March 17, 2027" */
export function formatFullDate(date) {
  return formatDate(date, 'MMMM d, yyyy');
}

/** Unlike formatPeriod, always includes the year, because a report is kept and read later. */
export function formatReportPeriod({ unit, firstDate, lastDate }) {
  if (unit === 'month') {
    return formatMonth(getMonth(firstDate));
  }
  if (getMonth(firstDate) === getMonth(lastDate)) {
    return `${formatDate(firstDate, 'MMMM d')} – ${formatDate(lastDate, 'd, yyyy')}`;
  }
  const isSameYear = formatDate(firstDate, 'yyyy') === formatDate(lastDate, 'yyyy');
  const firstPattern = isSameYear ? 'MMM d' : 'MMM d, yyyy';
  return `${formatDate(firstDate, firstPattern)} – ${formatDate(lastDate, 'MMM d, yyyy')}`;
}

/** "45 min", "2 h", or "7 h 50 min" */
export function formatDuration(totalMinutes) {
  const hours = Math.floor(totalMinutes / MINUTES_PER_HOUR);
  const minutes = totalMinutes % MINUTES_PER_HOUR;
  if (hours === 0) {
    return formatMinutes(minutes);
  }
  const hoursText = `${formatNumber(hours)} h`;
  return minutes === 0 ? hoursText : `${hoursText} ${formatMinutes(minutes)}`;
}

/** "150 of 300 minutes logged", or null for a goal without a target. */
export function formatGoalTarget({ targetType, targetValue, loggedValue }) {
  if (targetType === 'none') {
    return null;
  }
  const unit = targetType === 'minutes' ? 'minute' : 'session';
  return `${formatNumber(loggedValue)} of ${formatCount(targetValue, unit)} logged`;
}
