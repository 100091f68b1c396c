// The one place that decides what leaves with a dossier or a pack. Both are made only from what this returns.
import type { EntryType, Renewal } from "../logbook/entry";
import { papersOf, type Paper } from "../papers/paper";
import { kindNamed } from "../records/kinds";
import { withoutOrphans } from "../records/orphans";
import type { FieldValues, StoredRecord } from "../records/record";
import { idsReferredToBy } from "../sync/access";
import { LEFT_OUT } from "../text/amounts";
import { nameWithoutEnding } from "../text/fileName";
import type { Disclosure, Section } from "./disclosure";
import { FIELD_RULES } from "./fieldRules";

type Shows = (section: Section) => boolean;

const RENEWAL_SECTIONS: Record<Renewal, Section> = {
  insurance: "policy",
  registration: "identifiers",
  certificate: "certificates",
};

/** Null for those that always go. */
const ENTRY_SECTIONS: Record<Exclude<EntryType, "renewal">, Section | null> = {
  service: "service",
  reading: null,
  condition: null,
  valuation: "prices",
  award: "awards",
  history: "history",
  note: "logbookNotes",
};

/** An entry that is left out still gives its readings, or its owner: the mileage and the chain depend on them. */
function entryFieldsThatGo(fields: FieldValues, shows: Shows): FieldValues | null {
  const { date, writtenOn, readings, event, owner } = fields;
  const type = fields.type as EntryType;
  const section =
    type === "renewal" ? (RENEWAL_SECTIONS[fields.renewal as Renewal] ?? "policy") : ENTRY_SECTIONS[type];
  if (section === null || shows(section)) return fields;
  if (Array.isArray(readings) && readings.length) return { type: "reading", date, writtenOn, readings };
  return owner && shows("owners") ? { type, date, writtenOn, event, owner } : null;
}

function isChosen({ id, kind, fields }: StoredRecord, shows: Shows, { photoIds }: Disclosure): boolean {
  switch (kind) {
    case "asset":
    case "meter":
    case "timeEntry":
      return true;
    case "fact":
      return shows(fields.isPublic ? "facts" : "privateFacts");
    case "certificate":
      return shows("certificates");
    case "activity":
      return shows("service");
    case "project":
      return shows(fields.status === "done" ? "restorations" : "notes");
    case "task":
    case "note":
      return shows("notes");
    case "component":
    case "part":
    case "invoice":
    case "invoiceLine":
      return shows("prices");
    case "attachment":
      return fields.place === "album" && (photoIds === "all" || photoIds.includes(id));
    default:
      return false;
  }
}

/** A paper goes or stays on its own. One whose holder stays is filed loose, as it reads now. */
function pagesThatGo(paper: Paper, goingIds: Set<string>): StoredRecord[] {
  const { id: paperId, date, type: paperType } = paper;
  const title = paper.title || (paperType ? "" : nameWithoutEnding(paper.pages[0].name));
  return paper.pages.map(({ record, holderId }, sortOrder) => {
    const fields = { ...record.fields, paperId, sortOrder, title, date, paperType };
    if (!holderId || goingIds.has(holderId)) return { ...record, fields };
    return { ...record, projectId: null, fields: { ...fields, place: "filed", holderId: null } };
  });
}

function withChosenFields(record: StoredRecord, shows: Shows, goingIds: Set<string>): StoredRecord {
  const kind = kindNamed(record.kind);
  const fields: FieldValues = {};
  for (const [field, value] of Object.entries(record.fields)) {
    const rule = FIELD_RULES[record.kind]?.[field];
    if (!rule?.needs.every(shows) || value === undefined) continue;
    if (kind?.references?.[field]) {
      if (Array.isArray(value)) fields[field] = value.filter((id) => goingIds.has(id));
      else if (goingIds.has(String(value))) fields[field] = value;
    } else if (rule.withoutPrices && typeof value === "string" && !shows("prices")) {
      fields[field] = rule.withoutPrices(value, record.fields);
    } else fields[field] = value;
  }
  return { ...record, fields };
}

/** A record that told only a price must still be one that can be stored. */
function stillWhole(record: StoredRecord): StoredRecord[] {
  const { kind, fields } = record;
  const saying = (field: string): StoredRecord[] => [{ ...record, fields: { ...fields, [field]: LEFT_OUT } }];
  const isEmpty = (field: string): boolean => !String(fields[field] ?? "").trim();
  if (kind === "fact" && isEmpty("value")) return [];
  if (kind === "note" && isEmpty("body")) return saying("body");
  const isWork = fields.type === "service" && ["title", "note", "by", "amount", "readings"].every(isEmpty);
  return isWork || (fields.type === "note" && isEmpty("note")) ? saying("note") : [record];
}

/** `live` holds one asset's records, those of its projects, and any vendors. What is stored does not change. */
export function disclose(live: StoredRecord[], disclosure: Disclosure): StoredRecord[] {
  const shows: Shows = (section) => disclosure.sections.includes(section);
  const all = withoutOrphans(live);
  const chosen = withoutOrphans(
    all.flatMap((record) => {
      if (record.kind !== "entry") return isChosen(record, shows, disclosure) ? [record] : [];
      const fields = entryFieldsThatGo(record.fields, shows);
      return fields ? [{ ...record, fields }] : [];
    }),
  );
  const namedIds = new Set(chosen.flatMap(idsReferredToBy));
  const vendors = all.filter(({ id, kind }) => kind === "vendor" && namedIds.has(id));
  const goingIds = new Set([...chosen, ...vendors].map(({ id }) => id));
  const pages = papersOf(all)
    .filter(({ isPublic }) => shows(isPublic ? "papers" : "privatePapers"))
    .flatMap((paper) => pagesThatGo(paper, goingIds));
  return [...vendors, ...chosen, ...pages].flatMap((record) =>
    stillWhole(withChosenFields(record, shows, goingIds)),
  );
}
