import { startComplaintSource } from "../../server/testing/standIns";
import { test as base } from "./app";

/** Its server asks a stand-in for NHTSA. */
export const test = base.extend({
  serverEnv: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
    async ({}, provide) => {
      const source = await startComplaintSource();
      await provide({ COMPLAINTS_URL: source.url });
      source.stop();
    },
    { scope: "worker" },
  ],
});
