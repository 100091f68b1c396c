import { t } from "@lingui/core/macro";
import type { AssetFile } from "@restoration/core/assets/assetFile";
import { factKind } from "@restoration/core/assets/fact";
import { nextSortOrder } from "@restoration/core/records/kind";
import { inAsset, remove, save } from "@restoration/core/records/ops";
import type { ReactElement } from "react";
import * as z from "zod";
import { Column } from "../../components/Box";
import { DeleteButton } from "../../components/form/DeleteButton";
import { FormSheet } from "../../components/form/Form";
import { Suggestions } from "../../components/form/Suggestions";
import { TextField } from "../../components/form/TextField";
import { withAssetFile } from "../../components/withFile";
import { useCommit } from "../../hooks/useCommit";
import { useDraft } from "../../hooks/useDraft";
import { suggestedFacts } from "../../utils/assetWords";
import { textInput } from "../../utils/inputs";

const schema = z.object({ label: textInput(factKind.shape.label), value: textInput(factKind.shape.value) });

function FactEdit({ file: { asset, facts }, factId }: { file: AssetFile; factId?: string }): ReactElement {
  const commit = useCommit();
  const fact = facts.find(({ id }) => id === factId);
  const sortOrder = fact?.sortOrder ?? nextSortOrder(facts);
  return (
    <FormSheet
      title={fact ? t`Edit fact` : t`Add a fact`}
      draft={useDraft(schema, { label: fact?.label ?? "", value: fact?.value ?? "" })}
      onSave={(fields) =>
        commit((context) => save(context, factKind, fact, inAsset(asset.id), { ...fields, sortOrder }))
      }
    >
      <Column>
        <TextField name="label" label={t`Label`} />
        <Suggestions
          name="label"
          options={suggestedFacts(asset.type).filter((label) => !facts.some((held) => held.label === label))}
        />
      </Column>
      <TextField name="value" label={t`Value`} autoCorrect={false} submits />
      {fact && <DeleteButton question={t`Delete this fact?`} rule={() => [remove(fact.record)]} />}
    </FormSheet>
  );
}

export const FactEditView = withAssetFile(FactEdit, { frozen: true });
