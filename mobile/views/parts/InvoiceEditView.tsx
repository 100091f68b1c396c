import { t } from "@lingui/core/macro";
import { invoiceTotal } from "@restoration/core/projects/budget";
import { saveInvoice, vendorNamed } from "@restoration/core/projects/projectChanges";
import type { ProjectDetails } from "@restoration/core/projects/projectDetails";
import { newlyRepeatedPart } from "@restoration/core/projects/purchaseCorrections";
import { invoiceKind } from "@restoration/core/projects/purchases";
import { remove, type Op, type RuleContext } from "@restoration/core/records/ops";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import type * as z from "zod";
import { Row } from "../../components/Box";
import { DateField } from "../../components/form/DateField";
import { DeleteButton } from "../../components/form/DeleteButton";
import { doubtFutureDay } from "../../components/form/doubts";
import { FormScreen, KEEP_EDITING } from "../../components/form/Form";
import { DecimalField, IDENTIFIER, TextField } from "../../components/form/TextField";
import { Text } from "../../components/Text";
import { Gone, withProjectDetails } from "../../components/withDetails";
import { ask } from "../../hooks/prompts";
import { usePapersOf } from "../../hooks/queries/papers";
import { useAccountRecords } from "../../hooks/useAccountRecords";
import { attachFiles } from "../../hooks/useAttach";
import { useCommit } from "../../hooks/useCommit";
import { isUntouched, useDraft } from "../../hooks/useDraft";
import { usePermissions } from "../../hooks/usePermissions";
import { useToday } from "../../hooks/useToday";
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

const askToKeepBoth = (name: string): Promise<boolean> =>
  ask({
    title: t`${name} is on more than one line`,
    message: t`Each line counts toward the budget.`,
    action: t`Keep them`,
    tone: "default",
    cancelLabel: t`Correct it`,
  });

function InvoiceEdit({
  details,
  invoiceId,
  partId,
}: {
  details: ProjectDetails;
  invoiceId?: string;
  partId?: string;
}): ReactElement {
  const { project } = details;
  const commit = useCommit();
  const { vendors } = useAccountRecords();
  const names = useProjectNames(details);
  const isLocked = !usePermissions(details).canCreate(invoiceKind);
  const invoice = details.invoices.find(({ id }) => id === invoiceId);
  const part = details.parts.find(({ id }) => id === partId);
  const openedVendorId = (invoice ?? part)?.vendorId;
  const draft = useDraft(
    invoiceFormSchema,
    invoiceFormText(openedVendorId ? names.vendorOf(openedVendorId) : "", useToday(), invoice, part),
  );
  const papers = useFormPapers(usePapersOf(project.record, invoiceId), { isLocked });

  const save = async ({
    vendor,
    ...fields
  }: z.output<typeof invoiceFormSchema>): Promise<void | typeof KEEP_EDITING> => {
    const repeated = newlyRepeatedPart(details, fields.lines, invoice);
    if (repeated && !(await askToKeepBoth(repeated.name))) return KEEP_EDITING;
    const rule = (context: RuleContext): Op[] => {
      const id = invoice?.id ?? context.newId();
      const keptId = isUntouched(draft, "vendor") && openedVendorId;
      const [vendorId, vendorOps] = keptId ? [keptId, []] : vendorNamed(context, vendors, vendor);
      const ops = saveInvoice(context, project, { ...fields, id, vendorId }, invoice);
      const attached = attachFiles(context, papers.files, {
        parent: project.record,
        fields: { place: "invoice", holderId: id },
        firstPage: papers.firstPage,
      });
      return [...vendorOps, ...ops, ...attached];
    };
    await commit(rule, { files: papers.files });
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
      <TextField name="number" label={t`Number`} {...IDENTIFIER} />
      <DateField name="date" label={t`Date`} doubt={doubtFutureDay} />

      <InvoiceLines details={details} isLocked={isLocked} />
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

export const InvoiceEditView = withProjectDetails(InvoiceEdit, { frozen: true });
