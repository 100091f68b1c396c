// Vendors, parts and invoices. Whether a part is received is not stored: it is, while an invoice line links it.
import * as z from "zod";
import { hundredths } from "../money/money";
import { day, line, orNull, recordId, requiredText } from "../records/fields";
import { defineKind, type Item } from "../records/kind";

export const vendorKind = defineKind({
  name: "vendor",
  longTexts: ["contactNote"],
  parents: ["account"],
  shape: { name: requiredText(80), contactNote: z.string().max(2000).default("") },
});
export type Vendor = Item<typeof vendorKind>;

export const partKind = defineKind({
  name: "part",
  parents: ["project"],
  contributor: "read",
  references: { vendorId: ["vendor"], componentId: ["component"] },
  amounts: ["estUnitPrice"],
  shape: {
    name: requiredText(),
    vendorId: recordId,
    componentId: recordId,
    qty: z.int().min(1).max(1_000_000).default(1),
    estUnitPrice: hundredths.default(0),
    status: z.enum(["needed", "ordered"]).default("needed"),
  },
});
export type Part = Item<typeof partKind>;
export type PartStatus = Part["status"] | "received";

export const invoiceKind = defineKind({
  name: "invoice",
  parents: ["project"],
  contributor: "read",
  references: { vendorId: ["vendor"] },
  amounts: ["tax", "shipping"],
  shape: {
    vendorId: recordId,
    number: line,
    date: day,
    tax: hundredths.default(0),
    shipping: hundredths.default(0),
  },
});
export type Invoice = Item<typeof invoiceKind>;

export const invoiceLineKind = defineKind({
  name: "invoiceLine",
  parents: ["project"],
  contributor: "read",
  references: { invoiceId: ["invoice"], partId: ["part"], componentId: ["component"] },
  belongsTo: "invoiceId",
  amounts: ["amount"],
  shape: {
    invoiceId: recordId,
    partId: orNull(recordId),
    componentId: recordId,
    amount: hundredths.default(0),
    sortOrder: z.number().default(0),
  },
});
export type InvoiceLine = Item<typeof invoiceLineKind>;
