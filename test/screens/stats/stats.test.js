import { screen } from '@testing-library/react-native';

import {
  buildCompletion,
  buildCompletions,
  buildJournalEntry,
  buildSchedule,
} from '../../support/builders';
import { fillField, openTab, pressButton, selectOption } from '../../support/playerActions';
import { renderApp, resumeApp } from '../../support/renderApp';

async function openStats(options) {
  const app = await renderApp({ now: '2027-03-10T08:00', ...options });
  await openTab('Stats');
  return app;
}

function buildQuickLogs(minutesByDate) {
  return Object.entries(minutesByDate).map(([occurrenceDate, minutes]) =>
    buildCompletion({ occurrenceDate, minutes }),
  );
}

function listLabels(pattern) {
  return screen.getAllByLabelText(pattern).map(({ props }) => props['aria-label']);
}

describe('the totals', () => {
  test('replace the empty state after a quick log', async () => {
    await openStats();

    await pressButton('Quick log');
    await fillField('Title', 'Pickup game');
    await pressButton('Save');

    expect(screen.getByLabelText('Total sessions: 1')).toBeOnTheScreen();
  });

  test('cover all time, with both streaks', async () => {
    await openStats({
      completions: buildQuickLogs({ '2025-06-01': 600, '2025-06-02': 600, '2027-03-09': 5 }),
    });

    expect(listLabels(/^Total|streak:/)).toEqual([
      'Total sessions: 3',
      'Total minutes: 1,205',
      'Current streak: 1',
      'Longest streak: 2',
    ]);
  });

  test('recover from a failed read through "Try again"', async () => {
    const { faults } = await renderApp({ completions: [buildCompletion()] });
    faults.setReadsFailing(true);
    await openTab('Stats');

    faults.setReadsFailing(false);
    await pressButton('Try again');

    expect(screen.getByLabelText('Total minutes: 30')).toBeOnTheScreen();
  });
});

