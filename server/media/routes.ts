import multipart from "@fastify/multipart";
import { FILE_BYTES_LIMIT, isPhoto } from "@restoration/core/attachments/attachment";
import { isPurged } from "@restoration/core/records/record";
import * as z from "zod";
import { verified } from "../accounts/sessions";
import type { Api } from "../http/api";
import { ApiError } from "../http/errors";
import type { Services } from "../services";
import { Ledger, OwnerGoneError } from "../sync/ledger";
import { findAttachment, noSuchFile } from "./access";
import { fileError, inspectUpload } from "./inspect";

const params = z.object({ id: z.uuid() });
const querystring = z.object({ size: z.enum(["full", "thumbnail"]).default("full") });
const uploadReply = z.object({ storageKey: z.string() });

export async function addMediaRoutes(api: Api, services: Services): Promise<void> {
  const { db, files } = services;
  const onRequest = verified(services);
  await api.register(multipart, {
    limits: { fileSize: FILE_BYTES_LIMIT, files: 1, fields: 0 },
    throwFileSizeLimit: false,
  });

  // A file is stored under its record's id, so sending it twice changes nothing.
  api.post(
    "/files/:id",
    { onRequest, schema: { params, response: { 200: uploadReply } } },
    async (request) => {
      const { id } = request.params;
      const { ownerId, attachment } = await findAttachment(db, request.user.id, id);
      if (![ownerId, attachment.authorId].includes(request.user.id)) throw noSuchFile();
      const part = await request.file();
      if (!part) throw new ApiError(400, "invalid", "The request holds no file.");
      const bytes = await part.toBuffer();
      if (attachment.storageKey) return { storageKey: attachment.storageKey };
      if (part.file.truncated) throw fileError("file_too_large");

      const thumbnail = await inspectUpload(attachment, bytes);
      if (thumbnail) await files.write(ownerId, id, "thumbnail", thumbnail);
      await files.write(ownerId, id, "full", bytes);
      const isKept = await Ledger.use(services, ownerId, async (ledger) => {
        await ledger.load([id]);
        const record = ledger.own(id);
        if (!record || isPurged(record)) return false;
        await ledger.edit(record, { storageKey: id });
        return true;
      }).catch(async (error: unknown) => {
        if (error instanceof OwnerGoneError) await files.removeOwner(ownerId);
        throw error;
      });
      if (isKept) return { storageKey: id };
      await files.remove(ownerId, id);
      throw noSuchFile();
    },
  );

  api.get(
    "/files/:id",
    { onRequest, schema: { params, querystring } },
    async ({ user, params, query }, reply) => {
      const { ownerId, attachment } = await findAttachment(db, user.id, params.id);
      if (!attachment.storageKey) throw noSuchFile();
      const file = await files
        .open(ownerId, attachment.id, isPhoto(attachment) ? query.size : "full")
        .catch((error: NodeJS.ErrnoException) =>
          Promise.reject(error.code === "ENOENT" ? noSuchFile() : error),
        );
      return reply
        .type(attachment.mediaType)
        .header("content-disposition", "attachment")
        .send(file.createReadStream());
    },
  );
}
