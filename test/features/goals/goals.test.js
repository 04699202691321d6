import * as v from 'valibot';

import { createCompletion } from '../../../src/features/completions/completionRepository';
import {
  copyPreviousMonthGoals,
  deleteGoal,
  saveGoalProgress,
} from '../../../src/features/goals/goalMutations';
import {
  calculateTargetProgress,
  countRemainingDays,
  stepProgress,
} from '../../../src/features/goals/goalProgress';
import { loadMonthGoals } from '../../../src/features/goals/goalQueries';
import { createGoal } from '../../../src/features/goals/goalRepository';
import { getGoalFormValues, goalFormSchema } from '../../../src/features/goals/goalSchema';
import { buildCompletion, buildGoal } from '../../support/builders';
import { createTestStore } from '../../support/createTestStore';
import { getFieldErrors } from '../../support/getFieldErrors';

const MARCH = { month: '2027-03' };

describe('the goal form', () => {
  const buildFormValues = (overrides) => ({ ...getGoalFormValues(), title: 'Run', ...overrides });

  test.each(['0', '', '2.5', '100000'])('rejects the target %j', (targetValue) => {
    const values = buildFormValues({ targetType: 'minutes', targetValue });
    expect(getFieldErrors(goalFormSchema, values)).toEqual({
      targetValue: 'Enter a whole number from 1 to 99,999',
    });
  });

  test.each([
    ['', 'Enter a title'],
    ['a'.repeat(81), 'Keep it to 80 characters or fewer'],
  ])('rejects the title %j', (title, expected) => {
    expect(getFieldErrors(goalFormSchema, buildFormValues({ title }))).toEqual({ title: expected });
  });

  test('drops a typed value when there is no target', () => {
    expect(v.parse(goalFormSchema, buildFormValues({ targetValue: 'abc' })).targetValue).toBeNull();
  });
});

describe('automatic progress', () => {
  test.each([
    [57, 200, 29],
    [7, 12, 58],
    [250, 100, 100],
  ])('%i of %i is %i', (loggedValue, targetValue, expected) => {
    expect(calculateTargetProgress(loggedValue, targetValue)).toBe(expected);
  });

  test.each([
    ['minutes', 100, { loggedValue: 50, targetProgress: 50 }],
    ['sessions', 8, { loggedValue: 2, targetProgress: 25 }],
    ['none', null, { targetProgress: null }],
  ])(
    'with target type %s, counts earlier completions of the same category and month',
    async (targetType, targetValue, expected) => {
      const store = await createTestStore({
        completions: [
          buildCompletion({ category: 'physical', occurrenceDate: '2027-03-01', minutes: 20 }),
          buildCompletion({ category: 'physical', occurrenceDate: '2027-03-09', minutes: 30 }),
          buildCompletion({ category: 'physical', occurrenceDate: '2027-02-28' }),
          buildCompletion({ category: 'idp', occurrenceDate: '2027-03-02' }),
        ],
      });
      const values = { ...MARCH, title: 'Run', category: 'physical', targetType, targetValue };
      await store.write(createGoal, values);
      expect((await store.read(loadMonthGoals, MARCH)).goals).toMatchObject([expected]);
    },
  );

  test('moves in a past month when its last day is logged late', async () => {
    const goals = [buildGoal({ targetType: 'minutes', targetValue: 100, progress: 10 })];
    const store = await createTestStore({ today: '2027-04-02', goals });
    await store.write(createCompletion, buildCompletion({ occurrenceDate: '2027-03-31' }));
    expect((await store.read(loadMonthGoals, MARCH)).goals).toMatchObject([
      { targetProgress: 30, progress: 10 },
    ]);
  });

  test('does not drive the ring', async () => {
    const store = await createTestStore({
      goals: [buildGoal({ targetType: 'sessions', targetValue: 1, progress: 40 })],
      completions: [buildCompletion()],
    });
    expect(await store.read(loadMonthGoals, MARCH)).toMatchObject({
      overallProgress: 40,
      goals: [{ targetProgress: 100, celebrated: false }],
    });
  });

  test('is copied exactly, without snapping', async () => {
    const goal = buildGoal();
    const store = await createTestStore({ goals: [goal] });
    await store.write(saveGoalProgress, { goal, progress: 58 });
    expect((await store.read(loadMonthGoals, MARCH)).goals[0].progress).toBe(58);
  });
});

