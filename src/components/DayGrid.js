import { StyleSheet, View } from 'react-native';

import { colors, radii, shadows, TOUCH_TARGET_SIZE } from '../theme/tokens';
import { AppText } from './AppText';
import { GradientFill } from './GradientFill';
import { useIsNarrow } from './layout/screenSize';
import { Touchable } from './Touchable';

/**
 * Lays out days in seven columns. It reaches into the screen margin: slightly, to align the circles
 * with the cards, or further on a narrow phone, to keep each column 44 points wide.
 */
export function DayGrid(props) {
  return <View style={[styles.grid, { marginHorizontal: useIsNarrow() ? -10 : -4 }]} {...props} />;
}

/** One column of a DayGrid. */
export function DayButton(props) {
  return <Touchable style={styles.button} {...props} />;
}

export function DayCircle({ text, isSelected }) {
  return (
    <View style={styles.circleFrame}>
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
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  // Just under a seventh, because a rounding error in the sum would wrap the last column.
  button: { width: '14.28%', alignItems: 'center', gap: 6, padding: 2 },
  // On one view, Yoga would derive the height from the width before applying maxWidth.
  circleFrame: { width: '100%', maxWidth: TOUCH_TARGET_SIZE },
  circle: {
    width: '100%',
    aspectRatio: 1,
    borderRadius: radii.round,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surfaceElevated,
  },
  selectedCircle: { backgroundColor: colors.accent, boxShadow: shadows.accentGlow },
  text: { fontSize: 15 },
});
