// The meter readings in one asset's rows of a sheet of service history.
import * as z from "zod";
import type { AssetDetails } from "../assets/assetDetails";
import { UNREAD_METER, type Meter } from "../meters/meter";
import { meterIdOf, reading, storedMeterId, type Reading } from "../meters/reading";
import { canConvert, type MeterUnit } from "../meters/units";
import { line } from "../records/fields";
import { fold } from "../text/fold";
import type { MeterFigure } from "./cellReader";
import { askUnit, writtenUnitReader } from "./meterUnits";
import type { Reader } from "./reader";
import { keepAsText, type ReadRow } from "./readRows";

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
  private readonly header: string;
  private readonly writtenUnitOf: (read: ReadRow) => MeterUnit | undefined;
  /** The first day with a reading above 0, in the sheet or the logbook. */
  private readonly firstRead?: string;
  private unit?: MeterUnit;

  constructor(
    private readonly reader: Reader,
    rows: ReadRow[],
    private readonly details: AssetDetails,
  ) {
    this.header = reader.table.headers[reader.targets.indexOf("meter")] ?? "";
    this.writtenUnitOf = writtenUnitReader(reader);
    const inSheet = rows.map(({ values }) => ({
      ...(values.meter as MeterFigure),
      date: String(values.date ?? ""),
    }));
    const logged = details.meters.flatMap(({ readings }) => readings);
    [this.firstRead] = [...inSheet, ...logged].flatMap(({ value, date }) => (value > 0 ? date : [])).sort();
  }

  in(read: ReadRow): Reading[] {
    const { reader } = this;
    const { row, values } = read;
    if (typeof values.readings === "string") {
      const exported = this.exported(values.readings);
      if (exported) return exported;
      keepAsText(reader, read, "readings", { code: "invalid" });
    }
    const { value } = (values.meter ?? {}) as Partial<MeterFigure>;
    // Other apps write 0 for a reading that is not known. It is believed only before the others.
    if (value === undefined || (!value && !(String(values.date) < (this.firstRead ?? "")))) return [];

    const meter = this.meterFor(row.line);
    const written = this.writtenUnitOf(read);
    this.unit ??=
      meter.unit ?? written ?? askUnit(reader, reader.meterUnitOf(this.details.asset.type), row.line);
    if (canConvert(written, this.unit))
      return [{ meterId: storedMeterId(meter.id), value, unit: written ?? this.unit }];
    keepAsText(reader, read, "meter", { code: "other_unit" });
    return [];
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
      id: `meter:${this.details.asset.id}`,
      kind: "meter",
      example: this.header,
      other: this.details.asset.name,
      options: meters.map(({ id }) => id),
      assumed: meters.find(({ name }) => !!fold(name) && fold(name) === fold(this.header))?.id,
      meters,
    };
    const chosen = this.reader.questions.ask(question, rowLine);
    return meters.find(({ id }) => id === chosen) ?? first;
  }
}
