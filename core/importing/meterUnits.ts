// The unit of a row's reading: the cell's own, its row's, its header's, or else the owner's answer.
import { METER_UNITS, type MeterUnit } from "../meters/units";
import { unitIn } from "./cellNumbers";
import type { MeterFigure } from "./cellReader";
import { qualifierOf } from "./layout";
import type { Reader } from "./reader";
import type { ReadRow } from "./readRows";

/** Gives the unit that the sheet itself names for a row's reading, if it names one. */
export function writtenUnitReader({ table, targets }: Reader): (read: ReadRow) => MeterUnit | undefined {
  const header = table.headers[targets.indexOf("meter")] ?? "";
  const inHeader = unitIn(qualifierOf(header) || header);
  return ({ values }) =>
    (values.meter as MeterFigure | undefined)?.unit ??
    (values.meterUnit as MeterUnit | undefined) ??
    inHeader;
}

/** Cars and tractors in one sheet get a question each, since their usual units differ. */
export function askUnit({ questions }: Reader, assumed: MeterUnit, line: number): MeterUnit {
  const id = assumed === "h" ? "meterUnit:h" : "meterUnit";
  const question = { id, kind: "meterUnit", example: "", options: [...METER_UNITS], assumed };
  return questions.ask(question, line) as MeterUnit;
}
