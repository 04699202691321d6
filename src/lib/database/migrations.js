// MIGRATIONS[n] upgrades `user_version` n to n + 1. A released migration is never edited, so each
// one spells out its own limits instead of importing them.

const CATEGORY_CHECK = `CHECK (category IN (
  'team_practice', 'idp', 'ball_skills', 'video_review', 'pro_review', 'physical', 'reflection'
))`;

const RECURRENCE_COLUMNS = `
  recurrence TEXT NOT NULL CHECK (recurrence IN ('daily', 'weekly', 'monthly')),
  weekdays TEXT NOT NULL CHECK (recurrence <> 'weekly' OR json_array_length(weekdays) > 0),
  monthDay INTEGER
    CHECK (monthDay BETWEEN 1 AND 31)
    CHECK (recurrence <> 'monthly' OR monthDay IS NOT NULL)`;

const INITIAL_SCHEMA = `
CREATE TABLE schedules (
  id TEXT PRIMARY KEY,
  title TEXT NOT NULL CHECK (length(title) BETWEEN 1 AND 60),
  category TEXT NOT NULL ${CATEGORY_CHECK},
  plannedMinutes INTEGER NOT NULL CHECK (plannedMinutes BETWEEN 1 AND 600),
  ${RECURRENCE_COLUMNS},
  startDate TEXT NOT NULL CHECK (startDate IS date(startDate)),
  reminderOn INTEGER NOT NULL CHECK (reminderOn IN (0, 1)),
  reminderTime TEXT NOT NULL CHECK (reminderTime GLOB '[0-2][0-9]:[0-5][0-9]'),
  reminderOffsetMin INTEGER NOT NULL CHECK (reminderOffsetMin IN (0, 15, 30, 60)),
  createdAt TEXT NOT NULL,
  updatedAt TEXT NOT NULL
) STRICT;

CREATE TABLE recurrenceRevisions (
  scheduleId TEXT NOT NULL REFERENCES schedules (id) ON DELETE CASCADE,
  endDate TEXT NOT NULL CHECK (endDate IS date(endDate)),
  ${RECURRENCE_COLUMNS},
  PRIMARY KEY (scheduleId, endDate)
) STRICT;

CREATE TABLE schedulePauses (
  id TEXT PRIMARY KEY,
  scheduleId TEXT NOT NULL REFERENCES schedules (id) ON DELETE CASCADE,
  startDate TEXT NOT NULL CHECK (startDate IS date(startDate)),
  endDate TEXT CHECK (endDate IS date(endDate)) CHECK (endDate > startDate)
) STRICT;
CREATE INDEX schedulePausesBySchedule ON schedulePauses (scheduleId, endDate, startDate);

CREATE TABLE scheduleSkips (
  scheduleId TEXT NOT NULL REFERENCES schedules (id) ON DELETE CASCADE,
  date TEXT NOT NULL CHECK (date IS date(date)),
  PRIMARY KEY (scheduleId, date)
) STRICT;

CREATE TABLE completions (
  id TEXT PRIMARY KEY,
  scheduleId TEXT REFERENCES schedules (id) ON DELETE SET NULL,
  category TEXT NOT NULL ${CATEGORY_CHECK},
  title TEXT NOT NULL CHECK (length(title) BETWEEN 1 AND 60),
  -- The date is generated from the day, because SQLite treats no index on a generated column as
  -- covering, and whole-history scans read the day.
  day INTEGER NOT NULL CHECK (day >= 0),
  minutes INTEGER NOT NULL CHECK (minutes BETWEEN 1 AND 600),
  note TEXT CHECK (length(note) <= 500),
  completedAt TEXT NOT NULL,
  occurrenceDate TEXT GENERATED ALWAYS AS (date(day * 86400, 'unixepoch')) STORED,
  UNIQUE (scheduleId, day)
) STRICT;
CREATE INDEX completionsByDay ON completions (day, minutes);
CREATE INDEX completionsByCategory ON completions (category, day, minutes);
CREATE INDEX completionsByMinutes ON completions (minutes DESC, day);
CREATE INDEX completionsBySchedule ON completions (scheduleId, minutes);

CREATE TABLE journalEntries (
  id TEXT PRIMARY KEY,
  date TEXT NOT NULL UNIQUE CHECK (date IS date(date)),
  mood INTEGER NOT NULL CHECK (mood BETWEEN 1 AND 5),
  energy INTEGER NOT NULL CHECK (energy BETWEEN 1 AND 5),
  highlights TEXT NOT NULL CHECK (length(highlights) <= 2000),
  improvements TEXT NOT NULL CHECK (length(improvements) <= 2000),
  gratitude TEXT NOT NULL CHECK (length(gratitude) <= 2000),
  tomorrowGoals TEXT NOT NULL CHECK (length(tomorrowGoals) <= 2000),
  createdAt TEXT NOT NULL,
  updatedAt TEXT NOT NULL,
  -- NULL for an entry without text, which does not count towards the journal streak.
  writtenDay INTEGER GENERATED ALWAYS AS (
    iif(highlights || improvements || gratitude || tomorrowGoals = '', NULL, unixepoch(date) / 86400)
  ) STORED
) STRICT;
CREATE INDEX journalEntriesByWrittenDay ON journalEntries (writtenDay);

-- No length limits: a draft also keeps text that the editor has not accepted yet.
CREATE TABLE journalDrafts (
  date TEXT PRIMARY KEY CHECK (date IS date(date)),
  mood INTEGER NOT NULL CHECK (mood BETWEEN 1 AND 5),
  energy INTEGER NOT NULL CHECK (energy BETWEEN 1 AND 5),
  highlights TEXT NOT NULL,
  improvements TEXT NOT NULL,
  gratitude TEXT NOT NULL,
  tomorrowGoals TEXT NOT NULL
) STRICT;

CREATE TABLE goals (
  id TEXT PRIMARY KEY,
  month TEXT NOT NULL CHECK (month || '-01' IS date(month || '-01')),
  title TEXT NOT NULL CHECK (length(title) BETWEEN 1 AND 80),
  category TEXT NOT NULL ${CATEGORY_CHECK},
  progress INTEGER NOT NULL CHECK (progress BETWEEN 0 AND 100),
  targetType TEXT NOT NULL CHECK (targetType IN ('none', 'sessions', 'minutes')),
  targetValue INTEGER CHECK (targetValue BETWEEN 1 AND 99999),
  celebrated INTEGER NOT NULL CHECK (celebrated IN (0, 1)),
  createdAt TEXT NOT NULL,
  CHECK ((targetType = 'none') = (targetValue IS NULL))
) STRICT;
CREATE INDEX goalsByMonth ON goals (month);

CREATE TABLE monthCelebrations (
  month TEXT PRIMARY KEY CHECK (month || '-01' IS date(month || '-01')),
  celebratedAt TEXT NOT NULL
) STRICT;

CREATE TABLE settings (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  soundOn INTEGER NOT NULL DEFAULT 1 CHECK (soundOn IN (0, 1)),
  journalReminderOn INTEGER NOT NULL DEFAULT 0 CHECK (journalReminderOn IN (0, 1)),
  journalReminderTime TEXT NOT NULL DEFAULT '20:00'
    CHECK (journalReminderTime GLOB '[0-2][0-9]:[0-5][0-9]'),
  weekStart INTEGER NOT NULL DEFAULT 1 CHECK (weekStart IN (0, 1)),
  notificationIds TEXT NOT NULL DEFAULT '{}' CHECK (json_valid(notificationIds)),
  lastExportedAt TEXT,
  backupPromptDismissedAt TEXT,
  alarmPromptShownAt TEXT
) STRICT;
INSERT INTO settings (id) VALUES (1);
`;

export const MIGRATIONS = [INITIAL_SCHEMA];
