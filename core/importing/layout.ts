// What an import looks for in a sheet: its fields, the names that people give them, and how each is read.
import { fold } from "../text/fold";
import { currencyIn } from "./currencySigns";

export interface SheetField {
  /** Its usual headers, the most telling first. The field's own name is one too, unless it `isRepeated`. */
  names?: string;
  /** In a "label" or an "identifier", words like "n/a" mean that there is none. A "text" is kept as typed. */
  reads:
    | "text"
    | "label"
    | "identifier"
    | "year"
    | "day"
    | "pastDay"
    | "amount"
    | "currency"
    | "meter"
    | "whole"
    | "flag"
    | "word";
  /** For a word: the values, each with the words that mean it. */
  words?: Record<string, string>;
  /** A word that is missing or unknown is asked about, and is not a fault. */
  isAsked?: boolean;
  /** Only an unknown word is asked about; a row with none is left without. */
  isOptional?: boolean;
  /** The field that its column is for if it holds dates: "Insurance" may head an insurer or an expiry. */
  withDates?: string;
  /** What it is the expiry of, so that a header like "Ins. renewal date" needs no name of its own. */
  expiryOf?: string;
  /** It is not needed where this other field has a column. */
  unless?: string;
  /** Any number of columns may go to it. */
  isRepeated?: boolean;
  /** A row may have nothing but this, and still be data. */
  standsAlone?: boolean;
  /** Only our own export has it, so it is not offered as a choice. */
  isInternal?: boolean;
}

export interface HeaderMatch {
  field: string;
  /** Its place among that field's names. */
  rank: number;
}

export interface Layout {
  fields: Record<string, SheetField>;
  /** By folded header. */
  headers: Map<string, HeaderMatch>;
  /** By the folded name of what expires. */
  expiries: Map<string, HeaderMatch>;
}

/** A column goes to a field, is kept under its own header, or is dropped. */
export const KEEP = "keep";
export const DROP = "drop";

const namesIn = (list = ""): string[] => list.split(",").map(fold).filter(Boolean);

export function defineLayout(fields: Record<string, SheetField>, dropped: string): Layout {
  const layout: Layout = { fields, headers: new Map(), expiries: new Map() };
  const add = (names: string[], field: string): void =>
    names.forEach((name, rank) => layout.headers.has(name) || layout.headers.set(name, { field, rank }));
  for (const [field, { names, expiryOf, isRepeated }] of Object.entries(fields)) {
    if (!isRepeated) add([fold(field), ...namesIn(names)], field);
    namesIn(expiryOf).forEach((name, index) => layout.expiries.set(name, { field, rank: 100 + index }));
  }
  add(namesIn(dropped), DROP);
  return layout;
}

const LONGEST_HEADER = 120;
const FACT_PREFIX = /^(fact: |HB\.field\.)/i;
// What a header may say about its values: "Value (EUR)", "Price in £", "Odometer [km]", "Date (dd/mm/yyyy)".
const QUALIFIER = /\s*(?:[([](.*)[)\]]|\b(?:in\s+)?([A-Z]{3}|km|mi|miles))\s*$/;
const PLAIN_QUALIFIER = /^(km|mi|miles|h|hours|optional|required|15|[dmy]{6,8})$/;
const EXPIRY_WORD =
  /^(due|exp|expir\w+|renew\w*|next|until|till|valid|ends?|bis|fallig|ablauf|gultig|echeance)$/;
const LINKING_WORD = /^(date|on|of|to|by|datum)$/;

export const qualifierOf = (header: string): string => QUALIFIER.exec(header)?.slice(1).join("") ?? "";

function withoutQualifier(header: string): string {
  const qualifier = qualifierOf(header);
  const isPlain = PLAIN_QUALIFIER.test(fold(qualifier)) || currencyIn(qualifier)?.rest === "";
  return isPlain ? header.replace(QUALIFIER, "") : header;
}

/** "MOT" from "Next MOT due date", and whether the header says that it expires. */
export function subjectOf(header: string): { subject: string; expires: boolean } {
  const words = withoutQualifier(header).split(/[\s_]+|\.(?=\p{L}{3})/u);
  const others = words.filter((word) => !EXPIRY_WORD.test(fold(word)));
  while (LINKING_WORD.test(fold(others.at(-1) ?? ""))) others.pop();
  while (LINKING_WORD.test(fold(others[0] ?? ""))) others.shift();
  return { subject: others.join(" "), expires: words.some((word) => EXPIRY_WORD.test(fold(word))) };
}

export function lookUp(header: string, { headers, expiries }: Layout): HeaderMatch | undefined {
  if (header.length > LONGEST_HEADER || FACT_PREFIX.test(header)) return undefined;
  const name = header.replace(/^HB\./i, "").replace(/\bin\s+\p{Sc}\s*$/u, "");
  const asNumber = name.includes("#") ? headers.get(fold(name.replace("#", " no"))) : undefined;
  const named = asNumber ?? headers.get(fold(name));
  if (named || !/\W/.test(name.replace("_", " "))) return named;
  const { subject, expires } = subjectOf(name);
  return expires ? expiries.get(fold(subject)) : headers.get(fold(withoutQualifier(name)));
}

export const fieldNamed = (header: string, layout: Layout): string | undefined =>
  lookUp(header, layout)?.field;

const lettersOf = (column: number): string =>
  (column >= 26 ? lettersOf(Math.floor(column / 26) - 1) : "") + String.fromCharCode(65 + (column % 26));

/** What a kept column's values are labelled with. One with no header goes by its letter. */
export const labelOf = (header: string, column: number): string =>
  header.replace(FACT_PREFIX, "").replace(/^HB\./, "") || lettersOf(column);

/** Our own export's text is as its owner typed it, even if that is "n/a" or "Total". */
export const isOwnExport = (headers: string[]): boolean => headers[0] === "uuid";
