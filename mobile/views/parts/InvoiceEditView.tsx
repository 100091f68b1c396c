import { t } from "@lingui/core/macro";
import { invoiceTotal } from "@restoration/core/projects/budget";
import { saveInvoice, vendorNamed } from "@restoration/core/projects/projectChanges";
import type { ProjectFile } from "@restoration/core/projects/projectFile";
import { invoiceKind } from "@restoration/core/projects/purchases";
import { remove } from "@restoration/core/records/ops";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import type * as z from "zod";
import { Row } from "../../components/Box";
import { DateField } from "../../components/form/DateField";
import { DeleteButton } from "../../components/form/DeleteButton";
import { FormScreen } from "../../components/form/Form";
import { DecimalField, IDENTIFIER, TextField } from "../../components/form/TextField";
import { Text } from "../../components/Text";
import { Gone, withProjectFile } from "../../components/withFile";
import { ruleContextOf } from "../../data/store/changes";
import { useAccountRecords } from "../../hooks/useAccountRecords";
import { isUntouched, useDraft } from "../../hooks/useDraft";
import { usePermissions } from "../../hooks/usePermissions";
import { useProjectFile } from "../../hooks/useRecords";
import { useToday } from "../../hooks/useToday";
import { useWorkspace } from "../../hooks/useWorkspace";
import { amountOrZero } from "../../utils/inputs";
import { useFormPapers } from "../papers/useFormPapers";
import { useProjectNames, type ProjectNames } from "../projects/useProjectNames";
import { invoiceFormSchema, invoiceFormText, type InvoiceText } from "./invoiceForm";
import { InvoiceLines } from "./InvoiceLines";
import { VendorField } from "./purchaseFields";

function Total({ names }: { names: ProjectNames }): ReactElement {
  const typed = useWatch() as InvoiceText;
  const read = (text: string): number => amountOrZero.safeParse(text).data ?? 0;
  const lines = typed.lines.map(({ amount }) => ({ amount: read(amount) }));
  const total = names.moneyOf(invoiceTotal({ lines, tax: read(typed.tax), shipping: read(typed.shipping) }));
  return <Text variant="title" align="right">{t`Total ${total}`}</Text>;
}

function InvoiceEdit({
  file,
  invoiceId,
  partId,
}: {
  file: ProjectFile;
  invoiceId?: string;
  partId?: string;
}): ReactElement {
  const { project } = file;
  const { store } = useWorkspace();
  const { vendors } = useAccountRecords();
  const names = useProjectNames(file);
  const isLocked = !usePermissions(file).canCreate(invoiceKind);
  const invoice = file.invoices.find(({ id }) => id === invoiceId);
  const part = file.parts.find(({ id }) => id === partId);
  const openedVendorId = (invoice ?? part)?.vendorId;
  const draft = useDraft(
    invoiceFormSchema,
    invoiceFormText(openedVendorId ? names.vendorOf(openedVendorId) : "", useToday(), invoice, part),
  );
  const held = useProjectFile(project.id)?.invoices.find(({ id }) => id === invoiceId)?.papers ?? [];
  const papers = useFormPapers(held, { isLocked });

  const save = ({ vendor, ...fields }: z.output<typeof invoiceFormSchema>): Promise<void> => {
    const context = ruleContextOf(store);
    const id = invoice?.id ?? context.newId();
    const keptId = isUntouched(draft, "vendor") && openedVendorId;
    const [vendorId, vendorOps] = keptId ? [keptId, []] : vendorNamed(context, vendors, vendor);
    const ops = saveInvoice(context, project, { ...fields, id, vendorId }, invoice);
    return papers.commitWith([...vendorOps, ...ops], {
      home: project.record,
      fields: { place: "invoice", holderId: id },
    });
  };

  if (invoiceId && !invoice) return <Gone />;
  return (
    <FormScreen
      title={t`Invoice`}
      draft={draft}
      onSave={save}
      hasMoreToLose={papers.hasUnsaved}
      lockedBecause={isLocked ? t`Only the project's owner can change invoices.` : undefined}
    >
      <VendorField />
      <Row align="flex-start">
        <TextField name="number" label={t`Number`} {...IDENTIFIER} fills />
        <DateField name="date" label={t`Date`} fills />
      </Row>
      <InvoiceLines file={file} isLocked={isLocked} />
      <Row align="flex-start">
        <DecimalField name="tax" label={t`Tax`} fills />
        <DecimalField name="shipping" label={t`Shipping`} fills />
      </Row>
      <Total names={names} />
      {papers.list}
      {invoice && !isLocked && (
        <DeleteButton
          question={t`Delete this invoice?`}
          consequence={t`Its parts go back to being needed or ordered.`}
          rule={() => [remove(invoice.record)]}
        />
      )}
    </FormScreen>
  );
}

export const InvoiceEditView = withProjectFile(InvoiceEdit, { frozen: true });
