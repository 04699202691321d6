import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';

import { colors, TOUCH_TARGET_SIZE } from '../../theme/tokens';

const TRACK_COLORS = { true: colors.accent, false: colors.inactive };

export function Toggle({ label, value, onChange }) {
  return (
    <View style={styles.container}>
      <Switch
        // Unlike View, the native Switch does not translate aria-label.
        accessibilityLabel={label}
        value={value}
        color={colors.text}
        thumbColor={colors.text}
        trackColor={TRACK_COLORS}
        ios_backgroundColor={colors.inactive}
        hitSlop={10}
        onValueChange={onChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center' },
});
