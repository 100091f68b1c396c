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
import { jobsOf } from "@restoration/core/maintenance/job";
import { isExpiryOwedTo } from "@restoration/core/maintenance/renewalCorrections";
import { findExpiry, setNotRenewing } from "@restoration/core/maintenance/expiry";
import { proposedExpiry, renew } from "@restoration/core/maintenance/renewals";
import { metersToRead, readingOf } from "@restoration/core/meters/meter";
import { addMeter, explainDrops, withReadingsOf } from "@restoration/core/meters/meterChanges";
import { unexplainedDropIn } from "@restoration/core/meters/readingDoubts";
import { edit, remove, undoOf } from "@restoration/core/records/ops";
import { assetOps, newId } from "@restoration/core/testing/builders";
import { dayText } from "../../utils/inputs";
import { entryFormSchema, entryFormText } from "../../views/logbook/entryForm";
import { activityText, routineFormSchema } from "../../views/maintenance/routineForm";
import { readingInput } from "../../views/meters/readingForm";
import { settleReading } from "../../views/meters/settleReading";
import { Phone } from "../phone";

const routineForm = routineFormSchema(false);
const withId = (items, id) => items.find((item) => item.id === id);

/** Types a meter's figure afresh, and answers truly whatever the form then asks. */
async function typeReading(meter, opened, source, dial, figure) {
  const answer = async ({ kind }) => (kind === "lower" ? dial.restart : "right");
  const settle = (text) =>
    settleReading(
      meter,
      readingInput.parse({ ...opened, value: figure.toFixed(2), ...text }),
      source,
      answer,
    );
  const outcome = await settle({ replaced: "no" });
  if (!outcome.needsReplacement) return outcome;
  const { oldValue, newValue, date } = dial.restartFigures;
  return settle({
    replaced: outcome.needsReplacement,
    oldValue: String(oldValue),
    newValue: String(newValue),
    replacedOn: dayText(date),
  });
}

export class Screens {
  readonly assetId = newId();
  phone;
  details;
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
    this.details = await this.phone.details(this.assetId);
    return ops;
  }

  private async changeWithUndo(jobId, rule) {
    const activity = withId(this.details.activities, jobId);
    const ops = await this.change((context) => rule(context, this.details, activity));
    this.undo = () => this.change(() => undoOf(ops, activity));
    return ops;
  }

  /** The rule that saving a job's form runs, or null if the form refuses what was typed. */
  jobForm(jobId, typed = {}, typedDue?) {
    const { details, today } = this;
    const activity = withId(details.activities, jobId);
    const opened = activityText(details, activity);
    const text = { ...opened, ...typed };
    if (text.every && (text.kind !== opened.kind || text.every !== opened.every)) {
      text.due = dayText(
        proposedDue(details, activity, { kind: text.kind, every: Number(text.every) }, today),
      );
    }
    const { routine, due } =
      routineForm.safeParse({ ...text, due: dayText(typedDue) || text.due }).data ?? {};
    if (!routine) return null;
    return (context) =>
      activity
        ? editActivity(context, details, activity, routine, due ?? today)
        : addActivity(context, details, routine, due ?? today);
  }

  /** The rule that saving an entry's form runs. `read` has the figure, if any, that is typed for each of its dials. */
  async entryForm(entryId, typed = {}, typedDate?, read?) {
    const entry = withId(this.details.entries, entryId);
    const start = entry ?? { type: "service", date: this.today };
    const opened = entryFormText(start, this.details, "USD");
    const text = { ...opened, ...typed, date: dayText(typedDate) || opened.date };
    const schemaKey = JSON.stringify([start, this.today]);
    this.entrySchemas[schemaKey] ??= entryFormSchema(start.type, this.today, entry);
    const { fields } = this.entrySchemas[schemaKey].parse(text);

    const meters = metersToRead(this.details);
    const settled = meters.map(({ id }) => ({ reading: entry && readingOf(entry, id) }));
    const source = { entryId: entryId ?? "", date: fields.date };
    for (const [index, figure] of read?.figures.entries() ?? []) {
      settled[index] =
        figure === undefined
          ? null
          : await typeReading(meters[index], opened.readings[index], source, read.dials[index], figure);
    }
    const given = settled.flatMap((each) => each?.reading ?? []);
    const readings = withReadingsOf(meters, given, entry?.readings ?? []);
    const explained = explainDrops(
      this.details,
      settled.flatMap((each) => each?.explanation ?? []),
    );
    if (entry) return () => [...edit(entryKind, entry, { ...fields, readings }), ...explained];
    return (context) => [addEntry(context, this.assetId, { ...start, ...fields, readings }), ...explained];
  }

  async addMeter(name) {
    const [{ id }] = await this.change(() => addMeter(this.assetId, newId(), { name, unit: "h" }));
    return id;
  }

  /** A drop is asked about again when the entry that explained it is deleted or retyped. */
  async answerBanners(dials) {
    for (const { id: meterId, restart, restartFigures } of dials) {
      const drop = unexplainedDropIn(withId(this.details.meters, meterId)?.readings ?? []);
      if (!drop) continue;
      const cause = restart === "replaced" ? { replaced: restartFigures } : { wentRound: true };
      await this.change(() => explainDrops(this.details, [{ entryId: drop.later.entryId, meterId, cause }]));
    }
  }

  get logbook() {
    return timelineOf(this.details);
  }

  /** The ids of the jobs for which saving this entry asks which date is right. */
  questionsFrom(entryId) {
    return dateConflictsFrom(this.details, entryId).map(({ activity }) => activity.id);
  }

  markDone(jobId) {
    return this.changeWithUndo(jobId, (context, details) =>
      markDone(context, withId(jobsOf(details), jobId)),
    );
  }

  postpone(jobId, day) {
    return this.changeWithUndo(jobId, (context, details, activity) =>
      postpone(context, details, activity, day),
    );
  }

  skip(jobId) {
    return this.changeWithUndo(jobId, skipOnce);
  }

  followLogbook(jobId) {
    return this.changeWithUndo(jobId, (_context, _file, activity) => followLogbook(activity));
  }

  reopen(jobId) {
    return this.change((context) =>
      chooseDue(context, this.details, withId(this.details.activities, jobId), this.today),
    );
  }

  deleteJob(jobId) {
    return this.change(() => remove(withId(this.details.activities, jobId).record));
  }

  /** Gives the earlier expiry, if one is offered back. */
  async deleteEntry(entryId) {
    const entry = withId(this.details.entries, entryId);
    await this.change(() => deleteEntry(this.details, entry));
    return isExpiryOwedTo(this.details, entry) ? entry.expiryBefore : undefined;
  }

  layUp(laidUpUntil) {
    return this.change(() => edit(assetKind, this.details.asset, { laidUpUntil }));
  }

  proposedExpiry(renewal) {
    return proposedExpiry(findExpiry(this.details, { renewal }), this.today);
  }

  renew(renewal, until, amount) {
    return this.change((context) =>
      renew(context, findExpiry(this.details, { renewal }), { until, cost: amount }),
    );
  }

  setExpiry(renewal, day) {
    return this.change(() => findExpiry(this.details, { renewal }).edit({ date: day }));
  }

  setNotRenewing(renewal, isNotRenewing) {
    return this.change(() => setNotRenewing(findExpiry(this.details, { renewal }), isNotRenewing));
  }
}
