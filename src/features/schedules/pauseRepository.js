import { insertRow } from '../../lib/database/statements';

/** `endDate` is the return date (exclusive), or null for an open pause. */
export async function pauseSchedules(connection, { scheduleIds, startDate, endDate }, context) {
  for (const scheduleId of scheduleIds) {
    await insertRow(connection, 'schedulePauses', {
      id: context.createId(),
      scheduleId,
      startDate,
      endDate,
    });
  }
}

export async function resumeSchedules(connection, { scheduleIds }, { today }) {
  const parameters = { $scheduleIds: JSON.stringify(scheduleIds), $today: today };
  const scheduleFilter = 'scheduleId IN (SELECT value FROM json_each($scheduleIds))';
  await connection.runAsync(
    `DELETE FROM schedulePauses WHERE ${scheduleFilter} AND startDate = $today`,
    parameters,
  );
  await connection.runAsync(
    `UPDATE schedulePauses SET endDate = $today
     WHERE ${scheduleFilter} AND startDate < $today AND (endDate IS NULL OR endDate > $today)`,
    parameters,
  );
}
