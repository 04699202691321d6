import * as v from 'valibot';

import {
  getExcerpt,
  getJournalFormValues,
  isLateNight,
} from '../../../src/features/journal/journalEntry';
import {
  loadJournalDay,
  loadJournalStatus,
  loadJournalSummary,
} from '../../../src/features/journal/journalQueries';
import {
  deleteJournalDraft,
  deleteJournalEntry,
  listJournalPage,
  saveJournalDraft,
  saveJournalEntry,
} from '../../../src/features/journal/journalRepository';
import { journalFormSchema } from '../../../src/features/journal/journalSchema';
import { listDates } from '../../../src/lib/calendarDate';
import { getNextCursor } from '../../../src/lib/database/pagination';
import { buildJournalEntry } from '../../support/builders';
import { createTestStore } from '../../support/createTestStore';
import { getFieldErrors } from '../../support/getFieldErrors';

function buildValues(date, overrides) {
  return { date, ...v.parse(journalFormSchema, { ...getJournalFormValues(null), ...overrides }) };
}

function buildEntries(firstDate, lastDate) {
  return listDates(firstDate, lastDate).map((date) => buildJournalEntry({ date }));
}

describe('entries', () => {
  test('mood and energy start at 3', () => {
    expect(getJournalFormValues(null)).toMatchObject({ mood: 3, energy: 3 });
  });

  test.each([
    [2000, {}],
    [2001, { gratitude: 'Keep it to 2,000 characters or fewer' }],
  ])('a field of %i characters reports %j', (length, expected) => {
    const values = { ...getJournalFormValues(null), gratitude: 'a'.repeat(length) };
    expect(getFieldErrors(journalFormSchema, values)).toEqual(expected);
  });

  test('saving a date again edits its entry', async () => {
    const store = await createTestStore({ today: '2027-03-01' });
    await store.write(saveJournalEntry, buildValues('2027-03-01', { highlights: 'First' }));
    store.today = '2027-03-02';
    await store.write(saveJournalEntry, buildValues('2027-03-01', { highlights: 'Second' }));
    expect(await store.listRows('journalEntries')).toMatchObject([
      {
        highlights: 'Second',
        createdAt: '2027-03-01T18:00:00.000Z',
        updatedAt: '2027-03-02T18:00:00.000Z',
      },
    ]);
  });

  test('an entry without text is saved but does not count', async () => {
    const journalEntries = [buildJournalEntry({ date: '2027-03-01' })];
    const store = await createTestStore({ today: '2027-03-02', journalEntries });
    await store.write(saveJournalEntry, buildValues('2027-03-02', { highlights: ' \n\t' }));
    expect((await store.read(loadJournalSummary)).entryCount).toBe(2);
    expect(await store.read(loadJournalStatus)).toMatchObject({ isWritten: false, streak: 1 });
  });

  test('an entry adds no session', async () => {
    const store = await createTestStore();
    await store.write(saveJournalEntry, buildValues('2027-03-10', { highlights: 'Scored' }));
    expect(await store.listRows('completions')).toEqual([]);
  });

  test.each([
    ['2027-03-04', { current: 3, longest: 3 }],
    ['2027-03-05', { current: 0, longest: 3 }],
  ])('after March 1 to 3, on %s the streaks are %j', async (today, expected) => {
    const journalEntries = buildEntries('2027-03-01', '2027-03-03');
    const store = await createTestStore({ today, journalEntries });
    expect((await store.read(loadJournalSummary)).streaks).toEqual(expected);
  });

  test("yesterday's goals for tomorrow are today's goal", async () => {
    const journalEntries = [buildJournalEntry({ date: '2027-03-09', tomorrowGoals: 'Stretch' })];
    const store = await createTestStore({ today: '2027-03-10', journalEntries });
    expect((await store.read(loadJournalStatus)).goalForToday).toBe('Stretch');
  });

  test.each([
    ['2027-03-01', { entry: { highlights: 'Clean first touch' }, isPreviousDayWritten: false }],
    ['2027-03-02', { entry: null, isPreviousDayWritten: true }],
  ])('with an entry on March 1, the editor for %s loads %j', async (date, expected) => {
    const store = await createTestStore({ journalEntries: [buildJournalEntry()] });
    expect(await store.read(loadJournalDay, { date })).toMatchObject(expected);
  });

  test('the offer to switch to yesterday ends at 04:00', () => {
    expect(isLateNight(new Date(2027, 2, 2, 3, 59))).toBe(true);
    expect(isLateNight(new Date(2027, 2, 2, 4, 0))).toBe(false);
  });
});

