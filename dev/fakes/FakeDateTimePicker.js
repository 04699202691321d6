import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';

import { AppText } from '../../src/components/AppText';
import { Button } from '../../src/components/Button';
import { TextBox } from '../../src/components/forms/TextBox';
import { isValidDate, MAX_DATE, MIN_DATE } from '../../src/lib/calendarDate';
import { spacing } from '../../src/theme/tokens';

const TIME_PATTERN = /^([01]\d|2[0-3]):[0-5]\d$/;

/** Stands in for the native pickers. Like them, it cannot confirm a value outside its bounds. */
export function FakeDateTimePicker({
  mode,
  title,
  value,
  minimumDate = MIN_DATE,
  maximumDate = MAX_DATE,
  onConfirm,
  onDismiss,
}) {
  const [text, setText] = useState(value);
  const isDate = mode === 'date';
  const isValid = isDate
    ? isValidDate(text) && text >= minimumDate && text <= maximumDate
    : TIME_PATTERN.test(text);
  return (
    <Portal>
      <Dialog visible onDismiss={onDismiss}>
        <View role="dialog" aria-modal aria-label={title} style={styles.content}>
          <AppText variant="heading">{title}</AppText>
          <AppText variant="secondary">
            A phone shows its own picker here.{' '}
            {isDate ? `Type a date from ${minimumDate} to ${maximumDate}.` : 'Type a 24-hour time.'}
          </AppText>
          <TextBox label="Picker value" value={text} onChangeText={setText} />
          <Button label="Done" disabled={!isValid} onPress={() => onConfirm(text)} />
          <Button label="Cancel" variant="text" onPress={onDismiss} />
        </View>
      </Dialog>
    </Portal>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.xl, paddingBottom: spacing.md, gap: spacing.md },
});
