import { getDocumentAsync, type DocumentPickerAsset } from "expo-document-picker";
import { removeCachedFile } from "../files/cache";

/** Several, since an export of 0.2.0 may be in parts. Undefined if none was chosen. */
export async function withPickedZips<T>(
  open: (files: DocumentPickerAsset[]) => Promise<T>,
): Promise<T | undefined> {
  const { assets } = await getDocumentAsync({ multiple: true, base64: false });
  if (!assets?.length) return undefined;
  try {
    return await open(assets);
  } finally {
    for (const { uri } of assets) removeCachedFile(uri);
  }
}
