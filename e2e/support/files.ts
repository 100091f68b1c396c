import { readFileSync } from "node:fs";

export async function downloadBy(app, action) {
  const download = app.page.waitForEvent("download");
  await app.tap(action);
  return readFileSync(await (await download).path());
}
