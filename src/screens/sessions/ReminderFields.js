import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ChipGroup } from '../../components/forms/Chip';
import { ReminderToggle } from '../../components/forms/ReminderToggle';
import { TimeButton } from '../../components/forms/TimeButton';
import { Row } from '../../components/layout/Row';
import { ReminderBanner } from '../../components/ReminderBanner';
import { REMINDER_OFFSETS } from '../../features/schedules/scheduleSchema';
import { useIs24Hour } from '../../hooks/useCurrentDate';
import { subtractMinutes } from '../../lib/calendarDate';
import { formatTime } from '../../lib/formatDate';
import { colors, spacing } from '../../theme/tokens';

const OFFSET_LABELS = { 0: 'On time', 15: '15 min', 30: '30 min', 60: '1 hour' };
const OFFSET_OPTIONS = REMINDER_OFFSETS.map((offset) => ({
  value: offset,
  label: OFFSET_LABELS[offset],
  'aria-label': offset === 0 ? OFFSET_LABELS[offset] : `${OFFSET_LABELS[offset]} before`,
}));

export function ReminderFields({ control }) {
  const is24Hour = useIs24Hour();
  const { field: isOn } = useController({ control, name: 'reminderOn' });
  const { field: time } = useController({ control, name: 'reminderTime' });
  const { field: offset } = useController({ control, name: 'reminderOffsetMin' });
  return (
    <>
      <Card style={styles.card}>
        <Row isWrapping>
          <AppText variant="rowTitle" style={styles.growing}>
            Reminder
          </AppText>
          {isOn.value && (
            <TimeButton label="Reminder time" value={time.value} onChange={time.onChange} />
          )}
          <ReminderToggle label="Reminder" value={isOn.value} onChange={isOn.onChange} />
        </Row>
        {isOn.value && (
          <>
            <Row isSpread isWrapping>
              <AppText variant="label">How early</AppText>
              <AppText variant="secondary" color={colors.accent}>
                Reminds you at {formatTime(subtractMinutes(time.value, offset.value), is24Hour)}
              </AppText>
            </Row>
            <ChipGroup
              label="How early"
              options={OFFSET_OPTIONS}
              value={offset.value}
              style={styles.offsets}
              chipStyle={styles.offset}
              onChange={offset.onChange}
            />
          </>
        )}
      </Card>
      {isOn.value && <ReminderBanner hasUnsavedReminder />}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingVertical: spacing.md },
  growing: { flexGrow: 1 },
  offsets: { gap: 6 },
  offset: { flexGrow: 1, paddingHorizontal: 6 },
});
