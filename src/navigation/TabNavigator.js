import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { GoalsScreen } from '../screens/goals/GoalsScreen';
import { JournalScreen } from '../screens/journal/JournalScreen';
import { SessionsScreen } from '../screens/sessions/SessionsScreen';
import { StatsScreen } from '../screens/stats/StatsScreen';
import { TodayScreen } from '../screens/today/TodayScreen';
import { colors, radii, spacing } from '../theme/tokens';

const Tab = createBottomTabNavigator();

const TAB_BAR_HEIGHT = 64;
const TABS = [
  { name: 'Today', component: TodayScreen, icon: 'calendar-today' },
  { name: 'Sessions', component: SessionsScreen, icon: 'soccer-field' },
  { name: 'Journal', component: JournalScreen, icon: 'notebook-outline' },
  { name: 'Goals', component: GoalsScreen, icon: 'flag-variant-outline' },
  { name: 'Stats', component: StatsScreen, icon: 'chart-bar' },
];

function createTabOptions(name, icon) {
  return {
    tabBarAccessibilityLabel: name,
    tabBarIcon: ({ focused, color }) => (
      <View style={[styles.icon, focused && styles.focusedIcon]}>
        <Icon name={icon} color={color} />
      </View>
    ),
    tabBarLabel: ({ color }) => (
      <AppText variant="caption" color={color} isCompact numberOfLines={1} style={styles.label}>
        {name}
      </AppText>
    ),
  };
}

export function TabNavigator() {
  const insets = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.accent,
        tabBarInactiveTintColor: colors.textMuted,
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, paddingTop: spacing.xs },
      }}
    >
      {TABS.map(({ name, component, icon }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          options={createTabOptions(name, icon)}
        />
      ))}
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  icon: {
    width: 52,
    height: 30,
    borderRadius: radii.field,
    alignItems: 'center',
    justifyContent: 'center',
  },
  focusedIcon: { backgroundColor: colors.accentTint },
  label: { marginTop: 3, marginHorizontal: -spacing.xs, fontSize: 11 },
});
