import { opOf } from "@restoration/core/testing/projects";
import { jpeg, PDF } from "../../server/testing/sampleFiles";

async function attach(phone, parent, fields, bytes) {
  const op = opOf("attachment", parent, { ...fields, authorId: phone.client.id });
  await phone.attach([{ id: op.id, bytes }], [op]);
  return op;
}

export const addPaper = (phone, parent, bytes = PDF) =>
  attach(phone, parent, { place: "title", mediaType: "application/pdf" }, bytes);

export const addPhoto = async (phone, parent) =>
  attach(phone, parent, { place: "album", mediaType: "image/jpeg" }, await jpeg(30, 20).toBuffer());

/** The ids of the live attachments whose bytes the server has. */
export const storedIds = async (client) =>
  (await client.live("attachment")).filter(({ fields }) => fields.storageKey).map(({ id }) => id);
