// For each kind that may be handed over, what becomes of each field. The compiler names any field that is left out.
import { assetKind } from "../assets/asset";
import { certificateKind } from "../assets/certificate";
import { factKind } from "../assets/fact";
import { attachmentKind } from "../attachments/attachment";
import { entryKind } from "../logbook/entry";
import { activityKind } from "../maintenance/activity";
import { meterKind } from "../meters/meter";
import { noteKind } from "../projects/note";
import { componentKind, projectKind } from "../projects/project";
import { invoiceKind, invoiceLineKind, partKind, vendorKind } from "../projects/purchases";
import { taskKind } from "../projects/task";
import { timeEntryKind } from "../projects/timeLog";
import type { FieldsOf, Kind } from "../records/kind";
import type { FieldValues } from "../records/record";
import { factWithoutAmounts, noteWithoutAmounts, proseWithoutAmounts } from "../text/amounts";
import type { Section } from "./disclosure";

export interface FieldRule {
  /** The field goes only if all of these are chosen. */
  needs: Section[];
  /** For a text that may tell a price. */
  withoutPrices?: (text: string, fields: FieldValues) => string;
}

/** Null for a field that never goes. */
type Rules<K extends Kind> = Record<keyof FieldsOf<K>, FieldRule | null>;

const only = (...needs: Section[]): FieldRule => ({ needs });
const prose = (...needs: Section[]): FieldRule => ({ needs, withoutPrices: proseWithoutAmounts });
const note = (...needs: Section[]): FieldRule => ({ needs, withoutPrices: noteWithoutAmounts });
const GOES = only();

const asset: Rules<typeof assetKind> = {
  type: GOES,
  name: GOES,
  make: GOES,
  model: GOES,
  year: GOES,
  condition: GOES,
  coverPhotoId: GOES,
  vin: only("identifiers"),
  registrationNo: only("identifiers"),
  registrationExpiry: only("identifiers"),
  registrationLead: only("identifiers"),
  registrationNotRenewed: null,
  titleNo: only("documentNumbers"),
  keptAt: only("keptAt"),
  insurer: prose("policy"),
  policyNo: only("policy"),
  insuranceExpiry: only("policy"),
  insuranceLead: only("policy"),
  insuranceNotRenewed: only("policy"),
  insurerContact: prose("policy"),
  agreedValue: only("policy", "prices"),
  premium: only("policy", "prices"),
  history: prose("history"),
  awards: prose("awards"),
  archiveNotes: prose("notes"),
  laidUpUntil: null,
  archived: null,
};

const entry: Rules<typeof entryKind> = {
  type: GOES,
  date: GOES,
  writtenOn: GOES,
  title: prose(),
  // An owner writes a note for themselves: what they haggled, or a seller's number.
  note: note("logbookNotes"),
  privateNote: note("notes"),
  amount: only("prices"),
  by: prose(),
  readings: GOES,
  activityIds: GOES,
  renewal: GOES,
  certificateId: GOES,
  renewedUntil: GOES,
  expiryBefore: GOES,
  issuerBefore: prose("policy", "documentNumbers"),
  numberBefore: only("policy", "documentNumbers"),
  defectActivityId: GOES,
  awardClass: prose(),
  result: prose(),
  event: GOES,
  owner: prose("owners"),
  condition: GOES,
  conditionBefore: GOES,
};

const attachment: Rules<typeof attachmentKind> = {
  place: GOES,
  holderId: GOES,
  mediaType: GOES,
  name: null,
  category: GOES,
  caption: prose(),
  width: GOES,
  height: GOES,
  takenAt: GOES,
  authorId: GOES,
  storageKey: GOES,
  paperId: GOES,
  sortOrder: GOES,
  rotation: GOES,
  title: prose(),
  date: GOES,
  paperType: GOES,
  entryId: GOES,
  isPublic: GOES,
};

const certificate: Rules<typeof certificateKind> = {
  name: prose(),
  // A mooring licence's issuer and number say where a boat lies.
  number: only("documentNumbers"),
  issuer: prose("documentNumbers"),
  expiry: GOES,
  termMonths: GOES,
  notifyDaysBefore: GOES,
  notRenewed: null,
};

const fact: Rules<typeof factKind> = {
  label: prose(),
  value: {
    needs: [],
    withoutPrices: (value, { label }) => factWithoutAmounts({ label: String(label), value }),
  },
  sortOrder: GOES,
  isPublic: GOES,
};

const meter: Rules<typeof meterKind> = { name: prose(), unit: GOES, serialNo: only("identifiers") };

const activity: Rules<typeof activityKind> = {
  title: prose(),
  schedule: GOES,
  critical: GOES,
  notifyDaysBefore: GOES,
  pausesInLayUp: GOES,
  standardKey: GOES,
  setDue: GOES,
};

const project: Rules<typeof projectKind> = {
  name: prose(),
  status: GOES,
  startDate: GOES,
  endDate: GOES,
  currency: GOES,
};

const timeEntry: Rules<typeof timeEntryKind> = {
  authorId: GOES,
  taskId: GOES,
  date: GOES,
  minutes: GOES,
  note: prose("notes"),
};

const task: Rules<typeof taskKind> = {
  title: prose(),
  status: GOES,
  assigneeId: null,
  dueDate: GOES,
  sortOrder: GOES,
};

const projectNote: Rules<typeof noteKind> = { authorId: GOES, date: GOES, body: note(), editorId: null };
const vendor: Rules<typeof vendorKind> = { name: GOES, contactNote: only("notes") };

/** For the kinds that go only with prices, and then whole. */
const whole = ({ shape }: Kind): Record<string, FieldRule> =>
  Object.fromEntries(Object.keys(shape).map((field) => [field, GOES]));

export const FIELD_RULES: Record<string, Record<string, FieldRule | null>> = {
  [assetKind.name]: asset,
  [entryKind.name]: entry,
  [attachmentKind.name]: attachment,
  [certificateKind.name]: certificate,
  [factKind.name]: fact,
  [meterKind.name]: meter,
  [activityKind.name]: activity,
  [projectKind.name]: project,
  [timeEntryKind.name]: timeEntry,
  [taskKind.name]: task,
  [noteKind.name]: projectNote,
  [vendorKind.name]: vendor,
  [componentKind.name]: whole(componentKind),
  [partKind.name]: whole(partKind),
  [invoiceKind.name]: whole(invoiceKind),
  [invoiceLineKind.name]: whole(invoiceLineKind),
};
