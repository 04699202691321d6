import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';

// Uses the imperative API: the library's component reopens whenever a callback's identity changes.
export function AndroidPickerDialog({
  mode,
  initialInstant,
  minimumInstant,
  maximumInstant,
  is24Hour,
  weekStart,
  onConfirm,
  onDismiss,
}) {
  const [initialOptions] = useState({
    mode,
    value: initialInstant,
    minimumDate: minimumInstant,
    maximumDate: maximumInstant,
    is24Hour,
    firstDayOfWeek: weekStart,
  });
  const reportResult = useEffectEvent((instant) => (instant ? onConfirm(instant) : onDismiss()));

  useEffect(() => {
    let isOpen = true;

    function handleClose(instant) {
      if (isOpen) {
        isOpen = false;
        reportResult(instant);
      }
    }

    DateTimePickerAndroid.open({
      ...initialOptions,
      onValueChange: (event, instant) => handleClose(instant),
      onDismiss: () => handleClose(null),
      onError: () => handleClose(null),
    });

    return () => {
      if (isOpen) {
        isOpen = false;
        DateTimePickerAndroid.dismiss(initialOptions.mode);
      }
    };
  }, [initialOptions]);

  return null;
}
