// Adding, editing and completing an activity. Each function returns the ops of one change.
import type { AssetDetails } from "../assets/assetDetails";
import type { Day } from "../dates/day";
import type { NewEntry } from "../logbook/entry";
import { addEntry } from "../logbook/entryChanges";
import { create, edit, inAsset, isSameValue, type Op, type RuleContext } from "../records/ops";
import {
  activityKind,
  isOwnersDate,
  routineOf,
  type Activity,
  type ActivityFields,
  type Routine,
  type SetDue,
} from "./activity";
import { ownersDate } from "./dueChanges";
import { unpausedJobOf, type Job } from "./job";
import type { Template } from "./ownLists";
import { turnAfter, type Schedule } from "./schedule";
import { isSeasonal } from "./seasons";

export const seedActivities = (context: RuleContext, assetId: string, templates: Template[]): Op[] =>
  templates.map(({ seasonStart, ...routine }) => {
    const firstBy: Schedule = seasonStart ? { kind: "yearly", on: seasonStart } : routine.schedule;
    const date = turnAfter(firstBy, context.today) ?? context.today;
    const setDue: SetDue = { date, reason: "estimated", on: context.today };
    return create(activityKind, context.newId(), inAsset(assetId), { ...routineOf(routine), setDue });
  });

/** An interval gives a first date by itself. A yearly job's and a one-off's are the owner's to give. */
const firstTurn = (schedule: Schedule, from: Day): Day | null =>
  "every" in schedule ? turnAfter(schedule, from) : null;

/** A job by meter alone has no date of its own, so one that it had before is let go. */
const setDueByMeterAlone = ({ schedule, setDue }: Activity): SetDue =>
  schedule.kind === "meter" ? setDue : { ...setDue, reason: "proposed", alreadyLogged: undefined };

/** Under a new interval the owner's or the season's date stays, and any other is counted afresh from the day it was set. */
function setDueUnder(details: AssetDetails, activity: Activity, schedule: Schedule): SetDue {
  const { setDue } = activity;
  const { reason, on, startedOn, skippedOn } = setDue;
  const date = firstTurn(schedule, on);
  const staysOwners = isOwnersDate(setDue) && !unpausedJobOf(details, activity).closed;
  const staysInSeason =
    reason === "estimated" && isSeasonal(activity) && isSeasonal({ ...activity, schedule });
  if (!date || staysOwners || staysInSeason || isSameValue(schedule, activity.schedule)) return setDue;
  return { date, reason: reason === "estimated" ? reason : "proposed", on, startedOn, skippedOn };
}

/** The date that a form fills in for `schedule`. Saving it as it is chooses nothing. */
export function proposedDue(
  details: AssetDetails,
  activity: Activity | undefined,
  schedule: Schedule,
  today: Day,
): Day | null {
  if (!activity) return firstTurn(schedule, today);
  return unpausedJobOf(details, { ...activity, schedule, setDue: setDueUnder(details, activity, schedule) })
    .due;
}

export function newActivityFields(routine: Routine, due: Day, today: Day): ActivityFields {
  const isChosen = routine.schedule.kind !== "meter" && due !== firstTurn(routine.schedule, today);
  const reason = isChosen ? "chosen" : "proposed";
  return { ...routineOf(routine), setDue: { date: due, reason, on: today } };
}

export function editedActivityFields(
  details: AssetDetails,
  activity: Activity,
  routine: Routine,
  due: Day,
  today: Day,
): ActivityFields {
  const before = activity.schedule;
  const fields = routineOf(routine);
  if (fields.schedule.kind === "meter") return { ...fields, setDue: setDueByMeterAlone(activity) };
  const isNewDate = due !== unpausedJobOf(details, activity).due;
  // A form shows a postponed yearly job's new date. Its own day changes only if that date is edited.
  if (before.kind === "yearly" && fields.schedule.kind === "yearly" && !isNewDate) {
    fields.schedule = { ...fields.schedule, on: before.on };
  }
  const { schedule } = fields;
  const isChosen = firstTurn(schedule, today)
    ? due !== proposedDue(details, activity, schedule, today)
    : isNewDate || schedule.kind !== before.kind;
  const setDue = isChosen
    ? ownersDate(details, { ...activity, ...fields }, { date: due, reason: "chosen", on: today })
    : setDueUnder(details, activity, schedule);
  return { ...fields, setDue };
}

export const addActivity = (
  context: RuleContext,
  details: AssetDetails,
  routine: Routine,
  due: Day,
): Op[] => [
  create(
    activityKind,
    context.newId(),
    inAsset(details.asset.id),
    newActivityFields(routine, due, context.today),
  ),
];

export const editActivity = (
  context: RuleContext,
  details: AssetDetails,
  activity: Activity,
  routine: Routine,
  due: Day,
): Op[] =>
  edit(
    activityKind,
    { ...activity, ...routineOf(activity) },
    editedActivityFields(details, activity, routine, due, context.today),
  );

/** An edit with no form to show the date in. */
export function changeRoutine(
  context: RuleContext,
  details: AssetDetails,
  activity: Activity,
  routine: Routine,
): Op[] {
  const { schedule } = routine;
  let setDue =
    schedule.kind === "meter" ? setDueByMeterAlone(activity) : setDueUnder(details, activity, schedule);
  if (schedule.kind === "yearly" && !isOwnersDate(setDue) && !isSameValue(schedule, activity.schedule)) {
    setDue = { ...setDue, date: turnAfter(schedule, context.today) ?? setDue.date };
  }
  return edit(activityKind, { ...activity, ...routineOf(activity) }, { ...routineOf(routine), setDue });
}

export const markDone = (context: RuleContext, job: Job, entry?: Partial<NewEntry>): Op =>
  addEntry(context, job.assetId, {
    type: "service",
    date: context.today,
    title: job.title,
    activityIds: [job.id],
    ...entry,
  });
