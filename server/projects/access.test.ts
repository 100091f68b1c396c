// Each role against each kind of record, for each thing that can be done to it.
import { KINDS } from "@restoration/core/records/kinds";
import { remove } from "@restoration/core/records/ops";
import { newId } from "@restoration/core/testing/builders";
import { everyKind, opOf } from "@restoration/core/testing/projects";
import { describe, expect, test } from "vitest";
import { Client } from "../testing/client";
import { jpeg } from "../testing/sampleFiles";
import { useTestServer } from "../testing/testServer";

const server = useTestServer();

// Read, create, edit, delete. Nobody may move a record. The contributor's column is for the owner's own records.
const TABLE = {
  // record      owner   contributor
  preferences: ["rced", ""],
  listItem: ["rced", ""],
  vendor: ["rced", ""],
  asset: ["rced", ""],
  fact: ["rced", ""],
  entry: ["rced", ""],
  activity: ["rced", ""],
  assetPhoto: ["rced", ""],
  paper: ["rced", ""],
  meter: ["rced", ""],
  certificate: ["rced", ""],
  certificatePaper: ["rced", ""],
  otherProject: ["rced", ""],
  otherTask: ["rced", ""],
  member: ["r", ""],
  project: ["rced", "r"],
  component: ["rced", "r"],
  part: ["rced", "r"],
  invoice: ["rced", "r"],
  invoiceLine: ["rced", "r"],
  invoicePaper: ["rced", "r"],
  photoLink: ["rced", "r"],
  lostText: ["rced", "r"],
  task: ["rced", "rce"],
  timeEntry: ["rced", "rc"],
  note: ["rced", "rc"],
  projectPhoto: ["rced", "rc"],
};

async function setUp() {
  const owner = await Client.verified(server, "professional");
  const [contributor, removed, stranger] = await Promise.all([0, 1, 2].map(() => Client.verified(server)));
  const records = everyKind(owner.id);
  await owner.seed([Object.values(records)]);
  const projectId = records.project.id;
  for (const guest of [removed, contributor]) await owner.invite(projectId, guest);
  await owner.dismiss(projectId, removed);
  const [{ created, stamps, ...member }] = await owner.live("member");
  return {
    owner,
    contributor,
    removed,
    stranger,
    projectId,
    records: { ...records, member: { op: "create", ...member } },
  };
}

/** The same record under a new id, by the one who makes it. */
function copyOf(op, { id: authorId }) {
  const id = op.kind === "preferences" ? op.id : newId();
  const own = (existing) => (existing === op.id ? id : existing);
  const fields = { ...op.fields, ...(op.fields.authorId && { authorId }) };
  return { ...op, id, assetId: own(op.assetId), projectId: own(op.projectId), fields };
}

test("the table has every kind", () => {
  const samples = { ...everyKind(newId()), member: { kind: "member" } };
  expect(new Set(Object.keys(TABLE).map((name) => samples[name].kind))).toEqual(
    new Set(KINDS.map(({ name }) => name)),
  );
});

test.each(["owner", "contributor", "removed", "stranger"])("what the %s may do", async (role) => {
  const world = await setUp();
  const { records, projectId, [role]: client } = world;
  const seen = new Set((await client.pullAll()).map(({ id }) => id));
  // Whoever is not the owner tries both their own scope and the project's.
  const may = async (op) =>
    (await client.try([op])) === "accepted" ||
    (role !== "owner" && (await client.try([op], projectId)) === "accepted");
  const staysOwn = (op) => role !== "owner" && (!op.assetId || op.kind === "asset");

  const found = {};
  for (const name of Object.keys(TABLE)) {
    const op = records[name];
    const [field, value] = Object.entries(op.fields).find(([key]) => key !== "authorId");
    const copy = copyOf(op, client);
    // Anyone may make a record of their own account, so only the try at the owner's counts.
    const creates = staysOwn(op) ? (await client.try([copy], projectId)) === "accepted" : await may(copy);
    const edits = await may({ ...op, op: "edit", fields: { [field]: value } });
    const elsewhere = {
      assetId: records.asset.id,
      projectId: name.startsWith("other") ? projectId : records.otherProject.id,
    };
    const moves = (await may({ ...op, ...elsewhere })) || (await may({ ...op, ...elsewhere, op: "edit" }));
    found[name] = [seen.has(op.id) && "r", creates && "c", edits && "e", moves && "MOVED"]
      .filter(Boolean)
      .join("");
  }
  for (const name of Object.keys(TABLE).reverse()) if (await may(remove(records[name]))) found[name] += "d";

  const column = ["owner", "contributor"].indexOf(role);
  expect(found).toEqual(
    Object.fromEntries(Object.entries(TABLE).map(([name, rights]) => [name, rights[column] ?? ""])),
  );
});

