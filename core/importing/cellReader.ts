// Reads one cell as its field's value, with the clues that the whole sheet gives.
import { yearOf, type Day } from "../dates/day";
import { CURRENCIES } from "../money/currencies";
import type { DecimalMark } from "../money/hundredths";
import type { Problem } from "../records/problem";
import { fold } from "../text/fold";
import type { Cell } from "./cell";
import { isDotted, isSerial, orderCluesOf, readingsOf, type DateOrder, type OrderClues } from "./cellDates";
import { bareNumber, markShownBy, readNumber } from "./cellNumbers";
import { currencyIn } from "./currencySigns";
import { qualifierOf, type SheetField } from "./layout";
import type { Questions } from "./questions";
import type { Table } from "./table";

/** A value of null means that the cell is empty, or waits for an answer. */
export type Reading = { value: unknown } | { problem: CellProblem };
export type CellProblem = Omit<Problem, "code"> & { code: Problem["code"] | "rounded_number" | "other_unit" };

export interface Place {
  line: number;
  header: string;
  /** The row's own currency, from a column for it. */
  currency?: string;
}

const NOTHING = /^(n\.?\/?a\.?|none|null|nil|unknown|tb[acd]|[-–—?]*)$/i;
const METER_UNIT = /\s*(km|kms|mi|miles|h|hrs?|hours)\.?$/i;
const YEARS_AHEAD = 30;
const SERIAL_YEARS = 8;
// What a spreadsheet makes of a long number. Its last digits are gone.
const ROUNDED = /^\d([.,]\d+)?e\+\d+$/i;
const FLAGS = { true: /^(true|yes|y|x|1|ja|oui|wahr)$/i, false: /^(false|no|n|0|nein|non|falsch)$/i };

export const isNothing = (cell: Cell): boolean => NOTHING.test(String(cell));
const failing = (code: CellProblem["code"]): Reading => ({ problem: { code } });

/** "km", "mi" or "h", if the text ends in a unit. */
export const unitIn = (text: string): string | undefined =>
  METER_UNIT.exec(text)?.[1]
    ?.toLowerCase()
    .match(/^(km|mi|h)/)?.[0];

