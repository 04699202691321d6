import { StyleSheet, View } from 'react-native';
import { Card as PaperCard } from 'react-native-paper';

import { colors, radii, spacing } from '../theme/tokens';
import { Touchable } from './Touchable';

/** With `onPress` the whole card is one button. `style` applies to the padded content. */
export function Card({ style, onPress, ...props }) {
  const Content = onPress ? Touchable : View;
  return (
    <PaperCard mode="contained" style={styles.card}>
      <Content style={[styles.content, style]} {...(onPress && { onPress })} {...props} />
    </PaperCard>
  );
}

const styles = StyleSheet.create({
  card: {
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  content: { padding: 14, gap: spacing.md },
});
