import { t } from "@lingui/core/macro";
import { receivedParts } from "@restoration/core/projects/budget";
import { vendorNamed } from "@restoration/core/projects/projectChanges";
import type { ProjectDetails } from "@restoration/core/projects/projectDetails";
import { partKind } from "@restoration/core/projects/purchases";
import { remove, save } from "@restoration/core/records/ops";
import type { ReactElement } from "react";
import * as z from "zod";
import { Row } from "../../components/Box";
import { PillField } from "../../components/form/ChoiceFields";
import { DeleteButton } from "../../components/form/DeleteButton";
import { FormDialog } from "../../components/form/Form";
import { DecimalField, TextField, WholeNumberField } from "../../components/form/TextField";
import { Text } from "../../components/Text";
import { withProjectDetails } from "../../components/withDetails";
import type { Committed } from "../../data/commit";
import { useAccountRecords } from "../../hooks/useAccountRecords";
import { useCommit } from "../../hooks/useCommit";
import { isUntouched, useDraft } from "../../hooks/useDraft";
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
  const onSave = ({ vendor, ...fields }: z.output<typeof schema>): Promise<Committed> =>
    commit((context) => {
      const keptId = isUntouched(draft, "vendor") && part?.vendorId;
      const [vendorId, vendorOps] = keptId ? [keptId, []] : vendorNamed(context, vendors, vendor);
      return [
        ...vendorOps,
        ...save(context, partKind, part, details.project.record, { ...fields, vendorId }),
      ];
    });
  return (
    <FormDialog title={part ? t`Edit part` : t`New part`} draft={draft} onSave={onSave}>
      <TextField name="name" label={t`Name`} />
      <VendorField />
      <ComponentField name="componentId" details={details} />
      <Row align="flex-start">
        <WholeNumberField name="qty" label={t`Quantity`} fills />
        <DecimalField name="estUnitPrice" label={t`Estimated price`} hint={t`For one`} fills />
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
