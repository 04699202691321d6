import { Platform } from 'react-native';
import { toLocalDate, toLocalInstant, toLocalTime } from '../../lib/calendarDate';
import { AndroidPickerDialog } from './AndroidPickerDialog';
import { IosPickerPanel } from './IosPickerPanel';

// A time needs a date to become an instant. This date has no daylight saving transition.
const TIME_PICKER_DATE = '2001-01-15';

const NativePicker = Platform.OS === 'android' ? AndroidPickerDialog : IosPickerPanel;

/** When the bounds are inverted, `maximumDate` takes precedence. */
function clampDate(date, minimumDate, maximumDate) {
  const raisedDate = minimumDate && date < minimumDate ? minimumDate : date;
  return maximumDate && raisedDate > maximumDate ? maximumDate : raisedDate;
}

function DatePicker({ title, value, minimumDate, maximumDate, weekStart, onConfirm, onDismiss }) {
  const clampToBounds = (date) => clampDate(date, minimumDate, maximumDate);

  return (
    <NativePicker
      mode="date"
      title={title}
      initialInstant={toLocalInstant(clampToBounds(value))}
      // The library throws when its minimum is after its maximum, so the minimum is clamped too.
      minimumInstant={minimumDate ? toLocalInstant(clampToBounds(minimumDate), '00:00') : undefined}
      maximumInstant={maximumDate ? toLocalInstant(maximumDate, '23:59') : undefined}
      weekStart={weekStart}
      onConfirm={(instant) => onConfirm(clampToBounds(toLocalDate(instant)))}
      onDismiss={onDismiss}
    />
  );
}

function TimePicker({ title, value, is24Hour, onConfirm, onDismiss }) {
  return (
    <NativePicker
      mode="time"
      title={title}
      initialInstant={toLocalInstant(TIME_PICKER_DATE, value)}
      is24Hour={is24Hour}
      onConfirm={(instant) => onConfirm(toLocalTime(instant))}
      onDismiss={onDismiss}
    />
  );
}

/**
 * Shows the platform's picker for as long as it is mounted. `value` and the argument of
 * `onConfirm` are 'YYYY-MM-DD' in 'date' mode and 'HH:mm' in 'time' mode. iOS ignores `is24Hour`
 * and `weekStart` and follows the device's settings; Android ignores `title`.
 */
export function DateTimePicker({ mode, ...pickerProps }) {
  return mode === 'date' ? <DatePicker {...pickerProps} /> : <TimePicker {...pickerProps} />;
}
