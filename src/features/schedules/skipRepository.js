import { insertRow } from '../../lib/database/statements';

export async function createSkip(connection, { scheduleId, date }) {
  await insertRow(connection, 'scheduleSkips', { scheduleId, date }, 'ON CONFLICT DO NOTHING');
}

export async function deleteSkip(connection, { scheduleId, date }) {
  await connection.runAsync('DELETE FROM scheduleSkips WHERE scheduleId = ? AND date = ?', [
    scheduleId,
    date,
  ]);
}
