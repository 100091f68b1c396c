// Carries an account's new e-mail address into the projects that it shares.
import { memberKind } from "@restoration/core/projects/sharing";
import { itemsOf } from "@restoration/core/records/kind";
import type { UserRow } from "../db/schema";
import type { Services } from "../services";
import { OwnerTransaction } from "../sync/ownerTransaction";

type User = Pick<UserRow, "id" | "email">;

async function changeEmailInProject(
  transaction: OwnerTransaction,
  projectId: string,
  user: User,
): Promise<void> {
  const rows = await transaction.trx
    .selectFrom("memberships")
    .select("id")
    .where("project_id", "=", projectId)
    .execute();
  await transaction.load(rows.map(({ id }) => id));
  const records = rows.flatMap(({ id }) => transaction.own(id) ?? []);
  const members = itemsOf(memberKind, records);
  const joined = members.find(({ userId }) => userId === user.id);
  const invitation = members.find(({ email }) => email === user.email);
  const isInvited = invitation?.state === "invited";

  if (transaction.ownerId === user.id) {
    // Contributors are sent the owner's address only with a pull that finds a new write.
    await transaction.write(records);
    if (invitation) await transaction.purge([invitation.record]);
  } else if (joined) {
    // A project lists each address once.
    if (invitation) await transaction.purge([invitation.record]);
    await transaction.edit(joined.record, { email: user.email, ...(isInvited && { state: "active" }) });
  } else if (isInvited) {
    await transaction.edit(invitation.record, { userId: user.id, state: "active" });
  }
}

/** The projects that they own, that they have joined, and that the new address was invited to. */
export async function changeEmailInProjects(services: Services, user: User): Promise<void> {
  const projects = await services.db
    .selectFrom("memberships")
    .select(["owner_id", "project_id"])
    .distinct()
    .where((row) => row.or({ owner_id: user.id, user_id: user.id, email: user.email }))
    .orderBy("owner_id")
    .execute();
  for (const { owner_id, project_id } of projects) {
    await OwnerTransaction.use(services, owner_id, (transaction) =>
      changeEmailInProject(transaction, project_id, user),
    );
  }
}
