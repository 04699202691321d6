import { useState } from 'react';
import { useFormState } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Screen } from './Screen';
import { StackHeader } from './StackHeader';

/** Repeats the first error beside Save, because its field may be scrolled out of view. */
function ValidationNotice({ control }) {
  const { errors } = useFormState({ control });
  const [firstError] = Object.values(errors);
  return (
    firstError && (
      <AppText variant="caption" color={colors.error} isCentered isCompact>
        Not saved yet. {firstError.message}.
      </AppText>
    )
  );
}

/** A form screen whose focused field and Save button stay above the keyboard. */
export function EditorScreen({ title, action, control, saveLabel, onSave, children }) {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <Screen>
      <StackHeader title={title} action={action} isEditor />
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + spacing.lg}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        offset={{ closed: 0, opened: insets.bottom }}
        style={[styles.footer, { paddingBottom: spacing.md + insets.bottom }]}
        onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height - insets.bottom)}
      >
        <ValidationNotice control={control} />
        <Button label={saveLabel} onPress={onSave} />
      </KeyboardStickyView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.lg, paddingTop: spacing.xs, gap: spacing.lg },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.background,
  },
});
