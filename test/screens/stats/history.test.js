import { screen } from '@testing-library/react-native';

import { listDates } from '../../../src/lib/calendarDate';
import { buildCompletion, buildCompletions, buildSchedule } from '../../support/builders';
import { fillField, openTab, pressButton, selectOption } from '../../support/playerActions';
import { renderApp } from '../../support/renderApp';
import { scrollListToEnd } from '../../support/scrollListToEnd';

const now = '2027-03-20T08:00';
const completions = [
  buildCompletion({ title: 'Wall passes', occurrenceDate: '2027-03-01', minutes: 300 }),
  buildCompletion({
    title: 'Sprints',
    category: 'physical',
    occurrenceDate: '2027-03-19',
    note: 'Windy',
  }),
];

async function openHistory(options) {
  const app = await renderApp({ now, completions, ...options });
  await openTab('Stats');
  await pressButton('History');
  return app;
}

test('lists completions newest first, under their dates and with their notes', async () => {
  await openHistory();

  const texts = screen.getAllByText(/^(Yesterday|Sprints|Windy|Mon, Mar 1|Wall passes)$/);
  expect(texts.map(({ children }) => children.join(''))).toEqual([
    'Yesterday',
    'Sprints',
    'Windy',
    'Mon, Mar 1',
    'Wall passes',
  ]);
});

test('loads the next page at the end of the first', async () => {
  await openHistory({
    completions: listDates('2027-01-01', '2027-01-31').map((occurrenceDate) =>
      buildCompletion({ occurrenceDate }),
    ),
  });
  expect(screen.queryByText('Fri, Jan 1')).not.toBeOnTheScreen();

  await scrollListToEnd(30);

  expect(screen.getByText('Fri, Jan 1')).toBeOnTheScreen();
});

test('filters by category', async () => {
  await openHistory();

  await selectOption('Physical');

  expect(screen.getByText('Sprints')).toBeOnTheScreen();
  expect(screen.queryByText('Wall passes')).not.toBeOnTheScreen();
});

test('names a category that has nothing logged', async () => {
  await openHistory();

  await selectOption('Reflection');

  expect(screen.getByText('Nothing in Reflection yet')).toBeOnTheScreen();
});

test('corrects a mistyped 300 that is over 7 days old, without a sound', async () => {
  const { soundPlayer } = await openHistory();

  await pressButton('Wall passes');
  await fillField('Minutes', '30');
  await pressButton('Save');
  expect(screen.getByText('30 min · Ball Skills')).toBeOnTheScreen();

  await pressButton('Back');
  expect(screen.getByLabelText('Total minutes: 60')).toBeOnTheScreen();
  expect(soundPlayer.playCompletionSound).not.toHaveBeenCalled();
});

test('edits a completion of a deleted schedule', async () => {
  const schedule = buildSchedule();
  await renderApp({
    now,
    schedules: [schedule],
    completions: buildCompletions(schedule, ['2027-03-19']),
  });
  await pressButton('Juggling');
  await pressButton('Edit session');
  await pressButton('Delete session');
  await pressButton('Delete');
  await openTab('Stats');
  await pressButton('History');

  await pressButton('Juggling');
  await fillField('Minutes', '45');
  await pressButton('Save');

  expect(screen.getByText('45 min · Ball Skills')).toBeOnTheScreen();
});

test('deletes a completion over 7 days old after a warning', async () => {
  await openHistory();
  await pressButton('Wall passes');

  await pressButton('Delete logged session');
  expect(
    screen.getByText("It's more than 7 days old, so you won't be able to log it again."),
  ).toBeOnTheScreen();
  await pressButton('Delete');

  expect(screen.getByText('Sprints')).toBeOnTheScreen();
  expect(screen.queryByText('Wall passes')).not.toBeOnTheScreen();
});

test('returns Stats to its empty state when the only completion is deleted', async () => {
  await openHistory({ completions: [completions[1]] });
  await pressButton('Sprints');

  await pressButton('Delete logged session');
  await pressButton('Delete');
  expect(screen.getByText('Nothing logged yet')).toBeOnTheScreen();

  await pressButton('Back');
  expect(screen.getByText('Log a session to see stats.')).toBeOnTheScreen();
});

test('recovers from a failed read through "Try again"', async () => {
  const { faults } = await openHistory();
  faults.setReadsFailing(true);
  await selectOption('Physical');

  faults.setReadsFailing(false);
  await pressButton('Try again');

  expect(screen.getByText('Sprints')).toBeOnTheScreen();
});
