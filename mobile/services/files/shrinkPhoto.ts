// Every photo is encoded afresh, which turns HEIC into JPEG, sets it upright and drops its location.
import { PHOTO_EDGE, sizeWithin, THUMBNAIL_EDGE } from "@restoration/core/attachments/attachment";
import { ImageManipulator, type ImageManipulatorContext } from "expo-image-manipulator";
import { toJpeg } from "./saveImage";
import { toJpegOnWhite } from "./toJpegOnWhite";

type Size = { width: number; height: number };

/** The picker's own figures can be zero, or those of the photo before it is turned. */
async function measure(context: ImageManipulatorContext): Promise<Size> {
  const image = await context.renderAsync();
  const { width, height } = image;
  image.release();
  return { width, height };
}

export async function shrinkPhoto(
  uri: string,
  mayBeTransparent: boolean,
): Promise<Size & { bytes: Uint8Array; thumbnail: Uint8Array }> {
  // A context decodes the photo and holds it, at 48 MB for 12 megapixels, so one serves both sizes in turn.
  const context = ImageManipulator.manipulate(uri);
  const encode = (size: Size): Promise<Uint8Array> =>
    mayBeTransparent ? toJpegOnWhite(context.resize(size), size) : toJpeg(context.resize(size));
  try {
    const { width, height } = await measure(context);
    const size = sizeWithin(PHOTO_EDGE, width, height);
    const bytes = await encode(size);
    const thumbnail = await encode(sizeWithin(THUMBNAIL_EDGE, width, height));
    return { ...size, bytes, thumbnail };
  } finally {
    context.release();
  }
}
