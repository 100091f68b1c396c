// The button that makes an export or a pack, with its progress.
import { t } from "@lingui/core/macro";
import { useState, type ReactElement, type ReactNode } from "react";
import { Button } from "../../components/Button";
import { ProgressBar } from "../../components/ProgressBar";
import { Footer } from "../../components/Screen";

interface Props {
  label: string;
  make: (onProgress: (share: number) => void) => Promise<void>;
  children?: ReactNode;
}

export function MakeZipFooter({ label, make, children }: Props): ReactElement {
  const [progress, setProgress] = useState<number | null>(null);
  const start = async (): Promise<void> => {
    setProgress(0);
    await make(setProgress).finally(() => setProgress(null));
  };
  return (
    <Footer>
      {children}
      {progress !== null && <ProgressBar label={t`Progress`} share={progress} />}
      <Button
        label={label}
        icon="share-outline"
        tone="confirm"
        isTall
        isBusy={progress !== null}
        onPress={start}
      />
    </Footer>
  );
}
