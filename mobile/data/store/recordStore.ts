// The phone's records and outbox. Every write is one transaction, and they run one at a time.
import { assetKind } from "@restoration/core/assets/asset";
import { FREE_SUBSCRIPTION, type Subscription } from "@restoration/core/plans/plan";
import { projectKind } from "@restoration/core/projects/project";
import { isSameValue } from "@restoration/core/records/ops";
import type { Revision } from "@restoration/core/sync/contract";
import type { Stamp } from "@restoration/core/sync/stamp";
import { createStore } from "zustand/vanilla";
import type { SqlDriver } from "../../services/database/sqlDriver";
import { accountRecordsOf, readAccountRecords, type AccountRecords } from "./accountRecords";
import { withDescriptions } from "./descriptions";
import { replaceFormerUserId } from "./formerUser";
import { migrate } from "./migrations";
import { itemsOnlyIn, type OutboxItem } from "./outbox";
import { markRebuilt, readNextBatch, rebuildBatch } from "./rebuild";
import { NO_RECORDS_CHANGED, rewriteRows, type Changed, type Touch } from "./rows";
import { deleteRows, inTransaction, readMeta, replaceRows, selectJson, writeMeta } from "./sql";
import type { LabelsOf } from "./summaries";

/** What the phone knows of the server. */
export interface SyncMemory {
  device: string;
  /** Its ids before each sign-in, which its earlier work still bears. */
  formerDevices: string[];
  cursors: Record<string, number>;
  /** The newest revision that any reply has named, by scope. */
  revisions: Record<string, Revision>;
  /** The scopes whose records are queued to be sent again, after a rollback. */
  resending: string[];
  /** The shared projects that the server holds back, after a rollback. */
  paused: string[];
  /** The server's clock less this phone's. */
  clockOffset: number;
  /** The server's time at a recent reply. */
  heardAt: number;
  newestSeen: Stamp;
  subscription: Subscription;
  /** A pull has once run to its end. */
  isFilled: boolean;
  /** Other phones' deletions by record id, and whether each took work of this phone's that they had not seen. */
  deletions: Record<string, { stamp: Stamp; tookWork: boolean; isUnread: boolean }>;
}

export interface StoreState {
  outbox: OutboxItem[];
  memory: SyncMemory;
  account: AccountRecords;
}

/** What a transaction leaves behind. Records that the outbox gains or loses are worked out afresh by themselves. */
export interface Outcome extends Partial<StoreState> {
  touches?: Touch[];
}

type Decide = (state: StoreState, sql: SqlDriver) => Outcome | Promise<Outcome>;

export interface StoreOptions {
  sql: SqlDriver;
  userId: string;
  now: () => number;
  newId: () => string;
  labelsOf: LabelsOf;
}

const touchesOf = ({ change, scope }: OutboxItem): Touch[] =>
  change.ops.map((address) => ({ address, scope }));

const newDeviceId = (newId: () => string): string => newId().slice(0, 8);

export const isOwnDevice = (memory: SyncMemory, device: string): boolean =>
  device === memory.device || memory.formerDevices.includes(device);

const NEW_MEMORY: SyncMemory = {
  device: "",
  formerDevices: [],
  cursors: {},
  revisions: {},
  resending: [],
  paused: [],
  clockOffset: 0,
  heardAt: 0,
  newestSeen: "",
  subscription: FREE_SUBSCRIPTION,
  isFilled: false,
  deletions: {},
};

const REBUILT_SUMMARIES: Changed = {
  ...NO_RECORDS_CHANGED,
  kinds: new Set([assetKind.name, projectKind.name]),
};
const BATCHES_PER_REDRAW = 25;

export class RecordStore {
  /** Empty until `opened`. */
  readonly state = createStore<StoreState>(() => ({
    outbox: [],
    memory: NEW_MEMORY,
    account: accountRecordsOf([]),
  }));
  readonly opened: Promise<void>;
  private queue: Promise<unknown>;
  private readonly listeners = new Set<(changed: Changed) => void>();
  private hasStaleSummaries = false;

