import { remove, restore } from "@restoration/core/records/ops";
import { opOf, projectOps } from "@restoration/core/testing/projects";
import { rmSync } from "node:fs";
import path from "node:path";
import { expect, test } from "vitest";
import { BYTES_PER_GB, readSettings } from "../settings";
import { Client } from "../testing/client";
import { PDF, pdfOfSize } from "../testing/sampleFiles";
import { useTestServer } from "../testing/testServer";
import { newUploader } from "../testing/uploader";

const FILE = pdfOfSize(100_000);
const roomFor = (files) => String((files * FILE.length) / BYTES_PER_GB);
const server = useTestServer({ env: { FREE_STORAGE_GB: roomFor(2), PAID_STORAGE_GB: roomFor(4) } });
const FULL = { status: 403, code: "storage_limit" };
const STORED = { status: 200 };

test("the allowance is 5 GB on Free and 100 GB otherwise", () =>
  expect(readSettings({}, false)).toMatchObject({ FREE_STORAGE_GB: 5, PAID_STORAGE_GB: 100 }));

test("a file past the allowance is refused, leaves nothing behind, and goes in after an upgrade", async () => {
  const { client, add, onDisk, keyOf } = await newUploader(server);
  const [first, second, third] = [await add(FILE), await add(FILE), await add(PDF)];
  expect([first, second, third]).toMatchObject([STORED, STORED, FULL]);
  expect([onDisk().length, await keyOf(third.id)]).toEqual([2, null]);
  expect(await client.upload(first.id, FILE)).toMatchObject(STORED);
  expect(await (await newUploader(server)).add(FILE)).toMatchObject(STORED);
  await client.subscribe("rat");
  expect(await client.upload(third.id, PDF)).toMatchObject(STORED);
});

test("contributors' files count against the owner, and uploads at once cannot pass the allowance", async () => {
  const owner = await newUploader(server);
  const [project] = projectOps(owner.asset.id);
  await owner.client.seed([[project]]);
  const sends = [];
  for (let count = 0; count < 6; count++) {
    const contributor = await Client.verified(server, "professional");
    await owner.client.invite(project.id, contributor);
    const file = opOf("attachment", project, {
      place: "album",
      mediaType: "application/pdf",
      authorId: contributor.id,
    });
    await contributor.seed([[file]], project.id);
    sends.push(() => contributor.upload(file.id, FILE));
  }
  const replies = await Promise.all(sends.map((send) => send()));
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 200, 403, 403, 403, 403]);
  expect([owner.onDisk().length, await owner.add(PDF)]).toMatchObject([2, FULL]);
});

test("deleting makes room, but only until the account holds twice its allowance", async () => {
  const { client, add, onDisk } = await newUploader(server);
  const files = [];
  for (let count = 0; count < 5; count++) {
    files.push(await add(FILE));
    await client.try([remove(files[count].record)]);
  }
  expect(files).toMatchObject([
    ...Array(4).fill(STORED),
    { ...FULL, message: expect.stringContaining("Recently deleted") },
  ]);
  expect(onDisk()).toHaveLength(4);
  await client.purge(files[0].record);
  expect(await client.upload(files[4].id, FILE)).toMatchObject(STORED);
  expect(await client.try(files.slice(1).map(({ record }) => restore(record)))).toBe("accepted");
});

test("what a deleted project holds does not count, and its files still go up when the allowance is used", async () => {
  const { client, asset, add, addRecord } = await newUploader(server);
  const [project] = projectOps(asset.id);
  await client.seed([[project]]);
  await add(FILE, {}, project);
  const late = await addRecord({}, project);
  await client.try([remove(project)]);
  expect([
    await add(FILE),
    await add(FILE),
    await add(FILE),
    await client.upload(late.id, FILE),
  ]).toMatchObject([STORED, STORED, FULL, STORED]);
});

test("a lapsed plan keeps its files, and one that the server lost is taken again", async () => {
  const { client, add, folder, download } = await newUploader(server, "rat");
  const [kept, lost] = [await add(FILE), await add(FILE), await add(FILE), await add(FILE)];
  await client.subscribe("rat", true);
  rmSync(path.join(folder, lost.id));
  await server.runHousekeeping();
  expect([await add(PDF), await client.upload(lost.id, FILE)]).toMatchObject([FULL, STORED]);
  expect(FILE.equals(await download(kept.id))).toBe(true);
});
