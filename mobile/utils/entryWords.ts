// How a logbook entry reads, on screen and in documents.
import { t } from "@lingui/core/macro";
import { yearOf } from "@restoration/core/dates/day";
import type { EntryFields, EntryType, HistoryEvent } from "@restoration/core/logbook/entry";
import type { Ownership } from "@restoration/core/logbook/owners";
import type { Meter } from "@restoration/core/meters/meter";
import { conditionLabel } from "./assetWords";
import { dotted, formatDay, formatMoney, formatSpan } from "./format";
import { entryReadingWords } from "./meterWords";

export const entryTypeLabel = (type: EntryType): string =>
  ({
    service: t`Service`,
    renewal: t`Renewal`,
    reading: t`Meter reading`,
    valuation: t`Valuation`,
    condition: t`Condition`,
    award: t`Award`,
    history: t`History`,
    note: t`Note`,
  })[type];

export const eventLabel = (event: HistoryEvent): string =>
  ({ built: t`Built`, bought: t`Bought`, sold: t`Sold`, restored: t`Restored`, other: t`Other event` })[
    event
  ];

export interface EntryWords {
  headline: string;
  subline: string;
}

export function entryWords(entry: EntryFields & { id?: string }, meters: Meter[] = []): EntryWords {
  const { type, title, by, event, owner, condition, conditionBefore } = entry;
  const amount = entry.amount && formatMoney(entry.amount);
  const readings = entryReadingWords(entry, meters);
  switch (type) {
    case "service":
      return { headline: title || t`Service`, subline: dotted(readings, amount, by) };
    case "renewal": {
      const until = formatDay(entry.renewedUntil);
      const headline = {
        insurance: t`Insurance renewed`,
        registration: t`Registration renewed`,
        certificate: t`${title} renewed`,
      }[entry.renewal ?? "registration"];
      return { headline, subline: dotted(t`until ${until}`, amount) };
    }
    case "reading":
      return { headline: meters.length > 1 ? readings : t`Meter at ${readings}`, subline: "" };
    case "valuation":
      return { headline: amount ? t`Valued at ${amount}` : t`Valuation`, subline: by };
    case "condition": {
      const now = conditionLabel(condition);
      const before = conditionBefore && conditionLabel(conditionBefore);
      return { headline: t`Condition ${now}`, subline: before ? t`was ${before}` : "" };
    }
    case "award":
      return { headline: entry.result || title, subline: dotted(entry.result && title, entry.awardClass) };
    case "history":
      return {
        headline: dotted(event && event !== "other" && eventLabel(event), title) || t`History`,
        subline: dotted(owner && t`Owner: ${owner}`, amount),
      };
    case "note":
      return { headline: title, subline: "" };
  }
}

export function ownerWords({ owner, from, until }: Ownership): { owner: string; span: string } {
  const [first, last] = [from, until].map((day) => (day ? String(yearOf(day)) : ""));
  const span = last ? formatSpan(first ?? "", last) : first && t`From ${first}`;
  return { owner: owner || t`Name not recorded`, span: span || t`Undated` };
}
