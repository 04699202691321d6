/** Suggestions that prefill the session editor. Nothing is stored until the player saves. */
export const STARTER_SCHEDULES = [
  { title: 'Juggling', category: 'ball_skills', plannedMinutes: 15, recurrence: 'daily' },
  {
    title: 'Wall passes',
    category: 'idp',
    plannedMinutes: 20,
    recurrence: 'weekly',
    weekdays: [1, 3, 5],
  },
  {
    title: 'Team practice',
    category: 'team_practice',
    plannedMinutes: 90,
    recurrence: 'weekly',
    weekdays: [2, 4],
  },
  {
    title: 'Sprints',
    category: 'physical',
    plannedMinutes: 25,
    recurrence: 'weekly',
    weekdays: [3, 6],
  },
  {
    title: 'Watch a pro match',
    category: 'pro_review',
    plannedMinutes: 45,
    recurrence: 'weekly',
    weekdays: [0],
  },
];
