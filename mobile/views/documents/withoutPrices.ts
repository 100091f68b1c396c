// An asset as it may be printed with prices off. What is stored does not change.
import type { AssetDetails } from "@restoration/core/assets/assetDetails";
import { factWithoutAmounts, noteWithoutAmounts, proseWithoutAmounts } from "@restoration/core/text/amounts";

export function withoutPrices(details: AssetDetails): AssetDetails {
  const { asset, certificates, facts, entries } = details;
  return {
    ...details,
    asset: {
      ...asset,
      agreedValue: null,
      premium: null,
      history: proseWithoutAmounts(asset.history),
      awards: proseWithoutAmounts(asset.awards),
      archiveNotes: proseWithoutAmounts(asset.archiveNotes),
      insurer: proseWithoutAmounts(asset.insurer),
      insurerContact: proseWithoutAmounts(asset.insurerContact),
    },
    certificates: certificates.map((certificate) => ({
      ...certificate,
      name: proseWithoutAmounts(certificate.name),
      issuer: proseWithoutAmounts(certificate.issuer),
    })),
    facts: facts.map((fact) => ({
      ...fact,
      label: proseWithoutAmounts(fact.label),
      value: factWithoutAmounts(fact),
    })),
    meters: details.meters.map((meter) => ({ ...meter, name: proseWithoutAmounts(meter.name) })),
    entries: entries.map((entry) => ({
      ...entry,
      amount: null,
      title: proseWithoutAmounts(entry.title),
      by: proseWithoutAmounts(entry.by),
      awardClass: proseWithoutAmounts(entry.awardClass),
      result: proseWithoutAmounts(entry.result),
      note: noteWithoutAmounts(entry.note),
    })),
  };
}
