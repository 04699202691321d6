import {
  deleteJournalDraft,
  findJournalDraft,
  findJournalEntry,
  saveJournalDraft,
} from './journalRepository';

/**
 * Keeps the editor's unsaved `values` when its date changes. A new entry moves to `toDate` if that
 * date is blank; otherwise the values stay as the draft of `fromDate`. Returns the draft's date.
 */
export async function switchJournalDate(connection, { fromDate, toDate, values }) {
  const blockingRecord =
    (await findJournalEntry(connection, fromDate)) ??
    (await findJournalEntry(connection, toDate)) ??
    (await findJournalDraft(connection, toDate));
  const draftDate = blockingRecord ? fromDate : toDate;
  await deleteJournalDraft(connection, fromDate);
  await saveJournalDraft(connection, { ...values, date: draftDate });
  return draftDate;
}
