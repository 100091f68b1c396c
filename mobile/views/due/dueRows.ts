// The Due list as rows: jobs under headings of urgency, and then of month.
import type { Day } from "@restoration/core/dates/day";
import { statusOf, type Job } from "@restoration/core/maintenance/job";
import { formatDay } from "../../utils/format";
import { statusLabel } from "../../utils/jobWords";

export type DueRow<J> = { heading: string } | { job: J; isFirst: boolean; isLast: boolean };

export function dueRowsOf<J extends Job>(jobs: J[], today: Day): DueRow<J>[] {
  const headings = jobs.map((job) => {
    const status = statusOf(job, today);
    return status === "upcoming" ? formatDay(job.due.slice(0, 7)) : statusLabel(status);
  });
  return jobs.flatMap((job, index) => {
    const heading = headings[index] ?? "";
    const row = { job, isFirst: heading !== headings[index - 1], isLast: heading !== headings[index + 1] };
    return row.isFirst ? [{ heading }, row] : [row];
  });
}
