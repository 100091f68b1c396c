// What a meter does to a job's dates.
import { addDays, addMonths, daysBetween, earlierOf, laterOf, type Day } from "../dates/day";
import { estimatedDayAt } from "../meters/estimate";
import type { CountedReading } from "../meters/trueTotals";
import type { SetDue } from "./activity";
import type { MeterDue } from "./meterDue";

/** The `overdueFrom` of a job that only a reading can make overdue. */
export const NEVER: Day = "9999-12-31";
export const MONTHS_BETWEEN_READINGS = 3;

interface JobDates {
  due: Day;
  remindFrom: Day;
  overdueFrom: Day;
}

/** Postponing quiets a job that its meter had already made due, until the new date. */
const isQuieted = (meterDue: MeterDue | undefined, postponed: SetDue | undefined): boolean =>
  !!postponed && !!meterDue?.nearedOn && meterDue.nearedOn <= postponed.on;

/** The more urgent of the two counts. */
export function datesByCalendarAndMeter(
  dates: JobDates,
  meterDue: MeterDue | undefined,
  postponed?: SetDue,
): JobDates {
  if (!meterDue || isQuieted(meterDue, postponed)) return dates;
  return {
    due: dates.due,
    remindFrom: earlierOf(dates.remindFrom, meterDue.nearedOn ?? NEVER),
    overdueFrom: earlierOf(dates.overdueFrom, meterDue.passedOn ?? NEVER),
  };
}

interface MeterCount {
  interval: number;
  startedOn: Day;
  readings: CountedReading[];
}

/** Until a reading makes the job due, its dates are those on which to ask for one. */
export function datesByMeterAlone(
  { interval, startedOn, readings }: MeterCount,
  meterDue: MeterDue | undefined,
  postponed?: SetDue,
): JobDates & { dateReason: "postponed" | undefined; isDueEstimated?: true } {
  const { nearedOn, passedOn } = meterDue ?? {};
  const lastKnown = laterOf(startedOn, readings.at(-1)?.day ?? "");
  if (postponed && (nearedOn ? isQuieted(meterDue, postponed) : lastKnown < postponed.date)) {
    const { date } = postponed;
    const overdueFrom = laterOf(passedOn ?? NEVER, addDays(date, 1));
    return { due: date, remindFrom: date, overdueFrom, dateReason: "postponed" };
  }
  if (nearedOn)
    return { due: nearedOn, remindFrom: nearedOn, overdueFrom: passedOn ?? NEVER, dateReason: undefined };

  // Work done since the last reading counts from that reading, but its time runs from the day of the work.
  const daysUnread = daysBetween(readings.at(-1)?.day ?? lastKnown, lastKnown);
  const estimate = (total: number): Day | undefined => {
    const day = estimatedDayAt(total, readings);
    return day && addDays(day, daysUnread);
  };
  const due = meterDue && estimate(meterDue.dueAt);
  // Just short of the last tenth, it waits for half of what is left. Otherwise an idle machine would be asked daily.
  const remindFrom = meterDue && estimate(meterDue.dueAt - Math.min(interval / 10, meterDue.left / 2));
  if (due && remindFrom)
    return { due, remindFrom, overdueFrom: NEVER, dateReason: undefined, isDueEstimated: true };
  const askOn = addMonths(lastKnown, MONTHS_BETWEEN_READINGS);
  return { due: askOn, remindFrom: askOn, overdueFrom: NEVER, dateReason: undefined };
}
