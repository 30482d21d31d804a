const { AndroidConfig, withAndroidManifest, withGradleProperties } = require("expo/config-plugins");

/** The default of 6 MB cannot hold the command histories and jobs of many servers. */
const ASYNC_STORAGE_SIZE_MB = 256;

function withAsyncStorageSize(config) {
  return withGradleProperties(config, (modConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      "AsyncStorage_db_size_in_MB",
      String(ASYNC_STORAGE_SIZE_MB),
    );
    return modConfig;
  });
}

/** Split screen, foldables and ChromeOS windows resize the activity. */
function withResizableActivity(config) {
  return withAndroidManifest(config, (modConfig) => {
    AndroidConfig.Manifest.getMainActivityOrThrow(modConfig.modResults).$["android:resizeableActivity"] = "true";
    return modConfig;
  });
}

/** Sets what app.json has no field for. */
module.exports = function withAndroidSettings(config) {
  return withResizableActivity(withAsyncStorageSize(config));
};
