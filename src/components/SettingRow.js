import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { colors, spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './layout/Row';
import { Touchable } from './Touchable';

/** A labelled row that holds controls (`children`), or is itself a button (`onPress`). */
export function SettingRow({ icon, label, details, color, isBusy, onPress, children }) {
  const row = (
    <Row style={styles.row}>
      <Icon name={icon} color={color ?? colors.accent} />
      <Row isSpread isWrapping style={styles.body}>
        <View style={styles.text}>
          <AppText color={color}>{label}</AppText>
          {details && <AppText variant="secondary">{details}</AppText>}
        </View>
        {children && <Row gap={spacing.sm}>{children}</Row>}
      </Row>
      {isBusy && <ActivityIndicator size={18} aria-label="Working" />}
      {onPress && !isBusy && <Icon name="chevron-right" color={colors.textMuted} />}
    </Row>
  );
  return onPress ? (
    <Touchable disabled={isBusy} onPress={onPress}>
      {row}
    </Touchable>
  ) : (
    row
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 56, paddingVertical: 5 },
  body: { flex: 1, columnGap: spacing.sm },
  text: { flexShrink: 1, paddingVertical: spacing.xs },
});
