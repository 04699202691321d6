import { getMonthRange, toDay } from '../../lib/calendarDate';
import { insertRow, updateRow } from '../../lib/database/statements';

/** `loggedValue` is the month's matching minutes for a minutes target, and otherwise sessions. */
export async function listGoals(connection, month) {
  const { firstDate, lastDate } = getMonthRange(month);
  const rows = await connection.getAllAsync(
    `SELECT goals.*, (
       SELECT iif(goals.targetType = 'minutes', coalesce(sum(minutes), 0), count(*))
       FROM completions WHERE category = goals.category AND day BETWEEN ? AND ?
     ) AS loggedValue
     FROM goals WHERE month = ? ORDER BY createdAt, rowid`,
    [toDay(firstDate), toDay(lastDate), month],
  );
  return rows.map((row) => ({ ...row, celebrated: Boolean(row.celebrated) }));
}

export async function createGoal(connection, values, { timestamp, createId }) {
  const id = createId();
  const row = { ...values, id, progress: 0, celebrated: false, createdAt: timestamp };
  await insertRow(connection, 'goals', row);
  return id;
}

export async function updateGoal(connection, { id, ...changes }) {
  await updateRow(connection, 'goals', id, changes);
}

export async function deleteGoalRow(connection, id) {
  await connection.runAsync('DELETE FROM goals WHERE id = ?', [id]);
}

/** Returns false when the goal was celebrated before. */
export async function markGoalCelebrated(connection, id) {
  const { changes } = await connection.runAsync(
    'UPDATE goals SET celebrated = 1 WHERE id = ? AND NOT celebrated',
    [id],
  );
  return changes > 0;
}

/** Returns false when the month was celebrated before. */
export async function markMonthCelebrated(connection, month, celebratedAt) {
  const row = { month, celebratedAt };
  const { changes } = await insertRow(
    connection,
    'monthCelebrations',
    row,
    'ON CONFLICT DO NOTHING',
  );
  return changes > 0;
}
