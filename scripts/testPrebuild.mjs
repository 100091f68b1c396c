// Checks the native projects that `expo prebuild` writes, in a copy, so that a developer's own are left alone.
import assert from "node:assert/strict";
import { cpSync, readFileSync, rmSync } from "node:fs";
import { inRoot, run } from "./lib/run.mjs";
import { installPackages } from "./lib/setUp.mjs";

const COPY = ".cache/prebuild";
const read = (file) => readFileSync(inRoot(COPY, file), "utf8");
const prebuild = () => run("expo", ["prebuild", "--no-install", "--no-clean"], { cwd: COPY });
const removeCopy = () => rmSync(inRoot(COPY), { recursive: true, force: true });

await installPackages();
removeCopy();
process.on("exit", removeCopy);
for (const name of ["app.config.js", "package.json", "assets", "plugins"])
  cpSync(inRoot("mobile", name), inRoot(COPY, name), { recursive: true });
prebuild();
const firstGradle = read("android/app/build.gradle");
prebuild();

const [major, minor, patch] = JSON.parse(read("package.json")).version.split(".");
const buildNumber = Number(major + minor.padStart(3, "0") + patch.padStart(3, "0"));
const plist = read("ios/RestorationTracker/Info.plist").replace(/>\s+</g, "><");
const entitlements = read("ios/RestorationTracker/RestorationTracker.entitlements");
const manifest = read("android/app/src/main/AndroidManifest.xml");
const gradle = read("android/app/build.gradle");
const [releaseType] = /(?<=buildTypes \{[^]*)release \{[^}]*\}/.exec(gradle);
const explains = (permission) => plist.includes(`<key>NS${permission}UsageDescription</key>`);

const checks = {
  "iOS uses the scene life cycle": plist.includes("<key>UIApplicationSceneManifest</key>"),
  "iOS explains the camera and the photo library": explains("Camera") && explains("PhotoLibrary"),
  "iOS explains Save Image": explains("PhotoLibraryAdd"),
  "iOS asks for no microphone or Face ID": !explains("Microphone") && !explains("FaceID"),
  "iOS needs no push certificate": !entitlements.includes("aps-environment"),
  "iOS may refill reminders in the background": plist.includes("BGTaskSchedulerPermittedIdentifiers"),
  "iOS's build number follows the version": plist.includes(`CFBundleVersion</key><string>${buildNumber}<`),
  "Android's version code follows the version": gradle.includes(`versionCode ${buildNumber}\n`),
  "Android's release has its own key":
    releaseType.includes("signingConfigs.release") && !releaseType.includes("signingConfigs.debug"),
  "Android asks for no microphone": manifest.includes('RECORD_AUDIO" tools:node="remove"'),
  "Android asks for no exact alarms": !manifest.includes("EXACT_ALARM"),
  "Android's release allows no plain HTTP": !manifest.includes('usesCleartextTraffic="true"'),
  "A second prebuild changes nothing in Gradle": gradle === firstGradle,
};
const failed = Object.keys(checks).filter((name) => !checks[name]);
assert.deepEqual(failed, []);
console.log("The iOS and Android projects have the settings that the stores need.");
