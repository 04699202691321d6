import { memo } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Field } from '../../components/forms/Field';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { ENERGY_LABELS, MOODS } from '../../features/journal/journalEntry';
import { useServices } from '../../hooks/useServices';
import { colors, radii, shadows, spacing, TOUCH_TARGET_SIZE } from '../../theme/tokens';

const MOOD_LABELS = MOODS.map(({ label }) => label);

/** A rating from 1 to 5. `renderOption(rating, selectedRating)` draws one option. */
function RatingField({ control, name, label, ratingLabels, renderOption }) {
  const { haptics } = useServices();
  const { field } = useController({ control, name });

  function selectRating(rating) {
    haptics.playSelection();
    field.onChange(rating);
  }

  return (
    <Field
      label={label}
      accessory={
        <AppText variant="secondary" color={colors.accent}>
          {ratingLabels[field.value - 1]}
        </AppText>
      }
    >
      <View role="radiogroup" aria-label={label} style={styles.options}>
        {ratingLabels.map((ratingLabel, index) => (
          <Touchable
            key={ratingLabel}
            role="radio"
            aria-label={`${label}: ${ratingLabel}`}
            aria-checked={field.value === index + 1}
            style={styles.option}
            onPress={() => selectRating(index + 1)}
          >
            {renderOption(index + 1, field.value)}
          </Touchable>
        ))}
      </View>
    </Field>
  );
}

function renderMood(rating, selectedRating) {
  return (
    <View style={[styles.mood, rating === selectedRating ? styles.selectedMood : styles.dimmed]}>
      <AppText allowFontScaling={false} style={styles.emoji}>
        {MOODS[rating - 1].emoji}
      </AppText>
    </View>
  );
}

function renderEnergy(rating, selectedRating) {
  const isFilled = rating <= selectedRating;
  return (
    <View style={[styles.energy, isFilled && styles.filledEnergy]}>
      <Icon
        name={isFilled ? 'lightning-bolt' : 'lightning-bolt-outline'}
        color={isFilled ? colors.accent : colors.textMuted}
      />
    </View>
  );
}

export const RatingsCard = memo(function RatingsCard({ control }) {
  return (
    <Card>
      <RatingField
        control={control}
        name="mood"
        label="Mood"
        ratingLabels={MOOD_LABELS}
        renderOption={renderMood}
      />
      <RatingField
        control={control}
        name="energy"
        label="Energy"
        ratingLabels={ENERGY_LABELS}
        renderOption={renderEnergy}
      />
    </Card>
  );
});

const styles = StyleSheet.create({
  options: { flexDirection: 'row', gap: spacing.xs },
  option: { flex: 1, alignItems: 'center' },
  mood: {
    width: 48,
    height: 48,
    borderRadius: radii.round,
    borderWidth: 2,
    borderColor: colors.transparent,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surfaceElevated,
  },
  selectedMood: { borderColor: colors.accent, boxShadow: shadows.accentGlow },
  dimmed: { opacity: 0.55 },
  emoji: { fontSize: 27 },
  energy: {
    alignSelf: 'stretch',
    height: TOUCH_TARGET_SIZE,
    borderRadius: radii.field,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surfaceElevated,
  },
  filledEnergy: { backgroundColor: colors.accentTint },
});
