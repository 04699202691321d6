import { StyleSheet, View } from 'react-native';
import { ActivityIndicator, TouchableRipple } from 'react-native-paper';

import { colors, radii, shadows, spacing, TOUCH_TARGET_SIZE } from '../theme/tokens';
import { AppText } from './AppText';
import { GradientFill } from './GradientFill';
import { Icon } from './Icon';

const CONTENT_COLORS = {
  primary: colors.onAccent,
  outline: colors.accent,
  danger: colors.error,
  text: colors.textSecondary,
  link: colors.accent,
};

/** `variant` is a key of CONTENT_COLORS. `isBusy` shows a spinner and ignores presses. */
export function Button({
  label,
  icon,
  variant = 'primary',
  isSmall,
  isRound,
  isBusy,
  disabled,
  style,
  ...props
}) {
  const color = CONTENT_COLORS[variant];
  const borderRadius = isRound ? radii.round : radii.button;
  return (
    <View
      collapsable={false}
      style={[styles[variant], { borderRadius }, disabled && styles.disabled, style]}
    >
      {variant === 'primary' && <GradientFill borderRadius={borderRadius} />}
      <TouchableRipple
        role="button"
        aria-label={label}
        aria-busy={isBusy}
        borderless
        disabled={disabled || isBusy}
        rippleColor={colors.ripple}
        style={{ borderRadius }}
        {...props}
      >
        <View style={[styles.content, isSmall && styles.smallContent]}>
          {isBusy && <ActivityIndicator size={18} color={color} aria-hidden />}
          {icon && !isBusy && <Icon name={icon} size={isSmall ? 18 : 22} color={color} />}
          <AppText
            variant={isSmall ? 'strong' : 'button'}
            color={color}
            isCentered
            style={styles.label}
          >
            {label}
          </AppText>
        </View>
      </TouchableRipple>
    </View>
  );
}

const styles = StyleSheet.create({
  primary: { boxShadow: shadows.accentGlow },
  outline: { borderWidth: 1, borderColor: colors.borderStrong },
  danger: { borderWidth: 1, borderColor: colors.errorBorder },
  disabled: { opacity: 0.45 },
  content: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  smallContent: { minHeight: TOUCH_TARGET_SIZE, gap: 6, paddingHorizontal: 14 },
  label: { flexShrink: 1 },
});
