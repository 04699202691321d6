import escapeHtml from 'escape-html';

import { formatDate } from '../../lib/formatDate';
import { formatCount, formatMinutes, joinDetails } from '../../lib/formatText';
import { buildCategoryLabel, buildEmptyMessage, buildSectionHeading } from './sharedHtml';

// A 500-character note can have 250 lines, which would make its row taller than a page.
const MAX_NOTE_LINE_COUNT = 20;

function buildNote(note) {
  const lines = note.split('\n').filter((line) => line.trim() !== '');
  const separator = lines.length > MAX_NOTE_LINE_COUNT ? ' / ' : '<br>';
  return `<p class="note">${lines.map(escapeHtml).join(separator)}</p>`;
}

// Every row has its date and unit, because a page can start in the middle of a day.
function buildSessionRow(completion, { isFirstOfDay, includeNotes }) {
  const { occurrenceDate, title, category, minutes, note } = completion;
  const noteHtml = includeNotes && note ? buildNote(note) : '';
  return `
    <tr class="${isFirstOfDay ? 'day-start' : ''}">
      <td class="date">${formatDate(occurrenceDate, 'EEE, MMM d')}</td>
      <td class="session"><p>${escapeHtml(title)}</p>${noteHtml}</td>
      <td class="category">${buildCategoryLabel(category)}</td>
      <td class="number strong">${formatMinutes(minutes)}</td>
    </tr>`;
}

export function buildSessionsHtml(report, { includeNotes }) {
  const { period, isInProgress, completions, sessionCount, minutes } = report;
  if (completions.length === 0) {
    const message = `No sessions logged this ${period.unit}${isInProgress ? ' yet' : ''}.`;
    return `<section>${buildSectionHeading('Sessions')}${buildEmptyMessage(message)}</section>`;
  }
  const summary = joinDetails(formatCount(sessionCount, 'session'), formatMinutes(minutes));
  const rows = completions.map((completion, index) => {
    const isFirstOfDay = completion.occurrenceDate !== completions[index - 1]?.occurrenceDate;
    return buildSessionRow(completion, { isFirstOfDay, includeNotes });
  });
  return `
    <section class="sessions">
      ${buildSectionHeading('Sessions', summary)}
      <table>
        <thead>
          <tr>
            <th class="label date-column">Date</th>
            <th class="label">Session</th>
            <th class="label category-column">Category</th>
            <th class="label number minutes-column">Time</th>
          </tr>
        </thead>
        <tbody>${rows.join('')}</tbody>
      </table>
    </section>`;
}
