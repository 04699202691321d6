const { withAppDelegate } = require('expo/config-plugins');

const LAUNCH_RETURN_STATEMENT =
  '    return super.application(application, didFinishLaunchingWithOptions: launchOptions)';

// The directory is created here because the attribute can only be set on one that exists.
const EXCLUSION_SOURCE = `    // Exclude expo-sqlite's directory from iCloud and computer backups.
    do {
      var databaseDirectory = try FileManager.default
        .url(for: .documentDirectory, in: .userDomainMask, appropriateFor: nil, create: true)
        .appendingPathComponent("SQLite", isDirectory: true)
      try FileManager.default.createDirectory(at: databaseDirectory, withIntermediateDirectories: true)
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      try databaseDirectory.setResourceValues(resourceValues)
    } catch {
      NSLog("Failed to exclude Documents/SQLite from backups: %@", error.localizedDescription)
    }

`;

function insertExclusion(appDelegateSource) {
  if (appDelegateSource.includes(EXCLUSION_SOURCE)) {
    return appDelegateSource;
  }
  if (!appDelegateSource.includes(LAUNCH_RETURN_STATEMENT)) {
    throw new Error(
      `Cannot insert the backup exclusion: AppDelegate.swift lacks "${LAUNCH_RETURN_STATEMENT.trim()}"`,
    );
  }
  return appDelegateSource.replace(
    LAUNCH_RETURN_STATEMENT,
    EXCLUSION_SOURCE + LAUNCH_RETURN_STATEMENT,
  );
}

/** Keeps the database out of iOS backups, which include the Documents directory by default. */
function withDatabaseBackupExclusion(config) {
  return withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = insertExclusion(modConfig.modResults.contents);
    return modConfig;
  });
}

module.exports = withDatabaseBackupExclusion;
