import { getWeekday, listDays, toDate, toDay } from '../../src/lib/calendarDate';
import { createRandom } from './createRandom';
import {
  createCompletionRecord,
  createGoalRecords,
  createJournalRecord,
  createPauseRecord,
  createScheduleRecord,
  getHistoryFirstDay,
  isAttended,
  SEEDS,
} from './historyRecords';
import { SESSION_VARIANTS, SESSIONS } from './sampleText';

const YEAR_COUNT = 10;
const COMPLETION_RATE = 0.9;
const SKIP_RATE = 0.3;
const PAUSE_RATE = 0.5;

/** Splits a schedule's days into blocks of two to four months, each with its own weekdays. */
function createBlocks(random, firstDay, todayDay) {
  const blocks = [];
  for (let day = firstDay; day < todayDay; day = blocks.at(-1).endDay) {
    blocks.push({
      firstDay: day,
      endDay: Math.min(todayDay, day + random.pickInteger(60, 120)),
      weekdays: [random.pickInteger(0, 3), random.pickInteger(4, 6)],
      pauseDayCount: random.pickBoolean(PAUSE_RATE) ? random.pickInteger(3, 21) : 0,
    });
  }
  return blocks;
}

function createScheduleRecords(values, index, firstDay, todayDay) {
  const random = createRandom(SEEDS.revision, index);
  const blocks = createBlocks(random, firstDay, todayDay);
  const toRule = ({ weekdays }) => ({ recurrence: 'weekly', weekdays, monthDay: null });
  const schedule = createScheduleRecord(index, firstDay, { ...values, ...toRule(blocks.at(-1)) });
  const plannedDays = blocks.flatMap((block) =>
    listDays(block.firstDay + block.pauseDayCount, block.endDay - 1).filter((day) =>
      block.weekdays.includes(getWeekday(day)),
    ),
  );

  return {
    schedule,
    revisions: blocks.slice(0, -1).map((block) => ({
      scheduleId: schedule.id,
      endDate: toDate(block.endDay),
      ...toRule(block),
    })),
    pauses: blocks
      .filter((block) => block.pauseDayCount > 0)
      .map((block) => createPauseRecord(schedule, index, block.firstDay, block.pauseDayCount)),
    skips: plannedDays
      .filter((day) => !isAttended(index, day, COMPLETION_RATE) && random.pickBoolean(SKIP_RATE))
      .map((day) => ({ scheduleId: schedule.id, date: toDate(day) })),
    completions: plannedDays
      .filter((day) => isAttended(index, day, COMPLETION_RATE))
      .map((day) => createCompletionRecord(schedule, index, day)),
  };
}

/** Ten years of 40 twice-weekly schedules, each edited about 40 times and paused about 20 times. */
export function createWeeklyHistory({ today }) {
  const firstDay = getHistoryFirstDay(today, YEAR_COUNT);
  const todayDay = toDay(today);
  const histories = SESSION_VARIANTS.flatMap((variant) =>
    SESSIONS.map((session) => ({ ...session, title: `${session.title}, ${variant}` })),
  ).map((values, index) => createScheduleRecords(values, index, firstDay, todayDay));

  return {
    schedules: histories.map(({ schedule }) => schedule),
    recurrenceRevisions: histories.flatMap(({ revisions }) => revisions),
    schedulePauses: histories.flatMap(({ pauses }) => pauses),
    scheduleSkips: histories.flatMap(({ skips }) => skips),
    completions: histories.flatMap(({ completions }) => completions),
    journalEntries: listDays(firstDay, todayDay - 1)
      .filter((day) => getWeekday(day) !== 0)
      .map(createJournalRecord),
    goals: createGoalRecords(firstDay, today),
  };
}
