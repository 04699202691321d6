const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/**
 * A test file sees only a copy of `process.env`, so assigning TZ there has no effect. An
 * environment runs outside that sandbox, and gives the file a global that sets the real variable.
 */
module.exports = class TimeZoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.initialTimeZone = process.env.TZ ?? Intl.DateTimeFormat().resolvedOptions().timeZone;
    this.global.setProcessTimeZone = (timeZone) => {
      process.env.TZ = timeZone;
    };
  }

  async teardown() {
    process.env.TZ = this.initialTimeZone;
    await super.teardown();
  }
};
