import * as v from 'valibot';

import { addDays, getMonthDay } from '../../lib/calendarDate';
import {
  booleanSchema,
  createIntegerSchema,
  createTypedIntegerSchema,
  dateSchema,
  idSchema,
  minutesSchema,
  sessionTitleSchema,
  timeSchema,
  timestampSchema,
} from '../../lib/fieldSchemas';
import { categorySchema, DEFAULT_CATEGORY } from '../categories/categories';

export const REMINDER_OFFSETS = [0, 15, 30, 60];

const MAX_PAUSE_BACKDATE_DAYS = 7;
const MONTH_DAY_MESSAGE = 'Pick a day from 1 to 31';

const recurrenceEntries = {
  recurrence: v.picklist(['daily', 'weekly', 'monthly'], 'Pick daily, weekly or monthly'),
  weekdays: v.pipe(
    v.array(createIntegerSchema(0, 6, 'Weekdays go from 0 to 6'), 'Must be a list of weekdays'),
    v.check((weekdays) => new Set(weekdays).size === weekdays.length, 'A weekday is listed twice'),
  ),
  monthDay: v.nullable(createIntegerSchema(1, 31, MONTH_DAY_MESSAGE)),
};

function addRecurrenceChecks(schema) {
  return v.pipe(
    schema,
    v.forward(
      v.partialCheck(
        [['recurrence'], ['weekdays']],
        ({ recurrence, weekdays }) => recurrence !== 'weekly' || weekdays.length > 0,
        'Pick at least one day',
      ),
      ['weekdays'],
    ),
    v.forward(
      v.partialCheck(
        [['recurrence'], ['monthDay']],
        ({ recurrence, monthDay }) => recurrence !== 'monthly' || monthDay !== null,
        MONTH_DAY_MESSAGE,
      ),
      ['monthDay'],
    ),
  );
}

const editableEntries = {
  title: sessionTitleSchema,
  category: categorySchema,
  plannedMinutes: minutesSchema,
  ...recurrenceEntries,
  startDate: dateSchema,
  reminderOn: booleanSchema,
  reminderTime: timeSchema,
  reminderOffsetMin: v.picklist(REMINDER_OFFSETS, 'Pick 0, 15, 30 or 60 minutes'),
};

export const scheduleRecordSchema = addRecurrenceChecks(
  v.object({
    id: idSchema,
    ...editableEntries,
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
  }),
);

export const recurrenceRevisionRecordSchema = addRecurrenceChecks(
  v.object({ scheduleId: idSchema, endDate: dateSchema, ...recurrenceEntries }),
);

export const schedulePauseRecordSchema = v.pipe(
  v.object({
    id: idSchema,
    scheduleId: idSchema,
    startDate: dateSchema,
    endDate: v.nullable(dateSchema),
  }),
  v.forward(
    v.check(
      ({ startDate, endDate }) => endDate === null || endDate > startDate,
      'Must be after the start date',
    ),
    ['endDate'],
  ),
);

export const scheduleSkipRecordSchema = v.object({ scheduleId: idSchema, date: dateSchema });

function clearUnusedRecurrenceFields(values) {
  return {
    ...values,
    weekdays: values.recurrence === 'weekly' ? [...values.weekdays].sort() : [],
    monthDay: values.recurrence === 'monthly' ? values.monthDay : null,
  };
}

export const scheduleFormSchema = v.pipe(
  addRecurrenceChecks(
    v.object({ ...editableEntries, plannedMinutes: createTypedIntegerSchema(minutesSchema) }),
  ),
  v.transform(clearUnusedRecurrenceFields),
);

/** `schedule` is a stored schedule, a starter, or an empty object for a new one. */
export function getScheduleFormValues(schedule, today) {
  return {
    title: schedule.title ?? '',
    category: schedule.category ?? DEFAULT_CATEGORY,
    plannedMinutes: String(schedule.plannedMinutes ?? 30),
    recurrence: schedule.recurrence ?? 'daily',
    weekdays: schedule.weekdays ?? [],
    monthDay: schedule.monthDay ?? getMonthDay(today),
    startDate: schedule.startDate ?? today,
    reminderOn: schedule.reminderOn ?? false,
    reminderTime: schedule.reminderTime ?? '17:00',
    reminderOffsetMin: schedule.reminderOffsetMin ?? 0,
  };
}

export function getEarliestPauseDate(today) {
  return addDays(today, -MAX_PAUSE_BACKDATE_DAYS);
}

const scheduleIdsSchema = v.pipe(v.array(idSchema), v.nonEmpty('Pick at least one session'));

export function createPauseFormSchema(today) {
  return v.object({
    scheduleIds: scheduleIdsSchema,
    startDate: v.pipe(
      dateSchema,
      v.check(
        (date) => date >= getEarliestPauseDate(today) && date <= today,
        'Pick today or one of the last 7 days',
      ),
    ),
    endDate: v.nullable(
      v.pipe(
        dateSchema,
        v.check((date) => date > today, 'Pick a return date after today'),
      ),
    ),
  });
}

export const resumeFormSchema = v.object({ scheduleIds: scheduleIdsSchema });
