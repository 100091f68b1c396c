// Checks that an upload is what its record says, and makes a photo's thumbnail.
import {
  isPhoto,
  PHOTO_EDGE,
  THUMBNAIL_EDGE,
  type Attachment,
} from "@restoration/core/attachments/attachment";
import {
  faultOf,
  isPdf,
  PDF_HEAD_BYTES,
  PDF_TAIL_BYTES,
  type FileFault,
} from "@restoration/core/attachments/fileCheck";
import { createReadStream } from "node:fs";
import { buffer } from "node:stream/consumers";
import pLimit from "p-limit";
import sharp from "sharp";
import { ApiError } from "../http/errors";

const PIXEL_LIMIT = 50_000_000;
// A progressive JPEG cannot be decoded a strip at a time, and takes up to 8 bytes of memory for each pixel.
const PROGRESSIVE_PIXEL_LIMIT = 25_000_000;

const FAULTS: Record<FileFault | "too_many_pixels", [status: number, message: string]> = {
  file_too_large: [413, "The file is larger than 25 MB."],
  too_many_pixels: [413, "The photo has more than 50 million pixels, or 25 million if it is progressive."],
  unsupported_file: [415, "The file is not the JPEG photo or the PDF that its record describes."],
  damaged_file: [422, "The file is damaged or was cut short."],
};

export const fileError = (fault: keyof typeof FAULTS): ApiError =>
  new ApiError(FAULTS[fault][0], fault, FAULTS[fault][1]);

// Phones send only JPEG, so no other decoder ever sees an upload.
sharp.block({ operation: ["VipsForeignLoad"] });
sharp.unblock({ operation: ["VipsForeignLoadJpeg"] });
sharp.cache(false);

// Large photos are decoded one at a time, which bounds memory, and apart from the app's own, which then never wait
// for them. Together they leave one of Node's four worker threads free for files and passwords.
const decodingLarge = pLimit(1);
const decodingUsual = pLimit(2);

export async function thumbnailOf(file: string): Promise<Buffer> {
  const { width, height, isProgressive } = await sharp(file, { limitInputPixels: false })
    .metadata()
    .catch(() => Promise.reject(fileError("unsupported_file")));
  if (width * height > (isProgressive ? PROGRESSIVE_PIXEL_LIMIT : PIXEL_LIMIT))
    throw fileError("too_many_pixels");
  const inTurn = width * height > PHOTO_EDGE ** 2 ? decodingLarge : decodingUsual;
  return inTurn(() =>
    sharp(file)
      .rotate()
      .resize(THUMBNAIL_EDGE, THUMBNAIL_EDGE, { fit: "inside", withoutEnlargement: true })
      .jpeg({ quality: 80 })
      .toBuffer()
      .catch(() => Promise.reject(fileError("damaged_file"))),
  );
}

/** Only its two ends are read, since that is where the marks are. */
async function checkPdf(file: string, bytes: number): Promise<void> {
  const head = await buffer(createReadStream(file, { end: PDF_HEAD_BYTES }));
  if (!isPdf(head)) throw fileError("unsupported_file");
  const tail = await buffer(createReadStream(file, { start: Math.max(head.length, bytes - PDF_TAIL_BYTES) }));
  const fault = faultOf(Buffer.concat([head, tail]));
  if (fault) throw fileError(fault);
}

/** Returns the thumbnail, or null for a PDF. */
export async function inspectUpload(
  attachment: Attachment,
  file: string,
  bytes: number,
): Promise<Buffer | null> {
  if (isPhoto(attachment)) return thumbnailOf(file);
  await checkPdf(file, bytes);
  return null;
}
