// Does each step of a story twice: on the app's screens, and in the model. Only the model decides what can be done.
import { listFor, usd } from "@restoration/core/testing/builders";
import { expect } from "vitest";
import { plusDays } from "../reminderOracle";
import { firstDayOf } from "./calendar";
import { Dial } from "./meterModel";
import { isFixed, isNoticeTooLong, Model } from "./model";
import { Screens } from "./screens";

const DATE_LENGTHS = { day: 10, month: 7, year: 4 };
const given = (fields) =>
  Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== undefined));
const textOf = (number) => String(number ?? "");
const chosen = (items, pick) => items[pick % items.length];

export class Owner {
  readonly app;
  readonly model;

  constructor(today) {
    this.app = new Screens(today);
    this.model = new Model(today);
  }

  async addAsset({ expiresIn, standardJobs, meters }) {
    const due = this.dayIn(expiresIn);
    const templates = standardJobs.map((index) => listFor("airplane")[index]);
    await this.app.addAsset({ type: "airplane", insuranceExpiry: due, registrationExpiry: due }, templates);
    for (const [index, { perDay, restart, restartsIn }] of meters.entries()) {
      const id = meters.length > 1 ? await this.app.addMeter(`Engine ${index + 1}`) : "default";
      this.model.dials.push(new Dial(id, perDay, restart, this.dayIn(restartsIn)));
    }
    this.model.state.expiries = { insurance: { due }, registration: { due } };
    for (const { title, schedule, critical, pausesInLayUp } of templates) {
      const { id } = this.app.details.activities.find((activity) => activity.title === title);
      this.model.saveJob(id, { title, ...schedule, critical, pauses: pausesInLayUp });
      this.model.state.jobs[id].set.by = "estimate";
    }
  }

  async take(step) {
    if (!step.isUndone) return this[step.does](step);
    const storedFields = async () => (await this.app.phone.shown()).map(({ id, fields }) => ({ id, fields }));
    const [stored, state] = [await storedFields(), structuredClone(this.model.state)];
    this.app.undo = undefined;
    await this[step.does](step);
    await this.app.undo?.();
    this.model.state = state;
    expect(await storedFields(), "the records after Undo").toEqual(stored);
  }

  private dayIn(days) {
    return days === undefined ? undefined : plusDays(this.model.today, days);
  }

  private job(pick, isOffered = (_job) => true) {
    return chosen(Object.values(this.model.state.jobs).filter(isOffered), pick);
  }

  private openJob(pick) {
    return this.job(pick, (job) => !this.model.isClosed(job));
  }

  wait({ days }) {
    this.app.today = this.model.today = this.dayIn(days);
  }

  addJob({ fields, dueIn }) {
    const blank = { title: "Oil", critical: false, pauses: false };
    if (fields.schedule.kind === "meter") blank.meter = 100;
    return this.saveJob(undefined, { ...blank, ...fields }, isFixed(fields.schedule) ? (dueIn ?? 0) : dueIn);
  }

  async editJob({ pick, fields, dueIn }) {
    const job = this.job(pick);
    if (job) await this.saveJob(job, fields, dueIn);
  }

  private async saveJob(job, { schedule, ...fields }, dueIn) {
    const { title, critical, pauses, notice } = fields;
    const typed = given({ title, critical, pausesInLayUp: pauses, kind: schedule?.kind });
    if (schedule) typed.every = textOf(schedule.every);
    if ("notice" in fields) typed.notifyDaysBefore = textOf(notice);
    if ("meter" in fields) typed.meter = textOf(fields.meter);
    const wanted = { ...job, ...fields, ...schedule };
    typed.meterId = this.model.dialOf(wanted).id;
    const save = this.app.jobForm(job?.id, typed, this.dayIn(dueIn));
    expect(!save, "whether the form refuses it").toBe(
      isNoticeTooLong(wanted) || (wanted.kind === "meter" && !wanted.meter),
    );
    if (!save) return;
    const [written] = await this.app.change(save);
    this.model.saveJob(job?.id ?? written.id, { ...fields, ...schedule }, this.dayIn(dueIn));
  }

  async deleteJob({ pick }) {
    const job = this.job(pick);
    if (!job) return;
    await this.app.deleteJob(job.id);
    delete this.model.state.jobs[job.id];
  }

  async markDone({ pick }) {
    const job = this.openJob(pick);
    if (!job) return;
    const [{ id }] = await this.app.markDone(job.id);
    this.model.state.entries[id] = { id, title: job.title, date: this.model.today, jobIds: [job.id] };
  }

  logWork({ picks, date, dollars, reads, prefersLogbook }) {
    const blank = { title: "Service", date: this.model.today };
    return this.saveEntry(blank, { picks, date, dollars, reads }, prefersLogbook);
  }

  readMeters({ date }) {
    return this.logWork({ picks: [], date, reads: [true, true] });
  }

