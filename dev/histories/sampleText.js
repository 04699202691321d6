export const SESSIONS = [
  { title: 'Juggling', category: 'ball_skills', plannedMinutes: 15 },
  { title: 'Wall passes', category: 'idp', plannedMinutes: 20 },
  { title: 'Mobility', category: 'physical', plannedMinutes: 10 },
  { title: 'Team practice', category: 'team_practice', plannedMinutes: 60 },
  { title: 'Weak-foot finishing', category: 'idp', plannedMinutes: 20 },
  { title: 'Cone dribbling', category: 'ball_skills', plannedMinutes: 15 },
  { title: 'My match clips', category: 'video_review', plannedMinutes: 10 },
  { title: 'Study a pro midfielder', category: 'pro_review', plannedMinutes: 15 },
  { title: 'Core circuit', category: 'physical', plannedMinutes: 10 },
  { title: 'Visualization', category: 'reflection', plannedMinutes: 10 },
];

export const SESSION_VARIANTS = ['basics', 'at match speed', 'with a partner', 'extra set'];

export const NOTES = [
  'Left foot only',
  'Windy, kept the ball low',
  'Legs were heavy after the match',
  'New best, and it felt easy',
  'Coach says to scan earlier',
];

export const JOURNAL_TEXTS = {
  highlights: [
    'Clean first touch all session, even under pressure.',
    'Scored with my left in the scrimmage.',
    'Won most of my duels and kept talking to the back line.',
    'Two assists from switching play early.',
  ],
  improvements: [
    'Check my shoulder before the ball arrives.',
    'Track back faster after losing possession.',
    'Keep my crosses lower.',
  ],
  gratitude: ['The ride to practice.', 'Coach stayed late to help.', 'A healthy ankle.', ''],
  tomorrowGoals: ['50 juggles with my left.', 'Stretch before school.', 'Call for the ball.', ''],
};

export const GOALS = [
  { title: '100 juggles in a row', category: 'ball_skills', targetType: 'none', targetValue: null },
  { title: 'Trust my weak foot', category: 'idp', targetType: 'sessions', targetValue: 50 },
  { title: 'Build match fitness', category: 'physical', targetType: 'minutes', targetValue: 600 },
  { title: 'Review my games', category: 'video_review', targetType: 'sessions', targetValue: 25 },
  { title: 'Lead the warm-up', category: 'team_practice', targetType: 'none', targetValue: null },
];
