import * as v from 'valibot';

import {
  booleanSchema,
  createIntegerSchema,
  createTitleSchema,
  createTypedIntegerSchema,
  idSchema,
  monthSchema,
  timestampSchema,
} from '../../lib/fieldSchemas';
import { categorySchema, DEFAULT_CATEGORY } from '../categories/categories';

const TARGET_TYPE_MESSAGE = 'Must be none, sessions or minutes';
const targetValueSchema = createIntegerSchema(1, 99_999, 'Enter a whole number from 1 to 99,999');

function createGoalSchema(entries, { targetSchema, noTargetSchema }) {
  const sharedEntries = { title: createTitleSchema(80), category: categorySchema, ...entries };
  return v.variant(
    'targetType',
    [
      v.object({ ...sharedEntries, targetType: v.literal('none'), targetValue: noTargetSchema }),
      v.object({
        ...sharedEntries,
        targetType: v.picklist(['sessions', 'minutes']),
        targetValue: targetSchema,
      }),
    ],
    TARGET_TYPE_MESSAGE,
  );
}

export const goalRecordSchema = createGoalSchema(
  {
    id: idSchema,
    month: monthSchema,
    progress: createIntegerSchema(0, 100, 'Must be a whole number from 0 to 100'),
    celebrated: booleanSchema,
    createdAt: timestampSchema,
  },
  { targetSchema: targetValueSchema, noTargetSchema: v.null('Must be empty without a target') },
);

export const monthCelebrationRecordSchema = v.object({
  month: monthSchema,
  celebratedAt: timestampSchema,
});

export const goalFormSchema = createGoalSchema(
  {},
  {
    targetSchema: createTypedIntegerSchema(targetValueSchema),
    noTargetSchema: v.pipe(
      v.string(),
      v.transform(() => null),
    ),
  },
);

/** `goal` is undefined for a new goal. */
export function getGoalFormValues(goal) {
  return {
    title: goal?.title ?? '',
    category: goal?.category ?? DEFAULT_CATEGORY,
    targetType: goal?.targetType ?? 'none',
    targetValue: String(goal?.targetValue ?? ''),
  };
}
