import { loadOccurrence } from '../../../src/features/occurrences/occurrenceQueries';
import { parseReminderId } from '../../../src/features/reminders/reminderId';
import { getStaleReminderMessage } from '../../../src/features/reminders/staleReminder';
import { buildCompletions, buildPause, buildSchedule } from '../../support/builders';
import { createTestStore } from '../../support/createTestStore';

const JUGGLING = buildSchedule({ id: 'juggling' });

/** Returns the message for a tap on the reminder of March 1, by default on March 2. */
async function loadMessage(options) {
  const store = await createTestStore({ today: '2027-03-02', schedules: [JUGGLING], ...options });
  const target = parseReminderId('session:juggling:2027-03-01');
  return getStaleReminderMessage(await store.read(loadOccurrence, target), store.today);
}

test.each([
  ['session:juggling:2027-03-01', { scheduleId: 'juggling', date: '2027-03-01' }],
  ['journal:2027-03-01', { scheduleId: null, date: '2027-03-01' }],
])('the id %s names its occurrence', (id, expected) => {
  expect(parseReminderId(id)).toEqual(expected);
});

test.each([
  ['the next day', {}],
  ['7 days later', { today: '2027-03-08' }],
  ['after completing it', { completions: buildCompletions(JUGGLING, ['2027-03-01']) }],
])('a reminder tapped %s is not stale', async (_, options) => {
  expect(await loadMessage(options)).toBeNull();
});

test.each([
  ['That session was deleted', { schedules: [] }],
  ['That reminder is more than 7 days old', { today: '2027-03-09' }],
  ['You can log Juggling on the day', { today: '2027-02-28' }],
  [
    'You skipped Juggling that day',
    { scheduleSkips: [{ scheduleId: 'juggling', date: '2027-03-01' }] },
  ],
  ['Juggling is paused for that day', { schedulePauses: [buildPause(JUGGLING, '2027-03-01')] }],
  [
    'Juggling is no longer planned for that day',
    { schedules: [{ ...JUGGLING, startDate: '2027-03-05' }] },
  ],
])('a stale reminder says "%s"', async (expected, options) => {
  expect(await loadMessage(options)).toBe(expected);
});
