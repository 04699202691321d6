import { StyleSheet } from 'react-native';

import { colors, spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './layout/Row';

export function Hint({
  icon = 'information-outline',
  iconColor = colors.accent,
  numberOfLines,
  children,
}) {
  return (
    <Row gap={spacing.sm} style={styles.hint}>
      <Icon name={icon} size={18} color={iconColor} />
      <AppText variant="secondary" numberOfLines={numberOfLines} style={styles.text}>
        {children}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  hint: { alignItems: 'flex-start', paddingHorizontal: spacing.xs },
  text: { flex: 1 },
});
