import { execFileSync } from "node:child_process";
import { cpSync, existsSync, readdirSync, readFileSync, symlinkSync } from "node:fs";
import path from "node:path";
import { XML } from "expo/config-plugins";
import { parse as parsePlist } from "plist";
import { LANGUAGES } from "@/core/settings/languages";
import { dependencies } from "../package.json";
import { createTemporaryDirectory, removeDirectory } from "./support/temporary-directory";

const PROJECT_FILES = ["app.json", "package.json", "assets", "modules", "plugins", "src/locales"];
const LOCAL_MODULE_CLASSES = ["EscapeKeyModule", "NativeFilesModule", "StoreBillingModule"];
// iOS names Simplified Chinese by its script, and Android's libraries by its region.
const IOS_LOCALES = LANGUAGES.map((language) => (language === "zh" ? "zh-Hans" : language));
const ANDROID_LOCALES = LANGUAGES.map((language) => (language === "zh" ? "zh-CN" : language));

const projectDirectory = createTemporaryDirectory();
let manifest;
let infoPlist;

function readGeneratedFile(relativePath) {
  return readFileSync(path.join(projectDirectory, relativePath), "utf8");
}

async function parseManifest(xml) {
  return (await XML.parseXMLAsync(xml)).manifest;
}

function runNodeScript(scriptPath, ...args) {
  const options = { cwd: projectDirectory, env: { ...process.env, CI: "1" }, stdio: "pipe", encoding: "utf8" };
  return execFileSync(process.execPath, [path.resolve(scriptPath), ...args], options);
}

/** Gradle merges the libraries' manifests into the app's, which can remove their permissions. */
async function getMergedPermissions() {
  const packageDirectories = Object.keys(dependencies).map((name) => `node_modules/${name}`);
  const libraryManifests = [...packageDirectories, ...readdirSync("modules").map((name) => `modules/${name}`)]
    .map((directory) => `${directory}/android/src/main/AndroidManifest.xml`)
    .filter((manifestPath) => existsSync(manifestPath))
    .map((manifestPath) => parseManifest(readFileSync(manifestPath, "utf8")));
  const permissions = [manifest, ...(await Promise.all(libraryManifests))]
    .flatMap((root) => root["uses-permission"] ?? [])
    .map(({ $ }) => ({ name: $["android:name"], isRemoved: $["tools:node"] === "remove" }));
  const removedNames = permissions.filter(({ isRemoved }) => isRemoved).map(({ name }) => name);
  const names = permissions.map(({ name }) => name).filter((name) => !removedNames.includes(name));
  return [...new Set(names)].map((name) => name.replace("android.permission.", "")).sort();
}

beforeAll(async () => {
  for (const name of PROJECT_FILES) cpSync(name, path.join(projectDirectory, name), { recursive: true });
  symlinkSync(path.resolve("node_modules"), path.join(projectDirectory, "node_modules"));
  runNodeScript("scripts/expo.js", "prebuild", "--no-install");
  manifest = await parseManifest(readGeneratedFile("android/app/src/main/AndroidManifest.xml"));
  infoPlist = parsePlist(readGeneratedFile("ios/Siteskiff/Info.plist"));
});

afterAll(() => removeDirectory(projectDirectory));

test.each([
  ["apple", LOCAL_MODULE_CLASSES],
  ["android", [...LOCAL_MODULE_CLASSES, "EscapeKeyPackage"]],
])("autolinking finds the classes of the local modules for %s", (platform, expectedClassNames) => {
  const output = runNodeScript("node_modules/expo/bin/autolinking", "resolve", "--platform", platform, "--json");

  expect(output.match(/\w+/g)).toEqual(expect.arrayContaining(expectedClassNames));
});

