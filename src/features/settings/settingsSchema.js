import * as v from 'valibot';

import { booleanSchema, timeSchema } from '../../lib/fieldSchemas';

export const settingsRecordSchema = v.object({
  soundOn: booleanSchema,
  journalReminderOn: booleanSchema,
  journalReminderTime: timeSchema,
  weekStart: v.picklist([0, 1], 'Must be 1 for Monday or 0 for Sunday'),
});

export const eraseFormSchema = v.object({
  confirmation: v.pipe(
    v.string(),
    v.check((text) => text.trim().toUpperCase() === 'ERASE', 'Type ERASE to confirm'),
  ),
});
