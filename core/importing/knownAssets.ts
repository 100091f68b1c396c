// The rows of a sheet that the collection has already, and what they could fill in.
import type { AssetFields } from "../assets/asset";
import type { AssetDetails } from "../assets/assetDetails";
import { conditionOf, newestValuation } from "../logbook/timeline";
import type { FieldValues } from "../records/record";
import { ASSET_LAYOUT } from "./assetLayout";
import type { AssetRow } from "./assetRow";
import { comparable, differ, isEmpty, matchRows, type Likeness } from "./matching";
import type { Reader } from "./reader";

/** What a row has and its asset lacks. */
export type AssetGaps = Omit<AssetRow, "line" | "fields"> & { fields: Partial<AssetFields> };

export interface KnownAsset {
  row: AssetRow;
  details: AssetDetails;
  /** Left out if there are none, or the owner wants none filled. */
  gaps?: AssetGaps;
  /** The fields and certificates in which the row says something else. The asset's own stay. */
  differences: string[];
}

const PARTS = ["name", "vin", "registrationNo", "year", "make", "model"] as const;
type Part = (typeof PARTS)[number];
type Identity = Record<Part, string> & { shownName: string; description: string };

const MODERN_VIN_LENGTH = 17;

/** Empty unless it could tell one asset from another. */
export const vinKeyOf = (vin = ""): string => (/[1-9]/.test(vin) ? comparable(vin) : "");

function identityOf(fields: Partial<AssetFields>): Identity {
  const parts = PARTS.map((part) => [part, comparable(String(fields[part] ?? ""))]);
  const { name = "", make, model = "", year } = fields;
  const description = comparable(make && model ? make + model : name.replace(String(year), "").trim());
  return { ...Object.fromEntries(parts), vin: vinKeyOf(fields.vin), shownName: name, description };
}

const agreeIn =
  (...parts: Part[]) =>
  (a: Identity, b: Identity): boolean =>
    parts.every((part) => !a[part] || !b[part] || a[part] === b[part]);

const LIKENESSES: Likeness<Identity>[] = [
  { keyOf: (asset) => PARTS.map((part) => asset[part]).join("\n") },
  // Two makers may have used one short chassis number.
  {
    keyOf: ({ vin }) => vin,
    agree: (a, b) =>
      a.name === b.name || (!!a.make && a.make === b.make) || a.vin.length >= MODERN_VIN_LENGTH,
  },
  { keyOf: ({ name }) => name, agree: agreeIn("vin", "registrationNo", "year", "make") },
  {
    keyOf: ({ registrationNo, make }) => /\d/.test(registrationNo) && !!make && `${registrationNo} ${make}`,
    agree: agreeIn("vin", "year", "model"),
  },
  { keyOf: ({ vin }) => vin, agree: agreeIn("make"), isDoubtful: true },
  { keyOf: ({ name }) => name, isDoubtful: true },
  {
    keyOf: ({ registrationNo }) => /\d/.test(registrationNo) && registrationNo,
    agree: agreeIn("vin"),
    isDoubtful: true,
  },
  {
    keyOf: ({ year, make, model }) => !!make && [year, make, model].join("\n"),
    agree: agreeIn("vin", "registrationNo"),
    isDoubtful: true,
  },
  // "Alvis TD21" of 1961, and the "1961 Alvis TD21" that the app proposed as its name.
  {
    keyOf: ({ description }) => description,
    agree: agreeIn("vin", "registrationNo", "year"),
    isDoubtful: true,
  },
];

/** By line. */
export function matchAssets(
  reader: Reader,
  rows: AssetRow[],
  collection: AssetDetails[],
): Map<number, { details: AssetDetails }> {
  if (!collection.length) return new Map();
  return matchRows(
    reader,
    rows.map(({ line, fields }) => ({ ...identityOf(fields), line })),
    collection.map((details) => ({ ...identityOf(details.asset), details })),
    { likenesses: LIKENESSES, kind: "sameAsset", nameOf: ({ shownName }) => shownName },
  );
}

export function compareAsset(row: AssetRow, details: AssetDetails): KnownAsset {
  const { entries, meters } = details;
  const held: FieldValues = { ...details.asset, condition: conditionOf(details) };
  const given = Object.entries(row.fields).filter(([field]) => !ASSET_LAYOUT.fields[field]?.isInternal);
  const labels = new Set(details.facts.map(({ label }) => comparable(label)));
  const expiries = new Map(details.certificates.map(({ name, expiry }) => [comparable(name), expiry]));
  const valued = newestValuation(entries);
  const isUnread = meters.length < 2 && !meters[0]?.readings.length;
  const fitsMeter = isUnread && !differ(meters[0]?.unit, row.meter?.unit) && !meters[0]?.item?.name;

  const gaps: AssetGaps = {
    fields: Object.fromEntries(given.filter(([field]) => isEmpty(held[field]))),
    facts: row.facts.filter(({ label }) => !labels.has(comparable(label))),
    certificates: row.certificates.filter(({ name }) => !expiries.has(comparable(name))),
    valuation: valued ? undefined : row.valuation,
    meter: fitsMeter && row.meter?.value ? row.meter : undefined,
    purchase: entries.some(({ event }) => event === "bought") ? undefined : row.purchase,
  };
  const differences = [
    ...given
      .filter(([field, value]) => field !== "name" && differ(value, held[field]))
      .map(([field]) => field),
    ...(differ(row.valuation?.amount, valued?.amount) ? ["valuation"] : []),
    ...row.certificates.flatMap(({ name, expiry }) =>
      differ(expiry, expiries.get(comparable(name))) ? name : [],
    ),
  ];
  const hasGaps = Object.values({ ...gaps, fields: Object.keys(gaps.fields) }).some((gap) => !isEmpty(gap));
  return { row, details, differences, gaps: hasGaps ? gaps : undefined };
}
