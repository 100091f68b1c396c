import { expect, test } from "vitest";
import { useTestServer } from "../testing/testServer";
import { inGroups } from "./groupCommit";

const server = useTestServer({ env: { DATABASE_URL: "" } });

test("one failing write is undone alone, and the others of its group are stored once", async () => {
  const { db } = server.services;
  const transact = inGroups(db);
  const write = (key) =>
    transact(async (trx) => {
      await trx.insertInto("throttles").values({ key, tries: 1, resets_at: 0 }).execute();
      if (key === "b") throw new Error("refused");
      return key;
    });
  const outcomes = await Promise.allSettled(["a", "b", "c"].map(write));
  expect(outcomes.map(({ value, reason }) => value ?? reason.message)).toEqual(["a", "refused", "c"]);
  expect(await db.selectFrom("throttles").select("key").execute()).toEqual([{ key: "a" }, { key: "c" }]);
});
