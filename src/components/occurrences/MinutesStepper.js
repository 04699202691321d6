import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../hooks/useServices';
import { MAX_MINUTES, MIN_MINUTES } from '../../lib/fieldSchemas';
import { stepValue } from '../../lib/stepValue';
import { colors, spacing, typography } from '../../theme/tokens';
import { AppText } from '../AppText';
import { ChipGroup } from '../forms/Chip';
import { FieldError } from '../forms/Field';
import { IconButton } from '../IconButton';
import { Row } from '../layout/Row';

const STEP_RANGE = { step: 5, min: MIN_MINUTES, max: MAX_MINUTES };
const PRESET_OPTIONS = ['15', '30', '45', '60', '90'].map((minutes) => ({
  value: minutes,
  label: minutes,
  'aria-label': `${minutes} minutes`,
}));

export function MinutesStepper({ control }) {
  const { haptics } = useServices();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name: 'minutes' });

  function selectMinutes(minutes) {
    haptics.playSelection();
    onChange(String(minutes));
  }

  function renderStepButton(icon, label, direction) {
    return (
      <IconButton
        icon={icon}
        label={label}
        color={colors.text}
        style={styles.stepButton}
        onPress={() => selectMinutes(stepValue(Number(value) || 0, direction, STEP_RANGE))}
      />
    );
  }

  return (
    <View style={styles.stepper}>
      <Row style={styles.controls}>
        {renderStepButton('minus', 'Fewer minutes', -1)}
        <View>
          <BottomSheetTextInput
            ref={ref}
            aria-label="Minutes"
            value={value}
            inputMode="numeric"
            keyboardAppearance="dark"
            selectTextOnFocus
            selectionColor={colors.accentDeep}
            allowFontScaling={false}
            style={[styles.input, error && styles.invalidInput]}
            onChangeText={onChange}
            onBlur={onBlur}
          />
          <AppText variant="label" isCentered>
            Minutes
          </AppText>
        </View>
        {renderStepButton('plus', 'More minutes', 1)}
      </Row>
      <FieldError error={error} isCentered />
      <ChipGroup
        label="Preset minutes"
        options={PRESET_OPTIONS}
        value={value}
        chipStyle={styles.preset}
        onChange={selectMinutes}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { gap: spacing.md },
  controls: { justifyContent: 'center' },
  stepButton: { width: 56, height: 56, backgroundColor: colors.sheetField },
  input: { ...typography.figure, fontSize: 80, width: 144, padding: 0, textAlign: 'center' },
  invalidInput: { color: colors.error },
  preset: { flexGrow: 1 },
});
