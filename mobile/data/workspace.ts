// All that one signed-in user has on this phone, and the background work that keeps it current.
import type { Receipt } from "@restoration/core/plans/entitlement";
import type { Op, RuleContext } from "@restoration/core/records/ops";
import { createStore } from "zustand/vanilla";
import { ApiFailure, type Api } from "../services/api/client";
import type { LocalFiles } from "../services/files/localFiles";
import type { ReminderScheduler } from "../services/reminders/reminderScheduler";
import { commit, type CommitOptions, type Committed } from "./commit";
import { AttachmentFiles, type NewFile } from "./files/attachmentFiles";
import { Transfers } from "./files/transfers";
import { forgetFailures } from "./files/uploadQueue";
import type { DeletedRecord } from "./queries/deleted";
import type { WordNotification } from "./reminders/notifications";
import { reconcileReminders, type ReminderStatus } from "./reminders/reconcile";
import { backoffAfter, Repeater } from "./repeater";
import { ruleContextOf } from "./database/changes";
import { waitingIn } from "./database/outbox";
import type { LocalDatabase } from "./database/localDatabase";
import { saveSubscription } from "./sync/replies";
import { syncRecords } from "./sync/syncRecords";

export interface WorkspaceOptions {
  db: LocalDatabase;
  api: Api;
  files: LocalFiles;
  scheduler: ReminderScheduler;
  wordNotification: WordNotification;
  isOnline: () => boolean;
  onError: (error: unknown) => void;
}

/** Commits what a rule of core returns: one change, or with a list of lists, several. */
export type Commit = (
  rule: (context: RuleContext) => Op[] | Op[][],
  options?: { files?: NewFile[] } & Pick<CommitOptions, "onProgress">,
) => Promise<Committed>;

export interface SyncStatus {
  /** Why the last sync failed, if it did. */
  failure: unknown;
}

// Long enough for the screen to show an edit before any further work starts.
const SYNC_DELAY_MS = 250;
const PLAN_DELAY_MS = 400;

export class Workspace {
  readonly db: LocalDatabase;
  readonly attachmentFiles: AttachmentFiles;
  readonly syncStatus = createStore<SyncStatus>(() => ({ failure: null }));
  readonly reminderStatus = createStore<ReminderStatus | null>(() => null);
  readonly sync: Repeater;
  readonly transfers: Repeater;
  readonly reminders: Repeater;
  private readonly rebuild: Repeater;
  private readonly fileTransfers: Transfers;
  private failures = 0;
  private openCommits = 0;
  private isClosing = false;

  constructor(readonly options: WorkspaceOptions) {
    const { db, api, files, onError } = options;
    this.db = db;
    this.attachmentFiles = new AttachmentFiles(db, api, files);
    this.sync = new Repeater(() => this.syncOnce(), onError);
    this.fileTransfers = new Transfers(options, this.attachmentFiles, this.sync);
    this.transfers = new Repeater(() => this.transferFiles(), onError);
    this.reminders = new Repeater(() => this.planReminders(), onError);
    this.rebuild = new Repeater(() => db.rebuildSummaries(() => this.isClosing), onError);
  }

  start(): void {
    this.db.onChange((changed) => {
      this.fileTransfers.noteChange(changed);
      if (!this.openCommits) this.followUp();
    });
    void this.rebuild.run();
    this.attachmentFiles.refreshUploads().catch(this.options.onError);
    if (this.db.state.getState().syncState.isInitialSyncDone) this.sync.runIn(SYNC_DELAY_MS);
    else void this.sync.run();
    this.reminders.runIn(PLAN_DELAY_MS);
  }

  /** Reminders come first, so that a slow network never holds them up, and again if the sync changed anything. */
  async refresh(): Promise<void> {
    let hasChanged = false;
    const stop = this.db.onChange(() => (hasChanged = true));
    await Promise.all([this.reminders.run(), this.sync.run()]);
    stop();
    if (hasChanged) await this.reminders.run();
  }

  /** Looks for other phones' changes. After a failure, the sync keeps to its own backoff. */
  async poll(): Promise<void> {
    if (!this.syncStatus.getState().failure) await this.sync.run();
  }

  /** Gives every waiting file its five attempts again, starting now. */
  async retryUploads(): Promise<void> {
    await this.db.use(forgetFailures);
    await this.attachmentFiles.refreshUploads();
    void this.sync.run();
  }

  /** Syncing and planning wait for its end. */
  readonly commit: Commit = async (rule, { files = [], onProgress } = {}) => {
    const made = rule(ruleContextOf(this.db));
    const changes = (Array.isArray(made[0]) ? made : [made]) as Op[][];
    const uploadIds = files.map(({ id }) => id);
    this.openCommits++;
    try {
      return await this.attachmentFiles.add(files, () => commit(this.db, changes, { uploadIds, onProgress }));
    } finally {
      this.openCommits--;
      this.followUp();
    }
  };

  readonly recordReceipt = async (receipt: Receipt): Promise<void> =>
    saveSubscription(this.db, await this.options.api.recordPurchase(receipt));

  /** Deletes for good. It syncs first, so that `isSure` is asked about all that any phone has added. */
  async purge({ record, scope }: DeletedRecord, isSure: () => Promise<boolean>): Promise<void> {
    await this.syncOrFail();
    const cursor = this.db.state.getState().syncState.cursors[scope] ?? 0;
    if (!(await isSure())) return;
    await this.options.api.purge({ scope, id: record.id, cursor }).finally(() => this.sync.run());
  }

  async syncOrFail(): Promise<void> {
    if (!this.options.isOnline()) throw new ApiFailure("unreachable", 0);
    await this.sync.run();
    const { failure } = this.syncStatus.getState();
    if (failure) throw failure;
  }

  async askToNotify(): Promise<void> {
    await this.options.scheduler.requestPermission();
    await this.reminders.run();
  }

  /** A request that is still under way is not waited for; its reply finds the database closed. */
  async close(): Promise<void> {
    this.isClosing = true;
    void this.sync.stop();
    void this.transfers.stop();
    await this.reminders.stop();
    await this.db.close();
  }

  private followUp(): void {
    this.reminders.runIn(PLAN_DELAY_MS);
    if (waitingIn(this.db.state.getState().outbox).length) this.sync.runIn(SYNC_DELAY_MS);
  }

  private async syncOnce(): Promise<number | void> {
    if (!this.options.isOnline()) return;
    await this.db.opened;
    try {
      await syncRecords(this.db, this.options.api);
      this.failures = 0;
      this.syncStatus.setState({ failure: null });
      void this.transfers.run();
    } catch (failure) {
      this.syncStatus.setState({ failure });
      return backoffAfter(++this.failures);
    }
  }

  private async transferFiles(): Promise<void> {
    if (this.options.isOnline() && !this.syncStatus.getState().failure) await this.fileTransfers.run();
  }

  private async planReminders(): Promise<void> {
    const { scheduler, wordNotification } = this.options;
    await this.db.opened;
    // If the rebuild fails, the jobs are still all there, and old reminders are better than none.
    await this.rebuild.run();
    if (this.isClosing) return;
    this.reminderStatus.setState(await reconcileReminders(this.db, scheduler, wordNotification), true);
  }
}
