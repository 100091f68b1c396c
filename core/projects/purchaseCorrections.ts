// Slips in vendors, parts and invoices that the owner is asked about, and what mends them.
import { edit, remove, type Op } from "../records/ops";
import { addressOf, type StoredRecord } from "../records/record";
import { fold } from "../text/fold";
import type { InvoiceDetails, ProjectDetails } from "./projectDetails";
import { invoiceLineKind, vendorKind, type InvoiceLine, type Part, type Vendor } from "./purchases";

type Line = Pick<InvoiceLine, "partId">;

export function findVendor(vendors: Vendor[], name: string): Vendor | undefined {
  const keyOf = (text: string): string => fold(text) || text;
  return (
    vendors.find((vendor) => vendor.name === name) ??
    vendors.find((vendor) => keyOf(vendor.name) === keyOf(name))
  );
}

/** `duplicate` has no record if it was only typed. `uses` are the parts and invoices that name it. */
export function mergeVendors(
  kept: Vendor,
  duplicate: { record?: StoredRecord; contactNote: string },
  uses: StoredRecord[],
): Op[][] {
  const contactNote = [...new Set([kept.contactNote, duplicate.contactNote])].filter(Boolean).join("\n");
  return [
    edit(vendorKind, kept, { contactNote }),
    ...uses.map((use): Op[] => [{ ...addressOf(use), op: "edit", fields: { vendorId: kept.id } }]),
    duplicate.record ? [remove(duplicate.record)] : [],
  ];
}

/** A part that is on several of `lines`, and on more than it was in `saved`. */
export function newlyRepeatedPart(
  { parts }: ProjectDetails,
  lines: Line[],
  saved?: InvoiceDetails,
): Part | undefined {
  const countIn = (some: Line[], id: string): number => some.filter(({ partId }) => partId === id).length;
  return parts.find(({ id }) => countIn(lines, id) > Math.max(1, countIn(saved?.lines ?? [], id)));
}

/** The invoice lines whose cost would stay behind if the part went to another component. */
export const linesLeftBehind = (
  { invoices }: ProjectDetails,
  part: Part,
  componentId: string,
): InvoiceLine[] =>
  componentId === part.componentId
    ? []
    : invoices
        .flatMap(({ lines }) => lines)
        .filter((line) => line.partId === part.id && line.componentId === part.componentId);

export const moveLines = (lines: InvoiceLine[], componentId: string): Op[] =>
  lines.flatMap((line) => edit(invoiceLineKind, line, { componentId }));
