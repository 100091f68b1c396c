import { t } from "@lingui/core/macro";
import { receivedParts } from "@restoration/core/projects/budget";
import { vendorNamed } from "@restoration/core/projects/projectChanges";
import type { ProjectDetails } from "@restoration/core/projects/projectDetails";
import { linesLeftBehind, moveLines } from "@restoration/core/projects/purchaseCorrections";
import { partKind, type InvoiceLine } from "@restoration/core/projects/purchases";
import { remove, save } from "@restoration/core/records/ops";
import type { ReactElement } from "react";
import * as z from "zod";
import { Row } from "../../components/Box";
import { PillField } from "../../components/form/ChoiceFields";
import { DeleteButton } from "../../components/form/DeleteButton";
import { FormDialog, KEEP_EDITING } from "../../components/form/Form";
import { DecimalField, TextField, WholeNumberField } from "../../components/form/TextField";
import { Text } from "../../components/Text";
import { withProjectDetails } from "../../components/withDetails";
import type { Committed } from "../../data/commit";
import { askToChoose } from "../../hooks/prompts";
import { useAccountRecords } from "../../hooks/useAccountRecords";
import { useCommit } from "../../hooks/useCommit";
import { isUntouched, useDraft } from "../../hooks/useDraft";
import { formatMoney } from "../../utils/format";
import {
  amountOrZero,
  amountText,
  idInput,
  numberInput,
  numberText,
  required,
  textInput,
} from "../../utils/inputs";
import { partStatusLabel } from "../../utils/projectWords";
import { ComponentField, VendorField, vendorInput } from "./purchaseFields";

const { shape } = partKind;
const status = shape.status.unwrap();
const schema = z.object({
  name: textInput(shape.name),
  vendor: vendorInput,
  componentId: idInput,
  qty: required(numberInput(shape.qty.unwrap())),
  estUnitPrice: amountOrZero,
  status,
});

function askToMoveCost(
  { project, components }: ProjectDetails,
  lines: InvoiceLine[],
): Promise<boolean | undefined> {
  const hundredths = lines.reduce((sum, { amount }) => sum + amount, 0);
  const cost = formatMoney({ hundredths, currency: project.currency });
  const from = components.find(({ id }) => id === lines[0]?.componentId)?.name ?? "";
  return askToChoose({
    title: t`Move its cost too?`,
    message: t`${cost} was invoiced for this part under ${from}.`,
    options: [
      { label: t`Move the cost`, tone: "confirm", value: true },
      { label: t`Leave it there`, value: false },
    ],
    cancelLabel: t`Keep editing`,
  });
}

function PartEdit({ details, partId }: { details: ProjectDetails; partId?: string }): ReactElement {
  const commit = useCommit();
  const { vendors } = useAccountRecords();
  const part = details.parts.find(({ id }) => id === partId);
  const isReceived = !!part && receivedParts(details).has(part.id);
  const draft = useDraft(schema, {
    name: part?.name ?? "",
    vendor: vendors.find(({ id }) => id === part?.vendorId)?.name ?? "",
    componentId: part?.componentId ?? "",
    qty: numberText(part?.qty ?? 1),
    estUnitPrice: amountText(part?.estUnitPrice),
    status: part?.status ?? "needed",
  });
  const onSave = async ({
    vendor,
    ...fields
  }: z.output<typeof schema>): Promise<Committed | typeof KEEP_EDITING> => {
    const lines = part ? linesLeftBehind(details, part, fields.componentId) : [];
    const movesCost = lines.length > 0 && (await askToMoveCost(details, lines));
    if (movesCost === undefined) return KEEP_EDITING;
    return commit((context) => {
      const keptId = isUntouched(draft, "vendor") && part?.vendorId;
      const [vendorId, vendorOps] = keptId ? [keptId, []] : vendorNamed(context, vendors, vendor);
      return [
        ...vendorOps,
        ...save(context, partKind, part, details.project.record, { ...fields, vendorId }),
        ...moveLines(movesCost ? lines : [], fields.componentId),
      ];
    });
  };
  return (
    <FormDialog title={part ? t`Edit part` : t`New part`} draft={draft} onSave={onSave}>
      <TextField name="name" label={t`Name`} />
      <VendorField />
      <ComponentField name="componentId" details={details} />
      <Row align="flex-start">
        <WholeNumberField name="qty" label={t`Quantity`} fills />
        <DecimalField name="estUnitPrice" label={t`Estimated price`} hint={t`The price of one`} fills />
      </Row>
      {isReceived ? (
        <Text variant="meta">{t`It is received, because an invoice line names it.`}</Text>
      ) : (
        <PillField
          name="status"
          label={t`Status`}
          choices={status.options.map((value) => ({ value, label: partStatusLabel(value) }))}
        />
      )}
      {part && (
        <DeleteButton
          question={t`Delete this part?`}
          consequence={isReceived ? t`Its invoice line stays.` : undefined}
          rule={() => [remove(part.record)]}
        />
      )}
    </FormDialog>
  );
}

export const PartEditView = withProjectDetails(PartEdit, { frozen: true });
