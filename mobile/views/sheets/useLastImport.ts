// The last import on this phone, which can be taken back as a whole.
import { t } from "@lingui/core/macro";
import type { Day } from "@restoration/core/dates/day";
import { undoImport, type ImportReceipt } from "@restoration/core/importing/importReceipt";
import { showToast } from "../../hooks/prompts";
import { useReadWholeCollection } from "../../hooks/queries/importing";
import { useCommit } from "../../hooks/useCommit";
import { useRemembered } from "../../hooks/useRemembered";

export type ImportSubject = "assets" | "history";

export interface LastImport {
  fileName: string;
  day: Day;
  receipt: ImportReceipt;
}

interface LastImportControls {
  last: LastImport | null;
  remember: (last: LastImport) => void;
  undo: (last: LastImport) => Promise<void>;
}

export function useLastImport(subject: ImportSubject): LastImportControls {
  const commit = useCommit();
  const readCollection = useReadWholeCollection();
  const [last, remember] = useRemembered<LastImport | null>(`lastImport.${subject}`, null);
  const undo = async ({ receipt }: LastImport): Promise<void> => {
    const changes = undoImport(receipt, await readCollection());
    if (changes.length) await commit(() => changes);
    remember(null);
    showToast(t`The import is undone.`);
  };
  return { last, remember, undo };
}
