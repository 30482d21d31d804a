const { withInfoPlist } = require("expo/config-plugins");

/** expo-task-manager declares the background mode "fetch". The app's only task needs "processing". */
module.exports = function withIosSettings(config) {
  return withInfoPlist(config, (modConfig) => {
    const infoPlist = modConfig.modResults;
    infoPlist.UIBackgroundModes = infoPlist.UIBackgroundModes.filter((mode) => mode !== "fetch");
    return modConfig;
  });
};
