// What work was done, and which of the asset's jobs it completes.
import { t } from "@lingui/core/macro";
import type { AssetDetails } from "@restoration/core/assets/assetDetails";
import { jobsOf, type Job } from "@restoration/core/maintenance/job";
import { likeliestFirst } from "@restoration/core/maintenance/likelyJobs";
import { LINE_LIMIT } from "@restoration/core/records/fields";
import { useMemo, useState, type ReactElement } from "react";
import { useController, useFormContext } from "react-hook-form";
import { Rows } from "../../components/Card";
import { CheckRow } from "../../components/CheckRow";
import { Field } from "../../components/form/Field";
import { TextField } from "../../components/form/TextField";
import { ListRow } from "../../components/ListRow";
import { useToday } from "../../hooks/useToday";
import { briefDueWords } from "../../utils/jobWords";

const JOBS_OFFERED = 3;

function titleFrom(jobs: Job[], ids: string[]): string {
  const titles = ids.flatMap((id) => jobs.find((job) => job.id === id)?.title ?? []).join(", ");
  return titles.length > LINE_LIMIT ? `${titles.slice(0, LINE_LIMIT - 1)}…` : titles;
}

export function WorkFields({ details }: { details: AssetDetails }): ReactElement {
  const { getValues, setValue } = useFormContext<{ title: string }>();
  const { field } = useController<{ activityIds: string[] }, "activityIds">({ name: "activityIds" });
  const today = useToday();
  const jobs = useMemo(() => jobsOf(details).filter(({ renewal }) => !renewal), [details]);
  const ticked = field.value;
  // Only typing reorders the rows, so that a tick never moves one from under the finger.
  const [typed, setTyped] = useState(getValues("title"));
  const [tickedAtFirst] = useState(ticked);
  const [showsAll, setShowsAll] = useState(false);

  const others = jobs.filter(({ id, closed }) => !closed && !tickedAtFirst.includes(id));
  const all = [...jobs.filter(({ id }) => tickedAtFirst.includes(id)), ...likeliestFirst(others, typed)];
  const offered = Math.max(JOBS_OFFERED, tickedAtFirst.length);
  const shown = all.filter(({ id }, place) => showsAll || place < offered || ticked.includes(id));
  const count = all.length;

  const tick = (jobId: string, isTicked: boolean): void => {
    const next = isTicked ? [...ticked, jobId] : ticked.filter((id) => id !== jobId);
    const isOwnTitle = !["", titleFrom(jobs, ticked)].includes(getValues("title"));
    if (!isOwnTitle) setValue("title", titleFrom(jobs, next), { shouldValidate: isTicked });
    field.onChange(next);
  };

  return (
    <>
      <TextField name="title" label={t`Work done`} onChangeText={setTyped} />
      {count > 0 && (
        <Field label={t`Jobs that it completes`}>
          <Rows>
            {shown.map((job) => (
              <CheckRow
                key={job.id}
                label={job.title}
                detail={job.closed ? undefined : briefDueWords(job, today)}
                isChecked={ticked.includes(job.id)}
                onChange={(isTicked) => tick(job.id, isTicked)}
              />
            ))}
            {shown.length < count && (
              <ListRow
                label={t`Show all ${count} jobs`}
                colour="link"
                mark="chevron-down"
                onPress={() => setShowsAll(true)}
              />
            )}
          </Rows>
        </Field>
      )}
    </>
  );
}
