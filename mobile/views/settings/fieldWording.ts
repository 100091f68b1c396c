// How every field of every kind reads under Not saved: with the label and in the format that its own screen uses.
import { plural, t } from "@lingui/core/macro";
import type { preferencesKind } from "@restoration/core/accounts/preferences";
import type { assetKind } from "@restoration/core/assets/asset";
import type { certificateKind } from "@restoration/core/assets/certificate";
import type { factKind } from "@restoration/core/assets/fact";
import type { photoLinkKind } from "@restoration/core/attachments/album";
import type { attachmentKind } from "@restoration/core/attachments/attachment";
import type { entryKind } from "@restoration/core/logbook/entry";
import type { activityKind } from "@restoration/core/maintenance/activity";
import type { listItemKind } from "@restoration/core/maintenance/ownLists";
import type { meterKind } from "@restoration/core/meters/meter";
import type { Reading } from "@restoration/core/meters/reading";
import type { noteKind } from "@restoration/core/projects/note";
import type { componentKind, projectKind } from "@restoration/core/projects/project";
import type {
  invoiceKind,
  invoiceLineKind,
  partKind,
  vendorKind,
} from "@restoration/core/projects/purchases";
import type { memberKind } from "@restoration/core/projects/sharing";
import type { taskKind } from "@restoration/core/projects/task";
import type { timeEntryKind } from "@restoration/core/projects/timeLog";
import type { FieldsOf, Kind } from "@restoration/core/records/kind";
import type { FieldValues } from "@restoration/core/records/record";
import type { lostTextKind } from "@restoration/core/sync/lostText";
import { conditionLabel, typeLabel } from "../../utils/assetWords";
import { eventLabel } from "../../utils/entryWords";
import { fieldLabel, type fieldLabels } from "../../utils/fieldWords";
import { dotted, formatDay, formatHour, formatMoney } from "../../utils/format";
import { renewalTitle, scheduleWords } from "../../utils/jobWords";
import { entryReadingWords, meterUnitLabel } from "../../utils/meterWords";
import {
  categoryLabel,
  partStatusLabel,
  projectStatusLabel,
  taskStatusLabel,
} from "../../utils/projectWords";
import { paperTypeLabel, placeLabel } from "../papers/paperWords";

/** What a field's words depend on, besides its value. */
export interface WordingContext {
  labels: ReturnType<typeof fieldLabels>;
  /** The record's other fields. */
  fields: FieldValues;
  /** In the project's currency. */
  amountOf: (hundredths: number) => string;
  titleOf: (id: string) => string;
}

/** Null for a field that nobody types, or that the record's heading shows. */
export type FieldWording<Value = never> = [label: string, format: (value: Value) => string] | null;
type Wording<K extends Kind> = {
  [Field in keyof FieldsOf<K>]: FieldWording<NonNullable<FieldsOf<K>[Field]>>;
};

const yesOrNo = (isSo: boolean): string => (isSo ? t`Yes` : t`No`);
const privacy = (): FieldWording<boolean> => [t`Private`, (isPublic) => yesOrNo(!isPublic)];

const asset = ({ labels, titleOf }: WordingContext): Wording<typeof assetKind> => ({
  name: [labels.name, String],
  type: [labels.type, typeLabel],
  make: [labels.make, String],
  model: [labels.model, String],
  year: [labels.year, String],
  vin: [labels.vin, String],
  keptAt: [labels.keptAt, String],
  condition: [labels.condition, conditionLabel],
  titleNo: [labels.titleNo, String],
  registrationNo: [labels.registrationNo, String],
  registrationExpiry: [labels.registrationExpiry, formatDay],
  registrationLead: [t`Days of notice for the registration`, String],
  registrationNotRenewed: [t`Not renewing the registration that ends`, formatDay],
  insurer: [labels.insurer, String],
  policyNo: [labels.policyNo, String],
  insuranceExpiry: [labels.insuranceExpiry, formatDay],
  insuranceLead: [t`Days of notice for the insurance`, String],
  insuranceNotRenewed: [t`Not renewing the insurance that ends`, formatDay],
  agreedValue: [labels.agreedValue, formatMoney],
  premium: [labels.premium, formatMoney],
  insurerContact: [labels.insurerContact, String],
  history: [labels.history, String],
  awards: [labels.awards, String],
  archiveNotes: [labels.archiveNotes, String],
  laidUpUntil: [t`Laid up until`, formatDay],
  coverPhotoId: [t`Cover`, titleOf],
  archived: [labels.archived, yesOrNo],
});

