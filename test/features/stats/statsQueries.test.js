import { getComparisonRange, getPeriod } from '../../../src/features/stats/periods';
import {
  loadAllTimeCategoryTotals,
  loadPeriodStats,
  loadStatsOverview,
} from '../../../src/features/stats/statsQueries';
import { listDates, toDate } from '../../../src/lib/calendarDate';
import {
  buildCompletion,
  buildCompletions,
  buildJournalEntry,
  buildPause,
  buildSchedule,
} from '../../support/builders';
import { createTestStore } from '../../support/createTestStore';

function buildQuickLogs(minutesByDate) {
  return Object.entries(minutesByDate).map(([occurrenceDate, minutes]) =>
    buildCompletion({ occurrenceDate, minutes }),
  );
}

async function loadPeriod({ unit, date, weekStart = 1, ...records }) {
  const store = await createTestStore(records);
  return store.read(loadPeriodStats, { period: getPeriod(unit, date, weekStart), weekStart });
}

async function loadOverview({ weekStart = 1, ...records }) {
  return (await createTestStore(records)).read(loadStatsOverview, { weekStart });
}

describe('bars', () => {
  test('a week has one bar per day', async () => {
    const completions = buildQuickLogs({ '2027-03-01': 30, '2027-03-07': 45, '2027-03-08': 20 });
    const { bars } = await loadPeriod({ unit: 'week', date: '2027-03-03', completions });
    expect(bars.map(({ minutes }) => minutes)).toEqual([30, 0, 0, 0, 0, 0, 45]);
  });

  test("a month's weeks are clipped to the month", async () => {
    const { bars } = await loadPeriod({ unit: 'month', date: '2027-05-01', today: '2027-05-31' });
    expect(bars.map(({ firstDate, lastDate }) => [firstDate, lastDate])).toEqual([
      ['2027-05-01', '2027-05-02'],
      ['2027-05-03', '2027-05-09'],
      ['2027-05-10', '2027-05-16'],
      ['2027-05-17', '2027-05-23'],
      ['2027-05-24', '2027-05-30'],
      ['2027-05-31', '2027-05-31'],
    ]);
  });

  test.each([
    [1, [30, 20, 0, 0, 0]],
    [0, [0, 50, 0, 0, 0]],
  ])('with weekStart %i, a Sunday and the next Monday give %j', async (weekStart, expected) => {
    const completions = buildQuickLogs({ '2027-03-07': 30, '2027-03-08': 20 });
    const { bars } = await loadPeriod({
      unit: 'month',
      date: '2027-03-01',
      weekStart,
      completions,
    });
    expect(bars.map(({ minutes }) => minutes)).toEqual(expected);
  });

  test('the occurrence date decides the period, not the time of logging', async () => {
    const completions = [
      buildCompletion({ occurrenceDate: '2027-03-31', completedAt: '2027-04-02T12:00:00.000Z' }),
    ];
    const options = { unit: 'month', today: '2027-04-02', completions };
    expect((await loadPeriod({ ...options, date: '2027-03-01' })).minutes).toBe(30);
    expect((await loadPeriod({ ...options, date: '2027-04-01' })).minutes).toBe(0);
  });
});

describe('done of planned', () => {
  const schedule = buildSchedule();
  const completions = buildCompletions(schedule, ['2027-03-01', '2027-03-02']);
  const options = { unit: 'week', date: '2027-03-01', today: '2027-03-05', schedules: [schedule] };

  test('counts occurrences through today, without skips or quick logs', async () => {
    const stats = await loadPeriod({
      ...options,
      completions: [...completions, buildCompletion()],
      scheduleSkips: [{ scheduleId: schedule.id, date: '2027-03-03' }],
    });
    expect(stats).toMatchObject({ doneCount: 2, plannedCount: 4, sessionCount: 3 });
  });

  test('leaves out paused occurrences', async () => {
    const schedulePauses = [buildPause(schedule, '2027-03-03')];
    const stats = await loadPeriod({ ...options, completions, schedulePauses });
    expect(stats).toMatchObject({ doneCount: 2, plannedCount: 2 });
  });

  test('is 0 of 0 for a period before a schedule began', async () => {
    const stats = await loadPeriod({ ...options, date: '2027-01-04', completions });
    expect(stats).toMatchObject({ doneCount: 0, plannedCount: 0 });
  });
});

describe('change from the previous period', () => {
  const options = { unit: 'week', date: '2027-03-08' };
  const completions = buildQuickLogs({ '2027-03-02': 40, '2027-03-06': 60, '2027-03-09': 50 });

  test('is null when that period had 0 minutes', async () => {
    const stats = await loadPeriod({ ...options, date: '2027-03-01', completions });
    expect(stats.changePercent).toBeNull();
  });

  test('compares a period in progress with the same elapsed part', async () => {
    const stats = await loadPeriod({ ...options, today: '2027-03-10', completions });
    expect(stats).toMatchObject({ isInProgress: true, changePercent: 25 });
  });

  test('compares a finished period with the whole previous one', async () => {
    const stats = await loadPeriod({ ...options, today: '2027-03-15', completions });
    expect(stats).toMatchObject({ isInProgress: false, changePercent: -50 });
  });

  test('never reaches past the end of a shorter previous month', () => {
    expect(getComparisonRange(getPeriod('month', '2027-03-30', 1), '2027-03-30', 1)).toEqual({
      firstDate: '2027-02-01',
      lastDate: '2027-02-28',
    });
  });
});

