import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { Field } from '../../components/forms/Field';
import { Icon } from '../../components/Icon';
import { CategoryTile } from '../../components/IconTile';
import { ItemSummary } from '../../components/ItemSummary';
import { toggleItem } from '../../lib/toggleItem';
import { colors, spacing } from '../../theme/tokens';

/** Edits the form's `scheduleIds`. */
export function ScheduleChecklist({ control, label, schedules, describeSchedule }) {
  const { field, fieldState } = useController({ control, name: 'scheduleIds' });
  return (
    <Field label={label} error={fieldState.error}>
      {schedules.map((schedule) => {
        const isChecked = field.value.includes(schedule.id);
        return (
          <Card
            key={schedule.id}
            role="checkbox"
            aria-label={schedule.title}
            aria-checked={isChecked}
            style={styles.card}
            onPress={() => field.onChange(toggleItem(field.value, schedule.id).sort())}
          >
            <ItemSummary
              tile={<CategoryTile category={schedule.category} />}
              title={schedule.title}
              details={describeSchedule(schedule)}
              trailing={
                <Icon
                  name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
                  size={28}
                  color={isChecked ? colors.accent : colors.textMuted}
                />
              }
            />
          </Card>
        );
      })}
    </Field>
  );
}

/** The ids are sorted, so that unticking and ticking a row again leaves the form unchanged. */
export function listSortedIds(schedules) {
  return schedules.map(({ id }) => id).sort();
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md },
});
