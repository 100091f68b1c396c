// A stored photo. It comes from the phone's own files, and is fetched first if it is not there.
import type { Rotation } from "@restoration/core/attachments/attachment";
import type { ReactElement } from "react";
import { useFileUri } from "../hooks/queries/files";
import type { FileRef, FileSize } from "../services/files/localFiles";
import { Picture } from "./Picture";
import { Turned } from "./Turned";

interface Props {
  file: FileRef & { rotation?: Rotation };
  size: FileSize;
  fit?: "cover" | "contain";
  label?: string;
}

/** Fills its parent. */
export function Photo({ file, size, fit = "cover", label = "" }: Props): ReactElement | null {
  const { uri } = useFileUri(file, size);
  if (!uri) return null;
  return (
    <Turned by={file.rotation ?? 0}>
      <Picture uri={uri} subject={file.id} fit={fit} label={label} />
    </Turned>
  );
}
