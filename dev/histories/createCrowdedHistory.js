import { CATEGORY_IDS } from '../../src/features/categories/categories';
import { listDays, toDay } from '../../src/lib/calendarDate';
import {
  createCompletionRecord,
  createGoalRecords,
  createJournalRecord,
  createScheduleRecord,
} from './historyRecords';

const SCHEDULE_COUNT = 15;
const DAY_COUNT = 120;
const LONG_SENTENCE = 'Weak-foot finishing from the edge of the box at full pace. ';
const UNBROKEN_TITLE = 'W'.repeat(60);

function createText(length) {
  // Ends on a whole word, so that a cut-off word in a screenshot always means a layout fault.
  const text = LONG_SENTENCE.repeat(40);
  return text.slice(0, text.lastIndexOf(' ', length)).padEnd(length, '!');
}

/** Every limit at once: 15 sessions a day, the longest texts and six-digit totals. */
export function createCrowdedHistory({ today }) {
  const todayDay = toDay(today);
  const firstDay = todayDay - DAY_COUNT;
  const pastDays = listDays(firstDay, todayDay - 1);
  const schedules = Array.from({ length: SCHEDULE_COUNT }, (_, index) =>
    createScheduleRecord(index, firstDay, {
      title: index === 1 ? UNBROKEN_TITLE : `${index + 1} ${createText(57)}`,
      category: CATEGORY_IDS[index % CATEGORY_IDS.length],
      plannedMinutes: index === 0 ? 590 : 400,
    }),
  );
  return {
    schedules,
    completions: schedules.flatMap((schedule, index) =>
      [...pastDays, ...(index < 11 && index > 0 ? [todayDay] : [])].map((day) => ({
        ...createCompletionRecord(schedule, index, day),
        note: index === 2 ? createText(500) : null,
      })),
    ),
    journalEntries: pastDays.map((day) => ({
      ...createJournalRecord(day),
      highlights: createText(2000),
      tomorrowGoals: createText(2000),
    })),
    goals: createGoalRecords(firstDay, today).map((goal) => ({
      ...goal,
      title: createText(80),
      targetValue: goal.targetValue && 99_999,
    })),
  };
}
