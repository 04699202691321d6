import Slider from '@react-native-community/slider';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_PROGRESS, PROGRESS_STEP, stepProgress } from '../../features/goals/goalProgress';
import { colors, TOUCH_TARGET_SIZE } from '../../theme/tokens';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/**
 * Calls `onDrag` while the thumb moves and `onCommit` once on release. The native slider never
 * reports a release to a screen reader, so the wrapper takes those adjustments itself.
 */
export function ProgressSlider({ label, value, disabled, onDrag, onCommit }) {
  const isDraggingRef = useRef(false);

  function handleAccessibilityAction({ nativeEvent: { actionName } }) {
    if (!disabled) {
      onCommit(stepProgress(value, actionName === 'increment' ? 1 : -1));
    }
  }

  return (
    <View
      accessible
      // role="slider" does not give VoiceOver the adjustable trait.
      accessibilityRole="adjustable"
      aria-label={label}
      aria-disabled={disabled}
      aria-valuemin={0}
      aria-valuemax={MAX_PROGRESS}
      aria-valuenow={value}
      aria-valuetext={`${value}%`}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      style={styles.wrapper}
      onAccessibilityAction={handleAccessibilityAction}
    >
      <View aria-hidden>
        <Slider
          testID={`slider-${label}`}
          value={value}
          minimumValue={0}
          maximumValue={MAX_PROGRESS}
          step={PROGRESS_STEP}
          disabled={disabled}
          tapToSeek
          thumbSize={24}
          minimumTrackTintColor={disabled ? colors.textMuted : colors.accent}
          maximumTrackTintColor={colors.progressTrack}
          thumbTintColor={disabled ? colors.textMuted : colors.text}
          style={styles.slider}
          onSlidingStart={() => {
            isDraggingRef.current = true;
          }}
          onValueChange={(nextValue) => isDraggingRef.current && onDrag(nextValue)}
          onSlidingComplete={(nextValue) => {
            isDraggingRef.current = false;
            onCommit(nextValue);
          }}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  wrapper: { flex: 1 },
  // The library styles only its wrapper; in a row, the native view stretches to this height.
  slider: { height: TOUCH_TARGET_SIZE, flexDirection: 'row' },
});
