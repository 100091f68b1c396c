// One asset's zip, for its next owner. It is an export of only what was disclosed.
import type { Day } from "@restoration/core/dates/day";
import type { StoredRecord } from "@restoration/core/records/record";
import { planExport } from "@restoration/core/zips/exportPlan";
import { writeZip, type MissingFile, type ZipRequest } from "./writeZip";

export const makePack = (
  disclosed: StoredRecord[],
  today: Day,
  request: ZipRequest,
): Promise<MissingFile[]> => writeZip(planExport(disclosed, {}), { madeOn: today, ownerId: null }, request);
