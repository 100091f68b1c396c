import { t } from "@lingui/core/macro";
import { StackActions, useNavigation } from "@react-navigation/native";
import { budgetTemplate } from "@restoration/core/projects/budgetTemplates";
import { PROJECT_STATUSES, projectKind, type Project } from "@restoration/core/projects/project";
import { addProject } from "@restoration/core/projects/projectChanges";
import type { ProjectDetails } from "@restoration/core/projects/projectDetails";
import { edit } from "@restoration/core/records/ops";
import { brokenRules } from "@restoration/core/records/rules";
import type { ReactElement } from "react";
import * as z from "zod";
import { Row } from "../../components/Box";
import { Button } from "../../components/Button";
import { EmptyState } from "../../components/EmptyState";
import { CURRENCY_CHOICES, SelectField } from "../../components/form/ChoiceFields";
import { DateField } from "../../components/form/DateField";
import { FormDialog } from "../../components/form/Form";
import { TextField } from "../../components/form/TextField";
import { Dialog } from "../../components/Dialog";
import { withProjectDetails } from "../../components/withDetails";
import { useAssetNames } from "../../hooks/queries/assets";
import { useDefaultCurrency } from "../../hooks/useAccountRecords";
import { useCommit, useNewId } from "../../hooks/useCommit";
import { useDraft } from "../../hooks/useDraft";
import { useGoBack } from "../../hooks/useGoBack";
import { useToday } from "../../hooks/useToday";
import { withRules } from "../../utils/formRules";
import { dayInput, dayText, idInput, textInput } from "../../utils/inputs";
import { componentNames, projectStatusLabel } from "../../utils/projectWords";

const schema = z.object({
  assetId: idInput,
  name: textInput(projectKind.shape.name),
  status: z.enum(PROJECT_STATUSES),
  startDate: dayInput,
  endDate: dayInput,
  currency: z.string(),
});
type Values = z.output<typeof schema>;

function useProjectDraft(assetId: string | null | undefined, project?: Project) {
  const currency = useDefaultCurrency();
  const today = useToday();
  const ruled = withRules(schema, (fields) => brokenRules(projectKind, fields, today, project));
  return useDraft(ruled, {
    assetId: assetId ?? "",
    name: project?.name ?? "",
    status: project?.status ?? "planning",
    startDate: dayText(project?.startDate),
    endDate: dayText(project?.endDate),
    currency: project?.currency ?? currency,
  });
}

const ProjectFields = ({ currencyHint }: { currencyHint?: string }): ReactElement => (
  <>
    <TextField name="name" label={t`Name`} submits />
    <Row align="flex-start">
      <SelectField
        name="status"
        label={t`Status`}
        choices={PROJECT_STATUSES.map((value) => ({ value, label: projectStatusLabel(value) }))}
        fills
      />
      <SelectField name="currency" label={t`Currency`} hint={currencyHint} choices={CURRENCY_CHOICES} fills />
    </Row>
    <DateField name="startDate" label={t`Start date`} />
    <DateField name="endDate" label={t`End date`} />
  </>
);

export function ProjectNewView({ assetId }: { assetId?: string }): ReactElement | null {
  const navigation = useNavigation();
  const goBack = useGoBack();
  const newId = useNewId();
  const commit = useCommit();
  const assets = useAssetNames();
  const draft = useProjectDraft(assetId);
  const save = async ({ assetId, ...fields }: Values): Promise<() => void> => {
    const projectId = newId();
    const names = componentNames();
    const components = budgetTemplate(assets?.find(({ id }) => id === assetId)?.type ?? "other").map(
      (key) => names[key],
    );
    await commit((context) => addProject(context, { assetId, projectId }, fields, components));
    return () => navigation.dispatch(StackActions.replace("Project", { projectId }));
  };
  if (!assets) return null;
  if (!assets.length) {
    return (
      <Dialog title={t`New project`} onClose={goBack}>
        <EmptyState message={t`A project belongs to an asset, so add that first.`}>
          <Button
            label={t`Add an asset`}
            icon="add"
            onPress={() => navigation.dispatch(StackActions.replace("AssetNew"))}
          />
        </EmptyState>
      </Dialog>
    );
  }
  return (
    <FormDialog title={t`New project`} draft={draft} onSave={save}>
      {!assetId && (
        <SelectField
          name="assetId"
          label={t`Asset`}
          choices={assets.map(({ id, name }) => ({ value: id, label: name }))}
        />
      )}
      <ProjectFields />
    </FormDialog>
  );
}

function ProjectEdit({ details: { project } }: { details: ProjectDetails }): ReactElement {
  const commit = useCommit();
  return (
    <FormDialog
      title={t`Edit project`}
      draft={useProjectDraft(project.record.assetId, project)}
      onSave={({ assetId, ...fields }) => commit(() => edit(projectKind, project, fields))}
    >
      <ProjectFields currencyHint={t`Amounts are not converted`} />
    </FormDialog>
  );
}

export const ProjectEditView = withProjectDetails(ProjectEdit, { frozen: true });
