const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

// Android's default of 6 MB is too small for the offline cache of a few large projects.
const ASYNC_STORAGE_SIZE_MB = 64;

/** @type {import('expo/config-plugins').ConfigPlugin} */
exports.withAsyncStorageSize = (config) =>
  withGradleProperties(config, (gradleConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(ASYNC_STORAGE_SIZE_MB),
    );
    return gradleConfig;
  });
