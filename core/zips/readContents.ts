// The records in a zip, brought to today's format and checked as the server will check them.
import * as z from "zod";
import { preferencesKind } from "../accounts/preferences";
import { memberKind, OUTSIDE_FACTS } from "../projects/sharing";
import { itemsOf, shapeProblem } from "../records/kind";
import { kindNamed } from "../records/kinds";
import { isSameValue } from "../records/ops";
import { address, type StoredRecord } from "../records/record";
import { isWellPlaced } from "../sync/access";
import { SYNC_FORMAT } from "../sync/contract";
import { nextStamp, stamp } from "../sync/stamp";
import {
  JSON_FOLDER,
  manifest,
  MANIFEST_PATH,
  MISSING_FILES_PATH,
  NOT_SYNCED_PATH,
  REFUSED_FOLDER,
  ZipError,
  type Manifest,
} from "./format";
import { pathKeyOf, type ZipEntry } from "./listing";
import { formerOwnerIds, upgradeZipRecords } from "./upgradeZip";

export interface ZipContents {
  /** Those of the exporter's own account that an owner can write. */
  records: StoredRecord[];
  /** By attachment. One that could not be had for the export has none. */
  files: Map<string, ZipEntry>;
  ownerIds: string[];
  /** What is in the zip and cannot be imported. */
  extras: { sharedProjects: number; contributors: number; hasRefusedWork: boolean };
  mayBeIncomplete: boolean;
}

type ReadText = (path: string) => Promise<string>;

const table = z.array(
  z.looseObject({
    ...address.omit({ kind: true }).shape,
    created: stamp.optional(),
    file: z.string().optional(),
  }),
);

function parsed<T>(schema: z.ZodType<T>, text: string): T {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    throw new ZipError("zip_damaged");
  }
}

function manifestFrom(text: string): Manifest {
  if (parsed(manifest.pick({ format: true }), text).format > SYNC_FORMAT) throw new ZipError("zip_newer");
  return parsed(manifest, text);
}

async function readTables(
  paths: string[],
  readText: ReadText,
): Promise<{ records: StoredRecord[]; filePaths: Map<string, string> }> {
  const records: StoredRecord[] = [];
  const filePaths = new Map<string, string>();
  // Older zips have no stamps, and list their records in the order in which they were made.
  let standIn = "";
  for (const path of paths) {
    const [, kind] = new RegExp(`^${JSON_FOLDER}(\\w+)\\.json$`).exec(path) ?? [];
    if (!kind || kind === OUTSIDE_FACTS) continue;
    for (const { id, assetId, projectId, created, file, ...fields } of parsed(table, await readText(path))) {
      standIn = nextStamp(standIn, 1, "zip");
      records.push({ id, kind, assetId, projectId, fields, created: created ?? standIn, stamps: {} });
      if (file) filePaths.set(id, pathKeyOf(file));
    }
  }
  return { records, filePaths };
}

/** As it would be stored: without its defaults, or what only its server knew. */
function checked(record: StoredRecord): StoredRecord {
  const kind = kindNamed(record.kind);
  if (!kind) throw new ZipError("zip_newer");
  const written = Object.entries(record.fields).filter(
    ([field, value]) => !kind.serverFields?.includes(field) && !isSameValue(value, kind.defaults[field]),
  );
  const fields = Object.fromEntries(written);
  const problem = shapeProblem(kind, fields, true);
  if (problem?.code === "unknown_field") throw new ZipError("zip_newer");
  const userId = kind === preferencesKind ? record.id.replace(/:.*/, "") : "";
  if (problem || !isWellPlaced({ userId, contributesTo: null }, kind, record))
    throw new ZipError("zip_damaged");
  return { ...record, fields };
}

function filesAmong(
  entries: Map<string, ZipEntry>,
  filePaths: Map<string, string>,
  missingText: string,
): Map<string, ZipEntry> {
  const knownMissing = new Set(missingText.split(/\r?\n/).map(pathKeyOf));
  const files = new Map<string, ZipEntry>();
  for (const [id, path] of filePaths) {
    const entry = entries.get(path);
    if (entry && !/\.(jpg|pdf)$/.test(path)) throw new ZipError("zip_damaged");
    if (entry) files.set(id, { ...entry, path });
    else if (!knownMissing.has(path)) throw new ZipError("zip_incomplete");
  }
  return files;
}

export async function readContents(entries: Map<string, ZipEntry>, readText: ReadText): Promise<ZipContents> {
  const paths = [...entries.keys()];
  const about = entries.has(MANIFEST_PATH) ? manifestFrom(await readText(MANIFEST_PATH)) : null;
  const tables = await readTables(paths, readText);
  const ids = new Set(tables.records.map(({ id }) => id));
  if (ids.size < tables.records.length) throw new ZipError("zip_damaged");

  // A project that was shared with the exporter comes without its asset, which is someone else's.
  const isOwn = ({ assetId }: StoredRecord): boolean => !assetId || ids.has(assetId);
  const own = tables.records.filter(isOwn);
  const records = (about ? own : upgradeZipRecords(own)).map(checked);
  const missingText = entries.has(MISSING_FILES_PATH) ? await readText(MISSING_FILES_PATH) : "";
  return {
    records: records.filter(({ kind }) => !kindNamed(kind)?.serverOnly),
    files: filesAmong(entries, tables.filePaths, missingText),
    ownerIds: about ? [about.ownerId ?? []].flat() : formerOwnerIds(records),
    extras: {
      sharedProjects: tables.records.filter((record) => record.kind === "project" && !isOwn(record)).length,
      contributors: itemsOf(memberKind, records).filter(({ state }) => state !== "removed").length,
      hasRefusedWork: paths.some((path) => path.startsWith(REFUSED_FOLDER)),
    },
    mayBeIncomplete: entries.has(NOT_SYNCED_PATH),
  };
}
