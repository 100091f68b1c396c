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
});
export type Complaint = z.infer<typeof complaint>;

export const complaintsReply = z.object({ complaints: z.array(complaint) });
