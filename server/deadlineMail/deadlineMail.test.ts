import { setPreferences } from "@restoration/core/accounts/preferences";
import { addEntry } from "@restoration/core/logbook/entryChanges";
import { activityKind } from "@restoration/core/maintenance/activity";
import { create, inAsset, remove, restore } from "@restoration/core/records/ops";
import { addressOf } from "@restoration/core/records/record";
import { assetOps, contextOn, newId, usd } from "@restoration/core/testing/builders";
import { describe, expect, test } from "vitest";
import { useDeadlineMail } from "../testing/deadlineMail";

const world = useDeadlineMail();
const { runUntil, timesUntil, reportZone } = world;

async function save(ops) {
  await world.owner.seed([ops]);
  return ops[0];
}
const addAsset = (fields) => save(assetOps(fields));
const change = (record, fields) => save([{ op: "edit", ...addressOf(record), fields }]);
const prefer = (patch) => save(setPreferences(world.owner.id, patch));
const addActivity = (asset, title, { date = "2031-03-20", reason = "chosen", every = 365, ...more } = {}) =>
  save([
    create(activityKind, newId(), inAsset(asset.id), {
      title,
      critical: true,
      schedule: { kind: "days", every },
      setDue: { date, reason, on: "2031-03-01" },
      ...more,
    }),
  ]);
const linesOf = ({ text }) => text.split("\n").filter((line) => line.startsWith("- "));

describe("what is mailed", () => {
  test("one mail two weeks ahead and one on the day name each asset and deadline, and no number or value", async () => {
    const policy = { insurer: "Hagerty", policyNo: "POL-77123", insuranceExpiry: "2031-03-20" };
    const secrets = { vin: "VIN-88456", registrationNo: "REG-4411", agreedValue: usd(45_678) };
    const car = await addAsset({ name: "Car 10", ...policy, ...secrets, registrationExpiry: "2031-04-03" });
    await addAsset({ name: "Car 9", ...policy });
    await addActivity(car, "Brake fluid", { date: "2031-03-06" });

    const mails = await runUntil("04-10 00");
    expect(
      mails.map((mail) => [mail.at, mail.subject.replace("Restoration Tracker: ", ""), ...linesOf(mail)]),
    ).toEqual([
      ["03-01 09", "1 deadline coming up", "- Car 10: Brake fluid is due on 6 March 2031"],
      [
        "03-06 09",
        "1 deadline due today, 1 deadline coming up",
        "- Car 10: Brake fluid is due on 6 March 2031",
        "- Car 9, Car 10: Insurance expires on 20 March 2031",
      ],
      [
        "03-20 09",
        "1 deadline due today, 1 deadline coming up",
        "- Car 9, Car 10: Insurance expires on 20 March 2031",
        "- Car 10: Registration expires on 3 April 2031",
      ],
      ["04-03 09", "1 deadline due today", "- Car 10: Registration expires on 3 April 2031"],
    ]);
    expect(JSON.stringify(mails)).not.toMatch(/77123|88456|REG-4411|45,?678/);
  });

  test("nothing that is a chore, estimated, lapsed long ago, dealt with, archived or deleted", async () => {
    const expiring = (name) => addAsset({ name, insuranceExpiry: "2031-03-20" });
    const car = await addAsset({ registrationExpiry: "2024-05-01" });
    await addActivity(car, "Monthly", { every: 30 });
    await addActivity(car, "Not critical", { critical: false });
    await addActivity(car, "Estimated", { reason: "estimated" });
    const [done, dropped] = [await addActivity(car, "Done"), await addActivity(car, "Dropped")];
    const [renewed, lapsing, archived, deleted, restored] = await Promise.all(
      ["Renewed", "Lapsing", "Archived", "Deleted", "Restored"].map(expiring),
    );
    expect((await runUntil("03-10 00")).map((mail) => linesOf(mail).length)).toEqual([7]);

    await save([remove(restored)]);
    await runUntil("03-20 08");
    await save([
      addEntry(contextOn(), car.id, {
        type: "service",
        title: "Done",
        date: "2031-03-19",
        activityIds: [done.id],
      }),
    ]);
    await change(renewed, { insuranceExpiry: "2032-03-20" });
    await change(lapsing, { insuranceNotRenewed: "2031-03-20" });
    await change(archived, { archived: true });
    await save([remove(dropped), remove(deleted), restore(restored)]);
    expect((await runUntil("03-25 00")).map(linesOf)).toEqual([
      ["- Restored: Insurance expires on 20 March 2031"],
    ]);
  });

  test("a postponed or laid-up job is quiet until its day", async () => {
    const car = await addAsset({ laidUpUntil: "2031-03-08" });
    await addActivity(car, "Postponed", { reason: "postponed", date: "2031-03-05" });
    await addActivity(car, "Laid up", { pausesInLayUp: true, date: "2031-03-02" });
    expect(await timesUntil("03-10 00")).toEqual(["03-05 09", "03-08 09"]);
  });

  test("a new date is mailed anew, and one that is changed back is not", async () => {
    const car = await addAsset({ insuranceExpiry: "2031-03-10" });
    expect(await timesUntil("03-01 12")).toEqual(["03-01 09"]);
    await change(car, { insuranceExpiry: "2031-03-11" });
    expect(await timesUntil("03-03 00")).toEqual(["03-02 09"]);
    await change(car, { insuranceExpiry: "2031-03-10" });
    expect(await timesUntil("03-13 00")).toEqual(["03-10 09"]);
  });

  test("the switch stops them, and what lapses meanwhile is not mailed when it is on again", async () => {
    await addAsset({ insuranceExpiry: "2031-03-03", registrationExpiry: "2031-03-08" });
    await prefer({ mailsDeadlines: false });
    expect(await runUntil("03-05 12")).toEqual([]);
    await prefer({ mailsDeadlines: true });
    expect((await runUntil("03-07 00")).map(linesOf)).toEqual([
      ["- Roadster: Registration expires on 8 March 2031"],
    ]);
  });
});

