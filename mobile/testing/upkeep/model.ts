// A second reading of the maintenance rules. It shares no code with core, not even the calendar.
//
// A job is {id, title, kind, every, notice, critical, pauses, ownDay, set}. `set` is the date that it was last given:
// {due, on, by: "estimate" | "app" | "owner" | "postponing", logged: each completion's day at that moment}.
// With a `meter` interval it counts by one of the dials, from `addedOn` or from when it was last done or skipped.
import { plusDays } from "../reminderOracle";
import { daysFrom, firstDayOf, later, plusMonths } from "./calendar";
import { countByMeter, expectedByMeter } from "./meterModel";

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
  ({ days: every, yearly: 365, once: Infinity, meter: Infinity })[kind] ?? Math.floor((every * 365) / 12);

function usualLead(job) {
  if (job.kind === "once") return 7;
  return intervalOf(job) >= 365 ? 30 : Math.min(7, Math.floor(intervalOf(job) / 4));
}

export const isNoticeTooLong = (job) => (job.notice ?? 0) >= intervalOf(job);
export const isFixed = ({ kind }) => kind === "yearly" || kind === "once";

export class Model {
  /** Entries are {id, title, date, jobIds, dollars, reads}, as they were written. Expiries are {due, notRenewed}. */
  state = { jobs: {}, entries: {}, expiries: {}, laidUpUntil: undefined };

  dials = [];

  constructor(public today) {}

  /** The logbook as it is drawn: only like ticks, with no cost or reading, share a line. */
  lines() {
    const lines = {};
    for (const entry of Object.values(this.state.entries)) {
      const { id, title, date, jobIds, dollars, reads } = entry;
      const key =
        jobIds.length === 1 && !dollars && !reads?.includes(true) ? [jobIds, date, title].join() : id;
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
    if (doneDays.length === 0 || job.kind === "once" || job.kind === "meter") return undefined;
    return job.kind === "yearly" ? yearlyDue(job, doneDays) : turnAfter(job, doneDays.at(-1));
  }

  isClosed(job) {
    return job.kind === "once" && !this.ownersDateHolds(job);
  }

  /** The date in the job's form, which a lay-up does not move. */
  scheduledDue(job) {
    if (job.kind === "meter") return this.datesByMeterAlone(job).due;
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
    const job = {
      addedOn: this.today,
      set: { by: "app", on: this.today, logged: {} },
      ...before,
      ...fields,
      id,
    };
    const isNewKind = job.kind !== before?.kind;
    this.state.jobs[id] = job;
    if (job.kind === "meter") {
      if (isNewKind) job.set = { ...job.set, by: "app" };
      return;
    }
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
  }

  /** Postponing must pass this day. */
  putOffFrom(job) {
    const { due, status } = this.view(job);
    return this.count(job).nearedOn && status !== "upcoming" ? this.today : later(due, this.today);
  }

  skip(job) {
    this.setDate(job, turnAfter(job, later(this.view(job).due, this.today)), "owner");
    job.skippedOn = this.today;
  }

  proposedExpiry({ due }) {
    return anniversariesAround(due, later(due, this.today))[1];
  }

  readDays(dial) {
    const entries = Object.values(this.state.entries).filter(
      ({ reads }) => reads?.[this.dials.indexOf(dial)],
    );
    return entries.map(({ date }) => firstDayOf(date)).sort();
  }

  dialOf({ meterPick = 0 }) {
    return this.dials[meterPick % this.dials.length];
  }

  private meterFacts(job) {
    const lastDone = Object.values(this.completions(job)).at(-1) ?? "";
    const dial = this.dialOf(job);
    const start = later(lastDone, job.skippedOn) || job.addedOn;
    return { dial, readDays: this.readDays(dial), interval: job.meter, start };
  }

  private count(job) {
    return job.meter ? countByMeter(this.meterFacts(job)) : {};
  }

  private isPostponed(job) {
    return job.set.by === "postponing" && this.ownersDateHolds(job);
  }

  /** `lastDay` is the last on which it is not overdue. */
  private datesByCalendar(job) {
    const due = this.scheduledDue(job);
    const isPostponed = this.isPostponed(job);
    const usualNotice = plusDays(due, -(job.notice ?? usualLead(job)));
    const notice = isPostponed && daysFrom(job.set.on, usualNotice) < 7 ? due : usualNotice;
    const { nearedOn, passedOn } = this.count(job);
    if (!nearedOn || (isPostponed && nearedOn <= job.set.on))
      return { notice, due, lastDay: due, isPostponed };
    const lastDay = passedOn && passedOn <= due ? plusDays(passedOn, -1) : due;
    return { notice: nearedOn < notice ? nearedOn : notice, due, lastDay, isPostponed };
  }

  /** It has no `lastDay` until a reading is past its interval. */
  private datesByMeterAlone(job) {
    const facts = this.meterFacts(job);
    const { left, nearedOn, passedOn } = this.count(job);
    const lastDay = passedOn && plusDays(passedOn, -1);
    const { due, on } = job.set;
    const isOvertaken = nearedOn ? nearedOn > on : later(facts.start, facts.readDays.at(-1)) >= due;
    if (this.isPostponed(job) && !isOvertaken)
      return { notice: due, due, lastDay: lastDay && later(lastDay, due), isPostponed: true };
    return nearedOn ? { notice: nearedOn, due: nearedOn, lastDay } : expectedByMeter(facts, left);
  }

  /** What the owner must see of a job. */
  view(job) {
    if (this.isClosed(job)) return { status: "closed" };
    const { notice, due, lastDay, isPostponed } =
      job.kind === "meter" ? this.datesByMeterAlone(job) : this.datesByCalendar(job);
    const afterRest = (day) => day && later(day, job.pauses ? this.state.laidUpUntil : undefined);
    const { left, isAbout } = this.count(job);
    return {
      ...this.timing(afterRest(notice), afterRest(lastDay), job.critical || isPostponed),
      due: afterRest(due),
      isEstimated: job.set.by === "estimate" && !this.logbookDue(job),
      left,
      isAbout,
    };
  }

  expiryView({ due, notRenewed }) {
    return notRenewed === due
      ? { status: "closed" }
      : { ...this.timing(plusDays(due, -30), due, true), due, isEstimated: false };
  }

  private timing(notice, lastDay, remindsOnTheDay) {
    const status = lastDay && this.today > lastDay ? "overdue" : this.today >= notice ? "due" : "upcoming";
    const onTheDay = remindsOnTheDay ? [later(notice, lastDay)] : [];
    const reminders = [notice, ...(lastDay ? onTheDay : this.nextQuarters(notice))];
    return { status, lastDay, remindsOn: [...new Set(reminders.map((day) => later(day, this.today)))] };
  }

  private nextQuarters(from) {
    const quarters = Array.from({ length: 100 }, (_, turn) => plusMonths(from, 3 * turn));
    return quarters.filter((day) => day >= this.today).slice(0, 4);
  }
}
