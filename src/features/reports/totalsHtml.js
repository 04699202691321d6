import { countDaysBetween, getEarlierDate } from '../../lib/calendarDate';
import { formatCount, formatNumber } from '../../lib/formatText';
import { printColors } from '../../theme/printTokens';
import { formatDuration } from './reportLabels';
import { buildProgressBar } from './sharedHtml';

function buildTile(label, figure, detail) {
  return `
    <div class="tile">
      <p class="label">${label}</p>
      <p class="figure">${figure}</p>
      <div class="detail">${detail}</div>
    </div>`;
}

function buildSessionsTile({ sessionCount, minutes }) {
  const detail =
    sessionCount === 0 ? 'None logged' : `${Math.round(minutes / sessionCount)} min on average`;
  return buildTile('Sessions', formatNumber(sessionCount), detail);
}

function buildMinutesTile({ minutes }) {
  const detail = minutes === 0 ? 'None logged' : `${formatDuration(minutes)} in total`;
  return buildTile('Minutes', formatNumber(minutes), detail);
}

function buildDaysTile({ period, today, isInProgress, completions }) {
  const trainingDates = new Set(completions.map((completion) => completion.occurrenceDate));
  // After travel west, the latest completion can be dated after `today`.
  const latestDate = [today, ...trainingDates].sort().pop();
  const dayCount =
    countDaysBetween(period.firstDate, getEarlierDate(period.lastDate, latestDate)) + 1;
  const detail = `out of ${formatCount(dayCount, 'day')}${isInProgress ? ' so far' : ''}`;
  return buildTile('Days trained', trainingDates.size, detail);
}

function buildPlannedTile({ doneCount, plannedCount }) {
  if (plannedCount === 0) {
    return buildTile('Planned sessions', '–', 'Nothing was planned');
  }
  const percent = Math.round((doneCount * 100) / plannedCount);
  return buildTile(
    'Planned sessions',
    `${formatNumber(doneCount)} <small>of ${formatNumber(plannedCount)} done</small>`,
    `<div class="progress">${buildProgressBar(percent, printColors.barBottom)}${percent}%</div>`,
  );
}

export function buildTotalsHtml(report) {
  return `
    <section class="totals">
      ${buildSessionsTile(report)}
      ${buildMinutesTile(report)}
      ${buildDaysTile(report)}
      ${buildPlannedTile(report)}
    </section>`;
}
