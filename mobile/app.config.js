// Build-time settings: API_URL is the server that phones talk to, and BUGSNAG_API_KEY switches on crash reports.
const { version } = require("./package.json");

const APP_ID = process.env.APP_ID || "app.restorationtracker";
const PEACH = "#FFDBB2";
// Both stores refuse an upload whose number is not higher than the last. Version 1.2.3 is 1002003.
const BUILD_NUMBER = version.split(".").reduce((number, part) => number * 1000 + Number(part), 0);

module.exports = {
  name: "Restoration Tracker",
  slug: "restoration-tracker",
  scheme: "restorationtracker",
  version,
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: String(BUILD_NUMBER),
    infoPlist: { NSPhotoLibraryAddUsageDescription: "Save a photo from your collection to your library." },
  },
  android: {
    package: APP_ID,
    versionCode: BUILD_NUMBER,
    adaptiveIcon: { foregroundImage: "./assets/mark.png", backgroundColor: PEACH },
    blockedPermissions: ["android.permission.RECORD_AUDIO", "android.permission.SYSTEM_ALERT_WINDOW"],
  },
  web: { output: "single", favicon: "./assets/icon.png" },
  extra: {
    apiUrl: process.env.API_URL || undefined,
    bugsnag: { apiKey: process.env.BUGSNAG_API_KEY || undefined },
  },
  plugins: [
    // Plugins act in reverse order, so this one has the last word.
    "./plugins/withoutPushEntitlement",
    "./plugins/withReleaseSigning",
    // Built with Xcode 27, an app without the scene life cycle is ended at launch.
    ["expo-build-properties", { ios: { enableSceneSupport: true } }],
    ["expo-splash-screen", { image: "./assets/mark.png", imageWidth: 220, backgroundColor: PEACH }],
    ["expo-notifications", { icon: "./assets/mark.png", color: "#F76808" }],
    ["expo-secure-store", { faceIDPermission: false }],
    [
      "expo-image-picker",
      {
        photosPermission: "Add photos of your collection and its papers.",
        cameraPermission: "Photograph your collection and its papers.",
        microphonePermission: false,
      },
    ],
    "expo-background-task",
    "expo-font",
    "expo-iap",
    "expo-localization",
    "expo-sqlite",
  ],
};
