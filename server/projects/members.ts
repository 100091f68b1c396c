// Inviting and removing contributors. The member records are the truth; the memberships table is their index.
import { projectKind } from "@restoration/core/projects/project";
import { memberKind, type Member } from "@restoration/core/projects/sharing";
import { itemOf } from "@restoration/core/records/kind";
import { create } from "@restoration/core/records/ops";
import { randomUUID } from "node:crypto";
import type { Database, UserRow } from "../db/schema";
import { ApiError } from "../http/errors";
import { countTry, forgiveTry } from "../http/throttle";
import type { Services } from "../services";
import { OwnerTransaction, recordOf } from "../sync/ownerTransaction";
import { onlyLive } from "../sync/visibility";

type User = Pick<UserRow, "id" | "email">;

/** Another account's project is answered exactly like one that does not exist. */
const noSuchProject = (): ApiError => new ApiError(404, "no_project", "This account has no such project.");

async function ownProjectName(db: Database, ownerId: string, id: string): Promise<string> {
  const row = await db
    .selectFrom("records")
    .select("body")
    .where((record) => record.and({ id, owner_id: ownerId, kind: projectKind.name, deleted: 0 }))
    .executeTakeFirst();
  const [project] = row ? await onlyLive(db, [recordOf(row)]) : [];
  if (!project) throw noSuchProject();
  return String(project.fields.name);
}

export async function invite(
  services: Services,
  owner: User,
  projectId: string,
  email: string,
): Promise<void> {
  const name = await ownProjectName(services.db, owner.id, projectId);
  if (email === owner.email) throw new ApiError(400, "own_email", "That is the owner's own address.");
  await countTry(services, "invitationsFromAccount", owner.id);
  const text =
    `${owner.email} has invited you to work on their project "${name.replace(/\s+/g, " ")}".\n` +
    "Sign in to Restoration Tracker with this address, or sign up with it, and you will find it under Projects.";
  // Sent first, so that nobody is ever let in without being told.
  await services.mailer
    .send({ to: email, subject: "An invitation to a project", text })
    .catch(async (error: unknown) => {
      await forgiveTry(services, "invitationsFromAccount", owner.id);
      throw error;
    });

  await OwnerTransaction.use(services, owner.id, async (transaction) => {
    const { trx } = transaction;
    const user = await trx
      .selectFrom("users")
      .select("id")
      .where((row) => row.and({ email, verified: 1 }))
      .executeTakeFirst();
    const existing = await trx
      .selectFrom("memberships")
      .select("id")
      .where((row) => row.and({ project_id: projectId, email }))
      .executeTakeFirst();
    const id = existing?.id ?? randomUUID();
    await transaction.load([projectId, id]);
    const project = transaction.own(projectId);
    if (!project || project.deleted) throw noSuchProject();
    await transaction.apply(
      create(memberKind, id, project, { email, userId: user?.id, state: user ? "active" : "invited" }),
    );
  });
}

async function changeMember(
  services: Services,
  ownerId: string,
  id: string,
  patchFor: (member: Member) => Partial<Member> | false,
): Promise<boolean> {
  return OwnerTransaction.use(services, ownerId, async (transaction) => {
    await transaction.load([id]);
    const record = transaction.own(id);
    const patch = record?.kind === memberKind.name && !record.deleted && patchFor(itemOf(memberKind, record));
    if (record && patch) await transaction.edit(record, patch);
    return !!patch;
  });
}

export async function removeMember(services: Services, ownerId: string, id: string): Promise<void> {
  if (!(await changeMember(services, ownerId, id, () => ({ state: "removed" })))) throw noSuchProject();
}

/** Leaving a project that one is not in does nothing, so that it can be tried again. */
export async function leaveProject(services: Services, userId: string, projectId: string): Promise<void> {
  const member = await services.db
    .selectFrom("memberships")
    .select(["id", "owner_id"])
    .where((row) => row.and({ user_id: userId, project_id: projectId, state: "active" }))
    .executeTakeFirst();
  if (member) await removeMember(services, member.owner_id, member.id);
}

/** Called once an address is verified. */
export async function acceptInvitations(services: Services, { id: userId, email }: User): Promise<void> {
  const waiting = await services.db
    .selectFrom("memberships")
    .select(["id", "owner_id"])
    .where((row) => row.and({ email, state: "invited" }))
    .execute();
  for (const { id, owner_id } of waiting) {
    await changeMember(
      services,
      owner_id,
      id,
      ({ state }) => state === "invited" && { state: "active", userId },
    );
  }
}
