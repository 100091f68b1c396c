// What a user can find on a phone, read with the queries of the app's screens.
import { readAlbum } from "../../data/queries/albums";
import { readAssets } from "../../data/queries/assets";
import { readRecentlyDeleted } from "../../data/queries/deleted";
import { readLostWords } from "../../data/queries/lostTexts";
import { readProjectCards } from "../../data/queries/projects";
import { readRefusedGroups } from "../../data/queries/refused";
import { markersIn } from "./workLog";

export const recentlyDeletedOn = ({ sql, client }) => readRecentlyDeleted(sql, client.id);
export const lostWordsOn = ({ sql, client }) => readLostWords(sql, client.id);
export const refusedOn = ({ sql, db }) => readRefusedGroups(sql, db);

/** Every item that can be reached from the Collection, Projects and Vendors. */
export async function liveItemsOn(phone) {
  const items = [...phone.db.state.getState().account.vendors];
  for (const { id } of await readAssets(phone.sql)) {
    const { asset, entries, attachments } = await phone.details(id);
    items.push(asset, ...entries, ...attachments);
  }
  for (const { id } of await readProjectCards(phone.sql, null)) {
    const { project, tasks, notes, parts } = await phone.project(id);
    const album = await readAlbum(phone.sql, project.record);
    items.push(project, ...tasks, ...notes, ...parts, ...album.map(({ photo }) => photo));
  }
  return items;
}

export const openFile = ({ attachmentFiles }, file) =>
  attachmentFiles.read(file, "full").catch((error) => (error.status === 404 ? null : Promise.reject(error)));

/** A file counts only if it opens, with the bytes that it was given. */
async function markersOfItems(phone, items, log) {
  const found = markersIn(items).filter(log.isText);
  for (const file of items.filter(({ mediaType }) => mediaType)) {
    if (log.isIntact(file.name, await openFile(phone, file))) found.push(file.name);
  }
  return found;
}

export const liveMarkersOn = async (phone, log) => markersOfItems(phone, await liveItemsOn(phone), log);

export async function notSavedMarkersOn(phone, log) {
  const ops = (await refusedOn(phone)).flatMap((group) => group.ops);
  const items = ops.map(({ id, fields }) => ({ id, ...fields }));
  const lostWords = (await lostWordsOn(phone)).map(({ text }) => text);
  return [...(await markersOfItems(phone, items, log)), ...markersIn(lostWords)];
}
