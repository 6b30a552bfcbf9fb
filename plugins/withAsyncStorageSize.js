const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/** AsyncStorage rejects writes on Android once its database exceeds 6 MB by default. */
const DATABASE_SIZE_MB = 200;

module.exports = function withAsyncStorageSize(config) {
  return withGradleProperties(config, (gradleConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(DATABASE_SIZE_MB),
    );
    return gradleConfig;
  });
};
