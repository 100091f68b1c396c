// Hands files to other apps.
import { Directory, File, Paths } from "expo-file-system";
import { startActivityAsync } from "expo-intent-launcher";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";
import { PAPER_SIZE } from "../../utils/locale";
import { OUTGOING_FOLDER } from "./cache";

const GRANT_READ_PERMISSION = 1;
const PAGE_MARGIN = 45;

/** Android reads a file's address with java.net.URI, which throws on these four, and the library leaves them unescaped. */
const withoutUriSigns = (name: string): string =>
  name.replaceAll("[", "(").replaceAll("]", ")").replace(/[|^]/g, "_");

/** Only the latest shared file is kept, since it may hold the whole collection. */
export function outgoing(name: string): File {
  const folder = new Directory(Paths.cache, OUTGOING_FOLDER);
  if (folder.exists) folder.delete();
  folder.create();
  return new File(folder, withoutUriSigns(name));
}

export async function shareFile(name: string, mimeType: string, bytes: Uint8Array): Promise<void> {
  const file = outgoing(name);
  file.write(bytes);
  await shareAsync(file.uri, { mimeType });
}

/** Android shows a PDF in its viewer. On iOS the share sheet is the way to one. */
export async function openPdf(name: string, bytes: Uint8Array): Promise<void> {
  const file = outgoing(name);
  file.write(bytes);
  const share = (): Promise<void> =>
    shareAsync(file.uri, { mimeType: "application/pdf", UTI: "com.adobe.pdf" });
  if (Platform.OS !== "android") return share();
  const view = { data: file.contentUri, type: "application/pdf", flags: GRANT_READ_PERMISSION };
  await startActivityAsync("android.intent.action.VIEW", view).catch(share);
}

export async function shareAsPdf(name: string, html: string): Promise<void> {
  // iOS takes its margins from here, and Android from the page's style.
  const margins = { top: PAGE_MARGIN, right: PAGE_MARGIN, bottom: PAGE_MARGIN, left: PAGE_MARGIN };
  const printed = new File((await printToFileAsync({ html, margins, ...PAPER_SIZE })).uri);
  const file = outgoing(name);
  await printed.move(file);
  await shareAsync(file.uri, { mimeType: "application/pdf", UTI: "com.adobe.pdf" });
}
