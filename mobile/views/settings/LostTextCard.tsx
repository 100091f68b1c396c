import { t } from "@lingui/core/macro";
import { LINE_LIMIT } from "@restoration/core/records/fields";
import { remove } from "@restoration/core/records/ops";
import { addBack, replaceText } from "@restoration/core/sync/lostTextWrites";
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
  const current = String(lost.target.fields[lost.field] ?? "");
  // Such as an engine number, of which only one can be right.
  const isShortValue = !!current && !current.includes("\n") && current.length <= LINE_LIMIT;
  const replace = (): Promise<unknown> =>
    commit(() => [...replaceText(lost.target, lost.field, lost.text), ...removals]);
  return (
    <KeptCard
      reason={
        isShortValue
          ? t`${place}: a newer edit replaced these words with “${current}”.`
          : t`${place}: a newer edit replaced these words.`
      }
      text={lost.text}
      onDiscard={() => commit(() => removals)}
    >
      {isShortValue && <Button label={t`Use them instead`} onPress={replace} />}
      <Button label={t`Add them back`} tone="confirm" onPress={putBack} />
    </KeptCard>
  );
}
