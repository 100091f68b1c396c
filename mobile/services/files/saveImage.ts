import { PHOTO_QUALITY } from "@restoration/core/attachments/attachment";
import { SaveFormat, type ImageManipulatorContext, type ImageResult } from "expo-image-manipulator";
import { readCachedFile, removeCachedFile } from "./cache";

/** Writes the context's image into the cache. */
export async function saveImage(context: ImageManipulatorContext, format: SaveFormat): Promise<ImageResult> {
  const image = await context.renderAsync();
  return image.saveAsync({ format, compress: PHOTO_QUALITY }).finally(() => image.release());
}

export async function toJpeg(context: ImageManipulatorContext): Promise<Uint8Array> {
  const { uri } = await saveImage(context, SaveFormat.JPEG);
  return readCachedFile(uri).finally(() => removeCachedFile(uri));
}
