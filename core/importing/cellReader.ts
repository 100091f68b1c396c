// Reads one cell as its field's value, with the clues that the whole sheet gives.
import { firstDayOf, lastDayOf, yearOf, type LooseDay } from "../dates/day";
import { USUAL_EXPIRY_YEARS } from "../dates/doubtfulDay";
import type { MeterUnit } from "../meters/units";
import type { DecimalMark } from "../money/hundredths";
import { fold } from "../text/fold";
import { isFilled, isNothing, withoutHedge, type Cell } from "./cell";
import { isSerial, onlyYearIn, readingsOf, type DateOrder, type DateReadings } from "./cellDates";
import { figureIn, isScientific, markShownBy, readNumber, type Figure } from "./cellNumbers";
import { currencyIn } from "./currencySigns";
import { likelyOrders } from "./dateOrder";
import { isOwnExport, qualifierOf, type SheetField } from "./layout";
import { LEAVE_EMPTY } from "./questions";
import type { CellProblem, Reader } from "./reader";
import type { Row } from "./table";
import { meaningOf } from "./words";

/** An empty cell gives none of these. */
export interface Reading {
  value?: unknown;
  /** The cell says more than its value, if it has one, so it is kept as text. */
  isKept?: boolean;
  problem?: CellProblem;
  /** For the answer to a question. */
  waits?: boolean;
}

export interface MeterFigure {
  value: number;
  unit?: MeterUnit;
}

interface Place {
  line: number;
  header: string;
  /** The row's own currency, from a column for it. */
  currency?: string;
}

const SERIAL_YEARS = 8;
const LONGEST_FIGURE = 60;
const FLAGS = { true: /^(true|yes|y|x|1|ja|oui|wahr)$/i, false: /^(false|no|n|0|nein|non|falsch)$/i };
const NO_CHARGE = /^(free( of charge)?|no (charge|cost)|n\/c|foc|gratis|gift|(under )?warranty)$/i;
const NO_EXPIRY = /^(exempt|lifetime|permanent|never|not required)$/i;
const WAITING: Reading = { waits: true };

const failing = (code: CellProblem["code"]): Reading => ({ problem: { code }, isKept: true });

function cached<Key, Value>(cache: Map<Key, Value>, key: Key, work: (key: Key) => Value): Value {
  if (!cache.has(key)) cache.set(key, work(key));
  return cache.get(key) as Value;
}

export class CellReader {
  private readonly orders: DateOrder[];
  private readonly marks = new Set<DecimalMark>();
  private readonly isVerbatim: boolean;
  private readonly thisYear: number;
  // A cell is looked at twice, first as a clue, and many are alike.
  private readonly dates = { day: new Map<string, DateReadings>(), pastDay: new Map<string, DateReadings>() };
  private readonly figures = new Map<Cell, Figure>();
  private readonly headerSigns = new Map<string, string[] | undefined>();

  constructor(
    private readonly reader: Reader,
    rows: Row[],
  ) {
    const { table, targets, layout, today, dateOrder } = reader;
    this.thisYear = yearOf(today);
    this.isVerbatim = isOwnExport(table.headers);
    targets.forEach((target, column) => {
      const reads = layout.fields[target]?.reads;
      for (const { cells } of rows) {
        const cell = cells[column];
        if (!isFilled(cell)) continue;
        if (reads === "day" || reads === "pastDay") this.readingsOf(String(cell), reads);
        else if ((reads === "amount" || reads === "meter") && typeof cell === "string") this.noteMarkOf(cell);
      }
    });
    const hints = table.headers.map((header) => fold(qualifierOf(header)));
    this.orders = likelyOrders(new Map([...this.dates.day, ...this.dates.pastDay]), hints, dateOrder);
  }

  read(field: SheetField, cell: Cell, place: Place): Reading {
    const text = String(cell);
    if (field.reads === "text") return { value: text };
    if (field.reads === "label" || field.reads === "identifier") return this.name(field, cell);
    if (isNothing(cell)) return {};
    if (text.length > LONGEST_FIGURE) return failing(/day/i.test(field.reads) ? "bad_date" : "invalid");
    const plain = typeof cell === "string" ? withoutHedge(cell) : cell;
    const reading = this.value(field, plain, place);
    return plain === cell || reading.waits ? reading : { ...reading, isKept: true };
  }

  private name({ reads }: SheetField, cell: Cell): Reading {
    const text = String(cell);
    // A spreadsheet has dropped the last digits of such a number.
    if (reads === "identifier" && (typeof cell === "number" ? cell >= 1e15 : isScientific(text)))
      return failing("rounded_number");
    // "NA" is also the name of a model.
    const isMeant = this.isVerbatim || (reads === "label" && text === "NA");
    return isMeant || !isNothing(cell) ? { value: text } : {};
  }

  private value(field: SheetField, cell: Cell, place: Place): Reading {
    const text = String(cell);
    switch (field.reads) {
      case "year":
        return this.year(text, place);
      case "day":
        return NO_EXPIRY.test(text) ? { isKept: true } : this.expiry(text, place);
      case "pastDay":
        return this.pastDay(text, place);
      case "amount":
        return NO_CHARGE.test(text) ? { isKept: true } : this.amount(cell, place);
      case "meter":
        return this.meter(cell, place);
      case "whole":
        return wholeNumber(text);
      case "currency": {
        const found = currencyIn(text);
        return found?.rest === ""
          ? { value: this.settle(found.codes, text, place.line) }
          : failing("invalid");
      }
      case "flag":
        if (FLAGS.true.test(text)) return { value: true };
        return FLAGS.false.test(text) ? { value: false } : failing("invalid");
      default: {
        const value = meaningOf(field, text);
        return value ? { value } : failing("invalid");
      }
    }
  }

