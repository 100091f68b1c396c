// Writes what a zip adds to the account, a few files at a time. If it is cut off, the next import goes on from there.
import { chunksWithin } from "@restoration/core/records/chunks";
import type { Op } from "@restoration/core/records/ops";
import type { ImportStep } from "@restoration/core/zips/importSteps";
import type { OnProgress } from "../../services/zip/zipTypes";
import type { NewFile } from "../files/attachmentFiles";
import type { Commit } from "../workspace";
import type { CheckedZip } from "./readZips";

const BYTES_PER_COMMIT = 8 * 1024 * 1024;
/** A record takes about as long to store as this much of a file. */
const BYTES_PER_RECORD = 8 * 1024;
/** Small enough for a slow link, and for the most ops that a change may have. */
const CHARACTERS_PER_CHANGE = 100_000;

const weightOf = ({ file }: ImportStep): number => BYTES_PER_RECORD + (file?.size ?? 0);
const lengthOf = (op: Op): number => JSON.stringify(op).length;

export async function importZip(
  commit: Commit,
  zip: CheckedZip,
  steps: ImportStep[],
  onProgress: OnProgress,
): Promise<void> {
  const batches = chunksWithin(steps, BYTES_PER_COMMIT, weightOf);
  for (const [done, batch] of batches.entries()) {
    onProgress(done / batches.length);
    const files: NewFile[] = [];
    for (const { target, file } of batch)
      if (file) files.push({ id: target.id, bytes: await zip.read(file.path) });
    const ops = batch.flatMap(({ op }) => op ?? []);
    await commit(() => chunksWithin(ops, CHARACTERS_PER_CHANGE, lengthOf), { files });
  }
}
