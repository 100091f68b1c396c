import type { Attachment } from "@restoration/core/attachments/attachment";
import { useState, type ReactElement, type ReactNode } from "react";
import PdfRenderer from "react-native-pdf-renderer";
import { useFileUri } from "../../hooks/queries/files";

export interface PdfPagesProps {
  file: Attachment;
  bytes: Uint8Array;
  label: string;
  /** Shown where it cannot be drawn. */
  otherwise: ReactNode;
}

export function PdfPages({ file, otherwise }: PdfPagesProps): ReactElement | null {
  const { uri } = useFileUri(file, "full");
  const [hasFailed, setFailed] = useState(false);
  if (hasFailed) return <>{otherwise}</>;
  return uri ? <PdfRenderer source={uri} onError={() => setFailed(true)} /> : null;
}
