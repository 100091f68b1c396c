// A process that makes one pass of deadline mail for each time that it is sent, so that a test can play a year.
import { mailDeadlines } from "../deadlineMail/pass";
import { openServices } from "../services";
import { readSettings } from "../settings";

let now = 0;
const opening = openServices(readSettings(process.env, false), () => now);

process.on("disconnect", () => process.exit());
process.on("message", async (time) => {
  now = time;
  const faults = [];
  const onError = (error) => faults.push(error.code ?? error.stack);
  await mailDeadlines(await opening, onError).catch(onError);
  process.send(faults);
});
