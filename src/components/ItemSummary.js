import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { Row } from './layout/Row';
import { useIsLargeText } from './layout/screenSize';

/**
 * A tile beside a title, a line of `details` and any further `children`. With large text, the text
 * gets a line of its own under the tile and `trailing`.
 */
export function ItemSummary({
  tile,
  title,
  titleVariant = 'rowTitle',
  details,
  trailing,
  children,
}) {
  const isLargeText = useIsLargeText();
  const text = (
    <View style={[styles.text, !isLargeText && styles.inlineText]}>
      <AppText variant={titleVariant}>{title}</AppText>
      {details ? <AppText variant="secondary">{details}</AppText> : null}
      {children}
    </View>
  );
  if (isLargeText) {
    return (
      <View style={styles.stack}>
        {text}
        <Row isSpread>
          {tile}
          {trailing}
        </Row>
      </View>
    );
  }
  return (
    <Row>
      {tile}
      {text}
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  text: { gap: 1 },
  inlineText: { flex: 1 },
  // Reversed, so that a screen reader still begins with the title.
  stack: { flexDirection: 'column-reverse', gap: spacing.sm },
});
