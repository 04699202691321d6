import * as fc from 'fast-check';

import { CATEGORY_IDS } from '../../src/features/categories/categories';
import { JOURNAL_TEXT_FIELDS } from '../../src/features/journal/journalEntry';
import { createTestStore } from '../support/createTestStore';
import { ACTIONS } from './actions';
import { createModel } from './oracle';

// Most sequences then cross February, and many cross a daylight saving change.
const FIRST_TODAY = '2027-02-20';
const SEED = 20270301;

const generateInteger = (min, max) => fc.integer({ min, max });

/** Always has every key, and a prototype. */
const generateRecord = (arbitraries) => fc.record(arbitraries, { noNullPrototype: true });

const text = fc.oneof(
  fc.string({ unit: 'binary', maxLength: 20 }),
  fc.constantFrom('', ' \n', '\0', 'Tir/été, "A" ⚽', 'a\\b\r\n\tc', '007', 'null', '[1]', '{}'),
);
const title = text.filter((value) => /[^\s\0]/.test(value));
const category = fc.constantFrom(...CATEGORY_IDS);
const time = fc.constantFrom('00:00', '00:15', '02:30', '08:00', '17:00', '23:59');
const index = generateInteger(0, 5);
const daysAgo = fc.oneof(generateInteger(0, 1), generateInteger(0, 7));
const minutes = generateInteger(1, 600);

const scheduleParameters = {
  startOffset: generateInteger(-20, 5),
  form: generateRecord({
    title,
    category,
    plannedMinutes: minutes.map(String),
    recurrence: fc.constantFrom('daily', 'daily', 'weekly', 'monthly'),
    weekdays: fc.uniqueArray(generateInteger(0, 6), { minLength: 1 }),
    monthDay: fc.oneof(generateInteger(1, 31), generateInteger(28, 31)),
    reminderOn: fc.boolean(),
    reminderTime: time,
    reminderOffsetMin: fc.constantFrom(0, 15, 30, 60),
  }),
};

const settings = generateRecord({
  soundOn: fc.boolean(),
  journalReminderOn: fc.boolean(),
  journalReminderTime: time,
  weekStart: generateInteger(0, 1),
});

function defineAction(name, weight, parameters) {
  return { weight, arbitrary: generateRecord({ name: fc.constant(name), ...parameters }) };
}

const addScheduleAction = defineAction('addSchedule', 2, scheduleParameters);

const action = fc.oneof(
  addScheduleAction,
  defineAction('editSchedule', 4, { index, ...scheduleParameters }),
  defineAction('removeSchedule', 1, { index }),
  defineAction('pauseSchedule', 2, {
    index,
    daysAgo,
    returnOffset: fc.option(generateInteger(1, 45)),
  }),
  defineAction('resumeSchedule', 3, { index }),
  defineAction('toggleSkip', 3, { index, daysAgo }),
  defineAction('completeSchedule', 6, { index, daysAgo, minutes }),
  defineAction('addQuickLog', 2, { title, category, text, daysAgo, minutes }),
  defineAction('undoCompletion', 2, { index }),
  defineAction('writeJournal', 3, {
    daysAgo,
    text,
    field: fc.constantFrom(...JOURNAL_TEXT_FIELDS),
  }),
  defineAction('removeJournalEntry', 1, { daysAgo }),
  defineAction('addGoal', 2, {
    title,
    category,
    minutes,
    targetType: fc.constantFrom('none', 'sessions', 'minutes'),
  }),
  defineAction('moveGoal', 2, {
    index,
    progress: fc.oneof(generateInteger(0, 100), fc.constant(100)),
  }),
  defineAction('removeGoal', 1, { index }),
  defineAction('changeSettings', 1, { settings }),
  // A step back is travel west across the date line.
  defineAction('changeDay', 7, { dayCount: fc.constantFrom(1, 1, 1, -1, -1, 2, 9, 40) }),
  defineAction('trainDaily', 1, { dayCount: generateInteger(2, 45), minutes }),
);

const actionSequence = fc
  .tuple(
    fc.array(addScheduleAction.arbitrary, { minLength: 1, maxLength: 4 }),
    fc.array(action, { maxLength: 40, size: 'max' }),
  )
  .map((parts) => parts.flat());

/** Calls `check({ store, model })` on the state after each of `runCount` seeded action sequences. */
export function checkReachableStates(runCount, check) {
  const property = fc.asyncProperty(actionSequence, async (actions) => {
    const store = await createTestStore({ today: FIRST_TODAY });
    const state = { store, model: createModel(FIRST_TODAY) };
    try {
      for (const parameters of actions) {
        await ACTIONS[parameters.name](state, parameters);
      }
      await check(state);
    } finally {
      store.connection.freeMemory();
    }
  });
  return fc.assert(property, { seed: SEED, numRuns: runCount });
}
