import { screen } from '@testing-library/react-native';

import { buildJournalEntry } from '../../support/builders';
import {
  fillField,
  openTab,
  pickValue,
  pressButton,
  selectOption,
} from '../../support/playerActions';
import { renderApp, resumeApp } from '../../support/renderApp';

const HIGHLIGHTS = 'Highlights and wins';
const LATE_NIGHT_BUTTON = 'Up late? Write for yesterday';

const yesterdayEntry = buildJournalEntry({ date: '2027-03-01', highlights: 'Clean first touch' });
const todayEntry = buildJournalEntry({ date: '2027-03-02', highlights: 'Scored twice' });

async function openEditor(options) {
  const app = await renderApp({ now: '2027-03-02T19:00', ...options });
  await openTab('Journal');
  await pressButton('Write entry');
  return app;
}

describe('saving', () => {
  test('starts a new entry with mood and energy at 3', async () => {
    await openEditor();

    expect(screen.getByRole('radio', { name: 'Mood: Okay' })).toBeChecked();
    expect(screen.getByRole('radio', { name: 'Energy: Steady' })).toBeChecked();
  });

  test('stores both ratings and all four text fields', async () => {
    await openEditor();
    await selectOption('Mood: Great');
    await selectOption('Energy: Low');
    await fillField(HIGHLIGHTS, '  Tir/été, "A" ⚽ ');
    await fillField('Areas to improve', 'Heading');
    await fillField('Gratitude', 'Coach Ana');
    await fillField('Goals for tomorrow', 'Stretch');

    await pressButton('Save entry');
    await pressButton('Write entry');

    expect(screen.getByRole('radio', { name: 'Mood: Great' })).toBeChecked();
    expect(screen.getByRole('radio', { name: 'Energy: Low' })).toBeChecked();
    expect(screen.getByLabelText(HIGHLIGHTS)).toHaveDisplayValue('Tir/été, "A" ⚽');
    expect(screen.getByLabelText('Areas to improve')).toHaveDisplayValue('Heading');
    expect(screen.getByLabelText('Gratitude')).toHaveDisplayValue('Coach Ana');
    expect(screen.getByLabelText('Goals for tomorrow')).toHaveDisplayValue('Stretch');
  });

  test("edits today's entry instead of adding a second one", async () => {
    await openEditor({ journalEntries: [todayEntry] });

    await fillField(HIGHLIGHTS, 'Scored three');
    await pressButton('Save entry');

    expect(screen.getByText('1 entry')).toBeOnTheScreen();
    expect(screen.getByText('Scored three')).toBeOnTheScreen();
    expect(screen.queryByText('Finish your draft')).not.toBeOnTheScreen();
  });

  test('stores an entry with only whitespace, and says that it does not count', async () => {
    await openEditor({ journalEntries: [yesterdayEntry] });
    await fillField(HIGHLIGHTS, ' \n ');
    expect(screen.getByText(/^Write in at least one box/)).toBeOnTheScreen();

    await pressButton('Save entry');
    expect(
      screen.getByText("Mood only, so it doesn't count towards your streak"),
    ).toBeOnTheScreen();

    await openTab('Today');
    expect(screen.getByLabelText('Writing streak: 1')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Write today' })).toBeOnTheScreen();
  });

  test('adds no session', async () => {
    await openEditor();
    await fillField(HIGHLIGHTS, 'Scored twice');

    await pressButton('Save entry');
    await openTab('Stats');

    expect(screen.getByText('Log a session to see stats.')).toBeOnTheScreen();
  });

  test('uses the opening date after midnight has passed', async () => {
    await openEditor({ now: '2027-03-01T23:58' });
    await fillField(HIGHLIGHTS, 'Scored twice');
    await resumeApp('2027-03-02T00:03');

    await pressButton('Save entry');

    expect(screen.getByRole('button', { name: 'Yesterday' })).toHaveTextContent(/Scored twice/);
  });

  test('keeps the text when the write fails', async () => {
    const { faults } = await openEditor();
    await fillField(HIGHLIGHTS, 'Scored twice');

    faults.failNextWrite();
    await pressButton('Save entry');

    expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
    expect(screen.getByLabelText(HIGHLIGHTS)).toHaveDisplayValue('Scored twice');
  });
});

describe('the 2,000-character limit', () => {
  test('shows a counter from 1,800 characters', async () => {
    await openEditor();
    await fillField(HIGHLIGHTS, 'a'.repeat(1799));
    expect(screen.queryByText(/\/ 2,000/)).not.toBeOnTheScreen();

    await fillField(HIGHLIGHTS, 'a'.repeat(1800));

    expect(screen.getByText('1,800 / 2,000')).toBeOnTheScreen();
  });

  test('refuses 2,001 characters without cutting the text', async () => {
    await openEditor();
    await fillField(HIGHLIGHTS, 'a'.repeat(2001));

    await pressButton('Save entry');

    expect(screen.getByText('Keep it to 2,000 characters or fewer')).toBeOnTheScreen();
    expect(screen.getByText('2,001 / 2,000')).toBeOnTheScreen();
  });
});

describe('a draft', () => {
  let app;

  beforeEach(async () => {
    app = await openEditor();
    await fillField(HIGHLIGHTS, 'Half a thought');
  });

  test('survives a restart', async () => {
    await app.restartApp();
    await openTab('Journal');
    await pressButton('Finish your draft');

    expect(screen.getByLabelText(HIGHLIGHTS)).toHaveDisplayValue('Half a thought');
  });

  test('never counts as an entry', async () => {
    await app.restartApp();

    expect(screen.getByRole('button', { name: 'Write today' })).toBeOnTheScreen();
    expect(screen.getByText('No streak')).toBeOnTheScreen();
  });

  test('stays open on "Keep editing"', async () => {
    await pressButton('Close');
    await pressButton('Keep editing');

    expect(screen.getByLabelText(HIGHLIGHTS)).toHaveDisplayValue('Half a thought');
  });

  test('is deleted on "Discard"', async () => {
    await pressButton('Close');
    await pressButton('Discard');
    await pressButton('Write entry');

    expect(screen.getByLabelText(HIGHLIGHTS)).toHaveDisplayValue('');
  });

  test('is deleted when its text is removed again', async () => {
    await fillField(HIGHLIGHTS, '');
    await pressButton('Close');

    expect(screen.getByText('Your first entry starts your streak.')).toBeOnTheScreen();
    expect(screen.queryByText('Finish your draft')).not.toBeOnTheScreen();
  });
});

describe('the date', () => {
  test('cannot be in the future', async () => {
    await openEditor();

    await pressButton('Entry date: Today, Mar 2');
    await fillField('Picker value', '2027-03-03');

    expect(screen.getByRole('button', { name: 'Done' })).toBeDisabled();
  });

  test('takes the typed text along to a date without an entry', async () => {
    await openEditor();
    await fillField(HIGHLIGHTS, 'Cup final');

    await pickValue('Entry date', '2026-06-01');
    await pressButton('Save entry');

    expect(screen.getByRole('button', { name: 'Mon, Jun 1, 2026' })).toHaveTextContent(/Cup final/);
    expect(screen.queryByText('Finish your draft')).not.toBeOnTheScreen();
  });

  test('loads an existing entry and keeps the typed text on its own date', async () => {
    await openEditor({ journalEntries: [yesterdayEntry] });
    await fillField(HIGHLIGHTS, 'Scored twice');

    await pickValue('Entry date', '2027-03-01');
    expect(screen.getByLabelText(HIGHLIGHTS)).toHaveDisplayValue('Clean first touch');
    expect(screen.getByText('Your text for today is kept as a draft')).toBeOnTheScreen();

    await pickValue('Entry date', '2027-03-02');
    expect(screen.getByLabelText(HIGHLIGHTS)).toHaveDisplayValue('Scored twice');
  });

  test('keeps the typed text on screen when the new date cannot be read', async () => {
    const { faults } = await openEditor();
    await fillField(HIGHLIGHTS, 'Scored twice');

    faults.setReadsFailing(true);
    await pickValue('Entry date', '2027-03-01');

    expect(screen.getByLabelText('Entry date: Today, Mar 2')).toBeOnTheScreen();
    expect(screen.getByLabelText(HIGHLIGHTS)).toHaveDisplayValue('Scored twice');
  });

  test('switches to an unwritten yesterday with one tap before 04:00', async () => {
    await openEditor({ now: '2027-03-02T03:59' });

    await pressButton(LATE_NIGHT_BUTTON);

    expect(screen.getByLabelText('Entry date: Yesterday, Mar 1')).toBeOnTheScreen();
  });

  test('keeps that offer for an editor that was opened before 04:00', async () => {
    await openEditor({ now: '2027-03-02T03:59' });

    await resumeApp('2027-03-02T04:01');
    await fillField(HIGHLIGHTS, 'Late kick-off');

    expect(screen.getByRole('button', { name: LATE_NIGHT_BUTTON })).toBeOnTheScreen();
  });

  test.each([
    ['from 04:00', { now: '2027-03-02T04:00' }],
    ['when yesterday is written', { now: '2027-03-02T00:30', journalEntries: [yesterdayEntry] }],
  ])('makes no such offer %s', async (_description, options) => {
    await openEditor(options);

    expect(screen.queryByRole('button', { name: LATE_NIGHT_BUTTON })).not.toBeOnTheScreen();
  });
});

describe('deleting', () => {
  test('removes the entry and its draft after confirmation', async () => {
    await openEditor({ journalEntries: [todayEntry] });
    await fillField('Gratitude', 'Coach Ana');

    await pressButton('Delete entry');
    await pressButton('Delete');

    expect(screen.getByText('Your first entry starts your streak.')).toBeOnTheScreen();
    expect(screen.queryByText('Finish your draft')).not.toBeOnTheScreen();
  });

  test('keeps the entry on "Cancel"', async () => {
    await openEditor({ journalEntries: [todayEntry] });

    await pressButton('Delete entry');
    await pressButton('Cancel');
    await pressButton('Close');

    expect(screen.getByText('Scored twice')).toBeOnTheScreen();
  });
});

test('the editor recovers from a failed read through "Try again"', async () => {
  const { faults } = await renderApp({ journalEntries: [yesterdayEntry] });
  faults.setReadsFailing(true);
  await pressButton('Written');

  faults.setReadsFailing(false);
  await pressButton('Try again');

  expect(screen.getByLabelText(HIGHLIGHTS)).toHaveDisplayValue('Clean first touch');
});

test('keeps typed text as a draft when the player chooses that on closing', async () => {
  await openEditor();
  await fillField(HIGHLIGHTS, 'Scored twice');

  await pressButton('Close');
  await pressButton('Keep as a draft');
  await pressButton(/Finish your draft/);

  expect(screen.getByLabelText(HIGHLIGHTS)).toHaveDisplayValue('Scored twice');
});

test('says where typed text went when it moves to a blank date', async () => {
  await openEditor();
  await fillField(HIGHLIGHTS, 'Scored twice');

  await pickValue('Entry date', '2027-02-26');

  expect(screen.getByText('Your text moved to Fri, Feb 26')).toBeOnTheScreen();
});
