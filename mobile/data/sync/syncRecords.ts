// One whole sync: resend what a rollback may have lost, push until the outbox is empty, then pull until nothing is new.
import { BYTES_PER_PUSH, CHANGES_PER_PUSH, RECORDS_PER_RESEND } from "@restoration/core/sync/contract";
import { partSentIn } from "@restoration/core/sync/resend";
import { ApiFailure, type Api } from "../../services/api/client";
import { noticeDeletions } from "../deletions";
import { nextBatch, type OutboxItem } from "../database/outbox";
import { afterPush } from "../database/parking";
import type { LocalDatabase, SyncState } from "../database/localDatabase";
import { nextResends } from "../database/resends";
import { savePullReply, savePushReply, saveResendReply } from "./replies";

type SyncApi = Pick<Api, "push" | "pull" | "resendRecords">;

/** For the server, or for a proxy in front of it. */
const isTooLarge = (error: unknown): boolean => error instanceof ApiFailure && error.status === 413;

class Sync {
  private mostChanges = CHANGES_PER_PUSH;
  private mostResends = RECORDS_PER_RESEND;
  private hasCheckedClock = false;

  constructor(
    private readonly db: LocalDatabase,
    private readonly api: SyncApi,
  ) {}

  private get syncState(): SyncState {
    return this.db.state.getState().syncState;
  }

  async run(): Promise<void> {
    let mustPull = true;
    for (;;) {
      if (await this.sendNext()) mustPull = true;
      else if (mustPull) mustPull = await this.pullPage();
      else return;
    }
  }

  /** Answers false if there is nothing to send. A paused scope waits until a pull says that it may go on. */
  private async sendNext(): Promise<boolean> {
    const { outbox, syncState } = this.db.state.getState();
    const isOpen = (scope: string): boolean => !syncState.paused.includes(scope);
    const resending = syncState.resending.find(isOpen);
    if (resending) {
      await this.resendPage(resending);
      return true;
    }
    const batch = nextBatch(
      outbox.filter(({ scope }) => isOpen(scope)),
      this.mostChanges,
    );
    if (batch[0]) await this.pushBatch(batch[0].scope, batch);
    return batch.length > 0;
  }

  private async resendPage(scope: string): Promise<void> {
    const page = await this.db.use((sql) => nextResends(sql, scope, this.mostResends));
    const records = page.map(({ phase, record }) => partSentIn(phase, record));
    try {
      const reply = await this.api.resendRecords({
        scope,
        revision: this.syncState.revisions[scope],
        records,
      });
      await saveResendReply(this.db, scope, page, reply);
    } catch (error) {
      if (!isTooLarge(error) || page.length <= 1) throw error;
      this.mostResends = Math.ceil(page.length / 2);
    }
  }

  private async pushBatch(scope: string, batch: OutboxItem[]): Promise<void> {
    const { revisions, clockOffset } = this.syncState;
    const changes = batch.map(({ change }) => change);
    // Only once, since a request that is slow to arrive looks just like a wrong clock.
    const sentAt = this.hasCheckedClock ? undefined : this.db.options.now() + clockOffset;
    const request = { scope, revision: revisions[scope], sentAt, changes };
    try {
      // A server hangs up on a body that is far too large, which would look like a bad connection for ever.
      if (batch.length === 1 && new TextEncoder().encode(JSON.stringify(request)).length > BYTES_PER_PUSH)
        throw new ApiFailure("too_large", 413);
      await savePushReply(this.db, scope, await this.api.push(request));
      this.hasCheckedClock = true;
    } catch (error) {
      if (!isTooLarge(error)) throw error;
      const outcomes = changes.map(({ id }) => ({ id, refusal: { code: "too_large" as const } }));
      if (batch.length > 1) this.mostChanges = Math.ceil(batch.length / 2);
      else
        await this.db.transact(({ outbox }) => ({
          outbox: afterPush(outbox, outcomes, this.db.options.newId),
        }));
    }
  }

  /** Answers whether there is more to pull. */
  private async pullPage(): Promise<boolean> {
    const { cursors, revisions } = this.syncState;
    const reply = await this.api.pull({ cursors, revisions });
    await savePullReply(this.db, reply);
    return reply.more;
  }
}

export async function syncRecords(db: LocalDatabase, api: SyncApi): Promise<void> {
  await new Sync(db, api).run();
  await noticeDeletions(db);
}
