import { memo } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { useCurrentDate } from '../../hooks/useCurrentDate';
import { MAX_DATE, MIN_DATE } from '../../lib/calendarDate';
import { formatShortDate, getRelativeDayName } from '../../lib/formatDate';
import { colors, radii, spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Field } from './Field';
import { PickerButton } from './PickerButton';

/** While the value is null, the field shows `placeholder` and the picker opens on `minimumDate`. */
export const DateField = memo(function DateField({
  control,
  name,
  label,
  placeholder,
  minimumDate = MIN_DATE,
  maximumDate = MAX_DATE,
  isLocked,
  style,
}) {
  const today = useCurrentDate();
  const { field, fieldState } = useController({ control, name });
  const valueText = field.value
    ? (getRelativeDayName(field.value, today) ?? formatShortDate(field.value, today))
    : placeholder;
  return (
    <Field label={label} error={fieldState.error} style={style}>
      <PickerButton
        mode="date"
        label={label}
        value={field.value ?? minimumDate}
        valueText={valueText}
        minimumDate={minimumDate}
        maximumDate={maximumDate}
        disabled={isLocked}
        style={styles.button}
        onChange={field.onChange}
      >
        <AppText color={(isLocked || !field.value) && colors.textMuted} style={styles.value}>
          {valueText}
        </AppText>
        <Icon name={isLocked ? 'lock-outline' : 'calendar-blank-outline'} size={20} />
      </PickerButton>
    </Field>
  );
});

const styles = StyleSheet.create({
  button: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: 14,
    paddingRight: spacing.sm,
    paddingVertical: spacing.md,
    borderRadius: radii.field,
    backgroundColor: colors.surfaceElevated,
  },
  value: { flexGrow: 1, flexShrink: 1 },
});
