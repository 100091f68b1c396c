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
  const consequences = [
    jobs && t`It will no longer count as done: ${jobs}.`,
    entry.readings.some(({ wentRound, replaced }) => wentRound || replaced) &&
      t`It also records that the meter went round or was replaced, which the true total depends on.`,
  ];
  return (
    <DeleteButton
      question={t`Delete this entry?`}
      consequence={consequences.filter(Boolean).join(" ") || undefined}
      rule={() => deleteEntry(details, entry)}
      onDeleted={() => afterDeleting(entry)}
    />
  );
}
