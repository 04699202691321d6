import { format } from 'date-fns/format';
import { startTransition, useEffect, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '../../src/components/AppText';
import { Button } from '../../src/components/Button';
import { ChipGroup } from '../../src/components/forms/Chip';
import { Field } from '../../src/components/forms/Field';
import { Row } from '../../src/components/layout/Row';
import { Touchable } from '../../src/components/Touchable';
import { spacing } from '../../src/theme/tokens';
import { SCENARIOS } from './scenarios';

const DEBOUNCE_MS = 100;
const SCENARIO_OPTIONS = Object.entries(SCENARIOS).map(([value, { label }]) => ({ value, label }));
const PERMISSION_OPTIONS = [
  { value: 'granted', label: 'Granted' },
  { value: 'denied', label: 'Denied' },
  { value: 'undetermined', label: 'Not asked' },
];

/** A rebuild changes the state once per reminder. One render afterwards keeps the app responsive. */
function useNotifierState(notifier) {
  const [state, setState] = useState(notifier.getState);
  useEffect(() => {
    let timeout;
    return notifier.subscribeToState(() => {
      clearTimeout(timeout);
      timeout = setTimeout(() => startTransition(() => setState(notifier.getState())), DEBOUNCE_MS);
    });
  }, [notifier]);
  return state;
}

function PendingReminder({ reminder: { id, title, fireDate, canMarkDone }, notifier }) {
  return (
    <Row>
      <Touchable style={styles.reminder} onPress={() => notifier.tapReminder(id)}>
        <AppText variant="strong">{title}</AppText>
        <AppText variant="caption">{format(fireDate, 'EEE, MMM d, HH:mm')}</AppText>
      </Touchable>
      {canMarkDone && (
        <Button
          label="Mark done"
          variant="link"
          isSmall
          onPress={() => notifier.tapReminder(id, 'markDone')}
        />
      )}
    </Row>
  );
}

function openScenario(scenario) {
  const searchParams = new URLSearchParams(window.location.search);
  searchParams.set('scenario', scenario);
  window.location.assign(`?${searchParams}`);
}

export function PreviewControls({ preview }) {
  const { scenario, notifier, faults, setPermission, resetDatabase } = preview;
  const { permission, pendingReminders } = useNotifierState(notifier);
  return (
    <View role="complementary" aria-label="Preview controls" style={styles.panel}>
      <AppText variant="figure">Preview controls</AppText>
      <Field label="Data">
        <ChipGroup
          label="Scenario"
          options={SCENARIO_OPTIONS}
          value={scenario}
          onChange={openScenario}
        />
      </Field>
      <Field label="Notification permission">
        <ChipGroup
          label="Notification permission"
          options={PERMISSION_OPTIONS}
          value={permission}
          onChange={setPermission}
        />
      </Field>
      <Row>
        <Button
          label="Fail the next write"
          variant="outline"
          isSmall
          onPress={faults.failNextWrite}
        />
        <Button label="Reset this data" variant="danger" isSmall onPress={resetDatabase} />
      </Row>
      <AppText variant="label">Pending reminders: {pendingReminders.length} (click to tap)</AppText>
      <ScrollView>
        {pendingReminders.map((reminder) => (
          <PendingReminder key={reminder.id} reminder={reminder} notifier={notifier} />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { width: 360, height: 846, maxHeight: '96%', gap: spacing.lg },
  reminder: { flex: 1, paddingVertical: 6 },
});
