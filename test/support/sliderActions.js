import { fireEvent, screen } from '@testing-library/react-native';

import { waitUntilSettled } from './renderApp';

export function getSlider(label) {
  return screen.getByRole('adjustable', { name: label });
}

/** The native control that receives touches. Screen readers see only its wrapper. */
export function getNativeSlider(label) {
  return screen.getByTestId(`slider-${label}`, { includeHiddenElements: true });
}

/** Touches the thumb and moves it through `values` without releasing it. */
export function moveSlider(label, values) {
  fireEvent(getNativeSlider(label), 'slidingStart');
  values.forEach((value) => fireEvent(getNativeSlider(label), 'valueChange', value));
}

/** Moves the thumb through `values` and releases it on the last one. */
export async function dragSlider(label, ...values) {
  moveSlider(label, values);
  fireEvent(getNativeSlider(label), 'slidingComplete', values.at(-1));
  await waitUntilSettled();
}

/** `actionName` is the screen reader's "increment" or "decrement". */
export async function adjustSlider(label, actionName) {
  fireEvent(getSlider(label), 'accessibilityAction', { nativeEvent: { actionName } });
  await waitUntilSettled();
}
