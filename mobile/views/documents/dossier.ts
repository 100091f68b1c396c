// An asset's provenance file, to hand to a buyer. What is switched off is never written into it.
import { t } from "@lingui/core/macro";
import { describeAsset } from "@restoration/core/assets/asset";
import type { AssetDetails } from "@restoration/core/assets/assetDetails";
import type { Certificate } from "@restoration/core/assets/certificate";
import type { Day } from "@restoration/core/dates/day";
import type { EntryType } from "@restoration/core/logbook/entry";
import { conditionOf, timelineOf, upkeepCost } from "@restoration/core/logbook/timeline";
import type { Meter } from "@restoration/core/meters/meter";
import { conditionLabel, identityHints, typeLabel } from "../../utils/assetWords";
import { entryWords } from "../../utils/entryWords";
import { inSection, type FieldSections } from "../../utils/fieldSections";
import { fieldLabels } from "../../utils/fieldWords";
import { dotted, formatDay, formatMoney, formatTotals } from "../../utils/format";
import { currentReadingWords, meterHistoryWords, meterLabel, serialWords } from "../../utils/meterWords";
import { markup, type Html } from "./html";
import { factTable, pageOf, section } from "./page";
import { withoutPrices } from "./withoutPrices";

/** What a stranger should not see is off until the owner switches it on. */
export const DEFAULT_SECTIONS = {
  cover: true,
  identity: true,
  // They can say where it is stored, or what it cost.
  facts: false,
  history: true,
  awards: true,
  service: true,
  prices: false,
  policy: false,
  // A mooring licence says where a boat lies.
  certificates: false,
  titleNo: false,
  keptAt: false,
  archiveNotes: false,
};
export type DossierSections = typeof DEFAULT_SECTIONS;

export const sectionLabels = (): Record<keyof DossierSections, string> => ({
  cover: t`Cover photo`,
  identity: t`Identity`,
  facts: t`Your own facts`,
  history: t`History`,
  awards: t`Awards`,
  service: t`Service record`,
  prices: t`Prices and valuations`,
  policy: t`Policy`,
  certificates: t`Certificates`,
  titleNo: t`Title number`,
  keptAt: t`Where it is kept`,
  archiveNotes: t`Archive notes`,
});

const paragraph = (text: string): Html | false => !!text && markup`<p>${text}</p>`;

type FactRow = Parameters<typeof factTable>[0][number];

function meterRowsOf(meter: Meter): FactRow[] {
  const label = meterLabel(meter);
  return [
    [label, dotted(currentReadingWords(meter), serialWords(meter))],
    ...meterHistoryWords(meter).map((words): FactRow => [t`${label} meter`, words]),
  ];
}

function fieldRowsOf(details: AssetDetails): FieldSections<keyof DossierSections, FactRow> {
  const { asset } = details;
  const labels = fieldLabels();
  const condition = conditionOf(details);
  return {
    type: ["identity", [labels.type, typeLabel(asset.type)]],
    make: ["identity", [labels.make, asset.make]],
    model: ["identity", [labels.model, asset.model]],
    year: ["identity", [labels.year, asset.year]],
    vin: ["identity", [identityHints(asset.type).vin ?? labels.vin, asset.vin]],
    registrationNo: ["identity", [labels.registrationNo, asset.registrationNo]],
    registrationExpiry: [
      "identity",
      [labels.registrationExpiry, asset.registrationExpiry && formatDay(asset.registrationExpiry)],
    ],
    condition: ["identity", [labels.condition, condition && conditionLabel(condition)]],
    titleNo: ["titleNo", [labels.titleNo, asset.titleNo]],
    keptAt: ["keptAt", [labels.keptAt, asset.keptAt]],
    insurer: ["policy", [labels.insurer, asset.insurer]],
    policyNo: ["policy", [labels.policyNo, asset.policyNo]],
    insuranceExpiry: [
      "policy",
      [labels.insuranceExpiry, asset.insuranceExpiry && formatDay(asset.insuranceExpiry)],
    ],
    agreedValue: ["policy", [labels.agreedValue, asset.agreedValue && formatMoney(asset.agreedValue)]],
    premium: ["policy", [labels.premium, asset.premium && formatMoney(asset.premium)]],
    insurerContact: ["policy", [labels.insurerContact, asset.insurerContact]],
    name: null,
    history: null,
    awards: null,
    archiveNotes: null,
    registrationLead: null,
    registrationNotRenewed: null,
    insuranceLead: null,
    insuranceNotRenewed: null,
    laidUpUntil: null,
    coverPhotoId: null,
    archived: null,
  };
}

function certificateRow({ name, issuer, number, expiry }: Certificate): FactRow {
  const date = formatDay(expiry);
  return [name, dotted(issuer, number, expiry ? t`until ${date}` : t`no expiry given`)];
}

export function dossierHtml(whole: AssetDetails, on: DossierSections, today: Day, coverUri?: string): string {
  // Before prices are taken out, when two bills would look like two bare ticks.
  const drawn = { ...whole, entries: timelineOf(whole) };
  const details = on.prices ? drawn : withoutPrices(drawn);
  const { asset, facts, entries } = details;
  const labels = fieldLabels();

  const entryTable = (type: EntryType): Html | false => {
    const rows = entries
      .filter((entry) => entry.type === type)
      .map((entry) => {
        const { headline, subline } = entryWords(entry, details.meters);
        return markup`<tr><th class="date">${formatDay(entry.date)}</th><td><b>${headline}</b>${subline && markup`<br>${subline}`}${entry.note && markup`<div class="quiet">${entry.note}</div>`}</td></tr>`;
      });
    return rows.length > 0 && markup`<table>${rows}</table>`;
  };

  const rows = fieldRowsOf(details);
  const upkeep = on.prices && formatTotals(upkeepCost(entries.filter(({ type }) => type === "service")));

  return pageOf(
    asset.name,
    today,
    markup`<p class="kicker">${t`Dossier`}</p><h1>${asset.name}</h1><p class="lead">${describeAsset(asset)}</p>${[
      on.cover && !!coverUri && markup`<img class="cover" alt="" src="${coverUri}">`,
      section(
        t`Identity`,
        on.identity && factTable([...inSection(rows, "identity"), ...details.meters.flatMap(meterRowsOf)]),
        on.titleNo && factTable(inSection(rows, "titleNo")),
        on.keptAt && factTable(inSection(rows, "keptAt")),
        on.facts && factTable(facts.map(({ label, value }) => [label, value])),
      ),
      on.history && section(labels.history, paragraph(asset.history), entryTable("history")),
      on.awards && section(labels.awards, paragraph(asset.awards), entryTable("award")),
      on.service &&
        section(t`Service record`, entryTable("service"), paragraph(upkeep ? t`In all: ${upkeep}` : "")),
      on.prices && section(t`Valuations`, entryTable("valuation")),
      on.policy && section(t`Insurance`, factTable(inSection(rows, "policy"))),
      on.certificates && section(t`Certificates`, factTable(details.certificates.map(certificateRow))),
      on.archiveNotes && section(labels.archiveNotes, paragraph(asset.archiveNotes)),
    ]}`,
  );
}
