// A phone's exports, packs and imports, through the browser's zip library. Tests read them with another.
import { planImport } from "@restoration/core/zips/importPlan";
import { unzipSync } from "fflate";
import { commit } from "../data/commit";
import { exportEverything } from "../data/zips/exportEverything";
import { readImportingAccount } from "../data/zips/importingAccount";
import { importZip } from "../data/zips/importZip";
import { makePack } from "../data/zips/makePack";
import { readZips } from "../data/zips/readZips";
import { openZip, startZip } from "../services/zip/zips.web";

const ignore = () => undefined;

async function madeBy({ attachmentFiles }, make) {
  let blob;
  const start = () => startZip("made.zip", (_name, made) => (blob = made));
  const result = await make({ attachmentFiles, start, pagesOf: () => [], onProgress: ignore });
  const bytes = new Uint8Array(await blob.arrayBuffer());
  return { ...result, bytes, zip: unzipSync(bytes) };
}

/** Its `bytes`, and the `zip` unpacked. */
export async function exportOf(phone, sync = async () => undefined) {
  const { db, client } = phone;
  await db.transact(({ syncState }) => ({ syncState: { ...syncState, isInitialSyncDone: true } }));
  const words = { notSynced: "Not synced", refusedWork: ({ refusal }) => refusal.code };
  return madeBy(phone, (request) => exportEverything({ ...request, db, sync, words, email: client.email }));
}

export const packOf = (phone, disclosed) =>
  madeBy(phone, async (request) => ({ missing: await makePack(disclosed, "2027-01-06", request) }));

/** Answers the plan that it carried out. With `mostCommits`, it is cut off after so many. */
export async function importInto(phone, parts, { mostCommits = Infinity, ...choices } = {}) {
  const { db, files, attachmentFiles } = phone;
  const sources = [parts].flat().map((bytes) => ({ file: new Blob([bytes]) }));
  const zip = await readZips(sources, openZip, ignore);
  const plan = planImport(zip.contents, await readImportingAccount(db, files), {
    ...{ skippedAssetIds: [], bringsBackPurged: false, unknownName: "Unknown" },
    ...choices,
  });
  let commits = 0;
  const write = (rule, { files: added }) => {
    if (++commits > mostCommits) throw new Error("Cut off");
    return attachmentFiles.add(added, () => commit(db, rule(), { uploadIds: added.map(({ id }) => id) }));
  };
  await importZip(write, zip, plan.steps, ignore);
  return { ...plan, contents: zip.contents };
}
