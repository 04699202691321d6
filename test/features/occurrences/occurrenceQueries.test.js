import { deleteCompletion } from '../../../src/features/completions/completionRepository';
import { completeOccurrence } from '../../../src/features/occurrences/completeOccurrence';
import {
  loadOccurrence,
  loadScheduleDetail,
  loadScheduleSummaries,
  loadTimelines,
} from '../../../src/features/occurrences/occurrenceQueries';
import { pauseSchedules, resumeSchedules } from '../../../src/features/schedules/pauseRepository';
import { deleteSchedule, updateSchedule } from '../../../src/features/schedules/scheduleRepository';
import { createSkip, deleteSkip } from '../../../src/features/schedules/skipRepository';
import { loadToday } from '../../../src/features/today/todayQueries';
import { listDates, toDate } from '../../../src/lib/calendarDate';
import { buildCompletions, buildSchedule } from '../../support/builders';
import { createTestStore } from '../../support/createTestStore';
import { getScheduleValues } from '../../support/getScheduleValues';

/** A store with one schedule, and shortcuts that act on it. */
async function createScheduleStore({ today, doneDates = [], ...overrides }) {
  const schedule = buildSchedule(overrides);
  const scheduleId = schedule.id;
  const scheduleIds = [scheduleId];
  const completions = buildCompletions(schedule, doneDates);
  const store = await createTestStore({ today, schedules: [schedule], completions });
  return Object.assign(store, {
    scheduleId,
    completions,
    complete: (date) =>
      store.write(completeOccurrence, { schedule, date, minutes: 25, note: null }),
    edit: (changes) => store.write(updateSchedule, getScheduleValues(schedule, changes)),
    skip: (date) => store.write(createSkip, { scheduleId, date }),
    pause: (startDate, endDate = null) =>
      store.write(pauseSchedules, { scheduleIds, startDate, endDate }),
    resume: () => store.write(resumeSchedules, { scheduleIds }),
    loadDetail: () => store.read(loadScheduleDetail, { scheduleId }),
    loadStreaks: async () => (await store.read(loadScheduleSummaries))[0].streaks,
    loadStatus: async (date) => (await store.read(loadOccurrence, { scheduleId, date })).status,
    async listOccurrenceDates(firstDate, lastDate) {
      const [{ firstDay, statuses }] = await store.read(loadTimelines, { firstDate, lastDate });
      return statuses.flatMap((status, index) => (status ? toDate(firstDay + index) : []));
    },
  });
}

describe('recurrence', () => {
  test('a weekly schedule first occurs on or after its start date', async () => {
    const store = await createScheduleStore({
      recurrence: 'weekly',
      weekdays: [1],
      startDate: '2027-03-03',
    });
    expect(await store.listOccurrenceDates('2027-03-01', '2027-03-16')).toEqual([
      '2027-03-08',
      '2027-03-15',
    ]);
  });

  test('a monthly schedule on the 31st occurs on the last day of a short month', async () => {
    const store = await createScheduleStore({
      recurrence: 'monthly',
      monthDay: 31,
      startDate: '2027-01-01',
    });
    expect(await store.listOccurrenceDates('2027-01-01', '2027-04-30')).toEqual([
      '2027-01-31',
      '2027-02-28',
      '2027-03-31',
      '2027-04-30',
    ]);
  });

  test('an open occurrence is missed before today, due today and upcoming after it', async () => {
    const store = await createScheduleStore({ today: '2027-03-02' });
    const statuses = await Promise.all(listDates('2027-02-28', '2027-03-03').map(store.loadStatus));
    expect(statuses).toEqual([null, 'missed', 'due', 'upcoming']);
  });

  test('a schedule with completions has no occurrence long before its start', async () => {
    const store = await createScheduleStore({ doneDates: ['2027-03-01'] });
    expect(await store.loadStatus('2027-01-15')).toBeNull();
  });

  test('a date with a completion is done although nothing was planned', async () => {
    const store = await createScheduleStore({ doneDates: ['2027-02-20'] });
    expect(await store.loadStatus('2027-02-20')).toBe('done');
  });
});

