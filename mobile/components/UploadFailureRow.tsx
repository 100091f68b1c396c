// Says why files are not reaching the server, and retries them all when tapped.
import { plural, t } from "@lingui/core/macro";
import type { ReactElement } from "react";
import { hasFailed, useRetryUploads, useUploads } from "../hooks/useUploads";
import { uploadFaultWords } from "../utils/failureWords";
import { ListRow } from "./ListRow";
import { Text } from "./Text";

export function UploadFailureRow(): ReactElement | null {
  const retryUploads = useRetryUploads();
  // Deleting a file is how its user puts an end to its failure.
  const uploads = useUploads().filter(({ isDeleted }) => !isDeleted);
  const failed = uploads.filter(hasFailed);
  const counted = failed.length ? failed : uploads;
  const [latest] = counted.filter(({ fault }) => fault).sort((a, b) => b.triedAt - a.triedAt);
  if (!latest) return null;
  const label = failed.length
    ? plural(failed.length, { one: "# file failed to upload", other: "# files failed to upload" })
    : plural(uploads.length, { one: "# file waiting to upload", other: "# files waiting to upload" });
  return (
    <ListRow
      label={label}
      detail={uploadFaultWords(latest)}
      icon="alert-circle"
      colour={failed.length ? "dangerText" : "dueText"}
      mark={null}
      onPress={retryUploads}
    >
      <Text colour="link" style={{ flexShrink: 0 }}>{t`Retry`}</Text>
    </ListRow>
  );
}
