// A second reading of the reminder rules, one day at a time. It shares no code with the planner:
// it keeps its own due dates, from what the owner did, and its own idea of the local day.
const DAY = 86_400_000;
export const plusDays = (day, days) => new Date(Date.parse(day) + days * DAY).toISOString().slice(0, 10);
export const daysFrom = (from, to) => (Date.parse(to) - Date.parse(from)) / DAY;

const formats = new Map();
/** "2027-01-06 09" for an instant in a zone. */
export function wallClock(instant, timeZone) {
  if (!formats.has(timeZone)) {
    formats.set(
      timeZone,
      new Intl.DateTimeFormat("sv-SE", { timeZone, dateStyle: "short", timeStyle: "short" }),
    );
  }
  return formats.get(timeZone).format(instant).slice(0, 13);
}

export class ReminderOracle {
  /** Each job as {due, lead, critical, isDeadline, pauses, asset, notified}, and each asset as {archived, laidUpUntil}. */
  readonly jobs = new Map();
  readonly assets = new Map();
  private lastDay = "";

  /** The ids of the jobs that must be told of when the reminder hour strikes on `day`. */
  strike(day) {
    if (day <= this.lastDay) return [];
    this.lastDay = day;
    return [...this.jobs].filter(([, job]) => this.isOwed(job, day)).map(([id]) => id);
  }

  private isOwed(job, day) {
    const { archived, laidUpUntil = "" } = this.assets.get(job.asset);
    const restsUntil = job.pauses ? laidUpUntil : "";
    if (archived || day < restsUntil) return false;
    const due = restsUntil > job.due ? restsUntil : job.due;
    const late = daysFrom(due, day);
    if (late < -job.lead) return false;
    // The latest step that has been reached: the notice, the day itself, or a Monday after it.
    const monday = plusDays(day, -((new Date(day).getUTCDay() + 6) % 7));
    const reached = !job.critical || late < 0 ? "notice" : monday > due ? monday : "day";
    const step = `${due} ${restsUntil > plusDays(due, -job.lead) ? restsUntil : ""} ${reached}`;
    const isNew = job.notified !== step;
    job.notified = step;
    return isNew;
  }
}
