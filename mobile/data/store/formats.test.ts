// What each released version stored opens whole in this one.
import { everyKind } from "@restoration/core/testing/projects";
import { cpSync, readdirSync, readFileSync, rmSync } from "node:fs";
import path from "node:path";
import { expect, onTestFinished, test } from "vitest";
import { Client, PASSWORD } from "../../../server/testing/client";
import { scratchFolder } from "../../../server/testing/serverProcess";
import { startTestServer } from "../../../server/testing/testServer";
import { nodeSqlite } from "../../testing/nodeSqlite";
import { Phone } from "../../testing/phone";
import { readAssets } from "../queries/assets";
import { readProjectCards } from "../queries/projects";
import { NewerDatabaseError } from "./migrations";

const FORMATS = path.join(__dirname, "../../testing/formats");

test.each(readdirSync(FORMATS))(
  "a phone and a server of format %s keep everything, and go on syncing",
  async (name) => {
    const folder = scratchFolder();
    cpSync(path.join(FORMATS, name), folder, { recursive: true });
    const { userId, paperId, onServer, onPhone } = JSON.parse(
      readFileSync(path.join(folder, "expected.json"), "utf8"),
    );
    const server = await startTestServer({
      env: { DATA_DIR: path.join(folder, "server"), DATABASE_URL: "" },
    });
    onTestFinished(() => server.stop().then(() => rmSync(folder, { recursive: true })));

    const client = Object.assign(new Client(server, "owner@example.com"), { id: userId });
    client.token = (await client.call("/auth/sign-in", { email: client.email, password: PASSWORD })).token;
    expect(await client.pullAll()).toEqual(onServer);
    expect([
      (await client.call("/me")).subscription.plan,
      (await client.request(`/files/${paperId}`)).status,
    ]).toEqual(["rat", 200]);

    const phone = await Phone.of(client, nodeSqlite(path.join(folder, "phone.db")));
    expect(await phone.shown()).toEqual(onPhone);
    expect((await readAssets(phone.sql)).map((asset) => asset.name)).toEqual(["Roadster", "Second"]);
    await phone.sync();
    expect(phone.outbox.map(({ refusal }) => refusal.code)).toEqual(["asset_limit"]);
    expect((await client.live("asset")).map(({ fields }) => fields.make)).toContain("Not yet sent");
    await phone.store.close();
  },
);

test("projects that a phone of format 1 synced, without knowing them, are listed after its upgrade", async () => {
  const phone = await Phone.of();
  await phone.do(({ userId }) => Object.values(everyKind(userId)));
  const cards = await readProjectCards(phone.sql, null);
  await phone.sql.exec(
    "drop table project_cards; drop index projects; drop index albums; pragma user_version = 1",
  );
  await phone.restart();
  expect([cards.length, await readProjectCards(phone.sql, null)]).toEqual([2, cards]);
});

test("a database from a later version is left alone", async () => {
  const phone = await Phone.of();
  await phone.sql.exec("pragma user_version = 99");
  await expect(phone.restart()).rejects.toBeInstanceOf(NewerDatabaseError);
});