  /** It can be used at once, so that the first screen is drawn while the database opens. */
  constructor(readonly options: StoreOptions) {
    this.opened = this.open();
    // Nothing may touch a database that could not be opened or migrated.
    this.queue = new Promise((start) => this.opened.then(start, () => undefined));
  }

  /** Waits its turn, so that it never sees half of a write. */
  use<T>(work: (sql: SqlDriver) => Promise<T>): Promise<T> {
    const result = this.queue.then(() => work(this.options.sql));
    this.queue = result.catch(() => undefined);
    return result;
  }

  async transact(decide: Decide): Promise<void> {
    await this.transactAndReport(decide);
  }

  transactAndReport(decide: Decide): Promise<Changed> {
    return this.use(async (sql) => {
      const before = this.state.getState();
      const { after, changed } = await inTransaction(sql, async () => {
        const { touches = [], ...next } = await decide(before, sql);
        const after = { ...before, ...next };
        // Screens draw again for any new object, so an equal one is not taken.
        if (isSameValue(after.memory, before.memory)) after.memory = before.memory;
        else await writeMeta(sql, "sync", after.memory);
        after.outbox = await withDescriptions(sql, after.outbox, before.outbox);
        const changed = await this.save(sql, before, after, touches);
        if (changed?.hasAccountRecords) after.account = await readAccountRecords(sql);
        return { after, changed };
      });
      this.state.setState(after);
      if (changed) this.announce(changed);
      return changed ?? NO_RECORDS_CHANGED;
    });
  }

  /** Brings the lists up to today's rules, if other rules made them. Taps, reads and edits come between batches. */
  async rebuildSummaries(isStopped = (): boolean => false): Promise<void> {
    await this.opened;
    const { labelsOf } = this.options;
    for (let batches = 1; this.hasStaleSummaries && !isStopped(); batches++) {
      this.hasStaleSummaries = await this.use((sql) => inTransaction(sql, () => rebuildBatch(sql, labelsOf)));
      if (!this.hasStaleSummaries || batches % BATCHES_PER_REDRAW === 0) this.announce(REBUILT_SUMMARIES);
      await new Promise((resume) => setTimeout(resume));
    }
  }

  renewDeviceId(): Promise<void> {
    const device = newDeviceId(this.options.newId);
    return this.transact(({ memory }) => ({
      memory: { ...memory, device, formerDevices: [...memory.formerDevices, memory.device] },
    }));
  }

  onChange(listener: (changed: Changed) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  close(): Promise<void> {
    this.listeners.clear();
    return this.use((sql) => sql.close());
  }

  private announce(changed: Changed): void {
    for (const listener of this.listeners) listener(changed);
  }

  private async open(): Promise<void> {
    const { sql, newId, userId } = this.options;
    await migrate(sql, newId);
    await replaceFormerUserId(sql, userId);
    const [outbox, memory, account, staleBatch] = await Promise.all([
      selectJson<OutboxItem>(sql, "select item as json from outbox order by position"),
      readMeta<SyncMemory>(sql, "sync"),
      readAccountRecords(sql),
      readNextBatch(sql),
    ]);
    const started = { ...NEW_MEMORY, ...(memory ?? { device: newDeviceId(newId) }) };
    if (!memory) {
      await inTransaction(sql, async () => {
        await writeMeta(sql, "sync", started);
        await markRebuilt(sql);
      });
    }
    this.hasStaleSummaries = !!memory && !!staleBatch;
    this.state.setState({ outbox, memory: started, account });
  }

  private async save(
    sql: SqlDriver,
    before: StoreState,
    after: StoreState,
    touches: Touch[],
  ): Promise<Changed | null> {
    const left = itemsOnlyIn(before.outbox, after.outbox);
    const joined = itemsOnlyIn(after.outbox, before.outbox);
    await deleteRows(
      sql,
      "outbox",
      "position",
      left.map(({ position }) => position),
    );
    await replaceRows(
      sql,
      "outbox",
      joined.map((item) => ({ position: item.position, item: JSON.stringify(item) })),
    );
    const all = [...left, ...joined].flatMap(touchesOf).concat(touches);
    return all.length ? rewriteRows(sql, all, after.outbox, this.options.labelsOf) : null;
  }
}
