import { buildReportHtml } from '../../../src/features/reports/reportHtml';
import { loadReport } from '../../../src/features/reports/reportQueries';
import { getPeriod } from '../../../src/features/stats/periods';
import {
  buildCompletion,
  buildCompletions,
  buildGoal,
  buildSchedule,
} from '../../support/builders';
import { createTestDatabase } from '../../support/createTestDatabase';

/** Renders the week or month that contains `date`. */
async function renderHtml(records, options = {}) {
  const { unit = 'week', date = '2027-03-01', today = '2027-04-10', includeNotes } = options;
  const { connection } = await createTestDatabase(records);
  const period = getPeriod(unit, date, 1);
  const report = await loadReport(connection, { period, today, weekStart: 1 });
  return buildReportHtml(report, { includeNotes });
}

async function renderText(records, options) {
  const html = await renderHtml(records, options);
  return html.replace(/<[^>]+>/g, ' ').replace(/\s+/g, ' ');
}

function renderNote(note) {
  return renderHtml({ completions: [buildCompletion({ note })] }, { includeNotes: true });
}

describe('page', () => {
  test('has no script and no external resource', async () => {
    const html = await renderHtml({ completions: [buildCompletion()], goals: [buildGoal()] });

    expect(html).not.toMatch(/<script|src=|href=|@import|url\((?!#)/);
  });

  test('names the period in the header', async () => {
    expect(await renderText({})).toContain('Weekly training report March 1 – 7, 2027');
  });

  test('states the last covered date of a period in progress', async () => {
    const text = await renderText({}, { today: '2027-03-03' });

    expect(text).toContain('So far, through March 3, 2027');
  });
});

describe('totals', () => {
  const completions = [buildCompletion({ minutes: 90 }), buildCompletion({ minutes: 40 })];

  test('shows the session count and the mean duration', async () => {
    expect(await renderText({ completions })).toContain('Sessions 2 65 min on average');
  });

  test('shows the minutes and their equivalent in hours', async () => {
    expect(await renderText({ completions })).toContain('Minutes 130 2 h 10 min in total');
  });

  test('counts a date with two sessions as one training day', async () => {
    expect(await renderText({ completions })).toContain('Days trained 1 out of 7 days');
  });

  test('counts only the elapsed days of a period in progress', async () => {
    const text = await renderText({ completions }, { today: '2027-03-01' });

    expect(text).toContain('Days trained 1 out of 1 day so far');
  });

  test('extends the elapsed days to a completion dated after today', async () => {
    const records = {
      completions: [buildCompletion(), buildCompletion({ occurrenceDate: '2027-03-02' })],
    };

    const text = await renderText(records, { today: '2027-03-01' });

    expect(text).toContain('Days trained 2 out of 2 days so far');
  });

  test('shows done against planned occurrences', async () => {
    const schedule = buildSchedule();
    const records = {
      schedules: [schedule],
      completions: buildCompletions(schedule, ['2027-03-01', '2027-03-02']),
    };

    expect(await renderText(records)).toContain('Planned sessions 2 of 7 done 29%');
  });

  test('lists the sessions and minutes of a category', async () => {
    expect(await renderText({ completions })).toContain('Ball Skills 2 130');
  });
});

describe('chart', () => {
  const records = { completions: [buildCompletion()] };

  test('has a text equivalent that omits upcoming days', async () => {
    const html = await renderHtml(records, { today: '2027-03-02' });

    expect(html).toContain('aria-label="Mon 1: 30 minutes, Tue 2: 0 minutes"');
  });

  test('labels the bars of a month with their date ranges', async () => {
    const text = await renderText(records, { unit: 'month' });

    expect(text).toContain('30 Mar 1–7 0 Mar 8–14 0 Mar 15–21 0 Mar 22–28 0 Mar 29–31');
  });
});

describe('goals', () => {
  test('shows the logged amount and the progress of a goal', async () => {
    const text = await renderText({
      completions: [buildCompletion()],
      goals: [buildGoal({ title: 'Touch', progress: 45, targetType: 'minutes', targetValue: 300 })],
    });

    expect(text).toContain('Touch Ball Skills · 30 of 300 minutes logged 45%');
  });

  test('has a section for each month of a week that spans two', async () => {
    const goals = [buildGoal(), buildGoal({ month: '2027-04' })];

    const text = await renderText({ goals }, { date: '2027-04-01' });

    expect(text.match(/Goals for \w+/g)).toEqual(['Goals for March', 'Goals for April']);
  });

  test('escapes markup in a goal title', async () => {
    const html = await renderHtml({ goals: [buildGoal({ title: '<b>x</b>' })] });

    expect(html).toContain('&lt;b&gt;x&lt;/b&gt;');
  });
});

describe('sessions', () => {
  test('shows the date, title, category and minutes of a session', async () => {
    const text = await renderText({ completions: [buildCompletion()] });

    expect(text).toContain('Mon, Mar 1 Pickup game Ball Skills 30 min');
  });

  test('uses the singular for one session', async () => {
    expect(await renderText({ completions: [buildCompletion()] })).toContain('1 session · 30 min');
  });

  test('escapes markup in a session title', async () => {
    const html = await renderHtml({ completions: [buildCompletion({ title: '<b>x</b>' })] });

    expect(html).toContain('&lt;b&gt;x&lt;/b&gt;');
  });

  test('omits notes without includeNotes', async () => {
    const records = { completions: [buildCompletion({ note: 'Knee hurt' })] };

    expect(await renderHtml(records, { includeNotes: false })).not.toContain('Knee hurt');
  });

  test('keeps the line breaks of a note with includeNotes', async () => {
    expect(await renderNote('Left foot\nRight foot')).toContain('Left foot<br>Right foot');
  });

  test('escapes markup in a note', async () => {
    expect(await renderNote('<i>a</i> & b')).toContain('&lt;i&gt;a&lt;/i&gt; &amp; b');
  });

  test('joins the lines of a note that has more than 20', async () => {
    expect(await renderNote(`${'rep\n'.repeat(20)}rest`)).toContain('rep / rep / rest');
  });
});

describe('empty period', () => {
  test.each([
    'Nothing was planned',
    'No minutes logged',
    'No goals set for March.',
    'No sessions logged this week.',
  ])('says "%s"', async (expectedText) => {
    expect(await renderText({})).toContain(expectedText);
  });

  test('has no invalid value in its text or geometry', async () => {
    expect(await renderHtml({})).not.toMatch(/NaN|Infinity|undefined|null/);
  });
});
