// Like jobs share a row in Due and a line in a reminder: one policy on seven cars, or antifreeze for 25 tractors.
import { groupBy } from "../records/groupBy";
import { fold } from "../text/fold";
import type { Job } from "./job";

type Comparable = Pick<Job, "title" | "renewal" | "policy" | "isDeadline" | "due">;

/** Deadlines are alike only on the same day. */
export const likenessOf = ({ title, renewal, policy, isDeadline, due }: Comparable): string =>
  [renewal, policy?.key, fold(title) || title, isDeadline && due].join("\n");

export const groupLikeJobs = <J extends Comparable>(jobs: J[]): J[][] => [
  ...groupBy(jobs, likenessOf).values(),
];
