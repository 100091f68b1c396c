// Checks that an upload is what its record says, and makes a photo's thumbnail.
import { isPhoto, THUMBNAIL_EDGE, type Attachment } from "@restoration/core/attachments/attachment";
import { faultOf, isPdf, type FileFault } from "@restoration/core/attachments/fileCheck";
import sharp from "sharp";
import { ApiError } from "../http/errors";

const PIXEL_LIMIT = 50_000_000;

const FAULTS: Record<FileFault | "too_many_pixels", [status: number, message: string]> = {
  file_too_large: [413, "The file is larger than 25 MB."],
  too_many_pixels: [413, "The photo has more than 50 million pixels."],
  unsupported_file: [415, "The file is not the JPEG photo or the PDF that its record describes."],
  damaged_file: [422, "The file is damaged or was cut short."],
};

export const fileError = (fault: keyof typeof FAULTS): ApiError =>
  new ApiError(FAULTS[fault][0], fault, FAULTS[fault][1]);

// Phones send only JPEG, so no other decoder ever sees an upload.
sharp.block({ operation: ["VipsForeignLoad"] });
sharp.unblock({ operation: ["VipsForeignLoadJpeg"] });
sharp.cache(false);

/** Returns the thumbnail, or null for a PDF. */
export async function inspectUpload(attachment: Attachment, bytes: Buffer): Promise<Buffer | null> {
  const fault = faultOf(bytes);
  if (fault) throw fileError(fault);
  if (!isPhoto(attachment)) {
    if (!isPdf(bytes)) throw fileError("unsupported_file");
    return null;
  }
  const header = await (async () => sharp(bytes, { limitInputPixels: false }).metadata())().catch(() => null);
  if (!header) throw fileError("unsupported_file");
  if (header.width * header.height > PIXEL_LIMIT) throw fileError("too_many_pixels");
  return sharp(bytes)
    .rotate()
    .resize(THUMBNAIL_EDGE, THUMBNAIL_EDGE, { fit: "inside", withoutEnlargement: true })
    .jpeg({ quality: 80 })
    .toBuffer()
    .catch(() => Promise.reject(fileError("damaged_file")));
}
