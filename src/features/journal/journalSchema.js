import * as v from 'valibot';

import {
  createIntegerSchema,
  createTextSchema,
  dateSchema,
  idSchema,
  timestampSchema,
} from '../../lib/fieldSchemas';

export const MAX_JOURNAL_TEXT_LENGTH = 2000;

const ratingSchema = createIntegerSchema(1, 5, 'Pick a number from 1 to 5');
const textSchema = createTextSchema(MAX_JOURNAL_TEXT_LENGTH);

export const journalFormSchema = v.object({
  mood: ratingSchema,
  energy: ratingSchema,
  highlights: textSchema,
  improvements: textSchema,
  gratitude: textSchema,
  tomorrowGoals: textSchema,
});

export const journalEntryRecordSchema = v.object({
  id: idSchema,
  date: dateSchema,
  ...journalFormSchema.entries,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});
