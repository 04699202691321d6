import { reloadAppAsync } from 'expo';
import Constants from 'expo-constants';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import { openSettings } from 'expo-linking';
import { hideAsync, preventAutoHideAsync } from 'expo-splash-screen';
import { Platform } from 'react-native';

const ANDROID_12_API_LEVEL = 31;

async function openAlarmSettings() {
  await startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, {
    data: `package:${Constants.expoConfig.android.package}`,
  });
}

/** Call before the first render. The splash screen then stays until `hideSplashScreen()`. */
export function keepSplashScreenVisible() {
  preventAutoHideAsync();
}

export function createSystem() {
  const hasAlarmSettings = Platform.OS === 'android' && Platform.Version >= ANDROID_12_API_LEVEL;

  // The wrappers drop their arguments, so a press event never reaches a native function.
  return {
    appVersion: Constants.expoConfig.version,
    openSettings: () => openSettings(),
    openAlarmSettings: hasAlarmSettings ? openAlarmSettings : null,
    reloadApp: () => reloadAppAsync(),
    hideSplashScreen: () => hideAsync(),
  };
}
