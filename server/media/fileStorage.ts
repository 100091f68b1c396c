// Photos and papers on disk, in a folder for each owner. A file appears whole or not at all.
import { randomInt } from "node:crypto";
import { statSync } from "node:fs";
import { access, constants, mkdir, open, readdir, rm, stat, type FileHandle } from "node:fs/promises";
import path from "node:path";
import { makeFolder, writeDurably } from "./durable";

export type FileSize = "full" | "thumbnail";

// Ours are named as write-file-atomic names its own.
const TEMPORARY_NAME = /^[\w-]+(\.thumbnail)?\.\d+$/;

export const fileNameOf = (key: string, size: FileSize): string =>
  size === "full" ? key : `${key}.thumbnail`;
export const keyOfFile = (name: string): string => path.basename(name, ".thumbnail");

function nullIfMissing(error: NodeJS.ErrnoException): null {
  if (error.code !== "ENOENT") throw error;
  return null;
}

export class FileStorage {
  readonly root: string;

  constructor(dataDir: string) {
    this.root = path.join(dataDir, "files");
  }

  /** Fails at the start, and not at the first upload, if the folder cannot be written to. */
  async check(): Promise<void> {
    await mkdir(this.root, { recursive: true, mode: 0o700 });
    await access(this.root, constants.W_OK);
  }

  pathOf(ownerId: string, key: string, size: FileSize): string {
    return path.join(this.root, ownerId, fileNameOf(key, size));
  }

  /** Where to put bytes that are still arriving. */
  async temporaryPathFor(ownerId: string, key: string): Promise<string> {
    await makeFolder(path.join(this.root, ownerId));
    return `${this.pathOf(ownerId, key, "full")}.${randomInt(2 ** 47)}`;
  }

  has(ownerId: string, key: string, size: FileSize): boolean {
    return !!statSync(this.pathOf(ownerId, key, size), { throwIfNoEntry: false });
  }

  /** With its thumbnail. It is asked under the owner's lock, so it must not queue behind other work on files. */
  bytesOf(ownerId: string, key: string): number {
    const bytesAt = (size: FileSize): number =>
      statSync(this.pathOf(ownerId, key, size), { throwIfNoEntry: false })?.size ?? 0;
    return bytesAt("full") + bytesAt("thumbnail");
  }

  ownerIds(): Promise<string[]> {
    return readdir(this.root);
  }

  async namesOf(ownerId: string): Promise<string[]> {
    return (await readdir(path.join(this.root, ownerId)).catch(nullIfMissing)) ?? [];
  }

  write(ownerId: string, key: string, size: FileSize, bytes: Buffer): Promise<void> {
    return writeDurably(this.pathOf(ownerId, key, size), bytes);
  }

  open(ownerId: string, key: string, size: FileSize): Promise<FileHandle | null> {
    return open(this.pathOf(ownerId, key, size)).catch(nullIfMissing);
  }

  async removeTemporary(ownerId: string, untouchedSince: number): Promise<void> {
    for (const name of (await this.namesOf(ownerId)).filter((each) => TEMPORARY_NAME.test(each))) {
      const file = path.join(this.root, ownerId, name);
      const found = await stat(file).catch(nullIfMissing);
      if (found && found.mtimeMs < untouchedSince) await rm(file, { force: true });
    }
  }

  removeOwner(ownerId: string): Promise<void> {
    return rm(path.join(this.root, ownerId), { recursive: true, force: true, maxRetries: 3 });
  }

  async remove(ownerId: string, key: string): Promise<void> {
    for (const size of ["full", "thumbnail"] as const)
      await rm(this.pathOf(ownerId, key, size), { force: true });
  }
}
