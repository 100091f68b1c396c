// The meter readings in a sheet of service history.
import * as z from "zod";
import type { AssetDetails } from "../assets/assetDetails";
import { UNREAD_METER, type Meter } from "../meters/meter";
import { meterIdOf, reading, storedMeterId, type Reading } from "../meters/reading";
import { METER_UNITS, type MeterUnit } from "../meters/units";
import { line } from "../records/fields";
import { fold } from "../text/fold";
import { unitIn } from "./cellReader";
import { qualifierOf } from "./layout";
import { problemAt, type Reader, type ReadRow, type RowProblem } from "./readRows";

/** Our own export has every reading of an entry in one cell, each with its meter's name. */
const exportedReadings = z.array(reading.extend({ meterName: line }));

function parseExported(cell: string): z.infer<typeof exportedReadings> | undefined {
  try {
    return exportedReadings.parse(JSON.parse(cell));
  } catch {
    return undefined;
  }
}

export class SheetReadings {
  /** The meters of an export that this asset lacks, by the ids that they had there. */
  readonly newMeters = new Map<string, Meter>();
  private readonly column: number;
  private readonly header: string;
  private unit?: MeterUnit;

  constructor(
    private readonly reader: Reader,
    private readonly rows: ReadRow[],
    private readonly details: AssetDetails,
    private readonly usualUnit: MeterUnit,
  ) {
    this.column = reader.targets.indexOf("meter");
    this.header = reader.table.headers[this.column] ?? "";
  }

  in({ row, values }: ReadRow): Reading[] | RowProblem {
    if (typeof values.readings === "string")
      return this.exported(values.readings) ?? problemAt(this.reader, row, "readings", { code: "invalid" });
    const value = values.meter;
    if (typeof value !== "number") return [];
    const meter = this.meterFor(row.line);
    if (value === 0 && this.wasHigherBy(String(values.date), meter)) return [];

    const written = unitIn(String(row.cells[this.column])) ?? unitIn(qualifierOf(this.header) || this.header);
    this.unit ??= meter.unit ?? (written as MeterUnit | undefined) ?? this.askUnit(row.line);
    if (written && written !== this.unit) return problemAt(this.reader, row, "meter", { code: "other_unit" });
    return [{ meterId: storedMeterId(meter.id), value, unit: this.unit }];
  }

  private exported(cell: string): Reading[] | undefined {
    return parseExported(cell)?.map(({ meterName: name, ...stored }) => {
      const id = meterIdOf(stored);
      const { meters } = this.details;
      const known =
        meters.find((meter) => meter.id === stored.meterId) ??
        meters.find((meter) => !!name && meter.name === name);
      if (known) return { ...stored, meterId: storedMeterId(known.id) };
      if (name) this.newMeters.set(id, { ...UNREAD_METER, id, name, unit: stored.unit });
      return stored;
    });
  }

  /** Until the owner has said which, the rows wait and are shown as the first meter's. */
  private meterFor(rowLine: number): Meter {
    const { meters } = this.details;
    const [first = UNREAD_METER] = meters;
    if (meters.length < 2) return first;
    const question = {
      id: "meter",
      kind: "meter",
      example: this.header,
      options: meters.map(({ id }) => id),
      assumed: meters.find(({ name }) => !!fold(name) && fold(name) === fold(this.header))?.id,
      meters,
    };
    const chosen = this.reader.questions.ask(question, rowLine);
    return meters.find(({ id }) => id === chosen) ?? first;
  }

  private askUnit(rowLine: number): MeterUnit {
    const question = { id: "meterUnit", kind: "meterUnit", example: "", options: [...METER_UNITS] };
    return this.reader.questions.ask({ ...question, assumed: this.usualUnit }, rowLine) as MeterUnit;
  }

  /** Other apps write 0 for a reading that is not known. */
  private wasHigherBy(date: string, meter: Meter): boolean {
    return (
      meter.readings.some((logged) => logged.value > 0 && logged.date <= date) ||
      this.rows.some(({ values }) => Number(values.meter) > 0 && String(values.date) <= date)
    );
  }
}
