import * as v from 'valibot';

import {
  createTextSchema,
  createTypedIntegerSchema,
  dateSchema,
  idSchema,
  minutesSchema,
  sessionTitleSchema,
  timestampSchema,
} from '../../lib/fieldSchemas';
import { categorySchema } from '../categories/categories';
import { isLoggableDate } from './lateLogging';

export const MAX_NOTE_LENGTH = 500;

const noteSchema = v.pipe(
  createTextSchema(MAX_NOTE_LENGTH),
  v.transform((note) => note || null),
);

export const completionRecordSchema = v.object({
  id: idSchema,
  scheduleId: v.nullable(idSchema),
  category: categorySchema,
  title: sessionTitleSchema,
  occurrenceDate: dateSchema,
  minutes: minutesSchema,
  note: v.nullable(noteSchema),
  completedAt: timestampSchema,
});

export const occurrenceFormSchema = v.object({
  minutes: createTypedIntegerSchema(minutesSchema),
  note: noteSchema,
});

/** `storedDate` is the date of the completion being edited, which stays valid at any age. */
export function createCompletionFormSchema(today, storedDate) {
  return v.object({
    ...occurrenceFormSchema.entries,
    title: sessionTitleSchema,
    category: categorySchema,
    occurrenceDate: v.pipe(
      dateSchema,
      v.check(
        (date) => date === storedDate || isLoggableDate(date, today),
        'Pick today or one of the last 7 days',
      ),
    ),
  });
}
