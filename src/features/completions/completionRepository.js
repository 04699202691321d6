import { MAX_DATE, toDay } from '../../lib/calendarDate';
import { PAGE_SIZE } from '../../lib/database/pagination';
import { insertRow, selectJson, updateRow } from '../../lib/database/statements';

const COLUMNS = 'id, scheduleId, category, title, occurrenceDate, minutes, note, completedAt';
const SUGGESTION_SCAN_LIMIT = 60;

function toRow({ occurrenceDate, ...values }) {
  return occurrenceDate ? { ...values, day: toDay(occurrenceDate) } : values;
}

/** Returns the new id, or null when the occurrence already has a completion. */
export async function createCompletion(connection, values, { timestamp, createId }) {
  const id = createId();
  const { changes } = await insertRow(
    connection,
    'completions',
    { ...toRow(values), id, completedAt: timestamp },
    'ON CONFLICT (scheduleId, day) DO NOTHING',
  );
  return changes > 0 ? id : null;
}

/** Puts a deleted completion back, unless its occurrence has been logged again since. */
export async function restoreCompletion(connection, completion) {
  await insertRow(connection, 'completions', toRow(completion), 'ON CONFLICT DO NOTHING');
}

export async function updateCompletion(connection, { id, ...changes }) {
  await updateRow(connection, 'completions', id, toRow(changes));
}

export async function deleteCompletion(connection, id) {
  await connection.runAsync('DELETE FROM completions WHERE id = ?', [id]);
}

export function findCompletion(connection, { scheduleId, date }) {
  return connection.getFirstAsync(
    `SELECT ${COLUMNS} FROM completions WHERE scheduleId = ? AND day = ?`,
    [scheduleId, toDay(date)],
  );
}

/** Oldest first. */
export function listCompletions(connection, { firstDate, lastDate }) {
  return connection.getAllAsync(
    `SELECT ${COLUMNS} FROM completions WHERE day BETWEEN ? AND ? ORDER BY day, completedAt, id`,
    [toDay(firstDate), toDay(lastDate)],
  );
}

/** Newest first. `cursor` is the last completion of the previous page; both options may be null. */
export function listCompletionPage(connection, { category, cursor }) {
  const parameters = {
    $day: cursor ? toDay(cursor.occurrenceDate) : toDay(MAX_DATE) + 1,
    $completedAt: cursor?.completedAt ?? '',
    $id: cursor?.id ?? '',
    ...(category && { $category: category }),
  };
  return connection.getAllAsync(
    `SELECT ${COLUMNS} FROM completions
     WHERE ${category ? 'category = $category AND' : ''}
       day <= $day AND (day, completedAt, id) < ($day, $completedAt, $id)
     ORDER BY day DESC, completedAt DESC, id DESC LIMIT ${PAGE_SIZE}`,
    parameters,
  );
}

/** Returns the latest completion of each recent title, quick logs before scheduled sessions. */
export function listRecentTitles(connection, limit) {
  const buildRecentRowsSql = (filter) =>
    `SELECT * FROM (
       SELECT title, category, minutes, scheduleId, occurrenceDate || completedAt AS recency
       FROM completions ${filter} ORDER BY day DESC LIMIT ${SUGGESTION_SCAN_LIMIT}
     )`;
  return connection.getAllAsync(
    `SELECT title, category, minutes, max(recency) AS recency
     FROM (${buildRecentRowsSql('WHERE scheduleId IS NULL')} UNION ALL ${buildRecentRowsSql('')})
     GROUP BY title ORDER BY count(*) = count(scheduleId), recency DESC LIMIT ?`,
    [limit],
  );
}

/** Returns the ascending days that have at least one completion. */
export function listTrainingDays(connection, firstDay, lastDay) {
  return selectJson(
    connection,
    `SELECT json_group_array(day)
     FROM (SELECT DISTINCT day FROM completions WHERE day BETWEEN ? AND ? ORDER BY day)`,
    [firstDay, lastDay],
  );
}

export function getScheduleTotals(connection, scheduleId) {
  return connection.getFirstAsync(
    `SELECT count(*) AS sessionCount, coalesce(sum(minutes), 0) AS minutes
     FROM completions WHERE scheduleId = ?`,
    [scheduleId],
  );
}
