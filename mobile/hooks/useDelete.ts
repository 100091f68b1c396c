// The one way to delete: a question that says what goes, and then a toast with Undo.
import { t } from "@lingui/core/macro";
import type { Op, RuleContext } from "@restoration/core/records/ops";
import type { Address } from "@restoration/core/records/record";
import { DAYS_KEPT } from "@restoration/core/sync/deletion";
import { useCallback } from "react";
import { readContents } from "../data/queries/deleted";
import { ruleContextOf } from "../data/database/changes";
import type { LocalDatabase } from "../data/database/localDatabase";
import type { FileRef } from "../services/files/localFiles";
import { countWords } from "../utils/recordWords";
import { ask, showToast } from "./prompts";
import { useWorkspace } from "./useWorkspace";

export interface DeleteRequest {
  question: string;
  photo?: FileRef;
  /** What follows from it, besides the records that go with it. */
  consequence?: string;
  /** The confirming button, and the toast, where "Delete" is not the word. */
  words?: { action: string; done: string };
  rule: (context: RuleContext) => Op[];
}

/** A sentence on what these records hold. Empty if they hold nothing. */
export async function describeContents(db: LocalDatabase, records: Address[]): Promise<string> {
  const children = await Promise.all(records.map((record) => db.use((sql) => readContents(sql, record))));
  const contents = countWords(children.flat());
  return contents && t`This also deletes ${contents}.`;
}

/** Answers whether it was deleted. */
export function useDelete(): (request: DeleteRequest) => Promise<boolean> {
  const { db, commit, attachmentFiles } = useWorkspace();
  return useCallback(
    async ({
      question,
      photo,
      consequence,
      words = { action: t`Delete`, done: t`Moved to Recently deleted.` },
      rule,
    }) => {
      const ops = rule(ruleContextOf(db));
      const deletions = ops.filter(({ op }) => op === "delete");
      const photoUri = photo && (await attachmentFiles.localUriOf(photo.id));
      const sentences = [
        await describeContents(db, deletions),
        consequence,
        deletions.length > 0 && t`For ${DAYS_KEPT} days you can restore it from Settings, Recently deleted.`,
      ];
      if (
        !(await ask({
          title: question,
          photoUri,
          message: sentences.filter(Boolean).join(" "),
          action: words.action,
        }))
      )
        return false;
      const { undo } = await commit(() => ops);
      showToast(words.done, [{ label: t`Undo`, onPress: undo }]);
      return true;
    },
    [attachmentFiles, commit, db],
  );
}