  private year(text: string, { line }: Place): Reading {
    const short = /^['’‘]?(\d\d)$/.exec(text)?.[1];
    if (!short) return wholeNumber(text);
    if (2000 + Number(short) > this.thisYear + 1) return { value: 1900 + Number(short) };
    const question = { id: "century", kind: "century", example: text, options: ["19", "20"] };
    const century = this.reader.questions.ask(question, line);
    return century ? { value: Number(century + short) } : WAITING;
  }

  private readingsOf(text: string, reads: "day" | "pastDay"): DateReadings {
    const latestYear = this.thisYear + (reads === "day" ? USUAL_EXPIRY_YEARS : 0);
    return cached(this.dates[reads], text, () => readingsOf(text, latestYear));
  }

  private date(text: string, reads: "day" | "pastDay", line: number): Reading & { value?: LooseDay } {
    const readings = this.readingsOf(text, reads);
    const options = this.orders.filter((order) => readings[order]);
    const value = options[0] && readings[options[0]];
    if (!value) return { problem: { code: "bad_date" }, isKept: true };
    const { questions } = this.reader;
    if (options.every((order) => readings[order] === value)) {
      const chosen = questions.answerTo("dateOrder") as DateOrder | undefined;
      return chosen && !readings[chosen] ? { value, problem: { code: "other_order" } } : { value };
    }
    const order = questions.ask({ id: "dateOrder", kind: "dateOrder", example: text, options }, line);
    if (!order) return { waits: true };
    const chosen = readings[order as DateOrder];
    return chosen ? { value: chosen } : { problem: { code: "bad_date" }, isKept: true };
  }

  private pastDay(text: string, { line }: Place): Reading {
    const reading = this.date(text, "pastDay", line);
    const year = reading.problem?.code === "bad_date" && onlyYearIn(text);
    return year ? { ...failing("only_year"), value: year } : reading;
  }

  private expiry(text: string, { line }: Place): Reading {
    const reading = this.date(text, "day", line);
    const day = reading.value;
    if (!day || this.isVerbatim) return reading;
    // Far from today, five digits are more likely a date typed without its slashes.
    const isFarSerial = Math.abs(yearOf(day) - this.thisYear) > SERIAL_YEARS && isSerial(text);
    if (isFarSerial || day.length === "YYYY".length) return failing("bad_date");
    if (day.length > "YYYY-MM".length) return reading;

    const options = ["first", "last", LEAVE_EMPTY];
    const answer = this.reader.questions.ask(
      { id: "dayOfMonth", kind: "dayOfMonth", example: text, options },
      line,
    );
    if (answer === LEAVE_EMPTY) return { isKept: true };
    return answer ? { value: answer === "first" ? firstDayOf(day) : lastDayOf(day) } : WAITING;
  }

  private noteMarkOf(text: string): void {
    if (text.length > LONGEST_FIGURE || isScientific(text)) return;
    const mark = markShownBy(cached(this.figures, text, figureIn).digits);
    if (mark) this.marks.add(mark);
  }

  private number(
    cell: Cell,
    { digits, scale }: Figure,
    line: number,
    valueOf: (n: number) => unknown,
  ): Reading {
    const ask = (): DecimalMark | undefined => {
      const question = { id: "decimalMark", kind: "decimalMark", example: String(cell), options: [".", ","] };
      return this.reader.questions.ask(question, line) as DecimalMark | undefined;
    };
    const parsed = readNumber(digits, this.marks) ?? readNumber(digits, this.marks, ask());
    if (!parsed) return WAITING;
    return "problem" in parsed ? failing(parsed.problem) : { value: valueOf(parsed.hundredths * scale) };
  }

  private amount(cell: Cell, place: Place): Reading {
    const figure = cached(this.figures, cell, figureIn);
    if (figure.unit) return failing("not_a_number");
    return this.number(cell, figure, place.line, (hundredths) => ({
      hundredths,
      currency: this.currencyOf(figure, String(cell), place),
    }));
  }

  private meter(cell: Cell, { line }: Place): Reading {
    const figure = cached(this.figures, cell, figureIn);
    // After a reading, "m" may be miles or metres.
    if (figure.codes || figure.scale > 1000) return failing("not_a_number");
    return this.number(cell, figure, line, (hundredths) => ({ value: hundredths / 100, unit: figure.unit }));
  }

  /** A sign that several currencies share is the row's or the account's own. If it can be neither, the user is asked. */
  private settle(codes: string[], example: string, line: number, named?: string): string | undefined {
    const [assumed] = codes;
    const expected = named ?? this.reader.currency;
    if (codes.length === 1 || codes.includes(expected)) return codes.length === 1 ? assumed : expected;
    const question = { id: `sign:${assumed}`, kind: "sign", example, options: codes, assumed };
    return this.reader.questions.ask(question, line);
  }

  private currencyOf({ codes }: Figure, text: string, { line, header, currency }: Place): string | undefined {
    const inHeader = cached(this.headerSigns, header, signIn);
    const named = currency ?? (inHeader && this.settle(inHeader, header, line));
    if (codes) return this.settle(codes, text, line, named);
    const question = { id: "currency", kind: "currency", example: "", options: [] };
    return named ?? this.reader.questions.ask({ ...question, assumed: this.reader.currency }, line);
  }
}

const signIn = (header: string): string[] | undefined =>
  (currencyIn(qualifierOf(header)) ?? currencyIn(header.replace(/\P{Sc}/gu, "")))?.codes;

function wholeNumber(text: string): Reading {
  const digits = /^(\d{1,3}([.,'’\s]\d{3})+|\d+)([.,]0{1,2})?$/.exec(text.normalize("NFKC"))?.[1];
  return digits ? { value: Number(digits.replace(/\D/g, "")) } : failing("not_a_number");
}
