// A double tap's second half is told by its time and place, since by then something else may lie under the finger.
const REPEAT_MS = 500;
// Less than a target's size, so that neighbours can be tapped in quick turn.
const SAME_SPOT = 32;

export interface Tap {
  x: number;
  y: number;
  /** When the screen was touched, in milliseconds. A busy app hears of it much later. */
  time: number;
}

/** Gives a function that is told of every tap, and answers whether it repeats the one before. */
export function watchForRepeats(): (tap: Tap) => boolean {
  let last: Tap | undefined;
  return (tap) => {
    const before = last;
    last = tap;
    if (!before) return false;
    const distance = Math.hypot(tap.x - before.x, tap.y - before.y);
    return tap.time - before.time < REPEAT_MS && distance < SAME_SPOT;
  };
}
