// Writing what a sheet of assets has: one change for each row.
import { assetKind } from "../assets/asset";
import { addAsset } from "../assets/assetChanges";
import { certificateKind } from "../assets/certificate";
import { factKind } from "../assets/fact";
import { addEntry } from "../logbook/entryChanges";
import type { Template } from "../maintenance/ownLists";
import { defaultMeterRecordId } from "../meters/meter";
import { addMeter } from "../meters/meterChanges";
import { nextSortOrder } from "../records/kind";
import { create, edit, inAsset, type Op, type RuleContext } from "../records/ops";
import type { AssetExtras, AssetRow } from "./assetRow";
import type { KnownAsset } from "./knownAssets";

function addExtras(context: RuleContext, id: string, { certificates, meter, purchase }: AssetExtras): Op[] {
  const ops = certificates.map((fields) => create(certificateKind, context.newId(), inAsset(id), fields));
  if (purchase) ops.push(addEntry(context, id, { type: "history", event: "bought", ...purchase }));
  if (meter) {
    const { value, unit, date = context.today } = meter;
    ops.push(
      value
        ? addEntry(context, id, { type: "reading", date, readings: [{ value, unit }] })
        : addMeter(id, defaultMeterRecordId(id), { unit }),
    );
  }
  return ops;
}

export function addAssetRow(context: RuleContext, row: AssetRow, templates: Template[]): Op[] {
  const id = context.newId();
  return [...addAsset(context, id, row, templates), ...addExtras(context, id, row)];
}

export function fillInAsset(context: RuleContext, { details, gaps }: KnownAsset): Op[] {
  if (!gaps) return [];
  const { asset } = details;
  const firstPlace = nextSortOrder(details.facts);
  return [
    ...edit(assetKind, asset, gaps.fields),
    ...gaps.facts.map((fact, index) =>
      create(factKind, context.newId(), inAsset(asset.id), { ...fact, sortOrder: firstPlace + index }),
    ),
    ...(gaps.valuation ? [addEntry(context, asset.id, { type: "valuation", ...gaps.valuation })] : []),
    ...addExtras(context, asset.id, gaps),
  ];
}
