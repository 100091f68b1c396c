import { expect, test } from "vitest";
import { dayAt, mailInstantOn, mailTimeOf } from "./mailTime";

test.each([
  ["America/New_York", "2027-03-13", 9, "2027-03-13T14:00Z"],
  ["America/New_York", "2027-03-14", 9, "2027-03-14T13:00Z"],
  ["America/New_York", "2027-03-14", 2, "2027-03-14T07:00Z"],
  ["America/New_York", "2027-11-07", 1, "2027-11-07T05:00Z"],
  ["America/Havana", "2027-03-14", 0, "2027-03-14T05:00Z"],
  ["Pacific/Kiritimati", "2027-01-01", 0, "2026-12-31T10:00Z"],
  ["Asia/Kathmandu", "2027-06-01", 9, "2027-06-01T03:15Z"],
])("in %s, %s at hour %i is %s", (zone, day, hour, utc) => {
  const time = mailTimeOf(zone, hour);
  expect([mailInstantOn(day, time), dayAt(Date.parse(utc), time)]).toEqual([Date.parse(utc), day]);
});
