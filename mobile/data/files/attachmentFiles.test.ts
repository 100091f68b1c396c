// Which files a phone sends, keeps and fetches.
import { remove } from "@restoration/core/records/ops";
import { assetOps } from "@restoration/core/testing/builders";
import { everyKind } from "@restoration/core/testing/projects";
import { expect, test } from "vitest";
import { Client } from "../../../server/testing/client";
import { jpeg, PDF } from "../../../server/testing/sampleFiles";
import { useTestServer } from "../../../server/testing/testServer";
import { addPaper, addPhoto, storedIds } from "../../testing/attachments";
import { Phone } from "../../testing/phone";
import { startWorkspace, syncAndTransfer } from "../../testing/workspace";
import { readUploads } from "./uploadQueue";

const server = useTestServer();

async function loseOnServer(owner, id) {
  await server.services.files.remove(owner.id, id);
  expect((await owner.request(`/files/${id}`)).status).toBe(404);
}

async function sharedProject() {
  const owner = await Client.verified(server, "professional");
  const records = everyKind(owner.id);
  await owner.seed([Object.values(records)]);
  const bytes = await jpeg(60, 40).toBuffer();
  for (const { id, kind } of Object.values(records)) if (kind === "attachment") await owner.upload(id, bytes);
  const guest = await Phone.of(await Client.verified(server));
  await owner.invite(records.project.id, guest.client);
  return { owner, guest, ...records, workspace: await startWorkspace(guest) };
}

test.each(["live", "deleted", "in a deleted asset"])(
  "a file that the server lost is sent again by a phone that only fetched it, when it is %s",
  async (state) => {
    const client = await Client.verified(server);
    const [phone, tablet, bare] = [await Phone.of(client), await Phone.of(client), await Phone.of(client)];
    const [asset] = await phone.do(() => assetOps());
    const paper = await addPaper(phone, asset);
    await phone.syncWithFiles();
    const workspace = await startWorkspace(tablet);
    const deleted = { deleted: paper, "in a deleted asset": asset }[state];
    await loseOnServer(client, paper.id);
    if (deleted) await client.try([remove(deleted)]);

    await bare.files.write(paper.id, "thumbnail", PDF);
    await bare.syncWithFiles();
    expect([await readUploads(bare.sql), (await client.request(`/files/${paper.id}`)).status]).toEqual([
      [],
      404,
    ]);

    await syncAndTransfer(workspace);
    expect(Buffer.from(await (await client.request(`/files/${paper.id}`)).arrayBuffer())).toEqual(PDF);
  },
);

test("a contributor sends their own lost photo again, and is not troubled with the owner's", async () => {
  const { owner, guest, project, projectPhoto, workspace } = await sharedProject();
  const own = await addPhoto(guest, project);
  await syncAndTransfer(workspace);
  await guest.attachmentFiles.fetch({ id: projectPhoto.id, storageKey: projectPhoto.id }, "full");
  for (const { id } of [projectPhoto, own]) await loseOnServer(owner, id);
  await syncAndTransfer(workspace);
  expect(await storedIds(owner)).toContain(own.id);
  expect(await readUploads(guest.sql)).toEqual([]);
});

test("a file stays under Not saved, live and under Recently deleted, and goes when it is purged", async () => {
  const client = await Client.verified(server);
  await client.seed([assetOps()]);
  const phone = await Phone.of(client);
  const [asset] = await phone.do(() => assetOps());
  const { id } = await addPaper(phone, asset);
  const workspace = await startWorkspace(phone);
  expect([phone.outbox[0].refusal.code, await phone.files.listIds()]).toEqual(["asset_limit", [id]]);
  expect(workspace.attachmentFiles.uploads.getState()).toEqual([]);

  await client.subscribe("rat");
  await syncAndTransfer(workspace);
  expect(await storedIds(client)).toEqual([id]);

  await client.try([remove(asset)]);
  await syncAndTransfer(workspace);
  expect(await phone.files.listIds()).toEqual([id]);

  await client.purge(asset);
  await syncAndTransfer(workspace);
  expect(await phone.files.listIds()).toEqual([]);
});

test("an unsent file goes when its asset is purged, or its refused change is discarded", async () => {
  const client = await Client.verified(server);
  const phone = await Phone.of(client);
  const [[accepted], [refused]] = [await phone.do(() => assetOps()), await phone.do(() => assetOps())];
  await addPaper(phone, accepted);
  const { id } = await addPaper(phone, refused);
  await phone.sync();
  await client.purge(accepted);
  const workspace = await startWorkspace(phone);
  expect(await phone.files.listIds()).toEqual([id]);

  await phone.db.transact(() => ({ outbox: [] }));
  await syncAndTransfer(workspace);
  expect(await phone.files.listIds()).toEqual([]);
});

test("a contributor's unsent photo outlasts their being removed by mistake and invited again", async () => {
  const { owner, guest, project, workspace } = await sharedProject();
  await workspace.sync.stop();
  const { id } = await addPhoto(guest, project);
  await guest.sync();
  await owner.dismiss(project.id, guest.client);
  await guest.syncWithFiles();
  await guest.attachmentFiles.sweep();
  expect([await guest.shown("attachment"), await readUploads(guest.sql)]).toEqual([[], []]);

  await owner.invite(project.id, guest.client);
  await guest.syncWithFiles();
  expect(await storedIds(owner)).toContain(id);
});

test("the owner's phone fetches papers ahead, and a contributor's fetches only what is viewed", async () => {
  const { owner, guest, paper, certificatePaper, invoicePaper } = await sharedProject();
  const phone = await Phone.of(owner);
  await startWorkspace(phone);
  expect((await phone.files.listIds()).sort()).toEqual(
    [paper.id, certificatePaper.id, invoicePaper.id].sort(),
  );

  expect((await guest.shown("attachment")).map(({ id }) => id)).toContain(invoicePaper.id);
  expect(await guest.files.listIds()).toEqual([]);
  await guest.attachmentFiles.read({ id: invoicePaper.id, storageKey: invoicePaper.id }, "full");
  expect(await guest.files.listIds()).toEqual([invoicePaper.id]);
});
