import { t } from "@lingui/core/macro";
import type { ProjectDetails } from "@restoration/core/projects/projectDetails";
import { inviteRequest, type Member } from "@restoration/core/projects/sharing";
import type { ReactElement } from "react";
import { Banner } from "../../components/Banner";
import { Button } from "../../components/Button";
import { Rows, Section } from "../../components/Card";
import { EmailField } from "../../components/form/AccountFields";
import { FormScreen } from "../../components/form/Form";
import { withFieldRefusals } from "../../components/form/refusals";
import { ListRow } from "../../components/ListRow";
import { Text } from "../../components/Text";
import { withProjectDetails } from "../../components/withDetails";
import { ask, showToast } from "../../hooks/prompts";
import { useContributorActions } from "../../hooks/useContributorActions";
import { useDraft } from "../../hooks/useDraft";
import { useIsOnline } from "../../services/network";

function Contributors({ details: { project, members } }: { details: ProjectDetails }): ReactElement {
  const contributors = useContributorActions(project.id);
  const isOnline = useIsOnline();
  const draft = useDraft(inviteRequest, { email: "" });
  const states = { invited: t`Invited`, active: t`Active`, removed: t`Removed` };

  const invite = async ({ email }: { email: string }): Promise<() => void> => {
    await contributors.invite(email);
    showToast(t`An invitation is on its way to ${email}.`);
    return () => draft.reset();
  };
  const removeMember = async ({ id, email }: Member): Promise<void> => {
    const message = t`The project leaves their phone. Their time, notes and photos stay with you.`;
    if (!(await ask({ title: t`Remove ${email}?`, message, action: t`Remove` }))) return;
    await contributors.remove(id);
  };

  return (
    <FormScreen
      title={t`Contributors`}
      draft={draft}
      onSave={withFieldRefusals(draft, invite)}
      saveLabel={t`Invite`}
    >
      <Text variant="meta">{t`A contributor sees this project and its asset's name, and nothing else of yours. They can change tasks, and add their own time, notes and photos.`}</Text>
      {!isOnline && (
        <Banner
          tone="warning"
          icon="cloud-offline"
          message={t`Inviting and removing people needs a connection.`}
        />
      )}
      <EmailField submits />
      {members.length > 0 && (
        <Section title={t`People`}>
          <Rows>
            {members.map((member) => {
              const { id, email, state } = member;
              return (
                <ListRow key={id} label={email} detail={states[state]}>
                  {state !== "removed" && (
                    <Button
                      label={t`Remove`}
                      aria-label={t`Remove ${email}`}
                      tone="danger"
                      onPress={() => removeMember(member)}
                    />
                  )}
                </ListRow>
              );
            })}
          </Rows>
        </Section>
      )}
    </FormScreen>
  );
}

export const ContributorsView = withProjectDetails(Contributors);
