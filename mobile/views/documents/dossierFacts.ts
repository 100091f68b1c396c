// The dossier's tables of plain facts, and the lines that sum the asset up on its first page.
import { plural, t } from "@lingui/core/macro";
import type { AssetDetails } from "@restoration/core/assets/assetDetails";
import type { Certificate } from "@restoration/core/assets/certificate";
import { yearOf } from "@restoration/core/dates/day";
import type { DossierContents } from "@restoration/core/handover/dossierContents";
import type { Entry } from "@restoration/core/logbook/entry";
import { conditionOf, newestValuation } from "@restoration/core/logbook/timeline";
import type { Meter } from "@restoration/core/meters/meter";
import { conditionLabel, identityLabels, typeLabel } from "../../utils/assetWords";
import { entryWords } from "../../utils/entryWords";
import { inSection, type FieldSections } from "../../utils/fieldSections";
import { fieldLabels } from "../../utils/fieldWords";
import { dotted, formatDay, formatMoney, formatNumber, formatSpan } from "../../utils/format";
import { currentReadingWords, meterHistoryWords, meterLabel, serialWords } from "../../utils/meterWords";
import type { FactRow } from "./page";

function meterRowsOf(meter: Meter): FactRow[] {
  const label = meterLabel(meter);
  const last = meter.readings.at(-1);
  return [
    [label, dotted(currentReadingWords(meter), last && formatDay(last.date), serialWords(meter))],
    ...meterHistoryWords(meter).map((words): FactRow => [t`${label} meter`, words]),
  ];
}

function fieldRowsOf(details: AssetDetails): FieldSections<"identity" | "policy", FactRow> {
  const { asset } = details;
  const labels = { ...fieldLabels(), ...identityLabels(asset.type) };
  const condition = conditionOf(details);
  return {
    type: ["identity", [labels.type, typeLabel(asset.type)]],
    make: ["identity", [labels.make, asset.make]],
    model: ["identity", [labels.model, asset.model]],
    year: ["identity", [labels.year, asset.year]],
    vin: ["identity", [labels.vin, asset.vin]],
    registrationNo: ["identity", [labels.registrationNo, asset.registrationNo]],
    registrationExpiry: [
      "identity",
      [labels.registrationExpiry, asset.registrationExpiry && formatDay(asset.registrationExpiry)],
    ],
    condition: ["identity", [labels.condition, condition && conditionLabel(condition)]],
    titleNo: ["identity", [labels.titleNo, asset.titleNo]],
    keptAt: ["identity", [labels.keptAt, asset.keptAt]],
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

export const identityRowsOf = (details: AssetDetails): FactRow[] => [
  ...inSection(fieldRowsOf(details), "identity"),
  ...details.facts.map(({ label, value }): FactRow => [label, value]),
  ...details.meters.flatMap(meterRowsOf),
];

export const policyRowsOf = (details: AssetDetails): FactRow[] => inSection(fieldRowsOf(details), "policy");

export function certificateWords({ issuer, number, expiry }: Certificate, today: string): string {
  const date = formatDay(expiry);
  const term = expiry && (expiry < today ? t`expired ${date}` : t`until ${date}`);
  return dotted(issuer, number, term ?? t`no expiry given`);
}

export function yearsOf(entries: Entry[]): string {
  const years = entries.flatMap(({ date }) => (date ? yearOf(date) : []));
  return formatSpan(String(years[0] ?? ""), String(years.at(-1) ?? ""));
}

/** Each says only what the pages after it bear out. */
export function highlightsOf({ details, restorations, work, papers }: DossierContents): string[] {
  const restoration = restorations.at(-1);
  const hours = restoration?.hours && formatNumber(restoration.hours);
  const ended = restoration?.project.endDate && yearOf(restoration.project.endDate);
  const award = details.entries.filter(({ type }) => type === "award").at(-1);
  const awardWords = award && entryWords(award);
  const valuation = newestValuation(details.entries);
  const years = yearsOf(work);
  return [
    restoration &&
      dotted(restoration.project.name, ended && t`finished ${ended}`, hours && t`${hours} hours`),
    awardWords && dotted(awardWords.headline, awardWords.subline, award.date && yearOf(award.date)),
    valuation &&
      dotted(entryWords(valuation).headline, valuation.by, valuation.date && formatDay(valuation.date)),
    work.length > 1 && t`Work on record, ${years}`,
    papers.length > 0 && plural(papers.length, { one: "# paper in the file", other: "# papers in the file" }),
  ].filter((line): line is string => !!line);
}
