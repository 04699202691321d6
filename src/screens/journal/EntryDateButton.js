import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { PickerButton } from '../../components/forms/PickerButton';
import { Icon } from '../../components/Icon';
import { useCurrentDate } from '../../hooks/useCurrentDate';
import { MIN_DATE } from '../../lib/calendarDate';
import { formatDate, formatShortDate, getRelativeDayName } from '../../lib/formatDate';
import { colors, spacing, TOUCH_TARGET_SIZE } from '../../theme/tokens';

export function EntryDateButton({ date, onChange }) {
  const today = useCurrentDate();
  const dayName = getRelativeDayName(date, today) ?? formatDate(date, 'EEE');
  const valueText = `${dayName}, ${formatShortDate(date, today)}`;
  return (
    <PickerButton
      mode="date"
      label="Entry date"
      value={date}
      valueText={valueText}
      minimumDate={MIN_DATE}
      maximumDate={today}
      style={styles.button}
      onChange={onChange}
    >
      <AppText variant="rowTitle" isCentered isCompact style={styles.text}>
        {valueText}
      </AppText>
      <Icon name="chevron-down" color={colors.accent} />
    </PickerButton>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_TARGET_SIZE,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  text: { flexShrink: 1 },
});
