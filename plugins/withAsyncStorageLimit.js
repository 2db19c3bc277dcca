const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/** Raises the size limit of AsyncStorage's Android database, which defaults to 6 MB. */
module.exports = function withAsyncStorageLimit(config, { megabyteCount }) {
  return withGradleProperties(config, (modConfig) => {
    modConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(megabyteCount),
    );
    return modConfig;
  });
};
