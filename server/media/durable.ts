// Writes that a power cut does not undo.
import { copyFile, mkdir, open, rename } from "node:fs/promises";
import path from "node:path";
import writeFileAtomic from "write-file-atomic";

/** Waits until a file, or a folder's list of names, is on the disk. */
export async function flush(target: string): Promise<void> {
  // Windows cannot open a folder, and does not need to.
  if (process.platform === "win32") return;
  const handle = await open(target);
  await handle.sync().finally(() => handle.close());
}

export async function makeFolder(folder: string): Promise<void> {
  if (await mkdir(folder, { recursive: true, mode: 0o700 })) await flush(path.dirname(folder));
}

async function inFolder(file: string, write: () => Promise<void>): Promise<void> {
  await makeFolder(path.dirname(file));
  await write();
  await flush(path.dirname(file));
}

/** The file appears whole or not at all, also to another process. */
export const writeDurably = (file: string, content: Buffer | string): Promise<void> =>
  inFolder(file, () => writeFileAtomic(file, content));

export const copyDurably = (from: string, to: string): Promise<void> =>
  inFolder(to, () => copyFile(from, to).then(() => flush(to)));

export const moveDurably = (from: string, to: string): Promise<void> =>
  inFolder(to, () => flush(from).then(() => rename(from, to)));
