import { screen } from '@testing-library/react-native';

import { openTab } from '../support/playerActions';
import { renderApp } from '../support/renderApp';

describe('check 1: opening a fresh install', () => {
  beforeEach(() => renderApp());

  test('shows "No sessions today"', () => {
    expect(screen.getByRole('heading', { name: 'No sessions today' })).toBeOnTheScreen();
  });

  test('shows the empty state in Stats', async () => {
    await openTab('Stats');

    expect(screen.getByText('Log a session to see stats.')).toBeOnTheScreen();
  });
});
