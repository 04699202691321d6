import { normalizeText } from '../../lib/fieldSchemas';

const LATE_NIGHT_END_HOUR = 4;
const EXCERPT_LEAD_LENGTH = 24;
const EXCERPT_MAX_LENGTH = 240;

export const JOURNAL_TEXT_FIELDS = ['highlights', 'improvements', 'gratitude', 'tomorrowGoals'];

/** Indexed by rating minus one. */
export const MOODS = [
  { emoji: '😞', label: 'Rough' },
  { emoji: '😕', label: 'Meh' },
  { emoji: '😐', label: 'Okay' },
  { emoji: '🙂', label: 'Good' },
  { emoji: '😄', label: 'Great' },
];

/** Indexed by rating minus one. */
export const ENERGY_LABELS = ['Drained', 'Low', 'Steady', 'High', 'Full'];

/** `source` is an entry, a draft, or null for a new entry. */
export function getJournalFormValues(source) {
  return {
    mood: source?.mood ?? 3,
    energy: source?.energy ?? 3,
    ...Object.fromEntries(JOURNAL_TEXT_FIELDS.map((field) => [field, source?.[field] ?? ''])),
  };
}

export function hasJournalText(values) {
  return JOURNAL_TEXT_FIELDS.some((field) => normalizeText(values[field]) !== '');
}

export function isLateNight(now) {
  return now.getHours() < LATE_NIGHT_END_HOUR;
}

/**
 * Returns the first field that contains `searchText`, or the first filled one, as a single line
 * that starts shortly before the match.
 */
export function getExcerpt(entry, searchText) {
  const findMatchIndex = (text) => text.toLowerCase().indexOf(searchText.toLowerCase());
  const texts = JOURNAL_TEXT_FIELDS.map((field) => entry[field]).filter(Boolean);
  const matchingText = texts.find((text) => findMatchIndex(text) !== -1) ?? texts[0] ?? '';
  const text = matchingText.replace(/\s+/g, ' ');
  const startIndex = text.lastIndexOf(' ', findMatchIndex(text) - EXCERPT_LEAD_LENGTH) + 1;
  const excerpt = text.slice(startIndex, startIndex + EXCERPT_MAX_LENGTH);
  return startIndex > 0 ? `…${excerpt}` : excerpt;
}
