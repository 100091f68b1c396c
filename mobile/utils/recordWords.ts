// What to call a record of any kind, and a count of several.
import { plural, t } from "@lingui/core/macro";
import { sortOf } from "@restoration/core/attachments/attachment";
import { entryKind } from "@restoration/core/logbook/entry";
import { groupBy } from "@restoration/core/records/groupBy";
import { itemOf } from "@restoration/core/records/kind";
import type { FieldValues, StoredRecord } from "@restoration/core/records/record";
import { entryTypeLabel, entryWords } from "./entryWords";
import { dotted, formatDay } from "./format";

export function kindLabel(record: StoredRecord): string {
  if (record.kind === entryKind.name && record.fields.type)
    return entryTypeLabel(itemOf(entryKind, record).type);
  const labels: Record<string, string> = {
    asset: t`Asset`,
    certificate: t`Certificate`,
    fact: t`Fact`,
    entry: t`Logbook entry`,
    meter: t`Meter`,
    activity: t`Job`,
    listItem: t`Job on a standard list`,
    photo: t`Photo`,
    paper: t`Paper`,
    photoLink: t`Link to a photo`,
    project: t`Project`,
    member: t`Contributor`,
    component: t`Component`,
    task: t`Task`,
    timeEntry: t`Time`,
    note: t`Note`,
    vendor: t`Vendor`,
    part: t`Part`,
    invoice: t`Invoice`,
    invoiceLine: t`Invoice line`,
    preferences: t`Settings`,
  };
  return labels[sortOf(record)] ?? t`Record`;
}

/** The title that these fields give, however few of them are known. */
export function titleIn(fields: FieldValues): string {
  const { caption, name, title, label, value, number, body, note, date } = fields as Record<
    string,
    string | undefined
  >;
  const minutes = Number(fields.minutes ?? 0);
  return dotted(
    minutes && plural(minutes, { one: "# minute", other: "# minutes" }),
    caption || title || name || label || number || body || note,
    value,
    date && formatDay(date),
  );
}

/** The words by which its owner knows it. Empty if it has none. */
export function recordTitle(record: StoredRecord): string {
  if (record.kind !== entryKind.name) return titleIn(record.fields);
  const entry = itemOf(entryKind, record);
  const { headline, subline } = entryWords(entry);
  return dotted(headline || entry.note, subline, formatDay(entry.date));
}

/** "2 projects, 30 logbook entries, 1 paper". Empty if there is nothing to name. */
export function countWords(records: StoredRecord[]): string {
  const counts: Record<string, (count: number) => string> = {
    project: (count) => plural(count, { one: "# project", other: "# projects" }),
    entry: (count) => plural(count, { one: "# logbook entry", other: "# logbook entries" }),
    photo: (count) => plural(count, { one: "# photo", other: "# photos" }),
    paper: (count) => plural(count, { one: "# paper", other: "# papers" }),
    photoLink: (count) => plural(count, { one: "# link in an album", other: "# links in albums" }),
    certificate: (count) => plural(count, { one: "# certificate", other: "# certificates" }),
    activity: (count) => plural(count, { one: "# job", other: "# jobs" }),
    meter: (count) => plural(count, { one: "# meter", other: "# meters" }),
    fact: (count) => plural(count, { one: "# fact", other: "# facts" }),
    task: (count) => plural(count, { one: "# task", other: "# tasks" }),
    timeEntry: (count) => plural(count, { one: "# time entry", other: "# time entries" }),
    note: (count) => plural(count, { one: "# note", other: "# notes" }),
    part: (count) => plural(count, { one: "# part", other: "# parts" }),
    invoice: (count) => plural(count, { one: "# invoice", other: "# invoices" }),
  };
  const bySort = groupBy(records, sortOf);
  return Object.entries(counts)
    .flatMap(([sort, words]) => {
      const count = bySort.get(sort)?.length;
      return count ? [words(count)] : [];
    })
    .join(", ");
}
