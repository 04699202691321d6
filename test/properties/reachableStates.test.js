import { createBackupText, restoreBackup } from '../../src/features/backup/backupTransfer';
import { parseBackup } from '../../src/features/backup/parseBackup';
import { loadJournalSummary } from '../../src/features/journal/journalQueries';
import { loadScheduleSummaries } from '../../src/features/occurrences/occurrenceQueries';
import { eraseAllData } from '../../src/features/settings/eraseRepository';
import { updateSettings } from '../../src/features/settings/settingsRepository';
import { getPeriod } from '../../src/features/stats/periods';
import { loadPeriodStats, loadStatsOverview } from '../../src/features/stats/statsQueries';
import { loadToday } from '../../src/features/today/todayQueries';
import { sumValues } from '../../src/lib/sumValues';
import { dumpDatabase } from '../support/dumpDatabase';
import { checkReachableStates } from './actionSequences';
import {
  getJournalStreaks,
  getSessionStreaks,
  getStatus,
  getTrainingStreaks,
  listDateRange,
  shiftDate,
} from './oracle';

const NO_STREAKS = { current: 0, longest: 0 };

const sumMinutes = (items) => sumValues(items, ({ minutes }) => minutes);

/** Returns the stats of the current week and month, and of some earlier ones. */
function loadRecentPeriods({ store, model: { today, weekStart } }) {
  const dates = [0, -9, -45].map((dayCount) => shiftDate(today, dayCount));
  const periods = dates.flatMap((date) => [
    getPeriod('week', date, weekStart),
    getPeriod('month', date, weekStart),
  ]);
  return Promise.all(periods.map((period) => store.read(loadPeriodStats, { period, weekStart })));
}

test('whole-history streaks equal those of the oracle', () =>
  checkReachableStates(60, async ({ store, model }) => {
    const summaries = await store.read(loadScheduleSummaries);
    expect(new Map(summaries.map(({ schedule, streaks }) => [schedule.id, streaks]))).toEqual(
      new Map(model.schedules.map((schedule) => [schedule.id, getSessionStreaks(model, schedule)])),
    );
    const overview = await store.read(loadStatsOverview);
    expect(overview?.streaks ?? NO_STREAKS).toEqual(getTrainingStreaks(model));
    expect((await store.read(loadJournalSummary)).streaks).toEqual(getJournalStreaks(model));
  }));

test("Today's statuses and look-back streaks equal those of the oracle", () =>
  checkReachableStates(60, async ({ store, model }) => {
    const { agendas, trainingStreak, journal } = await store.read(loadToday);
    expect(trainingStreak).toBe(getTrainingStreaks(model).current);
    expect(journal.streak).toBe(getJournalStreaks(model).current);
    for (const schedule of model.schedules) {
      const streak = getSessionStreaks(model, schedule).current;
      const expectedOccurrences = listDateRange(shiftDate(model.today, -6), model.today)
        .map((date) => ({ date, status: getStatus(model, schedule, date), streak }))
        .filter(({ status }) => status !== null && status !== 'paused');
      const occurrences = agendas
        .flatMap((agenda) => agenda.occurrences)
        .filter((occurrence) => occurrence.schedule.id === schedule.id);
      expect(occurrences).toMatchObject(expectedOccurrences);
    }
  }));

test("a period's bars and categories sum to the minutes logged in it", () =>
  checkReachableStates(25, async (state) => {
    for (const { period, minutes, bars, categoryTotals } of await loadRecentPeriods(state)) {
      const expectedMinutes = sumMinutes(
        state.model.completions.filter(
          ({ date }) => date >= period.firstDate && date <= period.lastDate,
        ),
      );
      expect(minutes).toBe(expectedMinutes);
      expect(sumMinutes(bars)).toBe(expectedMinutes);
      expect(sumMinutes(categoryTotals)).toBe(expectedMinutes);
    }
  }));

test("a period's done and planned counts equal those of the oracle", () =>
  checkReachableStates(25, async (state) => {
    const { model } = state;
    for (const { period, doneCount, plannedCount } of await loadRecentPeriods(state)) {
      const statuses = listDateRange(period.firstDate, period.lastDate)
        .filter((date) => date <= model.today)
        .flatMap((date) => model.schedules.map((schedule) => getStatus(model, schedule, date)));
      const countStatuses = (...names) => statuses.filter((name) => names.includes(name)).length;
      expect(doneCount).toBe(countStatuses('done'));
      expect(plannedCount).toBe(countStatuses('done', 'missed', 'due'));
    }
  }));

test('export, erase and restore leave every row unchanged', () =>
  checkReachableStates(30, async ({ store }) => {
    const exportedAt = '2027-03-17T18:00:00.000Z';
    const text = await store.read((connection) => createBackupText(connection, exportedAt));
    await store.write(updateSettings, { lastExportedAt: exportedAt });
    const initialDump = await store.read(dumpDatabase);

    await store.write(eraseAllData);
    await store.write(restoreBackup, { backup: await parseBackup(text) });

    expect(await store.read(dumpDatabase)).toEqual(initialDump);
  }));