describe('session streak', () => {
  test('counts today once it is done', async () => {
    const doneDates = ['2027-03-01', '2027-03-02'];
    const store = await createScheduleStore({ today: '2027-03-03', doneDates });
    await store.complete('2027-03-03');
    expect(await store.loadStreaks()).toEqual({ current: 3, longest: 3 });
  });

  test.each([
    ['2027-03-04', { current: 3, longest: 3 }],
    ['2027-03-05', { current: 0, longest: 3 }],
  ])('after March 1 to 3, on %s it is %j', async (today, expected) => {
    const doneDates = listDates('2027-03-01', '2027-03-03');
    const store = await createScheduleStore({ today, doneDates });
    expect(await store.loadStreaks()).toEqual(expected);
  });

  test('the longest streak shrinks when a completion inside it is undone', async () => {
    const doneDates = listDates('2027-03-01', '2027-03-05');
    const store = await createScheduleStore({ today: '2027-03-05', doneDates });
    await store.write(deleteCompletion, store.completions[2].id);
    expect(await store.loadStreaks()).toEqual({ current: 2, longest: 2 });
  });

  test('is 0 before the start date', async () => {
    const store = await createScheduleStore({ today: '2027-02-01' });
    expect(await store.loadStreaks()).toEqual({ current: 0, longest: 0 });
  });
});

describe('pauses', () => {
  async function createPausedStore() {
    const store = await createScheduleStore({
      today: '2027-02-08',
      startDate: '2027-02-01',
      doneDates: listDates('2027-02-01', '2027-02-07'),
    });
    await store.pause('2027-02-08');
    store.today = '2027-02-22';
    return store;
  }

  test('the streak holds during a pause', async () => {
    const store = await createPausedStore();
    expect((await store.loadStreaks()).current).toBe(7);
  });

  test('the streak continues after resuming', async () => {
    const store = await createPausedStore();
    await store.resume();
    await store.complete('2027-02-22');
    expect((await store.loadStreaks()).current).toBe(8);
  });

  test('a day stays due after pausing and resuming on it', async () => {
    const store = await createScheduleStore({ today: '2027-03-03' });
    await store.pause('2027-03-03');
    await store.resume();
    expect(await store.loadStatus('2027-03-03')).toBe('due');
    expect(await store.listRows('schedulePauses')).toEqual([]);
  });

  test('a backdated pause excuses a miss and keeps a completion', async () => {
    const doneDates = ['2027-03-01', '2027-03-02', '2027-03-03', '2027-03-05'];
    const store = await createScheduleStore({ today: '2027-03-07', doneDates });
    await store.pause('2027-03-04');
    expect(await store.loadStatus('2027-03-05')).toBe('done');
    expect((await store.loadStreaks()).current).toBe(4);
  });

  test('the return date is the first day that is due again', async () => {
    const store = await createScheduleStore({ today: '2027-03-03' });
    await store.pause('2027-03-03', '2027-03-06');
    store.today = '2027-03-06';
    expect((await store.loadDetail()).schedule.paused).toBe(false);
    expect(await store.loadStatus('2027-03-06')).toBe('due');
  });

  test.each([
    ['2027-03-20', '2027-03-20'],
    [null, null],
  ])('with an overlapping pause until %s, the return date is %s', async (endDate, expected) => {
    const store = await createScheduleStore({ today: '2027-03-10' });
    await store.pause('2027-03-08', endDate);
    await store.pause('2027-03-10', '2027-03-12');
    expect((await store.loadDetail()).schedule).toMatchObject({
      paused: true,
      returnDate: expected,
    });
  });

  test('resuming ends every pause that covers today, and no other', async () => {
    const store = await createScheduleStore({ today: '2027-03-10' });
    await store.pause('2027-03-01', '2027-03-03');
    await store.pause('2027-03-05');
    await store.pause('2027-03-08', '2027-03-20');
    await store.resume();
    const endDates = (await store.listRows('schedulePauses')).map(({ endDate }) => endDate);
    expect(endDates).toEqual(['2027-03-03', '2027-03-10', '2027-03-10']);
  });
});

