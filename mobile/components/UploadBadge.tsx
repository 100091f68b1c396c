// Says that a file's bytes are not on the server yet, and after a failure retries all uploads when tapped.
import { t } from "@lingui/core/macro";
import type { ReactElement } from "react";
import { View, type ViewStyle } from "react-native";
import { TAP_SIZE } from "../constants/theme";
import { showToast } from "../hooks/prompts";
import { hasFailed, useRetryUploads, useUpload } from "../hooks/useUploads";
import { uploadFaultWords } from "../utils/failureWords";
import { Chip } from "./Chip";
import { Touchable } from "./Touchable";

const FRAME: ViewStyle = { minHeight: TAP_SIZE, justifyContent: "center" };

export function UploadBadge({ id }: { id: string }): ReactElement | null {
  const upload = useUpload(id);
  const retryUploads = useRetryUploads();
  if (!upload) return null;
  if (!hasFailed(upload)) {
    return (
      <View pointerEvents="none" style={FRAME}>
        <Chip label={t`Pending`} tone="due" />
      </View>
    );
  }
  const retry = async (): Promise<void> => {
    const cause = uploadFaultWords(upload);
    showToast(t`Trying again. Last time: ${cause}`);
    await retryUploads();
  };
  return (
    <Touchable aria-label={t`Failed. Tap to retry`} onPress={retry} style={FRAME}>
      <Chip label={t`Failed`} tone="overdue" />
    </Touchable>
  );
}
