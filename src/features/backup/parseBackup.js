import * as v from 'valibot';

import { timestampSchema } from '../../lib/fieldSchemas';
import { settingsRecordSchema } from '../settings/settingsSchema';
import { BACKUP_FORMAT, BACKUP_LISTS, BACKUP_VERSION, MAX_BACKUP_BYTES } from './backupFormat';

const RECORDS_PER_PROGRESS_STEP = 1000;
const MAX_QUOTED_LENGTH = 40;
const NOT_A_BACKUP_MESSAGE = "This file isn't a Keepup backup. Look for one named keepup-backup.";

const headerSchema = v.object({ exportedAt: timestampSchema, settings: v.unknown() });

/** Its message is written for the player. */
export class InvalidBackupError extends Error {
  name = 'InvalidBackupError';
}

function quoteValue(value) {
  const json = JSON.stringify(value);
  return json.length > MAX_QUOTED_LENGTH ? `${json.slice(0, MAX_QUOTED_LENGTH)}…` : json;
}

/** 'Logged session 12 ("Juggling", "2027-03-01")' */
function describeRecord(label, index, record) {
  const date = record?.occurrenceDate ?? record?.date ?? record?.month;
  const details = [record?.title, date].filter(Boolean).map(quoteValue).join(', ');
  return details ? `${label} ${index + 1} (${details})` : `${label} ${index + 1}`;
}

function describeIssue(issue) {
  if (!issue.path) {
    return `is ${quoteValue(issue.input ?? null)}, which is not a record.`;
  }
  const { key, value } = issue.path[0];
  if (value === undefined) {
    return `has no ${key}.`;
  }
  return `has ${key} ${quoteValue(value)}. ${issue.message}.`;
}

function parseRecord(schema, record, getDescription) {
  const result = v.safeParse(schema, record, { abortEarly: true });
  if (!result.success) {
    throw new InvalidBackupError(`${getDescription()} ${describeIssue(result.issues[0])}`);
  }
  return result.output;
}

function parseJson(text) {
  try {
    // trim() also removes a byte order mark, which JSON.parse rejects.
    return JSON.parse(text.trim());
  } catch {
    if (text.trim() === '') {
      throw new InvalidBackupError('This file is empty. Copy the backup again.');
    }
    throw new InvalidBackupError(
      text.includes(BACKUP_FORMAT)
        ? 'This backup is cut off or damaged. Copy it again, or save a new one.'
        : "This file isn't a Keepup backup, or it wasn't saved as UTF-8 text.",
    );
  }
}

function checkHeader(file) {
  if (file?.format !== BACKUP_FORMAT) {
    throw new InvalidBackupError(NOT_A_BACKUP_MESSAGE);
  }
  if (Number.isInteger(file.version) && file.version > BACKUP_VERSION) {
    throw new InvalidBackupError(
      `This backup is from a newer Keepup (backup version ${file.version}). Update the app first.`,
    );
  }
  if (file.version !== BACKUP_VERSION) {
    const version = quoteValue(file.version ?? null);
    throw new InvalidBackupError(`This backup has version ${version}, which Keepup never wrote.`);
  }
  const missingList = Object.keys(BACKUP_LISTS).find((name) => !Array.isArray(file[name]));
  if (missingList) {
    throw new InvalidBackupError(`This backup has no ${missingList} list.`);
  }
}

/** Returns a function that parses the next record of one list and checks it against earlier ones. */
function createListParser({ label, schema, uniqueKeys }, scheduleIds) {
  const indexesByKey = new Map();

  return function parseListRecord(input, index) {
    const getDescription = () => describeRecord(label, index, input);
    const record = parseRecord(schema, input, getDescription);

    if (record.scheduleId && !scheduleIds.has(record.scheduleId)) {
      throw new InvalidBackupError(
        `${getDescription()} belongs to a session that isn't in the backup ` +
          `(scheduleId ${quoteValue(record.scheduleId)}).`,
      );
    }
    for (const fields of uniqueKeys) {
      const values = fields.map((field) => record[field]);
      const key = `${fields}:${values}`;
      if (indexesByKey.has(key) && !values.includes(null)) {
        throw new InvalidBackupError(
          `${getDescription()} is a duplicate of ${label.toLowerCase()} ` +
            `${indexesByKey.get(key) + 1}: they have the same ${fields.join(' and ')}.`,
        );
      }
      indexesByKey.set(key, index);
    }
    return record;
  };
}

function waitForNextTask() {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/**
 * Validates the whole text and returns `{ exportedAt, settings, records }`. Throws
 * InvalidBackupError. `onProgress` receives 0 to 1, and the UI can render between its calls.
 */
export async function parseBackup(text, onProgress) {
  const file = parseJson(text);
  checkHeader(file);
  const { exportedAt } = parseRecord(headerSchema, file, () => 'This backup');
  const settings = parseRecord(settingsRecordSchema, file.settings, () => 'The settings part');

  const scheduleIds = new Set(file.schedules.map((schedule) => schedule?.id));
  const totalCount = Object.keys(BACKUP_LISTS).reduce((sum, name) => sum + file[name].length, 0);
  const records = {};
  let parsedCount = 0;
  for (const [name, list] of Object.entries(BACKUP_LISTS)) {
    const parseListRecord = createListParser(list, scheduleIds);
    records[name] = [];
    for (const [index, input] of file[name].entries()) {
      records[name].push(parseListRecord(input, index));
      parsedCount += 1;
      if (parsedCount % RECORDS_PER_PROGRESS_STEP === 0) {
        onProgress?.(parsedCount / totalCount);
        await waitForNextTask();
      }
    }
  }
  return { exportedAt, settings, records };
}

/** `file` comes from the file picker. Its cached copy is deleted whatever the outcome. */
export async function readBackupFile(file, onProgress) {
  try {
    if (file.size > MAX_BACKUP_BYTES) {
      throw new InvalidBackupError('This file is over 100 MB, too big to be a Keepup backup.');
    }
    return await parseBackup(await file.readText(), onProgress);
  } finally {
    // The OS clears its cache in time, so a copy that stays must not replace the outcome.
    await file.deleteCopy().catch(() => {});
  }
}
