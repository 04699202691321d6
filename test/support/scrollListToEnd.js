import { fireEvent, screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';

import { waitUntilSettled } from './renderApp';

const VIEWPORT = { width: 390, height: 700 };
const ROW_HEIGHT = 100;

/** Sends the events of a scroll to the end of `rowCount` rows; the test renderer has no layout. */
export async function scrollListToEnd(rowCount) {
  const [scrollView] = screen.UNSAFE_getByType(FlatList).findAllByType('RCTScrollView');
  const contentSize = { width: VIEWPORT.width, height: rowCount * ROW_HEIGHT };
  const contentOffset = { x: 0, y: contentSize.height - VIEWPORT.height };
  fireEvent(scrollView, 'layout', { nativeEvent: { layout: { x: 0, y: 0, ...VIEWPORT } } });
  fireEvent(scrollView, 'contentSizeChange', contentSize.width, contentSize.height);
  const nativeEvent = { contentOffset, contentSize, layoutMeasurement: VIEWPORT };
  // The first event renders the last rows. The list reports its end only once they are rendered.
  fireEvent.scroll(scrollView, { nativeEvent });
  await waitUntilSettled();
  fireEvent.scroll(scrollView, { nativeEvent });
  await waitUntilSettled();
}
