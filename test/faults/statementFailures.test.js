import { randomUUID } from 'node:crypto';

import { restoreBackup } from '../../src/features/backup/backupTransfer';
import { parseBackup } from '../../src/features/backup/parseBackup';
import {
  createCompletion,
  deleteCompletion,
  updateCompletion,
} from '../../src/features/completions/completionRepository';
import {
  copyPreviousMonthGoals,
  deleteGoal,
  saveGoalProgress,
} from '../../src/features/goals/goalMutations';
import { createGoal, updateGoal } from '../../src/features/goals/goalRepository';
import { getJournalFormValues } from '../../src/features/journal/journalEntry';
import {
  deleteJournalDraft,
  deleteJournalEntry,
  saveJournalDraft,
  saveJournalEntry,
} from '../../src/features/journal/journalRepository';
import { switchJournalDate } from '../../src/features/journal/switchJournalDate';
import { completeOccurrence } from '../../src/features/occurrences/completeOccurrence';
import { pauseSchedules, resumeSchedules } from '../../src/features/schedules/pauseRepository';
import {
  createSchedule,
  deleteSchedule,
  updateSchedule,
} from '../../src/features/schedules/scheduleRepository';
import { createSkip, deleteSkip } from '../../src/features/schedules/skipRepository';
import { eraseAllData } from '../../src/features/settings/eraseRepository';
import {
  saveNotificationIds,
  updateSettings,
} from '../../src/features/settings/settingsRepository';
import { connectDatabase } from '../../src/lib/database/connectDatabase';
import { MIGRATIONS } from '../../src/lib/database/migrations';
import { buildCompletion, buildGoal, buildSchedule } from '../support/builders';
import { createSqlConnection } from '../support/createSqlConnection';
import { dumpDatabase } from '../support/dumpDatabase';
import { getScheduleValues } from '../support/getScheduleValues';
import { readFixture } from '../support/readFixture';
import { createFailingConnection } from './createFailingConnection';

const TODAY = '2027-03-17';
const CONTEXT = { today: TODAY, timestamp: '2027-03-17T19:00:00.000Z', createId: randomUUID };

// database-v1.sql holds the same records, and a draft for TODAY.
const BACKUP_TEXT = readFixture('backup-v1.json');
const { schedules, scheduleSkips, completions, goals } = JSON.parse(BACKUP_TEXT);
const [juggling, teamPractice, pausedSchedule] = schedules;
const scheduleIds = schedules.map(({ id }) => id);
const journalValues = { ...getJournalFormValues(null), highlights: 'Scored' };

async function finishAllGoals(connection, _, context) {
  await saveGoalProgress(connection, { goal: goals[1], progress: 100 }, context);
  await saveGoalProgress(connection, { goal: goals[2], progress: 100 }, context);
}

async function finishMonthByDeleting(connection, _, context) {
  await updateGoal(connection, { id: goals[1].id, progress: 100 });
  await deleteGoal(connection, goals[2], context);
}

async function restoreBackupText(connection, text) {
  await restoreBackup(connection, { backup: await parseBackup(text) });
}

