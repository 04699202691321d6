import { screen } from '@testing-library/react-native';

import { buildCompletion } from '../../support/builders';
import {
  doublePressButton,
  fillField,
  openTab,
  pickValue,
  pressButton,
  selectOption,
} from '../../support/playerActions';
import { pressBackButton, renderApp } from '../../support/renderApp';

const NOW = '2027-03-10T08:00';

describe('a new quick log', () => {
  let app;

  beforeEach(async () => {
    app = await renderApp({ now: NOW });
    await pressButton('Quick log');
  });

  test('appears in its day, with the sound', async () => {
    await fillField('Title', 'Hill runs');
    await selectOption('Physical');
    await fillField('Minutes', '50');
    await pressButton('Save');

    expect(screen.getByText('50 min · Physical')).toBeOnTheScreen();
    expect(app.soundPlayer.playCompletionSound).toHaveBeenCalledTimes(1);
  });

  test('trims the title and leaves it otherwise unchanged', async () => {
    await fillField('Title', '  Tir/été, "A" ⚽ ');
    await pressButton('Save');

    expect(await app.listRows('completions')).toMatchObject([{ title: 'Tir/été, "A" ⚽' }]);
  });

  test.each([
    ['a blank title', '   ', 'Enter a title'],
    ['a title of 61 characters', 'x'.repeat(61), 'Keep it to 60 characters or fewer'],
  ])('refuses %s and keeps the input', async (_description, title, expectedError) => {
    await fillField('Title', title);
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedError);
    expect(screen.getByLabelText('Title').props.value).toBe(title);
  });

  test('accepts a date 7 days back', async () => {
    await fillField('Title', 'Hill runs');
    await pickValue('Date', '2027-03-03');
    await pressButton('Save');

    expect(screen.getByText('30 min logged for Wed, Mar 3')).toBeOnTheScreen();
  });

  test.each(['2027-03-02', '2027-03-11'])('does not offer the date %s', async (date) => {
    await pressButton('Date: Today');
    await fillField('Picker value', date);

    expect(screen.getByRole('button', { name: 'Done' })).toBeDisabled();
  });

  test('saves one row on a double tap', async () => {
    await fillField('Title', 'Hill runs');

    await doublePressButton('Save');

    expect(await app.listRows('completions')).toHaveLength(1);
  });

  test('keeps the input and stores nothing when the write fails', async () => {
    await fillField('Title', 'Hill runs');

    app.faults.failNextWrite();
    await pressButton('Save');

    expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Hill runs');
    expect(await app.listRows('completions')).toEqual([]);
  });

  test('closes without a question while nothing is entered', async () => {
    await pressButton('Close');

    expect(screen.getByText('No sessions today')).toBeOnTheScreen();
  });

  test("asks before Android's back button discards the input", async () => {
    await fillField('Title', 'Hill runs');

    await pressBackButton();

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

test("starts a quick log on the strip's selected day", async () => {
  await renderApp({ now: NOW });

  await selectOption('Monday, March 8');
  await pressButton('Quick log');

  expect(screen.getByRole('button', { name: 'Date: Mar 8' })).toBeOnTheScreen();
});

test('counts a late quick log in the month of its date', async () => {
  await renderApp({ now: '2027-04-02T08:00' });
  await pressButton('Quick log');
  await fillField('Title', 'Hill runs');
  await pickValue('Date', '2027-03-31');
  await pressButton('Save');

  await openTab('Stats');
  await selectOption('Month');
  await pressButton('Previous month');

  expect(screen.getByRole('heading', { name: 'March 2027' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Ball Skills: 1 session, 30 minutes')).toBeOnTheScreen();
});

describe('with an earlier quick log', () => {
  let app;

  beforeEach(async () => {
    const values = { title: 'Hill runs', category: 'physical', minutes: 50 };
    app = await renderApp({
      now: NOW,
      completions: [buildCompletion({ ...values, occurrenceDate: '2027-03-10' })],
    });
  });

  test('fills the title, category and minutes from a suggestion', async () => {
    await pressButton('Quick log');

    await pressButton('Hill runs');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Hill runs');
    expect(screen.getByRole('radio', { name: 'Physical' })).toBeChecked();
    expect(screen.getByLabelText('Minutes')).toHaveDisplayValue('50');
  });

  test('edits it without a sound', async () => {
    await pressButton('Hill runs');
    await fillField('Minutes', '55');
    await pressButton('Save');

    expect(screen.getByText('55 min · Physical')).toBeOnTheScreen();
    expect(app.soundPlayer.playCompletionSound).not.toHaveBeenCalled();
  });

  test('deletes it after confirmation, with unsaved edits too', async () => {
    await pressButton('Hill runs');
    await fillField('Minutes', '55');
    await pressButton('Delete logged session');
    await pressButton('Delete');

    expect(screen.getByText('No sessions today')).toBeOnTheScreen();
  });
});

describe('a completion older than 7 days', () => {
  beforeEach(async () => {
    await renderApp({
      now: '2027-03-20T08:00',
      completions: [buildCompletion({ title: 'Hill runs', occurrenceDate: '2027-03-01' })],
    });
    await openTab('Stats');
    await pressButton('History');
    await pressButton('Hill runs');
  });

  test('can be edited from History', async () => {
    await fillField('Minutes', '55');
    await pressButton('Save');

    expect(screen.getByText('55 min · Ball Skills')).toBeOnTheScreen();
  });

  test('warns before deletion that it cannot be logged again', async () => {
    await pressButton('Delete logged session');

    expect(screen.getByText(/you won't be able to log it again/)).toBeOnTheScreen();
  });
});
