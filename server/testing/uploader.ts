// An account with one asset, for tests of the server's files.
import { assetOps } from "@restoration/core/testing/builders";
import { opOf } from "@restoration/core/testing/projects";
import { existsSync, readdirSync } from "node:fs";
import path from "node:path";
import { Client } from "./client";

export async function newUploader(server, plan?) {
  const client = await Client.verified(server, plan);
  const [asset] = assetOps();
  await client.seed([[asset]]);
  const folder = path.join(server.dataDir, "files", client.id);

  async function addRecord(fields = {}, parent = asset) {
    const paper = { place: "title", mediaType: "application/pdf", authorId: client.id };
    const record = opOf("attachment", parent, { ...paper, ...fields });
    await client.seed([[record]]);
    return record;
  }

  return {
    client,
    asset,
    folder,
    addRecord,
    /** Answers the record, its id, and the server's reply to the upload. */
    async add(bytes, fields?, parent?) {
      const record = await addRecord(fields, parent);
      return { record, id: record.id, ...(await client.upload(record.id, bytes)) };
    },
    onDisk: () => (existsSync(folder) ? readdirSync(folder).sort() : []),
    keyOf: async (id) =>
      (await client.pullAll()).find((record) => record.id === id).fields.storageKey ?? null,
    async download(id, size = "full") {
      const response = await client.request(`/files/${id}?size=${size}`);
      return response.ok ? Buffer.from(await response.arrayBuffer()) : response.status;
    },
  };
}
