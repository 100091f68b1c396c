// The work on files that follows a sync: uploading, clearing away, and fetching ahead.
import { ApiFailure } from "../../services/api/client";
import type { Repeater } from "../repeater";
import type { Changed } from "../database/rows";
import type { AttachmentFiles } from "./attachmentFiles";
import { updateUploads } from "./uploadQueue";
import { dueUploads, sendUploads, type Uploader } from "./uploads";

// Quick uploads share one pull.
const PULL_DELAY_MS = 250;

export class Transfers {
  private mayLackFiles = true;
  private mayHaveStaleFiles = true;

  constructor(
    private readonly options: Omit<Uploader, "onProgress">,
    private readonly attachmentFiles: AttachmentFiles,
    private readonly sync: Repeater,
  ) {}

  noteChange({ hasDeletions }: Changed): void {
    this.mayLackFiles = true;
    this.mayHaveStaleFiles ||= hasDeletions;
  }

  /** Reads neither the database nor the files unless a record has changed or an upload is due. */
  async run(): Promise<void> {
    const { attachmentFiles, mayLackFiles, mayHaveStaleFiles } = this;
    const { db, files } = this.options;
    this.mayLackFiles = this.mayHaveStaleFiles = false;
    if (mayLackFiles) attachmentFiles.uploads.setState(await updateUploads(db, files), true);
    if (mayHaveStaleFiles) await attachmentFiles.sweep();
    if (dueUploads(attachmentFiles.uploads.getState(), db.options.now()).length) await this.upload();
    if (mayLackFiles) await this.fetchAhead();
  }

  private async upload(): Promise<void> {
    const { uploads, refreshUploads } = this.attachmentFiles;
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
      await this.attachmentFiles.keepOffline();
    } catch (error) {
      if (!(error instanceof ApiFailure)) throw error;
      // What is still missing is fetched after the next sync.
      this.mayLackFiles = true;
    }
  }
}
