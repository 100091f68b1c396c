// Like jobs share a row in Due and a line in a reminder: one policy on seven cars, or antifreeze for 25 tractors.
import { groupBy } from "../records/groupBy";
import { fold } from "../text/fold";
import { awaitsReading, type Job } from "./job";

type Comparable = Pick<
  Job,
  "title" | "renewal" | "policy" | "isDeadline" | "due" | "id" | "schedule" | "meter"
>;

/** Deadlines are alike only on the same day, so one that its meter has made due stands alone. */
function timingOf(job: Comparable): string {
  if (job.isDeadline) return job.meter?.isDue ? job.id : job.due;
  return awaitsReading(job) ? "reading" : "work";
}

export const likenessOf = (job: Comparable): string =>
  [job.renewal, job.policy?.key, fold(job.title) || job.title, timingOf(job)].join("\n");

export const groupLikeJobs = <J extends Comparable>(jobs: J[]): J[][] => [
  ...groupBy(jobs, likenessOf).values(),
];
