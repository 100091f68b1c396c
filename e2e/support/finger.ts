// Real touches. Each carries the time that it was meant for, so a loaded machine cannot stretch a double tap.
import { setTimeout as sleep } from "node:timers/promises";

const PRESS_MS = 20;
const PAUSE_MS = 600;

/** The middle of a target, once it has come to rest. */
export async function spotOf(target) {
  await target.click({ trial: true });
  const { x, y, width, height } = await target.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Pauses, taps each spot `gap` milliseconds after the last, and leaves the app time to answer. */
export async function tapInTurn({ page }, spots, gap) {
  const session = await page.context().newCDPSession(page);
  const touch = (type, touchPoints, time) =>
    session.send("Input.dispatchTouchEvent", { type, touchPoints, timestamp: time / 1000 });
  const start = Date.now() + PAUSE_MS;
  for (const [index, spot] of spots.entries()) {
    const time = start + index * gap;
    await sleep(Math.max(0, time + PRESS_MS - Date.now()));
    await touch("touchStart", [spot], time);
    await touch("touchEnd", [], time + PRESS_MS);
  }
  await sleep(PAUSE_MS);
}

/** A finger never lands on quite the same point twice. */
export const doubleTapAt = (app, { x, y }, gap) =>
  tapInTurn(
    app,
    [
      { x, y },
      { x: x - 4, y: y + 3 },
    ],
    gap,
  );

export const doubleTap = async (app, target, gap) => doubleTapAt(app, await spotOf(target), gap);
