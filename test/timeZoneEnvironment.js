const PresetEnvironment = require(require('jest-expo/ios/jest-preset').testEnvironment);

/** Tests see a copy of `process.env`, so only the environment can change the process's zone. */
module.exports = class TimeZoneEnvironment extends PresetEnvironment {
  async setup() {
    await super.setup();
    this.global.setProcessTimeZone = (timeZone) => {
      process.env.TZ = timeZone;
    };
    this.global.setProcessTimeZone('UTC');
  }
};