describe("a contributor", () => {
  test("changes their own time, notes and photos, but cannot sign another's name or point outside", async () => {
    const { owner, contributor, records, projectId } = await setUp();
    const attempt = (op) => contributor.try([op], projectId);
    for (const name of ["timeEntry", "note", "projectPhoto"]) {
      const own = copyOf(records[name], contributor);
      expect(await attempt(copyOf(records[name], owner))).toBe("forbidden");
      expect(await attempt(own)).toBe("accepted");
      expect(await attempt({ ...own, op: "edit", fields: { authorId: owner.id } })).toBe("forbidden");
      expect([await attempt({ ...own, op: "edit" }), await attempt(remove(own))]).toEqual([
        "accepted",
        "accepted",
      ]);
    }
    const onOtherTask = {
      ...records.timeEntry.fields,
      authorId: contributor.id,
      taskId: records.otherTask.id,
    };
    expect(await attempt(opOf("timeEntry", records.project, onOtherTask))).toBe("not_found");
  });

  test("downloads the project's files and its linked photos, and no others, until they are removed", async () => {
    const { owner, records, projectId, ...roles } = await setUp();
    const names = ["projectPhoto", "invoicePaper", "assetPhoto", "paper"];
    const bytes = await jpeg(60, 40).toBuffer();
    expect((await roles.contributor.upload(records.projectPhoto.id, bytes)).status).toBe(404);
    for (const name of names) await owner.upload(records[name].id, bytes);
    const statuses = (client) =>
      Promise.all(names.map(async (name) => (await client.request(`/files/${records[name].id}`)).status));
    expect(await statuses(roles.contributor)).toEqual([200, 200, 200, 404]);
    for (const client of [roles.removed, roles.stranger])
      expect(await statuses(client)).toEqual([404, 404, 404, 404]);
    await owner.try([remove(records.photoLink)]);
    expect(await statuses(roles.contributor)).toEqual([200, 200, 404, 404]);
  });
});

describe("an invitation", () => {
  test("is mailed, and waits until its address is verified", async () => {
    const { owner, projectId } = await setUp();
    const guest = new Client(server);
    const stateOf = async () =>
      (await owner.live("member")).find(({ fields }) => fields.email === guest.email).fields.state;
    await owner.invite(projectId, { email: ` ${guest.email.toUpperCase()} ` });
    expect(server.mailsTo(guest.email)[0].text).toContain(
      `${owner.email} has invited you to work on their project "Rebuild"`,
    );
    const code = await guest.signUp();
    expect(await stateOf()).toBe("invited");
    await guest.call("/auth/verify", { code });
    expect([await stateOf(), (await guest.live("project")).length]).toEqual(["active", 1]);
  });

  test("is the owner's alone to make or end, and is limited", async () => {
    const { owner, contributor, stranger, records, projectId } = await setUp();
    expect((await contributor.invite(projectId, stranger)).code).toBe("no_project");
    expect((await contributor.call(`/members/${records.member.id}/remove`, {})).code).toBe("no_project");
    expect((await owner.invite(projectId, owner)).code).toBe("own_email");
    for (let sent = 2; sent < 30; sent++) await owner.invite(projectId, stranger);
    expect((await owner.invite(projectId, stranger)).code).toBe("too_many_tries");
  });

  test("ends when the asset is purged, which takes its projects, files and the links to them", async () => {
    const { owner, contributor, records } = await setUp();
    const keeper = copyOf(records.asset, owner);
    await owner.seed([[keeper, opOf("photoLink", keeper, { photoId: records.projectPhoto.id })]]);
    await owner.upload(records.projectPhoto.id, await jpeg(60, 40).toBuffer());
    await owner.purge(records.asset);
    expect(
      (await owner.pullAll()).filter(({ deleted, assetId }) => !deleted && assetId).map(({ id }) => id),
    ).toEqual([keeper.id]);
    expect(await contributor.pullAll()).toEqual([]);
    expect(server.services.files.has(owner.id, records.projectPhoto.id, "full")).toBe(false);
  });
});
