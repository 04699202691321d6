import { StyleSheet, View } from 'react-native';

import { colors, radii } from '../theme/tokens';

/** `percent` runs from 0 to 100. Without a `label` the bar is decorative. */
export function ProgressBar({ percent, color = colors.accent, label }) {
  const accessibilityProps = label && {
    accessible: true,
    role: 'progressbar',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': percent,
  };
  return (
    <View style={styles.track} {...accessibilityProps}>
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: color }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 5, borderRadius: radii.round, backgroundColor: colors.progressTrack },
  fill: { height: 5, borderRadius: radii.round },
});
