import { reloadAppAsync } from 'expo';
import { startActivityAsync } from 'expo-intent-launcher';
import { openSettings } from 'expo-linking';
import { hideAsync, preventAutoHideAsync } from 'expo-splash-screen';
import { Platform } from 'react-native';
import { createSystem, keepSplashScreenVisible } from '../../src/services/system';

jest.mock('expo', () => ({ reloadAppAsync: jest.fn() }));
jest.mock('expo-constants', () => ({
  expoConfig: { version: '2.3.4', android: { package: 'app.keepup.journal' } },
}));
jest.mock('expo-intent-launcher', () => ({
  ActivityAction: { REQUEST_SCHEDULE_EXACT_ALARM: 'android.settings.REQUEST_SCHEDULE_EXACT_ALARM' },
  startActivityAsync: jest.fn(),
}));
jest.mock('expo-linking', () => ({ openSettings: jest.fn() }));
jest.mock('expo-splash-screen', () => ({ hideAsync: jest.fn(), preventAutoHideAsync: jest.fn() }));

function mockPlatform(name, version) {
  jest.replaceProperty(Platform, 'OS', name);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
}

afterEach(() => jest.restoreAllMocks());

test('reads the version from the app config', () => {
  expect(createSystem().appVersion).toBe('2.3.4');
});

test("opens the app's system settings", async () => {
  await createSystem().openSettings();

  expect(openSettings).toHaveBeenCalledTimes(1);
});

test("opens this app's exact alarm settings on Android 12", async () => {
  mockPlatform('android', 31);

  await createSystem().openAlarmSettings();

  expect(startActivityAsync).toHaveBeenCalledWith('android.settings.REQUEST_SCHEDULE_EXACT_ALARM', {
    data: 'package:app.keepup.journal',
  });
});

test.each([
  ['android', 30],
  ['ios', '31.0'],
])('has no alarm settings on %s version %s', (name, version) => {
  mockPlatform(name, version);

  expect(createSystem().openAlarmSettings).toBeNull();
});

test('reloads the app without forwarding a press event as the reason', async () => {
  await createSystem().reloadApp({ nativeEvent: {} });

  expect(reloadAppAsync).toHaveBeenCalledWith();
});

test('prevents the splash screen from hiding automatically', () => {
  keepSplashScreenVisible();

  expect(preventAutoHideAsync).toHaveBeenCalledTimes(1);
});

test('hides the splash screen', async () => {
  await createSystem().hideSplashScreen();

  expect(hideAsync).toHaveBeenCalledTimes(1);
});
