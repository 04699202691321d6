import { StyleSheet, View } from 'react-native';

import { formatNumber } from '../lib/formatText';
import { colors } from '../theme/tokens';
import { AppText } from './AppText';
import { Row } from './layout/Row';
import { FireIcon } from './StreakBadge';

/** A large number over a short `label`. `name` is its full name for screen readers. */
export function Figure({ name, label, value, isStreak, style }) {
  const hasFire = isStreak && value > 0;
  return (
    <View
      accessible
      role="group"
      aria-label={`${name}: ${formatNumber(value)}`}
      style={[styles.figure, style]}
    >
      <Row gap={0}>
        {hasFire && <FireIcon size={24} />}
        <AppText variant="figure" color={hasFire ? colors.streak : colors.text}>
          {formatNumber(value)}
        </AppText>
      </Row>
      <AppText variant="label" isCentered style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { alignItems: 'center' },
  label: { letterSpacing: 0.6 },
});
