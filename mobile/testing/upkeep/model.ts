// A second reading of the maintenance rules. It shares no code with core, not even the calendar.
//
// A job is {id, title, kind, every, notice, critical, pauses, ownDay, set}. `set` is the date that it was last given:
// {due, on, by: "estimate" | "app" | "owner" | "postponing", logged: each completion's day at that moment}.
import { plusDays } from "../reminderOracle";

const later = (one, other = "") => (one > other ? one : other);
const daysFrom = (from, to) => (Date.parse(to) - Date.parse(from)) / 86_400_000;
const firstDayOf = (looseDate) => `${looseDate}-01-01`.slice(0, 10);

function plusMonths(day, months, dayOfMonth = Number(day.slice(8))) {
  const [year, month] = day.split("-").map(Number);
  const target = new Date(Date.UTC(year, month + months, 0));
  target.setUTCDate(Math.min(dayOfMonth, target.getUTCDate()));
  return target.toISOString().slice(0, 10);
}

/** The anniversaries of `ownDay` on or before `day`, and after it. */
function anniversariesAround(ownDay, day) {
  const years = day.slice(0, 4) - ownDay.slice(0, 4);
  const passed = plusMonths(ownDay, 12 * years) <= day ? years : years - 1;
  return [plusMonths(ownDay, 12 * passed), plusMonths(ownDay, 12 * (passed + 1))];
}

function turnAfter({ kind, every, ownDay }, day) {
  if (kind === "yearly") return anniversariesAround(ownDay, day)[1];
  if (kind === "days") return plusDays(day, every);
  return kind === "months" ? plusMonths(day, every) : plusMonths(day, every, 31);
}

function yearlyDue(job, doneDays) {
  const lastDone = doneDays.at(-1);
  const [before, after] = anniversariesAround(job.ownDay, lastDone);
  const nearest = daysFrom(lastDone, after) <= 183 ? after : before;
  let [turn] = [anniversariesAround(job.ownDay, job.set.due)[0], nearest].sort();
  let paidOn = "1800-01-01";
  for (const done of doneDays) {
    const early = daysFrom(done, turn);
    if (early > 183 || early > daysFrom(paidOn, done)) continue;
    [turn, paidOn] = [turnAfter(job, later(turn, plusDays(done, 30))), done];
  }
  return turn;
}

const intervalOf = ({ kind, every }) =>
  ({ days: every, yearly: 365, once: Infinity })[kind] ?? Math.floor((every * 365) / 12);

function usualLead(job) {
  if (job.kind === "once") return 7;
  return intervalOf(job) >= 365 ? 30 : Math.min(7, Math.floor(intervalOf(job) / 4));
}

export const isNoticeTooLong = (job) => (job.notice ?? 0) >= intervalOf(job);
export const isFixed = ({ kind }) => kind === "yearly" || kind === "once";

export class Model {
  /** Entries are {id, title, date, jobIds, dollars}, in the order of writing. Expiries are {due, notRenewed}. */
  state = { jobs: {}, entries: {}, expiries: {}, laidUpUntil: undefined };

  constructor(public today) {}

  /** The logbook as it is drawn: only like ticks, with no cost, share a line. */
  lines() {
    const lines = {};
    for (const entry of Object.values(this.state.entries)) {
      const { id, title, date, jobIds, dollars } = entry;
      const key = jobIds.length === 1 && !dollars ? [jobIds, date, title].join() : id;
      lines[key] = [...(lines[key] ?? []), entry];
    }
    return Object.values(lines);
  }

  /** The day of each live entry that completes the job, by the entry's id, oldest first. */
  completions(job) {
    const entries = Object.values(this.state.entries).filter(({ jobIds }) => jobIds.includes(job.id));
    entries.sort((one, other) => one.date.localeCompare(other.date));
    return Object.fromEntries(entries.map(({ id, date }) => [id, firstDayOf(date)]));
  }

  setDate(job, due, by) {
    job.set = { due, by, on: this.today, logged: this.completions(job) };
  }

