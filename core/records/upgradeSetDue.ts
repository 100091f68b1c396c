// Formats 1 and 2 stored the app's own dates as the owner's, and ended an owner's date by another rule.
import { dayFromNumber, daysBetween, laterOf, type Day } from "../dates/day";
import type { Entry } from "../logbook/entry";
import { isOwnersDate, type ActivityFields, type SetDue } from "../maintenance/activity";
import { doneOn, dueDateOf, endsDateSetOn } from "../maintenance/dueDate";
import { turnAfter, type Schedule } from "../maintenance/schedule";
import { timeOf, type Stamp } from "../sync/stamp";
import { stampOf, type StoredRecord } from "./record";

/** `after` was the day of the last completion known when the date was set. */
type OldSetDue = SetDue & { after?: Day };

const MS_PER_HOUR = 3_600_000;
const HALF_A_YEAR = 183;
const ZONE_OFFSETS = [-12, 0, 14];

/** Each day that it was, somewhere in the world. */
const daysAt = (stamp: Stamp): Day[] =>
  ZONE_OFFSETS.map((hours) => dayFromNumber(Math.floor((timeOf(stamp) / MS_PER_HOUR + hours) / 24)));

const wasFilledIn = (schedule: Schedule, { date, on, after }: OldSetDue): boolean =>
  "every" in schedule && date === turnAfter(schedule, after ?? on);

/** A yearly job takes its day from the date that the owner types. */
const hasTypedDay = ({ stamps }: StoredRecord, schedule: Schedule): boolean =>
  schedule.kind === "yearly" && !!stamps.schedule;

function wasConfirmedEstimate(
  { created, stamps }: StoredRecord,
  schedule: Schedule,
  { date, after }: OldSetDue,
): boolean {
  const wasEditedAlone = !!stamps.setDue && stamps.setDue !== stamps.schedule;
  if (after || !wasEditedAlone) return false;
  return daysAt(created).some((seededOn) => date === turnAfter(schedule, seededOn));
}

/** What the older versions made of the work that was logged since the date was set. */
function oldDueAfter(schedule: Schedule, date: Day, doneDays: Day[]): Day {
  let due = date;
  for (const done of doneDays) {
    if (schedule.kind !== "yearly") due = turnAfter(schedule, done) ?? due;
    else if (daysBetween(done, due) <= HALF_A_YEAR) due = turnAfter(schedule, laterOf(due, done)) ?? due;
  }
  return due;
}

/** The owner's date, which none of `logged` ends. */
function heldDespite(schedule: Schedule, setDue: SetDue, logged: Entry[]): SetDue {
  const ids = logged.filter((entry) => endsDateSetOn(schedule, setDue.on, entry)).map(({ id }) => id);
  return ids.length ? { ...setDue, alreadyLogged: ids } : setDue;
}

/** Yearly work is now matched to its turn in another way, which must not move a date that the owner gave. */
function keepingYearlyDue(schedule: Schedule, setDue: SetDue, completions: Entry[], due: Day): SetDue {
  if (dueDateOf({ schedule, setDue } as ActivityFields, completions).due === due) return setDue;
  const reason = due === setDue.date && isOwnersDate(setDue) ? setDue.reason : "chosen";
  return heldDespite(schedule, { ...setDue, date: due, reason }, completions);
}

/** `completions` are oldest first. */
export function upgradeSetDue(activity: StoredRecord, completions: Entry[]): SetDue {
  const { schedule, setDue: old } = activity.fields as { schedule?: Schedule; setDue: OldSetDue };
  const { after = "", ...setDue } = old;
  if (!schedule) return setDue;
  if (!hasTypedDay(activity, schedule)) {
    if (setDue.reason === "estimated") return setDue;
    const wasProposed = wasFilledIn(schedule, old) || wasConfirmedEstimate(activity, schedule, old);
    if (setDue.reason === "chosen" && wasProposed) return { ...setDue, reason: "proposed" };
  }

  const wasLoggedSince = (entry: Entry): boolean =>
    doneOn(entry) > after || (doneOn(entry) === after && entry.record.created > stampOf(activity, "setDue"));
  const loggedBefore = completions.filter((entry) => !wasLoggedSince(entry));
  const doneSince = completions.filter(wasLoggedSince).map(doneOn);
  // Backdated work that gave a later date had replaced the owner's, and must not be seen to fall due again.
  const backdated = doneSince.filter((day) => day < setDue.on);
  const wasReplaced = oldDueAfter(schedule, setDue.date, backdated) > setDue.date;
  const upgraded: SetDue = wasReplaced
    ? { ...setDue, reason: "proposed" }
    : heldDespite(schedule, setDue, loggedBefore);
  if (schedule.kind !== "yearly") return upgraded;
  return keepingYearlyDue(schedule, upgraded, completions, oldDueAfter(schedule, setDue.date, doneSince));
}
