import { assetKind } from "@restoration/core/assets/asset";
import { edit } from "@restoration/core/records/ops";
import { assetOps } from "@restoration/core/testing/builders";
import { expect, test } from "vitest";
import { Client } from "../../../server/testing/client";
import { useTestServer } from "../../../server/testing/testServer";
import { Phone } from "../../testing/phone";

const server = useTestServer();

async function setArchived(phone, id, archived) {
  const { asset } = await phone.details(id);
  await phone.do(() => edit(assetKind, asset, { archived }));
  await phone.sync();
  return phone.outbox.map(({ refusal }) => refusal.code);
}

async function archiveOneOfFourOnFree() {
  const client = await Client.verified(server, "professional");
  const phone = await Phone.of(client);
  phone.now = server.now;
  const assets = [];
  for (let count = 0; count < 4; count++) assets.push(...(await phone.do(() => assetOps())));
  await phone.sync();
  await client.subscribe("professional", true);
  await setArchived(phone, assets[0].id, true);
  return { phone, id: assets[0].id };
}

test("at 4 of 1, an archiving can be taken back at once", async () => {
  const { phone, id } = await archiveOneOfFourOnFree();
  expect(await setArchived(phone, id, false)).toEqual([]);
});

test("at 4 of 1, it cannot be taken back the next day", async () => {
  const { phone, id } = await archiveOneOfFourOnFree();
  server.pass(86_400_000);
  expect(await setArchived(phone, id, false)).toEqual(["asset_limit"]);
});

test("it cannot be taken back once another asset has its place", async () => {
  const phone = await Phone.of(await Client.verified(server));
  const [{ id }] = await phone.do(() => assetOps());
  await setArchived(phone, id, true);
  await phone.do(() => assetOps());
  expect(await setArchived(phone, id, false)).toEqual(["asset_limit"]);
});
