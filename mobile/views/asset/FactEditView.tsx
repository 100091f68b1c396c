import { t } from "@lingui/core/macro";
import type { AssetDetails } from "@restoration/core/assets/assetDetails";
import { factKind } from "@restoration/core/assets/fact";
import { nextSortOrder } from "@restoration/core/records/kind";
import { inAsset, remove, save } from "@restoration/core/records/ops";
import { fold } from "@restoration/core/text/fold";
import type { ReactElement } from "react";
import * as z from "zod";
import { Column } from "../../components/Box";
import { DeleteButton } from "../../components/form/DeleteButton";
import { FormDialog } from "../../components/form/Form";
import { PrivateField, useFollowingPrivacy } from "../../components/form/PrivateField";
import { Suggestions } from "../../components/form/Suggestions";
import { TextField } from "../../components/form/TextField";
import { withAssetDetails } from "../../components/withDetails";
import { useCommit } from "../../hooks/useCommit";
import { useDraft } from "../../hooks/useDraft";
import { suggestedFacts } from "../../utils/assetWords";
import { textInput } from "../../utils/inputs";

const schema = z.object({
  label: textInput(factKind.shape.label),
  value: textInput(factKind.shape.value),
  isPrivate: z.boolean(),
});

function FactFields({ suggested, isNew }: { suggested: string[]; isNew: boolean }): ReactElement {
  const privacy = useFollowingPrivacy(isNew);
  // The app's own suggestions are what any catalogue prints.
  const follow = (label: string): void =>
    privacy.follow(suggested.some((each) => fold(each) === fold(label)));
  return (
    <>
      <Column>
        <TextField name="label" label={t`Label`} onChangeText={follow} />
        <Suggestions name="label" options={suggested} onChoose={follow} />
      </Column>
      <TextField name="value" label={t`Value`} autoCorrect={false} submits />
      <PrivateField onChoose={privacy.stopFollowing} />
    </>
  );
}

function FactEdit({
  details: { asset, facts },
  factId,
}: {
  details: AssetDetails;
  factId?: string;
}): ReactElement {
  const commit = useCommit();
  const fact = facts.find(({ id }) => id === factId);
  const sortOrder = fact?.sortOrder ?? nextSortOrder(facts);
  return (
    <FormDialog
      title={fact ? t`Edit fact` : t`Add a fact`}
      draft={useDraft(schema, {
        label: fact?.label ?? "",
        value: fact?.value ?? "",
        isPrivate: !fact?.isPublic,
      })}
      onSave={({ isPrivate, ...fields }) =>
        commit((context) =>
          save(context, factKind, fact, inAsset(asset.id), { ...fields, isPublic: !isPrivate, sortOrder }),
        )
      }
    >
      <FactFields
        suggested={suggestedFacts(asset.type).filter(
          (label) => !facts.some((existing) => existing.label === label),
        )}
        isNew={!fact}
      />
      {fact && <DeleteButton question={t`Delete this fact?`} rule={() => [remove(fact.record)]} />}
    </FormDialog>
  );
}

export const FactEditView = withAssetDetails(FactEdit, { frozen: true });
