import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useReducedMotion } from 'react-native-reanimated';

import { useReminderRefresh } from '../features/reminders/reminderHooks';
import { useHasOpenOverlay } from '../hooks/useOpenOverlay';
import { useTimeZoneReload } from '../hooks/useTimeZoneReload';
import { CompletionEditorScreen } from '../screens/completions/CompletionEditorScreen';
import { HistoryScreen } from '../screens/completions/HistoryScreen';
import { GoalEditorScreen } from '../screens/goals/GoalEditorScreen';
import { JournalEditorScreen } from '../screens/journal/JournalEditorScreen';
import { PauseScreen } from '../screens/sessions/PauseScreen';
import { ResumeScreen } from '../screens/sessions/ResumeScreen';
import { SessionDetailScreen } from '../screens/sessions/SessionDetailScreen';
import { SessionEditorScreen } from '../screens/sessions/SessionEditorScreen';
import { RestoreScreen } from '../screens/settings/RestoreScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { navigationTheme } from '../theme/libraryThemes';
import { durations } from '../theme/tokens';
import { ReminderResponder } from './ReminderResponder';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator();

// Editors slide up as cards. A native modal would cover the sheets, dialogs and toasts on iOS.
const EDITOR_OPTIONS = { animation: 'slide_from_bottom', animationDuration: durations.normal };

function StackNavigator() {
  const isMotionReduced = useReducedMotion();
  const motionOptions = isMotionReduced ? { animation: 'none' } : {};
  return (
    <Stack.Navigator screenOptions={{ headerShown: false, ...motionOptions }}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="SessionDetail" component={SessionDetailScreen} />
      <Stack.Screen name="History" component={HistoryScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="Restore" component={RestoreScreen} />
      <Stack.Group screenOptions={{ ...EDITOR_OPTIONS, ...motionOptions }}>
        <Stack.Screen name="SessionEditor" component={SessionEditorScreen} />
        <Stack.Screen name="CompletionEditor" component={CompletionEditorScreen} />
        <Stack.Screen name="JournalEditor" component={JournalEditorScreen} />
        <Stack.Screen name="GoalEditor" component={GoalEditorScreen} />
        <Stack.Screen name="Pause" component={PauseScreen} />
        <Stack.Screen name="Resume" component={ResumeScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}

/** Hides the screens from screen readers while a sheet or dialog covers them. */
function OverlayBackground({ children }) {
  return (
    <View aria-hidden={useHasOpenOverlay()} collapsable={false} style={styles.background}>
      {children}
    </View>
  );
}

/** A component of its own, so that the state of these hooks does not re-render the navigator. */
function DeviceWatcher() {
  useReminderRefresh();
  useTimeZoneReload();
  return null;
}

export function AppNavigator() {
  const [isReady, setIsReady] = useState(false);
  return (
    <NavigationContainer
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
      onReady={() => setIsReady(true)}
    >
      <Portal.Host>
        <OverlayBackground>
          <StackNavigator />
        </OverlayBackground>
        <DeviceWatcher />
        {isReady && <ReminderResponder />}
      </Portal.Host>
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({
  background: { flex: 1 },
});
