// Reading a logbook. Every function here takes entries oldest first.
import type { Asset, Condition } from "../assets/asset";
import type { Attachment } from "../attachments/attachment";
import { totalsByCurrency, type Money } from "../money/money";
import { groupBy } from "../records/groupBy";
import { byCreation } from "../records/kind";
import { stampOf } from "../records/record";
import { compareText } from "../text/fold";
import type { Entry, EntryType } from "./entry";

export const compareEntries = (a: Entry, b: Entry): number =>
  compareText(a.date ?? "", b.date ?? "") || byCreation(a, b);

type Logbook = { entries: Entry[]; attachments: Pick<Attachment, "holderId" | "entryId">[] };

/** A bare tick says that one job was done, and no more. */
export function bareTickTest({ attachments }: Pick<Logbook, "attachments">): (entry: Entry) => boolean {
  const withPapers = new Set(attachments.flatMap(({ holderId, entryId }) => [holderId, entryId]));
  return ({ id, activityIds, amount, note, privateNote, by, readings }) =>
    activityIds.length === 1 &&
    !amount &&
    !note &&
    !privateNote &&
    !by &&
    !readings.length &&
    !withPapers.has(id);
}

/** Each entry is a line of its own. Only bare ticks for one job and day, as two phones leave, share one. */
export function linesOf({ entries, attachments }: Logbook): Entry[][] {
  const isBareTick = bareTickTest({ attachments });
  const lineKeyOf = (entry: Entry): string =>
    isBareTick(entry) ? `${entry.activityIds[0]} ${entry.date} ${entry.title}` : entry.id;
  return [...groupBy(entries, lineKeyOf).values()];
}

/** The entries that are drawn. */
export const timelineOf = (logbook: Logbook): Entry[] => linesOf(logbook).flatMap((line) => line.slice(0, 1));

/** The last by date, unless another was written after it on a phone where the day was still the one before. */
function latestOf<T extends Entry>(entries: T[]): T | undefined {
  const last = entries.at(-1);
  if (!last) return undefined;
  const datedAt = stampOf(last.record, "date");
  const writtenSince = entries.filter(
    ({ date, writtenOn, record }) => !!date && date === writtenOn && record.created > datedAt,
  );
  return writtenSince.sort(byCreation).at(-1) ?? last;
}

export type Valued = Entry & { amount: Money };

export const valuationsOf = (entries: Entry[]): Valued[] =>
  entries.filter((entry): entry is Valued => entry.type === "valuation" && entry.amount !== null);

export const newestValuation = (entries: Entry[]): Valued | undefined => latestOf(valuationsOf(entries));

/** Null until the owner has rated it. */
export function conditionOf({ asset, entries }: { asset: Asset; entries: Entry[] }): Condition | null {
  const rating = latestOf(entries.filter(({ type }) => type === "condition"));
  return (rating ?? asset).condition;
}

export const upkeepCost = (entries: Entry[]): Money[] =>
  totalsByCurrency(
    entries.flatMap(({ type, amount }) =>
      amount && (type === "service" || type === "renewal") ? [amount] : [],
    ),
  );

/** The currency in which this asset was last valued, or last paid for. */
export function usualCurrency(
  { asset, entries }: { asset: Asset; entries: Entry[] },
  type: EntryType,
): string | undefined {
  if (type === "valuation") return newestValuation(entries)?.amount.currency;
  const lastPaid = entries.filter((entry) => entry.type === type && entry.amount).at(-1)?.amount;
  return (lastPaid ?? asset.premium)?.currency;
}