describe('the category table', () => {
  const completions = [
    buildCompletion({ category: 'physical', occurrenceDate: '2027-03-08', minutes: 20 }),
    buildCompletion({ category: 'physical', occurrenceDate: '2027-03-09', minutes: 25 }),
    buildCompletion({ category: 'idp', occurrenceDate: '2027-01-09', minutes: 90 }),
  ];

  test('has seven rows for a period, most minutes first', async () => {
    const { categoryTotals } = await loadPeriod({ unit: 'week', date: '2027-03-08', completions });
    expect(categoryTotals).toEqual([
      { category: 'physical', sessionCount: 2, minutes: 45 },
      { category: 'team_practice', sessionCount: 0, minutes: 0 },
      { category: 'idp', sessionCount: 0, minutes: 0 },
      { category: 'ball_skills', sessionCount: 0, minutes: 0 },
      { category: 'video_review', sessionCount: 0, minutes: 0 },
      { category: 'pro_review', sessionCount: 0, minutes: 0 },
      { category: 'reflection', sessionCount: 0, minutes: 0 },
    ]);
  });

  test('covers every date for all time', async () => {
    const totals = await (await createTestStore({ completions })).read(loadAllTimeCategoryTotals);
    expect(totals.map(({ minutes }) => minutes)).toEqual([90, 45, 0, 0, 0, 0, 0]);
  });
});

describe('the overview', () => {
  test('is null when nothing is logged', async () => {
    expect(await loadOverview({ schedules: [buildSchedule()] })).toBeNull();
  });

  test('counts two sessions of one day in the totals, and once in the streak', async () => {
    const completions = [
      ...buildQuickLogs({ '2027-03-01': 10, '2027-03-02': 10, '2027-03-03': 10 }),
      ...buildQuickLogs({ '2027-03-03': 15, '2027-03-09': 20 }),
    ];
    expect(await loadOverview({ today: '2027-03-10', completions })).toMatchObject({
      sessionCount: 5,
      minutes: 65,
      firstDate: '2027-03-01',
      streaks: { current: 1, longest: 3 },
    });
  });
});

describe('personal bests', () => {
  const completions = buildQuickLogs({
    '2027-01-05': 90,
    '2027-01-31': 20,
    '2027-02-28': 60,
    '2027-03-01': 40,
    '2027-03-09': 90,
  });

  test('the longest session is the earliest of a tie', async () => {
    const { session } = (await loadOverview({ completions })).personalBests;
    expect(session).toEqual({ title: 'Pickup game', occurrenceDate: '2027-01-05', minutes: 90 });
  });

  test.each([
    [1, { date: '2027-01-05', minutes: 90 }],
    [0, { date: '2027-02-28', minutes: 100 }],
  ])('with weekStart %i, the biggest week is %j', async (weekStart, expected) => {
    expect((await loadOverview({ completions, weekStart })).personalBests.week).toEqual(expected);
  });

  test('the biggest month is a calendar month', async () => {
    const { month } = (await loadOverview({ completions })).personalBests;
    expect(month).toEqual({ date: '2027-03-01', minutes: 130 });
  });
});

describe('the heatmap on March 10', () => {
  test('covers the 365 days that end today', async () => {
    const completions = buildQuickLogs({
      '2026-03-10': 99,
      '2026-03-11': 10,
      '2027-03-10': 40,
      '2027-03-11': 99,
    });
    const { heatmap } = await loadOverview({ completions });
    expect(toDate(heatmap.firstDay)).toBe('2026-03-11');
    expect(heatmap).toMatchObject({
      levels: [1, ...Array(363).fill(0), 4],
      trainingDayCount: 2,
      totalMinutes: 50,
    });
  });

  test('is not dimmed by one huge day', async () => {
    const completions = [
      ...listDates('2027-02-01', '2027-03-09').map((occurrenceDate) =>
        buildCompletion({ occurrenceDate, minutes: 60 }),
      ),
      ...buildQuickLogs({ '2027-03-10': 600 }),
    ];
    expect((await loadOverview({ completions })).heatmap.levels.slice(-2)).toEqual([4, 4]);
  });

  test('is empty when all training is over a year old', async () => {
    const { heatmap } = await loadOverview({ completions: buildQuickLogs({ '2025-01-01': 30 }) });
    expect(heatmap.levels).toEqual(Array(365).fill(0));
  });
});

describe('the weekly trend on March 10', () => {
  let weeklyTrend;

  beforeAll(async () => {
    ({ weeklyTrend } = await loadOverview({
      completions: buildQuickLogs({ '2027-03-02': 30, '2027-03-08': 20, '2027-03-10': 25 }),
      journalEntries: [
        buildJournalEntry({ date: '2027-03-08', mood: 4, energy: 1 }),
        buildJournalEntry({ date: '2027-03-09', mood: 5, energy: 3 }),
      ],
    }));
  });

  test('has the past 12 weeks', () => {
    expect(weeklyTrend).toHaveLength(12);
    expect(weeklyTrend[0].firstDate).toBe('2026-12-21');
  });

  test('sets mean mood and energy beside the minutes', () => {
    expect(weeklyTrend[11]).toMatchObject({ minutes: 45, mood: 4.5, energy: 2 });
  });

  test('has a gap, not a zero, in a week without entries', () => {
    expect(weeklyTrend[10]).toMatchObject({ minutes: 30, mood: null, energy: null });
  });
});
