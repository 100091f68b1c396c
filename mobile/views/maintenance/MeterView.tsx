import { t } from "@lingui/core/macro";
import { assetKind, METER_UNITS } from "@restoration/core/assets/asset";
import type { AssetFile } from "@restoration/core/assets/assetFile";
import { addEntry } from "@restoration/core/logbook/entryChanges";
import { currentReading } from "@restoration/core/logbook/timeline";
import { meterReading } from "@restoration/core/records/fields";
import { edit } from "@restoration/core/records/ops";
import type { ReactElement } from "react";
import * as z from "zod";
import { FormSheet } from "../../components/form/Form";
import { withAssetFile } from "../../components/withFile";
import type { Committed } from "../../data/commit";
import { useCommit } from "../../hooks/useCommit";
import { useDraft } from "../../hooks/useDraft";
import { usualMeterUnit } from "../../utils/assetWords";
import { numberInput, required } from "../../utils/inputs";
import { MeterFields } from "./MeterFields";

const schema = z.object({ meterUnit: z.enum(METER_UNITS), meter: required(numberInput(meterReading)) });

function Meter({ file }: { file: AssetFile }): ReactElement {
  const { asset } = file;
  const commit = useCommit();
  const save = ({ meterUnit, meter }: z.output<typeof schema>): Promise<Committed> =>
    commit((context) => [
      ...edit(assetKind, asset, { meterUnit }),
      ...(meter === currentReading(file.entries)
        ? []
        : [addEntry(context, asset.id, { type: "reading", date: context.today, meter })]),
    ]);
  return (
    <FormSheet
      title={t`Meter`}
      draft={useDraft(schema, { meterUnit: asset.meterUnit ?? usualMeterUnit(asset.type), meter: "" })}
      onSave={save}
    >
      <MeterFields file={file} asksUnit />
    </FormSheet>
  );
}

export const MeterView = withAssetFile(Meter, { frozen: true });
