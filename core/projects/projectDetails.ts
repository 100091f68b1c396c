// Everything that is kept about one project, sorted for reading.
import { groupBy } from "../records/groupBy";
import { itemsInOrder } from "../records/itemsInOrder";
import { byCreation, bySortOrder, itemsOf } from "../records/kind";
import type { StoredRecord } from "../records/record";
import { compareText } from "../text/fold";
import { noteKind, type Note } from "./note";
import { componentKind, projectKind, type Component, type Project } from "./project";
import {
  invoiceKind,
  invoiceLineKind,
  partKind,
  type Invoice,
  type InvoiceLine,
  type Part,
} from "./purchases";
import { memberKind, outsideFactsIn, type Member, type OutsideFacts } from "./sharing";
import { taskKind, type Task } from "./task";
import { timeEntryKind, type TimeEntry } from "./timeLog";

export type InvoiceDetails = Invoice & { lines: InvoiceLine[] };

export interface ProjectDetails {
  project: Project;
  components: Component[];
  tasks: Task[];
  time: TimeEntry[];
  parts: Part[];
  /** Newest first. */
  invoices: InvoiceDetails[];
  notes: Note[];
  members: Member[];
  /** Only a contributor has these, so they also tell that the project is someone else's. */
  outside?: OutsideFacts;
}

/** `records` are the project's live records. Null if the project itself is not among them. `earlier` only spares work. */
export function projectDetailsOf(
  records: StoredRecord[],
  earlier?: ProjectDetails | null,
): ProjectDetails | null {
  const [project] = itemsOf(projectKind, records);
  if (!project) return null;
  const lines = groupBy(itemsOf(invoiceLineKind, records).sort(bySortOrder), ({ invoiceId }) => invoiceId);
  return {
    project,
    components: itemsOf(componentKind, records).sort(bySortOrder),
    tasks: itemsOf(taskKind, records).sort(bySortOrder),
    time: itemsInOrder(timeEntryKind, records, byCreation, earlier?.time),
    parts: itemsInOrder(partKind, records, byCreation, earlier?.parts),
    invoices: itemsOf(invoiceKind, records)
      .sort((a, b) => compareText(b.date, a.date) || byCreation(b, a))
      .map((invoice) => ({
        ...invoice,
        lines: lines.get(invoice.id) ?? [],
      })),
    notes: itemsOf(noteKind, records).sort(byCreation),
    members: itemsOf(memberKind, records).sort(byCreation),
    outside: outsideFactsIn(records),
  };
}