describe("Android", () => {
  test("has the application id", () => {
    expect(readGeneratedFile("android/app/build.gradle")).toContain("applicationId 'com.siteskiff.app'");
  });

  test("requests only the permissions in use", async () => {
    expect(await getMergedPermissions()).toEqual([
      "ACCESS_NETWORK_STATE",
      // expo-screen-capture registers a callback at startup that throws without it.
      "DETECT_SCREEN_CAPTURE",
      "FOREGROUND_SERVICE",
      "FOREGROUND_SERVICE_DATA_SYNC",
      "INTERNET",
      "POST_NOTIFICATIONS",
      // WorkManager schedules the background task again after a reboot.
      "RECEIVE_BOOT_COMPLETED",
      "USE_BIOMETRIC",
      "USE_FINGERPRINT",
      "VIBRATE",
      "WAKE_LOCK",
      "com.android.vending.BILLING",
    ]);
  });

  test("declares the foreground service as dataSync", () => {
    expect(manifest.application[0].service[0].$).toEqual({
      "android:name": "app.notifee.core.ForegroundService",
      "android:exported": "false",
      "android:foregroundServiceType": "dataSync",
    });
  });

  test("is resizable", () => {
    expect(manifest.application[0].activity[0].$["android:resizeableActivity"]).toBe("true");
  });

  test.each([
    ["it is resized", ["orientation", "screenSize", "screenLayout", "smallestScreenSize"]],
    ["a keyboard is attached", ["keyboard", "keyboardHidden", "navigation"]],
    ["the language changes", ["locale"]],
  ])("keeps the activity when %s", (_description, expectedChanges) => {
    const configChanges = manifest.application[0].activity[0].$["android:configChanges"];

    expect(configChanges.split("|")).toEqual(expect.arrayContaining(expectedChanges));
  });

  test("installs on a Chromebook without a touchscreen", () => {
    expect(manifest["uses-feature"]).toEqual([
      { $: { "android:name": "android.hardware.touchscreen", "android:required": "false" } },
    ]);
  });

  test.each([
    ["expo.modules.updates.ENABLED", "false"],
    ["android.webkit.WebView.MetricsOptOut", "true"],
    ["android.webkit.WebView.EnableSafeBrowsing", "false"],
  ])("contacts no vendor's host: %s is %s", (name, value) => {
    expect(manifest.application[0]["meta-data"]).toContainEqual({
      $: { "android:name": name, "android:value": value },
    });
  });

  test("offers each language in the system's per-app language setting", async () => {
    const localeConfig = await XML.parseXMLAsync(readGeneratedFile("android/app/src/main/res/xml/locales_config.xml"));

    expect(manifest.application[0].$["android:localeConfig"]).toBe("@xml/locales_config");
    expect(localeConfig["locale-config"].locale.map(({ $ }) => $["android:name"])).toEqual(ANDROID_LOCALES);
  });

  test("has no iOS usage texts, which lint rejects as translations without a default", () => {
    expect(readGeneratedFile("android/app/src/main/res/values-b+fr/strings.xml")).toBe("<resources/>");
  });

  test("stays out of backups, which would restore servers without their credentials", () => {
    expect(manifest.application[0].$["android:allowBackup"]).toBe("false");
  });

  test("raises the size limit of AsyncStorage", () => {
    expect(readGeneratedFile("android/gradle.properties")).toContain("AsyncStorage_db_size_in_MB=256");
  });

  test.each([
    "mipmap-anydpi-v26/ic_launcher.xml",
    "mipmap-xxxhdpi/ic_launcher_monochrome.webp",
    "drawable-xxxhdpi/notification_icon.png",
    "drawable-xxxhdpi/splashscreen_logo.png",
    "drawable-night-xxxhdpi/splashscreen_logo.png",
  ])("has the resource %s", (resourcePath) => {
    expect(readGeneratedFile(`android/app/src/main/res/${resourcePath}`)).not.toBe("");
  });
});

