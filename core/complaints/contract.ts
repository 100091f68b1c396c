// Safety complaints about a car or a motorcycle. They are only ever read.
import * as z from "zod";
import type { AssetType } from "../assets/asset";
import { requiredText } from "../records/fields";

export const hasComplaints = (type: AssetType): boolean => type === "car" || type === "motorcycle";

export const vehicle = z.object({ make: requiredText(), model: requiredText(), year: z.int() });
export type Vehicle = z.infer<typeof vehicle>;

export const complaint = z.object({
  odiNumber: z.string(),
  components: z.string(),
  summary: z.string(),
  dateFiled: z.string().nullable(),
  /** The source's models that it is filed under, when several match the one that was asked for. */
  models: z.array(z.string()).optional(),
});
export type Complaint = z.infer<typeof complaint>;

/** The name that the source does not list for that year, and those that it does. */
const unrecognised = z.object({ field: z.enum(["make", "model"]), names: z.array(z.string()) });
export type Unrecognised = z.infer<typeof unrecognised>;

export const complaintsReply = z.object({
  complaints: z.array(complaint),
  unrecognised: unrecognised.optional(),
});
export type ComplaintsReply = z.infer<typeof complaintsReply>;
