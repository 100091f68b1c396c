// A server whose clock a test moves through the days of 2031, and the deadline mail that it sends.
import { afterEach, beforeEach } from "vitest";
import { mailDeadlines } from "../deadlineMail/pass";
import { Client } from "./client";
import { startTestServer } from "./testServer";

export const PUBLIC_URL = "https://tracker.example.com";
const HOUR = 3_600_000;

export function useDeadlineMail() {
  const world = {
    faults: [],
    reportZone: (timeZone, client = world.owner) => client.call("/sync/pull", { cursors: {}, timeZone }),
    /** Makes a pass every hour until `time`, such as "03-20 09" in UTC. Answers the mails, each with its time. */
    async runUntil(time) {
      const { server } = world;
      const seen = server.mails.length;
      while (server.now() < Date.parse(`2031-${time}:00Z`)) {
        server.pass(HOUR);
        await mailDeadlines(server.services, (error) => world.faults.push(error));
        for (const mail of server.mails)
          mail.at ??= new Date(server.now()).toISOString().slice(5, 13).replace("T", " ");
      }
      return server.mails.slice(seen);
    },
    timesUntil: async (time) => (await world.runUntil(time)).map(({ at }) => at),
  };
  beforeEach(async () => {
    world.faults = [];
    world.server = await startTestServer({ env: { PUBLIC_URL: `${PUBLIC_URL}/` } });
    world.server.pass(Date.parse("2031-03-01T00:00:01Z") - Date.now());
    world.owner = await Client.verified(world.server, "professional");
    await world.reportZone("UTC");
  });
  afterEach(() => world.server.stop());
  return world;
}