describe('skips', () => {
  test('a skip holds the session streak but breaks the overall streak', async () => {
    const doneDates = ['2027-03-01', '2027-03-02', '2027-03-04'];
    const store = await createScheduleStore({ today: '2027-03-04', doneDates });
    await store.skip('2027-03-03');
    expect((await store.loadStreaks()).current).toBe(3);
    expect((await store.read(loadToday)).trainingStreak).toBe(1);
  });

  test('skipping twice stores one skip', async () => {
    const store = await createScheduleStore({ today: '2027-03-04' });
    await Promise.all([store.skip('2027-03-03'), store.skip('2027-03-03')]);
    expect(await store.listRows('scheduleSkips')).toHaveLength(1);
  });

  test('a skip is reversible', async () => {
    const store = await createScheduleStore({ today: '2027-03-04' });
    await store.skip('2027-03-03');
    await store.write(deleteSkip, { scheduleId: store.scheduleId, date: '2027-03-03' });
    expect(await store.loadStatus('2027-03-03')).toBe('missed');
  });

  test('completing an occurrence deletes its skip', async () => {
    const store = await createScheduleStore({ today: '2027-03-04' });
    await store.skip('2027-03-03');
    await store.complete('2027-03-03');
    expect(await store.listRows('scheduleSkips')).toEqual([]);
  });
});

describe('completing', () => {
  test('a double tap stores one completion', async () => {
    const store = await createScheduleStore({ today: '2027-03-04' });
    const ids = await Promise.all([store.complete('2027-03-04'), store.complete('2027-03-04')]);
    expect(ids).toEqual([expect.any(String), null]);
    expect(await store.listRows('completions')).toHaveLength(1);
  });

  test('a save after midnight keeps the date of the occurrence', async () => {
    const store = await createScheduleStore({ today: '2027-03-02' });
    await store.complete('2027-03-01');
    expect(await store.listRows('completions')).toMatchObject([{ occurrenceDate: '2027-03-01' }]);
  });

  test('a completion keeps its title and category when the schedule changes', async () => {
    const store = await createScheduleStore({ today: '2027-03-04' });
    await store.complete('2027-03-04');
    await store.edit({ title: 'Sprints', category: 'physical' });
    expect(await store.listRows('completions')).toMatchObject([
      { title: 'Juggling', category: 'ball_skills' },
    ]);
  });
});

describe('editing', () => {
  function createTuesdayThursdayStore() {
    return createScheduleStore({
      today: '2027-03-12',
      recurrence: 'weekly',
      weekdays: [2, 4],
      doneDates: ['2027-03-02', '2027-03-04', '2027-03-09', '2027-03-11'],
    });
  }

  test('a new recurrence leaves the past as it was', async () => {
    const store = await createTuesdayThursdayStore();
    await store.edit({ weekdays: [1, 3] });
    expect((await store.loadStreaks()).current).toBe(4);
    expect(await store.loadStatus('2027-03-10')).toBeNull();
  });

  test('a new recurrence applies from today', async () => {
    const store = await createTuesdayThursdayStore();
    await store.edit({ weekdays: [5] });
    expect(await store.listOccurrenceDates('2027-03-12', '2027-03-19')).toEqual([
      '2027-03-12',
      '2027-03-19',
    ]);
  });

  test('a second edit on one day keeps the first revision', async () => {
    const store = await createTuesdayThursdayStore();
    await store.edit({ weekdays: [1, 3] });
    await store.edit({ weekdays: [6] });
    expect(await store.listRows('recurrenceRevisions')).toMatchObject([
      { endDate: '2027-03-12', weekdays: '[2,4]' },
    ]);
  });

  test('an edit after travelling west replaces the edit dated tomorrow', async () => {
    const store = await createTuesdayThursdayStore();
    await store.edit({ weekdays: [1, 3] });
    store.today = '2027-03-11';
    await store.edit({ weekdays: [6] });
    expect(await store.listRows('recurrenceRevisions')).toMatchObject([
      { endDate: '2027-03-11', weekdays: '[2,4]' },
    ]);
  });

  test('a new title stores no revision', async () => {
    const store = await createTuesdayThursdayStore();
    await store.edit({ title: 'Wall passes' });
    expect(await store.listRows('recurrenceRevisions')).toEqual([]);
  });

  test('the start date is locked once a completion exists', async () => {
    const store = await createTuesdayThursdayStore();
    await store.edit({ startDate: '2027-03-10' });
    expect((await store.loadDetail()).schedule.startDate).toBe('2027-03-01');
  });

  test('without completions, a new recurrence applies from the start date', async () => {
    const store = await createScheduleStore({
      today: '2027-03-03',
      recurrence: 'weekly',
      weekdays: [2],
    });
    await store.edit({ weekdays: [1] });
    expect(await store.listOccurrenceDates('2027-03-01', '2027-03-07')).toEqual(['2027-03-01']);
  });

  test('without completions, an edit deletes earlier revisions', async () => {
    const store = await createScheduleStore({ today: '2027-03-03', doneDates: ['2027-03-01'] });
    await store.edit({ recurrence: 'weekly', weekdays: [2] });
    await store.write(deleteCompletion, store.completions[0].id);
    await store.edit({ recurrence: 'weekly', weekdays: [1] });
    expect(await store.listRows('recurrenceRevisions')).toEqual([]);
  });
});

