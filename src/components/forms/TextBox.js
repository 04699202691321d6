import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { StyleSheet } from 'react-native';
import { TextInput } from 'react-native-paper';

import { colors, radii, spacing } from '../../theme/tokens';
import { useSheetFieldFocus } from '../overlays/SheetScrollView';
import { useFieldColor } from './useFieldColor';

// The sheet moves above the keyboard only for its own input component.
function renderSheetInput(props) {
  return <BottomSheetTextInput {...props} />;
}

/** Paper's text input in the app's style. It grows with its text and with the phone's text size. */
export function TextBox({ label, multiline, contentStyle, onBlur, ...props }) {
  const backgroundColor = useFieldColor();
  const reportSheetFocus = useSheetFieldFocus();

  function handleBlur() {
    reportSheetFocus?.(false);
    onBlur?.();
  }

  return (
    <TextInput
      mode="outlined"
      dense
      aria-label={label}
      multiline={multiline}
      scrollEnabled={multiline ? false : undefined}
      keyboardAppearance="dark"
      maxFontSizeMultiplier={0}
      outlineColor={colors.transparent}
      placeholderTextColor={colors.textMuted}
      outlineStyle={styles.outline}
      style={{ backgroundColor }}
      contentStyle={[styles.content, multiline && styles.multilineContent, contentStyle]}
      onFocus={() => reportSheetFocus?.(true)}
      onBlur={handleBlur}
      {...(reportSheetFocus && { render: renderSheetInput })}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  outline: { borderRadius: radii.field },
  content: {
    height: 'auto',
    minHeight: 48,
    paddingHorizontal: 14,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
  },
  multilineContent: { minHeight: 68 },
});
