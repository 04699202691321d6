import { StyleSheet, View } from 'react-native';

import { colors, spacing, TOUCH_TARGET_SIZE } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { useFieldColor } from './useFieldColor';

/** A radio button when `isSelected` is given, and otherwise a plain button. */
export function Chip({ label, icon, iconColor, isSelected, numberOfLines, style, ...props }) {
  const backgroundColor = useFieldColor();
  return (
    <Touchable
      aria-label={label}
      {...(isSelected !== undefined && { role: 'radio', 'aria-checked': isSelected })}
      style={[
        styles.chip,
        { backgroundColor },
        icon && styles.withIcon,
        isSelected && styles.selected,
        style,
      ]}
      {...props}
    >
      {icon && <Icon name={icon} size={18} color={iconColor} />}
      <AppText
        variant="secondary"
        color={isSelected && colors.text}
        numberOfLines={numberOfLines}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

/** `options` are Chip props plus a `value`. */
export function ChipGroup({ label, options, value, onChange, style, chipStyle }) {
  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, style]}>
      {options.map(({ value: optionValue, ...option }) => (
        <Chip
          key={option.label}
          {...option}
          isSelected={optionValue === value}
          style={chipStyle}
          onPress={() => onChange(optionValue)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  chip: {
    minHeight: TOUCH_TARGET_SIZE,
    minWidth: TOUCH_TARGET_SIZE,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: TOUCH_TARGET_SIZE / 2,
    borderWidth: 1,
    borderColor: colors.transparent,
  },
  withIcon: { paddingLeft: 10, paddingRight: 11, gap: 5 },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  label: { flexShrink: 1 },
});
