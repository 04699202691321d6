import { useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo, Pressable, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import Animated, { useReducedMotion, ZoomIn } from 'react-native-reanimated';

import { AppText } from '../../components/AppText';
import { GradientFill } from '../../components/GradientFill';
import { Icon } from '../../components/Icon';
import { useBackButton } from '../../hooks/useBackButton';
import { useOpenOverlayFlag } from '../../hooks/useOpenOverlay';
import { useServices } from '../../hooks/useServices';
import { formatDate } from '../../lib/formatDate';
import { colors, durations, radii, shadows, spacing } from '../../theme/tokens';
import { Confetti } from './Confetti';

const DISPLAY_DURATION_MS = 4000;
const TITLE = 'Goal crushed!';

/** Closes on a tap, on Android's back button, or by itself. */
export function Celebration({ goalTitle, completedMonth, onDismiss }) {
  const { haptics } = useServices();
  const isMotionReduced = useReducedMotion();
  const dismissCelebration = useEffectEvent(onDismiss);

  useBackButton(onDismiss);
  useOpenOverlayFlag();
  useEffect(() => {
    haptics.playSuccess();
    AccessibilityInfo.announceForAccessibility(TITLE);
    const timeout = setTimeout(() => dismissCelebration(), DISPLAY_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [haptics]);

  return (
    <Portal>
      <View role="dialog" aria-modal aria-label={TITLE} style={StyleSheet.absoluteFill}>
        <Pressable
          role="button"
          accessibilityHint="Close"
          style={styles.backdrop}
          onPress={onDismiss}
        >
          {!isMotionReduced && <Confetti duration={DISPLAY_DURATION_MS} />}
          <Animated.View entering={ZoomIn.duration(durations.normal)} style={styles.banner}>
            <View style={styles.trophy}>
              <GradientFill />
              <Icon name="trophy" size={40} color={colors.onAccent} />
            </View>
            <AppText variant="title" isCentered style={styles.title}>
              {TITLE}
            </AppText>
            {goalTitle && (
              <AppText color={colors.textSecondary} isCentered isCompact>
                {goalTitle}
              </AppText>
            )}
            {completedMonth && (
              <AppText variant="strong" color={colors.success} isCentered isCompact>
                {formatDate(`${completedMonth}-01`, 'MMMM')} is 100% complete
              </AppText>
            )}
          </Animated.View>
        </Pressable>
      </View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    justifyContent: 'center',
    padding: spacing.xxl,
    overflow: 'hidden',
    backgroundColor: colors.backdrop,
  },
  banner: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: 28,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.sheetBackground,
    boxShadow: shadows.accentGlow,
  },
  trophy: {
    width: 76,
    height: 76,
    marginBottom: spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
  },
  title: { fontSize: 44 },
});
