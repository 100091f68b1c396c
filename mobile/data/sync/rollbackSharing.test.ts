// A rollback under a shared project: nobody's work is lost, and nobody who was removed reads anything newer.
import { assetOps } from "@restoration/core/testing/builders";
import { opOf, projectOps } from "@restoration/core/testing/projects";
import { rmSync } from "node:fs";
import { expect, onTestFinished, test, vi } from "vitest";
import { backUp } from "../../../server/backup/backUp";
import { restore } from "../../../server/backup/restore";
import { Client, PASSWORD } from "../../../server/testing/client";
import { takeFileSnapshot, takeSnapshot } from "../../../server/testing/rollbacks";
import { scratchFolder } from "../../../server/testing/serverProcess";
import { startTestServer, useTestServer } from "../../../server/testing/testServer";
import { addPhoto, storedIds } from "../../testing/attachments";
import { Phone } from "../../testing/phone";
import { retryRefused } from "../database/changes";
import { dropIfPaused } from "./scopeStatus";

const server = useTestServer();
const bodiesOf = (notes) => notes.map(({ fields }) => fields.body).sort();
const writeNote = (phone, project, body) =>
  phone.do(({ userId }) => opOf("note", project, { authorId: userId, date: "2020-01-02", body }));

async function ownerOfProject(on = server) {
  const owner = await Phone.of(await Client.verified(on));
  const [asset] = await owner.do(() => assetOps());
  const [project] = await owner.do(() => projectOps(asset.id));
  await owner.sync();
  const join = async (client) => {
    await owner.client.invite(project.id, client);
    const phone = await Phone.of(client);
    await phone.sync();
    return phone;
  };
  return { owner, project, join };
}

test("restore ends every session, and holds contributors back until the owner's phone has synced", async () => {
  const [backup, restored] = [scratchFolder(), scratchFolder()];
  const live = await startTestServer({ env: { DATABASE_URL: "" } });
  const { owner, project, join } = await ownerOfProject(live);
  const [staying, removed] = [
    await join(await Client.verified(live)),
    await join(await Client.verified(live)),
  ];
  const early = await addPhoto(owner, project);
  await owner.syncWithFiles();
  await backUp(live.dataDir, backup);
  await owner.client.dismiss(project.id, removed.client);
  const late = await addPhoto(owner, project);
  await owner.syncWithFiles();
  await writeNote(staying, project, "After the removal");

  await live.stop();
  await restore(backup, restored);
  const copy = await startTestServer({ env: { DATA_DIR: restored, DATABASE_URL: "" } });
  onTestFinished(async () => {
    await copy.stop();
    for (const folder of [backup, restored]) rmSync(folder, { recursive: true });
  });
  for (const { client } of [owner, staying, removed]) {
    client.server = copy;
    expect((await client.call("/me")).status).toBe(401);
    await client.signIn();
  }
  await staying.sync();
  expect(staying.outbox.map(({ refusal }) => refusal)).toEqual([undefined]);
  expect(bodiesOf(await staying.shown("note"))).toEqual(["After the removal"]);
  expect(await removed.client.pullAll()).toEqual([]);
  expect((await removed.client.request(`/files/${early.id}`)).status).toBe(404);

  for (const phone of [owner, staying, removed]) await phone.syncWithFiles();
  expect(bodiesOf(await owner.client.live("note"))).toEqual(["After the removal"]);
  expect((await storedIds(owner.client)).sort()).toEqual([early.id, late.id].sort());
  expect([await removed.shown(), owner.outbox, staying.outbox]).toEqual([[], [], []]);
});

test("a contributor who notices a rollback resends nothing until a removed one is shut out again", async () => {
  const { owner, project, join } = await ownerOfProject();
  const [staying, removed] = [
    await join(await Client.verified(server)),
    await join(await Client.verified(server)),
  ];
  const rollBack = await takeSnapshot(server);
  await owner.client.dismiss(project.id, removed.client);
  await owner.sync();
  await writeNote(staying, project, "After the removal");
  await staying.sync();

  await rollBack();
  for (const phone of [staying, owner, staying]) {
    await phone.sync();
    expect(await removed.client.pullAll()).toEqual([]);
    expect(bodiesOf(await staying.shown("note"))).toEqual(["After the removal"]);
  }
  expect(bodiesOf(await owner.client.live("note"))).toEqual(["After the removal"]);
});

