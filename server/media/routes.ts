import multipart from "@fastify/multipart";
import { FILE_BYTES_LIMIT, isPhoto } from "@restoration/core/attachments/attachment";
import { finished } from "node:stream/promises";
import * as z from "zod";
import { verified } from "../accounts/sessions";
import type { Api } from "../http/api";
import { ApiError } from "../http/errors";
import type { Services } from "../services";
import { OwnerGoneError } from "../sync/ownerTransaction";
import { findAttachment, noSuchFile } from "./access";
import { reconcileFiles } from "./reconcile";
import { takeUpload } from "./upload";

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
      const mostBytes = Math.min(Number(request.headers["content-length"] ?? Infinity), FILE_BYTES_LIMIT);
      const upload = { senderId: request.user.id, ownerId, attachment, content: part.file, mostBytes };
      try {
        if (!files.has(ownerId, id, "full")) await takeUpload(services, upload);
        const [storageKey] = await reconcileFiles(services, ownerId, [id]);
        if (!storageKey) throw noSuchFile();
        return { storageKey };
      } catch (error) {
        if (error instanceof OwnerGoneError) await files.removeOwner(ownerId);
        throw error;
      } finally {
        // A proxy that is answered while it is still sending may report a broken connection instead.
        await finished(part.file.resume()).catch(() => undefined);
      }
    },
  );

  api.get(
    "/files/:id",
    { onRequest, schema: { params, querystring } },
    async ({ user, params, query }, reply) => {
      const { ownerId, attachment } = await findAttachment(db, user.id, params.id);
      const { id, storageKey } = attachment;
      const size = isPhoto(attachment) ? query.size : "full";
      if (files.has(ownerId, id, size) !== !!storageKey) await reconcileFiles(services, ownerId, [id]);
      const file = await files.open(ownerId, id, size);
      if (!file) throw noSuchFile();
      return reply
        .type(attachment.mediaType)
        .header("content-disposition", "attachment")
        .send(file.createReadStream());
    },
  );
}
