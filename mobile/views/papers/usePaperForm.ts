// The form that files a paper or corrects one, and what saving it writes.
import { t } from "@lingui/core/macro";
import type { AssetDetails } from "@restoration/core/assets/assetDetails";
import { attachmentKind, PAPER_TYPES } from "@restoration/core/attachments/attachment";
import { addDays, firstDayOf, type Day, type LooseDay } from "@restoration/core/dates/day";
import type { Entry } from "@restoration/core/logbook/entry";
import { addEntry } from "@restoration/core/logbook/entryChanges";
import { usualCurrency } from "@restoration/core/logbook/timeline";
import { DAYS_IN_YEAR } from "@restoration/core/maintenance/schedule";
import type { Money } from "@restoration/core/money/money";
import type { Paper } from "@restoration/core/papers/paper";
import {
  correctEntryOf,
  filePaper,
  findSameBill,
  type PaperLabel,
} from "@restoration/core/papers/paperChanges";
import type { FieldProblem } from "@restoration/core/records/problem";
import * as z from "zod";
import { KEEP_EDITING } from "../../components/form/Form";
import type { Committed } from "../../data/commit";
import { ask, askToChoose } from "../../hooks/prompts";
import { useDefaultCurrency } from "../../hooks/useAccountRecords";
import { useAskWhichDate } from "../../hooks/useAskWhichDate";
import { useCommit, useNewId } from "../../hooks/useCommit";
import { useDraft, type Draft } from "../../hooks/useDraft";
import { useToday } from "../../hooks/useToday";
import { recordTitle } from "../../utils/recordWords";
import { withRules } from "../../utils/formRules";
import { amountInput, amountText, dayText, looseDayInput, moneyOf, textInput } from "../../utils/inputs";
import { askForUntickedJobs } from "../logbook/askForUntickedJobs";

function paperSchema(today: Day, dateBefore: LooseDay | null, hasEntry: boolean) {
  const form = z.object({
    title: textInput(attachmentKind.shape.title),
    date: looseDayInput,
    paperType: z.enum(PAPER_TYPES).nullable(),
    amount: amountInput,
    currency: z.string(),
    isPrivate: z.boolean(),
  });
  return withRules(form, ({ date, amount = null }): FieldProblem[] => {
    if (date && date !== dateBefore && date > today) return [{ field: "date", code: "future_date" }];
    return date === null && (amount !== null || hasEntry) ? [{ field: "date", code: "required" }] : [];
  }).transform(({ amount, currency, isPrivate, ...label }) => ({
    label: { ...label, isPublic: !isPrivate },
    cost: moneyOf(amount, currency),
  }));
}

type Schema = ReturnType<typeof paperSchema>;

export interface PaperForm {
  draft: Draft<z.input<Schema>, z.output<Schema>>;
  /** The entry that its cost is in. */
  entry?: Entry;
  /** A paper that is attached to an entry or a project's invoice has its cost there. */
  takesCost: boolean;
  save: (values: z.output<Schema>) => Promise<Committed | typeof KEEP_EDITING>;
}

/** A letter about a loan has a sum in it too, and a buyer sees the title of all work, even if its paper is private. */
const isWork = (title: string): Promise<boolean> =>
  ask({
    title: t`Is “${title}” work that was done?`,
    message: t`A cost puts it in the logbook as work, and a buyer sees its title there. If it is not, clear the cost.`,
    action: t`Yes, log it as work`,
    tone: "default",
    cancelLabel: t`Keep editing`,
  });

/** Null is a new entry. Undefined goes back to the form. */
async function askIfSameBill(same: Entry | undefined): Promise<Entry | null | undefined> {
  if (!same) return null;
  return askToChoose({
    title: t`Is this in the logbook already?`,
    message: recordTitle(same.record),
    options: [
      { label: t`Yes, this is its paper`, tone: "confirm", value: same },
      { label: t`No, add an entry`, value: null },
    ],
    cancelLabel: t`Keep editing`,
  });
}

export function usePaperForm(details: AssetDetails, paper: Paper): PaperForm {
  const commit = useCommit();
  const newId = useNewId();
  const today = useToday();
  const askWhichDate = useAskWhichDate();
  const defaultCurrency = useDefaultCurrency();
  const [first] = paper.pages;
  const entry = details.entries.find(({ id }) => id === first.entryId);
  const draft = useDraft(paperSchema(today, paper.date, !!entry), {
    title: paper.title,
    date: dayText(paper.date),
    paperType: paper.type,
    amount: amountText(entry?.amount?.hundredths),
    currency: entry?.amount?.currency ?? usualCurrency(details, "service") ?? defaultCurrency,
    isPrivate: !paper.isPublic,
  });

  async function logBill(typed: PaperLabel, date: LooseDay, amount: Money): ReturnType<PaperForm["save"]> {
    const label = { ...typed, paperType: typed.paperType ?? "invoice" };
    if (label.paperType !== "invoice" && !(await isWork(label.title))) return KEEP_EDITING;
    const same = await askIfSameBill(findSameBill(details.entries, date, amount));
    if (same === undefined) return KEEP_EDITING;
    if (same) return commit(() => filePaper(paper, { ...label, entryId: same.id }));
    // Only recent work can move a reminder, and forty years of bills must not each ask.
    const isRecent = firstDayOf(date) >= addDays(today, -DAYS_IN_YEAR);
    const activityIds = isRecent ? await askForUntickedJobs(details, label.title) : [];
    if (!activityIds) return KEEP_EDITING;
    const entryId = newId();
    const work = { type: "service", title: label.title, date, amount, activityIds } as const;
    const committed = await commit((context) => [
      addEntry(context, details.asset.id, work, entryId),
      ...filePaper(paper, { ...label, entryId }),
    ]);
    const saved = committed.assets.get(details.asset.id);
    if (saved && activityIds.length) await askWhichDate(saved, entryId);
    return committed;
  }

  return {
    draft,
    entry,
    takesCost: first.place !== "entry" && first.place !== "invoice",
    save({ label, cost }) {
      if (!entry && cost && label.date) return logBill(label, label.date, cost);
      return commit(() => [
        ...filePaper(paper, label),
        ...(entry ? correctEntryOf(paper, entry, label, cost) : []),
      ]);
    },
  };
}
