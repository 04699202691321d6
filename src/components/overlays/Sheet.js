import BottomSheet from '@gorhom/bottom-sheet';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBackButton } from '../../hooks/useBackButton';
import { useOpenOverlayFlag } from '../../hooks/useOpenOverlay';
import { useUnsavedInputFlag } from '../../hooks/useUnsavedInput';
import { hideToast } from '../../lib/toast';
import { colors, durations, radii, spacing } from '../../theme/tokens';
import { IconButton } from '../IconButton';
import { Row } from '../layout/Row';
import { DiscardDialog } from './ConfirmDialog';
import { SheetScrollView } from './SheetScrollView';

const ANIMATION_CONFIG = { duration: durations.normal };

/** A bottom sheet, shown while it is mounted. With `hasUnsavedInput`, closing it asks first. */
export function Sheet({ label, header, hasUnsavedInput = false, onClose, children }) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const requestClose = () => (hasUnsavedInput ? setIsConfirmingDiscard(true) : onClose());

  useBackButton(requestClose);
  useOpenOverlayFlag();
  useUnsavedInputFlag(hasUnsavedInput);
  useEffect(() => {
    // Either would cover the sheet's buttons.
    hideToast();
    Keyboard.dismiss();
  }, []);
  // A tapped reminder can navigate away from the screen that owns the sheet.
  useEffect(
    () => (hasUnsavedInput ? undefined : navigation.addListener('blur', onClose)),
    [navigation, hasUnsavedInput, onClose],
  );

  return (
    <>
      <Portal>
        <Animated.View
          role="dialog"
          aria-modal
          aria-label={label}
          entering={FadeIn.duration(durations.fast)}
          exiting={FadeOut.duration(durations.fast)}
          style={StyleSheet.absoluteFill}
          onAccessibilityEscape={requestClose}
        >
          <Pressable
            accessible={false}
            tabIndex={-1}
            style={styles.backdrop}
            onPress={requestClose}
          />
          <BottomSheet
            accessible={false}
            accessibilityRole="none"
            accessibilityLabel={null}
            handleComponent={SheetHandle}
            backgroundComponent={SheetBackground}
            animationConfigs={ANIMATION_CONFIG}
            topInset={insets.top + spacing.sm}
            enablePanDownToClose={!hasUnsavedInput}
            keyboardBlurBehavior="restore"
            onClose={onClose}
          >
            <SheetScrollView>
              <View style={[styles.content, { paddingBottom: spacing.lg + insets.bottom }]}>
                <Row gap={spacing.xs} style={styles.headerRow}>
                  <View style={styles.header}>{header}</View>
                  <IconButton icon="close" label="Close" onPress={requestClose} />
                </Row>
                {children}
              </View>
            </SheetScrollView>
          </BottomSheet>
        </Animated.View>
      </Portal>
      {isConfirmingDiscard && (
        <DiscardDialog onDiscard={onClose} onCancel={() => setIsConfirmingDiscard(false)} />
      )}
    </>
  );
}

// The library's own handle and background announce themselves as sliders that do nothing.
function SheetHandle() {
  return <View style={styles.handle} />;
}

function SheetBackground({ style }) {
  return <View style={[style, styles.background]} />;
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  background: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.sheetBackground,
    pointerEvents: 'none',
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginVertical: spacing.md,
    borderRadius: radii.round,
    backgroundColor: colors.inactive,
  },
  content: { paddingHorizontal: spacing.lg, gap: spacing.md },
  headerRow: { alignItems: 'flex-start' },
  header: { flex: 1 },
});
