import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing, TOUCH_TARGET_SIZE } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';

const INSET = 3;

/**
 * `options` are `{ value, label }`, with an optional longer `accessibilityLabel`. The control fills
 * its line unless `isInline` is set.
 */
export function SegmentedControl({ label, options, value, isInline, onChange }) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.control}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.accessibilityLabel ?? option.label}
            aria-checked={isSelected}
            style={[styles.target, !isInline && styles.growingTarget]}
            onPress={() => onChange(option.value)}
          >
            {/* Android loses the radius of a flattened view that later gains a colour. */}
            <View
              collapsable={false}
              style={[styles.segment, isSelected && styles.selectedSegment]}
            >
              <AppText variant="strong" color={isSelected ? colors.accent : colors.textSecondary}>
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  control: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  target: { padding: INSET },
  growingTarget: { flexGrow: 1 },
  segment: {
    minHeight: TOUCH_TARGET_SIZE - 2 * INSET,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.button - INSET,
  },
  selectedSegment: { backgroundColor: colors.accentTint },
});
