import { selectValue } from '../../lib/database/statements';

/** Returns the date of the oldest completion or journal entry, or null when there is none. */
export function findFirstHistoryDate(connection) {
  return selectValue(
    connection,
    `SELECT min(date) FROM (
       SELECT date(min(day) * 86400, 'unixepoch') AS date FROM completions
       UNION ALL SELECT min(date) FROM journalEntries
     )`,
  );
}
