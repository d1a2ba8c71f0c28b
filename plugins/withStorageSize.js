const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

// Android's default of 6 MB would not hold 500 full notes.
const SIZE_MB = '100';

module.exports = (config) =>
  withGradleProperties(config, (mod) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      'AsyncStorage_db_size_in_MB',
      SIZE_MB,
    );
    return mod;
  });
