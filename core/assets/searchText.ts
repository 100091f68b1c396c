// All the words of an asset's file, folded for search.
import { toTypedHundredths } from "../money/hundredths";
import { fold } from "../text/fold";
import type { AssetFile } from "./assetFile";

export function searchTextOf({ asset, facts, entries, attachments }: AssetFile, labels: string[]): string {
  const { name, year, make, model, vin, titleNo, registrationNo, insurer, policyNo, insurerContact } = asset;
  return [
    ...labels,
    ...[
      name,
      `${year ?? ""}${make}${model}`,
      vin,
      titleNo,
      registrationNo,
      insurer,
      policyNo,
      insurerContact,
    ],
    ...[asset.history, asset.awards, asset.archiveNotes],
    ...[asset.registrationExpiry, asset.insuranceExpiry, ...entries.map(({ date }) => date)].map(
      (day) => day ?? "",
    ),
    ...[asset.agreedValue, asset.premium, ...entries.map(({ amount }) => amount)].map((amount) =>
      amount ? toTypedHundredths(amount.hundredths, ".") : "",
    ),
    ...facts.flatMap((fact) => [fact.label, fact.value]),
    ...entries.flatMap((entry) => [entry.title, entry.note, entry.by, entry.awardClass, entry.result]),
    ...attachments.flatMap((attachment) => [attachment.name, attachment.caption]),
  ]
    .filter(Boolean)
    .map(fold)
    .join(" ");
}
