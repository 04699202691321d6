import * as v from 'valibot';

import {
  createCompletion,
  deleteCompletion,
} from '../../src/features/completions/completionRepository';
import { createCompletionFormSchema } from '../../src/features/completions/completionSchema';
import { deleteGoal, saveGoalProgress } from '../../src/features/goals/goalMutations';
import { createGoal } from '../../src/features/goals/goalRepository';
import { goalFormSchema } from '../../src/features/goals/goalSchema';
import { getJournalFormValues } from '../../src/features/journal/journalEntry';
import { deleteJournalEntry, saveJournalEntry } from '../../src/features/journal/journalRepository';
import { journalFormSchema } from '../../src/features/journal/journalSchema';
import { completeOccurrence } from '../../src/features/occurrences/completeOccurrence';
import { pauseSchedules, resumeSchedules } from '../../src/features/schedules/pauseRepository';
import {
  createSchedule,
  deleteSchedule,
  updateSchedule,
} from '../../src/features/schedules/scheduleRepository';
import { scheduleFormSchema } from '../../src/features/schedules/scheduleSchema';
import { createSkip, deleteSkip } from '../../src/features/schedules/skipRepository';
import { updateSettings } from '../../src/features/settings/settingsRepository';
import { coversDate, getStatus, shiftDate } from './oracle';

// Each action does what a player can do on a screen, to both the `store` and the `model`. It does
// nothing where the screen would not offer it. `index` picks one of the existing records.

function pickItem(items, index) {
  return items[index % items.length];
}

/** Passes the picked schedule to `action`, and does nothing while there is none. */
function withSchedule(action) {
  return async (state, parameters) => {
    const schedule = pickItem(state.model.schedules, parameters.index);
    if (schedule) {
      await action(state, schedule, parameters);
    }
  };
}

function parseScheduleForm({ today }, { form, startOffset }) {
  return v.parse(scheduleFormSchema, { ...form, startDate: shiftDate(today, startOffset) });
}

function toRule({ recurrence, weekdays, monthDay }, firstDate = '') {
  return { firstDate, recurrence, weekdays, monthDay };
}

async function addSchedule({ store, model }, parameters) {
  const values = parseScheduleForm(model, parameters);
  const id = await store.write(createSchedule, values);
  model.schedules.push({
    id,
    values,
    rules: [toRule(values)],
    pauses: [],
    skippedDates: new Set(),
  });
}

async function editSchedule({ store, model }, schedule, parameters) {
  const values = parseScheduleForm(model, parameters);
  await store.write(updateSchedule, { id: schedule.id, ...values });
  if (!model.completions.some(({ scheduleId }) => scheduleId === schedule.id)) {
    Object.assign(schedule, { values, rules: [toRule(values)] });
    return;
  }
  if (JSON.stringify(toRule(values)) !== JSON.stringify(toRule(schedule.values))) {
    schedule.rules.push(toRule(values, model.today));
  }
  schedule.values = { ...values, startDate: schedule.values.startDate };
}

async function removeSchedule({ store, model }, schedule) {
  await store.write(deleteSchedule, schedule.id);
  model.schedules = model.schedules.filter((item) => item !== schedule);
}

async function pauseSchedule({ store, model }, schedule, { daysAgo, returnOffset }) {
  const startDate = shiftDate(model.today, -daysAgo);
  const endDate = returnOffset === null ? null : shiftDate(model.today, returnOffset);
  await store.write(pauseSchedules, { scheduleIds: [schedule.id], startDate, endDate });
  schedule.pauses.push({ startDate, endDate });
}

async function resumeSchedule({ store, model }, schedule) {
  await store.write(resumeSchedules, { scheduleIds: [schedule.id] });
  for (const pause of schedule.pauses.filter((item) => coversDate(item, model.today))) {
    pause.endDate = model.today;
  }
}

async function toggleSkip({ store, model }, schedule, { daysAgo }) {
  const date = shiftDate(model.today, -daysAgo);
  const status = getStatus(model, schedule, date);
  if (status === 'skipped') {
    await store.write(deleteSkip, { scheduleId: schedule.id, date });
    schedule.skippedDates.delete(date);
  } else if (status === 'due' || status === 'missed') {
    await store.write(createSkip, { scheduleId: schedule.id, date });
    schedule.skippedDates.add(date);
  }
}

