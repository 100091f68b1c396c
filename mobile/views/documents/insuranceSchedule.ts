// The whole collection on a few pages, for an insurer.
import { plural, t } from "@lingui/core/macro";
import { describeAsset } from "@restoration/core/assets/asset";
import type { AssetDetails } from "@restoration/core/assets/assetDetails";
import type { Day } from "@restoration/core/dates/day";
import { conditionOf, newestValuation } from "@restoration/core/logbook/timeline";
import { totalsByCurrency } from "@restoration/core/money/money";
import { conditionLabel, identityHints, typeLabel } from "../../utils/assetWords";
import { fieldLabels } from "../../utils/fieldWords";
import { dotted, formatDay, formatMoney } from "../../utils/format";
import { markup, type Html } from "./html";
import { factTable, pageOf, section } from "./page";

const quiet = (text: string | false | null | undefined): Html | false =>
  !!text && markup`<div class="quiet">${text}</div>`;
const labelled = (label: string, value: string): Html | false =>
  !!value && markup`<div><span class="quiet">${label}</span> ${value}</div>`;

function rowOf({ asset, entries }: AssetDetails, today: Day, photo: Html | false): Html {
  const valuation = newestValuation(entries);
  const condition = conditionOf({ asset, entries });
  const hints = identityHints(asset.type);
  const date = formatDay(asset.insuranceExpiry);
  const agreed = asset.agreedValue && formatMoney(asset.agreedValue);
  const expiry =
    asset.insuranceExpiry &&
    (asset.insuranceExpiry < today
      ? markup`<div class="warning">${t`Expired ${date}`}</div>`
      : quiet(t`Expires ${date}`));
  return markup`<tr>${photo}
    <td><b>${asset.name}</b><div>${describeAsset(asset)}</div>${quiet(dotted(typeLabel(asset.type), condition && conditionLabel(condition)))}</td>
    <td>${labelled(hints.vin ?? fieldLabels().vin, asset.vin)}${labelled(t`Registration`, asset.registrationNo)}</td>
    <td><div>${asset.insurer}</div><div>${asset.policyNo}</div>${expiry}</td>
    <td class="amount">${valuation ? markup`<b>${formatMoney(valuation.amount)}</b>${quiet(formatDay(valuation.date))}` : quiet(t`Not valued`)}${quiet(agreed && t`Agreed ${agreed}`)}</td>
  </tr>`;
}

/** `photos` holds a data address for each asset that has a cover. */
export function insuranceScheduleHtml(
  assets: AssetDetails[],
  photos: Map<string, string>,
  owner: string,
  today: Day,
): string {
  const values = assets.flatMap(({ entries }) => newestValuation(entries)?.amount ?? []);
  const unvalued = assets.length - values.length;
  const photoCell = ({ asset }: AssetDetails): Html | false =>
    photos.size > 0 &&
    markup`<td>${photos.has(asset.id) && markup`<img class="thumbnail" alt="" src="${photos.get(asset.id)}">`}</td>`;
  const totals = section(
    t`Total value`,
    factTable(totalsByCurrency(values).map((total) => [total.currency, formatMoney(total)])),
    unvalued > 0 &&
      markup`<p class="quiet">${plural(unvalued, { one: "# asset has no valuation.", other: "# assets have no valuation." })}</p>`,
  );
  return pageOf(
    t`Insurance schedule`,
    today,
    markup`<h1>${t`Insurance schedule`}</h1><p class="lead">${dotted(plural(assets.length, { one: "# asset", other: "# assets" }), owner)}</p>
    <table class="dense">
      <thead><tr>${photos.size > 0 && markup`<th style="width: 14%">${t`Photo`}</th>`}<th>${t`Asset`}</th><th>${t`Identifiers`}</th><th style="width: 22%">${t`Policy`}</th><th class="amount" style="width: 18%">${t`Valuation`}</th></tr></thead>
      <tbody>${assets.map((details) => rowOf(details, today, photoCell(details)))}</tbody>
    </table><div style="break-inside: avoid">${totals}</div>`,
  );
}
