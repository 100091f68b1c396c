import { t } from "@lingui/core/macro";
import type { AssetFile } from "@restoration/core/assets/assetFile";
import type { Entry } from "@restoration/core/logbook/entry";
import { deleteEntry } from "@restoration/core/logbook/entryChanges";
import type { ReactElement } from "react";
import { DeleteButton } from "../../components/form/DeleteButton";
import { useRenewalFollowUps } from "./useRenewalFollowUps";

export function DeleteEntryButton({ file, entry }: { file: AssetFile; entry: Entry }): ReactElement {
  const { afterDeleting } = useRenewalFollowUps(file);
  const jobs = file.activities
    .filter(({ id }) => entry.activityIds.includes(id))
    .map(({ title }) => title)
    .join(", ");
  return (
    <DeleteButton
      question={t`Delete this entry?`}
      consequence={jobs ? t`It will no longer count as done: ${jobs}.` : undefined}
      rule={() => deleteEntry(file, entry)}
      onDeleted={() => afterDeleting(entry)}
    />
  );
}
