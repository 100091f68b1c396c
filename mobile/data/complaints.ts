// Safety complaints, with the last answer kept for when there is no signal.
import type { Complaint, ComplaintsReply, Vehicle } from "@restoration/core/complaints/contract";
import type { SqlDriver } from "../services/database/sqlDriver";
import { readMeta, writeMeta } from "./database/sql";
import type { Workspace } from "./workspace";

const keyOf = ({ year, make, model }: Vehicle): string => `complaints ${year} ${make} ${model}`;

export const readSavedComplaints = async (sql: SqlDriver, vehicle: Vehicle): Promise<Complaint[]> =>
  (await readMeta<Complaint[]>(sql, keyOf(vehicle))) ?? [];

export async function fetchComplaints(
  { db, options }: Workspace,
  vehicle: Vehicle,
): Promise<ComplaintsReply> {
  const reply = await options.api.complaints(vehicle);
  await db.use((sql) => writeMeta(sql, keyOf(vehicle), reply.complaints));
  return reply;
}
