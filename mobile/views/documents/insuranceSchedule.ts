// One policy's assets, or the whole collection, on a few pages for an insurer.
import { plural, t } from "@lingui/core/macro";
import { describeAsset } from "@restoration/core/assets/asset";
import { coverOf, type AssetDetails } from "@restoration/core/assets/assetDetails";
import type { Attachment } from "@restoration/core/attachments/attachment";
import type { Day } from "@restoration/core/dates/day";
import { evidencePhotosOf, photoDayOf, scheduleTotalsOf } from "@restoration/core/handover/schedule";
import { conditionOf, newestValuation } from "@restoration/core/logbook/timeline";
import type { Meter } from "@restoration/core/meters/meter";
import type { EmbeddedPhotos } from "../../hooks/queries/files";
import { conditionLabel, identityLabels, typeLabel } from "../../utils/assetWords";
import { fieldLabels } from "../../utils/fieldWords";
import { dotted, formatDay, formatMoney } from "../../utils/format";
import { currentReadingWords, meterLabel } from "../../utils/meterWords";
import { markup, type Html } from "./html";
import { factTable, pageOf, plates, quiet, section, type FactRow } from "./page";

export interface ScheduleOptions {
  today: Day;
  owner: { name: string; address: string; email: string };
  /** The insurer and number, where it is for one policy. */
  policy?: string;
  showsPlaces: boolean;
  showsPhotoPages: boolean;
}

const labelled = (label: string, value: string): Html | false =>
  !!value && markup`<div><span class="quiet">${label}</span> <span class="unbroken">${value}</span></div>`;

function meterLine(meter: Meter): Html | false {
  const last = meter.readings.at(-1);
  return (
    !!last && markup`${labelled(meterLabel(meter), currentReadingWords(meter))}${quiet(formatDay(last.date))}`
  );
}

function expiryLine(expiry: Day | null, today: Day): Html | false {
  const date = formatDay(expiry);
  if (!expiry) return false;
  return expiry < today
    ? markup`<div class="warning">${t`Expired ${date}`}</div>`
    : quiet(t`Expires ${date}`);
}

function rowOf(details: AssetDetails, photo: Html | false, options: ScheduleOptions): Html {
  const { asset, entries, meters } = details;
  const labels = fieldLabels();
  const valuation = newestValuation(entries);
  const condition = conditionOf(details);
  const kind = dotted(typeLabel(asset.type), condition && conditionLabel(condition));
  const valued =
    valuation &&
    markup`${formatMoney(valuation.amount)}${quiet(valuation.by)}${quiet(formatDay(valuation.date))}`;
  return markup`<tr>${photo}
    <td><b>${asset.name}</b><div>${describeAsset(asset)}</div>${quiet(kind)}${options.showsPlaces && labelled(labels.keptAt, asset.keptAt)}</td>
    <td>${labelled(identityLabels(asset.type).vin, asset.vin)}${labelled(t`Registration`, asset.registrationNo)}${meters.map(meterLine)}</td>
    <td class="amount">${valued ?? quiet(t`Not valued`)}</td>
    <td class="amount">${asset.agreedValue && markup`<b>${formatMoney(asset.agreedValue)}</b>`}${!options.policy && [quiet(asset.insurer), quiet(asset.policyNo)]}${expiryLine(asset.insuranceExpiry, options.today)}</td>
  </tr>`;
}

function totalsOf(assets: AssetDetails[]): Html {
  const { valued, agreed } = scheduleTotalsOf(assets);
  const rowsOf = ({ totals }: typeof valued): FactRow[] =>
    totals.map((sum) => [sum.currency, formatMoney(sum)]);
  const unvalued = plural(valued.lacking, {
    one: "# asset has no valuation.",
    other: "# assets have no valuation.",
  });
  const notAgreed = plural(agreed.lacking, {
    one: "# asset has no agreed value.",
    other: "# assets have no agreed value.",
  });
  return markup`<div class="together">${[
    section(t`Total of valuations`, factTable(rowsOf(valued)), quiet(valued.lacking > 0 && unvalued)),
    agreed.totals.length > 0 &&
      section(t`Total of agreed values`, factTable(rowsOf(agreed)), quiet(agreed.lacking > 0 && notAgreed)),
  ]}</div>`;
}

function photoPage(details: AssetDetails, photos: EmbeddedPhotos): Html | false {
  const captionOf = (photo: Attachment): string => {
    const date = formatDay(photoDayOf(photo));
    return dotted(photo.takenAt ? t`Taken ${date}` : t`Added ${date}`, photo.caption);
  };
  const { asset } = details;
  const figures = plates(
    evidencePhotosOf(details).map((photo) => ({ uri: photos.get(photo.id), caption: captionOf(photo) })),
  );
  const heading = markup`<h3>${asset.name}</h3>${quiet(dotted(describeAsset(asset), asset.vin, asset.registrationNo))}`;
  return figures && markup`<div class="together">${heading}${figures}</div>`;
}

export function insuranceScheduleHtml(
  assets: AssetDetails[],
  photos: EmbeddedPhotos,
  options: ScheduleOptions,
): string {
  const { today, owner, policy } = options;
  const coverUriOf = (details: AssetDetails): string | undefined => photos.get(coverOf(details)?.id ?? "");
  const hasCovers = assets.some(coverUriOf);
  const photoCell = (uri: string | undefined): Html | false =>
    hasCovers && markup`<td>${uri && markup`<img class="thumbnail" alt="" src="${uri}">`}</td>`;
  const photoPages = options.showsPhotoPages ? assets.map((details) => photoPage(details, photos)) : [];
  const title = t`Insurance schedule`;
  const count = plural(assets.length, { one: "# asset", other: "# assets" });
  return pageOf(
    dotted(title, owner.name),
    today,
    markup`<h1>${title}</h1><p class="lead">${dotted(policy, count, formatDay(today))}</p>
    <p>${owner.name && markup`<b>${owner.name}</b>\n`}${owner.address && `${owner.address}\n`}${owner.email}</p>
    <table class="dense">
      <thead><tr>${hasCovers && markup`<th style="width: 13%">${t`Photo`}</th>`}<th>${t`Asset`}</th><th>${t`Identifiers`}</th><th class="amount" style="width: 17%">${t`Valuation`}</th><th class="amount" style="width: 19%">${policy ? t`Agreed value` : t`Agreed value, policy`}</th></tr></thead>
      <tbody>${assets.map((details) => rowOf(details, photoCell(coverUriOf(details)), options))}</tbody>
    </table>${totalsOf(assets)}${photoPages.some(Boolean) && markup`<div class="new-page">${photoPages}</div>`}`,
  );
}
