// The frame of a project's tabs.
import { t } from "@lingui/core/macro";
import { useNavigation } from "@react-navigation/native";
import type { ProjectDetails } from "@restoration/core/projects/projectDetails";
import { remove } from "@restoration/core/records/ops";
import type { ReactElement, ReactNode } from "react";
import { IconButton } from "../../components/Button";
import { Screen } from "../../components/Screen";
import { SyncLine } from "../../components/SyncLine";
import { showMenu } from "../../hooks/prompts";
import { useDelete } from "../../hooks/useDelete";
import { useGoBack } from "../../hooks/useGoBack";
import { useLeaveProject } from "../../hooks/useLeaveProject";

export function ProjectScreen({
  details,
  children,
}: {
  details: ProjectDetails;
  children: ReactNode;
}): ReactElement {
  const { id: projectId, name, record } = details.project;
  const navigation = useNavigation();
  const goBack = useGoBack();
  const askAndDelete = useDelete();
  const askAndLeave = useLeaveProject();
  const deleteIt = async (): Promise<void> => {
    const consequence = t`It goes from contributors' phones too.`;
    if (await askAndDelete({ question: t`Delete ${name}?`, consequence, rule: () => [remove(record)] }))
      goBack();
  };
  const leave = async (): Promise<void> => {
    if (await askAndLeave(details.project)) goBack();
  };
  const contributorMenu = (): void =>
    showMenu(
      name,
      [{ label: t`Leave project`, icon: "exit", tone: "danger", onPress: leave }],
      t`This project is shared with you.`,
    );
  const ownerMenu = (): void =>
    showMenu(name, [
      {
        label: t`Edit project`,
        icon: "pencil",
        onPress: () => navigation.navigate("ProjectEdit", { projectId }),
      },
      {
        label: t`Contributors`,
        icon: "people",
        onPress: () => navigation.navigate("Contributors", { projectId }),
      },
      { label: t`Delete project`, icon: "trash", tone: "danger", onPress: deleteIt },
    ]);
  return (
    <Screen
      title={name}
      right={
        <IconButton
          label={t`Project menu`}
          icon="ellipsis-horizontal"
          onPress={details.outside ? contributorMenu : ownerMenu}
        />
      }
    >
      {children}
      <SyncLine />
    </Screen>
  );
}