test.each([
  [[], 0],
  [[100, 40, 5], 48],
  [[50, 55], 53],
])('the overall progress of %j is %i', async (values, expected) => {
  const store = await createTestStore({ goals: values.map((progress) => buildGoal({ progress })) });
  expect((await store.read(loadMonthGoals, MARCH)).overallProgress).toBe(expected);
});

test.each([
  [58, 1, 60],
  [58, -1, 55],
  [60, 1, 65],
  [100, 1, 100],
  [0, -1, 0],
])('a step from %i in direction %i gives %i', (progress, direction, expected) => {
  expect(stepProgress(progress, direction)).toBe(expected);
});

test('the remaining days of a month exclude today', () => {
  expect(countRemainingDays('2027-03-17')).toBe(14);
});

describe('celebrations', () => {
  const goal = buildGoal({ progress: 80 });

  test('a goal and its month that finish together share one celebration', async () => {
    const store = await createTestStore({ goals: [goal] });
    expect(await store.write(saveGoalProgress, { goal, progress: 100 })).toEqual({
      goalTitle: '100 juggles in a row',
      completedMonth: '2027-03',
    });
  });

  test('reaching 100 again celebrates nothing', async () => {
    const store = await createTestStore({ goals: [goal] });
    await store.write(saveGoalProgress, { goal, progress: 100 });
    await store.write(saveGoalProgress, { goal, progress: 95 });
    expect(await store.write(saveGoalProgress, { goal, progress: 100 })).toBeNull();
  });

  test('progress below 100 celebrates nothing', async () => {
    const store = await createTestStore({ goals: [goal] });
    expect(await store.write(saveGoalProgress, { goal, progress: 95 })).toBeNull();
  });

  test('a goal finishes without its month while another goal is open', async () => {
    const store = await createTestStore({ goals: [goal, buildGoal()] });
    expect(await store.write(saveGoalProgress, { goal, progress: 100 })).toEqual({
      goalTitle: '100 juggles in a row',
      completedMonth: null,
    });
  });

  test('a future month celebrates as the current month does', async () => {
    const store = await createTestStore({ today: '2027-02-10', goals: [goal] });
    const celebration = await store.write(saveGoalProgress, { goal, progress: 100 });
    expect(celebration.completedMonth).toBe('2027-03');
  });

  test.each([
    ['2027-03-31', { goalTitle: null, completedMonth: '2027-03' }],
    ['2027-04-01', null],
  ])('deleting the last open goal of March on %s gives %j', async (today, expected) => {
    const goals = [buildGoal({ progress: 100, celebrated: true }), goal];
    const store = await createTestStore({ today, goals });
    expect(await store.write(deleteGoal, goal)).toEqual(expected);
  });

  test('deleting the only goal celebrates nothing', async () => {
    const store = await createTestStore({ goals: [goal] });
    expect(await store.write(deleteGoal, goal)).toBeNull();
  });
});

describe("copying last month's goals", () => {
  const goals = [
    buildGoal({ month: '2027-02', title: 'Juggle', progress: 100, celebrated: true }),
    buildGoal({ month: '2027-02', title: 'Run', targetType: 'minutes', targetValue: 300 }),
  ];

  test.each([
    ['2027-02', false],
    ['2027-03', true],
    ['2027-04', false],
  ])('with goals only in February, is offered in %s: %s', async (month, expected) => {
    const store = await createTestStore({ goals });
    expect((await store.read(loadMonthGoals, { month })).canCopyPreviousMonth).toBe(expected);
  });

  test('keeps their order and targets, at 0%', async () => {
    const store = await createTestStore({ goals });
    await store.write(copyPreviousMonthGoals, '2027-03');
    expect((await store.read(loadMonthGoals, MARCH)).goals).toMatchObject([
      { title: 'Juggle', progress: 0, celebrated: false },
      { title: 'Run', progress: 0, targetType: 'minutes', targetValue: 300 },
    ]);
  });

  test('copies once on a double tap', async () => {
    const store = await createTestStore({ goals });
    const copyGoals = () => store.write(copyPreviousMonthGoals, '2027-03');
    await Promise.all([copyGoals(), copyGoals()]);
    expect((await store.read(loadMonthGoals, MARCH)).goals).toHaveLength(2);
  });
});
