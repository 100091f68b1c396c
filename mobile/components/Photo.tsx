// A stored photo. It comes from the phone's own files, and is fetched first if it is not there.
import type { ReactElement } from "react";
import { useFileUri } from "../hooks/queries/files";
import type { FileRef, FileSize } from "../services/files/localFiles";
import { Picture } from "./Picture";

interface Props {
  file: FileRef;
  size: FileSize;
  fit?: "cover" | "contain";
  label?: string;
}

/** Fills its parent. */
export function Photo({ file, size, fit = "cover", label = "" }: Props): ReactElement | null {
  const { uri } = useFileUri(file, size);
  return uri ? <Picture uri={uri} subject={file.id} fit={fit} label={label} /> : null;
}
