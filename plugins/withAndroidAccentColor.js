const { AndroidConfig, withAndroidStyles } = require('expo/config-plugins');

/** Tints Android's date and time dialogs and text handles with the config's `primaryColor`. */
function withAndroidAccentColor(config) {
  return withAndroidStyles(config, (modConfig) => {
    modConfig.modResults = AndroidConfig.Styles.assignStylesValue(modConfig.modResults, {
      add: true,
      parent: AndroidConfig.Styles.getAppThemeGroup(),
      name: 'colorAccent',
      value: '@color/colorPrimary',
    });
    return modConfig;
  });
}

module.exports = withAndroidAccentColor;
