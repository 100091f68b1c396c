// JPEG has no transparency, and Android makes it black. On a phone the manipulator cannot draw a background.
import { PHOTO_QUALITY } from "@restoration/core/attachments/attachment";
import { SaveFormat, type ImageManipulatorContext } from "expo-image-manipulator";
import { Images } from "react-native-nitro-image";
import { removeCachedFile } from "./cache";
import { saveImage } from "./saveImage";

const WHITE = { r: 1, g: 1, b: 1 };

export async function toJpegOnWhite(
  context: ImageManipulatorContext,
  { width, height }: { width: number; height: number },
): Promise<Uint8Array> {
  const { uri } = await saveImage(context, SaveFormat.PNG);
  const picture = await Images.loadFromFileAsync(uri).finally(() => removeCachedFile(uri));
  // Without an alpha channel, Android keeps only 16 bits of colour.
  const page = await Images.createBlankImageAsync(width, height, true, WHITE);
  const flat = await page.renderIntoAsync(picture, 0, 0, width, height);
  const { buffer } = await flat.toEncodedImageDataAsync("jpg", PHOTO_QUALITY * 100);
  for (const image of [picture, page, flat]) image.dispose();
  return new Uint8Array(buffer);
}
