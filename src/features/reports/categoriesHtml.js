import { formatNumber } from '../../lib/formatText';
import { printCategoryColors } from '../../theme/printTokens';
import { CATEGORIES } from '../categories/categories';
import { buildProgressBar } from './sharedHtml';

function buildCategoryRow({ category, sessionCount, minutes }, maxMinutes) {
  const bar = buildProgressBar((minutes * 100) / maxMinutes, printCategoryColors[category]);
  return `
    <tr class="${sessionCount === 0 ? 'inactive' : ''}">
      <td>${CATEGORIES[category].label} ${bar}</td>
      <td class="number">${formatNumber(sessionCount)}</td>
      <td class="number strong">${formatNumber(minutes)}</td>
    </tr>`;
}

export function buildCategoriesHtml({ categoryTotals }) {
  const maxMinutes = Math.max(1, ...categoryTotals.map((total) => total.minutes));
  return `
    <section class="categories">
      <table>
        <thead>
          <tr>
            <th><h2>Categories</h2></th>
            <th class="label number count-column">Sessions</th>
            <th class="label number minutes-column">Min</th>
          </tr>
        </thead>
        <tbody>${categoryTotals.map((total) => buildCategoryRow(total, maxMinutes)).join('')}</tbody>
      </table>
    </section>`;
}
