import { addressOf } from "@restoration/core/records/record";
import { nextStamp } from "@restoration/core/sync/stamp";
import { assetOps } from "@restoration/core/testing/builders";
import { expect, test } from "vitest";
import { Client } from "../testing/client";
import { useTestServer } from "../testing/testServer";
import { pruneHistory } from "./history";

const server = useTestServer();
const YEAR = 366 * 86_400_000;

async function passAYear() {
  server.pass(YEAR);
  await pruneHistory(server.services);
}

test("a push whose reply was lost has no second effect a year later, and after two years nothing of it is kept", async () => {
  const client = await Client.verified(server);
  const [asset] = assetOps();
  const setMake = (make) => [{ op: "edit", ...addressOf(asset), fields: { make } }];
  const push = (revision, changes) => client.call("/sync/push", { scope: "account", revision, changes });
  const { revision } = (await client.push([client.changeOf([asset])])).scopeStatus;
  // With a stamp from the future, it would win again if it were judged again.
  const lost = { ...client.changeOf(setMake("First")), stamp: nextStamp("", server.now() + 3 * YEAR, "a") };
  await push(revision, [lost]);
  await client.seed([setMake("Second")]);

  await passAYear();
  const reply = await push(revision, [lost]);
  expect(reply).toMatchObject({
    scopeStatus: { status: "current" },
    outcomes: [{ refusal: null }],
    records: [{ fields: { make: "Second" } }],
  });

  await passAYear();
  for (const table of ["outcomes", "past_revisions"])
    expect(await server.services.db.selectFrom(table).selectAll().execute()).toEqual([]);
  expect((await push(reply.scopeStatus.revision, [])).scopeStatus.status).toBe("current");
  expect((await push(revision, [])).scopeStatus.status).toBe("rolled_back");
});
