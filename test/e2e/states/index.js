import { GOAL_STATES } from './goalStates';
import { JOURNAL_STATES } from './journalStates';
import { RECOVERY_STATES } from './recoveryStates';
import { SESSION_STATES } from './sessionStates';
import { SETTINGS_STATES } from './settingsStates';
import { STATS_STATES } from './statsStates';
import { TODAY_STATES } from './todayStates';

/**
 * The states of every screen, sheet and dialog, for the screenshots and the accessibility tests.
 * The preview opens with a state's `searchParams`, its `steps` run, and `expectedText` then shows.
 */
export const STATES = [
  ...TODAY_STATES,
  ...SESSION_STATES,
  ...JOURNAL_STATES,
  ...GOAL_STATES,
  ...STATS_STATES,
  ...SETTINGS_STATES,
  ...RECOVERY_STATES,
];
