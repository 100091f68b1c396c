// The built server, when things around it fail.
import { assetOps, randomFrom } from "@restoration/core/testing/builders";
import { opOf } from "@restoration/core/testing/projects";
import { spawnSync } from "node:child_process";
import { once } from "node:events";
import { rmSync, writeFileSync } from "node:fs";
import { connect, createServer } from "node:net";
import { expect, onTestFinished, test } from "vitest";
import { Client, PASSWORD } from "./testing/client";
import { killDrill, twoProcessDrill } from "./testing/drills";
import { freshPostgresUrl } from "./testing/postgres";
import { jpeg, pdfOfSize } from "./testing/sampleFiles";
import { scratchFolder, startServerProcess } from "./testing/serverProcess";
import { newUploader } from "./testing/uploader";

const hasPostgres = !!process.env.TEST_DATABASE_URL;
// Linux lets a process have a small disk that nothing else sees.
const inOwnDisk = (megabytes) => [
  "unshare",
  "-rm",
  "sh",
  "-c",
  `mount -t tmpfs -o size=${megabytes}m none "$DATA_DIR" && exec "$@"`,
  "sh",
];
const hasOwnDisk = spawnSync("unshare", ["-rm", "true"]).status === 0;

async function startOnSmallDisk(megabytes) {
  const DATA_DIR = scratchFolder();
  const server = await startServerProcess({ DATA_DIR }, { wrapper: inOwnDisk(megabytes) });
  onTestFinished(() => server.stop().then(() => rmSync(DATA_DIR, { recursive: true })));
  return server;
}

test.skipIf(hasPostgres)(
  "kills lose no acknowledged change or file, and leave no change half applied",
  async () => {
    const result = await killDrill(5, randomFrom(8));
    expect(result).toMatchObject({ lostChanges: 0, halfApplied: 0, lostFiles: 0 });
    expect(result.changes).toBeGreaterThan(0);
  },
);

test.runIf(hasOwnDisk && !hasPostgres)(
  "a full disk is named, and the same work goes in once there is room",
  async () => {
    const server = await startOnSmallDisk(8);
    const client = await Client.verified(server, "professional");
    const [asset] = assetOps({ name: "Before" });
    const paper = opOf("attachment", asset, { place: "title", mediaType: "image/jpeg", authorId: client.id });
    await client.seed([[asset, paper]]);
    const [change, photo] = [client.changeOf(assetOps({ name: "During" })), await jpeg().toBuffer()];

    const ballast = `/proc/${server.pid}/root${server.dataDir}/ballast`;
    expect(() => writeFileSync(ballast, Buffer.alloc(9e6))).toThrow("ENOSPC");
    for (const reply of [await client.push([change]), await client.upload(paper.id, photo)]) {
      expect(reply).toMatchObject({ status: 507, code: "disk_full" });
    }
    expect(await client.live("asset")).toHaveLength(1);
    rmSync(ballast);
    expect([
      (await client.push([change])).outcomes[0].refusal,
      (await client.upload(paper.id, photo)).status,
    ]).toEqual([null, 200]);
    expect(await client.live("asset")).toHaveLength(2);
  },
);

test.runIf(hasOwnDisk && !hasPostgres)(
  "uploads stop before the disk is full, health says so, and signing in and deleting still work",
  async () => {
    // Its reserve, a tenth, must leave the database's log room to grow after the last upload.
    const server = await startOnSmallDisk(48);
    const { client, asset, add } = await newUploader(server);
    const other = await Client.verified(server);
    for (const size of [1e6, 1e5]) {
      const replies = await Promise.all(Array.from({ length: 12 }, () => add(pdfOfSize(size))));
      do replies.push(await add(pdfOfSize(size)));
      while (replies.at(-1).status === 200);
      expect(replies.at(-1)).toMatchObject({ status: 507, code: "disk_full" });
    }
    expect(await other.call("/health")).toMatchObject({ status: 507, code: "disk_full" });
    expect(await other.call("/auth/sign-in", { email: other.email, password: PASSWORD })).toHaveProperty(
      "token",
    );
    expect(await other.try(assetOps())).toBe("accepted");
    await client.purge(asset);
    expect(await other.call("/health")).toEqual({ status: "ok" });
  },
);

test.runIf(hasPostgres)(
  "a database that is down is named, and the same change goes in once it is back",
  async () => {
    const database = new URL(await freshPostgresUrl());
    const { port, hostname } = database;
    const sockets = [];
    const line = createServer((socket) => {
      const upstream = connect(Number(port), hostname);
      for (const each of [socket, upstream]) sockets.push(each.on("error", () => undefined));
      socket.pipe(upstream).pipe(socket);
    });
    await once(line.listen(0, "127.0.0.1"), "listening");
    database.port = String(line.address().port);
    const server = await startServerProcess({ DATABASE_URL: database.href });
    onTestFinished(() => server.stop().then(() => void line.close()));
    const client = await Client.verified(server);
    const change = client.changeOf(assetOps());

    line.close();
    for (const socket of sockets) socket.destroy();
    for (const reply of [await client.push([change]), await client.call("/health")]) {
      expect(reply).toMatchObject({ status: 503, code: "database_unavailable" });
    }
    await once(line.listen(Number(database.port), "127.0.0.1"), "listening");
    expect((await client.push([change])).outcomes[0].refusal).toBeNull();
    expect(await client.live("asset")).toHaveLength(1);
  },
);

test.runIf(hasPostgres)(
  "two processes share one database, its limits and one folder, and a reader misses nothing",
  async () =>
    expect(await twoProcessDrill(await freshPostgresUrl(), 25)).toEqual({
      assets: 4,
      written: 200,
      missed: 0,
      sharesFiles: true,
      guessesAllowed: 10,
    }),
);
