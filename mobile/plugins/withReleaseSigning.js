// Expo's template signs Android's release with the public debug key. This one is unsigned unless a key is given.
const { withAppBuildGradle } = require("expo/config-plugins");

// Gradle reads the settings as it builds, so no password is written to a file.
const RELEASE_KEY = `signingConfigs {
        if (System.getenv("ANDROID_KEYSTORE_FILE")) {
            release {
                storeFile file(System.getenv("ANDROID_KEYSTORE_FILE"))
                storePassword System.getenv("ANDROID_KEYSTORE_PASSWORD")
                keyAlias System.getenv("ANDROID_KEY_ALIAS")
                keyPassword System.getenv("ANDROID_KEY_PASSWORD")
            }
        }`;
const USE_RELEASE_KEY = `signingConfig = System.getenv("ANDROID_KEYSTORE_FILE") ? signingConfigs.release : null`;
const DEBUG_KEY_IN_RELEASE = /(?<=release \{[^}]*)signingConfig (= )?signingConfigs\.debug/;

module.exports = (config) =>
  withAppBuildGradle(config, (modified) => {
    const gradle = modified.modResults;
    if (gradle.contents.includes(USE_RELEASE_KEY)) return modified;
    if (!DEBUG_KEY_IN_RELEASE.test(gradle.contents))
      throw new Error("The release's signingConfig was not found in android/app/build.gradle.");
    gradle.contents = gradle.contents
      .replace(DEBUG_KEY_IN_RELEASE, USE_RELEASE_KEY)
      .replace("signingConfigs {", RELEASE_KEY);
    return modified;
  });
