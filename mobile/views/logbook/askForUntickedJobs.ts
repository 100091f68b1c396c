import { t } from "@lingui/core/macro";
import type { AssetDetails } from "@restoration/core/assets/assetDetails";
import { openJobsOf } from "@restoration/core/maintenance/job";
import { jobsNamedIn } from "@restoration/core/maintenance/likelyJobs";
import { askToChoose } from "../../hooks/prompts";

/** Work that names a job and ticks none may be a slip, or only a part of that job. Undefined goes back to the form. */
export async function askForUntickedJobs(details: AssetDetails, work: string): Promise<string[] | undefined> {
  const jobs = jobsNamedIn(openJobsOf(details), work);
  if (!jobs.length) return [];
  const titles = jobs.map(({ title }) => `“${title}”`).join(", ");
  return askToChoose({
    title: t`Does this complete ${titles}?`,
    message: t`If so, the next date is counted from this work.`,
    options: [
      { label: t`Yes, it does`, tone: "confirm", value: jobs.map(({ id }) => id) },
      { label: t`No, only log it`, value: [] },
    ],
    cancelLabel: t`Keep editing`,
  });
}
