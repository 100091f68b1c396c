// The certificates that an asset is likely to have where its owner lives. None is added unasked: many classics are exempt.
import { t } from "@lingui/core/macro";
import type { AssetType } from "@restoration/core/assets/asset";

type Suggestion = [name: string, termMonths: number];

function roadTestIn(region: string): Suggestion {
  const tests: Record<string, Suggestion> = {
    AT: [t`Pickerl (§57a)`, 12],
    CA: [t`Safety inspection`, 12],
    CH: [t`MFK`, 24],
    DE: [t`HU`, 24],
    ES: [t`ITV`, 12],
    FR: [t`Contrôle technique`, 24],
    GB: [t`MOT`, 12],
    IE: [t`NCT`, 12],
    IT: [t`Revisione`, 24],
    JP: [t`Shaken`, 24],
    NL: [t`APK`, 24],
    NZ: [t`Warrant of fitness`, 12],
    US: [t`State inspection`, 12],
  };
  return tests[region] ?? [t`Roadworthiness test`, 12];
}

export function suggestedCertificates(type: AssetType, region: string): Suggestion[] {
  const onlyIn = (code: string, suggestion: Suggestion): Suggestion[] =>
    region === code ? [suggestion] : [];
  const forRoad: Suggestion[] = [
    roadTestIn(region),
    region === "US" ? [t`Vehicle tax`, 12] : [t`Road tax`, 12],
  ];
  const trailer: Suggestion = [t`Trailer registration`, 12];
  const club: Suggestion = [t`Club membership`, 12];
  const byType: Record<AssetType, Suggestion[]> = {
    car: [...forRoad, ...onlyIn("US", [t`Emissions test`, 24]), [t`Competition passport`, 120], trailer],
    motorcycle: [...forRoad, trailer],
    tractor: [...forRoad, trailer],
    boat: [
      [t`Mooring license`, 12],
      ...onlyIn("GB", [t`Boat Safety Certificate`, 48]),
      [t`Waterways license`, 12],
      [t`Survey`, 60],
      trailer,
    ],
    airplane: [
      region === "US" ? [t`Radio station license`, 120] : [t`Airworthiness review`, 12],
      ...onlyIn("GB", [t`Permit to Fly`, 12]),
      [t`Hangar lease`, 12],
    ],
    bicycle: [club],
    other: [[t`Inspection`, 12], [t`Permit`, 12], club],
  };
  return byType[type];
}
