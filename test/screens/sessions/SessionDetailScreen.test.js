import { fireEvent, screen } from '@testing-library/react-native';

import { buildCompletions, buildSchedule } from '../../support/builders';
import { doublePressButton, pressButton } from '../../support/playerActions';
import { advanceTime, renderApp, resumeApp, waitUntilSettled } from '../../support/renderApp';

const juggling = buildSchedule({ title: 'Juggling' });
let app;

beforeEach(async () => {
  app = await renderApp({
    now: '2027-03-10T08:00',
    schedules: [juggling],
    completions: buildCompletions(juggling, ['2027-03-01', '2027-03-09']),
  });
  await pressButton('Juggling');
});

test('logs a day 7 days back', async () => {
  await pressButton('Wednesday, March 3: missed');
  await pressButton('Save');

  expect(screen.getByLabelText('Wednesday, March 3: done')).toBeOnTheScreen();
  expect(screen.getByLabelText('Total minutes: 60')).toBeOnTheScreen();
});

test('skips a day 7 days back', async () => {
  await pressButton('Wednesday, March 3: missed');
  await pressButton('Skip this day');

  expect(screen.getByLabelText('Wednesday, March 3: skipped')).toBeOnTheScreen();
});

test('offers neither logging nor skipping 8 days back', async () => {
  await pressButton('Tuesday, March 2: missed');

  expect(screen.getByText(/logged or skipped up to 7 days back/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Save|Skip/ })).not.toBeOnTheScreen();
});

test('disables a future day', () => {
  expect(screen.getByRole('button', { name: 'Thursday, March 11: upcoming' })).toBeDisabled();
});

test('removes a completion older than 7 days after a warning', async () => {
  await pressButton('Monday, March 1: done');
  await pressButton('Undo completion');
  expect(screen.getByText(/you won't be able to log it again/)).toBeOnTheScreen();

  await pressButton('Remove');

  expect(screen.getByLabelText('Monday, March 1: missed')).toBeOnTheScreen();
});

test('keeps the streak through a pause', async () => {
  await pressButton('Pause');

  await resumeApp('2027-03-12T08:00');

  expect(screen.getByLabelText('Thursday, March 11: paused')).toBeOnTheScreen();
  expect(screen.getByLabelText('Current streak: 1')).toBeOnTheScreen();
});

test('leaves today due after a pause and a resume on one day', async () => {
  await pressButton('Pause');

  await pressButton('Resume');

  expect(screen.getByLabelText('Wednesday, March 10: due')).toBeOnTheScreen();
});

test('resumes with one press after a double tap on Pause', async () => {
  await doublePressButton('Pause');

  await pressButton('Resume');

  expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
});

test('reports a day that cannot be read', async () => {
  app.faults.setReadsFailing(true);

  await pressButton('Wednesday, March 3: missed');

  expect(screen.getByText("Couldn't open that session, try again")).toBeOnTheScreen();
});

test('shows a completion on Today after going back', async () => {
  await pressButton('Wednesday, March 10: due');
  await pressButton('Save');

  await pressButton('Back');

  expect(screen.getByRole('button', { name: 'Juggling, done' })).toBeOnTheScreen();
});

test('stays paused when a double tap lands on the Resume button that replaces Pause', async () => {
  fireEvent.press(screen.getByRole('button', { name: 'Pause' }));
  await advanceTime(150);

  fireEvent.press(screen.getByRole('button', { name: 'Resume' }));
  await waitUntilSettled();

  expect(screen.getByRole('button', { name: 'Resume' })).toBeOnTheScreen();
});
