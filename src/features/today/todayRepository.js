import { selectValue } from '../../lib/database/statements';

/** Returns the date of the oldest completion, journal entry or goal, or null without any. */
export function findFirstHistoryDate(connection) {
  return selectValue(
    connection,
    `SELECT min(date) FROM (
       SELECT date(min(day) * 86400, 'unixepoch') AS date FROM completions
       UNION ALL SELECT min(date) FROM journalEntries
       UNION ALL SELECT (SELECT substr(createdAt, 1, 10) FROM goals ORDER BY rowid LIMIT 1)
     )`,
  );
}
