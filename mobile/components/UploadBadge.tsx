// Says that a file's bytes are not on the server yet, and retries a failed one when tapped.
import { t } from "@lingui/core/macro";
import type { ReactElement } from "react";
import { useStore } from "zustand";
import { TAP_SIZE } from "../constants/theme";
import { hasFailed } from "../data/files/uploads";
import { showToast } from "../hooks/prompts";
import { useWorkspace } from "../hooks/useWorkspace";
import { codeWords } from "../utils/failureWords";
import { Chip } from "./Chip";
import { Touchable } from "./Touchable";

export function UploadBadge({ id }: { id: string }): ReactElement | null {
  const workspace = useWorkspace();
  const upload = useStore(workspace.cabinet.uploads, (uploads) =>
    uploads.find((waiting) => waiting.id === id),
  );
  if (!upload) return null;
  if (!hasFailed(upload)) return <Chip label={t`Pending`} tone="due" />;
  const retry = async (): Promise<void> => {
    const cause = codeWords(upload.fault ?? "") ?? "";
    showToast(t`Trying again. Last time: ${cause}`);
    await workspace.retryUploads();
  };
  return (
    <Touchable
      aria-label={t`Failed. Tap to retry`}
      onPress={retry}
      style={{ minHeight: TAP_SIZE, justifyContent: "center" }}
    >
      <Chip label={t`Failed`} tone="overdue" />
    </Touchable>
  );
}
