import { t } from "@lingui/core/macro";
import { assetKind, METER_UNITS } from "@restoration/core/assets/asset";
import type { AssetDetails } from "@restoration/core/assets/assetDetails";
import { addEntry } from "@restoration/core/logbook/entryChanges";
import { currentReading } from "@restoration/core/logbook/timeline";
import { meterReading } from "@restoration/core/records/fields";
import { edit } from "@restoration/core/records/ops";
import type { ReactElement } from "react";
import * as z from "zod";
import { FormDialog } from "../../components/form/Form";
import { withAssetDetails } from "../../components/withDetails";
import type { Committed } from "../../data/commit";
import { useCommit } from "../../hooks/useCommit";
import { useDraft } from "../../hooks/useDraft";
import { usualMeterUnit } from "../../utils/assetWords";
import { numberInput, required } from "../../utils/inputs";
import { MeterFields } from "./MeterFields";

const schema = z.object({ meterUnit: z.enum(METER_UNITS), meter: required(numberInput(meterReading)) });

function Meter({ details }: { details: AssetDetails }): ReactElement {
  const { asset } = details;
  const commit = useCommit();
  const save = ({ meterUnit, meter }: z.output<typeof schema>): Promise<Committed> =>
    commit((context) => [
      ...edit(assetKind, asset, { meterUnit }),
      ...(meter === currentReading(details.entries)
        ? []
        : [addEntry(context, asset.id, { type: "reading", date: context.today, meter })]),
    ]);
  return (
    <FormDialog
      title={t`Meter`}
      draft={useDraft(schema, { meterUnit: asset.meterUnit ?? usualMeterUnit(asset.type), meter: "" })}
      onSave={save}
    >
      <MeterFields details={details} asksUnit />
    </FormDialog>
  );
}

export const MeterView = withAssetDetails(Meter, { frozen: true });
