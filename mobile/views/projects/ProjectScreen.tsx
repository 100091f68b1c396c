// The frame of a project's tabs.
import { t } from "@lingui/core/macro";
import { useNavigation } from "@react-navigation/native";
import type { ProjectFile } from "@restoration/core/projects/projectFile";
import { remove } from "@restoration/core/records/ops";
import type { ReactElement, ReactNode } from "react";
import { IconButton } from "../../components/Button";
import { Chip } from "../../components/Chip";
import { Screen } from "../../components/Screen";
import { SyncLine } from "../../components/SyncLine";
import { askToDelete, showMenu } from "../../hooks/prompts";
import { useGoBack } from "../../hooks/useGoBack";
import { useChange } from "../../hooks/useWorkspace";

export function ProjectScreen({ file, children }: { file: ProjectFile; children: ReactNode }): ReactElement {
  const { id: projectId, name, record } = file.project;
  const navigation = useNavigation();
  const goBack = useGoBack();
  const change = useChange();
  const deleteIt = async (): Promise<void> => {
    const message = t`Its budget, tasks, time, parts, invoices, photos and notes go with it, for contributors too. This cannot be undone.`;
    if (!(await askToDelete(t`Delete ${name}?`, message))) return;
    await change(() => [remove(record)]);
    goBack();
  };
  const menu = (): void =>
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
        file.outside ? (
          <Chip label={t`Shared`} />
        ) : (
          <IconButton label={t`Project menu`} icon="ellipsis-horizontal" onPress={menu} />
        )
      }
    >
      {children}
      <SyncLine />
    </Screen>
  );
}
