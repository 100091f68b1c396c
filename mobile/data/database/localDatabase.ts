// The phone's records and outbox. Every write is one transaction, and they run one at a time.
import { assetKind } from "@restoration/core/assets/asset";
import type { AssetDetails } from "@restoration/core/assets/assetDetails";
import { FREE_SUBSCRIPTION, type Subscription } from "@restoration/core/plans/plan";
import { projectKind } from "@restoration/core/projects/project";
import type { ProjectDetails } from "@restoration/core/projects/projectDetails";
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
import { newRecent } from "./recentParents";
import { NO_RECORDS_CHANGED, rewriteRows, type Changed, type RowUpdate } from "./rows";
import { deleteRows, inTransaction, readMeta, replaceRows, selectJson, writeMeta } from "./sql";
import type { LabelsOf } from "./summaries";

/** What the phone knows of the server. */
export interface SyncState {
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
  isInitialSyncDone: boolean;
  /** Other phones' deletions by record id, and whether each took work of this phone's that they had not seen. */
  deletions: Record<string, { stamp: Stamp; tookWork: boolean; isUnread: boolean }>;
}

export interface DatabaseState {
  outbox: OutboxItem[];
  syncState: SyncState;
  account: AccountRecords;
}

/** What a transaction leaves behind. Records that the outbox gains or loses are worked out afresh by themselves. */
export interface Outcome extends Partial<DatabaseState> {
  rowUpdates?: RowUpdate[];
}

type Decide = (state: DatabaseState, sql: SqlDriver) => Outcome | Promise<Outcome>;

export interface DatabaseOptions {
  sql: SqlDriver;
  userId: string;
  now: () => number;
  newId: () => string;
  labelsOf: LabelsOf;
}

const rowUpdatesOf = ({ change, scope }: OutboxItem): RowUpdate[] =>
  change.ops.map((address) => ({ address, scope }));

const newDeviceId = (newId: () => string): string => newId().slice(0, 8);

export const isOwnDevice = (syncState: SyncState, device: string): boolean =>
  device === syncState.device || syncState.formerDevices.includes(device);

const INITIAL_SYNC_STATE: SyncState = {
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
  isInitialSyncDone: false,
  deletions: {},
};

const REBUILT_SUMMARIES: Changed = {
  ...NO_RECORDS_CHANGED,
  kinds: new Set([assetKind.name, projectKind.name]),
};
const BATCHES_PER_REDRAW = 25;

export class LocalDatabase {
  /** Empty until `opened`. */
  readonly state = createStore<DatabaseState>(() => ({
    outbox: [],
    syncState: INITIAL_SYNC_STATE,
    account: accountRecordsOf([]),
  }));
  readonly opened: Promise<void>;
  private queue: Promise<unknown>;
  private readonly listeners = new Set<(changed: Changed) => void>();
  private recent = newRecent();
  private hasStaleSummaries = false;

  /** It can be used at once, so that the first screen is drawn while the database opens. */
  constructor(readonly options: DatabaseOptions) {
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

  /** Null if it is gone. The answer is shared, so nothing may change it in place. */
  readonly readAsset = (id: string): Promise<AssetDetails | null> =>
    this.use((sql) => this.recent.assets.read(sql, id));

  readonly readProject = (id: string): Promise<ProjectDetails | null> =>
    this.use((sql) => this.recent.projects.read(sql, id));

  async transact(decide: Decide): Promise<void> {
    await this.transactAndReport(decide);
  }

  transactAndReport(decide: Decide): Promise<Changed> {
    return this.use(async (sql) => {
      const before = this.state.getState();
      const { after, changed } = await inTransaction(sql, async () => {
        const { rowUpdates = [], ...next } = await decide(before, sql);
        const after = { ...before, ...next };
        // Screens draw again for any new object, so an equal one is not taken.
        if (isSameValue(after.syncState, before.syncState)) after.syncState = before.syncState;
        else await writeMeta(sql, "sync", after.syncState);
        after.outbox = await withDescriptions(sql, after.outbox, before.outbox);
        const changed = await this.save(sql, before, after, rowUpdates);
        if (changed?.hasAccountRecords) after.account = await readAccountRecords(sql);
        return { after, changed };
      }).catch((error: unknown) => {
        this.recent = newRecent();
        throw error;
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
    return this.transact(({ syncState }) => ({
      syncState: { ...syncState, device, formerDevices: [...syncState.formerDevices, syncState.device] },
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
    const [outbox, syncState, account, staleBatch] = await Promise.all([
      selectJson<OutboxItem>(sql, "select item as json from outbox order by position"),
      readMeta<SyncState>(sql, "sync"),
      readAccountRecords(sql),
      readNextBatch(sql),
    ]);
    const started = { ...INITIAL_SYNC_STATE, ...(syncState ?? { device: newDeviceId(newId) }) };
    if (!syncState) {
      await inTransaction(sql, async () => {
        await writeMeta(sql, "sync", started);
        await markRebuilt(sql);
      });
    }
    this.hasStaleSummaries = !!syncState && !!staleBatch;
    this.state.setState({ outbox, syncState: started, account });
  }

  private async save(
    sql: SqlDriver,
    before: DatabaseState,
    after: DatabaseState,
    rowUpdates: RowUpdate[],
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
    const all = [...left, ...joined].flatMap(rowUpdatesOf).concat(rowUpdates);
    const derivation = { labelsOf: this.options.labelsOf, recent: this.recent };
    return all.length ? rewriteRows(sql, all, after.outbox, derivation) : null;
  }
}
