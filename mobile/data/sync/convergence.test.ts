// An owner's three phones and a contributor's do random things, over a network that loses requests and replies.
import { assetKind } from "@restoration/core/assets/asset";
import { addEntry } from "@restoration/core/logbook/entryChanges";
import { markDone } from "@restoration/core/maintenance/activityChanges";
import { jobsOf } from "@restoration/core/maintenance/job";
import { taskKind } from "@restoration/core/projects/task";
import { timeEntryKind } from "@restoration/core/projects/timeLog";
import { kindNamed } from "@restoration/core/records/kinds";
import { create, edit, remove } from "@restoration/core/records/ops";
import { withoutOrphans } from "@restoration/core/records/orphans";
import { timeOf } from "@restoration/core/sync/stamp";
import { assetOps, listFor, randomFrom } from "@restoration/core/testing/builders";
import { projectOps } from "@restoration/core/testing/projects";
import { expect, test } from "vitest";
import { Client } from "../../../server/testing/client";
import { useTestServer } from "../../../server/testing/testServer";
import { ApiFailure } from "../../services/api/client";
import { Phone } from "../../testing/phone";
import { discardRefused, retryRefused } from "../store/changes";
import { refusedGroups } from "../store/parking";

const server = useTestServer();
const HOUR = 3_600_000;

/** Keeps its own account of what the server accepted, from the wire alone. */
class Witness {
  readonly accepted = new Map();
  readonly seen = { lostReplies: 0, refusals: 0, clamped: 0 };

  wire(phone, fault?) {
    const { api } = phone;
    const faulty = (name) => async (request) => {
      if (fault === `${name} request`) throw new ApiFailure("unreachable", 0);
      const reply = await api[name](request);
      if (name === "push") this.note(request, reply);
      if (fault !== `${name} reply`) return reply;
      this.seen.lostReplies++;
      throw new ApiFailure("unreachable", 0);
    };
    return { push: faulty("push"), pull: faulty("pull") };
  }

  private note({ changes }, { outcomes, now }) {
    for (const { id, refusal } of outcomes) {
      const change = changes.find((each) => each.id === id);
      if (refusal) this.seen.refusals++;
      else if (!this.accepted.has(change.id)) {
        const isClamped = timeOf(change.stamp) > now;
        this.seen.clamped += Number(isClamped);
        this.accepted.set(change.id, { ...change, time: isClamped ? now : timeOf(change.stamp), isClamped });
      }
    }
  }

  /** What must exist: each created record that was not deleted, with the newest accepted value of each field. */
  expected() {
    const changes = [...this.accepted.values()];
    changes.sort((a, b) => a.time - b.time || (a.isClamped || b.isClamped ? 0 : a.stamp < b.stamp ? -1 : 1));
    const ops = changes.flatMap((change) => change.ops);
    const gone = new Set(ops.filter(({ op }) => op === "delete").map(({ id }) => id));
    const records = {};
    for (const { id, assetId, projectId, fields } of ops) {
      if (![id, assetId, projectId].some((each) => gone.has(each)))
        records[id] = { ...records[id], ...fields };
    }
    return records;
  }
}

function actionsOf(phone, random, witness, step, shared, isGuest) {
  const onProject = (rule) => async () => {
    const file = await phone.project(shared.projectId);
    if (file) await phone.do((context) => rule(file, context));
  };
  const onAsset = (rule) => async () => {
    const asset = random.pick(await phone.shown("asset"));
    const file = asset && (await phone.file(asset.id));
    if (file) await phone.do((context) => rule(file, context));
  };
  const editAsset = (patch) => onAsset(({ asset }) => edit(assetKind, asset, patch));
  const discard = (group) => discardRefused(phone.store, (item) => group.includes(item));
  const sync = (fault?) => () =>
    phone.sync(witness.wire(phone, fault)).catch((error) => expect(error.code).toBe("unreachable"));
  return [
    [
      isGuest ? 0 : 3,
      () => phone.do(() => assetOps({ name: `asset ${step}` }, { templates: listFor("other") })),
    ],
    [6, editAsset({ [random.pick(["make", "model"])]: `edit ${step}` })],
    [4, editAsset({ history: `words ${step}` })],
    [2, editAsset({ archived: random.chance(0.5) })],
    [3, onAsset((file, context) => markDone(context, random.pick(jobsOf(file))))],
    [
      2,
      onAsset((file, context) =>
        addEntry(context, file.asset.id, { type: "note", date: context.today, note: `note ${step}` }),
      ),
    ],
    [2, onAsset(({ entries }) => entries.slice(-1).map(({ record }) => remove(record)))],
    [1, onAsset(({ asset }) => (asset.id === shared.assetId ? [] : remove(asset.record)))],
    [2, onProject((_, { newId }) => create(taskKind, newId(), shared, { title: `task ${step}` }))],
    [
      3,
      onProject(({ tasks }) =>
        tasks.slice(-1).flatMap((task) => edit(taskKind, task, { title: `edit ${step}` })),
      ),
    ],
    [
      2,
      onProject((_, { newId, userId, today }) =>
        create(timeEntryKind, newId(), shared, { authorId: userId, date: today, minutes: step + 1 }),
      ),
    ],
    // A contributor's try at someone else's entry is refused.
    [1, onProject(({ time }) => time.slice(-1).map(({ record }) => remove(record)))],
    [6, sync()],
    [4, sync(random.pick(["push request", "push reply", "push reply", "pull reply"]))],
    [2, () => phone.restart()],
    [1, () => retryRefused(phone.store, () => true)],
    [1, () => discard(random.pick(refusedGroups(phone.outbox)) ?? [])],
    [1, () => setSkew(phone, random.pick([-3, 0, 3]))],
  ].flatMap(([weight, action]) => Array(weight).fill(action));
}

