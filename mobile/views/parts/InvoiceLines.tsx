import { t } from "@lingui/core/macro";
import { receivedParts } from "@restoration/core/projects/budget";
import type { ProjectDetails } from "@restoration/core/projects/projectDetails";
import type { ReactElement } from "react";
import { useFieldArray, useFormContext } from "react-hook-form";
import { Row } from "../../components/Box";
import { Button, IconButton } from "../../components/Button";
import { Card } from "../../components/Card";
import { SelectField } from "../../components/form/ChoiceFields";
import { DecimalField } from "../../components/form/TextField";
import { dotted } from "../../utils/format";
import { partStatusLabel } from "../../utils/projectWords";
import { lineTextFor, type InvoiceText } from "./invoiceForm";
import { ComponentField } from "./purchaseFields";

export function InvoiceLines({
  details,
  isLocked,
}: {
  details: ProjectDetails;
  isLocked: boolean;
}): ReactElement {
  const { getValues, setValue } = useFormContext<InvoiceText>();
  const { fields, append, remove } = useFieldArray<InvoiceText>({ name: "lines" });
  const received = receivedParts(details);
  const parts = [
    { value: null, label: t`No part` },
    ...[...details.parts]
      .sort((a, b) => Number(received.has(a.id)) - Number(received.has(b.id)))
      .map(({ id, name }) => ({
        value: id,
        label: dotted(name, received.has(id) && partStatusLabel("received")),
      })),
  ];
  const followPart = (index: number, partId: string | null): void => {
    const { componentId, amount } = lineTextFor(details.parts.find(({ id }) => id === partId));
    if (componentId) setValue(`lines.${index}.componentId`, componentId);
    const line = getValues(`lines.${index}`);
    const wasTyped = !!line.amount && line.amount !== line.proposedAmount;
    if (wasTyped) return;
    setValue(`lines.${index}.amount`, amount);
    setValue(`lines.${index}.proposedAmount`, amount);
  };
  return (
    <>
      {fields.map(({ id }, index) => {
        const number = index + 1;
        return (
          <Card key={id} pad="gutter" gap="medium" role="group" aria-label={t`Line ${number}`}>
            <Row align="flex-end" gap="hair">
              <SelectField<string | null>
                name={`lines.${index}.partId`}
                label={t`Part`}
                choices={parts}
                onChoose={(partId) => followPart(index, partId)}
                fills
              />
              {fields.length > 1 && !isLocked && (
                <IconButton
                  label={t`Remove line ${number}`}
                  icon="close"
                  colour="meta"
                  onPress={() => remove(index)}
                />
              )}
            </Row>
            <Row align="flex-start">
              <ComponentField name={`lines.${index}.componentId`} details={details} fills />
              <DecimalField name={`lines.${index}.amount`} label={t`Amount`} fills />
            </Row>
          </Card>
        );
      })}
      {!isLocked && (
        <Button
          label={t`Add a line`}
          icon="add"
          onPress={() => append(lineTextFor(), { shouldFocus: false })}
        />
      )}
    </>
  );
}
