import { t } from "@lingui/core/macro";
import { remove } from "@restoration/core/records/ops";
import { addBack } from "@restoration/core/sync/lostTextWrites";
import type { ReactElement } from "react";
import { Button } from "../../components/Button";
import type { LostWords } from "../../data/queries/lostTexts";
import { showToast } from "../../hooks/prompts";
import { useCommit } from "../../hooks/useCommit";
import { fieldLabel } from "../../utils/fieldWords";
import { dotted, excerptOf } from "../../utils/format";
import { kindLabel, recordTitle } from "../../utils/recordWords";
import { KeptCard } from "./KeptCard";

const TITLE_LENGTH = 60;

function placeOf({ target, parent, field }: LostWords): string {
  const title = recordTitle({ ...target, fields: { ...target.fields, [field]: "" } }) || kindLabel(target);
  return dotted(parent && recordTitle(parent), excerptOf(title, TITLE_LENGTH), fieldLabel(field));
}

export function LostTextCard(lost: LostWords): ReactElement {
  const commit = useCommit();
  const place = placeOf(lost);
  const removals = lost.sources.map(remove);
  const putBack = async (): Promise<void> => {
    await commit(() => [...addBack(lost.target, lost.field, lost.text), ...removals]);
    showToast(t`Added at the end of ${place}.`);
  };
  return (
    <KeptCard
      reason={t`${place}: a newer edit replaced these words.`}
      text={lost.text}
      onDiscard={() => commit(() => removals)}
    >
      <Button label={t`Add them back`} tone="confirm" onPress={putBack} />
    </KeptCard>
  );
}