test.each(["invitation", "account"])(
  "a contributor whose %s was lost keeps their work, and it goes up when they are invited again",
  async (lost) => {
    const { owner, project, join } = await ownerOfProject();
    const early = lost === "invitation" && (await Client.verified(server));
    const rollBack = await takeSnapshot(server);
    const guest = await join(early || (await Client.verified(server)));
    const photo = await addPhoto(guest, project);
    for (const phone of [guest, owner]) await phone.syncWithFiles();
    await writeNote(guest, project, "Sent");
    await guest.sync();
    await writeNote(guest, project, "Unsent");

    await rollBack();
    if (!early) Object.assign(guest.client, await Client.verified(server, undefined, guest.client.email));
    await guest.restart();
    await guest.db.renewDeviceId();
    await writeNote(guest, project, "Waiting");
    for (const phone of [owner, guest]) await phone.syncWithFiles();
    await guest.attachmentFiles.sweep();
    expect(await guest.files.listIds()).toEqual([photo.id]);
    expect(bodiesOf(await guest.shown("note"))).toEqual(["Sent", "Unsent", "Waiting"]);
    expect([await owner.shown("member"), owner.outbox]).toEqual([[], []]);

    await owner.client.invite(project.id, guest.client);
    await guest.syncWithFiles();
    expect(bodiesOf(await owner.client.live("note"))).toEqual(["Sent", "Unsent", "Waiting"]);
    expect([await storedIds(owner.client), guest.outbox]).toEqual([[photo.id], []]);
  },
);

test("a contributor who is removed before they can resend keeps their own work under Not saved", async () => {
  const { owner, project, join } = await ownerOfProject();
  const guest = await join(await Client.verified(server));
  const rollBack = await takeSnapshot(server);
  const photo = await addPhoto(guest, project);
  await guest.syncWithFiles();
  await rollBack();
  await owner.client.dismiss(project.id, guest.client);
  await guest.sync();
  await guest.attachmentFiles.sweep();
  expect([await guest.shown(), guest.outbox.map(({ refusal }) => refusal.code)]).toEqual([[], ["forbidden"]]);

  await owner.client.invite(project.id, guest.client);
  await retryRefused(guest.db, () => true);
  await guest.syncWithFiles();
  expect(await storedIds(owner.client)).toEqual([photo.id]);
});

test.each([
  ["was never uploaded", (guest) => guest.sync()],
  [
    "went with a rollback, of which only its record is healed",
    async (guest, owner) => {
      const rollBacks = [await takeSnapshot(server), takeFileSnapshot(server)];
      await guest.syncWithFiles();
      await owner.sync();
      for (const rollBack of rollBacks) await rollBack();
      await owner.sync();
      const pull = vi.fn().mockImplementationOnce(guest.api.pull).mockRejectedValue(new Error("No signal"));
      await expect(guest.sync({ ...guest.api, pull })).rejects.toThrow("No signal");
    },
  ],
])("a removed contributor's photo is under Not saved if its file %s", async (_, leaveWithoutFile) => {
  const { owner, project, join } = await ownerOfProject();
  const guest = await join(await Client.verified(server));
  const photo = await addPhoto(guest, project);
  await leaveWithoutFile(guest, owner);
  await owner.client.dismiss(project.id, guest.client);
  await guest.syncWithFiles();
  await guest.attachmentFiles.sweep();
  expect(guest.outbox).toMatchObject([
    { refusal: { code: "forbidden" }, change: { ops: [{ id: photo.id }] } },
  ]);
  expect(await guest.files.listIds()).toEqual([photo.id]);
});

test("what a contributor sees blanked is not purged by their resend", async () => {
  const { owner, project, join } = await ownerOfProject();
  await writeNote(owner, project, "The owner's");
  await owner.sync();
  const guest = await join(await Client.verified(server));
  const rollBack = await takeSnapshot(server);
  await owner.client.seed([[{ ...project, op: "delete" }]]);
  await guest.sync();
  await rollBack();
  for (const phone of [guest, owner, guest]) await phone.sync();
  expect([bodiesOf(await guest.shown("note")), guest.outbox]).toEqual([["The owner's"], []]);
});

test.each([
  ["is purged", (client, project) => client.purge(project)],
  ["goes with its owner's account", (client) => client.call("/account/delete", { password: PASSWORD })],
])("a project that %s leaves the contributor's phone", async (_, end) => {
  const { owner, project, join } = await ownerOfProject();
  const guest = await join(await Client.verified(server));
  await writeNote(guest, project, "Mine");
  await guest.sync();
  await end(owner.client, project);
  await guest.sync();
  expect([await guest.shown(), guest.outbox]).toEqual([[], []]);
});

test("a project whose owner a rollback lost stays until the contributor leaves it", async () => {
  const client = await Client.verified(server);
  const rollBack = await takeSnapshot(server);
  const { project, join } = await ownerOfProject();
  const guest = await join(client);
  await rollBack();
  await guest.sync();
  expect(await guest.shown("project")).toHaveLength(1);
  await dropIfPaused(guest.db, project.id);
  await guest.sync();
  expect([await guest.shown(), guest.db.state.getState().syncState.paused]).toEqual([[], []]);
});
