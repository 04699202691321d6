import { printCategoryColors } from '../../theme/printTokens';
import { CATEGORIES } from '../categories/categories';

// String parameters are inserted as HTML, so the caller must escape user input.

export function buildSectionHeading(title, detail = '') {
  return `<div class="section-heading"><h2>${title}</h2><p class="detail">${detail}</p></div>`;
}

export function buildEmptyMessage(message) {
  return `<p class="empty">${message}</p>`;
}

export function buildProgressBar(percent, color) {
  return `<div class="track"><div style="width: ${percent}%; background: ${color}"></div></div>`;
}

export function buildCategoryLabel(category) {
  const marker = `<span class="marker" style="background: ${printCategoryColors[category]}"></span>`;
  return marker + CATEGORIES[category].label;
}
