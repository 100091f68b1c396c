// The rows of a sheet that a logbook has already, and what they could fill in.
import type { Entry, EntryFields } from "../logbook/entry";
import type { EntryRow } from "./entryRow";
import { comparable, differ, isEmpty, matchRows, mayFillIn, type Likeness } from "./matching";
import type { Reader } from "./reader";

export interface KnownEntry {
  row: EntryRow;
  entry: Entry;
  /** What the row has and the entry lacks. Left out if that is nothing, or the owner wants nothing filled. */
  gaps?: Partial<EntryFields>;
}

interface Identity {
  /** With the type of entry. */
  day: string;
  title: string;
  shownTitle: string;
  amount: string;
  readings: string;
}

const FILLED_IN = ["title", "amount", "readings", "by", "note", "privateNote"] as const;

const identityOf = ({ type, date, title = "", amount, readings = [] }: Partial<EntryFields>): Identity => ({
  day: `${type} ${date ?? ""}`,
  title: comparable(title),
  shownTitle: title,
  amount: amount ? `${amount.hundredths} ${amount.currency}` : "",
  readings: readings.flatMap(({ value }) => value || []).join(),
});

const LIKENESSES: Likeness<Identity>[] = [
  { keyOf: ({ day, title, amount, readings }) => [day, title, amount, readings].join("\n") },
  {
    keyOf: ({ day, title }) => `${day} ${title}`,
    agree: (a, b) =>
      [a.amount === b.amount || !a.amount || !b.amount, !differ(a.readings, b.readings)].every(Boolean),
  },
  // Either a figure or the wording may have been corrected.
  { keyOf: ({ day, title }) => `${day} ${title}`, isDoubtful: true },
  { keyOf: ({ day, amount }) => !!amount && `${day} ${amount}`, isDoubtful: true },
  {
    keyOf: ({ day }) => day,
    agree: (a, b) => (a.title.includes(b.title) || b.title.includes(a.title)) && !differ(a.amount, b.amount),
    isDoubtful: true,
  },
  {
    keyOf: ({ title, amount, readings }) => !!amount && !!readings && [title, amount, readings].join("\n"),
    isDoubtful: true,
  },
];

export function knownEntriesAmong(reader: Reader, rows: EntryRow[], entries: Entry[]): KnownEntry[] {
  if (!entries.length) return [];
  const matches = matchRows(
    reader,
    rows.map(({ line, fields }) => ({ ...identityOf(fields), line })),
    entries.map((entry) => ({ ...identityOf(entry), entry })),
    { likenesses: LIKENESSES, kind: "sameEntry", nameOf: ({ shownTitle }) => shownTitle },
  );
  return rows.flatMap((row) => {
    const entry = matches.get(row.line)?.entry;
    if (!entry) return [];
    const empty = FILLED_IN.filter((field) => isEmpty(entry[field]) && !isEmpty(row.fields[field]));
    if (!empty.length || !mayFillIn(reader, row.line)) return { row, entry };
    return { row, entry, gaps: Object.fromEntries(empty.map((field) => [field, row.fields[field]])) };
  });
}
