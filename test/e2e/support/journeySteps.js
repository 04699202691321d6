export const EMPTY_MONDAY = { scenario: 'empty', now: '2027-03-01T12:00' };

/** Ends on Sessions. */
export async function addJugglingSession(app) {
  await app.openTab('Sessions');
  await app.pressButton('Add session');
  await app.fillField('Title', 'Juggling');
  await app.pressRadio('Ball Skills');
  await app.fillField('Minutes', '20');
  await app.pressRadio('Weekly');
  await app.pressCheckbox('Monday');
  await app.pressCheckbox('Thursday');
  await app.pressSwitch('Reminder');
  await app.pickValue('Reminder time', '17:00');
  await app.pressButton('Save session');
}

export async function addQuickLog(app, { title, category, minutes, note = '' }) {
  await app.openTab('Today');
  await app.pressButton('Quick log');
  await app.fillField('Title', title);
  await app.pressRadio(category);
  await app.fillField('Minutes', String(minutes));
  await app.fillField('Note', note);
  await app.pressButton('Save');
}

export async function eraseAllData(app) {
  await app.pressButton('Erase all data');
  await app.fillField('Type ERASE', 'erase');
  await app.pressButton('Erase everything');
}
