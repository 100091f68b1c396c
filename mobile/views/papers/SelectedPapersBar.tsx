// What can be done to several papers at once.
import { plural, t } from "@lingui/core/macro";
import type { Paper } from "@restoration/core/papers/paper";
import { canJoin, joinPapers, setPublic } from "@restoration/core/papers/paperChanges";
import type { Op } from "@restoration/core/records/ops";
import type { ReactElement } from "react";
import { Row } from "../../components/Box";
import { Button, IconButton } from "../../components/Button";
import { ask, showMenu, showToast } from "../../hooks/prompts";
import { useCommit } from "../../hooks/useCommit";
import { paperTitle } from "./paperWords";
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
  const join = async (into: Paper): Promise<void> => {
    const [title, losing] = [
      paperTitle(into),
      others
        .filter(({ isFiled }) => isFiled)
        .map(paperTitle)
        .join(", "),
    ];
    const message = t`These lose their own title and date, and any link to the logbook: ${losing}.`;
    if (
      losing &&
      !(await ask({ title: t`Join them to “${title}”?`, message, action: t`Join`, tone: "default" }))
    )
      return;
    await change([joinPapers(into, others)], t`They are one paper now.`);
  };
  const menu = (): void =>
    showMenu(plural(papers.length, { one: "# paper", other: "# papers" }), [
      first &&
        canJoin(papers) && {
          label: t`Join as pages, in the order selected`,
          icon: "copy",
          onPress: () => join(first),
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
