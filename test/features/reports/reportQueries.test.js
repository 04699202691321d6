import { loadReport } from '../../../src/features/reports/reportQueries';
import { getPeriod } from '../../../src/features/stats/periods';
import {
  buildCompletion,
  buildCompletions,
  buildGoal,
  buildSchedule,
} from '../../support/builders';
import { createTestDatabase } from '../../support/createTestDatabase';

function loadWeekReport(connection, today) {
  return loadReport(connection, { period: getPeriod('week', today, 1), today, weekStart: 1 });
}

test('lists only the completions of the period, oldest first', async () => {
  const dates = ['2027-03-15', '2027-03-14', '2027-03-08', '2027-03-07'];
  const { connection } = await createTestDatabase({
    completions: dates.map((occurrenceDate) => buildCompletion({ occurrenceDate })),
  });

  const { completions } = await loadWeekReport(connection, '2027-03-14');

  expect(completions).toMatchObject([
    { occurrenceDate: '2027-03-08' },
    { occurrenceDate: '2027-03-14' },
  ]);
});

test('includes the totals of the period', async () => {
  const schedule = buildSchedule();
  const { connection } = await createTestDatabase({
    schedules: [schedule],
    completions: [...buildCompletions(schedule, ['2027-03-01', '2027-03-02']), buildCompletion()],
  });

  const report = await loadWeekReport(connection, '2027-03-04');

  expect(report).toMatchObject({ sessionCount: 3, minutes: 70, doneCount: 2, plannedCount: 4 });
});

test('loads one month of goals for a week within a month', async () => {
  const { connection } = await createTestDatabase({ goals: [buildGoal({ title: 'Volleys' })] });

  const { goalMonths } = await loadWeekReport(connection, '2027-03-10');

  expect(goalMonths).toMatchObject([{ month: '2027-03', goals: [{ title: 'Volleys' }] }]);
});

test('loads both months of goals for a week that spans two months', async () => {
  const { connection } = await createTestDatabase({
    goals: [buildGoal({ title: 'Volleys' }), buildGoal({ month: '2027-04', title: 'Headers' })],
  });

  const { goalMonths } = await loadWeekReport(connection, '2027-04-02');

  expect(goalMonths).toMatchObject([
    { month: '2027-03', goals: [{ title: 'Volleys' }] },
    { month: '2027-04', goals: [{ title: 'Headers' }] },
  ]);
});

test('does not query the journal tables', async () => {
  const { connection } = await createTestDatabase({ completions: [buildCompletion()] });
  await connection.execAsync('DROP TABLE journalEntries; DROP TABLE journalDrafts;');

  await expect(loadWeekReport(connection, '2027-03-01')).resolves.toMatchObject({ minutes: 30 });
});
