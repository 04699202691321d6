import { listRecurrenceDays } from '../../src/features/schedules/recurrence';
import { addMonths, getMonth, listDays, toDate, toDay } from '../../src/lib/calendarDate';
import {
  createCompletionRecord,
  createGoalRecords,
  createJournalRecord,
  createPauseRecord,
  createScheduleRecord,
  isAttended,
} from './historyRecords';

const SEASON_DAY_COUNT = 300;
const INJURY_DAYS_AGO = 61;
const INJURY_DAY_COUNT = 13;
const STREAK_DAY_COUNT = 9;
const MATCH_INTERVAL_DAYS = 7;

function createWeeklyPlan(title, category, plannedMinutes, weekdays, reminderTime) {
  const reminder = reminderTime ? { reminderOn: true, reminderTime } : { reminderOn: false };
  return { title, category, plannedMinutes, recurrence: 'weekly', weekdays, ...reminder };
}

const PLANS = [
  { title: 'Juggling', category: 'ball_skills', plannedMinutes: 20, reminderTime: '07:30' },
  createWeeklyPlan('Club training', 'team_practice', 90, [2, 4], '18:00'),
  createWeeklyPlan('Sprint ladder', 'physical', 30, [0, 3, 6], '17:00'),
  createWeeklyPlan('Weak-foot wall passes', 'idp', 40, [1, 3, 5]),
  createWeeklyPlan('Study a pro midfielder', 'pro_review', 45, [0]),
  {
    title: 'Match clips',
    category: 'video_review',
    plannedMinutes: 30,
    recurrence: 'monthly',
    monthDay: 31,
  },
];

const MATCH = { id: null, title: 'League match', category: 'team_practice', plannedMinutes: 70 };

const CURRENT_GOALS = [
  { title: '100 juggles in a row', category: 'ball_skills', progress: 80 },
  {
    title: '300 minutes of speed work',
    category: 'physical',
    progress: 20,
    targetType: 'minutes',
    targetValue: 300,
  },
  { title: 'Study five pro matches', category: 'pro_review', progress: 60 },
];

function createCurrentGoals(today) {
  return CURRENT_GOALS.map((goal, index) => ({
    id: `sample-goal-${index}`,
    month: getMonth(today),
    targetType: 'none',
    targetValue: null,
    celebrated: false,
    createdAt: `${today}T08:00:00.000Z`,
    ...goal,
  }));
}

/** A club player's last ten months: an injury, weekly matches and a streak that is still going. */
export function createSampleSeason({ today }) {
  const todayDay = toDay(today);
  const firstDay = todayDay - SEASON_DAY_COUNT;
  const injuryDay = todayDay - INJURY_DAYS_AGO;
  const schedules = PLANS.map((plan, index) => createScheduleRecord(index, firstDay, plan));
  const pastDays = listDays(firstDay, todayDay - 1);

  const isInjured = (day) => day >= injuryDay && day < injuryDay + INJURY_DAY_COUNT;
  const isActive = (seed, day, rate) =>
    !isInjured(day) && (day >= todayDay - STREAK_DAY_COUNT || isAttended(seed, day, rate));
  const listPlannedDays = (schedule) =>
    listRecurrenceDays(schedule, firstDay, todayDay - 1).sort((first, second) => first - second);
  const listDoneDays = (schedule, index) =>
    listPlannedDays(schedule).filter((day) => isActive(index, day, 0.82));

  return {
    settings: { journalReminderOn: true, lastExportedAt: `${toDate(todayDay - 15)}T12:00:00.000Z` },
    schedules,
    schedulePauses: [
      ...schedules.map((schedule, index) =>
        createPauseRecord(schedule, index, injuryDay, INJURY_DAY_COUNT),
      ),
      createPauseRecord(schedules.at(-1), schedules.length - 1, todayDay, 20),
    ],
    scheduleSkips: schedules.flatMap((schedule, index) =>
      listPlannedDays(schedule)
        .filter((day) => day % 3 === 0 && !isInjured(day) && !isActive(index, day, 0.82))
        .map((day) => ({ scheduleId: schedule.id, date: toDate(day) })),
    ),
    completions: [
      ...schedules.flatMap((schedule, index) =>
        listDoneDays(schedule, index).map((day) => createCompletionRecord(schedule, index, day)),
      ),
      createCompletionRecord(schedules[0], 0, todayDay),
      ...pastDays
        .filter((day) => day % MATCH_INTERVAL_DAYS === 2 && isActive(PLANS.length, day, 0.6))
        .map((day) => createCompletionRecord(MATCH, PLANS.length, day)),
    ],
    journalEntries: pastDays
      .filter((day) => isActive(PLANS.length + 1, day, 0.65))
      .map(createJournalRecord)
      .map((entry) => ({
        ...entry,
        tomorrowGoals: entry.tomorrowGoals || 'Scan before every touch.',
      })),
    goals: [
      ...createGoalRecords(todayDay - 100, `${addMonths(getMonth(today), -1)}-01`),
      ...createCurrentGoals(today),
    ],
  };
}
