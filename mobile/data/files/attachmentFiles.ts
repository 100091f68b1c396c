// The bytes behind attachment records: adding them, fetching them, and clearing away what nothing needs.
import { attachmentKind, type Attachment } from "@restoration/core/attachments/attachment";
import { itemsOf } from "@restoration/core/records/kind";
import type { StoredRecord } from "@restoration/core/records/record";
import { ACCOUNT_SCOPE } from "@restoration/core/sync/contract";
import { createStore } from "zustand/vanilla";
import { ApiFailure, type Api } from "../../services/api/client";
import type { SqlDriver } from "../../services/database/sqlDriver";
import type { FileRef, FileSize, LocalFiles } from "../../services/files/localFiles";
import { readSharedLinkedPhotos } from "../queries/albums";
import type { LocalDatabase } from "../database/localDatabase";
import { selectJson } from "../database/sql";
import { dropFinishedUploads, IS_UNPURGED, readUploads, type Upload } from "./uploadQueue";

export interface NewFile {
  id: string;
  bytes: Uint8Array;
  thumbnail?: Uint8Array;
}

async function readOwnPapers(sql: SqlDriver): Promise<Attachment[]> {
  const query = `select shown as json from records
    where kind = 'attachment' and live and scope = ? and shown ->> '$.fields.place' != 'album'`;
  return itemsOf(attachmentKind, await selectJson<StoredRecord>(sql, query, [ACCOUNT_SCOPE]));
}

export class AttachmentFiles {
  /** The files that this phone holds and the server lacks. */
  readonly uploads = createStore<Upload[]>(() => []);
  private readonly arriving = new Set<string>();
  private readonly fetching = new Map<string, Promise<void>>();
  private readonly kept = new Set<string>();

  constructor(
    private readonly db: LocalDatabase,
    private readonly api: Pick<Api, "download">,
    readonly files: LocalFiles,
  ) {}

  readonly refreshUploads = async (): Promise<void> =>
    this.uploads.setState(await this.db.use(readUploads), true);

  /** The bytes are stored first, so that no record is ever without them. */
  async add<T>(added: NewFile[], createRecords: () => Promise<T>): Promise<T> {
    try {
      for (const { id, bytes, thumbnail } of added) {
        this.arriving.add(id);
        await this.files.write(id, "full", bytes);
        if (thumbnail) await this.files.write(id, "thumbnail", thumbnail);
      }
      const result = await createRecords();
      if (added.length) await this.refreshUploads();
      return result;
    } finally {
      for (const { id } of added) this.arriving.delete(id);
    }
  }

  /** Downloads the file unless the phone has it. */
  fetch(file: FileRef, size: FileSize): Promise<void> {
    const key = file.id + size;
    const download = async (): Promise<void> => {
      if (!(await this.files.has(file.id, size)))
        await this.files.write(file.id, size, await this.download(file, size));
    };
    const underWay = this.fetching.get(key) ?? download().finally(() => this.fetching.delete(key));
    this.fetching.set(key, underWay);
    return underWay;
  }

  /** The address of the smallest copy that is on the phone, if any is. */
  async localUriOf(id: string): Promise<string | undefined> {
    for (const size of ["thumbnail", "full"] as const)
      if (await this.files.has(id, size)) return this.files.uriOf(id, size);
  }

  /** An imported photo has no thumbnail until the server makes one, and the photo itself serves meanwhile. */
  async fetchNearest(file: FileRef, size: FileSize): Promise<FileSize> {
    try {
      await this.fetch(file, size);
      return size;
    } catch (error) {
      if (await this.files.has(file.id, "full")) return "full";
      throw error;
    }
  }

  async read(file: FileRef, size: FileSize): Promise<Uint8Array> {
    return this.files.read(file.id, await this.fetchNearest(file, size));
  }

  /** Reads a whole file without keeping a copy, so that an export does not fill the phone twice. */
  async borrow(file: FileRef): Promise<Uint8Array> {
    return (await this.files.has(file.id, "full"))
      ? this.files.read(file.id, "full")
      : this.download(file, "full");
  }

  /** Papers and covers must open in a barn, so they are fetched ahead. Albums and shared projects wait to be viewed. */
  async keepOffline(): Promise<void> {
    const covers = await this.db.use((sql) =>
      selectJson<FileRef>(sql, "select body -> 'cover' as json from cards where json is not null"),
    );
    const papers = await this.db.use(readOwnPapers);
    const photos = papers.filter(({ mediaType }) => mediaType === "image/jpeg");
    for (const [size, wanted] of [
      ["thumbnail", [...covers, ...photos]],
      ["full", [...papers, ...covers]],
    ] as const) {
      for (const file of wanted.filter(({ id, storageKey }) => storageKey && !this.kept.has(id + size))) {
        try {
          await this.fetch(file, size);
          this.kept.add(file.id + size);
        } catch (error) {
          if (!(error instanceof ApiFailure) || error.isTransient) throw error;
        }
      }
    }
  }

  /** A file stays while it is unsent, or its record is live, under Recently deleted or under Not saved. */
  async sweep(): Promise<void> {
    const onDisk = (await this.files.listIds()).filter((id) => !this.arriving.has(id));
    if (!onDisk.length) return;
    await dropFinishedUploads(this.db);
    // Read in one turn, so that a record cannot slip between the reads as it is deleted or accepted.
    const needed = await this.db.use(async (sql) => {
      const recorded = await sql.all<{ id: string }>(
        `select id from records where kind = 'attachment' and ${IS_UNPURGED} union all select id from uploads`,
        [],
      );
      const inOutbox = this.db.state.getState().outbox.flatMap(({ change }) => change.ops);
      return new Set([...recorded, ...inOutbox, ...(await readSharedLinkedPhotos(sql))].map(({ id }) => id));
    });
    for (const id of onDisk) if (!needed.has(id)) await this.files.remove(id);
  }

  private async download({ storageKey }: FileRef, size: FileSize): Promise<Uint8Array> {
    if (!storageKey) throw new ApiFailure("not_uploaded", 404);
    return this.api.download(storageKey, size);
  }
}
