// The asset record. Its valuation is not here: that is the newest valuation in its logbook.
import * as z from "zod";
import { yearOf, type Day } from "../dates/day";
import { money } from "../money/money";
import { day, flag, leadDays, line, longText, orNull, recordId, requiredText } from "../records/fields";
import { defineKind, type FieldsOf, type Item } from "../records/kind";
import type { Problem } from "../records/problem";

export const ASSET_TYPES = ["car", "boat", "motorcycle", "airplane", "tractor", "bicycle", "other"] as const;
export const assetType = z.enum(ASSET_TYPES);
export type AssetType = z.infer<typeof assetType>;

/** The collectors' scale: 1 is the best. */
export const CONDITIONS = [1, 2, 3, 4, 5] as const;
export const condition = z.literal(CONDITIONS);
export type Condition = z.infer<typeof condition>;

export const ASSET_QUOTA = "assets";
export const NAME_LIMIT = 80;
const EARLIEST_YEAR = 1850;

export function yearProblem(year: unknown, today: Day): Problem | null {
  const limit = yearOf(today) + 1;
  return typeof year === "number" && year > limit ? { code: "too_large", limit } : null;
}

export const assetKind = defineKind({
  name: "asset",
  parents: ["account"],
  longTexts: ["history", "awards", "archiveNotes"],
  references: { coverPhotoId: ["attachment"] },
  quota: (record) => (record.fields.archived ? null : ASSET_QUOTA),
  rules: [{ field: "year", problemIn: ({ year }, today) => yearProblem(year, today) }],
  shape: {
    type: assetType,
    name: requiredText(NAME_LIMIT),
    make: line,
    model: line,
    year: orNull(z.int().min(EARLIEST_YEAR)),
    vin: line,
    /** The place where it is kept, such as a barn or a mooring. */
    keptAt: line,
    /** As it was rated when it was added. Later ratings are logbook entries: see `conditionOf`. */
    condition: orNull(condition),
    titleNo: line,
    registrationNo: line,
    registrationExpiry: orNull(day),
    registrationLead: leadDays.default(30),
    /** The expiry that the owner chose not to renew. A new date brings the reminder back. */
    registrationNotRenewed: orNull(day),
    insurer: line,
    policyNo: line,
    insuranceExpiry: orNull(day),
    insuranceLead: leadDays.default(30),
    insuranceNotRenewed: orNull(day),
    agreedValue: orNull(money),
    premium: orNull(money),
    insurerContact: line,
    history: longText,
    awards: longText,
    archiveNotes: longText,
    laidUpUntil: orNull(day),
    coverPhotoId: orNull(recordId),
    archived: flag,
  },
});
export type AssetFields = FieldsOf<typeof assetKind>;
export type Asset = Item<typeof assetKind>;

/** "1967 Ford Mustang", or as much of it as is known. */
export const describeAsset = ({ year, make, model }: Pick<AssetFields, "year" | "make" | "model">): string =>
  [year, make, model].filter(Boolean).join(" ");

/** A bicycle is asked for neither a title nor a registration, unless it has one already. */
export const takesRegistration = (
  asset: { type: string } & Record<"titleNo" | "registrationNo" | "registrationExpiry", unknown>,
): boolean =>
  asset.type !== "bicycle" || !!(asset.titleNo || asset.registrationNo || asset.registrationExpiry);
