import { remove } from "@restoration/core/records/ops";
import { nextStamp } from "@restoration/core/sync/stamp";
import { assetOps, listFor, usd } from "@restoration/core/testing/builders";
import { opOf, projectOps } from "@restoration/core/testing/projects";
import { beforeAll, expect, test } from "vitest";
import { Client } from "../testing/client";
import { useTestServer } from "../testing/testServer";

const server = useTestServer();
const NOW = Date.parse("2027-01-06T15:00Z");
const date = "2027-01-06";
const [asset] = assetOps();
const [project] = projectOps(asset.id, {}, []);
let client;

beforeAll(async () => {
  let time = NOW;
  server.services.now = () => time++;
  client = await Client.verified(server, "professional");
  await client.seed([[asset, project]]);
});

const editOf = (target, fields) => ({ ...remove(target), op: "edit", fields });
const entry = (fields) => opOf("entry", asset, fields);
const offered = (op) => ({ ...op, created: nextStamp("", NOW - 60_000, "old") });

async function resultOf(...ops) {
  const { refusal } = (await client.push([client.changeOf(ops)])).outcomes[0];
  return refusal ? `${refusal.problem.field} ${refusal.problem.code}` : "accepted";
}

test.each([
  [{ type: "valuation", date }, "amount required"],
  [{ type: "valuation", amount: usd(0) }, "accepted"],
  [{ type: "service", date, title: " " }, "title required"],
  [{ type: "service", title: "Oil" }, "date required"],
  [{ type: "award", date, result: "First" }, "title required"],
  [{ type: "reading", date }, "readings required"],
  [{ type: "reading", date, readings: [{ value: 0, unit: "mi" }] }, "accepted"],
  [{ type: "note", date }, "note required"],
  [{ type: "service", title: "Oil", date: "2099-01-01" }, "date future_date"],
  [{ type: "history", date: "2028" }, "date future_date"],
  [{ type: "history", date: "2027-01" }, "accepted"],
  [{ type: "note", note: "From Auckland", date: "2027-01-07" }, "accepted"],
  [{ type: "note", note: "From nowhere", date: "2027-01-08" }, "date future_date"],
])("a new entry %j: %s", async (fields, evaluation) =>
  expect(await resultOf(entry(fields))).toBe(evaluation),
);

test.each([
  ["timeEntry", { minutes: 30 }],
  ["note", { body: "Head is cracked" }],
])("a project's %s may be a day ahead, and no more", async (kind, fields) => {
  const dated = (day) => opOf(kind, project, { ...fields, authorId: client.id, date: day });
  expect(await resultOf(dated("2027-01-07"))).toBe("accepted");
  expect(await resultOf(dated("2099-01-01"))).toBe("date future_date");
});

test("an edit is judged by the record that it would leave", async () => {
  const valuation = entry({ type: "valuation", date, amount: usd(500) });
  const [rebuild] = projectOps(asset.id, { startDate: "2026-03-01", endDate: "2026-09-01" }, []);
  await client.seed([[valuation, rebuild]]);
  expect(await resultOf(editOf(valuation, { amount: null }))).toBe("amount required");
  expect(await resultOf(editOf(valuation, { type: "note" }))).toBe("note required");
  expect(await resultOf(editOf(valuation, { date: "2099" }))).toBe("date future_date");
  expect(await resultOf(editOf(rebuild, { endDate: "2026-02-28" }))).toBe("endDate before_start");
  expect(await resultOf(editOf(rebuild, { startDate: "2026-09-02" }))).toBe("endDate before_start");
  expect(await resultOf(editOf(rebuild, { startDate: "2028-01-01", endDate: "2028-01-01" }))).toBe(
    "accepted",
  );
});

test("an older edit that loses to a newer one breaks no rule", async () => {
  const [rebuild] = projectOps(asset.id, { startDate: "2026-03-01" }, []);
  await client.seed([[rebuild]]);
  const older = client.changeOf([editOf(rebuild, { endDate: "2026-04-01" })]);
  await client.seed([[editOf(rebuild, { startDate: "2026-06-01", endDate: "2026-09-01" })]]);
  expect((await client.push([older])).outcomes).toMatchObject([{ refusal: null }]);
});

test("a record from before a rule is taken back after a restore, and its other fields stay editable", async () => {
  const [backwards] = projectOps(asset.id, { startDate: "2026-09-01", endDate: "2026-03-01" }, []);
  const untitled = entry({ type: "service", date: "2099-01-01" });
  expect(await resultOf(backwards)).toBe("endDate before_start");
  expect(await resultOf(offered(backwards), offered(untitled))).toBe("accepted");
  expect(await resultOf(editOf(backwards, { name: "Respray" }))).toBe("accepted");
  expect(await resultOf(editOf(untitled, { amount: usd(80), date: "2099-01-01" }))).toBe("accepted");
  expect(await resultOf(editOf(untitled, { date: "2098-01-01" }))).toBe("date future_date");
  expect(await resultOf(offered(entry({ type: "note", date: "2026-02-30" })))).toBe("date bad_date");
});

test("notice is shorter than the interval, and a list item with too much still seeds an asset", async () => {
  const stale = { ...listFor("other")[0], schedule: { kind: "days", every: 21 }, notifyDaysBefore: 30 };
  const [seeded, activity] = assetOps({}, { templates: [stale] });
  expect(await resultOf(seeded, activity)).toBe("accepted");
  expect(await resultOf(editOf(activity, { notifyDaysBefore: 21 }))).toBe("notifyDaysBefore too_large");
  expect(await resultOf(editOf(activity, { notifyDaysBefore: 20 }))).toBe("accepted");
});
