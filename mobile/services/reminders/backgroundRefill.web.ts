const HOUR_MS = 3_600_000;

/** A page has no life in the background, so it refills for as long as it is open. */
export function refillInBackground(refill: () => Promise<void>): void {
  setInterval(() => void refill(), HOUR_MS);
}
