// Every photo is encoded afresh, which turns HEIC into JPEG, sets it upright and drops its location.
import {
  PHOTO_EDGE,
  PHOTO_QUALITY,
  sizeWithin,
  THUMBNAIL_EDGE,
} from "@restoration/core/attachments/attachment";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { readUri } from "./readUri";

export async function shrinkPhoto(
  uri: string,
): Promise<{ bytes: Uint8Array; thumbnail: Uint8Array; width: number; height: number }> {
  // The picker's own figures can be zero, or those of the photo before it is turned.
  const original = await ImageManipulator.manipulate(uri).renderAsync();
  const encode = async (edge: number): Promise<Uint8Array> => {
    const size = sizeWithin(edge, original.width, original.height);
    const image = await ImageManipulator.manipulate(uri).resize(size).renderAsync();
    const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: PHOTO_QUALITY });
    image.release();
    return readUri(saved.uri);
  };
  try {
    const size = sizeWithin(PHOTO_EDGE, original.width, original.height);
    return { ...size, bytes: await encode(PHOTO_EDGE), thumbnail: await encode(THUMBNAIL_EDGE) };
  } finally {
    original.release();
  }
}
