// A photographed paper, or any photo under Not saved, full screen.
import { t } from "@lingui/core/macro";
import { attachmentKind } from "@restoration/core/attachments/attachment";
import { itemsOf } from "@restoration/core/records/kind";
import type { ReactElement } from "react";
import { IconButton } from "../../components/Button";
import { FullPhoto } from "../../components/FullPhoto";
import { Screen } from "../../components/Screen";
import { Gone } from "../../components/withFile";
import { readRecords } from "../../data/queries/records";
import { useRefusedAttachments } from "../../hooks/useNotSaved";
import { useRead } from "../../hooks/useRecords";
import { placeLabel } from "./paperWords";
import { usePaperActions } from "./usePaperActions";

export function PaperView({ paperId }: { paperId: string }): ReactElement | null {
  const actions = usePaperActions();
  const found = useRead(["paper", paperId], (sql) => readRecords(sql, [paperId]));
  const refused = useRefusedAttachments();
  if (!found || !refused) return null;
  const paper = itemsOf(attachmentKind, found)[0] ?? refused.find(({ id }) => id === paperId);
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
