import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { DAY_ROW_MARGIN, DayCircle } from '../../components/DayCircle';
import { Field, FieldError } from '../../components/forms/Field';
import { SegmentedControl } from '../../components/forms/SegmentedControl';
import { Hint } from '../../components/Hint';
import { Touchable } from '../../components/Touchable';
import { useSettings } from '../../features/settings/settingsHooks';
import { DAYS_PER_WEEK, listDays, listWeekdays } from '../../lib/calendarDate';
import { WEEKDAY_NAMES } from '../../lib/formatDate';
import { toggleItem } from '../../lib/toggleItem';
import { spacing } from '../../theme/tokens';

const SHORTEST_MONTH_LENGTH = 28;
const MONTH_DAYS = listDays(1, 31);
const RECURRENCE_OPTIONS = [
  { value: 'daily', label: 'Daily' },
  { value: 'weekly', label: 'Weekly' },
  { value: 'monthly', label: 'Monthly' },
];

function DayOption({ text, isSelected, ...props }) {
  return (
    <Touchable aria-checked={isSelected} style={styles.option} {...props}>
      <DayCircle text={text} isSelected={isSelected} />
    </Touchable>
  );
}

function WeekdayPicker({ control }) {
  const { weekStart } = useSettings();
  const { field, fieldState } = useController({ control, name: 'weekdays' });
  return (
    <>
      <View role="group" aria-label="Days of the week" style={styles.grid}>
        {listWeekdays(weekStart).map((weekday) => (
          <DayOption
            key={weekday}
            role="checkbox"
            aria-label={WEEKDAY_NAMES[weekday]}
            text={WEEKDAY_NAMES[weekday][0]}
            isSelected={field.value.includes(weekday)}
            onPress={() => field.onChange(toggleItem(field.value, weekday).sort())}
          />
        ))}
      </View>
      <FieldError error={fieldState.error} />
    </>
  );
}

function MonthDayPicker({ control }) {
  const { field } = useController({ control, name: 'monthDay' });
  return (
    <>
      <View role="radiogroup" aria-label="Day of the month" style={styles.grid}>
        {MONTH_DAYS.map((monthDay) => (
          <DayOption
            key={monthDay}
            role="radio"
            aria-label={`Day ${monthDay}`}
            text={monthDay}
            isSelected={field.value === monthDay}
            onPress={() => field.onChange(monthDay)}
          />
        ))}
      </View>
      {field.value > SHORTEST_MONTH_LENGTH && (
        <Hint>In a shorter month, it falls on the last day.</Hint>
      )}
    </>
  );
}

export function RecurrenceFields({ control }) {
  const { field } = useController({ control, name: 'recurrence' });
  return (
    <Field label="Repeats">
      <SegmentedControl
        label="Repeats"
        options={RECURRENCE_OPTIONS}
        value={field.value}
        onChange={field.onChange}
      />
      {field.value === 'weekly' && <WeekdayPicker control={control} />}
      {field.value === 'monthly' && <MonthDayPicker control={control} />}
    </Field>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginHorizontal: DAY_ROW_MARGIN,
    marginTop: spacing.xs,
  },
  option: {
    // Rounded down, because a rounding error in the sum would wrap the seventh column.
    width: `${Math.floor(10_000 / DAYS_PER_WEEK) / 100}%`,
    alignItems: 'center',
    padding: 2,
  },
});
