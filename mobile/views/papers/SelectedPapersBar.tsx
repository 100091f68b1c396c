// What can be done to several papers at once.
import { plural, t } from "@lingui/core/macro";
import type { Paper } from "@restoration/core/papers/paper";
import { canJoin, joinPapers, setPublic } from "@restoration/core/papers/paperChanges";
import type { Op } from "@restoration/core/records/ops";
import type { ReactElement } from "react";
import { Row } from "../../components/Box";
import { Button, IconButton } from "../../components/Button";
import { showMenu, showToast } from "../../hooks/prompts";
import { useCommit } from "../../hooks/useCommit";
import { usePaperActions } from "./usePaperActions";

const HALF = { flexGrow: 1, flexBasis: 120 };

/** `papers` are in the order in which they were selected. */
export function SelectedPapersBar({ papers, onDone }: { papers: Paper[]; onDone: () => void }): ReactElement {
  const commit = useCommit();
  const { deletePapers } = usePaperActions();
  const [first, ...others] = papers;
  const change = async (changes: Op[][], message: string): Promise<void> => {
    const { undo } = await commit(() => changes.filter((ops) => ops.length));
    showToast(message, [{ label: t`Undo`, onPress: undo }]);
    onDone();
  };
  const publish = (): Promise<void> =>
    change(
      papers.map((paper) => setPublic(paper, true)),
      plural(papers.length, {
        one: "# paper goes into the dossier.",
        other: "# papers go into the dossier.",
      }),
    );
  const hide = (): Promise<void> =>
    change(
      papers.map((paper) => setPublic(paper, false)),
      plural(papers.length, { one: "# paper is private.", other: "# papers are private." }),
    );
  const menu = (): void =>
    showMenu(plural(papers.length, { one: "# paper", other: "# papers" }), [
      first &&
        canJoin(papers) && {
          label: t`Join as pages, in the order selected`,
          icon: "copy",
          onPress: () => change([joinPapers(first, others)], t`They are one paper now.`),
        },
      {
        label: t`Delete`,
        icon: "trash",
        tone: "danger",
        onPress: async () => (await deletePapers(papers)) && onDone(),
      },
    ]);
  return (
    <Row gap="small" wraps>
      <Button label={t`Put in dossier`} disabled={!first} style={HALF} onPress={publish} />
      <Button label={t`Make private`} disabled={!first} style={HALF} onPress={hide} />
      <IconButton label={t`More`} icon="ellipsis-horizontal" disabled={!first} onPress={menu} />
    </Row>
  );
}