  ownersDateHolds(job) {
    const { by, on, logged } = job.set;
    const isNextDone = ([id, day]) => (job.kind === "once" ? !logged[id] : day >= on && !(logged[id] >= on));
    return ["owner", "postponing"].includes(by) && !Object.entries(this.completions(job)).some(isNextDone);
  }

  logbookDue(job) {
    const doneDays = Object.values(this.completions(job));
    if (doneDays.length === 0 || job.kind === "once") return undefined;
    return job.kind === "yearly" ? yearlyDue(job, doneDays) : turnAfter(job, doneDays.at(-1));
  }

  isClosed(job) {
    return job.kind === "once" && !this.ownersDateHolds(job);
  }

  /** The date in the job's form, which a lay-up does not move. */
  scheduledDue(job) {
    return this.ownersDateHolds(job) ? job.set.due : (this.logbookDue(job) ?? job.set.due);
  }

  /** The jobs for which saving this entry must ask: the owner's date, or the logbook's? */
  questionsFrom(entryId) {
    return Object.values(this.state.jobs).filter((job) => {
      const isLatest = Object.keys(this.completions(job)).at(-1) === entryId;
      return isLatest && this.ownersDateHolds(job) && (this.logbookDue(job) ?? job.set.due) !== job.set.due;
    });
  }

  /** Saves the job's form. Without a `typedDue`, the date is left as the form has it. */
  saveJob(id, fields, typedDue?) {
    const before = this.state.jobs[id];
    const job = { set: { by: "app", on: this.today, logged: {} }, ...before, ...fields, id };
    const isNewKind = job.kind !== before?.kind;
    const isNewInterval = !isFixed(job) && (isNewKind || job.every !== before.every);
    const isOwners = before && ["owner", "postponing"].includes(before.set.by) && !this.isClosed(before);
    if (isNewInterval && !isOwners) {
      const by = job.set.by === "estimate" ? "estimate" : "app";
      job.set = { ...job.set, by, due: turnAfter(job, job.set.on) };
    }
    if ((isFixed(job) && isNewKind) || (typedDue && typedDue !== this.scheduledDue(job))) {
      job.ownDay = typedDue ?? this.scheduledDue(before);
      this.setDate(job, job.ownDay, "owner");
    }
    this.state.jobs[id] = job;
  }

  /** Postponing must pass this day, and skipping goes to the turn after it. */
  putOffFrom(job) {
    return later(this.view(job).due, this.today);
  }

  skip(job) {
    this.setDate(job, turnAfter(job, this.putOffFrom(job)), "owner");
  }

  proposedExpiry({ due }) {
    return anniversariesAround(due, later(due, this.today))[1];
  }

  /** What the owner must see of a job. */
  view(job) {
    if (this.isClosed(job)) return { status: "closed" };
    const scheduled = this.scheduledDue(job);
    const isPostponed = job.set.by === "postponing" && this.ownersDateHolds(job);
    const usualNotice = plusDays(scheduled, -(job.notice ?? usualLead(job)));
    const notice = isPostponed && daysFrom(job.set.on, usualNotice) < 7 ? scheduled : usualNotice;
    const restsUntil = job.pauses ? this.state.laidUpUntil : undefined;
    return {
      ...this.timing(later(notice, restsUntil), later(scheduled, restsUntil), job.critical || isPostponed),
      isEstimated: job.set.by === "estimate" && !this.logbookDue(job),
    };
  }

  expiryView({ due, notRenewed }) {
    return notRenewed === due
      ? { status: "closed" }
      : { ...this.timing(plusDays(due, -30), due, true), isEstimated: false };
  }

  private timing(notice, due, remindsOnTheDay) {
    const status = this.today > due ? "overdue" : this.today >= notice ? "due" : "upcoming";
    const reminders = [notice, ...(remindsOnTheDay ? [due] : [])].map((day) => later(day, this.today));
    return { status, due, remindsOn: [...new Set(reminders)] };
  }
}
