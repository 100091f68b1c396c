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

export const PDF = Buffer.from("%PDF-1.4\n1 0 obj<</Type/Catalog>>endobj\ntrailer<</Root 1 0 R>>\n%%EOF\n");

export const pdfOfSize = (bytes) => Buffer.concat([PDF, Buffer.alloc(bytes - 2 * PDF.length, " "), PDF]);
