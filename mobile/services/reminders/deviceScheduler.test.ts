import "../../locales/activate";
import { addDays, localDay, localInstant } from "@restoration/core/dates/day";
import { assetOps } from "@restoration/core/testing/builders";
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
  expect(notifications[59].body).toContain("Open the app");

  await commit(
    phone.db,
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
