import { assetOps } from "@restoration/core/testing/builders";
import { expect, test } from "vitest";
import { MemoryScheduler } from "../../services/reminders/memoryScheduler";
import { Phone } from "../../testing/phone";
import { reconcileReminders } from "./reconcile";

const word = () => ({ title: "Renewal", body: "" });

test("a notification that fires while the plan is being made is not given again", async () => {
  const phone = await Phone.of();
  const scheduler = new MemoryScheduler();
  phone.now = () => Date.parse("2027-01-06T12:00");
  await phone.do(() => assetOps({ insuranceExpiry: "2027-03-01" }));
  const [{ fireAt }] = (await reconcileReminders(phone.db, scheduler, word)).notifications;

  const fired = [];
  const wordSlowly = () => {
    phone.now = () => fireAt + 1;
    fired.push(...scheduler.fireDue(phone.now()));
    return word();
  };
  phone.now = () => fireAt - 1;
  await reconcileReminders(phone.db, scheduler, wordSlowly);
  expect([fired.length, scheduler.fireDue(phone.now())]).toEqual([1, []]);
});
