import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { PitchDrawing } from './PitchDrawing';

/** `children` are the buttons for the next step. */
export function EmptyState({ icon, iconColor, title, message, children }) {
  return (
    <View style={styles.container}>
      <PitchDrawing icon={icon} color={iconColor} />
      <View style={styles.text}>
        <AppText variant="heading" role="heading" isCentered>
          {title}
        </AppText>
        <AppText variant="secondary" isCentered style={styles.message}>
          {message}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', gap: spacing.md, padding: spacing.lg },
  text: { gap: spacing.sm, marginTop: spacing.md, marginBottom: spacing.sm },
  message: { fontSize: 15 },
});
