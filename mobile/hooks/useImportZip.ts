// The zip that the user has chosen to import, and what it would add.
import type { ImportChoices, ImportPlan } from "@restoration/core/zips/importPlan";
import type { ZipContents } from "@restoration/core/zips/readContents";
import { useQuery } from "@tanstack/react-query";
import { useEffect, useRef, useState } from "react";
import { loadSheetTools } from "../data/sheets/loadSheetTools";
import type { Workspace } from "../data/workspace";
import { withPickedZips } from "../services/zip/pickZips";
import type { OnProgress } from "../services/zip/zipTypes";
import { useSubscription } from "./useSubscription";
import { useUnmount } from "./useUnmount";
import { useWorkspace } from "./useWorkspace";

export interface ChosenZip {
  id: string;
  name: string;
  contents: ZipContents;
  /** For the account as it is now. */
  plan(choices: ImportChoices): Promise<ImportPlan>;
  import(choices: ImportChoices, onProgress: OnProgress): Promise<void>;
  /** An import that is under way goes on to its end first. */
  close(): void;
}

const chooseZip = (
  { db, attachmentFiles, commit, sync }: Workspace,
  onProgress: OnProgress,
): Promise<ChosenZip | undefined> =>
  withPickedZips(async (files) => {
    onProgress(0);
    const { readZips, openZip, readImportingAccount, planImport, importZip } = await loadSheetTools();
    // So that what another phone has imported is known. If the sync fails, both still arrive at the same records.
    const [zip] = await Promise.all([readZips(files, openZip, onProgress), sync.run()]);
    const plan = async (choices: ImportChoices): Promise<ImportPlan> =>
      planImport(zip.contents, await readImportingAccount(db, attachmentFiles.files), choices);
    let importing = Promise.resolve();
    return {
      id: db.options.newId(),
      name: files.map(({ name }) => name).join(", "),
      contents: zip.contents,
      plan,
      import(choices, onImportProgress) {
        onImportProgress(0);
        importing = plan(choices).then(({ steps }) => importZip(commit, zip, steps, onImportProgress));
        return importing;
      },
      close: () => void importing.then(zip.close, zip.close),
    };
  });

/** `choose` resolves once the whole zip has been checked, to whether one was chosen. */
export function useChooseZip(): { zip?: ChosenZip; choose: (onProgress: OnProgress) => Promise<boolean> } {
  const workspace = useWorkspace();
  const [zip, setZip] = useState<ChosenZip>();
  useEffect(() => zip?.close, [zip]);
  const hasLeft = useRef(false);
  useUnmount(() => (hasLeft.current = true));
  const choose = async (onProgress: OnProgress): Promise<boolean> => {
    const chosen = await chooseZip(workspace, onProgress);
    if (hasLeft.current) chosen?.close();
    else if (chosen) setZip(chosen);
    return !!chosen;
  };
  return { zip, choose };
}

export function useImportPlan(zip: ChosenZip | undefined, choices: ImportChoices): ImportPlan | undefined {
  const { assetLimit } = useSubscription();
  return useQuery({
    queryKey: ["import plan", zip?.id, choices, assetLimit],
    queryFn: () => zip?.plan(choices),
    enabled: !!zip,
    gcTime: 0,
    structuralSharing: false,
    throwOnError: true,
    placeholderData: (plan, query) => (query?.queryKey[1] === zip?.id ? plan : undefined),
  }).data;
}
