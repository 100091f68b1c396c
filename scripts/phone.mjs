// Makes a development build for "ios" or "android". It needs Xcode or the Android SDK.
import { run } from "./lib/run.mjs";
import { generateAppFiles, installPackages } from "./lib/setUp.mjs";

const [platform, ...options] = process.argv.slice(2);
await installPackages();
await generateAppFiles();
// `expo run` alone would keep the version and settings of the first build.
run("expo", ["prebuild", "--no-clean", "--platform", platform], { cwd: "mobile" });
run("expo", [`run:${platform}`, ...options], { cwd: "mobile" });
