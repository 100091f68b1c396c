// Writes a small phone database, server folder and export in today's formats, for every later release to be tested against.
// Run it once for each release that changes a format: npx vite-node mobile/testing/keepFormat.ts NAME
import { everyKind } from "@restoration/core/testing/projects";
import { assetOps } from "@restoration/core/testing/builders";
import { mkdirSync, writeFileSync } from "node:fs";
import path from "node:path";
import { Client } from "../../server/testing/client";
import { jpeg } from "../../server/testing/sampleFiles";
import { startServerProcess } from "../../server/testing/serverProcess";
import { nodeSqlite } from "./nodeSqlite";
import { Phone } from "./phone";
import { exportOf } from "./zips";

async function keepFormat(folder) {
  mkdirSync(folder, { recursive: true });
  const server = await startServerProcess({ DATA_DIR: path.join(folder, "server") });
  const client = await Client.verified(server, "rat", "owner@example.com");
  const phone = await Phone.of(client, nodeSqlite(path.join(folder, "phone.db")));
  const records = everyKind(client.id);
  await phone.do(() => Object.values(records));
  const label = {
    title: "Bill of sale",
    date: "1965-06",
    paperType: "invoice",
    rotation: 90,
    isPublic: true,
  };
  await phone.do(() => ({ ...records.paper, op: "edit", fields: { ...label, entryId: records.entry.id } }));
  await phone.do(() => assetOps({ name: "Second" }));
  await phone.do(() => assetOps({ name: "Past the limit" }));
  await phone.sync();
  await client.upload(records.paper.id, await jpeg(24, 16).toBuffer());
  await phone.sync();
  writeFileSync(path.join(folder, "export.zip"), (await exportOf(phone)).bytes);
  await phone.do(() => ({ ...records.asset, op: "edit", fields: { make: "Not yet sent" } }));

  const expected = {
    keptAt: Date.now(),
    userId: client.id,
    paperId: records.paper.id,
    onServer: await client.pullAll(),
    onPhone: await phone.shown(),
  };
  writeFileSync(path.join(folder, "expected.json"), JSON.stringify(expected));
  await phone.db.close();
  await server.stop();
}

void keepFormat(path.resolve("mobile/testing/formats", process.argv[2]));