describe("iOS", () => {
  test("has the bundle identifier", () => {
    expect(readGeneratedFile("ios/Siteskiff.xcodeproj/project.pbxproj")).toMatch(
      /PRODUCT_BUNDLE_IDENTIFIER = "?com\.siteskiff\.app/,
    );
  });

  test("explains each permission in use, and declares no other", () => {
    const usageTexts = Object.entries(infoPlist).filter(([key]) => key.endsWith("UsageDescription"));

    expect(Object.fromEntries(usageTexts)).toEqual({
      NSFaceIDUsageDescription: expect.stringContaining("App lock"),
      NSLocalNetworkUsageDescription: expect.stringContaining("the servers you add"),
      NSPhotoLibraryAddUsageDescription: expect.stringContaining("share sheet"),
      NSPhotoLibraryUsageDescription: expect.stringContaining("uploads"),
    });
  });

  test("declares each language", () => {
    expect(infoPlist.CFBundleLocalizations).toEqual(IOS_LOCALES);
  });

  test.each(IOS_LOCALES.filter((locale) => locale !== "en"))("bundles each usage text in %s", (locale) => {
    const stringsPath = `${locale}.lproj/InfoPlist.strings`;
    const lines = readGeneratedFile(`ios/Siteskiff/Supporting/${stringsPath}`).split("\n");
    // NSFaceIDUsageDescription = "Siteskiff utilise Face ID…"; Expo does not escape a quotation mark in the text.
    const translatedKeys = lines.map((line) => /^(\w+) = "[^"]+";$/.exec(line)?.[1]);
    const usageKeys = Object.keys(infoPlist).filter((key) => key.endsWith("UsageDescription"));

    expect(translatedKeys.sort()).toEqual(usageKeys.sort());
    expect(readGeneratedFile("ios/Siteskiff.xcodeproj/project.pbxproj")).toContain(stringsPath);
  });

  test("shows its downloads in the Files app", () => {
    expect(infoPlist).toMatchObject({ UIFileSharingEnabled: true, LSSupportsOpeningDocumentsInPlace: true });
  });

  test("declares only the background mode in use", () => {
    expect(infoPlist.UIBackgroundModes).toEqual(["processing"]);
  });

  test("declares the encryption that it bundles", () => {
    expect(infoPlist.ITSAppUsesNonExemptEncryption).toBe(true);
  });

  test("may run the background task", () => {
    expect(infoPlist.BGTaskSchedulerPermittedIdentifiers).toEqual(["com.expo.modules.backgroundtask.processing"]);
  });

  test("allows multitasking on iPad", () => {
    expect(infoPlist.UIRequiresFullScreen).toBe(false);
    expect(infoPlist["UISupportedInterfaceOrientations~ipad"]).toHaveLength(4);
  });

  test("has light, dark and tinted icons", () => {
    const { images } = JSON.parse(readGeneratedFile("ios/Siteskiff/Images.xcassets/AppIcon.appiconset/Contents.json"));

    expect(images.map((image) => image.appearances?.[0].value ?? "light")).toEqual(["light", "dark", "tinted"]);
  });

  test("shows the logo on its splash screen", () => {
    expect(readGeneratedFile(`ios/Siteskiff/${infoPlist.UILaunchStoryboardName}.storyboard`)).toContain(
      "SplashScreenLogo",
    );
  });
});

describe("the iOS privacy manifest", () => {
  let privacyManifest;
  beforeAll(() => {
    privacyManifest = parsePlist(readGeneratedFile("ios/Siteskiff/PrivacyInfo.xcprivacy"));
  });

  test("is a resource of the app", () => {
    expect(readGeneratedFile("ios/Siteskiff.xcodeproj/project.pbxproj")).toContain(
      "PrivacyInfo.xcprivacy in Resources",
    );
  });

  test("declares no tracking", () => {
    expect(privacyManifest).toMatchObject({ NSPrivacyTracking: false, NSPrivacyTrackingDomains: [] });
  });

  test("declares the data that the API stores in readable form", () => {
    expect(privacyManifest.NSPrivacyCollectedDataTypes.map((entry) => entry.NSPrivacyCollectedDataType)).toEqual([
      "NSPrivacyCollectedDataTypeEmailAddress",
      "NSPrivacyCollectedDataTypeUserID",
      "NSPrivacyCollectedDataTypePurchaseHistory",
    ]);
  });

  test("gives a reason for each restricted API in use", () => {
    expect(privacyManifest.NSPrivacyAccessedAPITypes.map((entry) => entry.NSPrivacyAccessedAPIType)).toEqual([
      "NSPrivacyAccessedAPICategoryUserDefaults",
      "NSPrivacyAccessedAPICategoryFileTimestamp",
      "NSPrivacyAccessedAPICategoryDiskSpace",
      "NSPrivacyAccessedAPICategorySystemBootTime",
    ]);
  });
});
