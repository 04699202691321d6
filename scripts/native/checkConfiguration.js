const fs = require('node:fs');
const path = require('node:path');
const { REPOSITORY_ROOT, runExpo } = require('./runExpo');

const CONFIGURATION_INPUTS = ['app.config.js', 'package.json', 'assets', 'plugins', 'src/theme'];

const INTERNET_PERMISSION = 'android.permission.INTERNET';
const EXPECTED_BLOCKED_PERMISSIONS = [
  INTERNET_PERMISSION,
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.RECORD_AUDIO',
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
];
const AUDIO_PLAYER_PERMISSIONS = [
  'android.permission.WAKE_LOCK',
  'android.permission.ACCESS_NETWORK_STATE',
];

// Expo reads and writes android/ and ios/ in the project, so the checks run in a copy without them.
function copyProject(projectDirectory) {
  for (const inputPath of CONFIGURATION_INPUTS) {
    fs.cpSync(path.join(REPOSITORY_ROOT, inputPath), path.join(projectDirectory, inputPath), {
      recursive: true,
    });
  }
  fs.symlinkSync(
    path.join(REPOSITORY_ROOT, 'node_modules'),
    path.join(projectDirectory, 'node_modules'),
    'junction',
  );
}

function introspectConfiguration(options) {
  const output = runExpo(['config', '--type', 'introspect', '--json'], options);
  return JSON.parse(output)._internal.modResults;
}

// Introspection omits source files, so this one requires a generated Xcode project.
function generateAppDelegate(projectDirectory) {
  runExpo(['prebuild', '--platform', 'ios', '--no-install'], { projectDirectory });
  return fs.readFileSync(path.join(projectDirectory, 'ios/Keepup/AppDelegate.swift'), 'utf8');
}

/** Returns 'declared', 'blocked' or 'absent'. A library can still add an absent permission. */
function getPermissionState(android, permission) {
  const element = android.manifest.manifest['uses-permission'].find(
    ({ $ }) => $['android:name'] === permission,
  );
  if (!element) {
    return 'absent';
  }
  return element.$['tools:node'] === 'remove' ? 'blocked' : 'declared';
}

function getResourceValue(elements, name) {
  return elements.find(({ $ }) => $.name === name)?._;
}

function checkAndroid(release, development) {
  const [application] = release.manifest.manifest.application;
  const appTheme = release.styles.resources.style.find(({ $ }) => $.name === 'AppTheme');
  const strings = release.strings.resources.string;

  return [
    ...EXPECTED_BLOCKED_PERMISSIONS.map((permission) => [
      `android blocks ${permission}`,
      getPermissionState(release, permission) === 'blocked',
    ]),
    ...AUDIO_PLAYER_PERMISSIONS.map((permission) => [
      `android does not block ${permission}`,
      getPermissionState(release, permission) !== 'blocked',
    ]),
    [
      'android development builds declare INTERNET',
      getPermissionState(development, INTERNET_PERMISSION) === 'declared',
    ],
    [
      'android declares exact alarms',
      getPermissionState(release, 'android.permission.SCHEDULE_EXACT_ALARM') === 'declared',
    ],
    [
      'android has no background audio',
      getPermissionState(release, 'android.permission.FOREGROUND_SERVICE') === 'absent' &&
        !application.service?.length,
    ],
    ['android has no cloud backup', application.$['android:allowBackup'] === 'false'],
    [
      'android uses the dark style',
      getResourceValue(strings, 'expo_system_ui_user_interface_style') === 'dark',
    ],
    [
      'android dialogs use the accent color',
      getResourceValue(appTheme.item, 'colorAccent') === '@color/colorPrimary',
    ],
  ];
}

function checkIos({ infoPlist, entitlements }, appDelegateSource) {
  return [
    ['ios has no microphone usage', !('NSMicrophoneUsageDescription' in infoPlist)],
    ['ios has no background audio or other background mode', !infoPlist.UIBackgroundModes?.length],
    ['ios has no push entitlement', !('aps-environment' in entitlements)],
    ['ios has no cloud backup', appDelegateSource.includes('isExcludedFromBackup = true')],
    ['ios supports scenes', 'UIApplicationSceneManifest' in infoPlist],
    ['ios uses the dark style', infoPlist.UIUserInterfaceStyle === 'Dark'],
  ];
}

/** Copies the project to `projectDirectory` and returns `[description, hasPassed]` pairs. */
function checkConfiguration(projectDirectory) {
  copyProject(projectDirectory);
  const release = introspectConfiguration({ projectDirectory });
  const development = introspectConfiguration({ projectDirectory, appVariant: 'development' });
  return [
    ...checkAndroid(release.android, development.android),
    ...checkIos(release.ios, generateAppDelegate(projectDirectory)),
  ];
}

module.exports = { checkConfiguration };
