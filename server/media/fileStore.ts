// Photos and papers on disk, in a folder for each owner. A file appears whole or not at all.
import { access, constants, mkdir, open, rm, type FileHandle } from "node:fs/promises";
import path from "node:path";
import { writeDurably } from "./durable";

export type FileSize = "full" | "thumbnail";

export class FileStore {
  private readonly root: string;

  constructor(dataDir: string) {
    this.root = path.join(dataDir, "files");
  }

  /** Fails at the start, and not at the first upload, if the folder cannot be written to. */
  async check(): Promise<void> {
    await mkdir(this.root, { recursive: true, mode: 0o700 });
    await access(this.root, constants.W_OK);
  }

  pathOf(ownerId: string, key: string, size: FileSize): string {
    return path.join(this.root, ownerId, size === "full" ? key : `${key}.thumbnail`);
  }

  write(ownerId: string, key: string, size: FileSize, bytes: Buffer): Promise<void> {
    return writeDurably(this.pathOf(ownerId, key, size), bytes);
  }

  open(ownerId: string, key: string, size: FileSize): Promise<FileHandle> {
    return open(this.pathOf(ownerId, key, size));
  }

  removeOwner(ownerId: string): Promise<void> {
    return rm(path.join(this.root, ownerId), { recursive: true, force: true, maxRetries: 3 });
  }

  async remove(ownerId: string, key: string): Promise<void> {
    for (const size of ["full", "thumbnail"] as const)
      await rm(this.pathOf(ownerId, key, size), { force: true });
  }
}
