// The disk and the database, after one of them has lost something.
import { remove } from "@restoration/core/records/ops";
import { mkdirSync, readdirSync, renameSync, rmSync, statSync, writeFileSync } from "node:fs";
import path from "node:path";
import { expect, test } from "vitest";
import { copyOfFormat, ownerAt } from "../../mobile/testing/formats/open";
import { PASSWORD } from "../testing/client";
import { jpeg, PDF } from "../testing/sampleFiles";
import { useTestServer } from "../testing/testServer";
import { newUploader } from "../testing/uploader";
import { sweepFiles } from "./sweep";

const server = useTestServer();
const HOUR = 3_600_000;
const PHOTO = { mediaType: "image/jpeg" };
const NOTICED_BY = [
  ["a download", ({ download }, id, size) => download(id, size)],
  ["housekeeping", () => server.runHousekeeping()],
];
const countedFor = ({ server, id }) =>
  server.services.db.selectFrom("stored_files").select("bytes").where("owner_id", "=", id).execute();

test.each(NOTICED_BY)(
  "a lost file that %s notices loses its key, and is taken again",
  async (_name, notice) => {
    const uploader = await newUploader(server);
    const { client, add, folder, keyOf, download } = uploader;
    const { id } = await add(PDF);
    rmSync(path.join(folder, id));
    await notice(uploader, id);
    expect([await keyOf(id), await download(id)]).toEqual([null, 404]);
    await client.upload(id, PDF);
    expect([await keyOf(id), await download(id)]).toEqual([id, PDF]);
  },
);

test("a lost file is taken again before the server has noticed, also under Recently deleted", async () => {
  const { client, add, folder, download } = await newUploader(server);
  const { id, record } = await add(PDF);
  await client.try([remove(record)]);
  rmSync(path.join(folder, id));
  await client.upload(id, PDF);
  expect(await download(id)).toEqual(PDF);
});

test.each(NOTICED_BY)("a lost thumbnail that %s notices is made again", async (_name, notice) => {
  const uploader = await newUploader(server);
  const { id } = await uploader.add(await jpeg(60, 40).toBuffer(), PHOTO);
  const thumbnail = await uploader.download(id, "thumbnail");
  rmSync(path.join(uploader.folder, `${id}.thumbnail`));
  await notice(uploader, id, "thumbnail");
  expect([uploader.onDisk().length, await uploader.keyOf(id)]).toEqual([2, id]);
  expect(await uploader.download(id, "thumbnail")).toEqual(thumbnail);
});

test("a media folder that was away does no lasting harm", async () => {
  const { client, add, keyOf, download, onDisk } = await newUploader(server);
  const [kept, purged] = [await add(PDF), await add(PDF)];
  const { root } = server.services.files;
  renameSync(root, `${root}-away`);
  mkdirSync(root);
  await server.runHousekeeping();
  await client.purge(purged.record);
  const hidden = await add(PDF);

  rmSync(root, { recursive: true });
  renameSync(`${root}-away`, root);
  await server.runHousekeeping();
  expect([await keyOf(kept.id), await keyOf(hidden.id), onDisk()]).toEqual([kept.id, null, [kept.id]]);
  expect(await download(kept.id)).toEqual(PDF);
});

test.each(NOTICED_BY)(
  "a file outlasts a rollback of its record, and %s gives it back",
  async (_name, notice) => {
    const uploader = await newUploader(server);
    const { id, record } = await uploader.add(PDF);
    for (const table of ["records", "stored_files"])
      await server.services.db.deleteFrom(table).where("id", "=", id).execute();
    server.pass(365 * 24 * HOUR);
    await server.runHousekeeping();

    await uploader.client.seed([[record]]);
    await notice(uploader, id);
    expect([await uploader.keyOf(id), await countedFor(uploader.client)]).toEqual([
      id,
      [{ bytes: PDF.length }],
    ]);
    expect(await uploader.download(id)).toEqual(PDF);
  },
);

test("what a kill left behind is swept, but not an upload that is under way", async () => {
  const { client, add, folder, onDisk } = await newUploader(server);
  const [kept, purged] = [await add(PDF), await add(PDF)];
  await client.purge(purged.record);
  const temporary = [`${kept.id}.123`, `${kept.id}.thumbnail.456`];
  for (const name of [purged.id, `${purged.id}.thumbnail`, ...temporary])
    writeFileSync(path.join(folder, name), PDF);

  const sweepIn = (ms) => sweepFiles({ ...server.services, now: () => Date.now() + ms });
  await sweepIn(0);
  expect([onDisk(), await countedFor(client)]).toEqual([[kept.id, ...temporary], [{ bytes: PDF.length }]]);
  await sweepIn(2 * HOUR);
  expect(onDisk()).toEqual([kept.id]);
});

test("a deleted account's folder that turns up again is swept", async () => {
  const { client, add, folder, onDisk } = await newUploader(server);
  await add(PDF);
  renameSync(folder, `${folder}-away`);
  await client.call("/account/delete", { password: PASSWORD });
  renameSync(`${folder}-away`, folder);
  await server.runHousekeeping();
  expect(onDisk()).toEqual([]);
});

test.each(["1", "2"])(
  "the files of a server of format %s are counted, or found to be lost",
  async (format) => {
    const open = async () => {
      const client = await ownerAt(path.join(copyOfFormat(format), "server"));
      return { client, folder: path.join(client.server.dataDir, "files", client.id) };
    };
    const [whole, emptied] = [await open(), await open()];
    rmSync(emptied.folder, { recursive: true });
    for (const { client } of [whole, emptied]) await client.server.runHousekeeping();

    const [photo, thumbnail] = readdirSync(whole.folder).map(
      (name) => statSync(path.join(whole.folder, name)).size,
    );
    expect(await countedFor(whole.client)).toContainEqual({ bytes: photo + thumbnail });
    const [key] = readdirSync(whole.folder).sort();
    expect((await emptied.client.pullAll()).find(({ id }) => id === key).fields.storageKey).toBeNull();
  },
);
