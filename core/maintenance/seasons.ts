// Some jobs belong before the winter, whenever the asset was added.
import type { Routine } from "./activity";
import { DAYS_IN_YEAR, intervalDays } from "./schedule";
import type { StandardKey } from "./standardLists";

const BEFORE_WINTER: string[] = ["winterise", "antifreeze"] satisfies StandardKey[];

/** The ISO 3166 regions where most people live south of the equator. */
const SOUTHERN_REGIONS =
  `AO AQ AR AS AU BI BO BR BV BW CC CD CG CK CL CX EC FJ FK GS HM ID IO KE KM LS MG MU MW MZ NA NC
  NF NR NU NZ PE PF PG PN PY RE RW SB SC SH SZ TF TK TL TO TV TZ UY VU WF WS YT ZA ZM ZW`.split(/\s+/);

/** The month and day on which seasonal jobs start. */
export const seasonStartIn = (region: string): string =>
  SOUTHERN_REGIONS.includes(region) ? "04-15" : "10-15";

/** With a fixed date or a shorter interval, the owner has said otherwise. */
export const isSeasonal = ({ standardKey, schedule }: Pick<Routine, "standardKey" | "schedule">): boolean =>
  BEFORE_WINTER.includes(standardKey) && "every" in schedule && (intervalDays(schedule) ?? 0) >= DAYS_IN_YEAR;
