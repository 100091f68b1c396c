// All the words of an asset, folded for search. A field that is not searched says so with null.
import type { AttachmentFields } from "../attachments/attachment";
import type { EntryFields } from "../logbook/entry";
import { toTypedHundredths } from "../money/hundredths";
import type { Money } from "../money/money";
import type { FieldsOf } from "../records/kind";
import { fold } from "../text/fold";
import { describeAsset, type AssetFields } from "./asset";
import type { AssetDetails } from "./assetDetails";
import type { CertificateFields } from "./certificate";
import type { factKind } from "./fact";

type SearchedFields<Fields> = {
  [Field in keyof Fields]: ((value: NonNullable<Fields[Field]>) => string) | null;
};

const amountText = ({ hundredths }: Money): string => toTypedHundredths(hundredths, ".");

function wordsBy<Fields>(table: SearchedFields<Fields>): (item: Fields) => string[] {
  const searched = (Object.keys(table) as (keyof Fields)[]).filter((field) => table[field]);
  return (item) =>
    searched.map((field) => {
      const value = item[field];
      return (value && table[field]?.(value)) || "";
    });
}

const assetWords = wordsBy<AssetFields>({
  name: String,
  // These five are searched as the card shows them: "1967 Ford Mustang", "Car", "2 Excellent".
  year: null,
  make: null,
  model: null,
  type: null,
  condition: null,
  vin: String,
  keptAt: String,
  titleNo: String,
  registrationNo: String,
  registrationExpiry: String,
  registrationLead: null,
  registrationNotRenewed: null,
  insurer: String,
  policyNo: String,
  insuranceExpiry: String,
  insuranceLead: null,
  insuranceNotRenewed: null,
  agreedValue: amountText,
  premium: amountText,
  insurerContact: String,
  history: String,
  awards: String,
  archiveNotes: String,
  laidUpUntil: null,
  coverPhotoId: null,
  archived: null,
});

const factWords = wordsBy<FieldsOf<typeof factKind>>({
  label: String,
  value: String,
  sortOrder: null,
  isPublic: null,
});

const certificateWords = wordsBy<CertificateFields>({
  name: String,
  number: String,
  issuer: String,
  expiry: String,
  termMonths: null,
  notifyDaysBefore: null,
  notRenewed: null,
});

const entryWords = wordsBy<EntryFields>({
  date: String,
  title: String,
  note: String,
  amount: amountText,
  by: String,
  awardClass: String,
  result: String,
  owner: String,
  type: null,
  writtenOn: null,
  readings: null,
  activityIds: null,
  renewal: null,
  certificateId: null,
  renewedUntil: null,
  expiryBefore: null,
  issuerBefore: null,
  numberBefore: null,
  event: null,
  condition: null,
  conditionBefore: null,
  defectActivityId: null,
});

const attachmentWords = wordsBy<AttachmentFields>({
  name: String,
  caption: String,
  place: null,
  holderId: null,
  mediaType: null,
  category: null,
  width: null,
  height: null,
  takenAt: null,
  authorId: null,
  storageKey: null,
  title: String,
  date: String,
  paperId: null,
  sortOrder: null,
  rotation: null,
  paperType: null,
  entryId: null,
  isPublic: null,
});

export const searchTextOf = (
  { asset, certificates, facts, meters, entries, attachments }: AssetDetails,
  labels: string[],
): string =>
  [
    ...labels,
    describeAsset(asset),
    ...assetWords(asset),
    ...certificates.flatMap(certificateWords),
    ...facts.flatMap(factWords),
    ...meters.flatMap(({ name, serialNo }) => [name, serialNo]),
    ...entries.flatMap(entryWords),
    ...attachments.flatMap(attachmentWords),
  ]
    .filter(Boolean)
    .map(fold)
    .join(" ");
