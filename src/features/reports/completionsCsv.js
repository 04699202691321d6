import Papa from 'papaparse';

import { CATEGORIES } from '../categories/categories';

// Without a byte order mark, Excel decodes the file with the system's legacy code page.
const BYTE_ORDER_MARK = '\uFEFF';

// The default pattern of `escapeFormulae` does not match a value that contains a line break.
const FORMULA_PREFIX_PATTERN = /^[=+\-@\t\r\n]/;

const BASE_COLUMNS = [
  { heading: 'Date', getValue: (completion) => completion.occurrenceDate },
  { heading: 'Session', getValue: (completion) => completion.title },
  { heading: 'Category', getValue: (completion) => CATEGORIES[completion.category].label },
  { heading: 'Minutes', getValue: (completion) => completion.minutes },
];
const NOTE_COLUMN = { heading: 'Note', getValue: (completion) => completion.note };

/** `completions` are rows of listCompletions. Text that starts like a formula gets a `'` prefix. */
export function buildCompletionsCsv(completions, { includeNotes }) {
  const columns = includeNotes ? [...BASE_COLUMNS, NOTE_COLUMN] : BASE_COLUMNS;
  const headerRow = columns.map(({ heading }) => heading);
  const rows = completions.map((completion) => columns.map(({ getValue }) => getValue(completion)));
  const csv = Papa.unparse([headerRow, ...rows], { escapeFormulae: FORMULA_PREFIX_PATTERN });
  return BYTE_ORDER_MARK + csv;
}
