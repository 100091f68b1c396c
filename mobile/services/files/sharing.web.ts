// A browser downloads what a phone would share, and prints what it would turn into a PDF.
import type { ByteSink } from "@restoration/core/exporting/zipWriter";

const KEEP_ADDRESS_MS = 60_000;

function download(name: string, blob: Blob): void {
  const href = URL.createObjectURL(blob);
  Object.assign(document.createElement("a"), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), KEEP_ADDRESS_MS);
}

export async function startSharedFile(name: string, type: string): Promise<ByteSink> {
  // The browser keeps blobs outside the page's memory, and on disk when they are large.
  const parts: Blob[] = [];
  return {
    write: async (bytes) => void parts.push(new Blob([bytes as BlobPart])),
    finish: async () => download(name, new Blob(parts, { type })),
  };
}

export const openPdf = async (name: string, bytes: Uint8Array): Promise<void> =>
  download(name, new Blob([bytes as BlobPart], { type: "application/pdf" }));

export async function shareAsPdf(_name: string, html: string): Promise<void> {
  document.getElementById("print")?.remove();
  const frame = Object.assign(document.createElement("iframe"), { id: "print", srcdoc: html, hidden: true });
  frame.setAttribute("sandbox", "allow-same-origin allow-modals");
  await new Promise((loaded) => document.body.appendChild(frame).addEventListener("load", loaded));
  frame.contentWindow?.print();
}
