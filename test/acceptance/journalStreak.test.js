import { screen } from '@testing-library/react-native';

import { writeEntry } from '../support/journalActions';
import { openTab } from '../support/playerActions';
import { renderApp } from '../support/renderApp';

describe('check 7: journal streak', () => {
  beforeEach(async () => {
    await renderApp({ now: '2027-03-02T19:00' });
    await openTab('Journal');
    await writeEntry('Scored from a corner');
  });

  test('is 2 after entries for today and, through the date picker, yesterday', async () => {
    await writeEntry('Clean first touch', '2027-03-01');

    expect(screen.getByLabelText('Current streak: 2')).toBeOnTheScreen();
  });

  test('does not count an entry whose text fields are all empty', async () => {
    await writeEntry('', '2027-03-01');

    expect(screen.getByText('2 entries')).toBeOnTheScreen();
    expect(screen.getByLabelText('Current streak: 1')).toBeOnTheScreen();
  });
});
