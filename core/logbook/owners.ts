// The chain of owners, read from the history entries that name one.
import type { LooseDay } from "../dates/day";
import { fold } from "../text/fold";
import type { Entry } from "./entry";

export interface Ownership {
  /** Empty where a sale names no buyer. */
  owner: string;
  from: LooseDay | null;
  /** Null for the last, and where the next began at no known time. */
  until: LooseDay | null;
  entry: Entry;
}

export const isChangeOfHands = ({ event }: Entry): boolean => event === "bought" || event === "sold";

/** `entries` are oldest first. Empty until one of them names an owner. */
export function ownersOf(entries: Entry[]): Ownership[] {
  const events = entries.filter(
    (entry) => entry.type === "history" && (entry.owner || isChangeOfHands(entry)),
  );
  if (!events.some(({ owner }) => owner)) return [];
  const chain: Ownership[] = [];
  for (const entry of events) {
    const { owner, date } = entry;
    const last = chain.at(-1);
    // One owner's sale and the next one's purchase are one change of hands.
    const isSameDeal = last?.entry.event === "sold" && entry.event === "bought" && last.from === date;
    if (last && isSameDeal && !(last.owner && owner)) last.owner ||= owner;
    else if (!last || !owner || fold(owner) !== fold(last.owner)) {
      if (last) last.until = date;
      chain.push({ owner, from: date, until: null, entry });
    }
  }
  return chain;
}
