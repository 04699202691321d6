import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { SegmentedControl } from '../../components/forms/SegmentedControl';
import { Toggle } from '../../components/forms/Toggle';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { StackHeader } from '../../components/layout/StackHeader';
import { ReminderBanner } from '../../components/ReminderBanner';
import { SettingRow } from '../../components/SettingRow';
import { useServices } from '../../hooks/useServices';
import { colors, spacing } from '../../theme/tokens';
import { DataSettings } from './DataSettings';
import { ReminderSettings } from './ReminderSettings';
import { SettingsGroup } from './SettingsGroup';
import { useSetting } from './useSetting';

const WEEK_START_OPTIONS = [
  { value: 1, label: 'Mon', accessibilityLabel: 'Monday' },
  { value: 0, label: 'Sun', accessibilityLabel: 'Sunday' },
];

function TrainingSettings() {
  return (
    <SettingsGroup title="Training">
      <SettingRow icon="volume-high" label="Completion sound">
        <Toggle label="Completion sound" {...useSetting('soundOn')} />
      </SettingRow>
      <SettingRow icon="calendar-week-begin" label="Week starts">
        <SegmentedControl
          label="Week starts"
          options={WEEK_START_OPTIONS}
          isInline
          {...useSetting('weekStart')}
        />
      </SettingRow>
    </SettingsGroup>
  );
}

function About() {
  const { system } = useServices();
  return (
    <View style={styles.about}>
      <AppText variant="figure" style={styles.wordmark}>
        Keep
        <AppText variant="figure" color={colors.accent} style={styles.wordmark}>
          up
        </AppText>
      </AppText>
      <AppText variant="secondary" isCentered>
        Version {system.appVersion} · Your data stays on this phone
      </AppText>
    </View>
  );
}

export function SettingsScreen() {
  return (
    <Screen>
      <StackHeader title="Settings" />
      <ScrollContent>
        <ReminderBanner />
        <TrainingSettings />
        <ReminderSettings />
        <DataSettings />
        <About />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  about: { alignItems: 'center', marginTop: spacing.md },
  wordmark: { letterSpacing: 2 },
});
