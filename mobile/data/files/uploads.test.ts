// The pace of uploads, on a test clock, with the app in front and so pulling every 30 seconds.
import { assetOps } from "@restoration/core/testing/builders";
import { projectOps } from "@restoration/core/testing/projects";
import { expect, test } from "vitest";
import { Client } from "../../../server/testing/client";
import { useTestServer } from "../../../server/testing/testServer";
import { ApiFailure } from "../../services/api/client";
import { addPaper, addPhoto, storedIds } from "../../testing/attachments";
import { Phone } from "../../testing/phone";
import { startWorkspace, stopWork, syncAndTransfer } from "../../testing/workspace";
import { hasFailed } from "./uploads";

const server = useTestServer();
const BAD_GATEWAY = new ApiFailure("unreachable", 502);
const STORAGE_LIMIT = new ApiFailure("storage_limit", 403);
const DISK_FULL = new ApiFailure("disk_full", 507);

async function phoneWithPapers(count) {
  const phone = await Phone.of(await Client.verified(server));
  const [asset] = await phone.do(() => assetOps());
  const ids = [];
  while (ids.length < count) ids.push((await addPaper(phone, asset)).id);
  return { phone, asset, ids };
}

/** `failureOf` answers the failure that an upload meets, or nothing to let it through to the server. */
async function openApp(phone, failureOf) {
  const start = Date.now();
  const app = {
    failureOf,
    minute: 0,
    isOnline: true,
    tries: [],
    uploads: () => app.workspace.attachmentFiles.uploads.getState(),
    async pass(minutes) {
      for (const end = app.minute + minutes; app.minute < end;) {
        app.minute += 0.5;
        await syncAndTransfer(app.workspace);
      }
    },
    async restart() {
      if (app.workspace) await stopWork(app.workspace);
      await phone.restart();
      app.workspace = await startWorkspace(phone, { api, isOnline: () => app.isOnline });
    },
  };
  const api = {
    ...phone.api,
    upload: async (id, part) => {
      app.tries.push({ id, minute: app.minute });
      const failure = app.failureOf(id, app);
      if (failure) throw failure;
      return phone.api.upload(id, part);
    },
  };
  phone.now = () => start + app.minute * 60_000;
  await app.restart();
  return app;
}

test("30 seconds of 502s cost one of 40 files one attempt, and then each goes up once, with no tap", async () => {
  const { phone } = await phoneWithPapers(40);
  const app = await openApp(phone, (_, { minute }) => minute < 0.5 && BAD_GATEWAY);
  await syncAndTransfer(app.workspace);
  await app.restart();
  expect([app.tries.length, app.uploads().length]).toEqual([1, 40]);

  await app.pass(2);
  expect([app.tries.length, app.uploads(), (await storedIds(phone.client)).length]).toEqual([41, [], 40]);
});

test("through three hours of failures one file is tried at a time, and none is given up", async () => {
  const { phone } = await phoneWithPapers(40);
  const app = await openApp(phone, (_, { minute }) => minute <= 180 && BAD_GATEWAY);
  await app.pass(180);
  expect(app.tries.slice(0, 5).map(({ minute }) => minute)).toEqual([0, 0.5, 1.5, 3, 5]);
  expect([app.tries.length, app.uploads().filter(hasFailed)]).toEqual([41, []]);
  await app.pass(5);
  expect(await storedIds(phone.client)).toHaveLength(40);
});

test("a file that always fails has five attempts over an hour, and holds up the others for 30 seconds", async () => {
  const { phone, asset, ids } = await phoneWithPapers(3);
  const app = await openApp(phone, (id) => id === ids[0] && new ApiFailure("server_error", 500));
  await app.pass(0.5);
  expect(await storedIds(phone.client)).toEqual(ids.slice(1));

  await app.pass(30);
  await app.restart();
  const late = await addPaper(phone, asset);
  await syncAndTransfer(app.workspace);
  expect(await storedIds(phone.client)).toContain(late.id);

  await app.pass(90);
  const minutes = app.tries.filter(({ id }) => id === ids[0]).map(({ minute }) => minute);
  expect([minutes, app.uploads().map(hasFailed)]).toEqual([[0, 0.5, 5.5, 20.5, 60.5], [true]]);
});

test.each([STORAGE_LIMIT, DISK_FULL])(
  "$code loses nothing, and one retry sends every file",
  async (failure) => {
    const { phone, ids } = await phoneWithPapers(3);
    const app = await openApp(phone, () => failure);
    await app.pass(70);
    await app.restart();
    expect(app.uploads()).toMatchObject(ids.map((id) => ({ id, attempts: 5, fault: failure.code })));

    app.failureOf = () => null;
    await app.workspace.retryUploads();
    await expect.poll(() => storedIds(phone.client), { timeout: 30_000 }).toEqual(ids);
  },
);

test("a project owner's full storage does not hold up the contributor's own files", async () => {
  const { phone, asset } = await phoneWithPapers(0);
  const owner = await Client.verified(server, "professional");
  const [boat] = assetOps();
  const [project] = projectOps(boat.id);
  await owner.seed([[boat, project]]);
  await owner.invite(project.id, phone.client);
  await phone.sync();
  const shared = [await addPhoto(phone, project), await addPhoto(phone, project)];
  const own = await addPaper(phone, asset);

  const app = await openApp(phone, (id) => id !== own.id && STORAGE_LIMIT);
  await syncAndTransfer(app.workspace);
  expect(app.tries.map(({ id }) => id)).toEqual([shared[0].id, own.id]);
});

test("no attempt is spent by losing the signal, by time offline, or while the sync itself fails", async () => {
  const { phone } = await phoneWithPapers(1);
  const app = await openApp(phone, (_, opened) => {
    opened.isOnline = false;
    return new ApiFailure("unreachable", 0);
  });
  await app.pass(90);
  app.workspace.options.api.pull = () => Promise.reject(BAD_GATEWAY);
  app.isOnline = true;
  await app.pass(90);
  expect([app.tries.length, app.uploads()]).toMatchObject([1, [{ attempts: 0 }]]);
});

test("a file that the server rejects fails at once, with the reason, and the next goes up", async () => {
  const { phone, asset } = await phoneWithPapers(0);
  await addPaper(phone, asset, Buffer.from("Only words"));
  const good = await addPaper(phone, asset);
  const app = await openApp(phone, () => null);
  expect(app.uploads()).toMatchObject([{ attempts: 5, fault: "unsupported_file" }]);
  expect(await storedIds(phone.client)).toEqual([good.id]);
});

test("a clock that is put back by a day does not postpone the next attempt", async () => {
  const { phone, ids } = await phoneWithPapers(1);
  const app = await openApp(phone, (_, { minute }) => minute === 0 && BAD_GATEWAY);
  app.minute = -24 * 60;
  await app.pass(0.5);
  expect(await storedIds(phone.client)).toEqual(ids);
});
