// The work on files that follows a sync: uploading, clearing away, and fetching ahead.
import { ApiFailure } from "../../services/api/client";
import type { Repeater } from "../repeater";
import type { Changed } from "../store/rows";
import type { FileCabinet } from "./fileCabinet";
import { updateUploads } from "./uploadQueue";
import { dueUploads, sendUploads, type Uploader } from "./uploads";

// Quick uploads share one pull.
const PULL_DELAY_MS = 250;

export class Transfers {
  private mayLackFiles = true;
  private mayHaveStaleFiles = true;

  constructor(
    private readonly options: Omit<Uploader, "onProgress">,
    private readonly cabinet: FileCabinet,
    private readonly sync: Repeater,
  ) {}

  noteChange({ hasDeletions }: Changed): void {
    this.mayLackFiles = true;
    this.mayHaveStaleFiles ||= hasDeletions;
  }

  /** Reads neither the database nor the files unless a record has changed or an upload is due. */
  async run(): Promise<void> {
    const { cabinet, mayLackFiles, mayHaveStaleFiles } = this;
    const { store, files } = this.options;
    this.mayLackFiles = this.mayHaveStaleFiles = false;
    if (mayLackFiles) cabinet.uploads.setState(await updateUploads(store, files), true);
    if (mayHaveStaleFiles) await cabinet.sweep();
    if (dueUploads(cabinet.uploads.getState(), store.options.now()).length) await this.upload();
    if (mayLackFiles) await this.fetchAhead();
  }

  private async upload(): Promise<void> {
    const { uploads, refreshUploads } = this.cabinet;
    let hasSent = false;
    const onProgress = (sentId: string): void => {
      hasSent = true;
      uploads.setState((before) => before.filter(({ id }) => id !== sentId), true);
      this.sync.runIn(PULL_DELAY_MS);
    };
    await sendUploads({ ...this.options, onProgress });
    await refreshUploads();
    // Until their storage keys are pulled, the next run would take those files for missing.
    if (hasSent) await this.sync.run();
  }

  private async fetchAhead(): Promise<void> {
    try {
      await this.cabinet.keepOffline();
    } catch (error) {
      if (!(error instanceof ApiFailure)) throw error;
      // What is still missing is fetched after the next sync.
      this.mayLackFiles = true;
    }
  }
}
