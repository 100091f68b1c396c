import { request } from "node:http";
import { expect, onTestFinished, test, vi } from "vitest";
import { PDF, pdfOfSize } from "../testing/sampleFiles";
import { startTestServer, useTestServer } from "../testing/testServer";
import { newUploader } from "../testing/uploader";

const server = useTestServer();

/** Sends the start of an upload, and leaves the connection open. */
async function startUpload({ client, addRecord }) {
  const headers = {
    authorization: `Bearer ${client.token}`,
    "content-type": "multipart/form-data; boundary=edge",
  };
  const upload = request(`${server.url}/api/files/${(await addRecord()).id}`, { method: "POST", headers });
  upload.on("error", () => undefined);
  upload.write(`--edge\r\nContent-Disposition: form-data; name="file"; filename="file"\r\n\r\n${PDF}`);
  onTestFinished(() => void upload.destroy());
  const status = new Promise((resolve) => upload.on("response", (response) => resolve(response.statusCode)));
  return { upload, status };
}

async function startUploads(uploader, count) {
  const started = [];
  while (started.length < count) started.push(await startUpload(uploader));
  return started;
}

test("a user's uploads are received four at a time, hold up nobody else, and leave nothing when cut off", async () => {
  const slow = await newUploader(server);
  const started = await startUploads(slow, 10);
  expect((await (await newUploader(server)).add(PDF)).status).toBe(200);
  await expect.poll(slow.onDisk).toHaveLength(4);

  for (const { upload } of started.reverse()) upload.destroy();
  const { id } = await slow.add(PDF);
  await expect.poll(slow.onDisk).toEqual([id]);
});

test("an upload that falls silent gives up its place after a minute", async () => {
  const uploader = await newUploader(server);
  vi.useFakeTimers({
    toFake: ["setTimeout", "clearTimeout"],
    shouldAdvanceTime: true,
    shouldClearNativeTimers: true,
  });
  onTestFinished(() => void vi.useRealTimers());
  const [{ status }] = await startUploads(uploader, 1);
  const { id } = await uploader.add(PDF);
  vi.advanceTimersByTime(60_000);
  expect([await status, uploader.onDisk()]).toEqual([408, [id]]);
});

test("tries of one upload that arrive together store and count one file", async () => {
  const { client, addRecord, onDisk, download } = await newUploader(server);
  const { id } = await addRecord();
  const replies = await Promise.all(
    [1, 2, 3, 4, 5, 6].map((size) => client.upload(id, pdfOfSize(size * 100_000))),
  );
  expect([replies, onDisk()]).toEqual([Array(6).fill({ status: 200, storageKey: id }), [id]]);
  const counted = await server.services.db
    .selectFrom("stored_files")
    .select("bytes")
    .where("id", "=", id)
    .execute();
  expect(counted).toEqual([{ bytes: (await download(id)).length }]);
});

test("a PDF of exactly 25 MB is taken, and a long one that was cut short is not", async () => {
  const { add } = await newUploader(server);
  const largest = pdfOfSize(25 * 1024 * 1024);
  expect([(await add(largest)).status, (await add(largest.subarray(0, 1e6))).code]).toEqual([
    200,
    "damaged_file",
  ]);
});

test("below DISK_RESERVE_GB even a large upload is answered in words, and nothing is written", async () => {
  const full = await startTestServer({ env: { DISK_RESERVE_GB: "1e9" } });
  onTestFinished(() => full.stop());
  const { add, onDisk } = await newUploader(full);
  expect([await add(pdfOfSize(2e7)), onDisk()]).toMatchObject([{ status: 507, code: "disk_full" }, []]);
});
