// What lists read: the card and the open jobs of each asset, rebuilt whenever it changes.
import { describeAsset, type AssetFields } from "@restoration/core/assets/asset";
import { coverOf, type AssetDetails } from "@restoration/core/assets/assetDetails";
import { placeKeyOf } from "@restoration/core/assets/place";
import type { Day } from "@restoration/core/dates/day";
import { conditionOf, newestValuation } from "@restoration/core/logbook/timeline";
import { openJobsOf, sortDayOf, type Job } from "@restoration/core/maintenance/job";
import { likenessOf } from "@restoration/core/maintenance/likeJobs";
import type { Money } from "@restoration/core/money/money";
import { fold, sortNameOf } from "@restoration/core/text/fold";
import type { SqlDriver } from "../../services/database/sqlDriver";
import type { FileRef } from "../../services/files/localFiles";
import { CARD_LINE, cardLineOf } from "./searchLines";
import { deleteRows, LIST, replaceRows } from "./sql";

export interface AssetCard extends Pick<
  AssetFields,
  "name" | "type" | "year" | "make" | "model" | "condition" | "archived" | "laidUpUntil" | "keptAt"
> {
  id: string;
  cover?: FileRef;
  value?: Money;
}

/** The words that the app shows for an asset's type and condition, so that search finds them too. */
export type LabelsOf = (card: AssetCard) => string[];

function cardOf(details: AssetDetails): AssetCard {
  const { id, name, type, year, make, model, archived, laidUpUntil, keptAt } = details.asset;
  const photo = coverOf(details);
  const cover = photo && { id: photo.id, storageKey: photo.storageKey };
  return {
    id,
    name,
    type,
    year,
    make,
    model,
    condition: conditionOf(details),
    archived,
    laidUpUntil,
    keptAt,
    cover,
    value: newestValuation(details.entries)?.amount,
  };
}

/** Due searches only these. In an asset's whole text, "battery" would find every job of any asset that has had one checked. */
const wordsOf = (texts: (string | undefined)[]): string => texts.map((text = "") => fold(text)).join(" ");

/** The first day on which any of an asset's chores is due. */
function choresFrom(jobs: Job[]): Day | null {
  const days = jobs.filter((job) => !job.isDeadline).map((job) => job.remindFrom);
  return days.sort()[0] ?? null;
}

/** `assets` maps each changed asset to its details, or to null if it is gone. */
export async function writeSummaries(
  sql: SqlDriver,
  assets: Map<string, AssetDetails | null>,
  labelsOf: LabelsOf,
): Promise<void> {
  if (!assets.size) return;
  const gone = [...assets].filter(([, details]) => !details).map(([id]) => id);
  const live = [...assets.values()].flatMap((details) =>
    details ? [{ card: cardOf(details), jobs: openJobsOf(details) }] : [],
  );
  await deleteRows(sql, "cards", "id", gone);
  if (gone.length)
    await sql.run(`delete from search where asset_id in ${LIST} and id = ?`, [
      JSON.stringify(gone),
      CARD_LINE,
    ]);
  const jobRows = live
    .flatMap(({ jobs }) => jobs)
    .map((job) => ({
      id: job.id,
      asset_id: job.assetId,
      critical: Number(job.critical),
      remind_from: job.remindFrom,
      overdue_from: job.overdueFrom,
      date_reason: job.dateReason ?? null,
      deadline: Number(job.isDeadline),
      likeness: likenessOf(job),
      words: wordsOf([job.title, job.renewal, job.policy?.insurer]),
      body: JSON.stringify(job),
    }));
  // Jobs lie all over the index of dates, so rewriting those that have not changed would cost a page each.
  await sql.run(`delete from jobs where asset_id in ${LIST} and body not in ${LIST}`, [
    JSON.stringify([...assets.keys()]),
    JSON.stringify(jobRows.map(({ body }) => body)),
  ]);
  await replaceRows(sql, "jobs", jobRows, { keepsExisting: true });
  await replaceRows(
    sql,
    "cards",
    live.map(({ card, jobs }) => ({
      id: card.id,
      archived: Number(card.archived),
      type: card.type,
      sort_name: sortNameOf(card.name),
      place_key: placeKeyOf(card.keptAt),
      chores_from: choresFrom(jobs),
      words: wordsOf([card.name, describeAsset(card), card.keptAt, ...labelsOf(card)]),
      year: card.year,
      next_due: jobs[0] ? sortDayOf(jobs[0]) : null,
      value: card.value?.hundredths ?? null,
      currency: card.value?.currency ?? null,
      body: JSON.stringify(card),
    })),
  );
  await replaceRows(
    sql,
    "search",
    live.map(({ card }) =>
      cardLineOf(card.id, [
        card.name,
        describeAsset(card),
        fold(card.make),
        fold(card.model),
        ...labelsOf(card),
      ]),
    ),
  );
}
