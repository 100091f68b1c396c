import { t } from "@lingui/core/macro";
import { isComponentInUse } from "@restoration/core/projects/budget";
import { componentKind } from "@restoration/core/projects/project";
import type { ProjectDetails } from "@restoration/core/projects/projectDetails";
import { nextSortOrder } from "@restoration/core/records/kind";
import { remove, save } from "@restoration/core/records/ops";
import type { ReactElement } from "react";
import * as z from "zod";
import { DeleteButton } from "../../components/form/DeleteButton";
import { FormDialog } from "../../components/form/Form";
import { DecimalField, TextField } from "../../components/form/TextField";
import { Text } from "../../components/Text";
import { withProjectDetails } from "../../components/withDetails";
import { useCommit } from "../../hooks/useCommit";
import { useDraft } from "../../hooks/useDraft";
import { amountOrZero, amountText, textInput } from "../../utils/inputs";

const schema = z.object({ name: textInput(componentKind.shape.name), budgeted: amountOrZero });

function ComponentEdit({
  details,
  componentId,
}: {
  details: ProjectDetails;
  componentId?: string;
}): ReactElement {
  const commit = useCommit();
  const { project, components } = details;
  const component = components.find(({ id }) => id === componentId);
  const sortOrder = component?.sortOrder ?? nextSortOrder(components);
  return (
    <FormDialog
      title={component ? t`Edit component` : t`New component`}
      draft={useDraft(schema, { name: component?.name ?? "", budgeted: amountText(component?.budgeted) })}
      onSave={(fields) =>
        commit((context) => save(context, componentKind, component, project.record, { ...fields, sortOrder }))
      }
    >
      <TextField name="name" label={t`Name`} />
      <DecimalField name="budgeted" label={t`Budgeted`} hint={project.currency} submits />
      {component &&
        (isComponentInUse(details, component.id) ? (
          <Text variant="meta">{t`To delete it, first give its parts and invoice lines to another component.`}</Text>
        ) : (
          <DeleteButton question={t`Delete this component?`} rule={() => [remove(component.record)]} />
        ))}
    </FormDialog>
  );
}

export const ComponentEditView = withProjectDetails(ComponentEdit, { frozen: true });
