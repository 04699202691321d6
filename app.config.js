const { version } = require('./package.json');
const { colors } = require('./src/theme/tokens');

// A development build needs INTERNET to reach Metro. Its identifier differs from the release
// build's, so it installs beside that build and a store rejects it.
const isDevelopmentBuild = process.env.APP_VARIANT === 'development';
const applicationId = isDevelopmentBuild ? 'app.keepup.journal.dev' : 'app.keepup.journal';

// The app template or a library declares each of these. WAKE_LOCK and ACCESS_NETWORK_STATE stay:
// the audio player needs them, and neither permits network traffic.
const UNUSED_PERMISSIONS = [
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.RECORD_AUDIO',
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
];

module.exports = {
  name: isDevelopmentBuild ? 'Keepup Dev' : 'Keepup',
  slug: 'keepup',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: colors.background,
  primaryColor: colors.accent,
  icon: './assets/icon.png',
  updates: { enabled: false },
  ios: {
    bundleIdentifier: applicationId,
    buildNumber: '1',
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: applicationId,
    versionCode: 1,
    allowBackup: false,
    // Without this permission, Android 12+ delivers a reminder up to an hour late.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: isDevelopmentBuild
      ? UNUSED_PERMISSIONS
      : [...UNUSED_PERMISSIONS, 'android.permission.INTERNET'],
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon-foreground.png',
      monochromeImage: './assets/adaptive-icon-monochrome.png',
      backgroundColor: colors.backgroundTop,
    },
  },
  plugins: [
    // Mods run in reverse order, so this plugin must precede the one that adds the entitlement.
    './plugins/withoutPushEntitlement',
    ['expo-notifications', { icon: './assets/notification-icon.png', color: colors.accentDeep }],
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 200, backgroundColor: colors.background },
    ],
    // Without scene support, a build made with Xcode 27 crashes at launch.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    './plugins/withDatabaseBackupExclusion',
    './plugins/withAndroidAccentColor',
  ],
};
