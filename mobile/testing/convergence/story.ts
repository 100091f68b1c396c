// A run's random steps, and how often each is taken.
import { restoreRecord } from "../../data/deletions";
import { forgetFailures } from "../../data/files/uploadQueue";
import { readProjectCards } from "../../data/queries/projects";
import { ignoring, loseReply, loseRequest } from "./flakyPhone";
import { recentlyDeletedOn } from "./screens";
import { UserActions } from "./userActions";
import { PLAN } from "./world";

const STEPS = 180;
const STEP_MS = 7001;

const USER_WEIGHTS = {
  editText: 14,
  editShortField: 5,
  addFile: 5,
  addEntry: 2,
  addNote: 2,
  addTask: 1,
  viewFile: 1,
  markJobDone: 1,
  toggleArchived: 1,
  delete: 4,
  restore: 3,
  deleteNow: 2,
  retryRefused: 2,
  discardRefused: 1,
  addBackLostWords: 4,
  discardLostWords: 1,
};
const OWNER_WEIGHTS = { ...USER_WEIGHTS, addAsset: 2, addProject: 1, addPart: 1 };
const EVENT_WEIGHTS = {
  sync: 14,
  syncOverBadLink: 9,
  restart: 2,
  changeClock: 1,
  lapseOrRenew: 2,
  invite: 3,
  removeContributor: 2,
  runHousekeeping: 1,
  takeSnapshot: 3,
  rollBack: 2,
  rollBackDuringSync: 1,
};

const EVENTS = {
  sync: (_, phone) => phone.syncWithFiles(),
  syncOverBadLink: ({ random }, phone) =>
    phone.syncWithFault(random.below(4), random.pick([loseRequest, loseReply, loseReply])),
  restart: (_, phone) => phone.restart(),
  changeClock: ({ random }, phone) => phone.setClockOff(random.pick([-3, 0, 3])),
  lapseOrRenew: ({ owner, random }) => owner.subscribe(PLAN, random.chance(0.5)),
  runHousekeeping: ({ server }) => server.runHousekeeping(),
  takeSnapshot: (world) => world.takeSnapshot(),

  async invite({ ownersPhones, contributor, contributorsPhone, random }) {
    const { sql, api } = random.pick(ownersPhones);
    const project = random.pick(await readProjectCards(sql, null));
    if (project) await api.invite(project.id, contributor.email).catch(ignoring("no_project"));
    await contributorsPhone.sync();
  },

  async removeContributor({ ownersPhones, random }) {
    const phone = random.pick(ownersPhones);
    const project = random.pick(await readProjectCards(phone.sql, null));
    const members = project ? (await phone.project(project.id)).members : [];
    for (const { id } of members) await phone.api.removeMember(id).catch(ignoring("no_project"));
  },

  async rollBack(world) {
    await world.rollBack({ withFiles: world.random.chance(0.6) });
    await world.signInAgain();
  },

  async rollBackDuringSync(world, phone) {
    await phone.syncWithFault(1 + world.random.below(3), (send) =>
      world.rollBack({ withFiles: true }).then(send),
    );
    await world.signInAgain();
  },
};

/** Each run has far more of some steps than of others, which finds faults that an even mix does not. */
const withRandomBias = (random, weights) =>
  Object.entries(weights).flatMap(([name, weight]) => Array(weight * random.pick([1, 1, 5])).fill(name));

/** Every phone starts with one shared project, and two of them with a wrong clock. */
async function setScene(world) {
  await world.signUp();
  await world.takeSnapshot();
  const [first, second, third] = world.ownersPhones;
  for (const action of ["addAsset", "addProject", "addNote"]) await new UserActions(world, first)[action]();
  for (const phone of world.ownersPhones) await phone.sync();
  await EVENTS.invite(world);
  await world.takeSnapshot();
  second.setClockOff(5);
  third.setClockOff(-5);
}

export async function playStory(world) {
  const { random, clock } = world;
  await setScene(world);
  const [events, ownersActions, contributorsActions] = [EVENT_WEIGHTS, OWNER_WEIGHTS, USER_WEIGHTS].map(
    (weights) => withRandomBias(random, weights),
  );
  for (let step = 0; step < STEPS; step++) {
    clock.time += STEP_MS;
    const phone = random.pick(world.phones);
    const actions = phone === world.contributorsPhone ? contributorsActions : ownersActions;
    if (random.chance(0.45)) await EVENTS[random.pick(events)](world, phone);
    else await new UserActions(world, phone)[random.pick(actions)]();
  }
}

/** Every phone syncs over a good link, until a whole round changes nothing on the server. */
export async function settle(world) {
  const revisions = () => JSON.stringify(world.phones.map(({ syncState }) => syncState.revisions));
  for (let round = 0; round < 8; round++) {
    const before = revisions();
    await world.server.runHousekeeping();
    for (const phone of world.phones) {
      world.clock.time += STEP_MS;
      await phone.db.use(forgetFailures);
      await phone.attachmentFiles.refreshUploads();
      await phone.syncWithFiles();
    }
    if (revisions() === before) return;
  }
  throw new Error("The phones never stop writing.");
}

/** Restoring one thing can list others, which were deleted from within it. */
export async function restoreEverything(phone) {
  for (let listed; (listed = await recentlyDeletedOn(phone)).length;) {
    for (const { record } of listed) await restoreRecord(phone.db, record);
  }
}

/** A project whose invitation a rollback lost waits on the contributor's phone until they are invited again. */
export async function renewLostInvitations({ owner, contributor, contributorsPhone }) {
  for (const projectId of contributorsPhone.syncState.paused) await owner.invite(projectId, contributor);
}
