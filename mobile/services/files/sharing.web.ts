// A browser downloads what a phone would share, and prints what it would turn into a PDF.

const KEEP_ADDRESS_MS = 60_000;

export function download(name: string, blob: Blob): void {
  const href = URL.createObjectURL(blob);
  Object.assign(document.createElement("a"), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), KEEP_ADDRESS_MS);
}

export const shareFile = async (name: string, type: string, bytes: Uint8Array): Promise<void> =>
  download(name, new Blob([bytes as BlobPart], { type }));

export const openPdf = (name: string, bytes: Uint8Array): Promise<void> =>
  shareFile(name, "application/pdf", bytes);

export async function shareAsPdf(_name: string, html: string): Promise<void> {
  document.getElementById("print")?.remove();
  const frame = Object.assign(document.createElement("iframe"), { id: "print", srcdoc: html, hidden: true });
  frame.setAttribute("sandbox", "allow-same-origin allow-modals");
  await new Promise((loaded) => document.body.appendChild(frame).addEventListener("load", loaded));
  frame.contentWindow?.print();
}
