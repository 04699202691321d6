import { screen } from '@testing-library/react-native';

import { createUser, waitUntilSettled } from './renderApp';

// Each action finds its control as a screen reader would, and waits until the app has responded.

export async function pressControl(role, name) {
  await createUser().press(screen.getByRole(role, { name }));
  await waitUntilSettled();
}

export function pressButton(name) {
  return pressControl('button', name);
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
