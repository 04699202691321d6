import { toDay } from '../../lib/calendarDate';
import { insertRow, selectValue, updateRow } from '../../lib/database/statements';

function toRow(values) {
  return { ...values, weekdays: JSON.stringify(values.weekdays) };
}

function toScheduleHistory({ earliestDay, revisions, pauses, skippedDays, doneDays, ...row }) {
  return {
    schedule: { ...row, weekdays: JSON.parse(row.weekdays), reminderOn: Boolean(row.reminderOn) },
    earliestDay,
    revisions: JSON.parse(revisions),
    pauses: JSON.parse(pauses),
    skippedDays: JSON.parse(skippedDays),
    doneDays: JSON.parse(doneDays),
  };
}

/**
 * Returns each schedule with the facts that decide its occurrences from `firstDate` to `lastDate`.
 * A null `scheduleIds` selects every schedule.
 */
export async function listScheduleHistories(connection, { firstDate, lastDate, scheduleIds }) {
  const rows = await connection.getAllAsync(
    `SELECT schedules.*,
       min(
         unixepoch(startDate) / 86400,
         coalesce((SELECT min(day) FROM completions WHERE scheduleId = schedules.id), $lastDay)
       ) AS earliestDay,
       (SELECT json_group_array(json_object(
           'endDate', endDate, 'recurrence', recurrence,
           'weekdays', json(weekdays), 'monthDay', monthDay
         ) ORDER BY endDate)
         FROM recurrenceRevisions WHERE scheduleId = schedules.id AND endDate > $firstDate
       ) AS revisions,
       (SELECT json_group_array(json_object('startDate', startDate, 'endDate', endDate))
         FROM schedulePauses
         WHERE scheduleId = schedules.id AND (endDate IS NULL OR endDate > $firstDate)
       ) AS pauses,
       (SELECT json_group_array(unixepoch(date) / 86400) FROM scheduleSkips
         WHERE scheduleId = schedules.id AND date BETWEEN $firstDate AND $lastDate
       ) AS skippedDays,
       (SELECT json_group_array(day) FROM completions
         WHERE scheduleId = schedules.id AND day BETWEEN $firstDay AND $lastDay
       ) AS doneDays
     FROM schedules
     WHERE $scheduleIds IS NULL OR id IN (SELECT value FROM json_each($scheduleIds))
     ORDER BY NOT reminderOn, iif(reminderOn, reminderTime, NULL), createdAt, rowid`,
    {
      $firstDate: firstDate,
      $lastDate: lastDate,
      $firstDay: toDay(firstDate),
      $lastDay: toDay(lastDate),
      $scheduleIds: scheduleIds ? JSON.stringify(scheduleIds) : null,
    },
  );
  return rows.map(toScheduleHistory);
}

export async function createSchedule(connection, values, { timestamp, createId }) {
  const id = createId();
  await insertRow(connection, 'schedules', {
    ...toRow(values),
    id,
    createdAt: timestamp,
    updatedAt: timestamp,
  });
  return id;
}

function isSameRecurrence(row, otherRow) {
  return ['recurrence', 'weekdays', 'monthDay'].every((column) => row[column] === otherRow[column]);
}

/**
 * Records the recurrence that applied before `today`. That is the stored one, unless a revision
 * already ends today (a second edit) or later (an edit made before travelling west).
 */
async function saveRecurrenceRevision(connection, storedRow, today) {
  const parameters = [storedRow.id, today];
  const firstRevision = await connection.getFirstAsync(
    'SELECT * FROM recurrenceRevisions WHERE scheduleId = ? AND endDate >= ? ORDER BY endDate',
    parameters,
  );
  await connection.runAsync(
    'DELETE FROM recurrenceRevisions WHERE scheduleId = ? AND endDate >= ?',
    parameters,
  );
  const { recurrence, weekdays, monthDay } = firstRevision ?? storedRow;
  await insertRow(connection, 'recurrenceRevisions', {
    scheduleId: storedRow.id,
    endDate: today,
    recurrence,
    weekdays,
    monthDay,
  });
}

export async function updateSchedule(connection, { id, ...values }, { today, timestamp }) {
  const row = { ...toRow(values), updatedAt: timestamp };
  const storedRow = await connection.getFirstAsync('SELECT * FROM schedules WHERE id = ?', [id]);
  const hasCompletions = await selectValue(
    connection,
    'SELECT EXISTS (SELECT 1 FROM completions WHERE scheduleId = ?)',
    [id],
  );

  if (hasCompletions) {
    row.startDate = storedRow.startDate;
    if (!isSameRecurrence(row, storedRow)) {
      await saveRecurrenceRevision(connection, storedRow, today);
    }
  } else {
    await connection.runAsync('DELETE FROM recurrenceRevisions WHERE scheduleId = ?', [id]);
  }
  await updateRow(connection, 'schedules', id, row);
}

export async function deleteSchedule(connection, id) {
  await connection.runAsync('DELETE FROM schedules WHERE id = ?', [id]);
}
