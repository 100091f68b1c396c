// Reading a logbook. Every function here takes entries oldest first.
import { totalsByCurrency, type Money } from "../money/money";
import { byCreation } from "../records/kind";
import { compareText } from "../text/fold";
import type { Entry } from "./entry";

export const compareEntries = (a: Entry, b: Entry): number =>
  compareText(a.date ?? "", b.date ?? "") || byCreation(a, b);

/** An entry as it is shown, with the other phones' entries for the same job on the same day. */
export type ShownEntry = Entry & { twins: Entry[] };

export function timelineOf(entries: Entry[]): ShownEntry[] {
  const shown = new Map<string, ShownEntry>();
  for (const entry of entries) {
    const job = entry.activityId ?? entry.renewedUntil?.concat(entry.renewal ?? "");
    const key = job ? `${job} ${entry.date}` : entry.id;
    const first = shown.get(key);
    shown.set(key, first ? withTwin(first, entry) : { ...entry, twins: [] });
  }
  return [...shown.values()];
}

const joined = (a: string, b: string, separator: string): string =>
  [...new Set([a, b])].filter(Boolean).join(separator);

const withTwin = (first: ShownEntry, twin: Entry): ShownEntry => ({
  ...first,
  note: joined(first.note, twin.note, "\n"),
  by: joined(first.by, twin.by, ", "),
  amount: first.amount ?? twin.amount,
  meter: twin.meter ?? first.meter,
  twins: [...first.twins, twin],
});

export type Valued = Entry & { amount: Money };

export const valuationsOf = (entries: Entry[]): Valued[] =>
  entries.filter((entry): entry is Valued => entry.type === "valuation" && entry.amount !== null);

export const newestValuation = (entries: Entry[]): Valued | undefined => valuationsOf(entries).at(-1);

export type Reading = Entry & { meter: number };

export const readingsOf = (entries: Entry[]): Reading[] =>
  entries.filter((entry): entry is Reading => entry.meter !== null);

export const currentReading = (entries: Entry[]): number | null => readingsOf(entries).at(-1)?.meter ?? null;

export const upkeepCost = (entries: Entry[]): Money[] =>
  totalsByCurrency(
    timelineOf(entries).flatMap(({ type, amount }) =>
      amount && (type === "service" || type === "renewal") ? [amount] : [],
    ),
  );
