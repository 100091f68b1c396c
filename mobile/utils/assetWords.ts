// Words for asset types and conditions.
import { plural, t } from "@lingui/core/macro";
import { ASSET_TYPES, CONDITIONS, type AssetType, type Condition } from "@restoration/core/assets/asset";
import { fieldLabels } from "./fieldWords";

export const typeLabel = (type: AssetType): string =>
  ({
    car: t`Car`,
    boat: t`Boat`,
    motorcycle: t`Motorcycle`,
    airplane: t`Airplane`,
    tractor: t`Tractor`,
    bicycle: t`Bicycle`,
    other: t`Other`,
  })[type];

export const typePluralLabel = (type: AssetType): string =>
  ({
    car: t`Cars`,
    boat: t`Boats`,
    motorcycle: t`Motorcycles`,
    airplane: t`Airplanes`,
    tractor: t`Tractors`,
    bicycle: t`Bicycles`,
    other: t`Other assets`,
  })[type];

/** "12 tractors". */
export function assetCountWords(type: AssetType, count: number): string {
  switch (type) {
    case "car":
      return plural(count, { one: "# car", other: "# cars" });
    case "boat":
      return plural(count, { one: "# boat", other: "# boats" });
    case "motorcycle":
      return plural(count, { one: "# motorcycle", other: "# motorcycles" });
    case "airplane":
      return plural(count, { one: "# airplane", other: "# airplanes" });
    case "tractor":
      return plural(count, { one: "# tractor", other: "# tractors" });
    case "bicycle":
      return plural(count, { one: "# bicycle", other: "# bicycles" });
    default:
      return plural(count, { one: "# asset", other: "# assets" });
  }
}

export const conditionLabel = (condition: Condition | null): string =>
  condition
    ? { 1: t`1 Concours`, 2: t`2 Excellent`, 3: t`3 Good`, 4: t`4 Fair`, 5: t`5 Project` }[condition]
    : t`Not rated`;

export const typeChoices = (): { value: AssetType; label: string }[] =>
  ASSET_TYPES.map((value) => ({ value, label: typeLabel(value) }));

export const conditionChoices = (): { value: Condition | null; label: string }[] =>
  [...CONDITIONS, null].map((value) => ({ value, label: conditionLabel(value) }));

/** What this type's owners call the serial, the registration and the title. */
export function identityLabels(type: AssetType | ""): Record<"vin" | "registrationNo" | "titleNo", string> {
  const { vin, registrationNo, titleNo } = fieldLabels();
  const own = {
    car: { vin: t`VIN or chassis number` },
    boat: { vin: t`Hull number`, titleNo: t`Title or official number` },
    motorcycle: { vin: t`VIN or frame number` },
    airplane: { vin: t`Serial number`, registrationNo: t`Tail number` },
    tractor: { vin: t`Serial number` },
    bicycle: { vin: t`Frame number` },
    other: { vin: t`Serial number` },
  };
  return { vin, registrationNo, titleNo, ...(type && own[type]) };
}

export function suggestedFacts(type: AssetType): string[] {
  const engine = t`Engine number`;
  const paint = t`Paint code`;
  const builder = t`Builder`;
  const particular: Record<AssetType, string[]> = {
    car: [engine, paint, t`Transmission number`, t`Body number`, t`Trim code`],
    boat: [builder, engine, t`Designer`, t`Length`, t`Planking`],
    motorcycle: [engine, paint, t`Transmission number`],
    airplane: [engine, t`Propeller`, t`Covering`, t`Airworthiness certificate`],
    tractor: [engine, paint, t`Casting date`, t`Implements`],
    bicycle: [builder, paint, t`Frame size`, t`Tubing`],
    other: [builder, t`Materials`],
  };
  return particular[type];
}
