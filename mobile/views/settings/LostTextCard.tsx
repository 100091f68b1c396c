import { t } from "@lingui/core/macro";
import { itemOf } from "@restoration/core/records/kind";
import { kindNamed } from "@restoration/core/records/kinds";
import { edit, remove } from "@restoration/core/records/ops";
import type { StoredRecord } from "@restoration/core/records/record";
import type { LostText } from "@restoration/core/sync/lostText";
import type { ReactElement } from "react";
import { Button } from "../../components/Button";
import { useChange } from "../../hooks/useWorkspace";
import { fieldLabel } from "../../utils/fieldWords";
import { dotted } from "../../utils/format";
import { KeptCard } from "./KeptCard";

export function LostTextCard({ lost, target }: { lost: LostText; target: StoredRecord }): ReactElement {
  const change = useChange();
  const kind = kindNamed(target.kind);
  const where = dotted(String(target.fields.name ?? target.fields.title ?? ""), fieldLabel(lost.field));
  const both = [target.fields[lost.field], lost.text].filter(Boolean).join("\n\n");
  const addBack = (): Promise<void> =>
    change(() => [
      ...(kind ? edit(kind, itemOf(kind, target), { [lost.field]: both }) : []),
      remove(lost.record),
    ]);
  return (
    <KeptCard
      reason={t`${where}: a newer edit from another phone replaced these words.`}
      text={lost.text}
      onDiscard={() => change(() => [remove(lost.record)])}
    >
      <Button label={t`Add them back`} tone="confirm" onPress={addBack} />
    </KeptCard>
  );
}
