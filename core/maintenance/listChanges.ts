// Carries a change to a standard list over to an asset that exists already.
import type { AssetDetails } from "../assets/assetDetails";
import { isSameValue, remove, type Op, type RuleContext } from "../records/ops";
import type { Activity, Routine } from "./activity";
import { changeRoutine, seedActivities } from "./activityChanges";
import { additionsFrom, isSameRoutine, templateKeyOf, type Template } from "./ownLists";
import type { Schedule } from "./schedule";

export interface ListChange {
  before: Template[];
  after: Template[];
}

export interface AppliedListChange {
  ops: Op[];
  /** It would replace or delete something that the owner set for this asset alone. */
  overridesOwnSetting: boolean;
}

const FIELDS = ["title", "schedule", "critical", "notifyDaysBefore", "pausesInLayUp"] as const;

/** A list knows nothing of an asset's meters, so the activity keeps its meter and any interval on it. */
function withMeterOf({ meter, meterUnit, meterId }: Schedule, listed: Schedule): Schedule {
  return meter ? { meter, meterUnit, meterId, ...listed } : listed;
}

function applyToActivity(
  context: RuleContext,
  details: AssetDetails,
  activity: Activity,
  before: Routine,
  after: Routine | undefined,
): AppliedListChange {
  const asListed = { ...before, schedule: withMeterOf(activity.schedule, before.schedule) };
  const isOwn = (field: keyof Routine): boolean => !isSameValue(activity[field], asListed[field]);
  if (!after) return { ops: [remove(activity.record)], overridesOwnSetting: FIELDS.some(isOwn) };

  const dropsMeter = !!before.schedule.meter && !after.schedule.meter;
  const wanted = dropsMeter ? after : { ...after, schedule: withMeterOf(activity.schedule, after.schedule) };
  const changed = FIELDS.filter(
    (field) => !isSameValue(before[field], after[field]) && !isSameValue(activity[field], wanted[field]),
  );
  const routine = { ...activity, ...Object.fromEntries(changed.map((field) => [field, wanted[field]])) };
  return {
    ops: changeRoutine(context, details, activity, routine),
    overridesOwnSetting: changed.some(isOwn),
  };
}

/** Writes only the fields that changed in the list. */
export function applyListChange(
  context: RuleContext,
  details: AssetDetails,
  { before, after }: ListChange,
): AppliedListChange {
  const counterpartIn = (list: Template[], template: Template): Template | undefined =>
    list.find((each) => templateKeyOf(each) === templateKeyOf(template));
  const applied = details.activities.flatMap((activity) => {
    const listed = before.find((template) => isSameRoutine(activity, template));
    return listed ? applyToActivity(context, details, activity, listed, counterpartIn(after, listed)) : [];
  });
  const added = after.filter((template) => !counterpartIn(before, template));
  return {
    ops: [
      ...applied.flatMap(({ ops }) => ops),
      ...seedActivities(context, details.asset.id, additionsFrom(added, details.activities)),
    ],
    overridesOwnSetting: applied.some(({ overridesOwnSetting }) => overridesOwnSetting),
  };
}
