import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { fillField, pressButton } from './playerActions';

/** Reads the native prop, because toBeChecked() does not recognize Android's switch. */
export function isSwitchOn(label) {
  const { props } = screen.getByLabelText(label);
  return Platform.OS === 'android' ? props.on : props.value;
}

/** Starts on Settings. */
export async function submitErase(confirmation) {
  await pressButton('Erase all data');
  await fillField('Type ERASE', confirmation);
  await pressButton('Erase everything');
}
