// Writes or corrects one logbook entry, with its papers.
import { t } from "@lingui/core/macro";
import type { AssetDetails } from "@restoration/core/assets/assetDetails";
import { entryKind, type EntryType, type NewEntry } from "@restoration/core/logbook/entry";
import { addEntry } from "@restoration/core/logbook/entryChanges";
import { usualCurrency } from "@restoration/core/logbook/timeline";
import { correctRenewal } from "@restoration/core/maintenance/renewalCorrections";
import { metersToRead } from "@restoration/core/meters/meter";
import { explainDrops, withReadingsOf } from "@restoration/core/meters/meterChanges";
import { edit, inAsset, isSameValue, type Op, type RuleContext } from "@restoration/core/records/ops";
import type { ReactElement } from "react";
import { FormDialog, KEEP_EDITING } from "../../components/form/Form";
import { TextField } from "../../components/form/TextField";
import { Text } from "../../components/Text";
import { Gone, withAssetDetails } from "../../components/withDetails";
import { usePapersOf } from "../../hooks/queries/papers";
import { useDefaultCurrency } from "../../hooks/useAccountRecords";
import { useAskWhichDate } from "../../hooks/useAskWhichDate";
import { attachFiles } from "../../hooks/useAttach";
import { useCommit, useNewId } from "../../hooks/useCommit";
import { useDraft } from "../../hooks/useDraft";
import { useToday } from "../../hooks/useToday";
import { dotted } from "../../utils/format";
import { entryTypeLabel } from "../../utils/entryWords";
import { explanationsIn, readingsIn, settleFormReadings } from "../meters/settleFormReadings";
import { useFormPapers } from "../papers/useFormPapers";
import { useAfterSale } from "../sale/useAfterSale";
import { askForUntickedJobs } from "./askForUntickedJobs";
import { DeleteEntryButton } from "./DeleteEntryButton";
import { entryFormSchema, entryFormText, type EntryFormValues } from "./entryForm";
import { EntryFormFields } from "./EntryFormFields";
import { noteSavedEntry } from "./savedEntry";
import { useRenewalFollowUps } from "./useRenewalFollowUps";

interface Props {
  details: AssetDetails;
  entryId?: string;
  type?: EntryType;
  /** The activity that a new entry completes. */
  activityId?: string;
  /** The meter that the owner has just said was replaced before this entry. */
  replacedMeterId?: string;
}

function EntryEdit({
  details,
  entryId,
  type: newType = "service",
  activityId,
  replacedMeterId,
}: Props): ReactElement {
  const { asset } = details;
  const commit = useCommit();
  const newId = useNewId();
  const today = useToday();
  const defaultCurrency = useDefaultCurrency();
  const askWhichDate = useAskWhichDate();
  const { askIfOwnSale } = useAfterSale();
  const { afterCorrecting } = useRenewalFollowUps(details);
  const entry = details.entries.find(({ id }) => id === entryId);
  const activity = details.activities.find(({ id }) => id === activityId);
  const type = entry?.type ?? newType;
  const start: NewEntry = {
    type,
    date: today,
    title: activity?.title,
    activityIds: activity && [activity.id],
    event: type === "history" ? "bought" : null,
  };

  const currency = usualCurrency(details, type) ?? defaultCurrency;
  const draft = useDraft(
    entryFormSchema(type, today, entry),
    entryFormText(entry ?? start, details, currency, replacedMeterId),
  );
  const papers = useFormPapers(usePapersOf(inAsset(asset.id), entry?.id));

  const save = async ({
    fields,
    readings: typed,
    renewedUntil,
  }: EntryFormValues): Promise<void | (() => void) | typeof KEEP_EDITING> => {
    const meters = metersToRead(details);
    const settled = await settleFormReadings(draft, meters, { readings: typed, date: fields.date }, entry);
    if (!settled) return KEEP_EDITING;
    const readings = withReadingsOf(meters, readingsIn(settled.values()), entry?.readings ?? []);
    const isUnticked = !entry && type === "service" && !fields.activityIds.length;
    const activityIds = isUnticked ? await askForUntickedJobs(details, fields.title) : fields.activityIds;
    if (!activityIds) return KEEP_EDITING;
    const savedId = entry?.id ?? newId();
    const renewal = entry && renewedUntil ? correctRenewal(details, entry, renewedUntil) : [];
    const rule = (context: RuleContext): Op[] => {
      const written = entry
        ? edit(entryKind, entry, { ...fields, readings })
        : [addEntry(context, asset.id, { ...start, ...fields, activityIds, readings }, savedId)];
      const explained = explainDrops(details, explanationsIn(settled.values()));
      const attached = attachFiles(context, papers.files, {
        parent: inAsset(asset.id),
        fields: { place: "entry", holderId: savedId },
        firstPage: papers.firstPage,
      });
      return [...written, ...explained, ...renewal, ...attached];
    };
    const committed = await commit(rule, { files: papers.files });
    noteSavedEntry(committed, savedId);
    if (entry && renewedUntil && renewal.length) await afterCorrecting(entry, renewedUntil);
    const movesJobs = fields.date !== entry?.date || !isSameValue(activityIds, entry.activityIds);
    const saved = committed.assets.get(asset.id);
    if (saved && activityIds.length && movesJobs) await askWhichDate(saved, savedId);
    if (saved && fields.event !== entry?.event) return askIfOwnSale(saved, savedId);
  };

  if (entryId && !entry) return <Gone />;
  const replaced = dotted(entry?.issuerBefore, entry?.numberBefore);
  return (
    <FormDialog title={entryTypeLabel(type)} draft={draft} onSave={save} hasMoreToLose={papers.hasUnsaved}>
      <EntryFormFields type={type} details={details} />
      {!!replaced && <Text variant="small">{t`Until this renewal: ${replaced}`}</Text>}
      <TextField name="note" label={t`Note`} multiline />
      {!!entry?.privateNote && (
        <TextField
          name="privateNote"
          label={t`Private note`}
          hint={t`Left out of what you hand to a buyer`}
          multiline
        />
      )}
      {papers.list}
      {entry && <DeleteEntryButton details={details} entry={entry} />}
    </FormDialog>
  );
}

export const EntryEditView = withAssetDetails(EntryEdit, { frozen: true });
