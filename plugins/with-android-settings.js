const { AndroidConfig, withAndroidManifest, withGradleProperties, withPlugins } = require("expo/config-plugins");

const { addMetaDataItemToMainApplication, getMainActivityOrThrow, getMainApplicationOrThrow } = AndroidConfig.Manifest;

/** The default of 6 MB cannot hold the command histories and jobs of many servers. */
const ASYNC_STORAGE_SIZE_MB = 256;
const TOUCHSCREEN_FEATURE = "android.hardware.touchscreen";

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
function allowResizing(manifestFile) {
  getMainActivityOrThrow(manifestFile).$["android:resizeableActivity"] = "true";
}

/** Attaching a keyboard or a touchpad changes "navigation", which would recreate the activity and empty its forms. */
function handleInputDeviceChanges(manifestFile) {
  const attributes = getMainActivityOrThrow(manifestFile).$;
  const configChanges = new Set([...attributes["android:configChanges"].split("|"), "navigation", "touchscreen"]);
  attributes["android:configChanges"] = [...configChanges].join("|");
}

/** Some Chromebooks have no touchscreen. */
function makeTouchscreenOptional({ manifest }) {
  const otherFeatures = (manifest["uses-feature"] ?? []).filter(({ $ }) => $["android:name"] !== TOUCHSCREEN_FEATURE);
  manifest["uses-feature"] = [
    ...otherFeatures,
    { $: { "android:name": TOUCHSCREEN_FEATURE, "android:required": "false" } },
  ];
}

/** Both services of the system's WebView contact Google. The app's pages load no URL for Safe Browsing to check. */
function disableWebViewServices(manifestFile) {
  const application = getMainApplicationOrThrow(manifestFile);
  addMetaDataItemToMainApplication(application, "android.webkit.WebView.MetricsOptOut", "true");
  addMetaDataItemToMainApplication(application, "android.webkit.WebView.EnableSafeBrowsing", "false");
}

function withManifestSettings(config) {
  return withAndroidManifest(config, (modConfig) => {
    allowResizing(modConfig.modResults);
    handleInputDeviceChanges(modConfig.modResults);
    makeTouchscreenOptional(modConfig.modResults);
    disableWebViewServices(modConfig.modResults);
    return modConfig;
  });
}

/** Sets what app.json has no field for. */
module.exports = function withAndroidSettings(config) {
  return withPlugins(config, [withAsyncStorageSize, withManifestSettings]);
};
