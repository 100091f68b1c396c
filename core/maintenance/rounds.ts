// Work on many assets at once. Each asset gets a change of its own, so that one refusal leaves the others saved.
import { assetKind, type Asset } from "../assets/asset";
import type { AssetDetails } from "../assets/assetDetails";
import type { Day } from "../dates/day";
import { addEntry } from "../logbook/entryChanges";
import { edit, type Op, type RuleContext } from "../records/ops";
import { postpone } from "./dueChanges";
import { awaitsReading, isLaidUp, statusOf, type Job } from "./job";

export const isDueChore = (job: Job, today: Day): boolean =>
  !job.isDeadline && statusOf(job, today) !== "upcoming";

/** A chore with a defect stays open until it is marked done by itself. One that asks for a reading needs no work yet. */
export const coveredByAllDone = (chores: Job[]): Job[] =>
  chores.filter((job) => !job.defect && !awaitsReading(job));

export const noteDefect = (context: RuleContext, job: Job, note: string): Op =>
  addEntry(context, job.assetId, {
    type: "note",
    date: context.today,
    title: job.title,
    note,
    defectActivityId: job.id,
  });

const hasOps = (change: Op[]): boolean => change.length > 0;

export const layUp = (assets: Asset[], laidUpUntil: Day): Op[][] =>
  assets.map((asset) => edit(assetKind, asset, { laidUpUntil })).filter(hasOps);

/** An asset that is not laid up is left alone, or its overdue jobs would move to today. */
export const endLayUp = (assets: Asset[], today: Day): Op[][] =>
  layUp(
    assets.filter((asset) => isLaidUp(asset, today)),
    today,
  );

export const setPlace = (assets: Asset[], keptAt: string): Op[][] =>
  assets.map((asset) => edit(assetKind, asset, { keptAt })).filter(hasOps);

/** One op for each job that moves. A job that is due on `date` or later keeps its day. */
export function postponeJobs(context: RuleContext, assets: AssetDetails[], jobs: Job[], date: Day): Op[][] {
  const ids = new Set(jobs.map(({ id }) => id));
  const changeOf = (details: AssetDetails): Op[] =>
    details.activities
      .filter(({ id }) => ids.has(id))
      .flatMap((activity) => postpone(context, details, activity, date));
  return assets.map(changeOf).filter(hasOps);
}
