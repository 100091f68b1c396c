// One quick pass that turns a new asset's estimated dates into honest ones.
import { t } from "@lingui/core/macro";
import type { AssetDetails } from "@restoration/core/assets/assetDetails";
import type { Day } from "@restoration/core/dates/day";
import { entryKind } from "@restoration/core/logbook/entry";
import {
  answerLastDone,
  estimatedJobsOf,
  type LastDoneAnswer,
} from "@restoration/core/maintenance/firstDates";
import type { Job } from "@restoration/core/maintenance/job";
import { findProblem } from "@restoration/core/records/kind";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import * as z from "zod";
import { Card } from "../../components/Card";
import { PillField } from "../../components/form/ChoiceFields";
import { LooseDateField } from "../../components/form/DateField";
import { FormScreen } from "../../components/form/Form";
import { Text } from "../../components/Text";
import { withAssetDetails } from "../../components/withDetails";
import type { Committed } from "../../data/commit";
import { useCommit } from "../../hooks/useCommit";
import { useDraft } from "../../hooks/useDraft";
import { useToday } from "../../hooks/useToday";
import { keeping, looseDayInput, required } from "../../utils/inputs";

const lastDoneInput = (today: Day) =>
  required(keeping(looseDayInput, (date) => findProblem(entryKind, { date }, false, today)));

const schemaOn = (today: Day) =>
  z.object({
    answers: z.array(
      z.discriminatedUnion("answer", [
        z.object({ answer: z.literal("date"), date: lastDoneInput(today) }),
        z.object({ answer: z.enum(["unsure", "today", "due", "drop"]), date: z.string() }),
      ]),
    ),
  });

function Question({ job, name, builtIn }: { job: Job; name: string; builtIn: number | null }): ReactElement {
  const choices = [
    { value: "unsure", label: t`Not sure` },
    { value: "today", label: t`Today` },
    { value: "date", label: t`On a date` },
    { value: "due", label: t`It is due now` },
    { value: "drop", label: t`Does not apply` },
  ];
  return (
    <Card pad="gutter" gap="small" role="group" aria-label={job.title}>
      <PillField name={`${name}.answer`} label={job.title} isHeading choices={choices} />
      {useWatch({ name: `${name}.answer` }) === "date" && (
        <LooseDateField name={`${name}.date`} label={t`Last done`} builtIn={builtIn} />
      )}
    </Card>
  );
}

function FirstDates({ details }: { details: AssetDetails }): ReactElement {
  const commit = useCommit();
  const jobs = estimatedJobsOf(details);
  const draft = useDraft(schemaOn(useToday()), {
    answers: jobs.map(() => ({ answer: "unsure" as const, date: "" })),
  });
  const save = ({ answers }: { answers: LastDoneAnswer[] }): Promise<Committed> =>
    commit((context) =>
      jobs.flatMap((job, index) =>
        answers[index] ? answerLastDone(context, details, job, answers[index]) : [],
      ),
    );
  return (
    <FormScreen title={t`Last done`} draft={draft} onSave={save}>
      <Text variant="heading">{t`When was this last done?`}</Text>
      <Text variant="meta">{t`Answer the ones you know. The rest keep their estimate, and one that does not apply is deleted.`}</Text>
      {jobs.map((job, index) => (
        <Question key={job.id} job={job} name={`answers.${index}`} builtIn={details.asset.year} />
      ))}
    </FormScreen>
  );
}

export const FirstDatesView = withAssetDetails(FirstDates, { frozen: true });
