// The one way to write: it stores changes, shows them at once, and gives the way to take them back.
import type { AssetDetails } from "@restoration/core/assets/assetDetails";
import { kindNamed } from "@restoration/core/records/kinds";
import { undoOf, type Op } from "@restoration/core/records/ops";
import type { StoredRecord } from "@restoration/core/records/record";
import { idsCreatedBy } from "@restoration/core/sync/dependencies";
import { restoreRecord } from "./deletions";
import { queueUploads } from "./files/uploadQueue";
import { enqueue } from "./database/changes";
import type { LocalDatabase } from "./database/localDatabase";

export interface CommitOptions {
  /** The attachments among the changes whose bytes are on the phone. */
  uploadIds?: string[];
  /** With this, many changes are stored a few at a time, so that progress can be drawn. */
  onProgress?: (share: number) => void;
}

export interface Committed {
  undo: () => Promise<void>;
  createdIds: string[];
  /** Each asset that changed, as it now is. Null if it is gone. */
  assets: Map<string, AssetDetails | null>;
}

// Hermes checks this many new assets within 50 ms. Each batch also goes through the whole outbox, which limits their number.
const LEAST_BATCH = 40;
const MOST_BATCHES = 50;

async function undo(db: LocalDatabase, changes: Op[][], before: Map<string, StoredRecord>): Promise<void> {
  const isDeletion = ({ op }: Op): boolean => op === "delete";
  const opposite = (op: Op): Op[] =>
    undoOf([op], { ...kindNamed(op.kind)?.defaults, ...before.get(op.id)?.fields });
  for (const deletion of changes.flat().filter(isDeletion)) await restoreRecord(db, deletion);
  await enqueue(
    db,
    changes.map((ops) => ops.filter((op) => !isDeletion(op)).flatMap(opposite)),
  );
}

export async function commit(
  db: LocalDatabase,
  changes: Op[][],
  options: CommitOptions = {},
): Promise<Committed> {
  const { uploadIds = [], onProgress } = options;
  const batchSize = onProgress
    ? Math.max(LEAST_BATCH, Math.ceil(changes.length / MOST_BATCHES))
    : changes.length;
  const assets: Committed["assets"] = new Map();
  const before = new Map<string, StoredRecord>();
  for (let done = 0; done < changes.length; done += batchSize) {
    onProgress?.(done / changes.length);
    const batch = changes.slice(done, done + batchSize);
    const { changed, edited } = await enqueue(db, batch, (sql) => queueUploads(sql, uploadIds));
    for (const [id, asset] of changed.assets) assets.set(id, asset);
    for (const [id, record] of edited) before.set(id, before.get(id) ?? record);
  }
  return { assets, createdIds: idsCreatedBy(changes.flat()), undo: () => undo(db, changes, before) };
}
