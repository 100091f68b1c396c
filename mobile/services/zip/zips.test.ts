import { zipNameFrom } from "@restoration/core/zips/filePaths";
import { strToU8, zipSync } from "fflate";
import { disk } from "../../testing/fakeFileSystem";
import { media } from "../../testing/fakeMedia";
import { openZip, startZip } from "./zips";

const ignore = () => undefined;
const picked = (bytes) => ({ uri: disk.write("cache/DocumentPicker/my copy.zip", bytes) });
const BYTES = strToU8("A paper. ".repeat(50));

test("odd and long names go into a zip and come out again, and only the shared zip stays in the cache", async () => {
  const paths = ["Citroën [DS] ^ 50`", "각".repeat(80), "🚜".repeat(80)].map(
    (name) => `files/${zipNameFrom(name, "")}/1000 1965-03-04 ${zipNameFrom(name, "")} (page 10).jpg`,
  );
  const made = startZip("Ford [A] pack.zip");
  for (const path of ["index.html", ...paths]) await made.add(path, BYTES);
  const shares = [];
  await made.share((share) => shares.push(share));
  made.close();
  expect([shares, media.shared[0].name]).toEqual([[1], "Ford (A) pack.zip"]);

  const zip = await openZip(picked(media.shared[0].bytes));
  expect(zip.entries.map(({ path }) => path).sort()).toEqual([...paths, "index.html"].sort());
  await zip.verify(ignore);
  for (const path of paths) expect([...(await zip.read(path))]).toEqual([...BYTES]);
  zip.close();
  expect(disk.files()).toEqual(["cache/outgoing/Ford (A) pack.zip"]);
});

test("a zip that is cut short, has a flipped bit, or does not fit on the phone is refused", async () => {
  const whole = Buffer.from(zipSync({ "a.pdf": BYTES }, { level: 0 }));
  const verify = async (bytes) => {
    const zip = await openZip(picked(bytes));
    await zip.verify(ignore).finally(zip.close);
  };
  await expect(verify(whole.subarray(0, 200))).rejects.toMatchObject({ code: "zip_damaged" });
  await expect(verify(Buffer.from(whole).fill(0, 200, 201))).rejects.toMatchObject({ code: "zip_damaged" });
  disk.freeBytes = BYTES.length - 1;
  await expect(verify(whole)).rejects.toMatchObject({ code: "zip_no_room" });
});

test("what a killed export left is cleared away by the next, and one that is under way is not", async () => {
  disk.write("cache/unzipped/killed/index.html", BYTES);
  const first = startZip("first.zip");
  await first.add("a.pdf", BYTES);
  startZip("second.zip").close();
  expect(disk.files()).toEqual([expect.stringMatching(/a\.pdf$/)]);
  first.close();
});
