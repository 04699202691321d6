import * as v from 'valibot';

import { describeRecurrence } from '../../../src/features/schedules/recurrence';
import {
  createPauseFormSchema,
  getScheduleFormValues,
  scheduleFormSchema,
} from '../../../src/features/schedules/scheduleSchema';
import { STARTER_SCHEDULES } from '../../../src/features/schedules/starterSchedules';
import { getFieldErrors } from '../../support/getFieldErrors';

const TODAY = '2027-03-10';
const MINUTES_ERROR = { plannedMinutes: 'Enter whole minutes from 1 to 600' };

function buildFormValues(overrides) {
  return { ...getScheduleFormValues({ title: 'Juggling' }, TODAY), ...overrides };
}

describe('the session form', () => {
  test.each([
    [{ title: '   ' }, { title: 'Enter a title' }],
    [{ title: 'a'.repeat(61) }, { title: 'Keep it to 60 characters or fewer' }],
    [{ plannedMinutes: '0' }, MINUTES_ERROR],
    [{ plannedMinutes: '601' }, MINUTES_ERROR],
    [{ plannedMinutes: '' }, MINUTES_ERROR],
    [{ recurrence: 'weekly' }, { weekdays: 'Pick at least one day' }],
    [{ recurrence: 'monthly', monthDay: 32 }, { monthDay: 'Pick a day from 1 to 31' }],
    [{ recurrence: 'monthly', monthDay: null }, { monthDay: 'Pick a day from 1 to 31' }],
    [{ reminderTime: '24:00' }, { reminderTime: 'Must be a time, like 17:00' }],
  ])('rejects %j', (overrides, expected) => {
    expect(getFieldErrors(scheduleFormSchema, buildFormValues(overrides))).toEqual(expected);
  });

  test('reports every invalid field at once', () => {
    const values = buildFormValues({ title: '', plannedMinutes: 'abc', recurrence: 'weekly' });
    expect(Object.keys(getFieldErrors(scheduleFormSchema, values))).toEqual([
      'title',
      'plannedMinutes',
      'weekdays',
    ]);
  });

  test('sorts the weekdays of a weekly schedule and clears its monthDay', () => {
    const values = buildFormValues({ recurrence: 'weekly', weekdays: [4, 1] });
    expect(v.parse(scheduleFormSchema, values)).toMatchObject({ weekdays: [1, 4], monthDay: null });
  });

  test('clears the weekdays of a monthly schedule', () => {
    const values = buildFormValues({ recurrence: 'monthly', weekdays: [4] });
    expect(v.parse(scheduleFormSchema, values)).toMatchObject({ weekdays: [], monthDay: 10 });
  });

  test.each(STARTER_SCHEDULES)('accepts the starter $title', (starter) => {
    expect(getFieldErrors(scheduleFormSchema, getScheduleFormValues(starter, TODAY))).toEqual({});
  });
});

describe('the pause form on March 10', () => {
  test.each([
    [{ startDate: '2027-03-03', endDate: '2027-03-11' }, {}],
    [{ startDate: '2027-03-02' }, { startDate: 'Pick today or one of the last 7 days' }],
    [{ startDate: '2027-03-11' }, { startDate: 'Pick today or one of the last 7 days' }],
    [{ endDate: '2027-03-10' }, { endDate: 'Pick a return date after today' }],
    [{ scheduleIds: [] }, { scheduleIds: 'Pick at least one session' }],
  ])('given %j reports %j', (overrides, expected) => {
    const values = { scheduleIds: ['a'], startDate: TODAY, endDate: null, ...overrides };
    expect(getFieldErrors(createPauseFormSchema(TODAY), values)).toEqual(expected);
  });
});

test.each([
  [{ recurrence: 'daily', weekdays: [] }, 1, 'Every day'],
  [{ recurrence: 'weekly', weekdays: [0, 1, 2, 3, 4, 5, 6] }, 1, 'Every day'],
  [{ recurrence: 'weekly', weekdays: [0, 1, 4] }, 1, 'Mon, Thu, Sun'],
  [{ recurrence: 'weekly', weekdays: [0, 1, 4] }, 0, 'Sun, Mon, Thu'],
  [{ recurrence: 'monthly', weekdays: [], monthDay: 31 }, 1, 'Monthly on the 31st'],
])('describes %j with weekStart %i as "%s"', (rule, weekStart, expected) => {
  expect(describeRecurrence(rule, weekStart)).toBe(expected);
});