  async correctEntry({ pick, fields, prefersLogbook }) {
    const [entry] = chosen(this.model.lines(), pick) ?? [];
    if (entry)
      await this.saveEntry(
        entry,
        entry.renewal ? { ...fields, picks: [], reads: [] } : fields,
        prefersLogbook,
      );
  }

  private async saveEntry(entry, fields, prefersLogbook) {
    const date = fields.date && this.dayIn(-fields.date.daysAgo).slice(0, DATE_LENGTHS[fields.date.knownTo]);
    const jobIds = fields.picks && [...new Set(fields.picks.flatMap((pick) => this.job(pick)?.id ?? []))];
    const typed = given({ title: entry.title, activityIds: jobIds });
    if ("dollars" in fields) typed.amount = textOf(fields.dollars);
    const { dials } = this.model;
    const reads = dials.map((_, index) => !!(fields.reads ?? entry.reads)?.[index]);
    const readOn = firstDayOf(date ?? entry.date);
    const figures = dials.map((dial, index) => (reads[index] ? dial.showsOn(readOn) : undefined));
    const [written] = await this.app.change(
      await this.app.entryForm(entry.id, typed, date, { dials, figures }),
    );
    await this.app.answerBanners(dials);
    const { id = written.id, dollars } = { ...entry, ...fields };
    this.model.state.entries[id] = { ...entry, ...given({ date, jobIds }), id, dollars, reads };

    const asked = this.model.questionsFrom(id);
    expect(this.app.questionsFrom(id).sort(), "the jobs asked about").toEqual(
      asked.map((job) => job.id).sort(),
    );
    if (!prefersLogbook) return;
    for (const job of asked) await this.followLogbook(job);
  }

  async deleteEntry({ pick, takesExpiryBack }) {
    const line = chosen(this.model.lines(), pick);
    if (!line) return;
    const [{ id, renewal, renewedFrom, renewedUntil }] = line;
    const expiry = this.model.state.expiries[renewal];
    const renewals = Object.values(this.model.state.entries).filter(
      (each) => renewal && each.renewal === renewal,
    );
    const isGivenByAnother = (day) => renewals.some((each) => each.id !== id && each.renewedUntil === day);
    const isLeftUnexplained =
      renewals.at(-1)?.id === id && expiry.due !== renewedFrom && !isGivenByAnother(expiry.due);
    const offered = isLeftUnexplained ? renewedFrom : undefined;
    for (const next of isGivenByAnother(renewedUntil) ? [] : renewals) {
      if (next.renewedFrom === renewedUntil) next.renewedFrom = renewedFrom;
    }
    expect(await this.app.deleteEntry(id), "the expiry offered back").toBe(offered);
    await this.app.answerBanners(this.model.dials);
    for (const entry of line) delete this.model.state.entries[entry.id];
    if (!offered || !takesExpiryBack) return;
    await this.app.setExpiry(renewal, offered);
    expiry.due = offered;
  }

  private async followLogbook(job) {
    await this.app.followLogbook(job.id);
    job.set.by = "app";
    job.skippedOn = undefined;
  }

  async confirmEstimate({ pick }) {
    const job = this.job(pick, (each) => this.model.view(each).isEstimated);
    if (job) await this.followLogbook(job);
  }

  async postpone({ pick, by }) {
    const job = this.openJob(pick);
    if (!job) return;
    const day = plusDays(this.model.putOffFrom(job), by);
    await this.app.postpone(job.id, day);
    if (by > 0) this.model.setDate(job, day, "postponing");
  }

  async skip({ pick }) {
    const job = this.job(pick, ({ kind }) => kind !== "once" && kind !== "meter");
    if (!job) return;
    await this.app.skip(job.id);
    this.model.skip(job);
  }

  async reopen({ pick }) {
    const job = this.job(pick, (each) => this.model.isClosed(each));
    if (!job) return;
    await this.app.reopen(job.id);
    this.model.setDate(job, this.model.today, "owner");
  }

  async layUp({ days }) {
    await this.app.layUp(this.dayIn(days));
    this.model.state.laidUpUntil = this.dayIn(days);
  }

  async renew({ renewal, dueIn, dollars }) {
    const expiry = this.model.state.expiries[renewal];
    const proposed = this.model.proposedExpiry(expiry);
    expect(this.app.proposedExpiry(renewal), "the expiry proposed").toBe(proposed);
    const renewedUntil = this.dayIn(dueIn) ?? proposed;
    const { id } = (await this.app.renew(renewal, renewedUntil, dollars && usd(dollars))).at(-1);
    const dates = { date: this.model.today, renewedFrom: expiry.due, renewedUntil };
    this.model.state.entries[id] = { id, jobIds: [], dollars, renewal, ...dates };
    expiry.due = renewedUntil;
  }

  async toggleRenewing({ renewal }) {
    const expiry = this.model.state.expiries[renewal];
    expiry.notRenewed = expiry.notRenewed === expiry.due ? undefined : expiry.due;
    await this.app.setNotRenewing(renewal, !!expiry.notRenewed);
  }
}
