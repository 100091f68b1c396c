// Tests that run in Node: core, the server, and the app's data layer against that server. Screens are left to Jest.
import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    include: ["{core,server}/**/*.test.ts", "mobile/data/**/*.test.ts"],
    testTimeout: 120_000,
    hookTimeout: 60_000,
    env: { TZ: "UTC" },
  },
});
