// One page of a paper, as large as there is room for.
import { t } from "@lingui/core/macro";
import { isPhoto, type Attachment } from "@restoration/core/attachments/attachment";
import { isLockedPdf } from "@restoration/core/attachments/fileCheck";
import { useMemo, type ReactElement } from "react";
import { Button } from "../../components/Button";
import { EmptyState } from "../../components/EmptyState";
import { FullPhoto } from "../../components/FullPhoto";
import { usePdfBytes } from "../../hooks/queries/files";
import { outgoingNameOf } from "../../hooks/useShareFile";
import { openPdf } from "../../services/files/sharing";
import { failureWords } from "../../utils/failureWords";
import { PdfPages } from "./PdfPages";

interface Props {
  page: Attachment;
  label: string;
}

function PdfInView({ page, label }: Props): ReactElement | null {
  const { bytes, error } = usePdfBytes(page);
  // Android's renderer ends the app when it meets a password.
  const isLocked = useMemo(() => !!bytes && isLockedPdf(bytes), [bytes]);
  if (!bytes) return error ? <EmptyState message={failureWords(error)} /> : null;
  const otherwise = (
    <EmptyState message={t`This PDF opens in another app.`}>
      <Button
        label={t`Open PDF`}
        icon="document-text"
        onPress={() => openPdf(outgoingNameOf(page, label), bytes)}
      />
    </EmptyState>
  );
  return isLocked ? otherwise : <PdfPages file={page} bytes={bytes} label={label} otherwise={otherwise} />;
}

export const PageInView = ({ page, label }: Props): ReactElement =>
  isPhoto(page) ? (
    <FullPhoto file={page} label={label} />
  ) : (
    <PdfInView key={page.id} page={page} label={label} />
  );
