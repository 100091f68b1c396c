import { SHEET_BYTES_LIMIT, SheetError } from "@restoration/core/importing/limits";
import { getDocumentAsync } from "expo-document-picker";
import { readCachedFile, removeCachedFile } from "./cache";

export interface SheetFile {
  name: string;
  bytes: Uint8Array;
}

/** Any file may be chosen, since phones give CSV files many different types. */
export async function pickSheet(): Promise<SheetFile | undefined> {
  const [file] = (await getDocumentAsync({ base64: false })).assets ?? [];
  if (!file) return undefined;
  try {
    if ((file.size ?? 0) > SHEET_BYTES_LIMIT) throw new SheetError("sheet_too_large");
    return { name: file.name, bytes: await readCachedFile(file.uri) };
  } finally {
    removeCachedFile(file.uri);
  }
}
