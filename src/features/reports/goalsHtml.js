import escapeHtml from 'escape-html';

import { formatDate } from '../../lib/formatDate';
import { joinDetails } from '../../lib/formatText';
import { printCategoryColors } from '../../theme/printTokens';
import { CATEGORIES } from '../categories/categories';
import { MAX_PROGRESS } from '../goals/goalProgress';
import { formatGoalTarget } from './reportLabels';
import { buildEmptyMessage, buildProgressBar, buildSectionHeading } from './sharedHtml';

function formatMonthName({ month }) {
  return formatDate(`${month}-01`, 'MMMM');
}

function buildGoalRow(goal) {
  const { title, category, progress } = goal;
  return `
    <div class="goal">
      <div class="goal-text">
        <p class="strong">${escapeHtml(title)}</p>
        <p class="detail">${joinDetails(CATEGORIES[category].label, formatGoalTarget(goal))}</p>
      </div>
      <div class="progress">
        ${buildProgressBar(progress, printCategoryColors[category])}
        <p class="number strong ${progress === MAX_PROGRESS ? 'reached' : ''}">${progress}%</p>
      </div>
    </div>`;
}

function buildMonthSection(goalMonth) {
  const title = `Goals for ${formatMonthName(goalMonth)}`;
  // Progress is the slider value, so it can differ from the logged amount shown beside it.
  const detail = joinDetails('Rated by the player', `${goalMonth.overallProgress}% overall`);
  return `
    <section>
      ${buildSectionHeading(title, detail)}
      ${goalMonth.goals.map(buildGoalRow).join('')}
    </section>`;
}

export function buildGoalsHtml({ goalMonths }) {
  const monthsWithGoals = goalMonths.filter(({ goals }) => goals.length > 0);
  if (monthsWithGoals.length === 0) {
    const message = `No goals set for ${goalMonths.map(formatMonthName).join(' or ')}.`;
    return `<section>${buildSectionHeading('Goals')}${buildEmptyMessage(message)}</section>`;
  }
  return monthsWithGoals.map(buildMonthSection).join('');
}
