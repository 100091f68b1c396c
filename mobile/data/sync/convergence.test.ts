// An owner's three phones and a contributor's do random things, over bad links, while the server is rolled back.
import { kindNamed } from "@restoration/core/records/kinds";
import { expect, onTestFinished, test } from "vitest";
import { takeFileSnapshot, takeSnapshot } from "../../../server/testing/rollbacks";
import { useTestServer } from "../../../server/testing/testServer";
import { liveItemsOn, liveMarkersOn, notSavedMarkersOn } from "../../testing/convergence/screens";
import { playStory, renewLostInvitations, restoreEverything, settle } from "../../testing/convergence/story";
import { markersIn } from "../../testing/convergence/workLog";
import { recordsOn, World } from "../../testing/convergence/world";
import { summariesIn } from "../../testing/phone";
import { waitingIn } from "../database/outbox";

// For a longer search: SYNC_SEED=100 SYNC_COUNT=500 npx vitest run mobile/data/sync/convergence.test.ts
const { SYNC_SEED = 1, SYNC_COUNT = 12 } = process.env;
const SEEDS = Array.from({ length: Number(SYNC_COUNT) }, (_, index) => Number(SYNC_SEED) + index);

const server = useTestServer();
const byId = (records) => Object.fromEntries(records.map((record) => [record.id, record]));

async function expectOwnersPhonesToAgree(world) {
  const onServer = byId((await world.serversRecords()).map(({ record }) => record));
  for (const phone of world.ownersPhones) {
    expect(waitingIn(phone.outbox)).toEqual([]);
    expect(byId(await recordsOn(phone))).toEqual(onServer);
    expect(await summariesIn(phone.sql)).toEqual(await summariesIn(world.ownersPhones[0].sql));
  }
}

async function expectContributorToAgree({ ownersPhones: [owners], contributorsPhone }) {
  const members = (await owners.shown("member")).filter(({ fields }) => fields.state === "active");
  const isShared = ({ kind, projectId }) =>
    kindNamed(kind).contributor && members.some((member) => member.projectId === projectId);
  const shown = (await contributorsPhone.shown()).filter(({ kind }) => kind !== "outsideFacts");
  expect(waitingIn(contributorsPhone.outbox)).toEqual([]);
  expect(byId(shown)).toEqual(byId((await owners.shown()).filter(isShared)));
}

/** A new phone has only what the server can give it. */
async function expectNothingLostOrRepeated(world) {
  const newPhone = await world.newPhone("new", world.owner);
  await newPhone.sync();
  const found = await liveMarkersOn(newPhone, world.log);
  for (const phone of world.phones) found.push(...(await notSavedMarkersOn(phone, world.log)));
  expect(world.log.lost(new Set(found))).toEqual([]);

  for (const { record } of await liveItemsOn(newPhone)) {
    const markers = markersIn(record.fields);
    expect(markers).toEqual([...new Set(markers)]);
  }
}

test.each(SEEDS)(
  "phones converge, and all that was made is kept until it is let go (seed %i)",
  async (seed) => {
    onTestFinished(await takeSnapshot(server));
    onTestFinished(takeFileSnapshot(server));
    const world = new World(server, seed);
    await playStory(world);
    await settle(world);
    await expectOwnersPhonesToAgree(world);

    // What is under Recently deleted counts only if Restore brings it back.
    const restoreAll = () => restoreEverything(world.ownersPhones[0]);
    for (const step of [restoreAll, renewLostInvitations, restoreAll]) {
      await step(world);
      await settle(world);
    }
    await expectNothingLostOrRepeated(world);
    await expectOwnersPhonesToAgree(world);
    await expectContributorToAgree(world);
  },
);
