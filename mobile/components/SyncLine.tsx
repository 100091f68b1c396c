// One quiet line, shown only when some work is not on the server.
import { plural, t } from "@lingui/core/macro";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { SPACE } from "../constants/theme";
import { useNotSavedCount } from "../hooks/queries/notSaved";
import { useHasUnreadDeletion } from "../hooks/useRecentlyDeleted";
import { useSyncFailure, useHasPausedProject, useWaitingCount } from "../hooks/useSync";
import { ApiFailure } from "../services/api/client";
import { useIsOnline } from "../services/network";
import { failureWords } from "../utils/failureWords";
import { dotted } from "../utils/format";
import { ListRow } from "./ListRow";
import { Text } from "./Text";
import { UploadFailureRow } from "./UploadFailureRow";

function causeWords(isOnline: boolean, failure: unknown): string {
  if (!isOnline) return t`Offline`;
  if (!failure) return t`The server was restored, and a shared project is waiting for its owner`;
  const isUnreachable = failure instanceof ApiFailure && failure.code === "unreachable";
  return isUnreachable ? t`The server cannot be reached` : failureWords(failure);
}

function RecordsLine(): ReactElement | null {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const failure = useSyncFailure();
  const isStalled = useHasPausedProject() || !isOnline || !!failure;
  const waiting = useWaitingCount(isStalled);
  const notSaved = useNotSavedCount();
  const hasWorkDeleted = useHasUnreadDeletion();

  if (hasWorkDeleted) {
    return (
      <ListRow
        label={t`Something that you worked on was deleted on another phone`}
        icon="trash-bin"
        colour="dueText"
        onPress={() => navigation.navigate("RecentlyDeleted")}
      />
    );
  }
  if (notSaved) {
    const label = plural(notSaved, { one: "# change was not saved", other: "# changes were not saved" });
    return (
      <ListRow
        label={label}
        icon="alert-circle"
        colour="dangerText"
        onPress={() => navigation.navigate("NotSaved")}
      />
    );
  }
  if (!isStalled) return null;
  return (
    <Text variant="small" align="center" role="status" style={{ padding: SPACE.small }}>
      {dotted(
        causeWords(isOnline, failure),
        waiting && plural(waiting, { one: "# change waiting to sync", other: "# changes waiting to sync" }),
      )}
    </Text>
  );
}

export const SyncLine = (): ReactElement => (
  <>
    <UploadFailureRow />
    <RecordsLine />
  </>
);
