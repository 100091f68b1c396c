import { assetKind } from "@restoration/core/assets/asset";
import { edit, remove } from "@restoration/core/records/ops";
import { assetOps, listFor } from "@restoration/core/testing/builders";
import { projectOps } from "@restoration/core/testing/projects";
import { expect, onTestFinished, test, vi } from "vitest";
import { MemoryScheduler } from "../../services/reminders/memoryScheduler";
import { Phone, summariesIn } from "../../testing/phone";
import { commit } from "../commit";
import { Workspace } from "../workspace";
import { writeMeta } from "./sql";

/** A phone with several batches of assets, whose lists were made by other rules. */
async function phoneWithOldLists() {
  const phone = await Phone.of();
  const assets = Array.from({ length: 150 }, () => assetOps({}, { templates: listFor("car") }));
  const ids = assets.map(([{ id }]) => id).sort();
  await commit(phone.db, [...assets, projectOps(ids[0])]);
  const right = await summariesIn(phone.sql);
  await phone.sql.exec(
    `update cards set sort_name = 'old'; update search set words = 'old'; update project_cards set body = '{}';
     update jobs set remind_from = date(remind_from, '+3 days'), overdue_from = date(overdue_from, '+3 days')`,
  );
  await writeMeta(phone.sql, "summaries", { rules: "other" });
  await phone.restart();
  return { phone, ids, right };
}

const countOld = async ({ sql }) => (await sql.all("select 1 from cards where sort_name = 'old'", [])).length;

function rebuildPart({ db }) {
  let batches = 0;
  return db.rebuildSummaries(() => batches++ === 4);
}

function workspaceOf({ db, api, files }) {
  const scheduler = new MemoryScheduler();
  const wordNotification = () => ({ title: "Due", body: "" });
  const options = { db, api, files, scheduler, wordNotification, isOnline: () => false, onError: vi.fn() };
  return { ...options, workspace: new Workspace(options) };
}

test("lists that other rules made are rebuilt once, and open screens are told", async () => {
  const { phone, right } = await phoneWithOldLists();
  const onChange = vi.fn();
  phone.db.onChange(onChange);
  await phone.db.rebuildSummaries();
  expect(await summariesIn(phone.sql)).toEqual(right);
  expect(onChange).toHaveBeenCalledOnce();

  await phone.sql.exec("update cards set sort_name = 'old'");
  await phone.restart();
  await phone.db.rebuildSummaries();
  expect(await countOld(phone)).toBe(150);
});

test("timers and reads get their turn between batches, and never find a job missing", async () => {
  const { phone, right } = await phoneWithOldLists();
  const rebuilt = phone.db.rebuildSummaries();
  const stages = new Set();
  while (!stages.has(0)) {
    await new Promise((resume) => setTimeout(resume));
    stages.add(await phone.db.use(() => countOld(phone)));
    expect(await phone.db.use((sql) => sql.all("select 1 from jobs", []))).toHaveLength(right.jobs.length);
  }
  await rebuilt;
  expect(stages.size).toBeGreaterThan(4);
});

test("a rebuild that is killed goes on where it was, and keeps the edits made meanwhile", async () => {
  const { phone, ids } = await phoneWithOldLists();
  await rebuildPart(phone);
  expect(await countOld(phone)).toBe(76);
  for (const id of [ids[1], ids.at(-1)]) {
    const { asset } = await phone.details(id);
    await phone.do(() => edit(assetKind, asset, { name: "Renamed" }));
  }
  const { asset: sold } = await phone.details(ids.at(-2));
  await phone.do(() => remove(sold.record));

  await phone.restart();
  await rebuildPart(phone);
  const { cards, jobs } = await summariesIn(phone.sql);
  expect([await countOld(phone), cards.length, jobs.length]).toEqual([0, 149, 149 * listFor("car").length]);
  expect(cards.filter((card) => card.sort_name === "renamed").map(({ id }) => id)).toEqual([
    ids[1],
    ids.at(-1),
  ]);
});

test("a rebuild that other rules left unfinished starts again", async () => {
  const { phone, ids, right } = await phoneWithOldLists();
  await writeMeta(phone.sql, "summaries", { rules: "other", next: { kind: "asset", after: ids[100] } });
  await phone.restart();
  await phone.db.rebuildSummaries();
  expect(await summariesIn(phone.sql)).toEqual(right);
});

test("notifications are planned from the rebuilt jobs, or from the old ones while the disk is full", async () => {
  const { phone, right } = await phoneWithOldLists();
  const { workspace, scheduler, onError } = workspaceOf(phone);
  onTestFinished(() => workspace.close());
  const firstDayIn = ({ jobs }) => `day-${jobs.map((job) => job.remind_from).sort()[0]}`;
  const firstPending = async () => (await scheduler.pending()).map(({ id }) => id).sort()[0];

  const old = await summariesIn(phone.sql);
  vi.spyOn(phone.sql, "run").mockRejectedValueOnce(new Error("Disk full"));
  await workspace.reminders.run();
  expect([await firstPending(), onError.mock.calls.length]).toEqual([firstDayIn(old), 1]);

  await workspace.reminders.run();
  expect(await firstPending()).toBe(firstDayIn(right));
});

test("closing does not wait for the rebuild, and plans nothing from half of it", async () => {
  const { phone } = await phoneWithOldLists();
  const { workspace, scheduler, onError } = workspaceOf(phone);
  vi.spyOn(phone.sql, "close").mockResolvedValue();
  void workspace.reminders.run();
  await new Promise((resume) => setTimeout(resume));
  await workspace.close();
  expect([await countOld(phone), await scheduler.pending(), onError.mock.calls]).toEqual([150, [], []]);
});
