import { PAGE_SIZE } from '../../lib/database/pagination';
import { insertRow, selectJson, selectValue, updateRow } from '../../lib/database/statements';

const TEXT_COLUMNS = ['highlights', 'improvements', 'gratitude', 'tomorrowGoals'];
const COLUMNS = `id, date, mood, energy, ${TEXT_COLUMNS}, createdAt, updatedAt`;

export function findJournalEntry(connection, date) {
  return connection.getFirstAsync(`SELECT ${COLUMNS} FROM journalEntries WHERE date = ?`, [date]);
}

export function findJournalDraft(connection, date) {
  return connection.getFirstAsync('SELECT * FROM journalDrafts WHERE date = ?', [date]);
}

export async function listJournalDraftDates(connection) {
  const rows = await connection.getAllAsync('SELECT date FROM journalDrafts ORDER BY date DESC');
  return rows.map(({ date }) => date);
}

export async function deleteJournalDraft(connection, date) {
  await connection.runAsync('DELETE FROM journalDrafts WHERE date = ?', [date]);
}

export async function saveJournalDraft(connection, draft) {
  await deleteJournalDraft(connection, draft.date);
  await insertRow(connection, 'journalDrafts', draft);
}

export async function saveJournalEntry(connection, values, { timestamp, createId }) {
  const row = { ...values, updatedAt: timestamp };
  const storedEntry = await findJournalEntry(connection, values.date);
  if (storedEntry) {
    await updateRow(connection, 'journalEntries', storedEntry.id, row);
  } else {
    await insertRow(connection, 'journalEntries', { ...row, id: createId(), createdAt: timestamp });
  }
  await deleteJournalDraft(connection, values.date);
}

export async function deleteJournalEntry(connection, date) {
  await connection.runAsync('DELETE FROM journalEntries WHERE date = ?', [date]);
  await deleteJournalDraft(connection, date);
}

/**
 * LIKE folds case for ASCII only, so each letter becomes a GLOB class of both cases: "É" → "[éÉ]".
 * A class also makes GLOB's own wildcards literal.
 */
function toGlobClass(character) {
  const variants = new Set([character, character.toLowerCase(), character.toUpperCase()]);
  const singleCharacters = [...variants].filter((variant) => variant.length === character.length);
  const needsClass = singleCharacters.length > 1 || '*?['.includes(character);
  return needsClass ? `[${singleCharacters.join('')}]` : character;
}

/** Newest first. `cursor` is the last entry of the previous page, or null. */
export function listJournalPage(connection, { searchText, cursor }) {
  const searchFilter = TEXT_COLUMNS.map((column) => `${column} GLOB $pattern`).join(' OR ');
  return connection.getAllAsync(
    `SELECT ${COLUMNS} FROM journalEntries
     WHERE date < $beforeDate AND (${searchFilter}) ORDER BY date DESC LIMIT ${PAGE_SIZE}`,
    {
      $beforeDate: cursor?.date ?? '9999',
      $pattern: `*${Array.from(searchText, toGlobClass).join('')}*`,
    },
  );
}

export function countJournalEntries(connection) {
  return selectValue(connection, 'SELECT count(*) FROM journalEntries');
}

/** Returns the ascending days that have an entry with text. */
export function listWrittenDays(connection, firstDay, lastDay) {
  return selectJson(
    connection,
    `SELECT json_group_array(writtenDay) FROM (
       SELECT writtenDay FROM journalEntries WHERE writtenDay BETWEEN ? AND ? ORDER BY writtenDay
     )`,
    [firstDay, lastDay],
  );
}
