import { assetKind } from "@restoration/core/assets/asset";
import { attachmentKind } from "@restoration/core/attachments/attachment";
import { create, edit, inAsset, remove } from "@restoration/core/records/ops";
import { assetOps, listFor, newId } from "@restoration/core/testing/builders";
import { projectOps } from "@restoration/core/testing/projects";
import { rmSync } from "node:fs";
import { expect, test } from "vitest";
import { backUp } from "../../../server/backup/backUp";
import { restore } from "../../../server/backup/restore";
import { Client } from "../../../server/testing/client";
import { PDF } from "../../../server/testing/sampleFiles";
import { scratchFolder } from "../../../server/testing/serverProcess";
import { startTestServer } from "../../../server/testing/testServer";
import { Phone } from "../../testing/phone";
import { sendUploads } from "../files/uploads";

const serve = (DATA_DIR) => startTestServer({ env: { DATA_DIR, DATABASE_URL: "" } });

async function syncAll(phone) {
  await phone.sync();
  await sendUploads({ ...phone, api: phone.api, isOnline: () => true, onProgress: async () => undefined });
  await phone.sync();
}

test("a server restored from a backup regains later edits, deletions and files from a phone", async () => {
  const [live, backup, copy] = [scratchFolder(), scratchFolder(), scratchFolder()];
  const client = await Client.verified(await serve(live));
  const phone = await Phone.of(client);
  const [sold] = await phone.do(() => assetOps({ name: "Sold" }, { templates: listFor("other") }));
  await phone.sync();
  await backUp(live, backup);

  await phone.do(() => remove(sold));
  const [{ id }] = await phone.do(() => assetOps({ name: "Bought" }, { templates: listFor("boat") }));
  const paper = create(attachmentKind, newId(), inAsset(id), {
    place: "title",
    mediaType: "application/pdf",
    authorId: client.id,
  });
  const { asset } = await phone.file(id);
  await phone.cabinet.add(
    [{ id: paper.id, bytes: PDF }],
    [paper, ...edit(assetKind, asset, { coverPhotoId: paper.id })],
  );
  await syncAll(phone);
  await phone.do(() => edit(assetKind, asset, { make: "Not yet sent" }));

  await client.server.stop();
  await restore(backup, copy);
  client.server = await serve(copy);
  await syncAll(phone);

  expect(phone.outbox).toEqual([]);
  expect((await client.live("asset")).map(({ fields }) => fields)).toEqual([
    { type: "car", name: "Bought", make: "Not yet sent", coverPhotoId: paper.id },
  ]);
  expect([(await client.live("activity")).length, (await phone.file(id)).activities.length]).toEqual([
    11, 11,
  ]);
  expect(Buffer.from(await (await client.request(`/files/${paper.id}`)).arrayBuffer())).toEqual(PDF);
  await client.server.stop();
  for (const folder of [live, backup, copy]) rmSync(folder, { recursive: true });
});

test("a contributor who was removed after the backup is shut out again", async () => {
  const [live, backup, copy] = [scratchFolder(), scratchFolder(), scratchFolder()];
  const owner = await Client.verified(await serve(live));
  const [guest, late] = [await Client.verified(owner.server), await Client.verified(owner.server)];
  const [asset] = assetOps();
  const [project] = projectOps(asset.id);
  await owner.seed([[asset, project]]);
  await owner.invite(project.id, guest);
  await backUp(live, backup);
  await owner.invite(project.id, late);
  for (const member of [guest, late]) await owner.dismiss(project.id, member);
  const phone = await Phone.of(owner);
  await phone.sync();

  await owner.server.stop();
  await restore(backup, copy);
  owner.server = guest.server = await serve(copy);
  await phone.sync();
  expect([await guest.pullAll(), phone.outbox]).toEqual([[], []]);
  await owner.server.stop();
  for (const folder of [live, backup, copy]) rmSync(folder, { recursive: true });
});
