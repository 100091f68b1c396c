// One asset with one job, and what an owner does to it.
import { addEntry } from "../logbook/entryChanges";
import { addActivity, editActivity, markDone, proposedDue } from "../maintenance/activityChanges";
import { statusOf } from "../maintenance/job";
import { assetOps, Desk } from "./builders";

export const days = (every, meter?) => ({ kind: "days", every, ...(meter && { meter }) });
export const miles = (value, more?) => ({ readings: [{ value, unit: "mi", ...more }] });
export const yearly = (on) => ({ kind: "yearly", on });

const ROUTINE = {
  title: "job",
  critical: false,
  notifyDaysBefore: null,
  pausesInLayUp: false,
  standardKey: "",
};

export class Garage extends Desk {
  constructor(schedule, due = "2027-01-06", today = "2026-01-01") {
    super(today);
    this.do(() => assetOps());
    this.do((context) => addActivity(context, this.details, { ...ROUTINE, schedule }, due));
  }
  done(date, entry?) {
    if (date > this.today) this.today = date;
    return this.do((context) => markDone(context, this.job("job"), { date, ...entry }))[0];
  }
  read(value, more?) {
    this.do((context) =>
      addEntry(context, this.details.asset.id, { type: "reading", date: this.today, ...miles(value, more) }),
    );
    return this.status;
  }
  readOn(day, value, more?) {
    this.today = day;
    return this.read(value, more);
  }
  /** Postpones, skips or chooses. */
  move(rule, date?) {
    return this.do((context) => rule(context, this.details, this.activity("job"), date));
  }
  /** Saves the form, with the date that it fills in unless one is typed. */
  edit(patch, typedDue?) {
    const activity = this.activity("job");
    const routine = { ...activity, ...patch };
    const due = typedDue ?? proposedDue(this.details, activity, routine.schedule, this.today);
    return this.do((context) => editActivity(context, this.details, activity, routine, due));
  }
  get due() {
    return this.job("job").due;
  }
  get status() {
    return statusOf(this.job("job"), this.today);
  }
}
