// Making a project, and saving its parts and invoices.
import { nextSortOrder, type FieldsOf, type NewFieldsOf } from "../records/kind";
import { create, edit, IN_ACCOUNT, remove, save, type Op, type RuleContext } from "../records/ops";
import { componentKind, projectKind, type Project } from "./project";
import type { InvoiceDetails } from "./projectDetails";
import { findVendor } from "./purchaseCorrections";
import { invoiceKind, invoiceLineKind, vendorKind, type Vendor } from "./purchases";

export function addProject(
  context: RuleContext,
  parent: { assetId: string; projectId: string },
  fields: NewFieldsOf<typeof projectKind>,
  componentNames: string[],
): Op[] {
  return [
    create(projectKind, parent.projectId, parent, fields),
    ...componentNames.map((name, sortOrder) =>
      create(componentKind, context.newId(), parent, { name, sortOrder }),
    ),
  ];
}

/** The vendor with this name, and the ops that create it if it is new. */
export function vendorNamed(
  context: RuleContext,
  vendors: Vendor[],
  name: string,
): [vendorId: string, ops: Op[]] {
  const known = findVendor(vendors, name);
  const id = known?.id ?? context.newId();
  return [id, known ? [] : [create(vendorKind, id, IN_ACCOUNT, { name })]];
}

export interface InvoiceDraft extends FieldsOf<typeof invoiceKind> {
  id: string;
  lines: (Pick<FieldsOf<typeof invoiceLineKind>, "partId" | "componentId" | "amount"> & {
    lineId?: string;
  })[];
}

/** `existing` is the invoice as it was opened, if it is being corrected. */
export function saveInvoice(
  context: RuleContext,
  project: Project,
  draft: InvoiceDraft,
  existing?: InvoiceDetails,
): Op[] {
  const { id, lines, ...fields } = draft;
  const parent = project.record;
  const existingLines = existing?.lines ?? [];
  return [
    ...(existing ? edit(invoiceKind, existing, fields) : [create(invoiceKind, id, parent, fields)]),
    ...lines.flatMap(({ lineId, ...line }, place) => {
      const existingLine = existingLines.find((each) => each.id === lineId);
      const sortOrder = existingLine?.sortOrder ?? nextSortOrder(existingLines) + place;
      return save(context, invoiceLineKind, existingLine, parent, { ...line, invoiceId: id, sortOrder });
    }),
    ...existingLines
      .filter((line) => !lines.some(({ lineId }) => lineId === line.id))
      .map(({ record }) => remove(record)),
  ];
}
