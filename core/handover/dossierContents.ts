// What a dossier tells, sorted for reading, from the records that were disclosed for it.
import { assetDetailsOf, type AssetDetails } from "../assets/assetDetails";
import type { Attachment } from "../attachments/attachment";
import { choreTickTest, countChores, FEWEST_TO_FOLD, type ChoreCount } from "../logbook/chores";
import type { Entry } from "../logbook/entry";
import { timelineOf } from "../logbook/timeline";
import type { Money } from "../money/money";
import { papersOf, type Paper } from "../papers/paper";
import { budgetOf } from "../projects/budget";
import { projectDetailsOf, type ProjectDetails } from "../projects/projectDetails";
import { totalHours } from "../projects/timeLog";
import { groupBy } from "../records/groupBy";
import type { StoredRecord } from "../records/record";
import { compareText } from "../text/fold";
import { albumPhotosIn } from "./disclosure";

/** Numbered from 1, oldest first. A pack's files carry the same numbers. */
export type NumberedPaper = Paper & { number: number };

export const numberedPapersOf = (disclosed: StoredRecord[]): NumberedPaper[] =>
  papersOf(disclosed).map((paper, index) => ({ ...paper, number: index + 1 }));

export interface Restoration {
  project: ProjectDetails["project"];
  hours: number;
  spent: Money | null;
  photos: Attachment[];
  papers: NumberedPaper[];
}

export interface DossierContents {
  details: AssetDetails;
  /** Those that no restoration shows, without the cover. */
  photos: Attachment[];
  restorations: Restoration[];
  work: Entry[];
  chores: ChoreCount[];
  papers: NumberedPaper[];
}

const STAGES: Attachment["category"][] = ["before", "after", "final", "reference"];
const byStage = (a: Attachment, b: Attachment): number =>
  STAGES.indexOf(a.category) - STAGES.indexOf(b.category);

function restorationOf(details: ProjectDetails, photos: Attachment[], papers: NumberedPaper[]): Restoration {
  const { project, time } = details;
  const hundredths = budgetOf(details).total.actual;
  return {
    project,
    hours: totalHours(time),
    spent: hundredths ? { hundredths, currency: project.currency } : null,
    photos: photos.filter(({ record }) => record.projectId === project.id).sort(byStage),
    papers: papers.filter(({ pages }) => pages[0].record.projectId === project.id),
  };
}

export function dossierContentsOf(disclosed: StoredRecord[]): DossierContents | null {
  const byProject = groupBy(disclosed, ({ projectId }) => projectId);
  const details = assetDetailsOf(byProject.get(null) ?? []);
  if (!details) return null;
  const photos = albumPhotosIn(disclosed);
  const papers = numberedPapersOf(disclosed);
  const restorations = [...byProject.values()]
    .flatMap((records) => projectDetailsOf(records) ?? [])
    .filter(({ project }) => project.status === "done")
    .sort((a, b) => compareText(a.project.endDate ?? "", b.project.endDate ?? ""))
    .map((project) => restorationOf(project, photos, papers));

  // Two bills for one job and day look like two ticks once their costs are out, so work is never merged here.
  const isChoreTick = choreTickTest(details);
  const chores = countChores(timelineOf(details).filter(isChoreTick)).filter(
    ({ ticks }) => ticks.length >= FEWEST_TO_FOLD,
  );
  const summedTitles = new Set(chores.map(({ title }) => title));
  const work = details.entries.filter(
    (entry) => entry.type === "service" && !(isChoreTick(entry) && summedTitles.has(entry.title)),
  );

  const shownIds = new Set(restorations.flatMap((restoration) => restoration.photos.map(({ id }) => id)));
  const others = photos.filter(({ id }) => id !== details.asset.coverPhotoId && !shownIds.has(id));
  return { details, photos: others.sort(byStage), restorations, work, chores, papers };
}