function entry({ labels, fields, titleOf }: WordingContext): Wording<typeof entryKind> {
  const byType = (words: Record<string, string>): string | undefined => words[String(fields.type)];
  const namedReading = (reading: Reading): string =>
    dotted(reading.meterId && titleOf(reading.meterId), entryReadingWords({ readings: [reading] }, []));
  return {
    type: null,
    writtenOn: null,
    event: [t`What happened`, eventLabel],
    renewal: [labels.type, renewalTitle],
    certificateId: [t`Certificate`, titleOf],
    title: [
      byType({ service: t`Work done`, award: t`Event`, history: t`Who or where` }) ?? labels.title,
      String,
    ],
    activityIds: [t`Jobs that it completes`, (ids) => ids.map(titleOf).join(", ")],
    owner: [labels.owner, String],
    awardClass: [labels.awardClass, String],
    result: [labels.result, String],
    date: [labels.date, formatDay],
    renewedUntil: [t`New expiry`, formatDay],
    expiryBefore: [t`Expiry until then`, formatDay],
    issuerBefore: [t`Issuer until then`, String],
    numberBefore: [t`Number until then`, String],
    amount: [byType({ service: t`Cost`, renewal: t`Cost`, history: t`Price` }) ?? labels.amount, formatMoney],
    by: [byType({ valuation: t`Source` }) ?? labels.by, String],
    readings: [labels.meter, (readings) => readings.map(namedReading).join(", ")],
    condition: [labels.condition, conditionLabel],
    defectActivityId: null,
    conditionBefore: [t`Condition until then`, conditionLabel],
    note: [labels.note, String],
    privateNote: [labels.privateNote, String],
  };
}

const routine = ({ labels, titleOf }: WordingContext): Omit<Wording<typeof activityKind>, "setDue"> => ({
  title: [labels.title, String],
  schedule: [
    t`Repeats`,
    (schedule) => dotted(scheduleWords(schedule), schedule.meterId && titleOf(schedule.meterId)),
  ],
  notifyDaysBefore: [labels.notifyDaysBefore, String],
  critical: [t`Critical`, yesOrNo],
  pausesInLayUp: [t`Pauses in a lay-up`, yesOrNo],
  standardKey: null,
});

function attachment({ labels, fields, titleOf }: WordingContext): Wording<typeof attachmentKind> {
  const isInAlbum = fields.place === "album";
  return {
    name: [t`File`, String],
    place: isInAlbum || fields.holderId ? null : [labels.type, (place) => placeLabel({ place })],
    holderId: [t`Attached to`, titleOf],
    caption: [labels.caption, String],
    category: isInAlbum ? [t`Category`, categoryLabel] : null,
    takenAt: [t`Taken`, (time) => formatDay(time.slice(0, 10))],
    mediaType: null,
    width: null,
    height: null,
    authorId: null,
    storageKey: null,
    title: [labels.title, String],
    date: [labels.date, formatDay],
    paperType: [labels.paperType, paperTypeLabel],
    entryId: [t`Logbook entry`, titleOf],
    isPublic: privacy(),
    paperId: null,
    sortOrder: null,
    rotation: null,
  };
}

