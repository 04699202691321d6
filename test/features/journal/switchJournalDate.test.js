import { getJournalFormValues } from '../../../src/features/journal/journalEntry';
import { saveJournalDraft } from '../../../src/features/journal/journalRepository';
import { switchJournalDate } from '../../../src/features/journal/switchJournalDate';
import { buildJournalEntry } from '../../support/builders';
import { createTestStore } from '../../support/createTestStore';

const fromDate = '2027-03-02';
const toDate = '2027-03-01';
const values = getJournalFormValues({ highlights: 'Typed text' });

test('moves the draft of a new entry to a blank date', async () => {
  const store = await createTestStore();
  await store.write(saveJournalDraft, { ...values, date: fromDate });

  const draftDate = await store.write(switchJournalDate, { fromDate, toDate, values });

  expect(draftDate).toBe('2027-03-01');
  expect(await store.listRows('journalDrafts')).toMatchObject([
    { date: '2027-03-01', highlights: 'Typed text' },
  ]);
});

test.each([
  ['fromDate', fromDate],
  ['toDate', toDate],
])('keeps the values on fromDate when %s has an entry', async (_name, date) => {
  const store = await createTestStore({ journalEntries: [buildJournalEntry({ date })] });

  const draftDate = await store.write(switchJournalDate, { fromDate, toDate, values });

  expect(draftDate).toBe('2027-03-02');
  expect(await store.listRows('journalDrafts')).toMatchObject([
    { date: '2027-03-02', highlights: 'Typed text' },
  ]);
  expect(await store.listRows('journalEntries')).toMatchObject([
    { highlights: 'Clean first touch' },
  ]);
});

test('does not overwrite the draft of toDate', async () => {
  const store = await createTestStore();
  await store.write(saveJournalDraft, { ...values, date: toDate, highlights: 'Earlier draft' });

  await store.write(switchJournalDate, { fromDate, toDate, values });

  expect(await store.listRows('journalDrafts')).toMatchObject([
    { date: '2027-03-01', highlights: 'Earlier draft' },
    { date: '2027-03-02', highlights: 'Typed text' },
  ]);
});
