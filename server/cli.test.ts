// The built command, as an operator runs it.
import { assetOps } from "@restoration/core/testing/builders";
import { opOf } from "@restoration/core/testing/projects";
import { appendFileSync, existsSync, rmSync } from "node:fs";
import path from "node:path";
import { describe, expect, onTestFinished, test } from "vitest";
import { Client, PASSWORD } from "./testing/client";
import { jpeg } from "./testing/sampleFiles";
import { runCommand, scratchFolder, startServerProcess } from "./testing/serverProcess";
import { startSmtp } from "./testing/smtp";

function scratch() {
  const folder = scratchFolder();
  onTestFinished(() => rmSync(folder, { recursive: true }));
  return (name) => path.join(folder, name);
}

test.each([
  [{ SMTP_URL: "" }, "SMTP_URL: is required"],
  [{ SMTP_URL: "https://user:hunter2@mail" }, "SMTP_URL: must be a URL"],
  [{ PORT: "eighty" }, "PORT: must be a port number"],
  [{ FREE_STORAGE_GB: "5 GB" }, "FREE_STORAGE_GB: must be a number of gigabytes"],
  [{ TRUST_PROXY: "true" }, "TRUST_PROXY: must list IP addresses"],
  [{ DATABASE_URL: "mysql://user:hunter2@host" }, "DATABASE_URL: must be a URL"],
  [{ APPLE_KEY_ID: "key" }, "APPLE_KEY_FILE, APPLE_KEY_ID and APPLE_ISSUER_ID: set all three"],
  [{ GOOGLE_KEY_FILE: "package.json" }, "GOOGLE_KEY_FILE: package.json cannot be read"],
  [{ DATA_DIR: "package.json" }, "DATA_DIR: cannot"],
])("%j stops the start with its name", async (env, message) => {
  const { code, output } = await runCommand(["serve"], {
    DATA_DIR: scratch()("data"),
    SMTP_URL: "smtp://127.0.0.1:1",
    ...env,
  });
  expect([code, output]).toEqual([1, expect.stringContaining(message)]);
  expect(output).not.toMatch(/hunter2|\n +at /);
});

test("local mode prints a deadline's mail once across restarts, with a link that works", async () => {
  const env = { DATA_DIR: scratch()("data") };
  const first = await startServerProcess(env, { startsAt: "2031-03-01T12:00Z" });
  const client = await Client.verified(first);
  await client.seed([assetOps({ insuranceExpiry: "2031-03-20" })]);
  await first.stop();

  const second = await startServerProcess(env, { startsAt: "2031-03-06T12:00Z" });
  await expect
    .poll(() => second.mailsTo(client.email)[0])
    .toContain("Roadster: Insurance expires on 20 March 2031");
  const [link] = /http\S+/.exec(second.mailsTo(client.email)[0]);
  expect([(await fetch(link)).status, await second.stop()]).toEqual([200, 0]);

  const third = await startServerProcess(env, { startsAt: "2031-03-07T12:00Z" });
  await third.stop();
  expect(third.mailsTo(client.email)).toEqual([]);
});

