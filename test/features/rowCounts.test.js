import { createLongHistory } from '../../dev/histories/createLongHistory';
import { loadScheduleSummaries } from '../../src/features/occurrences/occurrenceQueries';
import { loadStatsOverview } from '../../src/features/stats/statsQueries';
import { loadToday } from '../../src/features/today/todayQueries';
import { sumValues } from '../../src/lib/sumValues';
import { createTestDatabase } from '../support/createTestDatabase';

const PARAMETERS = { today: '2027-03-17', weekStart: 1 };

async function countReturnedRows(loadData, yearCount) {
  const history = createLongHistory({ today: PARAMETERS.today, yearCount });
  const { connection } = await createTestDatabase(history);
  const selectSpy = jest.spyOn(connection, 'getAllAsync');
  await loadData(connection, PARAMETERS);
  const rowLists = await Promise.all(selectSpy.mock.results.map(({ value }) => value));
  return sumValues(rowLists, (rows) => rows.length);
}

// On a phone, every returned row is an object built across the native boundary.
test.each([
  ['Today', loadToday],
  ['Sessions', loadScheduleSummaries],
  ['Stats', loadStatsOverview],
])('%s receives no more rows after two years than after one', async (_tab, loadData) => {
  expect(await countReturnedRows(loadData, 2)).toBe(await countReturnedRows(loadData, 1));
});
