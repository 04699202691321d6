import * as v from 'valibot';

/** Returns the first error message of each invalid field, which is the one that a form shows. */
export function getFieldErrors(schema, values) {
  const errors = {};
  for (const { path, message } of v.safeParse(schema, values).issues ?? []) {
    errors[path[0].key] ??= message;
  }
  return errors;
}
