const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/**
 * Sets the size limit of AsyncStorage's Android database, which is 6 MB by default.
 *
 * @type {import('expo/config-plugins').ConfigPlugin<{ maxSizeMb: number }>}
 */
const withAsyncStorageSize = (config, { maxSizeMb }) =>
  withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(maxSizeMb),
    );
    return gradleConfig;
  });

module.exports = withAsyncStorageSize;