// Half a step off, so that no stamp ever ties with the server's clock.
const setSkew = (phone, hours) => (phone.now = () => server.now() + hours * HOUR - 500);

test.each([1938, 1946, 1952, 1967, 1972, 2027])(
  "phones converge while a contributor comes and goes, and no accepted edit is lost or applied twice (seed %i)",
  async (seed) => {
    const random = randomFrom(seed);
    let time = Date.now();
    server.services.now = () => time;
    const client = await Client.verified(server, "double_rat");
    const guest = await Phone.of(await Client.verified(server));
    setSkew(guest, 0);
    const phones = await Promise.all([0, 1, 2].map(() => Phone.of(client)));
    phones.forEach((phone, index) => setSkew(phone, [0, 5, -5][index]));
    const witness = new Witness();
    const [{ id: assetId }] = await phones[0].do(() => assetOps({}, { templates: listFor("other") }));
    const [shared] = await phones[0].do(() => projectOps(assetId));
    await phones[0].sync(witness.wire(phones[0]));
    const { projectId } = shared;
    const joinsAt = [20, 200];
    const leavesAt = [150, 290];
    const inProject = (records) =>
      records.filter((record) => record.projectId && kindNamed(record.kind)?.contributor);
    // One more than the plan allows, and one of them from the future, so that every run meets both.
    for (const phone of phones) await phone.do(() => assetOps({}, { templates: listFor("other") }));
    setSkew(phones[1], 0);
    await phones[1].sync(witness.wire(phones[1]));

    for (let step = 0; step < 320; step++) {
      time += 7001;
      if (joinsAt.includes(step)) await client.invite(projectId, guest.client);
      if (step === leavesAt[1]) {
        await guest.sync(witness.wire(guest));
        const live = (await client.pullAll()).filter(({ deleted }) => !deleted);
        expect(inProject(await guest.shown())).toEqual(
          inProject(live).sort((a, b) => (a.id < b.id ? -1 : 1)),
        );
      }
      if (leavesAt.includes(step)) await client.dismiss(projectId, guest.client);
      const phone = random.pick([...phones, guest]);
      await random.pick(actionsOf(phone, random, witness, step, shared, phone === guest))();
    }
    for (const phone of [guest, ...phones, ...phones]) {
      time += 7001;
      await phone.sync(witness.wire(phone));
    }

    const onServer = (await client.pullAll())
      .filter(({ deleted }) => !deleted)
      .sort((a, b) => (a.id < b.id ? -1 : 1));
    const summariesOf = ({ sql }) =>
      sql.all(
        "select body from cards union all select body from jobs union all select body from project_cards order by 1",
        [],
      );
    for (const phone of phones) {
      expect(phone.outbox.filter(({ refusal }) => !refusal)).toEqual([]);
      expect(await phone.shown()).toEqual(onServer);
      expect(await summariesOf(phone)).toEqual(await summariesOf(phones[0]));
    }
    expect(await guest.sql.all("select id from records union all select id from project_cards", [])).toEqual(
      [],
    );
    const written = withoutOrphans(onServer).filter(({ kind }) => kind !== "lostText" && kind !== "member");
    expect(Object.fromEntries(written.map(({ id, fields }) => [id, fields]))).toEqual(witness.expected());
    const lostWords = onServer.filter(({ kind }) => kind === "lostText").map(({ fields }) => fields.text);
    expect(new Set(lostWords).size).toBe(lostWords.length);
    expect(
      onServer.filter(({ kind, fields }) => kind === "asset" && !fields.archived).length,
    ).toBeLessThanOrEqual(3);
    for (const count of Object.values(witness.seen)) expect(count).toBeGreaterThan(0);
  },
);
