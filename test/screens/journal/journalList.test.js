import { screen } from '@testing-library/react-native';

import { listDates } from '../../../src/lib/calendarDate';
import { buildJournalEntry } from '../../support/builders';
import { writeEntry } from '../../support/journalActions';
import { fillField, openTab, pressButton, selectOption } from '../../support/playerActions';
import { renderApp, resumeApp } from '../../support/renderApp';
import { scrollListToEnd } from '../../support/scrollListToEnd';

async function openJournal(options) {
  const app = await renderApp({ now: '2027-03-04T08:00', ...options });
  await openTab('Journal');
  return app;
}

function buildEntries(firstDate, lastDate) {
  return listDates(firstDate, lastDate).map((date) =>
    buildJournalEntry({ date, highlights: `Notes of ${date}` }),
  );
}

describe('the list', () => {
  test("when empty, leads to today's entry", async () => {
    await openJournal();
    expect(screen.getByText('Your first entry starts your streak.')).toBeOnTheScreen();

    await pressButton('Write today');

    expect(screen.getByLabelText('Entry date: Today, Mar 4')).toBeOnTheScreen();
  });

  test('shows entries newest first, grouped by month', async () => {
    await openJournal({ journalEntries: buildEntries('2027-02-28', '2027-03-02') });

    const texts = screen.getAllByText(/ 2027$|^Notes/).map(({ children }) => children.join(''));
    expect(texts).toEqual([
      'March 2027',
      'Notes of 2027-03-02',
      'Notes of 2027-03-01',
      'February 2027',
      'Notes of 2027-02-28',
    ]);
  });

  test("shows an entry's date, mood and energy", async () => {
    await openJournal({ journalEntries: [buildJournalEntry({ mood: 5, energy: 2 })] });

    expect(screen.getByText('Mon, Mar 1')).toBeOnTheScreen();
    expect(screen.getByLabelText('Mood: Great')).toHaveTextContent('😄');
    expect(screen.getByLabelText('Energy: 2 of 5')).toBeOnTheScreen();
  });

  test('shows the streak until a whole day passes unwritten', async () => {
    await openJournal({ journalEntries: buildEntries('2027-03-01', '2027-03-03') });
    expect(screen.getByLabelText('Current streak: 3')).toBeOnTheScreen();

    await resumeApp('2027-03-05T08:00');

    expect(screen.getByLabelText('Current streak: 0')).toBeOnTheScreen();
    expect(screen.getByLabelText('Longest streak: 3')).toBeOnTheScreen();
  });

  test('loads the next page at the end of the first', async () => {
    await openJournal({ journalEntries: buildEntries('2027-01-01', '2027-01-31') });
    expect(screen.queryByText('Notes of 2027-01-01')).not.toBeOnTheScreen();

    await scrollListToEnd(30);

    expect(screen.getByText('Notes of 2027-01-01')).toBeOnTheScreen();
  });

  test('still loads the next page after a save on another screen', async () => {
    await openJournal({ journalEntries: buildEntries('2027-01-01', '2027-01-31') });
    await openTab('Today');
    await pressButton('Settings');
    await selectOption('Sunday');
    await pressButton('Back');
    await openTab('Journal');

    await scrollListToEnd(30);

    expect(screen.getByText('Notes of 2027-01-01')).toBeOnTheScreen();
  });

  test('recovers from a failed read through "Try again"', async () => {
    const { faults } = await renderApp({ journalEntries: [buildJournalEntry()] });
    faults.setReadsFailing(true);
    await openTab('Journal');

    faults.setReadsFailing(false);
    await pressButton('Try again');

    expect(screen.getByText('Clean first touch')).toBeOnTheScreen();
  });
});

describe('search', () => {
  beforeEach(() =>
    openJournal({
      journalEntries: [
        buildJournalEntry({ date: '2027-03-01', highlights: 'Gave 100% in sprints' }),
        buildJournalEntry({
          date: '2027-03-02',
          highlights: '1000 touches',
          gratitude: 'Coach Ana',
        }),
      ],
    }),
  );

  test('finds text in a later field, in any letter case', async () => {
    await fillField('Search your entries', ' coach ');

    expect(screen.getByText(/Coach Ana/)).toBeOnTheScreen();
    expect(screen.queryByText('Mon, Mar 1')).not.toBeOnTheScreen();
  });

  test('treats % as an ordinary character', async () => {
    await fillField('Search your entries', '100%');

    expect(screen.getByText('Mon, Mar 1')).toBeOnTheScreen();
    expect(screen.queryByText('Tue, Mar 2')).not.toBeOnTheScreen();
  });

  test('says that nothing matches until it is cleared', async () => {
    await fillField('Search your entries', `_'"`);
    expect(screen.getByText('No entries match')).toBeOnTheScreen();

    await pressButton('Clear search');

    expect(screen.getByText('Mon, Mar 1')).toBeOnTheScreen();
  });
});

describe('the journal on Today', () => {
  test('changes from "Write today" to "Written" and extends the streak', async () => {
    await renderApp({ now: '2027-03-02T19:00', journalEntries: [buildJournalEntry()] });

    await pressButton('Write today');
    await fillField('Gratitude', 'A lift from Dad');
    await pressButton('Save entry');

    expect(screen.getByRole('button', { name: 'Written' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Writing streak: 2')).toBeOnTheScreen();
  });

  test("shows yesterday's goals for tomorrow", async () => {
    const entry = buildJournalEntry({ tomorrowGoals: 'Scan before receiving' });
    await renderApp({ now: '2027-03-02T08:00', journalEntries: [entry] });

    expect(screen.getByText('Your goal for today: Scan before receiving')).toBeOnTheScreen();
  });
});

describe('the journal reminder', () => {
  const settings = { journalReminderOn: true };

  test('moves to tomorrow once today is written', async () => {
    const { notifier } = await openJournal({ settings });
    expect(notifier.getState().pendingReminders[0].fireDate).toEqual(new Date('2027-03-04T20:00'));

    await writeEntry('Clean first touch');

    expect(notifier.getState().pendingReminders[0].fireDate).toEqual(new Date('2027-03-05T20:00'));
  });

  test('opens the editor on its own date when it is tapped the next day', async () => {
    const { notifier, tapReminder } = await renderApp({ settings });
    const [{ id }] = notifier.getState().pendingReminders;
    await resumeApp('2027-03-02T07:00');

    await tapReminder(id);

    expect(screen.getByLabelText('Entry date: Yesterday, Mar 1')).toBeOnTheScreen();
  });

  test('leaves an entry that is being written open when it is tapped', async () => {
    const { tapReminder } = await openJournal({ settings, journalEntries: [buildJournalEntry()] });
    await pressButton('Mon, Mar 1');
    await fillField('Gratitude', 'Coach Ana');

    await tapReminder('journal:2027-03-04');

    expect(screen.getByLabelText('Entry date: Mon, Mar 1')).toBeOnTheScreen();
    expect(screen.getByLabelText('Gratitude')).toHaveDisplayValue('Coach Ana');
  });
});