test("without --local it mails codes, logs no secret, trusts only the named proxy, and stops cleanly", async () => {
  const smtp = await startSmtp();
  onTestFinished(smtp.stop);
  const server = await startServerProcess(
    { SMTP_URL: `smtp://127.0.0.1:${smtp.port}`, TRUST_PROXY: "127.0.0.1" },
    { args: ["serve"] },
  );
  const client = new Client(server);
  client.token = (await client.call("/auth/sign-up", { email: client.email, password: PASSWORD })).token;
  const code = smtp.codeFor(client.email);
  await client.call("/auth/verify", { code });
  await client.seed([assetOps({ vin: "PRIVATE-VIN" })]);
  expect((await client.subscribe("professional")).code).toBe("simulated_purchase");
  await fetch(`${server.url}/unsubscribe/PRIVATE-TOKEN`);

  const guessFrom = async (forwardedFor) => {
    const headers = { "content-type": "application/json", "x-forwarded-for": forwardedFor };
    const body = JSON.stringify({ email: client.email, password: "guess" });
    return (await client.request("/auth/sign-in", { method: "POST", headers, body })).status;
  };
  for (let guess = 0; guess < 10; guess++) await guessFrom("192.0.2.1");
  expect([
    await guessFrom("192.0.2.1"),
    await guessFrom("192.0.2.9, 192.0.2.1"),
    await guessFrom("192.0.2.2"),
  ]).toEqual([429, 429, 401]);

  const { headers } = await fetch(server.url);
  expect(headers.get("content-security-policy")).toContain("default-src 'self'");
  expect([headers.get("x-content-type-options"), await client.call("/health")]).toEqual([
    "nosniff",
    { status: "ok" },
  ]);
  const underWay = client.call("/auth/sign-in", { email: client.email, password: PASSWORD });
  await expect.poll(() => server.output().split("/api/auth/sign-in").length, { interval: 1 }).toBe(15);
  expect([await server.stop(), (await underWay).status]).toEqual([0, 200]);
  for (const secret of [
    new RegExp(`\\b${code}\\b(?<!\\.\\d{6})`),
    client.token,
    "PRIVATE-TOKEN",
    PASSWORD,
    client.email,
    "PRIVATE-VIN",
  ]) {
    expect(server.output()).not.toMatch(secret);
  }
});

describe("a backup", () => {
  async function takeBackup(at) {
    const client = await Client.verified(await startServerProcess({ DATA_DIR: at("live") }), "professional");
    const [asset] = assetOps();
    const paper = opOf("attachment", asset, { place: "title", mediaType: "image/jpeg", authorId: client.id });
    const photo = await jpeg().toBuffer();
    await client.seed([[asset, paper]]);
    await client.upload(paper.id, photo);

    let taken;
    void runCommand(["backup", at("backup")], { DATA_DIR: at("live") }).then((result) => (taken = result));
    while (!taken)
      await client.seed([assetOps({}, { facts: [{ label: "Made", value: "during the backup" }] })]);
    await client.server.stop();
    expect(taken).toEqual({ code: 0, output: expect.stringContaining("the database and 2 files") });
    return { client, paper, photo };
  }

  test("taken during writes comes back whole, with its files and without its sessions", async () => {
    const at = scratch();
    const { client, paper, photo } = await takeBackup(at);
    expect((await runCommand(["restore", at("backup")], { DATA_DIR: at("restored") })).code).toBe(0);
    client.server = await startServerProcess({ DATA_DIR: at("restored") });
    expect((await client.call("/me")).status).toBe(401);
    await client.signIn();
    expect((await client.live("asset")).length).toBe((await client.live("fact")).length + 1);
    expect(photo.equals(Buffer.from(await (await client.request(`/files/${paper.id}`)).arrayBuffer()))).toBe(
      true,
    );
    await client.server.stop();
  });

  test("overwrites nothing, and is not restored if it is damaged or unfinished", async () => {
    const at = scratch();
    const { client, paper } = await takeBackup(at);
    const failure = async (args, folder) => {
      const { code, output } = await runCommand(args, { DATA_DIR: at(folder) });
      return code === 1 && output;
    };
    expect(await failure(["backup", at("backup")], "live")).toContain("is not empty");
    expect(await failure(["restore", at("backup")], "live")).toContain("holds a database");
    rmSync(at(`live/files/${client.id}/${paper.id}`));
    expect(await failure(["backup", at("second")], "live")).toContain("lacks these files");
    appendFileSync(at(`backup/files/${client.id}/${paper.id}`), "x");
    expect(await failure(["restore", at("backup")], "restored")).toContain(paper.id);
    rmSync(at("backup/backup.json"));
    expect(await failure(["restore", at("backup")], "restored")).toContain("not a finished backup");
    expect(existsSync(at("restored"))).toBe(false);
  });
});
