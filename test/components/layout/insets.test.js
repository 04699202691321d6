import { fireEvent, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { buildSchedule } from '../../support/builders';
import { pressButton } from '../../support/playerActions';
import { renderApp } from '../../support/renderApp';

const INSETS = { top: 59, right: 0, bottom: 34, left: 0 };

/** Returns the innermost native view around `element` whose props satisfy `isMatch`. */
function findContainer(element, isMatch) {
  const { parent } = element;
  if (!parent) {
    return null;
  }
  return typeof parent.type === 'string' && isMatch(parent.props)
    ? parent
    : findContainer(parent, isMatch);
}

function getContainerStyle(element, styleName) {
  const hasStyle = ({ style }) => StyleSheet.flatten(style)?.[styleName] > INSETS.bottom;
  return StyleSheet.flatten(findContainer(element, hasStyle).props.style)[styleName];
}

beforeEach(async () => {
  useSafeAreaInsets.mockReturnValue(INSETS);
  await renderApp({ schedules: [buildSchedule({ title: 'Juggling' })] });
});

test('starts a screen below the status bar', () => {
  const heading = screen.getByRole('heading', { name: 'Today' });

  expect(getContainerStyle(heading, 'paddingTop')).toBe(59);
});

test("keeps a sheet's last button above the home bar", async () => {
  await pressButton('Complete Juggling');
  const button = screen.getByRole('button', { name: 'Skip this day' });

  expect(getContainerStyle(button, 'paddingBottom')).toBe(50);
});

describe('an editor', () => {
  beforeEach(() => pressButton('Quick log'));

  test('keeps Save above the home bar', () => {
    const button = screen.getByRole('button', { name: 'Save' });

    expect(getContainerStyle(button, 'paddingBottom')).toBe(46);
  });

  test('scrolls the focused field clear of the keyboard and of Save', () => {
    const footer = findContainer(
      screen.getByRole('button', { name: 'Save' }),
      (props) => props.offset,
    );

    fireEvent(footer, 'layout', { nativeEvent: { layout: { height: 110 } } });

    const scrollView = findContainer(screen.getByLabelText('Note'), (props) => props.bottomOffset);
    expect(scrollView.props).toMatchObject({
      bottomOffset: 92,
      keyboardShouldPersistTaps: 'handled',
    });
  });
});
