// A whole photo, as large as there is room for. It says why if it cannot be shown.
import type { ReactElement } from "react";
import { View } from "react-native";
import { useFileUri } from "../hooks/queries/files";
import type { FileRef } from "../services/files/localFiles";
import { failureWords } from "../utils/failureWords";
import { EmptyState } from "./EmptyState";
import { Photo } from "./Photo";
import { Zoomable } from "./Zoomable";

export function FullPhoto({ file, label }: { file: FileRef; label: string }): ReactElement {
  const { uri, error } = useFileUri(file, "full");
  const thumbnail = useFileUri(file, "thumbnail");
  return (
    <View style={{ flex: 1, overflow: "hidden" }}>
      {error && !thumbnail.uri ? (
        <EmptyState message={failureWords(error)} />
      ) : (
        <Zoomable>
          <Photo file={file} size={uri ? "full" : "thumbnail"} fit="contain" label={label} />
        </Zoomable>
      )}
    </View>
  );
}
