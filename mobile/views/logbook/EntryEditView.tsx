// Writes or corrects one logbook entry, with its papers.
import { t } from "@lingui/core/macro";
import { assetKind } from "@restoration/core/assets/asset";
import type { AssetFile } from "@restoration/core/assets/assetFile";
import type { EntryType, NewEntry } from "@restoration/core/logbook/entry";
import { addEntry, correctEntry, deleteEntry } from "@restoration/core/logbook/entryChanges";
import { newestValuation, timelineOf } from "@restoration/core/logbook/timeline";
import { edit, inAsset } from "@restoration/core/records/ops";
import type { ReactElement } from "react";
import { DeleteButton } from "../../components/form/DeleteButton";
import { FormSheet } from "../../components/form/Form";
import { TextField } from "../../components/form/TextField";
import { Gone, withAssetFile } from "../../components/withFile";
import { ruleContextOf } from "../../data/store/changes";
import { useDefaultCurrency } from "../../hooks/useAccountRecords";
import { useDraft } from "../../hooks/useDraft";
import { useAssetFile } from "../../hooks/useRecords";
import { useToday } from "../../hooks/useToday";
import { useWorkspace } from "../../hooks/useWorkspace";
import { entryTypeLabel } from "../../utils/entryWords";
import { useFormPapers } from "../papers/useFormPapers";
import { entryFormSchema, entryFormText, type EntryFormValues } from "./entryForm";
import { EntryFormFields } from "./EntryFormFields";

interface Props {
  file: AssetFile;
  entryId?: string;
  type?: EntryType;
  /** The activity that a new entry completes. */
  activityId?: string;
}

function EntryEdit({ file, entryId, type: newType = "service", activityId }: Props): ReactElement {
  const { asset } = file;
  const { store } = useWorkspace();
  const today = useToday();
  const defaultCurrency = useDefaultCurrency();
  const entry = timelineOf(file.entries).find((shown) =>
    [shown, ...shown.twins].some(({ id }) => id === entryId),
  );
  const activity = file.activities.find(({ id }) => id === activityId);
  const type = entry?.type ?? newType;
  const start: NewEntry = {
    type,
    date: today,
    title: activity?.title,
    activityId: activity?.id,
    event: type === "history" ? "bought" : null,
  };

  const currency =
    (type === "valuation" && newestValuation(file.entries)?.amount.currency) || defaultCurrency;
  const draft = useDraft(
    entryFormSchema(type, today, entry?.date === null),
    entryFormText(entry ?? start, asset, currency),
  );
  const attachments = useAssetFile(asset.id)?.attachments ?? [];
  const holders = entry ? [entry, ...entry.twins].map(({ id }) => id) : [];
  const papers = useFormPapers(attachments.filter(({ holderId }) => holderId && holders.includes(holderId)));

  const save = ({ fields, meterUnit }: EntryFormValues): Promise<void> => {
    const written = entry
      ? correctEntry(entry, fields, attachments)
      : [addEntry(ruleContextOf(store), asset.id, { ...start, ...fields })];
    const unit = fields.meter === null ? [] : edit(assetKind, asset, { meterUnit });
    return papers.commitWith([...written, ...unit], {
      home: inAsset(asset.id),
      fields: { place: "entry", holderId: entry?.id ?? written[0]?.id },
    });
  };

  if (entryId && !entry) return <Gone />;
  return (
    <FormSheet title={entryTypeLabel(type)} draft={draft} onSave={save} hasMoreToLose={papers.hasUnsaved}>
      <EntryFormFields type={type} file={file} />
      <TextField name="note" label={t`Note`} multiline />
      {papers.list}
      {entry && (
        <DeleteButton
          question={t`Delete this entry?`}
          consequence={entry.activityId ? t`The job's due date follows.` : undefined}
          rule={() => deleteEntry(entry)}
        />
      )}
    </FormSheet>
  );
}

export const EntryEditView = withAssetFile(EntryEdit, { frozen: true });
