// Which deadlines go into a day's mail. Each is mailed twice: two weeks ahead, and on its day.
import { addDays, laterOf, type Day } from "@restoration/core/dates/day";
import type { Deadline } from "./deadlines";

const DAYS_AHEAD = 14;

export interface MailPlan {
  deadlines: Deadline[];
  /** What `mailedAhead` is once this mail has gone. */
  mailedAhead: MailedAhead[];
  /** The next day that has a mail, unless the records change. */
  nextDay: Day | null;
}

/** A deadline that has had its first mail. With a new date, it gets another. */
export type MailedAhead = Pick<Deadline, "id" | "due">;

const keyOf = ({ id, due }: MailedAhead): string => `${id} ${due}`;

/** A job that was postponed or laid up stays as quiet as it does on the phone. */
function firstMailDayOf({ due, dateReason, remindFrom, pausedUntil }: Deadline): Day {
  const quietUntil = dateReason === "postponed" ? remindFrom : pausedUntil;
  return laterOf(addDays(due, -DAYS_AHEAD), quietUntil ?? "");
}

/** `plannedDay` is before `today` after an outage. What lapsed before that day is not mailed. */
export function planMail(all: Deadline[], mailedAhead: MailedAhead[], plannedDay: Day, today: Day): MailPlan {
  const mailed = new Set(mailedAhead.map(keyOf));
  const reached = all.filter(({ due }) => plannedDay <= due && due <= today);
  const coming = all.filter(({ due }) => due > today);
  const isNear = (deadline: Deadline): boolean => firstMailDayOf(deadline) <= today;
  const newlyNear = coming.filter((deadline) => isNear(deadline) && !mailed.has(keyOf(deadline)));
  const nextDays = coming.map((deadline) => (isNear(deadline) ? deadline.due : firstMailDayOf(deadline)));
  return {
    deadlines: [...reached, ...newlyNear],
    mailedAhead: [...mailedAhead, ...newlyNear]
      .filter(({ due }) => due > today)
      .map(({ id, due }) => ({ id, due })),
    nextDay: nextDays.sort()[0] ?? null,
  };
}
