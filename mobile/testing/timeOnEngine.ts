// The bundle that bench/hermes.ts runs on a bare engine. It does the work that `WORK` describes, and prints its times.
import * as z from "zod";
import { CORE_WORK } from "./timedWork/coreWork";
import { DATA_WORK, openDatabase } from "./timedWork/dataWork";
import { replayingSql } from "./timedWork/recordedSql";

async function timeDataWork(name, input) {
  const sql = replayingSql(input.calls);
  const times = await DATA_WORK[name](await openDatabase(sql, input), input);
  return { times, longestStretch: sql.longestStretch };
}

async function timeWork({ name, ...input }) {
  return name in CORE_WORK ? { times: await CORE_WORK[name](input) } : timeDataWork(name, input);
}

z.config({ jitless: true });
timeWork(JSON.parse(globalThis.WORK)).then(
  (result) => console.log(JSON.stringify(result)),
  (error) => console.log(JSON.stringify({ error: error.stack })),
);
