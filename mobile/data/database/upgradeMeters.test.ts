// Version 0.2.0 stored these assets, each named for how much of it was sent. `expected.json` is what it showed of them.
import { jobsOf, statusOf } from "@restoration/core/maintenance/job";
import { unexplainedDropIn } from "@restoration/core/meters/readingDoubts";
import { readFileSync } from "node:fs";
import path from "node:path";
import { expect, test } from "vitest";
import { copyOfFormat, ownerAt, phoneIn } from "../../testing/formats/open";
import { Phone } from "../../testing/phone";

const FORMAT = "2-meters";

const assetsOn = async (phone) =>
  Promise.all((await phone.shown("asset")).map(({ id }) => phone.details(id)));

function jobFigures(job) {
  const { schedule, meter } = job;
  if (!meter) return "unread";
  return `every ${schedule.meter} ${schedule.meterUnit}, ${statusOf(job, "2027-01-07")} at ${meter.dueAt}`;
}

async function figuresOn(phone) {
  const figures = {};
  for (const details of await assetsOn(phone)) {
    expect(details.meters).toHaveLength(1);
    figures[details.asset.name] = {
      readings: details.meters[0].readings.map(({ date, total, unit }) => `${date} ${total} ${unit}`),
      jobs: Object.fromEntries(jobsOf(details).map((job) => [job.title, jobFigures(job)])),
    };
  }
  return figures;
}

test("a phone and its server each open with the figures that 0.2.0 showed, and agree after a sync", async () => {
  const folder = copyOfFormat(FORMAT);
  const { onServer, onPhone } = JSON.parse(readFileSync(path.join(folder, "expected.json"), "utf8"));
  const client = await ownerAt(path.join(folder, "server"));
  const [phone, newPhone] = [await phoneIn(folder, client), await Phone.of(client)];
  await newPhone.sync();
  expect(await figuresOn(newPhone)).toEqual(onServer);
  expect(await figuresOn(phone)).toEqual(onPhone);

  await phone.sync();
  await newPhone.sync();
  expect(phone.outbox).toEqual([]);
  expect(await figuresOn(newPhone)).toEqual(onPhone);
  expect(await phone.shown()).toEqual(await newPhone.shown());
});

test("a lower reading that 0.2.0 took without a question is asked about", async () => {
  const assets = await assetsOn(await phoneIn(copyOfFormat(FORMAT)));
  const drops = assets.flatMap(({ meters }) => unexplainedDropIn(meters[0].readings) ?? []);
  expect(drops).toMatchObject([{ earlier: { value: 98_500 }, later: { value: 2100 } }]);
});
