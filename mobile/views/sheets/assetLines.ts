// How the rows of a sheet of assets read in the preview.
import { plural, t } from "@lingui/core/macro";
import { describeAsset, type AssetFields } from "@restoration/core/assets/asset";
import type { AssetRow } from "@restoration/core/importing/assetRow";
import type { AssetGaps, KnownAsset } from "@restoration/core/importing/knownAssets";
import { conditionLabel, typeLabel } from "../../utils/assetWords";
import { fieldLabel } from "../../utils/fieldWords";
import { dotted, formatDay, formatMeter, formatMoney } from "../../utils/format";
import { meterUnitLabel } from "../../utils/meterWords";
import type { PreviewLine } from "./importWords";

function purchaseWords({ date, amount }: NonNullable<AssetRow["purchase"]>): string {
  const [day, price] = [formatDay(date), amount && formatMoney(amount)];
  return price ? t`bought ${day} for ${price}` : t`bought ${day}`;
}

function certificateWords({ name, expiry }: AssetRow["certificates"][number]): string {
  const day = formatDay(expiry);
  return t`${name} until ${day}`;
}

function detailOf({ fields, valuation, facts, certificates, meter, purchase }: AssetRow): string {
  const { type, condition, keptAt } = fields;
  const described = describeAsset(fields as AssetFields);
  const insured = fields.insuranceExpiry && formatDay(fields.insuranceExpiry);
  const registered = fields.registrationExpiry && formatDay(fields.registrationExpiry);
  return dotted(
    described !== fields.name && described,
    type && typeLabel(type),
    condition && conditionLabel(condition),
    valuation && formatMoney(valuation.amount),
    meter && (meter.value ? formatMeter(meter.value, meter.unit) : meterUnitLabel(meter.unit)),
    insured && t`insured until ${insured}`,
    registered && t`registered until ${registered}`,
    ...certificates.map(certificateWords),
    purchase && purchaseWords(purchase),
    keptAt && t`kept at ${keptAt}`,
    facts.length && plural(facts.length, { one: "# fact", other: "# facts" }),
  );
}

export const newAssetLine = (row: AssetRow): PreviewLine => ({
  line: row.line,
  type: row.fields.type,
  words: () => ({ label: row.fields.name, detail: detailOf(row) }),
});

const gapNames = ({ fields, facts, certificates, valuation, meter, purchase }: AssetGaps): string[] => [
  ...Object.keys(fields).map(fieldLabel),
  ...(valuation ? [fieldLabel("valuation")] : []),
  ...(meter ? [fieldLabel("meter")] : []),
  ...(purchase ? [t`Purchase`] : []),
  ...certificates.map(({ name }) => name),
  ...facts.map(({ label }) => label),
];

export const knownAssetLine = ({ row, details, gaps, differences }: KnownAsset): PreviewLine => ({
  line: row.line,
  isKnown: true,
  type: row.fields.type,
  words: () => {
    const { name } = details.asset;
    const [filled, kept] = [gaps && gapNames(gaps).join(", "), differences.map(fieldLabel).join(", ")];
    const sentences = [
      name !== row.fields.name && t`You have it as “${name}”.`,
      filled ? t`Fills in: ${filled}.` : t`Nothing changes.`,
      kept && t`The sheet differs, and yours stays: ${kept}.`,
    ];
    return { label: row.fields.name, detail: sentences.filter(Boolean).join(" ") };
  },
});
