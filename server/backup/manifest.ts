// A backup is a folder: the database, the files, and a list of their checksums that is written last.
import { createHash } from "node:crypto";
import { createReadStream } from "node:fs";
import { readFile } from "node:fs/promises";
import path from "node:path";
import { pipeline } from "node:stream/promises";
import * as z from "zod";
import { OperatorError } from "../settings";

export const MANIFEST_NAME = "backup.json";

const manifest = z.object({
  format: z.literal(1),
  takenAt: z.string(),
  /** SHA-256 by path, with forward slashes on any system. */
  checksums: z.record(
    z.string().regex(/^(tracker\.sqlite|files\/[\w-]+\/[\w-]+(\.thumbnail)?)$/),
    z.string(),
  ),
});
export type Manifest = z.infer<typeof manifest>;

export async function checksumOf(file: string): Promise<string> {
  const hash = createHash("sha256");
  await pipeline(createReadStream(file), hash);
  return hash.digest("hex");
}

export async function readManifest(folder: string): Promise<Manifest> {
  try {
    return manifest.parse(JSON.parse(await readFile(path.join(folder, MANIFEST_NAME), "utf8")));
  } catch {
    throw new OperatorError(
      `${folder} is not a finished backup: its ${MANIFEST_NAME} is missing or unreadable.`,
    );
  }
}
