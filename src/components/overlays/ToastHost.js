import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import { colors, radii, shadows, spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { Row } from '../layout/Row';

// Clears the tab bar and Today's Quick log button, so that a tap meant for it cannot land on Undo.
const BOTTOM_CLEARANCE = 142;

function ToastContent({ type, text1: message, props: { onUndo }, hide }) {
  const isError = type === 'error';

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  function undoAction() {
    hide();
    onUndo();
  }

  return (
    <Row style={[styles.toast, isError && styles.error, !onUndo && styles.passive]}>
      <Icon
        name={isError ? 'alert-circle-outline' : 'information-outline'}
        color={isError ? colors.error : colors.accent}
      />
      <AppText variant="strong" style={styles.message}>
        {message}
      </AppText>
      {onUndo && <Button label="Undo" variant="link" isSmall onPress={undoAction} />}
    </Row>
  );
}

// The library keeps a hidden toast mounted, where a screen reader could still press its Undo.
function renderToast(toast) {
  return toast.isVisible ? <ToastContent {...toast} /> : null;
}

const TOAST_CONFIG = { info: renderToast, error: renderToast };

export function ToastHost() {
  const insets = useSafeAreaInsets();
  return (
    <Toast
      config={TOAST_CONFIG}
      type="info"
      position="bottom"
      topOffset={insets.top + spacing.sm}
      bottomOffset={insets.bottom + BOTTOM_CLEARANCE}
    />
  );
}

const styles = StyleSheet.create({
  toast: {
    alignSelf: 'stretch',
    minHeight: 54,
    marginHorizontal: spacing.lg,
    paddingLeft: 14,
    paddingRight: spacing.xs,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.sheetField,
    boxShadow: shadows.overlay,
  },
  error: { borderColor: colors.error },
  // A toast with no button lets taps through to the controls that it covers.
  passive: { paddingRight: 14, pointerEvents: 'none' },
  message: { flex: 1, paddingVertical: spacing.md },
});
