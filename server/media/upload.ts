// Takes an upload in: to a temporary file as it arrives, and to its place once it has been checked and counted.
import type { MultipartFile } from "@fastify/multipart";
import type { Attachment } from "@restoration/core/attachments/attachment";
import { open, rm, stat } from "node:fs/promises";
import { pipeline } from "node:stream/promises";
import pLimit from "p-limit";
import { ApiError } from "../http/errors";
import type { Services } from "../services";
import { claimStorage } from "./allowance";
import { moveDurably } from "./durable";
import { fileError, inspectUpload } from "./inspect";
import { limitPerUser } from "./limitPerUser";

// A phone that loses its signal closes nothing, and must not keep its user's other uploads waiting.
const SILENCE_LIMIT_MS = 60_000;
const LARGE_FILE_BYTES = 4 * 1024 * 1024;

const receiving = limitPerUser(4);
// With one job each in the decoders' queues, users take turns.
const storing = limitPerUser(1);
// Each holds one of Node's four worker threads until the disk has all of it.
const flushingLarge = pLimit(1);

export interface Upload {
  senderId: string;
  ownerId: string;
  attachment: Attachment;
  content: MultipartFile["file"];
  /** The most that `content` can hold. */
  mostBytes: number;
}

const interrupted = (): ApiError =>
  new ApiError(408, "upload_interrupted", "The upload stopped before its end.");

async function receive(content: Upload["content"], temporary: string): Promise<void> {
  const file = await open(temporary, "wx");
  const silence = setTimeout(() => content.destroy(), SILENCE_LIMIT_MS);
  content.on("data", () => silence.refresh());
  await pipeline(content, file.createWriteStream())
    .catch((error: Error) => Promise.reject("syscall" in error ? error : interrupted()))
    .finally(() => clearTimeout(silence));
  if (content.truncated) throw fileError("file_too_large");
}

async function store(services: Services, { ownerId, attachment }: Upload, temporary: string): Promise<void> {
  const { files } = services;
  const { id } = attachment;
  // A retry may have overtaken its first try.
  if (files.has(ownerId, id, "full")) return;
  const { size } = await stat(temporary);
  const thumbnail = await inspectUpload(attachment, temporary, size);
  await claimStorage(services, ownerId, id, size + (thumbnail?.length ?? 0));
  if (thumbnail) await files.write(ownerId, id, "thumbnail", thumbnail);
  const move = (): Promise<void> => moveDurably(temporary, files.pathOf(ownerId, id, "full"));
  await (size > LARGE_FILE_BYTES ? flushingLarge(move) : move());
}

export function takeUpload(services: Services, upload: Upload): Promise<void> {
  const { senderId, ownerId, attachment, content, mostBytes } = upload;
  return receiving(senderId, async () => {
    const temporary = await services.files.temporaryPathFor(ownerId, attachment.id);
    try {
      await services.diskReserve.withRoomFor(mostBytes, () => receive(content, temporary));
      await storing(senderId, () => store(services, upload, temporary));
    } finally {
      await rm(temporary, { force: true });
    }
  });
}
