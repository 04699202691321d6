import { StyleSheet } from 'react-native';

import { colors, radii, shadows, TOUCH_TARGET_SIZE } from '../theme/tokens';
import { GradientFill } from './GradientFill';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** `variant` is 'plain', 'filled' or 'primary'. */
export function IconButton({ icon, label, variant = 'plain', color, disabled, style, ...props }) {
  const isPrimary = variant === 'primary';
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      style={[styles.button, styles[variant], disabled && styles.disabled, style]}
      {...props}
    >
      {isPrimary && <GradientFill />}
      <Icon name={icon} size={24} color={isPrimary ? colors.onAccent : color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    borderRadius: radii.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  filled: { backgroundColor: colors.surfaceElevated },
  primary: { boxShadow: shadows.accentGlow },
  disabled: { opacity: 0.3 },
});