describe('the period', () => {
  const completions = buildQuickLogs({ '2027-03-07': 30, '2027-03-08': 20 });

  test('is the current week from Monday, with no next one', async () => {
    await openStats({ completions });

    expect(screen.getByRole('heading', { name: 'Mar 8 – 14' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Monday, March 8: 20 minutes')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Next week' })).toBeDisabled();
  });

  test('steps back as far as the first session, and forward again', async () => {
    await openStats({ completions });

    await pressButton('Previous week');
    expect(screen.getByText('30 min · 1 session')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Previous week' })).toBeDisabled();

    await pressButton('Next week');
    expect(screen.getByText('20 min · 1 session')).toBeOnTheScreen();
  });

  test('follows a change of the week start to Sunday', async () => {
    await openStats({ completions });
    await openTab('Today');
    await pressButton('Settings');

    await selectOption('Sunday');
    await pressButton('Back');
    await openTab('Stats');

    expect(screen.getByRole('heading', { name: 'Mar 7 – 13' })).toBeOnTheScreen();
    expect(screen.getByText('50 min · 2 sessions')).toBeOnTheScreen();
  });

  test('moves to the new week at midnight', async () => {
    await openStats({ now: '2027-03-14T23:58', completions });

    await resumeApp('2027-03-15T00:01');

    expect(screen.getByRole('heading', { name: 'Mar 15 – 21' })).toBeOnTheScreen();
  });

  test("clips a month's weeks to the month", async () => {
    await openStats({
      now: '2027-05-31T08:00',
      completions: buildQuickLogs({ '2027-04-30': 99, '2027-05-01': 10, '2027-05-31': 1 }),
    });

    await selectOption('Month');

    expect(listLabels(/^(Monday, )?May .*minutes?$/)).toEqual([
      'May 1 – 2: 10 minutes',
      'May 3 – 9: 0 minutes',
      'May 10 – 16: 0 minutes',
      'May 17 – 23: 0 minutes',
      'May 24 – 30: 0 minutes',
      'Monday, May 31: 1 minute',
    ]);
  });

  test('counts planned sessions without skipped days or quick logs', async () => {
    const schedule = buildSchedule();
    await openStats({
      now: '2027-03-05T08:00',
      schedules: [schedule],
      scheduleSkips: [{ scheduleId: schedule.id, date: '2027-03-03' }],
      completions: [...buildCompletions(schedule, ['2027-03-01', '2027-03-02']), buildCompletion()],
    });

    expect(screen.getByText('70 min · 3 sessions · 2 of 4 planned')).toBeOnTheScreen();
  });
});

describe('the change from the previous period', () => {
  const completions = buildQuickLogs({
    '2027-02-28': 200,
    '2027-03-01': 40,
    '2027-03-06': 60,
    '2027-03-08': 50,
  });

  test('compares a week in progress with the same elapsed days', async () => {
    await openStats({ completions });

    expect(screen.getByText('+25% on this point last week')).toBeOnTheScreen();
  });

  test('compares a finished week with the whole week before', async () => {
    await openStats({ completions });

    await pressButton('Previous week');

    expect(screen.getByText('−50% on the week before')).toBeOnTheScreen();
  });

  test('is not shown after 0 minutes', async () => {
    await openStats({ completions: buildQuickLogs({ '2027-03-08': 50 }) });

    expect(screen.getByText('50 min · 1 session')).toBeOnTheScreen();
    expect(screen.queryByText(/%/)).not.toBeOnTheScreen();
  });
});

describe('the category table', () => {
  const completions = [
    buildCompletion({ category: 'physical', occurrenceDate: '2027-01-05', minutes: 45 }),
    buildCompletion({ category: 'physical', occurrenceDate: '2027-03-09', minutes: 15 }),
  ];

  test('has all seven rows for the selected period', async () => {
    await openStats({ completions });

    expect(listLabels(/: \d+ sessions?, /)).toEqual([
      'Physical: 1 session, 15 minutes',
      'Team Practice: 0 sessions, 0 minutes',
      'Development Plan: 0 sessions, 0 minutes',
      'Ball Skills: 0 sessions, 0 minutes',
      'My Game Video: 0 sessions, 0 minutes',
      'Pro Matches: 0 sessions, 0 minutes',
      'Reflection: 0 sessions, 0 minutes',
    ]);
  });

  test('switches to all time, with a retry after a failed read', async () => {
    const { faults } = await openStats({ completions });
    faults.setReadsFailing(true);
    await selectOption('All time');

    faults.setReadsFailing(false);
    await pressButton('Try again');

    expect(screen.getByLabelText('Physical: 2 sessions, 60 minutes')).toBeOnTheScreen();
  });
});

describe('the insights', () => {
  const completions = buildQuickLogs({
    '2026-03-10': 90,
    '2027-02-01': 80,
    '2027-02-22': 70,
    '2027-03-01': 60,
    '2027-03-02': 50,
  });

  test('summarize the past 365 days in the heatmap', async () => {
    await openStats({ completions });

    expect(
      screen.getByLabelText('Minutes per day over the past year: 4 training days · 260 min'),
    ).toBeOnTheScreen();
  });

  test('give a week without an entry no rating', async () => {
    const journalEntries = [
      buildJournalEntry({ date: '2027-02-22', mood: 4, energy: 2 }),
      buildJournalEntry({ date: '2027-02-23', mood: 5, energy: 2 }),
      buildJournalEntry({ date: '2027-03-08', mood: 1, energy: 3 }),
    ];
    await openStats({ completions, journalEntries });

    expect(screen.getByLabelText(/^Week of Dec 21, 2026/)).toHaveProp(
      'aria-label',
      expect.stringContaining(
        'Week of Feb 22: 70 minutes, mood 4.5, energy 2.0. ' +
          'Week of Mar 1: 110 minutes, no journal entry. ' +
          'Week of Mar 8: 0 minutes, mood 1.0, energy 3.0.',
      ),
    );
  });

  test('point to the journal while there are no ratings', async () => {
    await openStats({ completions });

    expect(screen.getByText(/^Write in your journal to see/)).toBeOnTheScreen();
  });

  test('list the personal bests', async () => {
    await openStats({ completions });

    expect(listLabels(/^(Longest session|Biggest)/)).toEqual([
      'Longest session: 90 minutes, Pickup game · Mar 10, 2026',
      'Biggest week: 110 minutes, Mar 1 – 7',
      'Biggest month: 150 minutes, February 2027',
    ]);
  });
});
