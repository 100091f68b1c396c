import type { ImageManipulatorContext } from "expo-image-manipulator";
import { toJpeg } from "./saveImage";

export const toJpegOnWhite = (
  context: ImageManipulatorContext,
  size: { width: number; height: number },
): Promise<Uint8Array> => toJpeg(context.extent({ ...size, backgroundColor: "white" }));
