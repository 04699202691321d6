import withDatabaseBackupExclusion from '../../plugins/withDatabaseBackupExclusion';

jest.mock('expo/config-plugins', () => ({ withAppDelegate: (config, mod) => mod(config) }));

const APP_DELEGATE_SOURCE = `
    reactNativeFactory = factory

    return super.application(application, didFinishLaunchingWithOptions: launchOptions)
  }`;

function applyPlugin(contents) {
  return withDatabaseBackupExclusion({ modResults: { contents } }).modResults.contents;
}

test('excludes the SQLite directory before the launch method returns', () => {
  expect(applyPlugin(APP_DELEGATE_SOURCE)).toMatch(
    /"SQLite".*isExcludedFromBackup = true.*return super\.application/s,
  );
});

test('changes nothing when applied a second time', () => {
  const modifiedSource = applyPlugin(APP_DELEGATE_SOURCE);

  expect(applyPlugin(modifiedSource)).toBe(modifiedSource);
});

test('throws when the template has no launch return statement', () => {
  expect(() => applyPlugin('class AppDelegate {}')).toThrow('Cannot insert the backup exclusion');
});
