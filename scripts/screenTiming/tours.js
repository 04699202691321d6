// A tour starts and ends on Today. `timeTap(name, performTap, content)` records one measurement.

const matchLabel = (prefix) => ({ selector: `[aria-label^="${prefix}"]` });
const matchText = (text) => ({ selector: '[dir="auto"]:not(textarea)', text });

const SESSION_CARD_NAME = /Current streak/;

export async function visitScreens(app, timeTap) {
  const timeTab = (name, content) => timeTap(`${name} tab`, () => app.openTab(name), content);
  const timeButton = (name, buttonName, content) =>
    timeTap(name, () => app.pressButton(buttonName), content);

  await timeButton('Completion sheet', /^Complete /, matchLabel('More minutes'));
  await app.pressButton('Close');
  await timeButton('Quick log', 'Quick log', matchText('Recent'));
  await app.pressButton('Close');
  await timeButton('Settings', 'Settings', matchLabel('Completion sound'));
  await timeButton('Erase sheet', 'Erase all data', matchLabel('Erase everything'));
  await app.pressButton('Close');
  await timeButton('Restore', 'Restore from a backup', matchLabel('Choose a backup file'));
  await app.pressButton('Back');
  await app.pressButton('Back');

  await timeTab('Sessions', matchLabel('Take a break'));
  await timeButton('Take a break', 'Take a break', matchLabel('Start break'));
  await app.pressButton('Close');
  await timeButton('Session detail', SESSION_CARD_NAME, matchLabel('Total minutes'));
  await timeButton('Session editor', 'Edit session', matchLabel('Save session'));
  await app.pressButton('Close');
  await app.pressButton('Back');

  await timeTab('Journal', matchLabel('Mood: '));
  await timeButton('Journal editor', 'Write entry', matchLabel('Save entry'));
  await app.pressButton('Close');

  await timeTab('Goals', matchLabel('Overall completion'));
  await timeButton('Goal editor', 'Add goal', matchLabel('Save goal'));
  await app.pressButton('Close');

  await timeTab('Stats', matchLabel('Total sessions'));
  await timeTap('Stats by month', () => app.pressRadio('Month'), matchText('29–31'));
  await app.pressRadio('Week');
  await timeButton('Share sheet', 'Share with a coach', matchLabel('Share PDF report'));
  await app.pressButton('Close');
  await timeButton('History', 'History', matchText('Yesterday'));
  await app.pressButton('Back');

  await timeTab('Today', matchLabel('Last seven days'));
}

/** A save is timed until the screen behind its form shows `uniqueText`, which it wrote. */
export async function saveRecords(app, timeTap, uniqueText) {
  const timeSave = (name, buttonName, content = matchText(uniqueText)) =>
    timeTap(name, () => app.pressButton(buttonName), content);

  await app.pressButton(/^Complete /);
  await timeSave('Save a completion', 'Save', { selector: '[aria-label$=", done"]' });
  await app.pressButton(/, done$/);
  await timeSave('Undo a completion', 'Undo completion', matchLabel('0 of '));

  await app.pressButton('Quick log');
  await app.fillField('Title', uniqueText);
  await timeSave('Save a quick log', 'Save');

  await app.openTab('Sessions');
  await app.pressButton(SESSION_CARD_NAME);
  await app.pressButton('Edit session');
  await app.fillField('Title', uniqueText);
  await timeSave('Save a session', 'Save session');
  await app.pressButton('Back');

  await app.openTab('Journal');
  await app.pressButton('Write entry');
  await app.fillField('Highlights and wins', uniqueText);
  await timeSave('Save a journal entry', 'Save entry');

  await app.openTab('Goals');
  await app.pressButton(/^Edit /);
  await app.fillField('Title', uniqueText);
  await timeSave('Save a goal', 'Save goal');

  await app.openTab('Today');
}