export const WORDING_BY_KIND: Record<string, (context: WordingContext) => Record<string, FieldWording>> = {
  asset,
  entry,
  attachment,
  preferences: ({ labels }): Wording<typeof preferencesKind> => ({
    currency: [labels.currency, String],
    reminderHour: [t`Reminder time`, formatHour],
    mailsDeadlines: [t`Deadlines by e-mail`, yesOrNo],
    ownerName: [labels.ownerName, String],
    ownerAddress: [labels.ownerAddress, String],
  }),
  listItem: (context): Wording<typeof listItemKind> => ({
    assetType: [context.labels.type, typeLabel],
    ...routine(context),
    removed: [t`Removed from the list`, yesOrNo],
  }),
  certificate: ({ labels }): Wording<typeof certificateKind> => ({
    name: [labels.name, String],
    number: [labels.number, String],
    issuer: [labels.issuer, String],
    expiry: [labels.expiry, formatDay],
    termMonths: [labels.termMonths, String],
    notifyDaysBefore: [labels.notifyDaysBefore, String],
    notRenewed: [t`Not renewing the certificate that ends`, formatDay],
  }),
  fact: ({ labels }): Wording<typeof factKind> => ({
    label: [labels.label, String],
    value: [labels.value, String],
    isPublic: privacy(),
    sortOrder: null,
  }),
  meter: ({ labels }): Wording<typeof meterKind> => ({
    name: [labels.name, String],
    unit: [t`The meter counts`, meterUnitLabel],
    serialNo: [t`Serial number`, String],
  }),
  activity: (context): Wording<typeof activityKind> => ({
    ...routine(context),
    setDue: [context.labels.dueDate, ({ date }) => formatDay(date)],
  }),
  vendor: ({ labels }): Wording<typeof vendorKind> => ({
    name: [labels.name, String],
    contactNote: [labels.contactNote, String],
  }),
  project: ({ labels }): Wording<typeof projectKind> => ({
    name: [labels.name, String],
    status: [t`Status`, projectStatusLabel],
    currency: [labels.currency, String],
    startDate: [labels.startDate, formatDay],
    endDate: [labels.endDate, formatDay],
  }),
  member: (): Wording<typeof memberKind> => ({
    email: [t`E-mail`, String],
    state: [t`Removed`, (state) => yesOrNo(state === "removed")],
    userId: null,
  }),
  component: ({ labels, amountOf }): Wording<typeof componentKind> => ({
    name: [labels.name, String],
    budgeted: [t`Budgeted`, amountOf],
    sortOrder: null,
  }),
  task: ({ labels, titleOf }): Wording<typeof taskKind> => ({
    title: [labels.title, String],
    status: [t`Status`, taskStatusLabel],
    assigneeId: [t`Assignee`, titleOf],
    dueDate: [labels.dueDate, formatDay],
    sortOrder: null,
  }),
  timeEntry: ({ labels, titleOf }): Wording<typeof timeEntryKind> => ({
    minutes: [t`Time`, durationWords],
    date: [labels.date, formatDay],
    taskId: [t`Task`, titleOf],
    note: [labels.note, String],
    authorId: null,
  }),
  note: ({ labels }): Wording<typeof noteKind> => ({
    date: [labels.date, formatDay],
    body: [labels.body, String],
    editorId: null,
    authorId: null,
  }),
  part: ({ labels, amountOf, titleOf }): Wording<typeof partKind> => ({
    name: [labels.name, String],
    vendorId: [t`Vendor`, titleOf],
    componentId: [t`Component`, titleOf],
    qty: [labels.qty, String],
    estUnitPrice: [t`Estimated price`, amountOf],
    status: [t`Status`, partStatusLabel],
  }),
  invoice: ({ labels, amountOf, titleOf }): Wording<typeof invoiceKind> => ({
    vendorId: [t`Vendor`, titleOf],
    number: [labels.number, String],
    date: [labels.date, formatDay],
    tax: [t`Tax`, amountOf],
    shipping: [t`Shipping`, amountOf],
  }),
  invoiceLine: ({ labels, amountOf, titleOf }): Wording<typeof invoiceLineKind> => ({
    invoiceId: [t`Invoice`, titleOf],
    partId: [t`Part`, titleOf],
    componentId: [t`Component`, titleOf],
    amount: [labels.amount, amountOf],
    sortOrder: null,
  }),
  photoLink: ({ titleOf }): Wording<typeof photoLinkKind> => ({ photoId: [t`Photo`, titleOf] }),
  lostText: ({ fields, titleOf }): Wording<typeof lostTextKind> => ({
    recordId: [t`Replaced in`, titleOf],
    text: [fieldLabel(String(fields.field)), String],
    field: null,
    authorId: null,
  }),
};

function durationWords(total: number): string {
  const [hours, minutes] = [Math.floor(total / 60), total % 60];
  return [
    hours && plural(hours, { one: "# hour", other: "# hours" }),
    minutes && plural(minutes, { one: "# minute", other: "# minutes" }),
  ]
    .filter(Boolean)
    .join(" ");
}