describe('deleting a schedule', () => {
  let store;

  beforeEach(async () => {
    store = await createScheduleStore({ doneDates: ['2027-03-01', '2027-03-02'] });
    await store.skip('2027-03-03');
    await store.pause('2027-03-04');
    await store.edit({ recurrence: 'weekly', weekdays: [1] });
    await store.write(deleteSchedule, store.scheduleId);
  });

  test('keeps its completions without the link', async () => {
    expect(await store.listRows('completions')).toMatchObject([
      { scheduleId: null, title: 'Juggling' },
      { scheduleId: null, title: 'Juggling' },
    ]);
  });

  test.each(['recurrenceRevisions', 'schedulePauses', 'scheduleSkips'])(
    'deletes its %s',
    async (table) => {
      expect(await store.listRows(table)).toEqual([]);
    },
  );

  test('leaves no detail and no occurrence to load', async () => {
    const occurrence = { scheduleId: store.scheduleId, date: '2027-03-01' };
    expect(await store.loadDetail()).toBeNull();
    expect(await store.read(loadOccurrence, occurrence)).toBeNull();
  });
});

describe('schedule detail', () => {
  test.each([
    [1, '2027-01-18', '2027-03-14'],
    [0, '2027-01-17', '2027-03-13'],
  ])('on March 10 with weekStart %i, shows %s to %s', async (weekStart, firstDate, lastDate) => {
    const { read, scheduleId } = await createScheduleStore({ today: '2027-03-10' });
    const { weeks } = (await read(loadScheduleDetail, { scheduleId, weekStart })).calendar;
    expect([weeks[0][0].date, weeks[7][6].date]).toEqual([firstDate, lastDate]);
  });

  test('streaks and totals use all history, and the calendar only its 8 weeks', async () => {
    const store = await createScheduleStore({
      today: '2027-03-10',
      startDate: '2027-01-01',
      doneDates: listDates('2027-01-01', '2027-03-09'),
    });
    expect(await store.loadDetail()).toMatchObject({
      streaks: { current: 68, longest: 68 },
      totals: { sessionCount: 68, minutes: 1360 },
      calendar: { doneCount: 51, plannedCount: 52 },
    });
  });

  test.each([
    ['due today', {}, '2027-03-10'],
    ['done today', { doneDates: ['2027-03-10'] }, '2027-03-11'],
    [
      'monthly and done today',
      { recurrence: 'monthly', monthDay: 10, doneDates: ['2027-03-10'] },
      '2027-04-10',
    ],
    ['starting next year', { startDate: '2028-01-05' }, '2028-01-05'],
  ])('finds the next date of a schedule that is %s', async (_, options, expected) => {
    const store = await createScheduleStore({ today: '2027-03-10', ...options });
    expect((await store.loadDetail()).nextDate).toBe(expected);
  });

  test.each([
    ['2027-09-01', '2027-09-01'],
    [null, null],
  ])('during a pause until %s, the next date is %s', async (endDate, expected) => {
    const store = await createScheduleStore({ today: '2027-03-10' });
    await store.pause('2027-03-10', endDate);
    expect((await store.loadDetail()).nextDate).toBe(expected);
  });
});
