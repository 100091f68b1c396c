// The browser's own viewer, where it has one.
import { useEffect, useState, type ReactElement } from "react";
import type { PdfPagesProps } from "./PdfPages";

export function PdfPages({ bytes, label, otherwise }: PdfPagesProps): ReactElement | null {
  const [uri, setUri] = useState<string>();
  useEffect(() => {
    const made = URL.createObjectURL(new Blob([bytes as BlobPart], { type: "application/pdf" }));
    setUri(made);
    return () => URL.revokeObjectURL(made);
  }, [bytes]);
  if (!navigator.pdfViewerEnabled) return <>{otherwise}</>;
  return uri ? (
    <iframe title={label} src={`${uri}#toolbar=0&view=FitH`} style={{ flex: 1, border: 0 }} />
  ) : null;
}
