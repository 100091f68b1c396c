import { t } from "@lingui/core/macro";
import { METER_UNITS } from "@restoration/core/assets/asset";
import type { AssetDetails } from "@restoration/core/assets/assetDetails";
import { readingsOf } from "@restoration/core/logbook/timeline";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { PillField } from "../../components/form/ChoiceFields";
import { DecimalField } from "../../components/form/TextField";
import { meterUnitLabel } from "../../utils/assetWords";
import { formatDay, formatMeter } from "../../utils/format";

/** The unit is asked for with an asset's first reading. */
export function MeterFields({
  details,
  asksUnit,
}: {
  details: AssetDetails;
  asksUnit?: boolean;
}): ReactElement {
  const isTyped = !!useWatch({ name: "meter" });
  const last = readingsOf(details.entries).at(-1);
  const [reading, date] = last
    ? [formatMeter(last.meter, details.asset.meterUnit), formatDay(last.date)]
    : ["", ""];
  return (
    <>
      <DecimalField name="meter" label={t`Meter reading`} hint={last && t`Last read ${reading} on ${date}`} />
      {(asksUnit || (isTyped && !details.asset.meterUnit)) && (
        <PillField
          name="meterUnit"
          label={t`The meter counts`}
          choices={METER_UNITS.map((value) => ({ value, label: meterUnitLabel(value) }))}
        />
      )}
    </>
  );
}
