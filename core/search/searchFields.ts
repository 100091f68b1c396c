// How each field of a record is searched. A field that is not says so with null.
import { assetKind } from "../assets/asset";
import { certificateKind } from "../assets/certificate";
import { factKind } from "../assets/fact";
import { attachmentKind } from "../attachments/attachment";
import { entryKind } from "../logbook/entry";
import { meterKind } from "../meters/meter";
import { toTypedHundredths } from "../money/hundredths";
import type { Money } from "../money/money";
import type { FieldsOf, Kind } from "../records/kind";
import type { StoredRecord } from "../records/record";
import type { SearchSource } from "./searchText";

export type SearchedAs = "prose" | "identifier" | "day" | "money";
type Searched<K extends Kind> = Record<keyof FieldsOf<K>, SearchedAs | null>;

const asset: Searched<typeof assetKind> = {
  // These six are searched as the card shows them: "1967 Ford Mustang", "Car", "2 Excellent".
  name: null,
  year: null,
  make: null,
  model: null,
  type: null,
  condition: null,
  vin: "identifier",
  keptAt: "prose",
  titleNo: "identifier",
  registrationNo: "identifier",
  registrationExpiry: "day",
  registrationLead: null,
  registrationNotRenewed: null,
  insurer: "prose",
  policyNo: "identifier",
  insuranceExpiry: "day",
  insuranceLead: null,
  insuranceNotRenewed: null,
  agreedValue: "money",
  premium: "money",
  insurerContact: "prose",
  history: "prose",
  awards: "prose",
  archiveNotes: "prose",
  laidUpUntil: null,
  coverPhotoId: null,
  archived: null,
};

const fact: Searched<typeof factKind> = { label: "prose", value: "prose", sortOrder: null, isPublic: null };
const meter: Searched<typeof meterKind> = { name: "prose", serialNo: "identifier", unit: null };

const certificate: Searched<typeof certificateKind> = {
  name: "prose",
  number: "identifier",
  issuer: "prose",
  expiry: "day",
  termMonths: null,
  notifyDaysBefore: null,
  notRenewed: null,
};

const entry: Searched<typeof entryKind> = {
  date: "day",
  title: "prose",
  note: "prose",
  privateNote: "prose",
  amount: "money",
  by: "prose",
  awardClass: "prose",
  result: "prose",
  owner: "prose",
  issuerBefore: "prose",
  numberBefore: "identifier",
  type: null,
  writtenOn: null,
  readings: null,
  activityIds: null,
  renewal: null,
  certificateId: null,
  renewedUntil: null,
  expiryBefore: null,
  event: null,
  condition: null,
  conditionBefore: null,
  defectActivityId: null,
};

const attachment: Searched<typeof attachmentKind> = {
  title: "prose",
  date: "day",
  name: "prose",
  caption: "prose",
  place: null,
  holderId: null,
  mediaType: null,
  category: null,
  width: null,
  height: null,
  takenAt: null,
  authorId: null,
  storageKey: null,
  paperId: null,
  sortOrder: null,
  rotation: null,
  paperType: null,
  entryId: null,
  isPublic: null,
};

const SEARCHED: Record<string, Record<string, SearchedAs | null>> = {
  [assetKind.name]: asset,
  [factKind.name]: fact,
  [meterKind.name]: meter,
  [certificateKind.name]: certificate,
  [entryKind.name]: entry,
  [attachmentKind.name]: attachment,
};

export const isSearchedKind = (kind: string): boolean => kind in SEARCHED;

export interface SearchedField {
  field: string;
  as: SearchedAs;
  value: unknown;
}

export function searchedFieldsOf({ kind, fields }: StoredRecord): SearchedField[] {
  const found: SearchedField[] = [];
  for (const field in fields) {
    const as = SEARCHED[kind]?.[field];
    if (as && fields[field]) found.push({ field, as, value: fields[field] });
  }
  return found;
}

export function searchSourceOf(fields: SearchedField[]): Required<SearchSource> {
  const source: Required<SearchSource> = { prose: [], identifiers: [], days: [] };
  for (const { as, value } of fields) {
    if (as === "money") source.prose.push(toTypedHundredths((value as Money).hundredths, "."));
    else source[as === "prose" ? as : (`${as}s` as const)].push(String(value));
  }
  return source;
}
