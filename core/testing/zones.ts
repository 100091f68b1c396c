import { afterAll, beforeAll, describe } from "vitest";

export function useZone(zone) {
  const before = process.env.TZ;
  beforeAll(() => void (process.env.TZ = zone));
  afterAll(() => void (process.env.TZ = before));
}

/** Runs the same tests behind, ahead of and at UTC. */
export function inEveryZone(name, tests) {
  describe.each(["America/Los_Angeles", "Australia/Sydney", "UTC"])(`${name} in %s`, (zone) => {
    useZone(zone);
    tests(zone);
  });
}
