import { fireEvent, screen } from '@testing-library/react-native';

import { createUser, waitUntilSettled } from './renderApp';

// Each action finds its control as a screen reader would, and waits until the app has responded.

export async function pressControl(role, name) {
  await createUser().press(screen.getByRole(role, { name }));
  await waitUntilSettled();
}

export function pressButton(name) {
  return pressControl('button', name);
}

export async function longPressButton(name) {
  await createUser().longPress(screen.getByRole('button', { name }));
  await waitUntilSettled();
}

/** The second press arrives before the work of the first one has started. */
export async function doublePressButton(name) {
  const button = screen.getByRole('button', { name });
  fireEvent.press(button);
  fireEvent.press(button);
  await waitUntilSettled();
}

export async function setSwitch(name, isOn) {
  // By label, because Testing Library's role queries do not recognize Android's native switch.
  fireEvent(screen.getByLabelText(name), 'valueChange', isOn);
  await waitUntilSettled();
}

export function selectOption(name) {
  return pressControl('radio', name);
}

export async function openTab(name) {
  // By label, because React Navigation gives a tab the role "button" on iOS and "tab" on Android.
  await createUser().press(screen.getByLabelText(name));
  await waitUntilSettled();
}

/** Replaces the text of the field labelled `label`. */
export async function fillField(label, text) {
  await createUser().paste(screen.getByLabelText(label), text);
  await waitUntilSettled();
}

/** Opens the date or time picker whose button is labelled `label`, and confirms `value`. */
export async function pickValue(label, value) {
  await pressButton(new RegExp(`^${label}:`));
  await fillField('Picker value', value);
  await pressButton('Done');
}

/** Opens Session detail from the Sessions tab. */
export async function openSession(title) {
  await openTab('Sessions');
  await pressButton(title);
}
