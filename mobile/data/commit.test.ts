import { assetKind } from "@restoration/core/assets/asset";
import { markDone } from "@restoration/core/maintenance/activityChanges";
import { jobsOf } from "@restoration/core/maintenance/job";
import { insuranceOf } from "@restoration/core/maintenance/expiry";
import { renew } from "@restoration/core/maintenance/renewals";
import { edit, remove } from "@restoration/core/records/ops";
import { assetOps, contextOn, listFor } from "@restoration/core/testing/builders";
import { expect, test } from "vitest";
import { Client } from "../../server/testing/client";
import { useTestServer } from "../../server/testing/testServer";
import { Phone } from "../testing/phone";
import { commit } from "./commit";

const server = useTestServer();

async function phoneWithCar() {
  const phone = await Phone.of(await Client.verified(server));
  const [{ id }] = await phone.do(() =>
    assetOps({ insuranceExpiry: "2031-03-01", history: "Built" }, { templates: listFor("car") }),
  );
  await phone.sync();
  return { phone, id, before: await phone.details(id) };
}

test("one Mark done works its asset out once, and not again for the push's reply or its own pull", async () => {
  const { phone, id, before } = await phoneWithCar();
  const reports = [];
  phone.db.onChange(
    ({ assets, kinds }) => assets.size + kinds.size && reports.push([[...assets.keys()], [...kinds]]),
  );
  await phone.do((context) => markDone(context, jobsOf(before)[0]));
  await phone.sync();
  expect([phone.outbox, reports]).toEqual([[], [[[id], ["entry"]]]]);
});

test("a commit's undo takes back what it made, edited and deleted, also after a sync", async () => {
  const { phone, id, before } = await phoneWithCar();
  const { asset, activities } = before;
  const { undo, assets } = await commit(phone.db, [
    renew(contextOn(), insuranceOf(asset), { until: "2032-03-01" }),
    [...edit(assetKind, asset, { history: "Rebuilt", make: "Ford" }), remove(activities[0].record)],
  ]);
  expect(assets.get(id)).toMatchObject({
    asset: { make: "Ford" },
    entries: { length: 1 },
    activities: { length: 9 },
  });
  await phone.sync();
  await undo();
  await phone.sync();
  expect(await phone.details(id)).toMatchObject({
    asset: { insuranceExpiry: "2031-03-01", history: "Built", make: "" },
    entries: [],
    activities: { length: 10 },
  });
  expect(await phone.shown("lostText")).toEqual([]);
});
