import "../../locales/activate";
import { addDays, localDay } from "@restoration/core/dates/day";
import { assetOps } from "@restoration/core/testing/builders";
import { commit } from "../../data/commit";
import { reconcileReminders } from "../../data/reminders/reconcile";
import { system } from "../../testing/fakeNotifications";
import { Phone } from "../../testing/phone";
import { wordNotice } from "../../utils/noticeWords";
import { deviceScheduler } from "./deviceScheduler";

const today = localDay(Date.now());

test("hands the phone at most 60 future dates, once permission is given, and takes back what is no longer due", async () => {
  const phone = await Phone.of();
  const assets = Array.from({ length: 100 }, (_, index) =>
    assetOps({ name: `Car ${index}`, insuranceExpiry: addDays(today, 40 + index) }),
  );
  await commit(phone.store, assets);
  const reconcile = () => reconcileReminders(phone.store, deviceScheduler, wordNotice);
  expect([(await reconcile()).permission, system.scheduled.size]).toEqual(["undetermined", 0]);

  await deviceScheduler.requestPermission();
  const { notices } = await reconcile();
  expect([notices.length, await deviceScheduler.pending()]).toEqual([60, notices]);
  expect(notices[0]).toMatchObject({ title: "Car 0", body: "Insurance renewal, in 30 days" });
  expect(new Date(notices[0].fireAt).getHours()).toBe(9);
  expect(notices[59].body).toContain("Open the app");

  await commit(
    phone.store,
    assets.map(([asset]) => [{ ...asset, op: "edit", fields: { archived: true } }]),
  );
  await reconcile();
  expect(system.scheduled.size).toBe(0);
});

test("never passes a past date, shows in the foreground, and gives a single job a button that opens the app", async () => {
  const job = { id: "job", assetId: "asset", due: today, canMarkDone: true };
  await deviceScheduler.schedule("late", Date.now() - 5000, "Mustang", { body: "Start and run", job });
  const { content } = system.scheduled.get("late");
  expect(system.categories.get(content.categoryIdentifier)).toMatchObject([
    { buttonTitle: "Mark done", options: { opensAppToForeground: true } },
  ]);
  expect(Object.keys(await system.handler.handleNotification())).toEqual([
    "shouldShowBanner",
    "shouldShowList",
    "shouldPlaySound",
    "shouldSetBadge",
  ]);
});
