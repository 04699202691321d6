import { useEffect } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';

import { useOpenOverlayFlag } from '../../hooks/useOpenOverlay';
import { colors, radii, spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Button } from '../Button';

/** Shown while it is mounted. Android's back button and the backdrop call `onCancel`. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  confirmVariant = 'danger',
  cancelLabel = 'Cancel',
  extraButton,
  onConfirm,
  onCancel,
}) {
  useOpenOverlayFlag();
  // Paper's dialogs do not avoid the keyboard.
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Portal>
      <Dialog visible onDismiss={onCancel} style={styles.dialog}>
        <ScrollView role="alertdialog" aria-modal aria-label={title} style={styles.scrollView}>
          <View style={styles.content}>
            <AppText variant="heading" role="heading">
              {title}
            </AppText>
            <AppText color={colors.textSecondary} style={styles.message}>
              {message}
            </AppText>
            <Button label={confirmLabel} variant={confirmVariant} onPress={onConfirm} />
            {extraButton}
            <Button label={cancelLabel} variant="text" onPress={onCancel} />
          </View>
        </ScrollView>
      </Dialog>
    </Portal>
  );
}

export function DiscardDialog({ extraButton, onDiscard, onCancel }) {
  return (
    <ConfirmDialog
      title="Discard your changes?"
      message="What you entered here hasn't been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      extraButton={extraButton}
      onConfirm={onDiscard}
      onCancel={onCancel}
    />
  );
}

const styles = StyleSheet.create({
  dialog: {
    flexShrink: 1,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.border,
  },
  // Paper's Dialog gives its first child a top margin; the content has its own padding.
  scrollView: { marginTop: 0, flexGrow: 0 },
  content: { padding: spacing.xl, paddingBottom: spacing.md, gap: spacing.sm },
  message: { marginBottom: spacing.md },
});
