import { everyKind, opOf } from "@restoration/core/testing/projects";
import { sql } from "kysely";
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { expect, test } from "vitest";
import { Client, PASSWORD } from "../testing/client";
import { jpeg } from "../testing/sampleFiles";
import { useTestServer } from "../testing/testServer";
import { deleteAccount, finishDeletions } from "./deletion";

const server = useTestServer();

/** Every row of every table, and the name and bytes of every file, the database's own among them. */
async function everythingStored() {
  const { db } = server.services;
  const tables = await db.introspection.getTables();
  const rows = await Promise.all(tables.map(({ name }) => sql`select * from ${sql.table(name)}`.execute(db)));
  const entries = readdirSync(server.dataDir, { recursive: true, withFileTypes: true }).map((entry) => {
    const file = path.join(entry.parentPath, entry.name);
    return entry.isFile() ? file + readFileSync(file, "latin1") : file;
  });
  return JSON.stringify(rows.map((result) => result.rows)) + entries.join();
}

test("nothing of a deleted account is left, in its own records or in the projects that it worked on", async () => {
  const [leaver, host] = [await Client.verified(server, "professional"), await Client.verified(server)];
  const own = JSON.parse(JSON.stringify(everyKind(leaver.id)).replaceAll("SECRET", "LEAVER"));
  const hosts = everyKind(host.id);
  await leaver.seed([Object.values(own)]);
  await host.seed([Object.values(hosts)]);
  await leaver.invite(own.project.id, host);
  await host.invite(hosts.project.id, leaver);
  const photo = opOf("attachment", hosts.project, { ...own.assetPhoto.fields });
  const contributions = [
    photo,
    opOf("note", hosts.project, { ...own.note.fields, body: "LEAVER's note" }),
    opOf("timeEntry", hosts.project, own.timeEntry.fields),
    { ...hosts.task, op: "edit", fields: { assigneeId: leaver.id } },
  ];
  await leaver.seed([contributions], hosts.project.id);
  for (const { id } of [own.paper, photo]) await leaver.upload(id, await jpeg(60, 40).toBuffer());
  const traces = new RegExp(["LEAVER", leaver.id, leaver.email, own.asset.id, `/${photo.id}`].join("|"), "g");
  const found = async () => new Set((await everythingStored()).match(traces)).size;
  expect(await found()).toBe(5);

  expect(await leaver.call("/account/delete", { password: "not this one" })).toMatchObject({
    code: "wrong_password",
  });
  expect((await leaver.call("/account/delete", { password: PASSWORD })).status).toBe(200);
  expect([(await leaver.call("/me")).status, await found()]).toEqual([401, 0]);
  expect((await host.live("task")).find(({ id }) => id === hosts.task.id).fields.assigneeId).toBeNull();
  expect([(await host.live("note")).length, (await host.live("project")).length]).toEqual([1, 2]);
});

test("a deletion that a crash cut short is finished later", async () => {
  const leaver = await Client.verified(server, "professional");
  const own = everyKind(leaver.id);
  await leaver.seed([Object.values(own)]);
  await leaver.upload(own.paper.id, await jpeg(60, 40).toBuffer());
  await deleteAccount(server.services, leaver);
  expect(await everythingStored()).toContain(own.paper.id);
  await finishDeletions(server.services);
  expect(await everythingStored()).not.toMatch(new RegExp(`${leaver.id}|${own.paper.id}`));
});
