import { useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { colors, durations, radii, shadows, TOUCH_TARGET_SIZE } from '../../theme/tokens';

const ICON_COLORS = { done: colors.onAccent, skipped: colors.textMuted };
const LONG_PRESS_ACTIONS = [{ name: 'longpress', label: 'Log the planned minutes' }];

/** Returns a style that pops when `isDone` turns true, but not when it starts out true. */
function usePopStyle(isDone) {
  const scale = useSharedValue(1);
  const wasDoneRef = useRef(isDone);

  useEffect(() => {
    if (isDone && !wasDoneRef.current) {
      scale.set(
        withSequence(
          withTiming(1.28, { duration: durations.normal }),
          withTiming(1, { duration: durations.normal }),
        ),
      );
    }
    wasDoneRef.current = isDone;
  }, [isDone, scale]);

  return useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
}

export function CheckButton({ title, status, onPress, onLogPlannedMinutes }) {
  const isOpen = status === 'due' || status === 'missed';
  const popStyle = usePopStyle(status === 'done');
  const longPressProps = isOpen && {
    onLongPress: onLogPlannedMinutes,
    accessibilityActions: LONG_PRESS_ACTIONS,
    onAccessibilityAction: onLogPlannedMinutes,
  };
  return (
    <Touchable
      aria-label={isOpen ? `Complete ${title}` : `${title}, ${status}`}
      hitSlop={10}
      onPress={onPress}
      {...longPressProps}
    >
      <Animated.View style={[styles.circle, styles[status], popStyle]}>
        <Icon
          name={status === 'skipped' ? 'debug-step-over' : 'check'}
          size={26}
          color={ICON_COLORS[status] ?? colors.inactive}
        />
      </Animated.View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    borderRadius: radii.round,
    borderWidth: 2,
    borderColor: colors.accent,
    alignItems: 'center',
    justifyContent: 'center',
  },
  done: {
    borderColor: colors.success,
    backgroundColor: colors.success,
    boxShadow: shadows.successGlow,
  },
  skipped: { borderColor: colors.textMuted, borderStyle: 'dashed' },
});
