// What an import looks for in a sheet: its fields, the names that people give them, and how each is read.
import { fold } from "../text/fold";
import type { Cell } from "./cell";
import { isWrittenDate } from "./cellDates";
import { currencyIn } from "./currencySigns";

export interface SheetField {
  /** Its usual headers, the most telling first. The field's own name is always one. */
  names?: string;
  reads:
    "text" | "identifier" | "day" | "pastDay" | "amount" | "currency" | "meter" | "whole" | "flag" | "word";
  /** For a word: the values, each with the words that mean it. */
  words?: Record<string, string>;
  /** A word that is missing or unknown is asked about, and is not a fault. */
  isAsked?: boolean;
  /** Only an unknown word is asked about; a row with none is left without. */
  isOptional?: boolean;
  /** The field that its column is for if it holds dates: "Insurance" may head an insurer or an expiry. */
  withDates?: string;
  /** Only our own export has it, so it is not offered as a choice. */
  isInternal?: boolean;
}

export interface Layout {
  fields: Record<string, SheetField>;
  /** Each folded header, with its field and its place among that field's names. */
  headers: Map<string, { field: string; rank: number }>;
}

/** A column goes to a field, is kept under its own header, or is dropped. */
export const KEEP = "keep";
export const DROP = "drop";

export function defineLayout(fields: Record<string, SheetField>, dropped: string): Layout {
  const headers: Layout["headers"] = new Map();
  for (const [field, { names = "" }] of Object.entries({ ...fields, [DROP]: { names: dropped } })) {
    const all = [...(field === DROP ? [] : [field]), ...names.split(",")].map(fold).filter(Boolean);
    all.forEach((name, rank) => headers.has(name) || headers.set(name, { field, rank }));
  }
  return { fields, headers };
}

const FACT_PREFIX = /^(fact: |HB\.field\.)/i;
// What a header may say about its values: "Value (EUR)", "Price in £", "Odometer [km]", "Date (dd/mm/yyyy)".
const QUALIFIER = /\s*(?:[([](.*)[)\]]|\b(?:in\s+)?([A-Z]{3}|km|mi|miles))\s*$/;
const PLAIN_QUALIFIER = /^(km|mi|miles|h|hours|optional|required|15|[dmy]{6,8})$/;

export const qualifierOf = (header: string): string => QUALIFIER.exec(header)?.slice(1).join("") ?? "";

function lookUp(header: string, { headers }: Layout): { field: string; rank: number } | undefined {
  if (FACT_PREFIX.test(header)) return undefined;
  const name = header.replace(/^HB\./i, "").replace(/\bin\s+\p{Sc}\s*$/u, "");
  const asNumber = name.includes("#") ? headers.get(fold(name.replace("#", " no"))) : undefined;
  if (asNumber) return asNumber;
  const qualifier = qualifierOf(name);
  const isPlain = PLAIN_QUALIFIER.test(fold(qualifier)) || currencyIn(qualifier)?.rest === "";
  return headers.get(fold(name)) ?? (isPlain ? headers.get(fold(name.replace(QUALIFIER, ""))) : undefined);
}

export const fieldNamed = (header: string, layout: Layout): string | undefined =>
  lookUp(header, layout)?.field;

/** What a kept column's values are labelled with. One with no header goes by its letter. */
export function labelOf(headers: string[], column: number): string {
  const letters = (index: number): string =>
    (index >= 26 ? letters(Math.floor(index / 26) - 1) : "") + String.fromCharCode(65 + (index % 26));
  return headers[column]?.replace(FACT_PREFIX, "").replace(/^HB\./, "") || letters(column);
}

/** Where each column goes. Of two columns for one field, the one with the more telling name has it. */
export function matchColumns(
  { headers, rows }: { headers: string[]; rows: { cells: Cell[] }[] },
  layout: Layout,
): string[] {
  const named = headers.map((header) => lookUp(header, layout));
  const found = named.map((match, column) => {
    const field = match && layout.fields[match.field]?.withDates;
    if (!field || named.some((other) => other?.field === field)) return match;
    const cells = rows.flatMap((row) => row.cells[column] || []);
    return cells.filter(isWrittenDate).length > cells.length / 2 ? { ...match, field } : match;
  });
  return found.map((match, column) => {
    if (!match || match.field === DROP) return match?.field ?? KEEP;
    const isOutranked = found.some(
      (other, index) =>
        other?.field === match.field &&
        (other.rank < match.rank || (other.rank === match.rank && index < column)),
    );
    return isOutranked ? KEEP : match.field;
  });
}

/** Gives a column to `target`. A field has one column, so the one that had it is kept under its own header. */
export const reassign = (targets: string[], column: number, target: string): string[] =>
  targets.map((current, index) =>
    index === column ? target : current === target && current !== DROP ? KEEP : current,
  );