describe("when it is mailed", () => {
  test("until a phone reports a zone that the server knows, at 10:00 UTC", async () => {
    await world.server.services.db.updateTable("users").set({ time_zone: null }).execute();
    await prefer({ reminderHour: 20 });
    await addAsset({ insuranceExpiry: "2031-03-04" });
    expect(await reportZone("Mars/Olympus")).toMatchObject({ status: 200 });
    expect(await timesUntil("03-02 00")).toEqual(["03-01 10"]);
    await reportZone("Asia/Tokyo");
    await reportZone(null);
    expect(await timesUntil("03-06 00")).toEqual(["03-04 11"]);
  });

  test("two phones in different zones write no record, and get each mail once", async () => {
    await addAsset({ insuranceExpiry: "2031-03-04" });
    const { scopes } = await reportZone("UTC");
    const mails = [];
    for (let hour = 1; hour < 5 * 24; hour++) {
      await reportZone(hour % 2 ? "Pacific/Auckland" : "America/Los_Angeles");
      mails.push(...(await runUntil(new Date(Date.UTC(2031, 2, 1, hour)).toISOString().slice(5, 13))));
    }
    expect(mails.map(({ text }) => text.split("\n")[0])).toEqual(["Coming up", "Due today"]);
    expect((await reportZone("UTC")).scopes).toEqual(scopes);
  });

  test("moving the hour neither doubles a day's mail nor loses it", async () => {
    await addAsset({ insuranceExpiry: "2031-03-02" });
    expect(await timesUntil("03-01 12")).toEqual(["03-01 09"]);
    await prefer({ reminderHour: 18 });
    await addAsset({ insuranceExpiry: "2031-03-10" });
    expect(await timesUntil("03-02 12")).toEqual([]);
    await prefer({ reminderHour: 7 });
    expect(await timesUntil("03-04 00")).toEqual(["03-02 13"]);
  });

  test("a deadline that was entered just before an outage, and lapsed in it, is mailed late", async () => {
    const car = await addAsset({ insuranceExpiry: "2031-03-03" });
    world.server.pass(5 * 86_400_000);
    await change(car, { name: "Coupé" });
    const [mail, ...more] = await runUntil("03-08 00");
    expect([mail.at, more]).toEqual(["03-06 01", []]);
    expect(mail.text).toMatch(/^Overdue\n- Coupé: Insurance expired on 3 March 2031\n/);
  });

  test("a deadline that is entered while a mail is on its way gets the next day's", async () => {
    await addAsset({ insuranceExpiry: "2031-03-12" });
    const { mailer } = world.server.services;
    const { send } = mailer;
    mailer.send = async (mail) => {
      mailer.send = send;
      await Promise.all([send(mail), addAsset({ insuranceExpiry: "2031-03-05" })]);
    };
    expect(await timesUntil("03-06 00")).toEqual(["03-01 09", "03-02 09", "03-05 09"]);
  });
});
