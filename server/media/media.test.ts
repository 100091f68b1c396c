import { attachmentKind } from "@restoration/core/attachments/attachment";
import { create, inAsset, remove } from "@restoration/core/records/ops";
import { assetOps, newId } from "@restoration/core/testing/builders";
import { readdirSync } from "node:fs";
import path from "node:path";
import sharp from "sharp";
import { expect, test } from "vitest";
import { Client } from "../testing/client";
import { jpeg, PDF } from "../testing/sampleFiles";
import { useTestServer } from "../testing/testServer";

const server = useTestServer();

async function withAttachment(mediaType = "image/jpeg") {
  const client = await Client.verified(server);
  const [asset] = assetOps();
  const photoOp = (place = "title") =>
    create(attachmentKind, newId(), inAsset(asset.id), { place, mediaType, authorId: client.id });
  const attachment = photoOp();
  await client.seed([[asset, attachment]]);
  return { client, asset, id: attachment.id, photoOp };
}
const bytesOf = async (response) => Buffer.from(await response.arrayBuffer());

test("a photo is stored once, with a thumbnail, and only the server writes its key", async () => {
  const { client, id } = await withAttachment();
  const photo = await jpeg().toBuffer();
  expect(await client.upload(id, photo)).toEqual({ status: 200, storageKey: id });
  expect(await client.upload(id, await jpeg(10, 10).toBuffer())).toEqual({ status: 200, storageKey: id });
  expect((await client.live("attachment"))[0].fields.storageKey).toBe(id);
  expect((await bytesOf(await client.request(`/files/${id}`))).equals(photo)).toBe(true);
  expect(
    await sharp(await bytesOf(await client.request(`/files/${id}?size=thumbnail`))).metadata(),
  ).toMatchObject({ width: 400, height: 267 });
});

test("the server checks what a file really is", async () => {
  const { client, id } = await withAttachment();
  const photo = await jpeg().toBuffer();
  const half = photo.subarray(0, photo.length / 2);
  const vast = Buffer.from(photo);
  vast.writeUInt32BE(0x27102710, photo.indexOf(Buffer.from([0xff, 0xc0])) + 5);
  const progressive = await jpeg().jpeg({ progressive: true }).toBuffer();
  progressive.writeUInt32BE(0x13891388, progressive.indexOf(Buffer.from([0xff, 0xc2])) + 5);
  const files = [
    [Buffer.from("Only words"), "unsupported_file"],
    [Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'), "unsupported_file"],
    [Buffer.alloc(0), "unsupported_file"],
    [PDF, "unsupported_file"],
    [half, "damaged_file"],
    [Buffer.concat([half, Buffer.from([0xff, 0xd9])]), "damaged_file"],
    [vast, "too_many_pixels"],
    [progressive, "too_many_pixels"],
    [Buffer.concat([photo, Buffer.alloc(25 * 1024 * 1024)]), "file_too_large"],
  ];
  for (const [bytes, code] of files) expect((await client.upload(id, bytes)).code).toBe(code);

  const paper = await withAttachment("application/pdf");
  expect((await paper.client.upload(paper.id, photo)).code).toBe("unsupported_file");
  expect((await paper.client.upload(paper.id, PDF.subarray(0, 30))).code).toBe("damaged_file");
  expect((await paper.client.upload(paper.id, PDF)).status).toBe(200);
});

test("another account gets nothing for a storage key", async () => {
  const { client, id } = await withAttachment("application/pdf");
  const stranger = await Client.verified(server);
  expect((await stranger.upload(id, PDF)).status).toBe(404);
  await client.upload(id, PDF);
  expect(await stranger.call(`/files/${id}`)).toEqual(await stranger.call(`/files/${newId()}`));
  expect([
    (await stranger.call(`/files/${id}`)).status,
    (await new Client(server).call(`/files/${id}`)).status,
  ]).toEqual([404, 401]);
});

test("a deleted asset's files stay on the disk until it is purged", async () => {
  const { client, asset, id } = await withAttachment();
  await client.upload(id, await jpeg().toBuffer());
  const onDisk = () => readdirSync(path.join(server.dataDir, "files", client.id));
  await client.try([remove(asset)]);
  expect(onDisk()).toHaveLength(2);
  await client.purge(asset);
  expect(onDisk()).toEqual([]);
});

test("an album holds 500 photos, pending ones too, and papers do not count", async () => {
  const { client, photoOp } = await withAttachment();
  const album = Array.from({ length: 500 }, () => photoOp("album"));
  await client.seed([album]);
  expect([await client.try([photoOp("album")]), await client.try([photoOp("policy")])]).toEqual([
    "photo_limit",
    "accepted",
  ]);
  expect(await client.try([remove(album[0]), photoOp("album")])).toBe("accepted");
});
