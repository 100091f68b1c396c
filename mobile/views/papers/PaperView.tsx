// A photographed paper, or any photo under Not saved, full screen.
import { t } from "@lingui/core/macro";
import type { ReactElement } from "react";
import { IconButton } from "../../components/Button";
import { FullPhoto } from "../../components/FullPhoto";
import { Screen } from "../../components/Screen";
import { Gone } from "../../components/withDetails";
import { useAttachment } from "../../hooks/queries/attachments";
import { useRefusedAttachments } from "../../hooks/queries/notSaved";
import { placeLabel } from "./paperWords";
import { usePaperActions } from "./usePaperActions";

export function PaperView({ paperId }: { paperId: string }): ReactElement | null {
  const actions = usePaperActions();
  const found = useAttachment(paperId);
  const refused = useRefusedAttachments();
  if (found === undefined || !refused) return null;
  const paper = found ?? refused.find(({ id }) => id === paperId);
  if (!paper) return <Gone />;
  return (
    <Screen
      title={placeLabel(paper)}
      right={<IconButton label={t`Share`} icon="share-outline" onPress={() => actions.share(paper)} />}
    >
      <FullPhoto file={paper} label={paper.name || placeLabel(paper)} />
    </Screen>
  );
}
