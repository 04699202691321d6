import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DateTimePicker } from '../../src/services/dateTimePicker/DateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const isAndroid = Platform.OS === 'android';
const onConfirm = jest.fn();
const onDismiss = jest.fn();

function buildPicker(props) {
  return (
    <DateTimePicker
      mode="date"
      title="Start date"
      value="2027-03-10"
      onConfirm={onConfirm}
      onDismiss={onDismiss}
      {...props}
    />
  );
}

function getNativeOptions() {
  return (isAndroid ? DateTimePickerAndroid.open : NativeDateTimePicker).mock.lastCall[0];
}

function selectInstant(instant) {
  act(() => getNativeOptions().onValueChange({ nativeEvent: {} }, instant));
}

function confirmInstant(instant) {
  selectInstant(instant);
  if (!isAndroid) {
    fireEvent.press(screen.getByRole('button', { name: 'Done' }));
  }
}

function cancelPicker() {
  if (isAndroid) {
    getNativeOptions().onDismiss();
  } else {
    fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));
  }
}

beforeEach(() => jest.clearAllMocks());

test('opens a date at local noon', () => {
  render(buildPicker());

  expect(getNativeOptions()).toMatchObject({ mode: 'date', value: new Date(2027, 2, 10, 12) });
});

test('confirms the local date when the UTC date differs', () => {
  render(buildPicker());

  confirmInstant(new Date(2027, 2, 14, 23, 30));

  expect(onConfirm.mock.calls).toEqual([['2027-03-14']]);
});

test('opens a time at its local hours and minutes', () => {
  render(buildPicker({ mode: 'time', value: '02:30' }));

  expect(getNativeOptions()).toMatchObject({ mode: 'time', value: new Date(2001, 0, 15, 2, 30) });
});

test('confirms a time as HH:mm', () => {
  render(buildPicker({ mode: 'time', value: '17:00' }));

  confirmInstant(new Date(2027, 2, 10, 7, 5));

  expect(onConfirm.mock.calls).toEqual([['07:05']]);
});

test('dismisses without confirming on cancel', () => {
  render(buildPicker());

  cancelPicker();

  expect(onDismiss).toHaveBeenCalledTimes(1);
  expect(onConfirm).not.toHaveBeenCalled();
});

test('calls the latest onConfirm after a rerender', () => {
  const latestOnConfirm = jest.fn();
  render(buildPicker());
  screen.rerender(buildPicker({ onConfirm: latestOnConfirm }));

  confirmInstant(new Date(2027, 2, 11, 12));

  expect(latestOnConfirm).toHaveBeenCalledWith('2027-03-11');
});

describe('bounds', () => {
  const BOUNDS = { minimumDate: '2027-03-03', maximumDate: '2027-03-10' };

  test('include the whole first and last day', () => {
    render(buildPicker(BOUNDS));

    expect(getNativeOptions()).toMatchObject({
      minimumDate: new Date(2027, 2, 3, 0, 0),
      maximumDate: new Date(2027, 2, 10, 23, 59),
    });
  });

  test.each([
    ['2027-03-01', new Date(2027, 2, 3, 12)],
    ['2027-03-20', new Date(2027, 2, 10, 12)],
  ])('clamp the initial value %s', (value, expectedInstant) => {
    render(buildPicker({ ...BOUNDS, value }));

    expect(getNativeOptions().value).toEqual(expectedInstant);
  });

  test('clamp the confirmed date', () => {
    render(buildPicker(BOUNDS));

    confirmInstant(new Date(2027, 2, 11, 12));

    expect(onConfirm).toHaveBeenCalledWith('2027-03-10');
  });

  test('collapse to maximumDate when inverted', () => {
    render(buildPicker({ ...BOUNDS, minimumDate: '2027-03-12' }));

    expect(getNativeOptions().minimumDate).toEqual(new Date(2027, 2, 10, 0, 0));
  });
});

if (isAndroid) {
  describe('Android dialog', () => {
    test('opens once when callback identities change', () => {
      render(buildPicker());

      screen.rerender(buildPicker({ onConfirm: jest.fn(), onDismiss: jest.fn() }));

      expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
    });

    test('starts the week on weekStart', () => {
      render(buildPicker({ weekStart: 0 }));

      expect(getNativeOptions().firstDayOfWeek).toBe(0);
    });

    test('uses the 24-hour clock when is24Hour is set', () => {
      render(buildPicker({ mode: 'time', value: '17:00', is24Hour: true }));

      expect(getNativeOptions().is24Hour).toBe(true);
    });

    test('dismisses when the dialog fails to open', () => {
      render(buildPicker());

      getNativeOptions().onError(new Error('No activity'));

      expect(onDismiss).toHaveBeenCalledTimes(1);
    });

    test('closes on unmount', () => {
      render(buildPicker());

      screen.unmount();

      expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
    });

    test('reports nothing after unmount', () => {
      render(buildPicker());
      screen.unmount();

      cancelPicker();

      expect(onDismiss).not.toHaveBeenCalled();
    });
  });
} else {
  describe('iOS panel', () => {
    test('shows the title', () => {
      render(buildPicker());

      expect(screen.getByRole('header', { name: 'Start date' })).toBeOnTheScreen();
    });

    test.each([
      ['date', '2027-03-10', 'inline'],
      ['time', '17:00', 'spinner'],
    ])('shows the %s %s in a dark %s picker', (mode, value, display) => {
      render(buildPicker({ mode, value }));

      expect(getNativeOptions()).toMatchObject({ display, themeVariant: 'dark' });
    });

    test('does not confirm a selection before Done', () => {
      render(buildPicker());

      selectInstant(new Date(2027, 2, 11, 12));

      expect(onConfirm).not.toHaveBeenCalled();
    });

    test('confirms the initial value when nothing was selected', () => {
      render(buildPicker());

      fireEvent.press(screen.getByRole('button', { name: 'Done' }));

      expect(onConfirm).toHaveBeenCalledWith('2027-03-10');
    });
  });
}
