import { THUMBNAIL_EDGE } from "@restoration/core/attachments/attachment";
import sharp from "sharp";
import { drawing, jpeg, lightnessOfDrawing, PDF } from "../../../server/testing/sampleFiles";
import { disk } from "../../testing/fakeFileSystem";
import { media } from "../../testing/fakeMedia";
import { pickFiles } from "./pickers";
import { pickSheet } from "./pickSheet";
import { openPdf, shareAsPdf, shareFile } from "./sharing";

async function pick(source, most, ...files) {
  media.picks = files.map((bytes) => ({ name: "file", bytes }));
  const picked = [];
  await pickFiles(source, most, (file) => picked.push(file));
  return picked;
}

test("an empty album, with room for 500, can pick from the library", async () =>
  expect(await pick("library", 500, await jpeg(40, 30).toBuffer())).toHaveLength(1));

test("a picker that fails does not blame the file", async () => {
  const failure = Object.assign(new Error("Failed to write a file"), { code: "ERR_FAILED_TO_WRITE_FILE" });
  media.pickerFailure = failure;
  await expect(pick("library", 1)).rejects.toBe(failure);
});

test("a photo is decoded once, set upright and shrunk, and no bitmap is kept", async () => {
  const [photo] = await pick("camera", 1, await jpeg(2400, 1800).withMetadata({ orientation: 6 }).toBuffer());
  const upright = { width: 1536, height: 2048 };
  expect([photo, await sharp(Buffer.from(photo.bytes)).metadata()]).toMatchObject([upright, upright]);
  expect((await sharp(Buffer.from(photo.thumbnail)).metadata()).height).toBe(THUMBNAIL_EDGE);
  expect([media.decodes, media.unreleased.size]).toEqual([1, 0]);
});

test.each(["library", "files"])("a transparent drawing from %s is put on white", async (source) => {
  const [{ bytes, thumbnail }] = await pick(source, 1, await drawing());
  for (const copy of [bytes, thumbnail]) expect(await lightnessOfDrawing(copy)).toEqual([1, 0]);
  expect([disk.files(), media.unreleased.size]).toEqual([[], 0]);
});

test("picking leaves no copy in the cache, even of a file that is refused", async () => {
  await pick("library", 1, await jpeg(40, 30).toBuffer());
  await pick("files", 1, PDF);
  await expect(pick("files", 1, Buffer.from("Name,Year"))).rejects.toThrow("unsupported_file");
  await pickSheet();
  expect([disk.files(), media.unreleased.size]).toEqual([[], 0]);
});

test.each([
  ["Title [scan].pdf", "Title (scan).pdf"],
  ["2^3 {é} `50` & more.pdf", "2_3 {é} `50` & more.pdf"],
])("%s can be opened, shared and printed", async (name, sharedName) => {
  await openPdf(name, PDF);
  await shareFile(name, "application/pdf", PDF);
  await shareAsPdf(name, "<p>Dossier</p>");
  expect(media.shared.map((file) => file.name)).toEqual(Array(3).fill(sharedName));
});
