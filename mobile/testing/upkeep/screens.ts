// One asset's maintenance screens without their drawing: the real forms, rules and queries on a real database.
import { assetKind } from "@restoration/core/assets/asset";
import { entryKind } from "@restoration/core/logbook/entry";
import { addEntry, deleteEntry } from "@restoration/core/logbook/entryChanges";
import { timelineOf } from "@restoration/core/logbook/timeline";
import {
  addActivity,
  editActivity,
  markDone,
  proposedDue,
} from "@restoration/core/maintenance/activityChanges";
import {
  chooseDue,
  dateConflictsFrom,
  followLogbook,
  postpone,
  skipOnce,
} from "@restoration/core/maintenance/dueChanges";
import { jobsOf, unpausedJobOf } from "@restoration/core/maintenance/job";
import { isExpiryOwedTo } from "@restoration/core/maintenance/renewalCorrections";
import { proposedExpiry, renew, setExpiry, setNotRenewing } from "@restoration/core/maintenance/renewals";
import { edit, remove, undoOf } from "@restoration/core/records/ops";
import { assetOps, newId } from "@restoration/core/testing/builders";
import { dayText } from "../../utils/inputs";
import { entryFormSchema, entryFormText } from "../../views/logbook/entryForm";
import { routineFormSchema, routineText } from "../../views/maintenance/routineForm";
import { Phone } from "../phone";

const routineForm = routineFormSchema(false);
const withId = (items, id) => items.find((item) => item.id === id);

export class Screens {
  readonly assetId = newId();
  phone;
  file;
  /** What the last toast's Undo does. */
  undo;
  /** Building a schema takes far longer than using it. */
  private readonly entrySchemas = {};

  constructor(public today) {}

  async addAsset(fields, templates) {
    this.phone = await Phone.of();
    this.phone.now = () => Date.parse(`${this.today}T08:00Z`);
    await this.change(() => assetOps(fields, { id: this.assetId, templates, today: this.today }));
  }

  async change(rule) {
    const ops = await this.phone.do(rule);
    this.file = await this.phone.file(this.assetId);
    return ops;
  }

  private async changeWithUndo(jobId, rule) {
    const activity = withId(this.file.activities, jobId);
    const ops = await this.change((context) => rule(context, this.file, activity));
    this.undo = () => this.change(() => undoOf(ops, activity));
    return ops;
  }

  /** The rule that saving a job's form runs, or null if the form refuses what was typed. */
  jobForm(jobId, typed = {}, typedDue?) {
    const { file, today } = this;
    const activity = withId(file.activities, jobId);
    const opened = routineText(activity, activity && unpausedJobOf(file, activity).due);
    const text = { ...opened, ...typed };
    if (text.every && (text.kind !== opened.kind || text.every !== opened.every)) {
      text.due = dayText(proposedDue(file, activity, { kind: text.kind, every: Number(text.every) }, today));
    }
    const { routine, due } =
      routineForm.safeParse({ ...text, due: dayText(typedDue) || text.due }).data ?? {};
    if (!routine) return null;
    return (context) =>
      activity
        ? editActivity(context, file, activity, routine, due)
        : addActivity(context, file, routine, due);
  }

  /** The rule that saving an entry's form runs. */
  entryForm(entryId, typed = {}, typedDate?) {
    const entry = withId(this.file.entries, entryId);
    const start = entry ?? { type: "service", date: this.today };
    const opened = entryFormText(start, this.file.asset, "USD");
    const text = { ...opened, ...typed, date: dayText(typedDate) || opened.date };
    const schemaKey = JSON.stringify([start, this.today]);
    this.entrySchemas[schemaKey] ??= entryFormSchema(start.type, this.today, entry);
    const { fields } = this.entrySchemas[schemaKey].parse(text);
    return (context) =>
      entry ? edit(entryKind, entry, fields) : [addEntry(context, this.assetId, { ...start, ...fields })];
  }

  get logbook() {
    return timelineOf(this.file);
  }

  /** The ids of the jobs for which saving this entry asks which date is right. */
  questionsFrom(entryId) {
    return dateConflictsFrom(this.file, entryId).map(({ activity }) => activity.id);
  }

  markDone(jobId) {
    return this.changeWithUndo(jobId, (context, file) => markDone(context, withId(jobsOf(file), jobId)));
  }

  postpone(jobId, day) {
    return this.changeWithUndo(jobId, (context, file, activity) => postpone(context, file, activity, day));
  }

  skip(jobId) {
    return this.changeWithUndo(jobId, skipOnce);
  }

  followLogbook(jobId) {
    return this.changeWithUndo(jobId, (_context, _file, activity) => followLogbook(activity));
  }

  reopen(jobId) {
    return this.change((context) =>
      chooseDue(context, this.file, withId(this.file.activities, jobId), this.today),
    );
  }

  deleteJob(jobId) {
    return this.change(() => remove(withId(this.file.activities, jobId).record));
  }

  /** Gives the earlier expiry, if one is offered back. */
  async deleteEntry(entryId) {
    const entry = withId(this.file.entries, entryId);
    await this.change(() => deleteEntry(this.file, entry));
    return isExpiryOwedTo(this.file, entry) ? entry.expiryBefore : undefined;
  }

  layUp(laidUpUntil) {
    return this.change(() => edit(assetKind, this.file.asset, { laidUpUntil }));
  }

  proposedExpiry(renewal) {
    return proposedExpiry(this.file.asset[`${renewal}Expiry`], this.today);
  }

  renew(renewal, until, amount) {
    return this.change((context) => renew(context, this.file.asset, renewal, until, amount));
  }

  setExpiry(renewal, day) {
    return this.change(() => setExpiry(this.file.asset, renewal, day));
  }

  setNotRenewing(renewal, isNotRenewing) {
    return this.change(() => setNotRenewing(this.file.asset, renewal, isNotRenewing));
  }
}
