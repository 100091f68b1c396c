import { t } from "@lingui/core/macro";
import type { AssetDetails } from "@restoration/core/assets/assetDetails";
import type { Entry } from "@restoration/core/logbook/entry";
import { deleteEntry } from "@restoration/core/logbook/entryChanges";
import type { ReactElement } from "react";
import { DeleteButton } from "../../components/form/DeleteButton";
import { useRenewalFollowUps } from "./useRenewalFollowUps";

export function DeleteEntryButton({ details, entry }: { details: AssetDetails; entry: Entry }): ReactElement {
  const { afterDeleting } = useRenewalFollowUps(details);
  const jobs = details.activities
    .filter(({ id }) => entry.activityIds.includes(id))
    .map(({ title }) => title)
    .join(", ");
  return (
    <DeleteButton
      question={t`Delete this entry?`}
      consequence={jobs ? t`It will no longer count as done: ${jobs}.` : undefined}
      rule={() => deleteEntry(details, entry)}
      onDeleted={() => afterDeleting(entry)}
    />
  );
}
