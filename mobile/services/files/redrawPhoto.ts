// A copy of a stored photo for use outside the app: smaller, or turned as its owner turned it.
import { sizeWithin, type Attachment } from "@restoration/core/attachments/attachment";
import { ImageManipulator } from "expo-image-manipulator";
import { toJpeg } from "./saveImage";

export async function redrawPhoto(uri: string, photo: Attachment, edge: number): Promise<Uint8Array> {
  const context = ImageManipulator.manipulate(uri);
  try {
    if (photo.width && photo.height) context.resize(sizeWithin(edge, photo.width, photo.height));
    if (photo.rotation) context.rotate(photo.rotation);
    return await toJpeg(context);
  } finally {
    context.release();
  }
}
