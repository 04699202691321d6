import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Row } from './Row';

/** `eyebrow` is the line above the title. `children` are the header's buttons. */
export function TabHeader({ eyebrow, title, children }) {
  return (
    <Row style={styles.header}>
      <View style={styles.text}>
        {/* A non-breaking space keeps the line's height while its data loads. */}
        <AppText variant="label" color={colors.accent} isCompact>
          {eyebrow || '\u00A0'}
        </AppText>
        <AppText variant="title" role="heading">
          {title}
        </AppText>
      </View>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.xs },
  text: { flex: 1 },
});
