// Writes or corrects one logbook entry, with its papers.
import { t } from "@lingui/core/macro";
import { assetKind } from "@restoration/core/assets/asset";
import type { AssetFile } from "@restoration/core/assets/assetFile";
import { entryKind, type EntryType, type NewEntry } from "@restoration/core/logbook/entry";
import { addEntry } from "@restoration/core/logbook/entryChanges";
import { newestValuation } from "@restoration/core/logbook/timeline";
import { openJobsOf } from "@restoration/core/maintenance/job";
import { jobTitled } from "@restoration/core/maintenance/likelyJobs";
import { edit, inAsset, isSameValue } from "@restoration/core/records/ops";
import type { ReactElement } from "react";
import { FormSheet } from "../../components/form/Form";
import { TextField } from "../../components/form/TextField";
import { Gone, withAssetFile } from "../../components/withFile";
import { ruleContextOf } from "../../data/store/changes";
import { ask } from "../../hooks/prompts";
import { useDefaultCurrency } from "../../hooks/useAccountRecords";
import { useAskWhichDate } from "../../hooks/useAskWhichDate";
import { isUntouched, useDraft } from "../../hooks/useDraft";
import { useAssetFile } from "../../hooks/useRecords";
import { useToday } from "../../hooks/useToday";
import { useWorkspace } from "../../hooks/useWorkspace";
import { entryTypeLabel } from "../../utils/entryWords";
import { useFormPapers } from "../papers/useFormPapers";
import { DeleteEntryButton } from "./DeleteEntryButton";
import { entryFormSchema, entryFormText, type EntryFormValues } from "./entryForm";
import { EntryFormFields } from "./EntryFormFields";

interface Props {
  file: AssetFile;
  entryId?: string;
  type?: EntryType;
  /** The activity that a new entry completes. */
  activityId?: string;
}

/** Work with a job's very title and no tick may be a slip, or only a part of that job. */
async function askForUntickedJob(file: AssetFile, work: string): Promise<string[]> {
  const job = jobTitled(openJobsOf(file), work);
  if (!job) return [];
  const { title } = job;
  const completesIt = await ask({
    title: t`Does this complete “${title}”?`,
    message: t`If so, its next date is counted from this work.`,
    action: t`Yes, it does`,
    tone: "confirm",
    cancelLabel: t`No, only log it`,
  });
  return completesIt ? [job.id] : [];
}

function EntryEdit({ file, entryId, type: newType = "service", activityId }: Props): ReactElement {
  const { asset } = file;
  const { store } = useWorkspace();
  const today = useToday();
  const defaultCurrency = useDefaultCurrency();
  const askWhichDate = useAskWhichDate();
  const entry = file.entries.find(({ id }) => id === entryId);
  const activity = file.activities.find(({ id }) => id === activityId);
  const type = entry?.type ?? newType;
  const start: NewEntry = {
    type,
    date: today,
    title: activity?.title,
    activityIds: activity && [activity.id],
    event: type === "history" ? "bought" : null,
  };

  const currency =
    (type === "valuation" && newestValuation(file.entries)?.amount.currency) || defaultCurrency;
  const draft = useDraft(entryFormSchema(type, today, entry), entryFormText(entry ?? start, asset, currency));
  const attachments = useAssetFile(asset.id)?.attachments ?? [];
  const papers = useFormPapers(attachments.filter(({ holderId }) => holderId === entry?.id));

  const save = async ({ fields, meterUnit }: EntryFormValues): Promise<void> => {
    const isUnticked = !entry && type === "service" && !fields.activityIds.length;
    const activityIds = isUnticked ? await askForUntickedJob(file, fields.title) : fields.activityIds;
    const written = entry
      ? edit(entryKind, entry, { ...fields, meter: isUntouched(draft, "meter") ? entry.meter : fields.meter })
      : [addEntry(ruleContextOf(store), asset.id, { ...start, ...fields, activityIds })];
    const savedId = entry?.id ?? written[0]?.id;
    const unit = fields.meter === null || !written.length ? [] : edit(assetKind, asset, { meterUnit });
    await papers.commitWith([...written, ...unit], {
      home: inAsset(asset.id),
      fields: { place: "entry", holderId: savedId },
    });
    const movesJobs = fields.date !== entry?.date || !isSameValue(activityIds, entry.activityIds);
    if (savedId && activityIds.length && movesJobs) await askWhichDate(asset.id, savedId);
  };

  if (entryId && !entry) return <Gone />;
  return (
    <FormSheet title={entryTypeLabel(type)} draft={draft} onSave={save} hasMoreToLose={papers.hasUnsaved}>
      <EntryFormFields type={type} file={file} />
      <TextField name="note" label={t`Note`} multiline />
      {papers.list}
      {entry && <DeleteEntryButton file={file} entry={entry} />}
    </FormSheet>
  );
}

export const EntryEditView = withAssetFile(EntryEdit, { frozen: true });
