import { expect, test } from "vitest";
import { Client, PASSWORD } from "../testing/client";
import { useTestServer } from "../testing/testServer";

const server = useTestServer();
const DAY = 86_400_000;
const statusOf = async (client) => (await client.call("/me")).status;
const signIn = async ({ email }) =>
  (await new Client(server).call("/auth/sign-in", { email, password: PASSWORD })).status;

async function passDays(days) {
  server.pass(days * DAY);
  await server.runHousekeeping();
}

test("a phone that syncs once a year stays signed in, and a session unused for two years ends", async () => {
  const [yearly, lost] = [await Client.verified(server), await Client.verified(server)];
  for (let year = 0; year < 3; year++) {
    await passDays(400);
    expect(await statusOf(yearly)).toBe(200);
  }
  expect([await statusOf(lost), await signIn(lost)]).toEqual([401, 200]);
});

test("a session of 0.2.0, whose last use is unknown, has two years from the upgrade", async () => {
  const [used, unused] = [await Client.verified(server), await Client.verified(server)];
  await server.services.db.updateTable("sessions").set({ used_at: null }).execute();
  await passDays(1000);
  await passDays(400);
  expect(await statusOf(used)).toBe(200);
  await passDays(400);
  expect([await statusOf(used), await statusOf(unused)]).toEqual([200, 401]);
});

test("a session's use is written at most once a day", async () => {
  const client = await Client.verified(server);
  const session = server.services.db
    .selectFrom("sessions")
    .select("used_at")
    .where("user_id", "=", client.id);
  const written = new Set();
  for (let call = 0; call < 6; call++) {
    server.pass(DAY / 4);
    await statusOf(client);
    written.add((await session.executeTakeFirst()).used_at);
  }
  expect(written.size).toBe(2);
});

test("an unverified account goes after 30 days, unless someone has come back to it", async () => {
  const [stale, returned, resetting] = [new Client(server), new Client(server), new Client(server)];
  for (const client of [stale, returned, resetting]) await client.signUp();
  await passDays(29);
  await statusOf(returned);
  await new Client(server).call("/auth/forgot", { email: resetting.email });
  await passDays(2);
  expect([await signIn(stale), await signIn(returned), await signIn(resetting)]).toEqual([401, 200, 200]);
});
