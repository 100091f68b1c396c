// Tests that run in Node: core, the server, and the app's data layer against that server. Screens are left to Jest.
import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    testTimeout: 120_000,
    hookTimeout: 60_000,
    env: { TZ: "UTC" },
    projects: [
      {
        extends: true,
        test: { name: "core", include: ["core/**/*.test.ts"], setupFiles: "core/testing/setUpLikeHermes.ts" },
      },
      { extends: true, test: { name: "node", include: ["server/**/*.test.ts", "mobile/data/**/*.test.ts"] } },
    ],
  },
});
