/** @jest-environment ./test/support/TimeZoneEnvironment.js */
import { loadStatsOverview } from '../../../src/features/stats/statsQueries';
import { isBackupPromptDue } from '../../../src/features/today/backupPrompt';
import { loadToday } from '../../../src/features/today/todayQueries';
import { addDays, listDates, toLocalInstant } from '../../../src/lib/calendarDate';
import {
  buildCompletion,
  buildCompletions,
  buildJournalEntry,
  buildPause,
  buildSchedule,
} from '../../support/builders';
import { createTestStore } from '../../support/createTestStore';
import { describeInTimeZones } from '../../support/timeZones';

const TODAY = '2027-03-10';

/** One daily schedule and the journal, both done on each of `dates`. */
function buildRecords(dates, startDate = dates[0]) {
  const schedule = buildSchedule({ startDate });
  return {
    schedules: [schedule],
    completions: buildCompletions(schedule, dates),
    journalEntries: dates.map((date) => buildJournalEntry({ date })),
  };
}

async function loadTodayData(records) {
  return (await createTestStore({ today: TODAY, ...records })).read(loadToday);
}

function getStreaks({ agendas, trainingStreak, journal }) {
  const session = agendas.at(-1).occurrences[0].streak;
  return { session, training: trainingStreak, journal: journal.streak };
}

describe('agendas', () => {
  test('a fresh install has nothing to show', async () => {
    const data = await loadTodayData();
    expect(data).toMatchObject({ schedules: [], trainingStreak: 0, firstHistoryDate: null });
    expect(data.agendas.at(-1)).toMatchObject({ occurrences: [], quickLogs: [], plannedCount: 0 });
  });

  test('cover the last seven days', async () => {
    const { agendas } = await loadTodayData();
    expect(agendas.map(({ date }) => date)).toEqual(listDates('2027-03-04', '2027-03-10'));
  });

  test('list sessions with a reminder first, earliest first', async () => {
    const { agendas } = await loadTodayData({
      schedules: [
        buildSchedule({ title: 'No reminder', reminderTime: '06:00' }),
        buildSchedule({ title: 'Evening', reminderOn: true, reminderTime: '19:00' }),
        buildSchedule({ title: 'Morning', reminderOn: true, reminderTime: '07:00' }),
      ],
    });
    const titles = agendas.at(-1).occurrences.map(({ schedule }) => schedule.title);
    expect(titles).toEqual(['Morning', 'Evening', 'No reminder']);
  });

  test('omit a paused session', async () => {
    const schedule = buildSchedule();
    const schedulePauses = [buildPause(schedule, TODAY)];
    const { agendas } = await loadTodayData({ schedules: [schedule], schedulePauses });
    expect(agendas.map(({ occurrences }) => occurrences.length)).toEqual([1, 1, 1, 1, 1, 1, 0]);
  });

  test('show a skipped session without counting it as planned', async () => {
    const schedule = buildSchedule();
    const scheduleSkips = [{ scheduleId: schedule.id, date: TODAY }];
    const { agendas } = await loadTodayData({ schedules: [schedule], scheduleSkips });
    expect(agendas.at(-1)).toMatchObject({
      occurrences: [{ status: 'skipped' }],
      plannedCount: 0,
      plannedMinutes: 0,
    });
  });

  test('count a quick log in the minutes done, but not in the sessions done', async () => {
    const { schedules, completions } = buildRecords([TODAY]);
    const quickLog = buildCompletion({ occurrenceDate: TODAY, minutes: 45 });
    const { agendas } = await loadTodayData({ schedules, completions: [...completions, quickLog] });
    expect(agendas.at(-1)).toMatchObject({
      quickLogs: [{ title: 'Pickup game' }],
      doneCount: 1,
      plannedCount: 1,
      doneMinutes: 65,
    });
  });
});

