import { randomFrom } from "@restoration/core/testing/builders";
import { useZone } from "@restoration/core/testing/zones";
import { describe, expect, test } from "vitest";
import { HOME_ZONE, yearNeverOpened, yearOpenedWeekly } from "../../testing/reminderYear";

useZone(HOME_ZONE);

describe.each([1, 3, 25, 500])("a year of %i assets", (count) => {
  test("with the app never opened, every deadline is announced in the 14 days up to its day", async () => {
    const { deadlines, announced, named, mostDaysEarly, mostPending } = await yearNeverOpened(
      count,
      randomFrom(count),
    );
    expect(deadlines).toBeGreaterThanOrEqual(count * 2);
    expect(announced).toBe(deadlines);
    expect(named).toBeGreaterThanOrEqual(Math.min(deadlines, 300));
    expect(mostDaysEarly).toBeLessThanOrEqual(count <= 3 ? 0 : 14);
    expect(mostPending).toBeLessThanOrEqual(60);
  });

  test("with the app opened weekly, no reminder is missed, doubled or unwanted", async () => {
    const { delivered, mostPending, ...faults } = await yearOpenedWeekly(count, randomFrom(count));
    expect(faults).toEqual({ missed: 0, doubled: 0, unwanted: 0 });
    expect(delivered).toBeGreaterThan(count * 10);
    expect(mostPending).toBeLessThanOrEqual(60);
  });
});
