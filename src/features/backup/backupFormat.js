import { completionRecordSchema } from '../completions/completionSchema';
import { goalRecordSchema, monthCelebrationRecordSchema } from '../goals/goalSchema';
import { journalEntryRecordSchema } from '../journal/journalSchema';
import {
  recurrenceRevisionRecordSchema,
  schedulePauseRecordSchema,
  scheduleRecordSchema,
  scheduleSkipRecordSchema,
} from '../schedules/scheduleSchema';

export const BACKUP_FORMAT = 'keepup-backup';
export const BACKUP_VERSION = 1;
export const MAX_BACKUP_BYTES = 100 * 1024 * 1024;

/**
 * The record lists of a backup. `label` names one record in a message to the player. Each of
 * `uniqueKeys` lists fields whose values no two records share, unless one of them is null.
 */
export const BACKUP_LISTS = {
  schedules: { label: 'Session', schema: scheduleRecordSchema, uniqueKeys: [['id']] },
  recurrenceRevisions: {
    label: 'Schedule change',
    schema: recurrenceRevisionRecordSchema,
    uniqueKeys: [['scheduleId', 'endDate']],
  },
  schedulePauses: { label: 'Pause', schema: schedulePauseRecordSchema, uniqueKeys: [['id']] },
  scheduleSkips: {
    label: 'Skipped day',
    schema: scheduleSkipRecordSchema,
    uniqueKeys: [['scheduleId', 'date']],
  },
  completions: {
    label: 'Logged session',
    schema: completionRecordSchema,
    uniqueKeys: [['id'], ['scheduleId', 'occurrenceDate']],
  },
  journalEntries: {
    label: 'Journal entry',
    schema: journalEntryRecordSchema,
    uniqueKeys: [['id'], ['date']],
  },
  goals: { label: 'Goal', schema: goalRecordSchema, uniqueKeys: [['id']] },
  monthCelebrations: {
    label: 'Completed month',
    schema: monthCelebrationRecordSchema,
    uniqueKeys: [['month']],
  },
};