const MUTATIONS = [
  ['creating a schedule', createSchedule, buildSchedule()],
  ['editing a recurrence', updateSchedule, getScheduleValues(teamPractice, { weekdays: [5] })],
  [
    'editing an unused schedule',
    updateSchedule,
    getScheduleValues(pausedSchedule, { monthDay: 1 }),
  ],
  ['deleting a schedule', deleteSchedule, juggling.id],
  ['pausing', pauseSchedules, { scheduleIds, startDate: TODAY, endDate: null }],
  ['resuming', resumeSchedules, { scheduleIds }],
  ['skipping', createSkip, { scheduleId: juggling.id, date: TODAY }],
  ['undoing a skip', deleteSkip, scheduleSkips[0]],
  [
    'completing a skipped occurrence',
    completeOccurrence,
    { schedule: juggling, date: scheduleSkips[0].date, minutes: 20, note: null },
  ],
  ['a quick log', createCompletion, buildCompletion()],
  ['editing a completion', updateCompletion, { id: completions[0].id, minutes: 5 }],
  ['deleting a completion', deleteCompletion, completions[0].id],
  ['writing a journal entry', saveJournalEntry, { date: TODAY, ...journalValues }],
  ['editing a journal entry', saveJournalEntry, { date: '2027-03-16', ...journalValues }],
  ['deleting a journal entry', deleteJournalEntry, '2027-03-16'],
  ['replacing a draft', saveJournalDraft, { date: TODAY, ...journalValues }],
  [
    'moving a draft',
    switchJournalDate,
    { fromDate: TODAY, toDate: '2027-03-10', values: journalValues },
  ],
  ['discarding a draft', deleteJournalDraft, TODAY],
  ['creating a goal', createGoal, buildGoal()],
  ['editing a goal', updateGoal, { id: goals[1].id, title: 'Be early' }],
  ['finishing the goals of a month', finishAllGoals, null],
  ['finishing a month by deleting a goal', finishMonthByDeleting, null],
  ["copying last month's goals", copyPreviousMonthGoals, '2027-04'],
  ['changing a setting', updateSettings, { weekStart: 1 }],
  ['storing notification ids', saveNotificationIds, { journal: ['os-1'] }],
  ['erasing', eraseAllData, null],
  ['restoring', restoreBackupText, BACKUP_TEXT.replaceAll('Juggling', 'Wall passes')],
];

/**
 * Runs `task` with its first statement failing, then its second, and so on, until a run has no
 * statement left to fail. Returns the outcome and the dump after each failed run.
 */
async function failEachStatement(connection, task) {
  const failingConnection = createFailingConnection(connection);
  const failedRuns = [];
  for (let statementNumber = 1; ; statementNumber += 1) {
    const [{ status }] = await Promise.allSettled([task(failingConnection, statementNumber)]);
    if (!failingConnection.hasFailed()) {
      return { failedRuns, finalStatus: status };
    }
    failedRuns.push({ status, dump: await dumpDatabase(connection) });
  }
}

async function expectAtomic(connection, task) {
  const initialDump = await dumpDatabase(connection);
  const { failedRuns, finalStatus } = await failEachStatement(connection, task);

  // BEGIN, at least one statement, and COMMIT.
  expect(failedRuns.length).toBeGreaterThanOrEqual(3);
  expect(failedRuns).toEqual(failedRuns.map(() => ({ status: 'rejected', dump: initialDump })));
  expect(finalStatus).toBe('fulfilled');
  expect(await dumpDatabase(connection)).not.toEqual(initialDump);
}

test.each(MUTATIONS)(
  '%s changes nothing when any statement fails',
  async (_, mutate, variables) => {
    const connection = await createSqlConnection();
    await connection.execAsync(readFixture('database-v1.sql'));

    await expectAtomic(connection, async (failingConnection, statementNumber) => {
      const database = await connectDatabase(async () => failingConnection);
      failingConnection.failStatement(statementNumber);
      await database.write((transaction) => mutate(transaction, variables, CONTEXT));
    });
  },
);

test('migrating changes nothing when any statement fails', async () => {
  await expectAtomic(await createSqlConnection(), (failingConnection, statementNumber) => {
    failingConnection.failStatement(statementNumber);
    return connectDatabase(async () => failingConnection);
  });
});

describe('inside the script of the first migration', () => {
  // The script is one execAsync call. An object that already has the name fails one CREATE in it.
  const objectNames = Array.from(MIGRATIONS[0].matchAll(/CREATE \w+ (\w+)/g), ([, name]) => name);

  test.each(objectNames)('a failure to create %s changes nothing', async (objectName) => {
    const connection = await createSqlConnection();
    await connection.execAsync(`CREATE TABLE ${objectName} (value)`);
    const initialDump = await dumpDatabase(connection);
    await expect(connectDatabase(async () => connection)).rejects.toThrow('already');
    expect(await dumpDatabase(connection)).toEqual(initialDump);
  });
});
