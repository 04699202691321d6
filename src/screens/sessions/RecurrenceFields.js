import { memo } from 'react';
import { useController } from 'react-hook-form';

import { DayButton, DayCircle, DayGrid } from '../../components/DayGrid';
import { Field, FieldError } from '../../components/forms/Field';
import { SegmentedControl } from '../../components/forms/SegmentedControl';
import { Hint } from '../../components/Hint';
import { useSettings } from '../../features/settings/settingsHooks';
import { listDays, listWeekdays } from '../../lib/calendarDate';
import { WEEKDAY_NAMES } from '../../lib/formatDate';
import { toggleItem } from '../../lib/toggleItem';

const SHORTEST_MONTH_LENGTH = 28;
const MONTH_DAYS = listDays(1, 31);
const RECURRENCE_OPTIONS = [
  { value: 'daily', label: 'Daily' },
  { value: 'weekly', label: 'Weekly' },
  { value: 'monthly', label: 'Monthly' },
];

function DayOption({ text, isSelected, ...props }) {
  return (
    <DayButton aria-checked={isSelected} {...props}>
      <DayCircle text={text} isSelected={isSelected} />
    </DayButton>
  );
}

function WeekdayPicker({ control }) {
  const { weekStart } = useSettings();
  const { field, fieldState } = useController({ control, name: 'weekdays' });
  return (
    <>
      <DayGrid role="group" aria-label="Days of the week">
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
      </DayGrid>
      <FieldError error={fieldState.error} />
    </>
  );
}

function MonthDayPicker({ control }) {
  const { field } = useController({ control, name: 'monthDay' });
  return (
    <>
      <DayGrid role="radiogroup" aria-label="Day of the month">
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
      </DayGrid>
      {field.value > SHORTEST_MONTH_LENGTH && (
        <Hint>In a shorter month, it falls on the last day.</Hint>
      )}
    </>
  );
}

export const RecurrenceFields = memo(function RecurrenceFields({ control }) {
  // `weekdays` is validated again, or its error would outlast the hidden picker.
  const { field } = useController({ control, name: 'recurrence', rules: { deps: 'weekdays' } });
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
});