async function completeSchedule({ store, model }, schedule, { daysAgo, minutes }) {
  const date = shiftDate(model.today, -daysAgo);
  if (['due', 'missed', 'skipped'].includes(getStatus(model, schedule, date))) {
    const variables = { schedule: { id: schedule.id, ...schedule.values }, date, minutes };
    const id = await store.write(completeOccurrence, { ...variables, note: null });
    model.completions.push({ id, scheduleId: schedule.id, date, minutes });
    schedule.skippedDates.delete(date);
  }
}

async function addQuickLog({ store, model }, { title, category, text, daysAgo, minutes }) {
  const date = shiftDate(model.today, -daysAgo);
  const form = { title, category, note: text, occurrenceDate: date, minutes: String(minutes) };
  const values = v.parse(createCompletionFormSchema(model.today), form);
  const id = await store.write(createCompletion, values);
  model.completions.push({ id, scheduleId: null, date, minutes });
}

async function undoCompletion({ store, model }, { index }) {
  const completion = pickItem([...model.completions].reverse(), index);
  if (completion) {
    await store.write(deleteCompletion, completion.id);
    model.completions = model.completions.filter((item) => item !== completion);
  }
}

async function writeJournal({ store, model }, { daysAgo, field, text }) {
  const date = shiftDate(model.today, -daysAgo);
  const values = v.parse(journalFormSchema, { ...getJournalFormValues(null), [field]: text });
  await store.write(saveJournalEntry, { date, ...values });
  if (/[^\s\0]/.test(text)) {
    model.writtenDates.add(date);
  } else {
    model.writtenDates.delete(date);
  }
}

async function removeJournalEntry({ store, model }, { daysAgo }) {
  const date = shiftDate(model.today, -daysAgo);
  await store.write(deleteJournalEntry, date);
  model.writtenDates.delete(date);
}

async function addGoal({ store, model }, { title, category, targetType, minutes }) {
  const form = { title, category, targetType, targetValue: String(minutes) };
  const month = model.today.slice(0, 7);
  await store.write(createGoal, { month, ...v.parse(goalFormSchema, form) });
}

async function moveGoal({ store }, { index, progress }) {
  const goal = pickItem(await store.listRows('goals'), index);
  if (goal) {
    await store.write(saveGoalProgress, { goal, progress });
  }
}

async function removeGoal({ store }, { index }) {
  const goal = pickItem(await store.listRows('goals'), index);
  if (goal) {
    await store.write(deleteGoal, goal);
  }
}

async function changeSettings({ store, model }, { settings }) {
  await store.write(updateSettings, settings);
  Object.assign(model, settings);
}

function changeDay({ store, model }, { dayCount }) {
  model.today = shiftDate(model.today, dayCount);
  store.today = model.today;
}

/** Completes everything for `dayCount` days, which builds streaks longer than one look-back. */
async function trainDaily(state, { dayCount, minutes }) {
  for (let dayIndex = 0; dayIndex < dayCount; dayIndex += 1) {
    for (const schedule of state.model.schedules) {
      await completeSchedule(state, schedule, { daysAgo: 0, minutes });
    }
    await writeJournal(state, { daysAgo: 0, field: 'highlights', text: 'Trained' });
    changeDay(state, { dayCount: 1 });
  }
}

export const ACTIONS = {
  addSchedule,
  editSchedule: withSchedule(editSchedule),
  removeSchedule: withSchedule(removeSchedule),
  pauseSchedule: withSchedule(pauseSchedule),
  resumeSchedule: withSchedule(resumeSchedule),
  toggleSkip: withSchedule(toggleSkip),
  completeSchedule: withSchedule(completeSchedule),
  addQuickLog,
  undoCompletion,
  writeJournal,
  removeJournalEntry,
  addGoal,
  moveGoal,
  removeGoal,
  changeSettings,
  changeDay,
  trainDaily,
};
