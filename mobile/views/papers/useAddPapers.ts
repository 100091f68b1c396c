// Collect first, sort later: each file is saved as soon as it is ready, to be filed when there is time.
import { t } from "@lingui/core/macro";
import { inAsset } from "@restoration/core/records/ops";
import { Platform } from "react-native";
import { showMenu } from "../../hooks/prompts";
import { addDropped, addFrom, useAddFile } from "../../hooks/useAttach";
import { useDroppedFiles } from "../../hooks/useDroppedFiles";
import type { PickedFile } from "../../services/files/pickers";

export function useAddPapers(assetId: string): Record<"photograph" | "chooseFiles", () => Promise<unknown>> {
  const addFile = useAddFile();
  const take = (file: PickedFile): Promise<void> =>
    addFile(file, { parent: inAsset(assetId), fields: { place: "unfiled" } });
  useDroppedFiles((files) => addDropped(files, take));
  // A browser opens its camera only for a tap, and its one picker reaches every file.
  if (Platform.OS === "web") {
    return {
      photograph: () => addFrom("camera", 1, take),
      chooseFiles: () => addFrom("files", Infinity, take),
    };
  }
  return {
    async photograph() {
      while (await addFrom("camera", 1, take));
    },
    chooseFiles: async () =>
      showMenu(t`Choose files`, [
        { label: t`From Files`, icon: "folder", onPress: () => addFrom("files", Infinity, take) },
        { label: t`From your photos`, icon: "images", onPress: () => addFrom("library", Infinity, take) },
      ]),
  };
}
