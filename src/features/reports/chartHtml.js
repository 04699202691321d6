import { getMonthDay } from '../../lib/calendarDate';
import { formatDate } from '../../lib/formatDate';
import { formatCount, formatNumber } from '../../lib/formatText';
import { printColors } from '../../theme/printTokens';
import { formatChange } from '../stats/periods';
import { buildSectionHeading } from './sharedHtml';

const CHART_TITLES = { week: 'Minutes per day', month: 'Minutes per week' };

// Dimensions are in viewBox units.
const CHART_WIDTH = 364;
const CHART_HEIGHT = 190;
const BASELINE_Y = 156;
const MAX_BAR_HEIGHT = 134;
const MIN_BAR_HEIGHT = 2;
const BAR_WIDTH_RATIO = 0.68;

const EMPTY_MESSAGE_SVG = `<text x="${CHART_WIDTH / 2}" y="${BASELINE_Y / 2}">No minutes logged</text>`;

/** Returns the two lines under a bar: "Mon" and "8" in a week, "Mar" and "8–14" in a month. */
function getAxisLabels({ firstDate, lastDate }, unit) {
  const monthDays = [...new Set([firstDate, lastDate].map(getMonthDay))].join('–');
  return [formatDate(firstDate, unit === 'week' ? 'EEE' : 'MMM'), monthDays];
}

function buildColumn({ minutes, axisLabels, isUpcoming }, { centerX, barWidth, maxMinutes }) {
  const height = Math.max(MIN_BAR_HEIGHT, (minutes / maxMinutes) * MAX_BAR_HEIGHT);
  const topY = BASELINE_Y - height;
  const fill = minutes > 0 ? 'url(#bar-gradient)' : printColors.divider;
  const value = isUpcoming ? '' : formatNumber(minutes);
  return `
    <g transform="translate(${centerX})">
      <rect x="${-barWidth / 2}" y="${topY}" width="${barWidth}" height="${height}" rx="4" fill="${fill}"/>
      <text class="${minutes > 0 ? 'value' : ''}" y="${topY - 6}">${value}</text>
      <text y="${BASELINE_Y + 16}">${axisLabels[0]}</text>
      <text y="${BASELINE_Y + 29}">${axisLabels[1]}</text>
    </g>`;
}

function describeColumns(columns) {
  return columns
    .filter(({ isUpcoming }) => !isUpcoming)
    .map(({ axisLabels, minutes }) => `${axisLabels.join(' ')}: ${formatCount(minutes, 'minute')}`)
    .join(', ');
}

export function buildChartHtml(report) {
  const { period, today, bars } = report;
  const columns = bars.map((bar) => ({
    minutes: bar.minutes,
    axisLabels: getAxisLabels(bar, period.unit),
    isUpcoming: bar.firstDate > today && bar.minutes === 0,
  }));
  const columnWidth = CHART_WIDTH / columns.length;
  const barWidth = columnWidth * BAR_WIDTH_RATIO;
  const maxMinutes = Math.max(1, ...bars.map((bar) => bar.minutes));
  const columnElements = columns.map((column, index) =>
    buildColumn(column, { centerX: (index + 0.5) * columnWidth, barWidth, maxMinutes }),
  );
  return `
    <section class="chart">
      ${buildSectionHeading(CHART_TITLES[period.unit], formatChange(report) ?? '')}
      <svg viewBox="0 0 ${CHART_WIDTH} ${CHART_HEIGHT}" role="img" aria-label="${describeColumns(columns)}">
        <linearGradient id="bar-gradient" x2="0" y2="1">
          <stop stop-color="${printColors.barTop}"/>
          <stop offset="1" stop-color="${printColors.barBottom}"/>
        </linearGradient>
        ${columnElements.join('')}
        ${report.minutes === 0 ? EMPTY_MESSAGE_SVG : ''}
      </svg>
    </section>`;
}
