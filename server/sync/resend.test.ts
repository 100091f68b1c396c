// Resending gives nobody a right that a push would not.
import { tombstoneOf } from "@restoration/core/sync/merge";
import { nextStamp } from "@restoration/core/sync/stamp";
import { newId } from "@restoration/core/testing/builders";
import { everyKind } from "@restoration/core/testing/projects";
import { expect, test } from "vitest";
import { Client } from "../testing/client";
import { useTestServer } from "../testing/testServer";

const server = useTestServer();
const stampNow = () => nextStamp("", server.now(), "other");

async function sharedProject() {
  const [owner, guest] = [await Client.verified(server, "professional"), await Client.verified(server)];
  const ops = everyKind(owner.id);
  await owner.seed([Object.values(ops)]);
  await owner.invite(ops.project.id, guest);
  return { owner, guest, projectId: ops.project.id, before: await owner.pullAll() };
}

test.each(["their own account", "the project"])(
  "a contributor who resends into %s changes nothing of the owner's",
  async (into) => {
    const { owner, guest, projectId, before } = await sharedProject();
    const scope = into === "the project" ? projectId : "account";
    const rewritten = before
      .filter(({ kind }) => kind !== "task")
      .map(({ fields, ...record }) => ({
        ...record,
        created: stampNow(),
        fields: { ...fields, ...(fields.authorId && { authorId: guest.id }) },
      }));
    for (const records of [rewritten, before.map((record) => tombstoneOf(record, stampNow()))])
      expect((await guest.call("/sync/resend", { scope, records })).scopeStatus.status).toBe("current");
    expect(await owner.pullAll()).toEqual(before);
  },
);

test("an owner cannot resend an invitation, a storage key or a value that is not valid", async () => {
  const { owner, before } = await sharedProject();
  const copyOf = (kind, fields) => {
    const record = before.find((each) => each.kind === kind);
    return { ...record, id: newId(), fields: { ...record.fields, ...fields } };
  };
  const [member, photo, fact] = [
    copyOf("member", { email: "unasked@example.com" }),
    copyOf("attachment", { storageKey: newId() }),
    copyOf("fact", { label: 7 }),
  ];
  expect(
    await owner.call("/sync/resend", { scope: "account", records: [member, photo, fact] }),
  ).toMatchObject({
    missing: [member.id, fact.id],
    refused: [{ op: { id: fact.id }, refusal: { code: "invalid" } }],
  });
  expect((await owner.live("attachment")).find(({ id }) => id === photo.id).fields).not.toHaveProperty(
    "storageKey",
  );
});
