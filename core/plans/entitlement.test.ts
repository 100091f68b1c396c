import { expect, test } from "vitest";
import { subscriptionAt, TRIAL_MS, trialDaysLeft } from "./entitlement";

const current = {
  plan: "rat",
  period: "month",
  state: "active",
  renewsAt: null,
  trialEndsAt: Date.parse("2027-03-01T15:00Z") + TRIAL_MS,
};

test("the trial is 14 times 24 hours, and then becomes the plan bought", () => {
  const [last, over] = [Date.parse("2027-03-15T14:59Z"), Date.parse("2027-03-15T15:00Z")];
  expect([trialDaysLeft(current.trialEndsAt, last), subscriptionAt(current, last).status]).toEqual([
    1,
    "trial",
  ]);
  expect(subscriptionAt(current, over)).toMatchObject({ plan: "rat", status: "active" });
});

test("limits follow the plan; grace keeps the limit and expiry falls back to free", () => {
  const limitOf = (patch) => subscriptionAt({ ...current, ...patch }, 0).assetLimit;
  expect(["rat", "double_rat", "rat_fink", "professional"].map((plan) => limitOf({ plan }))).toEqual([
    2,
    3,
    4,
    null,
  ]);
  expect([
    limitOf({ state: "grace" }),
    limitOf({ state: "expired" }),
    subscriptionAt(null, 0).assetLimit,
  ]).toEqual([2, 1, 1]);
});
