import { attachmentKind } from "@restoration/core/attachments/attachment";
import { certificateKind } from "@restoration/core/assets/certificate";
import { entryKind } from "@restoration/core/logbook/entry";
import type { Paper } from "@restoration/core/papers/paper";
import { invoiceKind, vendorKind } from "@restoration/core/projects/purchases";
import type { Parent } from "@restoration/core/records/ops";
import { readPapersNaming, readPaperWith } from "../../data/queries/papers";
import { useLiveQuery } from "./liveQuery";

const dependsOn = [attachmentKind, entryKind, certificateKind, invoiceKind, vendorKind];

/** The paper that this page is in. Null if there is no such live page. */
export const usePaperWith = (pageId: string): Paper | null | undefined =>
  useLiveQuery({ key: ["paper", pageId], dependsOn, read: (sql) => readPaperWith(sql, pageId) });

/** The papers of an entry, a certificate or an invoice. One that is not saved yet has none. */
export const usePapersOf = (parent: Parent, id: string | undefined): Paper[] =>
  useLiveQuery({
    key: ["papersOf", id],
    dependsOn,
    read: async (sql) => (id ? readPapersNaming(sql, parent, id) : []),
  }) ?? [];
