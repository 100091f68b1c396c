// What an insurance schedule lists and adds up.
import type { AssetDetails } from "../assets/assetDetails";
import type { Attachment } from "../attachments/attachment";
import { localDay, type Day } from "../dates/day";
import { newestValuation } from "../logbook/timeline";
import { totalsByCurrency, type Money } from "../money/money";
import { timeOf } from "../sync/stamp";
import { compareText } from "../text/fold";

const PHOTOS_PER_ASSET = 6;

/** The day that it was taken or, where the camera did not say, added. */
export const photoDayOf = ({ takenAt, record }: Attachment): Day =>
  takenAt?.slice(0, 10) ?? localDay(timeOf(record.created));

/** The newest that show it as it is: an insurer has no use for how it was found, or for another's. */
export const evidencePhotosOf = ({ attachments }: AssetDetails): Attachment[] =>
  attachments
    .filter(({ place, category }) => place === "album" && (category === "final" || category === "after"))
    .sort((a, b) => compareText(photoDayOf(a), photoDayOf(b)))
    .slice(-PHOTOS_PER_ASSET);

export interface Total {
  totals: Money[];
  /** How many assets have no such figure. */
  lacking: number;
}

function totalOf(figures: (Money | null | undefined)[]): Total {
  const known = figures.flatMap((figure) => figure ?? []);
  return { totals: totalsByCurrency(known), lacking: figures.length - known.length };
}

export const scheduleTotalsOf = (assets: AssetDetails[]): { valued: Total; agreed: Total } => ({
  valued: totalOf(assets.map(({ entries }) => newestValuation(entries)?.amount)),
  agreed: totalOf(assets.map(({ asset }) => asset.agreedValue)),
});
