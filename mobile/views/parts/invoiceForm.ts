// The text of an invoice's form.
import type { Day } from "@restoration/core/dates/day";
import type { InvoiceDetails } from "@restoration/core/projects/projectDetails";
import { invoiceKind, type Part } from "@restoration/core/projects/purchases";
import * as z from "zod";
import {
  amountInput,
  amountOrZero,
  amountText,
  dayInput,
  dayText,
  idInput,
  required,
  textInput,
} from "../../utils/inputs";
import { vendorInput } from "./purchaseFields";

export const invoiceFormSchema = z.object({
  vendor: vendorInput,
  number: textInput(invoiceKind.shape.number),
  date: required(dayInput),
  tax: amountOrZero,
  shipping: amountOrZero,
  lines: z.array(
    z
      .object({
        lineId: z.string().optional(),
        partId: z.string().nullable(),
        componentId: idInput,
        amount: required(amountInput),
        /** What the form filled in, which follows the part for as long as it is left as it is. */
        proposedAmount: z.string().optional(),
      })
      .transform(({ proposedAmount, ...line }) => line),
  ),
});
export type InvoiceText = z.input<typeof invoiceFormSchema>;

/** A part's line starts from its estimate. */
export function lineTextFor(part?: Part): InvoiceText["lines"][number] {
  const amount = amountText(part && part.qty * part.estUnitPrice);
  return { partId: part?.id ?? null, componentId: part?.componentId ?? "", amount, proposedAmount: amount };
}

export const invoiceFormText = (
  vendor: string,
  today: Day,
  invoice?: InvoiceDetails,
  part?: Part,
): InvoiceText => ({
  vendor,
  number: invoice?.number ?? "",
  date: dayText(invoice?.date ?? today),
  tax: amountText(invoice?.tax),
  shipping: amountText(invoice?.shipping),
  lines: invoice?.lines.map(({ id, partId, componentId, amount }) => ({
    lineId: id,
    partId,
    componentId,
    amount: amountText(amount),
  })) ?? [lineTextFor(part)],
});
