import { useState } from 'react';
import { Keyboard } from 'react-native';

import { useSettings } from '../../features/settings/settingsHooks';
import { useIs24Hour } from '../../hooks/useCurrentDate';
import { useServices } from '../../hooks/useServices';
import { Touchable } from '../Touchable';

/**
 * Opens the phone's date or time picker. `pickerProps` are `mode`, `value` and the date bounds.
 * `valueText` is the value as `children` show it, for screen readers.
 */
export function PickerButton({
  label,
  valueText,
  disabled,
  style,
  onChange,
  children,
  ...pickerProps
}) {
  const { DateTimePicker } = useServices();
  const { weekStart } = useSettings();
  const is24Hour = useIs24Hour();
  const [isOpen, setIsOpen] = useState(false);

  function openPicker() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function confirmValue(value) {
    setIsOpen(false);
    onChange(value);
  }

  return (
    <>
      <Touchable
        aria-label={`${label}: ${valueText}`}
        disabled={disabled}
        style={style}
        onPress={openPicker}
      >
        {children}
      </Touchable>
      {isOpen && (
        <DateTimePicker
          {...pickerProps}
          title={label}
          is24Hour={is24Hour}
          weekStart={weekStart}
          onConfirm={confirmValue}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
