import { attachmentKind } from "@restoration/core/attachments/attachment";
import { create, inAsset } from "@restoration/core/records/ops";
import { assetOps, newId } from "@restoration/core/testing/builders";
import { expect, test } from "vitest";
import { Client } from "../../../server/testing/client";
import { PDF } from "../../../server/testing/sampleFiles";
import { useTestServer } from "../../../server/testing/testServer";
import { ApiFailure } from "../../services/api/client";
import { Phone } from "../../testing/phone";
import { hasFailed, readUploads, sendUploads } from "./uploads";

const server = useTestServer();
const DOWN = { upload: () => Promise.reject(new ApiFailure("unreachable", 0)) };

async function phoneWithPaper(client, bytes = PDF) {
  const phone = await Phone.of(client);
  const [asset] = await phone.do(() => assetOps());
  const id = newId();
  await phone.cabinet.add(
    [{ id, bytes }],
    [
      create(attachmentKind, id, inAsset(asset.id), {
        place: "title",
        mediaType: "application/pdf",
        authorId: client.id,
      }),
    ],
  );
  await phone.sync();
  const send = (api = phone.api, isOnline = true) =>
    sendUploads({ ...phone, api, isOnline: () => isOnline, onProgress: async () => undefined });
  return { phone, asset, id, send, uploads: () => readUploads(phone.sql) };
}

test("an upload backs off, fails after 5 real tries, survives a restart, and goes when retried", async () => {
  const { phone, id, send, uploads } = await phoneWithPaper(await Client.verified(server));
  let time = Date.now();
  phone.now = () => time;
  await send(DOWN, false);
  expect(await uploads()).toMatchObject([{ attempts: 0 }]);

  const waits = [];
  for (let wait = await send(DOWN); wait; wait = await send(DOWN)) {
    waits.push(wait);
    time += wait;
  }
  await phone.restart();
  expect([waits, (await uploads()).map(hasFailed)]).toEqual([[2000, 4000, 8000, 16_000], [true]]);

  await phone.cabinet.retryUpload(id);
  await send();
  expect([await uploads(), (await phone.client.live("attachment"))[0].fields.storageKey]).toEqual([[], id]);
});

test("a file that the server rejects fails at once, with the reason", async () => {
  const { send, uploads } = await phoneWithPaper(await Client.verified(server), Buffer.from("Only words"));
  await send();
  expect(await uploads()).toMatchObject([{ attempts: 5, fault: "unsupported_file" }]);
});

test("unsent bytes outlive a refusal, and go when their asset is purged", async () => {
  const client = await Client.verified(server);
  await client.seed([assetOps()]);
  const { phone, asset, id, send } = await phoneWithPaper(client);
  await send();
  await phone.cabinet.sweep();
  expect(await phone.files.listIds()).toEqual([id]);

  await client.subscribe("rat");
  await phone.sync();
  await send();
  const other = await Phone.of(client);
  await other.sync();
  await other.cabinet.keepOffline();
  expect(Buffer.from(await other.files.read(id, "full"))).toEqual(PDF);

  await client.purge(asset);
  await phone.sync();
  await phone.cabinet.sweep();
  expect(await phone.files.listIds()).toEqual([]);
});
