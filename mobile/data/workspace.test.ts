import { addDays, localDay } from "@restoration/core/dates/day";
import { markDone } from "@restoration/core/maintenance/activityChanges";
import { openJobsOf } from "@restoration/core/maintenance/job";
import { remove } from "@restoration/core/records/ops";
import { assetOps } from "@restoration/core/testing/builders";
import { opOf } from "@restoration/core/testing/projects";
import { expect, onTestFinished, test, vi } from "vitest";
import { Client } from "../../server/testing/client";
import { useTestServer } from "../../server/testing/testServer";
import { ApiFailure } from "../services/api/client";
import { addPaper } from "../testing/attachments";
import { Phone } from "../testing/phone";
import { startWorkspace, syncAndTransfer } from "../testing/workspace";

const server = useTestServer();

test("a failing sync waits twice as long each time, up to 5 minutes, whatever polls meanwhile", async () => {
  const phone = await Phone.of(await Client.verified(server));
  const pull = vi.fn(phone.api.pull);
  await phone.sync({ pull });
  const emptyReply = await pull.mock.results.at(-1).value;
  vi.useFakeTimers({ toFake: ["setTimeout", "clearTimeout"] });
  onTestFinished(() => void vi.useRealTimers());

  let [second, isDown] = [0, true];
  const pulledAt = [];
  pull.mockImplementation(async () => {
    pulledAt.push(second);
    if (isDown) throw new ApiFailure("unreachable", 502);
    return emptyReply;
  });
  const workspace = await startWorkspace(phone, { api: { pull } });
  const passUntil = async (end) => {
    while (second < end) {
      second++;
      await vi.advanceTimersByTimeAsync(1000);
      if (second % 30 === 0) await workspace.poll();
    }
    return pulledAt.splice(0);
  };

  expect(await passUntil(1000)).toEqual([0, 2, 6, 14, 30, 62, 126, 254, 510, 810]);
  isDown = false;
  expect(await passUntil(1170)).toEqual([1110, 1110, 1140, 1170]);
  isDown = true;
  expect(await passUntil(1210)).toEqual([1200, 1202, 1206]);
});

test("a poll asks nothing offline, and one that finds nothing writes, redraws and scans nothing", async () => {
  const phone = await Phone.of(await Client.verified(server));
  const [asset] = await phone.do(() => assetOps());
  const [deleted] = [await addPaper(phone, asset), await addPaper(phone, asset)];
  await addPaper(phone, asset, Buffer.from("Not a PDF"));
  await phone.syncWithFiles();
  await phone.client.try([remove(deleted)]);
  let isOnline = true;
  // A slow reply would otherwise look like a clock that has drifted.
  const pull = vi.fn(async (request) => ({ ...(await phone.api.pull(request)), now: Date.now() }));
  const workspace = await startWorkspace(phone, { api: { ...phone.api, pull }, isOnline: () => isOnline });
  await workspace.reminders.run();

  const countWrites = () => phone.sql.all("select total_changes() as count", []);
  const writes = await countWrites();
  const fileCalls = Object.keys(phone.files).map((name) => vi.spyOn(phone.files, name));
  const redraw = vi.fn();
  phone.db.onChange(redraw);
  workspace.attachmentFiles.uploads.subscribe(redraw);
  const before = phone.db.state.getState();
  pull.mockClear();

  for (isOnline of [false, true]) {
    await workspace.poll();
    await workspace.transfers.run();
  }
  expect([pull.mock.calls.length, await countWrites()]).toEqual([1, writes]);
  for (const spy of [redraw, ...fileCalls]) expect(spy).not.toHaveBeenCalled();
  for (const [part, value] of Object.entries(phone.db.state.getState())) expect(value).toBe(before[part]);
});

test("a paper that could not be fetched is fetched after the next poll, though nothing has changed", async () => {
  const client = await Client.verified(server);
  const [phone, tablet] = [await Phone.of(client), await Phone.of(client)];
  const [asset] = await phone.do(() => assetOps());
  const { id } = await addPaper(phone, asset);
  await phone.syncWithFiles();
  const download = vi.fn().mockRejectedValue(new ApiFailure("unreachable", 502));
  const workspace = await startWorkspace(tablet, { api: { ...tablet.api, download } });
  expect(await tablet.files.listIds()).toEqual([]);

  download.mockImplementation(tablet.api.download);
  await syncAndTransfer(workspace);
  expect(await tablet.files.listIds()).toEqual([id]);
});

test("Mark done on one phone cancels the other's notifications at its next poll", async () => {
  const client = await Client.verified(server);
  const [phone, tablet] = [await Phone.of(client), await Phone.of(client)];
  const [asset] = await phone.do(() => assetOps());
  const today = localDay(Date.now());
  const setDue = { date: addDays(today, 20), reason: "chosen", on: today };
  const [activity] = await phone.do(() =>
    opOf("activity", asset, { title: "Bleed the brakes", schedule: { kind: "once" }, setDue }),
  );
  await phone.sync();
  const workspace = await startWorkspace(tablet);
  const notifiedJobs = async () =>
    new Set((await workspace.options.scheduler.pending()).map(({ job }) => job.id));
  await expect.poll(notifiedJobs, { timeout: 30_000 }).toEqual(new Set([activity.id]));

  const [job] = openJobsOf(await phone.details(asset.id));
  await phone.do((context) => markDone(context, job));
  await phone.sync();
  await workspace.poll();
  await expect.poll(notifiedJobs, { timeout: 30_000 }).toEqual(new Set());
});
