// Which asset each name in a sheet of history stands for.
import { plural, t } from "@lingui/core/macro";
import { describeAsset, type Asset } from "@restoration/core/assets/asset";
import type { AssetDetails } from "@restoration/core/assets/assetDetails";
import { LEAVE_EMPTY, type Answers, type Question } from "@restoration/core/importing/questions";
import type { ReactElement } from "react";
import { Rows, Section } from "../../components/Card";
import { Fold } from "../../components/Fold";
import { ListRow } from "../../components/ListRow";
import { showMenu } from "../../hooks/prompts";
import { dotted, excerptOf } from "../../utils/format";

const FEW = 5;
const MOST_SHOWN = 500;

/** With enough to tell two of one name apart. */
function assetLabel(asset: Asset): string {
  const described = describeAsset(asset);
  return dotted(asset.name, described !== asset.name && described, asset.registrationNo || asset.vin);
}

interface Props {
  questions: Question[];
  answers: Answers;
  collection: AssetDetails[];
  onAnswer: (id: string, value: string) => void;
}

export function RowOwners({ questions, answers, collection, onAnswer }: Props): ReactElement {
  const labels = new Map(collection.map(({ asset }) => [asset.id, assetLabel(asset)]));
  labels.set(LEAVE_EMPTY, t`Leave out`);
  const rowOf = ({ id, example, lines, assumed }: Question): ReactElement => {
    const rows = plural(lines.length, { one: "# row", other: "# rows" });
    const name = excerptOf(example, 60);
    const label = name ? t`${rows} of “${name}”` : t`${rows} with no asset named`;
    const chosen = labels.get(answers[id] ?? assumed ?? "");
    const choices = () =>
      [...labels].map(([value, label]) => ({ label, onPress: () => onAnswer(id, value) }));
    return (
      <ListRow
        key={id}
        label={label}
        detail={chosen ?? t`Tap to choose the asset`}
        icon={chosen ? undefined : "alert-circle"}
        onPress={() => showMenu(label, choices())}
      />
    );
  };
  const isMatched = ({ assumed }: Question): boolean => !!assumed && assumed !== LEAVE_EMPTY;
  const folded = questions.length > FEW ? questions.filter(isMatched) : [];
  const shown = questions
    .filter((question) => !folded.length || !isMatched(question))
    .sort((a, b) => Number(!!a.assumed) - Number(!!b.assumed));
  return (
    <Section title={t`Whose history is it?`}>
      {shown.length > 0 && <Rows>{shown.slice(0, MOST_SHOWN).map(rowOf)}</Rows>}
      {folded.length > 0 && (
        <Fold
          label={plural(folded.length, {
            one: "# name matches an asset",
            other: "# names match your assets",
          })}
        >
          <Rows>{folded.map(rowOf)}</Rows>
        </Fold>
      )}
    </Section>
  );
}
