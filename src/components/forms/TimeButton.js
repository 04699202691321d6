import { StyleSheet } from 'react-native';

import { useIs24Hour } from '../../hooks/useCurrentDate';
import { formatTime } from '../../lib/formatDate';
import { colors, radii, TOUCH_TARGET_SIZE } from '../../theme/tokens';
import { AppText } from '../AppText';
import { PickerButton } from './PickerButton';

export function TimeButton({ label, value, onChange }) {
  const valueText = formatTime(value, useIs24Hour());
  return (
    <PickerButton
      mode="time"
      label={label}
      value={value}
      valueText={valueText}
      style={styles.button}
      onChange={onChange}
    >
      <AppText variant="strong">{valueText}</AppText>
    </PickerButton>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_TARGET_SIZE,
    justifyContent: 'center',
    paddingHorizontal: 14,
    borderRadius: radii.round,
    backgroundColor: colors.surfaceElevated,
  },
});
