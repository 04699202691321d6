import { StyleSheet, View } from 'react-native';

import { colors, radii, shadows, TOUCH_TARGET_SIZE } from '../theme/tokens';
import { AppText } from './AppText';
import { GradientFill } from './GradientFill';

/** Reaches into the screen margin, so that seven days are each 44 points wide at 320 points. */
export const DAY_ROW_MARGIN = -10;

export function DayCircle({ text, isSelected }) {
  return (
    <View style={[styles.circle, isSelected && styles.selectedCircle]}>
      {isSelected && <GradientFill />}
      <AppText
        variant="rowTitle"
        color={isSelected ? colors.onAccent : colors.textSecondary}
        isCompact
        style={styles.text}
      >
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: '100%',
    maxWidth: TOUCH_TARGET_SIZE,
    aspectRatio: 1,
    borderRadius: radii.round,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surfaceElevated,
  },
  selectedCircle: { backgroundColor: colors.accent, boxShadow: shadows.accentGlow },
  text: { fontSize: 15 },
});