describe('a draft', () => {
  const date = '2027-03-10';
  let store;

  beforeEach(async () => {
    store = await createTestStore({ today: date });
    await store.write(saveJournalDraft, buildValues(date, { highlights: 'Half a thou' }));
  });

  test('never counts as an entry', async () => {
    expect(await store.read(loadJournalSummary)).toEqual({
      entryCount: 0,
      streaks: { current: 0, longest: 0 },
      draftDates: ['2027-03-10'],
    });
  });

  test('is replaced by the next autosave, also with text over the limit', async () => {
    await store.write(saveJournalDraft, { ...buildValues(date), highlights: 'a'.repeat(2500) });
    expect((await store.read(loadJournalDay, { date })).draft.highlights).toHaveLength(2500);
  });

  test.each([
    ['saving the entry', saveJournalEntry, buildValues(date)],
    ['deleting the entry', deleteJournalEntry, date],
    ['discarding it', deleteJournalDraft, date],
  ])('is deleted by %s', async (_, mutate, variables) => {
    await store.write(mutate, variables);
    expect(await store.listRows('journalDrafts')).toEqual([]);
  });

  test('stays when another date is saved', async () => {
    await store.write(saveJournalEntry, buildValues('2027-03-09'));
    expect(await store.listRows('journalDrafts')).toHaveLength(1);
  });
});

describe('search', () => {
  async function searchTexts(texts, searchText) {
    const dates = listDates('2027-03-01', '2027-03-10');
    const journalEntries = texts.map((highlights, index) =>
      buildJournalEntry({ date: dates[index], highlights }),
    );
    const store = await createTestStore({ journalEntries });
    const page = await store.read(listJournalPage, { searchText, cursor: null });
    return page.map(({ highlights }) => highlights);
  }

  test.each(['highlights', 'improvements', 'gratitude', 'tomorrowGoals'])(
    'looks in %s',
    async (field) => {
      const journalEntries = [buildJournalEntry({ [field]: 'A nutmeg at last' })];
      const store = await createTestStore({ journalEntries });
      const page = await store.read(listJournalPage, { searchText: 'nutmeg', cursor: null });
      expect(page).toHaveLength(1);
    },
  );

  test.each(['%', '_', "'", '"', '*', '?', '[', ']', '^', '\\', '-', '[a-z]', '[^a]', '⚽', '🔥'])(
    'treats %s as ordinary text',
    async (searchText) => {
      const text = `a${searchText}b`;
      expect(await searchTexts([text, 'axb', 'ab'], searchText)).toEqual([text]);
    },
  );

  test.each([
    ['first TOUCH', 'First touch'],
    ['ÉTÉ', 'Tournoi d’été'],
    ['müller', 'Coach MÜLLER'],
    ['straße', 'STRAßE'],
    ['гол', 'ГОЛ!'],
  ])('ignores case: %s finds %s', async (searchText, text) => {
    expect(await searchTexts([text, 'Rest day'], searchText)).toEqual([text]);
  });

  test('distinguishes an accented letter from a plain one', async () => {
    expect(await searchTexts(['été', 'ete'], 'été')).toEqual(['été']);
  });

  test('without text, lists every entry newest first, those without text too', async () => {
    expect(await searchTexts(['Older', '', 'Newer'], '')).toEqual(['Newer', '', 'Older']);
  });

  test('continues on the next page after the cursor', async () => {
    const journalEntries = buildEntries('2027-01-01', '2027-02-01');
    const store = await createTestStore({ journalEntries });
    const loadPage = (cursor) => store.read(listJournalPage, { searchText: 'touch', cursor });
    const secondPage = await loadPage(getNextCursor(await loadPage(null)));
    expect(secondPage.map(({ date }) => date)).toEqual(['2027-01-02', '2027-01-01']);
    expect(getNextCursor(secondPage)).toBeNull();
  });
});

describe('an excerpt', () => {
  const entry = buildJournalEntry({
    highlights: 'A long warm-up,\nthen rondos and a small game',
    gratitude: 'Coach stayed late',
  });

  test('is the first filled field on one line', () => {
    expect(getExcerpt(entry, '')).toBe('A long warm-up, then rondos and a small game');
  });

  test('is the field that contains the search text', () => {
    expect(getExcerpt(entry, 'COACH')).toBe('Coach stayed late');
  });

  test('starts at a word shortly before the match', () => {
    expect(getExcerpt(entry, 'game')).toBe('…then rondos and a small game');
  });
});
