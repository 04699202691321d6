import { selectJson } from '../../lib/database/statements';

const INSERT_BATCH_SIZE = 1000;
const RECURRENCE_COLUMNS = ['recurrence', 'weekdays', 'monthDay'];

/** The columns that a backup holds, by table. A table follows the ones it references. */
const COLUMNS_BY_TABLE = {
  schedules: [
    'id',
    'title',
    'category',
    'plannedMinutes',
    ...RECURRENCE_COLUMNS,
    'startDate',
    'reminderOn',
    'reminderTime',
    'reminderOffsetMin',
    'createdAt',
    'updatedAt',
  ],
  recurrenceRevisions: ['scheduleId', 'endDate', ...RECURRENCE_COLUMNS],
  schedulePauses: ['id', 'scheduleId', 'startDate', 'endDate'],
  scheduleSkips: ['scheduleId', 'date'],
  completions: [
    'id',
    'scheduleId',
    'category',
    'title',
    'occurrenceDate',
    'minutes',
    'note',
    'completedAt',
  ],
  journalEntries: [
    'id',
    'date',
    'mood',
    'energy',
    'highlights',
    'improvements',
    'gratitude',
    'tomorrowGoals',
    'createdAt',
    'updatedAt',
  ],
  goals: [
    'id',
    'month',
    'title',
    'category',
    'progress',
    'targetType',
    'targetValue',
    'celebrated',
    'createdAt',
  ],
  monthCelebrations: ['month', 'celebratedAt'],
};

/** SQL for the columns whose JSON type differs from their SQLite type. */
const JSON_VALUE_SQL = {
  weekdays: 'json(weekdays)',
  reminderOn: "json(iif(reminderOn, 'true', 'false'))",
  celebrated: "json(iif(celebrated, 'true', 'false'))",
};

/** The column that stores a field which is otherwise generated, and the SQL for its value. */
const SOURCE_COLUMNS = {
  occurrenceDate: { name: 'day', valueSql: "unixepoch(value ->> 'occurrenceDate') / 86400" },
};

/** Returns every record, in arrays keyed by table name. */
export async function listAllRecords(connection) {
  const records = {};
  for (const [table, columns] of Object.entries(COLUMNS_BY_TABLE)) {
    const members = columns.map((column) => `'${column}', ${JSON_VALUE_SQL[column] ?? column}`);
    records[table] = await selectJson(
      connection,
      `SELECT json_group_array(json_object(${members}))
       FROM (SELECT * FROM ${table} ORDER BY rowid)`,
    );
  }
  return records;
}

/** `records` has arrays keyed by table name, and may omit tables. Progress runs from 0 to 1. */
export async function insertRecords(connection, records, onProgress) {
  const tables = Object.keys(COLUMNS_BY_TABLE).filter((table) => records[table]);
  const totalCount = tables.reduce((count, table) => count + records[table].length, 0);
  let insertedCount = 0;
  for (const table of tables) {
    const fields = COLUMNS_BY_TABLE[table];
    const columns = fields.map((field) => SOURCE_COLUMNS[field]?.name ?? field);
    const values = fields.map((field) => SOURCE_COLUMNS[field]?.valueSql ?? `value ->> '${field}'`);
    for (let index = 0; index < records[table].length; index += INSERT_BATCH_SIZE) {
      const batch = records[table].slice(index, index + INSERT_BATCH_SIZE);
      await connection.runAsync(
        `INSERT INTO ${table} (${columns}) SELECT ${values} FROM json_each(?)`,
        [JSON.stringify(batch)],
      );
      insertedCount += batch.length;
      onProgress?.(insertedCount / totalCount);
    }
  }
}

export function countRecords(connection) {
  return connection.getFirstAsync(
    `SELECT (SELECT count(*) FROM schedules) AS schedules,
       (SELECT count(*) FROM completions) AS completions,
       (SELECT count(*) FROM journalEntries) AS journalEntries,
       (SELECT count(*) FROM goals) AS goals,
       (SELECT date(max(day) * 86400, 'unixepoch') FROM completions) AS lastTrainingDate`,
  );
}