function numberText(cell: Cell): string {
  const text = String(cell).normalize("NFKC").replace(METER_UNIT, "");
  // A sign may stand outside the currency: "-$5", "($5)".
  const [, sign = "", unsigned = ""] = /^([-−(]?)(.*)$/s.exec(text) ?? [];
  return bareNumber(sign + (currencyIn(unsigned)?.rest ?? unsigned));
}

export class CellReader {
  private readonly clues: OrderClues;
  private readonly marks: Set<DecimalMark>;

  constructor(
    table: Table,
    fields: (SheetField | undefined)[],
    private readonly questions: Questions,
    private readonly today: Day,
    private readonly usualCurrency: string,
  ) {
    const cellsThat = (...reads: SheetField["reads"][]): Cell[] =>
      fields.flatMap((field, column) =>
        field && reads.includes(field.reads) ? table.rows.flatMap(({ cells }) => cells[column] || []) : [],
      );
    const hints = table.headers.map((header) => fold(qualifierOf(header)));
    this.clues = orderCluesOf(cellsThat("day", "pastDay"), today, hints);
    const numbers = cellsThat("amount", "meter").filter((cell) => typeof cell === "string");
    this.marks = new Set(numbers.flatMap((cell) => markShownBy(numberText(cell)) ?? []));
  }

  read(field: SheetField, cell: Cell, place: Place): Reading {
    const text = String(cell);
    if (field.reads === "identifier" && (ROUNDED.test(text) || (typeof cell === "number" && cell >= 1e15)))
      return failing("rounded_number");
    if (field.reads === "text" || field.reads === "identifier") return { value: text };
    if (isNothing(cell)) return { value: null };
    switch (field.reads) {
      case "day": {
        const reading = this.date(cell, place, yearOf(this.today) + YEARS_AHEAD);
        // Far from today, five digits are more likely a date typed without its slashes.
        const years =
          isSerial(cell) && "value" in reading ? yearOf(String(reading.value)) - yearOf(this.today) : 0;
        return Math.abs(years) > SERIAL_YEARS ? failing("bad_date") : reading;
      }
      case "pastDay":
        return this.date(cell, place, yearOf(this.today));
      case "amount":
        return this.number(cell, place, (hundredths) => ({
          hundredths,
          currency: this.currencyOf(text, place),
        }));
      case "meter":
        return this.number(cell, place, (hundredths) => hundredths / 100);
      case "whole": {
        const digits = /^(\d{1,3}([.,'’\s]\d{3})+|\d+)([.,]0{1,2})?$/.exec(text.normalize("NFKC"))?.[1];
        return digits ? { value: Number(digits.replace(/\D/g, "")) } : failing("not_a_number");
      }
      case "currency": {
        const found = currencyIn(text);
        return found?.rest === ""
          ? { value: this.settle(found.codes, text, place.line) }
          : failing("invalid");
      }
      case "flag":
        return FLAGS.true.test(text) || FLAGS.false.test(text)
          ? { value: FLAGS.true.test(text) }
          : failing("invalid");
      case "word": {
        const value = meaningOf(field, text);
        return value ? { value } : failing("invalid");
      }
    }
  }

  private date(cell: Cell, { line }: Place, latestYear: number): Reading {
    const readings = readingsOf(cell, latestYear);
    const options = this.clues.orders.filter((order) => readings[order]);
    // Points mean that the day is first, unless another date says otherwise.
    if (isDotted(cell) && !this.clues.isMixed && options.includes("dayFirst"))
      return { value: readings.dayFirst };
    const days = new Set(options.map((order) => readings[order]));
    if (days.size < 2) return days.size ? { value: [...days][0] } : failing("bad_date");
    const question = { id: "dateOrder", kind: "dateOrder", example: String(cell), options };
    const order = this.questions.ask(question, line) as DateOrder | undefined;
    return order && !readings[order] ? failing("bad_date") : { value: order ? readings[order] : null };
  }

  private number(cell: Cell, { line }: Place, valueOf: (hundredths: number) => unknown): Reading {
    // A workbook's number may be a formula's result, with any number of decimals.
    const text = typeof cell === "number" ? cell.toFixed(2) : numberText(cell);
    const question = { id: "decimalMark", kind: "decimalMark", example: String(cell), options: [".", ","] };
    const parsed =
      readNumber(text, this.marks) ??
      readNumber(text, this.marks, this.questions.ask(question, line) as DecimalMark | undefined);
    if (!parsed) return { value: null };
    return "problem" in parsed ? failing(parsed.problem) : { value: valueOf(parsed.hundredths) };
  }

  /** A sign that several currencies share is the row's or the account's own. If it can be neither, the user is asked. */
  private settle(codes: string[], example: string, line: number, named?: string): string | undefined {
    const [assumed] = codes;
    const expected = named ?? this.usualCurrency;
    if (codes.length === 1 || codes.includes(expected)) return codes.length === 1 ? assumed : expected;
    return this.questions.ask(
      { id: `sign:${assumed}`, kind: "sign", example, options: codes, assumed },
      line,
    );
  }

  private currencyOf(text: string, { line, header, currency }: Place): string | undefined {
    const inHeader = currencyIn(qualifierOf(header)) ?? currencyIn(header.replace(/\P{Sc}/gu, ""));
    const named = currency ?? (inHeader ? this.settle(inHeader.codes, header, line) : undefined);
    const inCell = currencyIn(text);
    if (inCell) return this.settle(inCell.codes, text, line, named);
    const question = {
      id: "currency",
      kind: "currency",
      example: "",
      options: [],
      assumed: this.usualCurrency,
    };
    const answer = named ?? this.questions.ask(question, line);
    return CURRENCIES.find((code) => code === answer);
  }
}

const vocabularies = new WeakMap<SheetField, Map<string, string>>();

/** The value that a word stands for. A plural counts as its singular. */
export function meaningOf(field: SheetField, text: string): string | undefined {
  const vocabulary =
    vocabularies.get(field) ??
    new Map(
      Object.entries(field.words ?? {}).flatMap(([value, words]) =>
        [value, ...words.split(",")].filter(Boolean).map((word): [string, string] => [fold(word), value]),
      ),
    );
  vocabularies.set(field, vocabulary);
  const word = fold(text.replace(/^(\d)[.,]0+$/, "$1"));
  return vocabulary.get(word) ?? vocabulary.get(word.replace(/s$/, ""));
}
