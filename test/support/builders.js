import { randomUUID } from 'node:crypto';

// Each builder returns a valid record in the shape of the backup format.

const TIMESTAMP = '2027-01-01T12:00:00.000Z';

export function buildSchedule(overrides) {
  return {
    id: randomUUID(),
    title: 'Juggling',
    category: 'ball_skills',
    plannedMinutes: 20,
    recurrence: 'daily',
    weekdays: [],
    monthDay: null,
    startDate: '2027-03-01',
    reminderOn: false,
    reminderTime: '17:00',
    reminderOffsetMin: 0,
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    ...overrides,
  };
}

/** A quick log, unless `overrides` has a `scheduleId`. */
export function buildCompletion(overrides) {
  return {
    id: randomUUID(),
    scheduleId: null,
    category: 'ball_skills',
    title: 'Pickup game',
    occurrenceDate: '2027-03-01',
    minutes: 30,
    note: null,
    completedAt: TIMESTAMP,
    ...overrides,
  };
}

/** One completion of the planned minutes of `schedule` on each of `dates`. */
export function buildCompletions({ id, title, category, plannedMinutes }, dates) {
  return dates.map((occurrenceDate) =>
    buildCompletion({ scheduleId: id, title, category, occurrenceDate, minutes: plannedMinutes }),
  );
}

export function buildPause(schedule, startDate, endDate = null) {
  return { id: randomUUID(), scheduleId: schedule.id, startDate, endDate };
}

export function buildJournalEntry(overrides) {
  return {
    id: randomUUID(),
    date: '2027-03-01',
    mood: 4,
    energy: 3,
    highlights: 'Clean first touch',
    improvements: '',
    gratitude: '',
    tomorrowGoals: '',
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    ...overrides,
  };
}

export function buildGoal(overrides) {
  return {
    id: randomUUID(),
    month: '2027-03',
    title: '100 juggles in a row',
    category: 'ball_skills',
    progress: 0,
    targetType: 'none',
    targetValue: null,
    celebrated: false,
    createdAt: TIMESTAMP,
    ...overrides,
  };
}
