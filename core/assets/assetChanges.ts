// Adding and editing an asset, with the logbook entries and activities that follow from it.
import { addEntry } from "../logbook/entryChanges";
import { conditionOf } from "../logbook/timeline";
import { seedActivities } from "../maintenance/activityChanges";
import type { Template } from "../maintenance/ownLists";
import type { NewFieldsOf } from "../records/kind";
import { create, edit, inAsset, type Op, type RuleContext } from "../records/ops";
import { assetKind, type AssetFields } from "./asset";
import type { AssetDetails } from "./assetDetails";
import { factKind, type FactFields } from "./fact";
import type { Valuation } from "./valuation";

export interface NewAsset {
  fields: NewFieldsOf<typeof assetKind>;
  valuation?: Valuation | null;
  facts?: FactFields[];
}

export function addAsset(context: RuleContext, id: string, given: NewAsset, templates: Template[]): Op[] {
  const { fields, valuation, facts = [] } = given;
  return [
    create(assetKind, id, inAsset(id), fields),
    ...seedActivities(context, id, templates),
    ...facts.map((fact, sortOrder) => create(factKind, context.newId(), inAsset(id), { ...fact, sortOrder })),
    ...(valuation ? [addEntry(context, id, { type: "valuation", ...valuation })] : []),
  ];
}

/** For an asset that the same change adds: its photo can only be made after it. */
export const setCover = (assetId: string, coverPhotoId: string): Op => ({
  op: "edit",
  id: assetId,
  kind: assetKind.name,
  ...inAsset(assetId),
  fields: { coverPhotoId },
});

/** A new condition goes into the logbook, so that the earlier ones are kept. */
export function editAsset(
  context: RuleContext,
  details: AssetDetails,
  { condition, ...patch }: Partial<AssetFields>,
): Op[] {
  const { asset } = details;
  const ops = edit(assetKind, asset, patch);
  const conditionBefore = conditionOf(details);
  if (condition !== undefined && condition !== conditionBefore) {
    ops.push(
      addEntry(context, asset.id, { type: "condition", date: context.today, condition, conditionBefore }),
    );
  }
  return ops;
}
