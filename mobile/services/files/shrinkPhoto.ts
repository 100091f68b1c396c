// Every photo is encoded afresh, which turns HEIC into JPEG, sets it upright and drops its location.
import {
  PHOTO_EDGE,
  PHOTO_QUALITY,
  sizeWithin,
  THUMBNAIL_EDGE,
} from "@restoration/core/attachments/attachment";
import { ImageManipulator, SaveFormat, type ImageManipulatorContext } from "expo-image-manipulator";
import { readCachedFile, removeCachedFile } from "./cache";

type Size = { width: number; height: number };

/** The picker's own figures can be zero, or those of the photo before it is turned. */
async function measure(context: ImageManipulatorContext): Promise<Size> {
  const image = await context.renderAsync();
  const { width, height } = image;
  image.release();
  return { width, height };
}

async function encode(context: ImageManipulatorContext, size: Size): Promise<Uint8Array> {
  const image = await context.resize(size).renderAsync();
  const { uri } = await image
    .saveAsync({ format: SaveFormat.JPEG, compress: PHOTO_QUALITY })
    .finally(() => image.release());
  return readCachedFile(uri).finally(() => removeCachedFile(uri));
}

export async function shrinkPhoto(uri: string): Promise<Size & { bytes: Uint8Array; thumbnail: Uint8Array }> {
  // A context decodes the photo and holds it, at 48 MB for 12 megapixels, so one serves both sizes in turn.
  const context = ImageManipulator.manipulate(uri);
  try {
    const { width, height } = await measure(context);
    const size = sizeWithin(PHOTO_EDGE, width, height);
    const bytes = await encode(context, size);
    const thumbnail = await encode(context, sizeWithin(THUMBNAIL_EDGE, width, height));
    return { ...size, bytes, thumbnail };
  } finally {
    context.release();
  }
}