describe('current streaks', () => {
  test.each([
    ['2027-03-04', 3],
    ['2027-03-05', 0],
  ])('after March 1 to 3, on %s each is %i', async (today, expected) => {
    const data = await loadTodayData({
      today,
      ...buildRecords(listDates('2027-03-01', '2027-03-03')),
    });
    expect(getStreaks(data)).toEqual({ session: expected, training: expected, journal: expected });
  });

  // The look-back reads 32, 128, 512 and then 2,048 days.
  test.each([31, 32, 33, 34, 127, 128, 129, 511, 512, 513, 2049])(
    'a streak of %i days after a gap is never cut short',
    async (dayCount) => {
      const streakDates = listDates(addDays(TODAY, -dayCount), '2027-03-09');
      const dateBeforeGap = addDays(TODAY, -dayCount - 2);
      const data = await loadTodayData(buildRecords([dateBeforeGap, ...streakDates]));
      expect(getStreaks(data)).toEqual({
        session: dayCount,
        training: dayCount,
        journal: dayCount,
      });
    },
  );

  test('a session streak reaches back across a pause of two years', async () => {
    const records = buildRecords(listDates('2025-03-01', '2025-03-05'));
    const schedulePauses = [buildPause(records.schedules[0], '2025-03-06', TODAY)];
    expect(getStreaks(await loadTodayData({ ...records, schedulePauses })).session).toBe(5);
  });

  test('a long streak does not change the order of sessions', async () => {
    const records = buildRecords(listDates('2026-01-01', '2027-03-09'));
    const schedules = [...records.schedules, buildSchedule({ title: 'Sprints' })];
    const data = await loadTodayData({ ...records, schedules });
    expect(data.schedules.map(({ title }) => title)).toEqual(['Juggling', 'Sprints']);
  });
});

describe('after travelling west, with April 4 to 6 done', () => {
  const records = buildRecords(listDates('2027-04-04', '2027-04-06'));

  test('on April 5 the streaks are 2', async () => {
    const data = await loadTodayData({ today: '2027-04-05', ...records });
    expect(getStreaks(data)).toEqual({ session: 2, training: 2, journal: 2 });
  });

  test('on April 5 the totals have 3 sessions', async () => {
    const store = await createTestStore({ today: '2027-04-05', ...records });
    expect(await store.read(loadStatsOverview)).toMatchObject({
      sessionCount: 3,
      streaks: { current: 2 },
    });
  });

  test('on April 6 the session is already done', async () => {
    const { agendas } = await loadTodayData({ today: '2027-04-06', ...records });
    expect(agendas.at(-1).occurrences).toMatchObject([{ status: 'done', streak: 3 }]);
  });
});

test('history starts with the oldest completion or journal entry', async () => {
  const data = await loadTodayData({
    completions: [buildCompletion({ occurrenceDate: '2027-02-01' })],
    journalEntries: [buildJournalEntry({ date: '2027-01-15' })],
  });
  expect(data.firstHistoryDate).toBe('2027-01-15');
});

describeInTimeZones(() => {
  test.each([
    ['2027-03-13', '2027-03-15'],
    ['2027-04-03', '2027-04-05'],
  ])('%s to %s, across daylight saving, is three done days', async (firstDate, today) => {
    const data = await loadTodayData({ today, ...buildRecords(listDates(firstDate, today)) });
    expect(data.agendas.map(({ doneCount }) => doneCount)).toEqual([0, 0, 0, 0, 1, 1, 1]);
    expect(getStreaks(data)).toEqual({ session: 3, training: 3, journal: 3 });
  });

  test.each([
    [null, false],
    ['2027-02-09', false],
    ['2027-02-08', true],
  ])('with history since %s, the backup prompt is due: %s', (firstHistoryDate, expected) => {
    expect(isBackupPromptDue({ firstHistoryDate, settings: {}, today: TODAY })).toBe(expected);
  });

  test.each([
    ['lastExportedAt', '2027-02-08', '23:59', true],
    ['lastExportedAt', '2027-02-09', '00:01', false],
    ['backupPromptDismissedAt', '2027-02-09', '00:01', false],
  ])('with %s on %s at %s, the backup prompt is due: %s', (field, date, time, expected) => {
    const settings = { [field]: toLocalInstant(date, time).toISOString() };
    const firstHistoryDate = '2026-01-01';
    expect(isBackupPromptDue({ firstHistoryDate, settings, today: TODAY })).toBe(expected);
  });
});
