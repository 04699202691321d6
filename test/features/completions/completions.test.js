import * as v from 'valibot';

import {
  createCompletion,
  deleteCompletion,
  listCompletionPage,
  listRecentTitles,
  updateCompletion,
} from '../../../src/features/completions/completionRepository';
import { createCompletionFormSchema } from '../../../src/features/completions/completionSchema';
import { listDates } from '../../../src/lib/calendarDate';
import { getNextCursor } from '../../../src/lib/database/pagination';
import { buildCompletion, buildCompletions, buildSchedule } from '../../support/builders';
import { createTestStore } from '../../support/createTestStore';
import { getFieldErrors } from '../../support/getFieldErrors';

describe('the completion form on March 10', () => {
  const schema = createCompletionFormSchema('2027-03-10');

  function buildFormValues(overrides) {
    const values = { title: 'Pickup game', category: 'physical', minutes: '30', note: '' };
    return { ...values, occurrenceDate: '2027-03-10', ...overrides };
  }

  test('accepts March 3', () => {
    expect(getFieldErrors(schema, buildFormValues({ occurrenceDate: '2027-03-03' }))).toEqual({});
  });

  test.each(['2027-03-02', '2027-03-11'])('rejects %s', (occurrenceDate) => {
    expect(getFieldErrors(schema, buildFormValues({ occurrenceDate }))).toEqual({
      occurrenceDate: 'Pick today or one of the last 7 days',
    });
  });

  test('accepts the stored date of an old completion', () => {
    const editSchema = createCompletionFormSchema('2027-03-10', '2026-01-05');
    const values = buildFormValues({ occurrenceDate: '2026-01-05' });
    expect(getFieldErrors(editSchema, values)).toEqual({});
  });

  test.each(['0', '601', '12.5', 'abc', '', '-5', '1e2'])('rejects %j minutes', (minutes) => {
    expect(getFieldErrors(schema, buildFormValues({ minutes }))).toEqual({
      minutes: 'Enter whole minutes from 1 to 600',
    });
  });

  test.each([
    ['1', 1],
    [' 600 ', 600],
  ])('reads %j minutes as %i', (minutes, expected) => {
    expect(v.parse(schema, buildFormValues({ minutes })).minutes).toBe(expected);
  });

  test('rejects a blank title', () => {
    expect(getFieldErrors(schema, buildFormValues({ title: ' \n' }))).toEqual({
      title: 'Enter a title',
    });
  });

  test('rejects a note of 501 characters', () => {
    expect(getFieldErrors(schema, buildFormValues({ note: 'a'.repeat(501) }))).toEqual({
      note: 'Keep it to 500 characters or fewer',
    });
  });

  test('reads a blank note as null', () => {
    expect(v.parse(schema, buildFormValues({ note: '  ' })).note).toBeNull();
  });

  test.each([
    ['trimmed but otherwise unchanged', '  Tir/été, "A" ⚽ ', 'Tir/été, "A" ⚽'],
    ['without NUL characters', 'Wall\0 passes', 'Wall passes'],
    ['of 60 emoji', '🔥'.repeat(60), '🔥'.repeat(60)],
  ])('stores a title %s', async (_, title, expected) => {
    const store = await createTestStore();
    await store.write(createCompletion, v.parse(schema, buildFormValues({ title })));
    expect(await store.listRows('completions')).toMatchObject([{ title: expected }]);
  });
});

describe('an old completion', () => {
  const completion = buildCompletion({ occurrenceDate: '2027-03-01', minutes: 300 });

  test('can be edited', async () => {
    const store = await createTestStore({ today: '2027-03-20', completions: [completion] });
    await store.write(updateCompletion, { id: completion.id, minutes: 30 });
    expect(await store.listRows('completions')).toMatchObject([{ minutes: 30 }]);
  });

  test('can be deleted', async () => {
    const store = await createTestStore({ today: '2027-03-20', completions: [completion] });
    await store.write(deleteCompletion, completion.id);
    expect(await store.listRows('completions')).toEqual([]);
  });
});

describe('history pages', () => {
  async function listPages(completions, category = null) {
    const store = await createTestStore({ completions });
    const pages = [];
    let cursor = null;
    do {
      pages.push(await store.read(listCompletionPage, { category, cursor }));
      cursor = getNextCursor(pages.at(-1));
    } while (cursor);
    return pages;
  }

  test('hold 30 completions each, newest date first', async () => {
    const dates = listDates('2027-01-01', '2027-03-06');
    const pages = await listPages(dates.map((date) => buildCompletion({ occurrenceDate: date })));
    expect(pages.map((page) => [page.length, page[0].occurrenceDate])).toEqual([
      [30, '2027-03-06'],
      [30, '2027-02-04'],
      [5, '2027-01-05'],
    ]);
  });

  test('order one date by the time of logging', async () => {
    const [page] = await listPages([
      buildCompletion({ title: 'Evening', completedAt: '2027-03-01T19:00:00.000Z' }),
      buildCompletion({ title: 'Morning', completedAt: '2027-03-01T08:00:00.000Z' }),
    ]);
    expect(page.map(({ title }) => title)).toEqual(['Evening', 'Morning']);
  });

  test('neither repeat nor omit completions that share a date and time', async () => {
    const completions = Array.from({ length: 70 }, () => buildCompletion());
    const listedIds = (await listPages(completions)).flat().map(({ id }) => id);
    expect(listedIds.sort()).toEqual(completions.map(({ id }) => id).sort());
  });

  test('filter by category on every page', async () => {
    const completions = listDates('2027-01-01', '2027-02-04').flatMap((occurrenceDate) => [
      buildCompletion({ occurrenceDate, category: 'physical' }),
      buildCompletion({ occurrenceDate, category: 'idp' }),
    ]);
    const categories = (await listPages(completions, 'idp')).flat().map((row) => row.category);
    expect(categories).toEqual(Array(35).fill('idp'));
  });
});

describe('recent titles', () => {
  test('give the category and minutes of the latest completion of a title', async () => {
    const { connection } = await createTestStore({
      completions: [
        buildCompletion({ occurrenceDate: '2027-03-05', category: 'physical', minutes: 45 }),
        buildCompletion({ occurrenceDate: '2027-03-01', category: 'idp', minutes: 20 }),
      ],
    });
    expect(await listRecentTitles(connection, 5)).toMatchObject([
      { title: 'Pickup game', category: 'physical', minutes: 45 },
    ]);
  });

  test('put an old quick log before many newer scheduled sessions', async () => {
    const schedule = buildSchedule();
    const { connection } = await createTestStore({
      schedules: [schedule],
      completions: [
        buildCompletion({ occurrenceDate: '2027-01-01' }),
        ...buildCompletions(schedule, listDates('2027-03-01', '2027-06-30')),
      ],
    });
    const titles = (await listRecentTitles(connection, 5)).map(({ title }) => title);
    expect(titles).toEqual(['Pickup game', 'Juggling']);
  });
});
