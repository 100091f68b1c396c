// Photos and papers on disk, in a folder for each owner. A file appears whole or not at all.
import { mkdir, open, rm, type FileHandle } from "node:fs/promises";
import path from "node:path";
import writeFileAtomic from "write-file-atomic";

export type FileSize = "full" | "thumbnail";

export class FileStore {
  constructor(private readonly root: string) {}

  pathOf(ownerId: string, key: string, size: FileSize): string {
    return path.join(this.root, ownerId, size === "full" ? key : `${key}.thumbnail`);
  }

  async write(ownerId: string, key: string, size: FileSize, bytes: Buffer): Promise<void> {
    await mkdir(path.join(this.root, ownerId), { recursive: true, mode: 0o700 });
    await writeFileAtomic(this.pathOf(ownerId, key, size), bytes);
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
