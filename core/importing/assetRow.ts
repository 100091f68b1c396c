// The asset that one row of a sheet describes.
import { assetKind, describeAsset, type AssetFields } from "../assets/asset";
import type { NewAsset } from "../assets/assetChanges";
import type { FactFields } from "../assets/fact";
import type { Day, LooseDay } from "../dates/day";
import type { MeterUnit } from "../meters/units";
import { money, type Money } from "../money/money";
import { meterReading } from "../records/fields";
import { findProblem } from "../records/kind";
import { problemOf, type FieldProblem } from "../records/problem";
import type { FieldValues } from "../records/record";
import type { MeterFigure } from "./cellReader";
import { certificateNameOf } from "./columns";
import { askUnit, writtenUnitReader } from "./meterUnits";
import type { Reader, RowProblem } from "./reader";
import { buildValid, keepAsText, leftOutFor, type ReadRow } from "./readRows";

/** What a row says besides the asset's own fields and facts. */
export interface AssetExtras {
  certificates: { name: string; expiry: Day }[];
  /** A sheet may name the unit and give no reading. One with no date is dated on the day of the import. */
  meter?: { value?: number; unit: MeterUnit; date?: LooseDay };
  purchase?: { date: LooseDay; amount?: Money };
}

export interface AssetRow extends NewAsset, AssetExtras {
  line: number;
  facts: FactFields[];
}

const NAME_LIMIT = 80;
const FACT_LIMITS = { label: 80, value: 2000 };
const AMOUNTS = ["valuation", "purchasePrice"];
const METERS = ["meter", "hours"];
const PAST_DAYS = ["valuationDate", "purchaseDate", "meterDate"];

/** A text that is too long for one fact becomes several. */
export function factsOf({ extras }: ReadRow): FactFields[] {
  const pieces = new RegExp(`.{1,${FACT_LIMITS.value / 2}}`, "gsu");
  return extras.flatMap(({ label, value }) => {
    const values = value.length > FACT_LIMITS.value ? (value.match(pieces) ?? []) : [value];
    const filled = values.filter((piece) => piece.trim());
    return filled.map((piece) => ({ label: label.slice(0, FACT_LIMITS.label), value: piece }));
  });
}

function ownFieldsOf({ values }: ReadRow): AssetFields {
  const fields: FieldValues = {};
  for (const field in values) if (field in assetKind.shape) fields[field] = values[field];
  return fields as AssetFields;
}

/** In the values that become logbook entries. */
function entryProblem(values: FieldValues, today: Day): FieldProblem | undefined {
  for (const field of [...AMOUNTS, ...METERS].filter((name) => name in values)) {
    const parsed = AMOUNTS.includes(field)
      ? money.safeParse(values[field])
      : meterReading.safeParse((values[field] as MeterFigure).value);
    const issue = parsed.error?.issues[0];
    if (issue) return { field, ...problemOf(issue) };
  }
  const field = PAST_DAYS.find((name) => String(values[name] ?? "") > today);
  return field ? { field, code: "future_date" } : undefined;
}

export class AssetRowReader {
  private readonly writtenUnitOf: (read: ReadRow) => MeterUnit | undefined;
  private readonly certificateNames: Map<string, string>;

  constructor(private readonly reader: Reader) {
    this.writtenUnitOf = writtenUnitReader(reader);
    this.certificateNames = new Map(reader.table.labels.map((label) => [label, certificateNameOf(label)]));
  }

  /** Its type, condition and facts are left for the caller, who may have to ask about them. */
  assetOf(read: ReadRow): AssetRow | RowProblem {
    const { reader } = this;
    const { values, row } = read;
    const longName = String(values.name ?? "").length > NAME_LIMIT && String(values.name);
    if (longName) {
      keepAsText(reader, read, "name", { code: "too_long", limit: NAME_LIMIT });
      values.name = `${longName.slice(0, NAME_LIMIT - 1)}…`;
    }
    const { made: fields } = buildValid(
      reader,
      read,
      () => ownFieldsOf(read),
      (made) => findProblem(assetKind, made, false, reader.today) ?? entryProblem(values, reader.today),
    );
    if (!fields.name && !fields.make && !fields.model)
      return leftOutFor(reader, read, { field: "name", code: "required" }, "name");
    fields.name ||= describeAsset(fields).slice(0, NAME_LIMIT);

    this.keepUnless(read, "valuationDate", "valuation");
    const amount = values.valuation as Money | undefined;
    return {
      line: row.line,
      fields,
      facts: [],
      valuation: amount ? { amount, date: (values.valuationDate as LooseDay | undefined) ?? null } : null,
      certificates: read.repeated.map(({ label, value }) => ({
        name: this.certificateNames.get(label) ?? label,
        expiry: value as Day,
      })),
      meter: this.meterOf(read),
      purchase: this.purchaseOf(read),
    };
  }

  /** Keeps `field` as text if the value that it belongs to is missing. */
  private keepUnless(read: ReadRow, field: string, needed: string, code?: "needs_date"): void {
    if (field in read.values && !(needed in read.values) && !read.waiting.includes(needed))
      keepAsText(this.reader, read, field, code && { code });
  }

  private meterOf(read: ReadRow): AssetExtras["meter"] {
    const { reader } = this;
    const { values, row } = read;
    // Other apps write 0 for a reading that is not known.
    for (const field of METERS) if (!(values[field] as MeterFigure | undefined)?.value) delete values[field];
    if (values.meter && values.hours) keepAsText(reader, read, "hours");
    this.keepUnless(read, "meterDate", values.hours ? "hours" : "meter");

    const date = values.meterDate as LooseDay | undefined;
    const [figure, hours] = METERS.map((field) => values[field] as MeterFigure | undefined);
    if (hours) return { value: hours.value, unit: hours.unit ?? "h", date };
    if (!figure) return values.meterUnit ? { unit: values.meterUnit as MeterUnit } : undefined;
    const unit = this.writtenUnitOf(read) ?? askUnit(reader, reader.meterUnitOf("car"), row.line);
    return { value: figure.value, unit, date };
  }

  private purchaseOf(read: ReadRow): AssetExtras["purchase"] {
    const { values } = read;
    // Here too, 0 is what other apps write for not known.
    if (!(values.purchasePrice as Money | undefined)?.hundredths) delete values.purchasePrice;
    this.keepUnless(read, "purchasePrice", "purchaseDate", "needs_date");
    const date = values.purchaseDate as LooseDay | undefined;
    return date ? { date, amount: values.purchasePrice as Money | undefined } : undefined;
  }
}
