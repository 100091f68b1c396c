import sharp from "sharp";

export const jpeg = (width = 1200, height = 800) =>
  sharp({
    create: {
      width,
      height,
      channels: 3,
      background: "#357",
      noise: { type: "gaussian", mean: 120, sigma: 12 },
    },
  }).jpeg();

/** A black square in the middle of a transparent PNG. */
export const drawing = () =>
  sharp({ create: { width: 40, height: 40, channels: 4, background: "black" } })
    .extend({ top: 30, bottom: 30, left: 30, right: 30, background: { r: 0, g: 0, b: 0, alpha: 0 } })
    .png()
    .toBuffer();

/** How light a `drawing` is at its corner and in its middle, from 0 to 1. */
export async function lightnessOfDrawing(bytes) {
  const pixels = await sharp(Buffer.from(bytes)).greyscale().raw().toBuffer();
  return [0, 50 * 100 + 50].map((at) => Math.round(pixels[at] / 25.5) / 10);
}

export const PDF = Buffer.from("%PDF-1.4\n1 0 obj<</Type/Catalog>>endobj\ntrailer<</Root 1 0 R>>\n%%EOF\n");

export const pdfOfSize = (bytes) => Buffer.concat([PDF, Buffer.alloc(bytes - 2 * PDF.length, " "), PDF]);
