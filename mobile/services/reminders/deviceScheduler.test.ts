import "../../locales/activate";
import { addDays, localDay, localInstant } from "@restoration/core/dates/day";
import { assetOps, listFor } from "@restoration/core/testing/builders";
import { Platform } from "react-native";
import { commit } from "../../data/commit";
import { reconcileReminders } from "../../data/reminders/reconcile";
import { system } from "../../testing/fakeNotifications";
import { Phone } from "../../testing/phone";
import { wordNotification } from "../../utils/notificationWords";

const today = localDay(Date.now());
const noonIn = (days) => localInstant(addDays(today, days), 12);
let deviceScheduler;

beforeEach(() =>
  jest.isolateModules(() => {
    require("../../locales/activate");
    ({ deviceScheduler } = require("./deviceScheduler"));
  }),
);
afterEach(() => jest.useRealTimers());

/** Its first reminder is in 10 days. The answer force-stops the app, and opens it again at the given time. */
async function withRenewalIn40Days() {
  const phone = await Phone.of();
  await phone.do(() => assetOps({ insuranceExpiry: addDays(today, 40) }));
  await deviceScheduler.requestPermission();
  await reconcileReminders(phone.db, deviceScheduler, wordNotification);
  return async (now) => {
    system.forceStop();
    jest.useFakeTimers({ now, advanceTimers: true });
    system.deliverUntil(now);
    await phone.restart();
    await reconcileReminders(phone.db, deviceScheduler, wordNotification);
  };
}

test.each([
  { opened: "before it is due", day: 5, toldOnAndroid: 10 },
  { opened: "later on its day", day: 10, toldOnAndroid: 10 },
  { opened: "days after", day: 15, toldOnAndroid: 16 },
])(
  "after a force-stop, a reminder comes once if the app is opened $opened",
  async ({ day, toldOnAndroid }) => {
    const reopenAt = await withRenewalIn40Days();
    await reopenAt(noonIn(day));
    system.deliverUntil(noonIn(20));
    await reopenAt(noonIn(21));
    system.deliverUntil(noonIn(30));
    expect([...system.shown.values()].map(({ trigger }) => localDay(trigger.date))).toEqual([
      addDays(today, Platform.OS === "android" ? toldOnAndroid : 10),
    ]);
  },
);

test("hands the phone at most 60 future dates, once permission is given, and takes back what is no longer due", async () => {
  // Which jobs share the last notification depends on the day that the plan is made.
  const today = "2027-01-10";
  jest.useFakeTimers({ now: localInstant(today, 12), advanceTimers: true });
  const phone = await Phone.of();
  const assets = Array.from({ length: 100 }, (_, index) =>
    assetOps({ name: `Car ${index}`, insuranceExpiry: addDays(today, 40 + index) }),
  );
  await commit(phone.db, assets);
  const reconcile = () => reconcileReminders(phone.db, deviceScheduler, wordNotification);
  expect([(await reconcile()).permission, system.scheduled.size]).toEqual(["undetermined", 0]);

  await deviceScheduler.requestPermission();
  const { notifications } = await reconcile();
  expect([notifications.length, await deviceScheduler.pending()]).toEqual([60, notifications]);
  expect(notifications[0]).toMatchObject({ title: "Car 0", body: "Insurance renewal, in 30 days" });
  expect(new Date(notifications[0].fireAt).getHours()).toBe(9);
  expect(notifications[59].body).toContain("Car 99: Insurance renewal");

  await commit(
    phone.db,
    assets.map(([asset]) => [{ ...asset, op: "edit", fields: { archived: true } }]),
  );
  await reconcile();
  expect(system.scheduled.size).toBe(0);
});

test("a notification names deadlines before chores, with one line for a policy and a count of like chores", async () => {
  const phone = await Phone.of();
  const many = (count, type, fields, templates = []) =>
    Array.from({ length: count }, () => assetOps({ type, ...fields }, { templates }));
  const insuranceExpiry = addDays(today, 53);
  await commit(phone.db, [
    ...many(12, "tractor", {}, listFor("tractor").slice(0, 2)),
    ...many(1, "boat", {}, listFor("boat").slice(2, 3)),
    ...many(7, "car", { insurer: "Heritage", policyNo: "H-1", insuranceExpiry }),
  ]);
  const { notifications } = await reconcileReminders(phone.db, deviceScheduler, wordNotification);
  expect(notifications[0]).toMatchObject({
    title: "32 jobs need attention",
    body: "Insurance renewal: 7 cars, in 30 days\nstartAndRun: 12 tractors\nbattery: 13 assets",
  });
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
