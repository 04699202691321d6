import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Keyboard, ScrollView } from 'react-native';

import { buildSchedule } from '../support/builders';
import { fillField, longPressButton, pressButton } from '../support/playerActions';
import { renderApp, waitUntilSettled } from '../support/renderApp';

beforeEach(async () => {
  await renderApp({ schedules: [buildSchedule({ title: 'Juggling' })] });
});

test('a sheet dismisses the keyboard as it opens', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();

  await pressButton('Complete Juggling');

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

test('a sheet hides a toast that would cover its buttons', async () => {
  await longPressButton('Complete Juggling');

  await pressButton('Juggling, done');

  expect(screen.queryByText('Juggling: 20 min logged')).not.toBeOnTheScreen();
});

describe('with the completion sheet open', () => {
  beforeEach(() => pressButton('Complete Juggling'));

  test('the focused note scrolls into view', async () => {
    ScrollView.prototype.scrollToEnd.mockClear();

    fireEvent(screen.getByLabelText('Note'), 'focus', { nativeEvent: { target: 1 } });
    await waitUntilSettled();

    expect(ScrollView.prototype.scrollToEnd).toHaveBeenCalledTimes(1);
  });

  test('a dialog dismisses the keyboard as it opens', async () => {
    await fillField('Note', 'Left foot only');
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();

    await pressButton('Close');

    expect(dismissKeyboard).toHaveBeenCalledTimes(1);
  });

  test('a field error is announced to screen readers', async () => {
    await fillField('Minutes', '0');

    await pressButton('Save');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Enter whole minutes from 1 to 600',
    );
  });
});
