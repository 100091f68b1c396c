// Hard use of the built server. The tests run short forms, and the benchmark long ones.
import { assetOps, listFor, newId } from "@restoration/core/testing/builders";
import { opOf } from "@restoration/core/testing/projects";
import { rmSync } from "node:fs";
import { setTimeout as sleep } from "node:timers/promises";
import { Client } from "./client";
import { jpeg } from "./sampleFiles";
import { scratchFolder, startServerProcess } from "./serverProcess";

/** Kills the server while four writers push changes of 12 records and upload photos. */
export async function killDrill(kills, random) {
  const env = { DATA_DIR: scratchFolder() };
  const photo = await jpeg(900, 600).toBuffer();
  const client = await Client.verified(await startServerProcess(env), "professional");
  const [sent, acknowledged, uploaded] = [[], new Set(), new Set()];

  const write = async (onStored) => {
    for (;;) {
      const ops = assetOps({}, { templates: listFor("car") });
      const paper = opOf("attachment", ops[0], {
        place: "title",
        mediaType: "image/jpeg",
        authorId: client.id,
      });
      const change = [...ops, paper];
      sent.push(change);
      if ((await client.try(change)) === "accepted") acknowledged.add(change);
      if ((await client.upload(paper.id, photo)).storageKey) uploaded.add(paper.id);
      onStored();
    }
  };
  for (let kill = 0; kill < kills; kill++) {
    let writers;
    // However slow the machine, each kill comes after some work was acknowledged.
    await new Promise((onStored) => {
      writers = Promise.allSettled([0, 1, 2, 3].map(() => write(onStored))).then(onStored);
    });
    await sleep(random.below(300));
    await client.server.stop("SIGKILL");
    await writers;
    client.server = await startServerProcess(env);
  }

  const stored = new Map((await client.pullAll()).map((record) => [record.id, record]));
  const foundOf = (change) => change.filter(({ id }) => stored.has(id)).length;
  let lostFiles = 0;
  // A key is a promise too, even where the reply that told of it never arrived.
  for (const id of new Set([
    ...uploaded,
    ...[...stored.values()].flatMap(({ fields }) => fields.storageKey ?? []),
  ])) {
    if (!photo.equals(Buffer.from(await (await client.request(`/files/${id}`)).arrayBuffer()))) lostFiles++;
  }
  await client.server.stop();
  rmSync(env.DATA_DIR, { recursive: true });
  return {
    changes: acknowledged.size,
    files: uploaded.size,
    lostChanges: [...acknowledged].filter((change) => foundOf(change) < change.length).length,
    halfApplied: sent.filter((change) => foundOf(change) % change.length).length,
    lostFiles,
  };
}

/** Eight writers on two processes race for a limit of 4 assets, and then write while a reader follows. */
export async function twoProcessDrill(DATABASE_URL, writesEach) {
  const env = { DATABASE_URL, DATA_DIR: scratchFolder() };
  const servers = await Promise.all([0, 1].map(() => startServerProcess(env)));
  const owner = await Client.verified(servers[0], "rat_fink");
  const writers = Array.from({ length: 8 }, (_, index) =>
    Object.assign(new Client(servers[index % 2]), { token: owner.token }),
  );
  await Promise.all(writers.flatMap((writer) => [writer.try(assetOps()), writer.try(assetOps())]));
  const assets = await owner.live("asset");

  const unseen = new Set();
  const seen = new Set();
  let isWriting = true;
  const reading = (async () => {
    for (let cursors = {}, turn = 0, isLast = false; !isLast; turn++) {
      const wasWriting = isWriting;
      const { scopes, more } = await writers[turn % 2].call("/sync/pull", { cursors });
      for (const { id } of scopes[0].records) seen.add(id);
      cursors = { account: scopes[0].cursor };
      isLast = !wasWriting && !more;
    }
  })();
  await Promise.all(
    writers.map(async (writer) => {
      for (let count = 0; count < writesEach; count++) {
        const fact = opOf("fact", assets[0], { label: "Note", value: newId() });
        await writer.seed([[fact]]);
        unseen.add(fact.id);
      }
    }),
  );
  isWriting = false;
  await reading;
  const written = unseen.size;
  for (const id of seen) unseen.delete(id);

  const paper = opOf("attachment", assets[0], {
    place: "title",
    mediaType: "image/jpeg",
    authorId: owner.id,
  });
  await writers[0].seed([[paper]]);
  await writers[0].upload(paper.id, await jpeg(60, 40).toBuffer());
  const sharesFiles = (await writers[1].request(`/files/${paper.id}`)).ok;
  const guesses = await Promise.all(
    [...writers, ...writers].map((writer) =>
      writer.call("/auth/sign-in", { email: owner.email, password: "guess" }),
    ),
  );
  await Promise.all(servers.map((server) => server.stop()));
  rmSync(env.DATA_DIR, { recursive: true });
  const guessesAllowed = guesses.filter(({ status }) => status === 401).length;
  return { assets: assets.length, written, missed: unseen.size, sharesFiles, guessesAllowed };
}
