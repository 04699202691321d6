import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Modal, Pressable, StyleSheet, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  colors,
  COMPACT_FONT_SCALE,
  radii,
  spacing,
  TOUCH_TARGET_SIZE,
  typography,
} from '../../theme/tokens';

function HeaderButton({ label, labelStyle, onPress }) {
  return (
    <Pressable
      accessibilityRole="button"
      onPress={onPress}
      style={({ pressed }) => [styles.button, pressed && styles.pressedButton]}
    >
      <Text maxFontSizeMultiplier={COMPACT_FONT_SCALE} style={labelStyle}>
        {label}
      </Text>
    </Pressable>
  );
}

export function IosPickerPanel({
  mode,
  title,
  initialInstant,
  minimumInstant,
  maximumInstant,
  onConfirm,
  onDismiss,
}) {
  const [selectedInstant, setSelectedInstant] = useState(initialInstant);
  const insets = useSafeAreaInsets();
  const handleCancel = () => onDismiss();

  return (
    <Modal transparent animationType="fade" onRequestClose={handleCancel}>
      <Pressable accessible={false} onPress={handleCancel} style={styles.backdrop} />
      <View
        accessibilityViewIsModal
        onAccessibilityEscape={handleCancel}
        style={[styles.panel, { paddingBottom: insets.bottom + spacing.sm }]}
      >
        <View style={styles.header}>
          <HeaderButton label="Cancel" labelStyle={styles.cancelLabel} onPress={handleCancel} />
          <Text
            accessibilityRole="header"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            style={styles.title}
          >
            {title}
          </Text>
          <HeaderButton
            label="Done"
            labelStyle={styles.doneLabel}
            onPress={() => onConfirm(selectedInstant)}
          />
        </View>
        <NativeDateTimePicker
          mode={mode}
          display={mode === 'date' ? 'inline' : 'spinner'}
          value={selectedInstant}
          minimumDate={minimumInstant}
          maximumDate={maximumInstant}
          onValueChange={(event, instant) => setSelectedInstant(instant)}
          themeVariant="dark"
          accentColor={colors.accent}
          style={styles.picker}
        />
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { ...StyleSheet.absoluteFill, backgroundColor: colors.backdrop },
  panel: {
    marginTop: 'auto',
    backgroundColor: colors.sheetBackground,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.sm,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.divider,
  },
  title: { ...typography.rowTitle, flex: 1, textAlign: 'center' },
  button: {
    // Equal widths keep the title centered between labels of different lengths.
    minWidth: 2 * TOUCH_TARGET_SIZE,
    minHeight: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.button,
  },
  pressedButton: { backgroundColor: colors.ripple },
  cancelLabel: { ...typography.body, color: colors.textSecondary },
  doneLabel: { ...typography.button, color: colors.accent },
  picker: { alignSelf: 'center' },
});
