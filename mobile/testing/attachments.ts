import { opOf } from "@restoration/core/testing/projects";
import { jpeg, PDF } from "../../server/testing/sampleFiles";

async function attach(phone, home, fields, bytes) {
  const op = opOf("attachment", home, { ...fields, authorId: phone.client.id });
  await phone.attach([{ id: op.id, bytes }], [op]);
  return op;
}

export const addPaper = (phone, home, bytes = PDF) =>
  attach(phone, home, { place: "title", mediaType: "application/pdf" }, bytes);

export const addPhoto = async (phone, home) =>
  attach(phone, home, { place: "album", mediaType: "image/jpeg" }, await jpeg(30, 20).toBuffer());

/** The ids of the live attachments whose bytes the server has. */
export const storedIds = async (client) =>
  (await client.live("attachment")).filter(({ fields }) => fields.storageKey).map(({ id }) => id);
