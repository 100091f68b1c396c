import { opOf } from "@restoration/core/testing/projects";
import { jpeg, PDF } from "../../server/testing/sampleFiles";

async function attach({ cabinet, client }, home, fields, bytes) {
  const op = opOf("attachment", home, { ...fields, authorId: client.id });
  await cabinet.add([{ id: op.id, bytes }], [op]);
  return op;
}

export const addPaper = (phone, home, bytes = PDF) =>
  attach(phone, home, { place: "title", mediaType: "application/pdf" }, bytes);

export const addPhoto = async (phone, home) =>
  attach(phone, home, { place: "album", mediaType: "image/jpeg" }, await jpeg(30, 20).toBuffer());

/** The ids of the live attachments whose bytes the server has. */
export const storedIds = async (client) =>
  (await client.live("attachment")).filter(({ fields }) => fields.storageKey).map(({ id }) => id);
