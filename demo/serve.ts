// Serves a throwaway account with sample data. Nothing of it is kept.
import { localDay } from "../core/dates/day";
import { Client, PASSWORD } from "../server/testing/client";
import { startServerProcess } from "../server/testing/serverProcess";
import { fillWithSamples } from "./sampleCollection";

async function serveDemo() {
  const server = await startServerProcess({ PORT: process.env.PORT ?? "0" });
  for (const signal of ["SIGINT", "SIGTERM"]) process.once(signal, () => void server.stop());
  const owner = await Client.verified(server, "professional", "sample@example.com");
  await fillWithSamples(owner, localDay(Date.now()));
  console.log(`Ready at ${server.url}\nSign in as ${owner.email} with the password "${PASSWORD}".`);
  console.log("It is all sample data, and is deleted when you stop this with Ctrl+C.");
}

void serveDemo();
