// Runs the Expo CLI without network access or telemetry. Node's --conditions flag selects the entry in package.json.
process.env.EXPO_OFFLINE ??= "1";
process.env.EXPO_NO_TELEMETRY ??= "1";

require("expo/bin/cli");
