// Opens a copy of what an earlier release stored, for the length of one test.
import { cpSync, rmSync } from "node:fs";
import path from "node:path";
import { onTestFinished } from "vitest";
import { Client, PASSWORD } from "../../../server/testing/client";
import { scratchFolder } from "../../../server/testing/serverProcess";
import { startTestServer } from "../../../server/testing/testServer";
import { nodeSqlite } from "../nodeSqlite";
import { Phone } from "../phone";

// Just after those that do not say when they were stored, so that no stamp lies in the future and no plan has lapsed.
const NOW = Date.parse("2027-01-07T12:00Z");

export function copyOfFormat(name) {
  const folder = scratchFolder();
  cpSync(path.join(__dirname, name), folder, { recursive: true });
  onTestFinished(() => rmSync(folder, { recursive: true }));
  return folder;
}

/** Starts a server on the data folder, and signs its one user in. */
export async function ownerAt(DATA_DIR, now = NOW) {
  const server = await startTestServer({ env: { DATA_DIR, DATABASE_URL: "" } });
  onTestFinished(() => server.stop());
  server.pass(now - Date.now());
  const client = new Client(server, "owner@example.com");
  client.token = (await client.call("/auth/sign-in", { email: client.email, password: PASSWORD })).token;
  client.id = (await client.call("/me")).id;
  return client;
}

export async function phoneIn(folder, client?, now = NOW) {
  const phone = await Phone.of(client, nodeSqlite(path.join(folder, "phone.db")));
  onTestFinished(() => phone.db.close());
  phone.now = () => now;
  return phone;
}
