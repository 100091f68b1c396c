// Anything of an asset's that expires, besides its insurance and registration: a roadworthiness test, a mooring licence.
import * as z from "zod";
import { day, leadDays, line, orNull, requiredText } from "../records/fields";
import { defineKind, type Item } from "../records/kind";

export const USUAL_TERM_MONTHS = 12;
export const termMonths = z.int().min(1).max(360);

export const certificateKind = defineKind({
  name: "certificate",
  parents: ["asset"],
  shape: {
    name: requiredText(80),
    number: line,
    issuer: line,
    expiry: orNull(day),
    termMonths: termMonths.default(USUAL_TERM_MONTHS),
    /** Null until the owner sets it: it then follows the term. */
    notifyDaysBefore: orNull(leadDays),
    /** The expiry that the owner chose not to renew. */
    notRenewed: orNull(day),
  },
});
export type Certificate = Item<typeof certificateKind>;
