import { addMonths, getMonth, toDate, toDay } from '../../src/lib/calendarDate';
import { createRandom } from './createRandom';
import { GOALS, JOURNAL_TEXTS, NOTES } from './sampleText';

// Each record is seeded by its kind and its own date, never by the records before it, so that
// histories of different lengths agree on the days that they share.

export const DAYS_PER_YEAR = 365;

export const SEEDS = {
  schedule: 1,
  pause: 2,
  attendance: 3,
  completion: 4,
  journal: 5,
  goal: 6,
  revision: 7,
};

const REMINDER_TIMES = ['07:00', '16:30', '18:00'];

function toTimestamp(date, hour) {
  return `${date}T${String(hour).padStart(2, '0')}:00:00.000Z`;
}

/** Returns the first day of a history of `yearCount` years that ends on `today`. */
export function getHistoryFirstDay(today, yearCount) {
  return toDay(today) - yearCount * DAYS_PER_YEAR + 1;
}

/** A daily schedule, unless `values` has a recurrence. The first three have reminders. */
export function createScheduleRecord(index, firstDay, values) {
  const startDate = toDate(firstDay);
  return {
    id: createRandom(SEEDS.schedule, index).createId(),
    recurrence: 'daily',
    weekdays: [],
    monthDay: null,
    startDate,
    reminderOn: index < REMINDER_TIMES.length,
    reminderTime: REMINDER_TIMES[index] ?? '17:00',
    reminderOffsetMin: 0,
    createdAt: toTimestamp(startDate, 12),
    updatedAt: toTimestamp(startDate, 12),
    ...values,
  };
}

export function createPauseRecord(schedule, scheduleIndex, firstDay, dayCount) {
  return {
    id: createRandom(SEEDS.pause, scheduleIndex, firstDay).createId(),
    scheduleId: schedule.id,
    startDate: toDate(firstDay),
    endDate: toDate(firstDay + dayCount),
  };
}

export function isAttended(scheduleIndex, day, probability) {
  return createRandom(SEEDS.attendance, scheduleIndex, day).pickBoolean(probability);
}

export function createCompletionRecord(schedule, scheduleIndex, day) {
  const random = createRandom(SEEDS.completion, scheduleIndex, day);
  const occurrenceDate = toDate(day);
  return {
    id: random.createId(),
    scheduleId: schedule.id,
    category: schedule.category,
    title: schedule.title,
    occurrenceDate,
    minutes: schedule.plannedMinutes + random.pickItem([-5, 0, 0, 0, 5, 10]),
    note: random.pickBoolean(0.1) ? random.pickItem(NOTES) : null,
    completedAt: toTimestamp(occurrenceDate, random.pickInteger(12, 21)),
  };
}

export function createJournalRecord(day) {
  const random = createRandom(SEEDS.journal, day);
  const date = toDate(day);
  return {
    id: random.createId(),
    date,
    mood: random.pickInteger(2, 5),
    energy: random.pickInteger(2, 5),
    highlights: random.pickItem(JOURNAL_TEXTS.highlights),
    improvements: random.pickItem(JOURNAL_TEXTS.improvements),
    gratitude: random.pickItem(JOURNAL_TEXTS.gratitude),
    tomorrowGoals: random.pickItem(JOURNAL_TEXTS.tomorrowGoals),
    createdAt: toTimestamp(date, 22),
    updatedAt: toTimestamp(date, 22),
  };
}

function createGoalRecord(goal, index, month) {
  const firstDate = `${month}-01`;
  const random = createRandom(SEEDS.goal, index, toDay(firstDate));
  const progress = random.pickItem([25, 40, 55, 70, 85, 100]);
  return {
    id: random.createId(),
    month,
    ...goal,
    progress,
    celebrated: progress === 100,
    createdAt: toTimestamp(firstDate, 12),
  };
}

/** Five goals for each month from that of `firstDay` to that of `today`. */
export function createGoalRecords(firstDay, today) {
  const goals = [];
  let month = getMonth(toDate(firstDay));
  while (month <= getMonth(today)) {
    goals.push(...GOALS.map((goal, index) => createGoalRecord(goal, index, month)));
    month = addMonths(month, 1);
  }
  return goals;
}
