import { fillField, pickValue, pressButton } from './playerActions';

/** Starts on the Journal tab. Without `date`, the entry is today's. */
export async function writeEntry(highlights, date) {
  await pressButton('Write entry');
  if (date) {
    await pickValue('Entry date', date);
  }
  await fillField('Highlights and wins', highlights);
  await pressButton('Save entry');
}
