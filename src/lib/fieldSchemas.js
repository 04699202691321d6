import * as v from 'valibot';

import { isValidDate, MAX_DATE, MIN_DATE } from './calendarDate';
import { formatNumber } from './formatText';

function isDateInRange(date) {
  return isValidDate(date) && date >= MIN_DATE && date <= MAX_DATE;
}

/** Counts code points, as SQLite's length() does. */
export function countCharacters(text) {
  return Array.from(text).length;
}

/** Trims the text and drops NUL characters, at which iOS truncates a bound string. */
export function normalizeText(text) {
  return text.replaceAll('\0', '').trim();
}

export function createTextSchema(maxLength) {
  return v.pipe(
    v.string('Must be text'),
    v.transform(normalizeText),
    v.maxCodePoints(maxLength, `Keep it to ${formatNumber(maxLength)} characters or fewer`),
  );
}

export function createTitleSchema(maxLength) {
  return v.pipe(createTextSchema(maxLength), v.nonEmpty('Enter a title'));
}

export function createIntegerSchema(min, max, message) {
  return v.pipe(
    v.number(message),
    v.check((value) => Number.isInteger(value) && value >= min && value <= max, message),
  );
}

/** Adapts an integer schema to a text field. Anything but digits fails with the schema's message. */
export function createTypedIntegerSchema(integerSchema) {
  return v.pipe(
    v.string(),
    v.transform((text) => (/^\s*\d+\s*$/.test(text) ? Number(text) : NaN)),
    integerSchema,
  );
}

export const MIN_MINUTES = 1;
export const MAX_MINUTES = 600;

export const minutesSchema = createIntegerSchema(
  MIN_MINUTES,
  MAX_MINUTES,
  'Enter whole minutes from 1 to 600',
);

export const sessionTitleSchema = createTitleSchema(60);

export const booleanSchema = v.boolean('Must be true or false');

const ID_MESSAGE = 'Must be an id of letters, digits and hyphens';
export const idSchema = v.pipe(v.string(ID_MESSAGE), v.regex(/^[\w-]{1,64}$/, ID_MESSAGE));

const DATE_MESSAGE = 'Must be a real date, like 2027-03-01';
export const dateSchema = v.pipe(v.string(DATE_MESSAGE), v.check(isDateInRange, DATE_MESSAGE));

const MONTH_MESSAGE = 'Must be a month, like 2027-03';
export const monthSchema = v.pipe(
  v.string(MONTH_MESSAGE),
  v.check((month) => isDateInRange(`${month}-01`), MONTH_MESSAGE),
);

const TIME_MESSAGE = 'Must be a time, like 17:00';
export const timeSchema = v.pipe(v.string(TIME_MESSAGE), v.isoTime(TIME_MESSAGE));

const TIMESTAMP_MESSAGE = 'Must be a date and time, like 2027-03-01T17:00:00.000Z';
export const timestampSchema = v.pipe(
  v.string(TIMESTAMP_MESSAGE),
  v.isoTimestamp(TIMESTAMP_MESSAGE),
  v.check((timestamp) => !isNaN(Date.parse(timestamp)), TIMESTAMP_MESSAGE),
);
