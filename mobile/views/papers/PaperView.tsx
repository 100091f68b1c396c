// A paper full screen, a page at a time. A file under Not saved opens here too.
import { t } from "@lingui/core/macro";
import { useNavigation } from "@react-navigation/native";
import { isPhoto, type Attachment } from "@restoration/core/attachments/attachment";
import { paperOfOne, type Paper } from "@restoration/core/papers/paper";
import { movePage, nextPageFields, rotatePage, separatePage } from "@restoration/core/papers/paperChanges";
import { useState, type ReactElement } from "react";
import { Column, Row } from "../../components/Box";
import { Button, IconButton } from "../../components/Button";
import { Pager } from "../../components/Pager";
import { Footer, Screen } from "../../components/Screen";
import { Text } from "../../components/Text";
import { UploadBadge } from "../../components/UploadBadge";
import { Gone } from "../../components/withDetails";
import { showMenu, showToast, type Action } from "../../hooks/prompts";
import { useRefusedAttachments } from "../../hooks/queries/notSaved";
import { usePaperWith } from "../../hooks/queries/papers";
import { useProjectDetails } from "../../hooks/queries/projects";
import { sourceActions, useAddFile } from "../../hooks/useAttach";
import { useCommit } from "../../hooks/useCommit";
import { useGoBack } from "../../hooks/useGoBack";
import { usePermissions } from "../../hooks/usePermissions";
import { dotted } from "../../utils/format";
import { PageInView } from "./PageInView";
import { paperFacts, paperTitle } from "./paperWords";
import { usePaperActions } from "./usePaperActions";

interface Props {
  paper: Paper;
  page: Attachment;
  onShow: (pageId: string) => void;
}

/** What can be done to the pages, with deleting last. */
function usePageActions({ paper, page, onShow }: Props): (Action | false)[] {
  const commit = useCommit();
  const addFile = useAddFile();
  const goBack = useGoBack();
  const actions = usePaperActions();
  const { pages } = paper;
  const index = pages.indexOf(page);
  const neighbour = pages[index + 1] ?? pages[index - 1];

  const addPages = (): void => {
    let added = 0;
    const add = sourceActions(
      (file) => addFile(file, { parent: page.record, fields: nextPageFields(paper, added++) }),
      { papers: true },
    );
    showMenu(t`Add pages`, add);
  };
  const separate = async (from: Attachment): Promise<void> => {
    onShow(from.id);
    const { undo } = await commit(({ newId }) => separatePage(page, newId()));
    showToast(t`It is a paper of its own now.`, [{ label: t`Undo`, onPress: undo }]);
  };
  const moveTo = (to: number) => (): unknown => commit(() => movePage(paper, index, to));
  return [
    { label: t`Add pages`, icon: "add", onPress: addPages },
    index > 0 && { label: t`Move this page earlier`, icon: "arrow-back", onPress: moveTo(index - 1) },
    index < pages.length - 1 && {
      label: t`Move this page later`,
      icon: "arrow-forward",
      onPress: moveTo(index + 1),
    },
    !!neighbour && { label: t`Separate this page`, icon: "cut", onPress: () => separate(neighbour) },
    !!neighbour && {
      label: t`Delete this page`,
      icon: "trash",
      tone: "danger",
      onPress: async () => (await actions.deletePage(page)) && onShow(neighbour.id),
    },
    {
      label: t`Delete this paper`,
      icon: "trash",
      tone: "danger",
      onPress: async () => (await actions.deletePapers([paper])) && goBack(),
    },
  ];
}

function Viewer({ isSaved, ...props }: Props & { isSaved: boolean }): ReactElement {
  const { paper, page, onShow } = props;
  const { assetId, projectId } = page.record;
  const navigation = useNavigation();
  const commit = useCommit();
  const { shareActions } = usePaperActions();
  const pageActions = usePageActions(props);
  const project = useProjectDetails(projectId ?? "");
  const mayChange = usePermissions(project ?? null).canEdit(page) && project !== undefined && isSaved;
  const title = paperTitle(paper);
  const [number, count] = [paper.pages.indexOf(page) + 1, paper.pages.length];
  const menu = (): void => showMenu(title, [...shareActions(paper, page), ...(mayChange ? pageActions : [])]);
  const status = dotted(paperFacts(paper), mayChange && (paper.isPublic ? t`In the dossier` : t`Private`));
  return (
    <Screen
      title={title}
      right={<IconButton label={t`Paper menu`} icon="ellipsis-horizontal" onPress={menu} />}
    >
      {count > 1 ? (
        <Pager
          items={paper.pages}
          index={number - 1}
          onShow={({ id }) => onShow(id)}
          renderItem={(each) => <PageInView page={each} label={title} />}
        >
          <Text variant="small" align="center" fills>{t`Page ${number} of ${count}`}</Text>
        </Pager>
      ) : (
        <Column fills>
          <PageInView page={page} label={title} />
        </Column>
      )}
      <Footer>
        <Row gap="small" wraps>
          <Text variant="meta" style={{ flexGrow: 1, flexBasis: 120 }}>
            {status}
          </Text>
          <UploadBadge id={page.id} />
          {mayChange && isPhoto(page) && (
            <IconButton label={t`Rotate`} icon="refresh" onPress={() => commit(() => rotatePage(page))} />
          )}
          {mayChange && assetId && (
            <Button
              label={paper.isFiled ? t`Edit` : t`File`}
              onPress={() => navigation.navigate("PaperEdit", { assetId, pageId: page.id })}
            />
          )}
        </Row>
      </Footer>
    </Screen>
  );
}

export function PaperView({ pageId: openedId }: { pageId: string }): ReactElement | null {
  const [pageId, setPageId] = useState(openedId);
  const saved = usePaperWith(pageId);
  const refused = useRefusedAttachments();
  if (saved === undefined || !refused) return null;
  const unsaved = refused.find(({ id }) => id === pageId);
  const paper = saved ?? (unsaved && paperOfOne(unsaved));
  if (!paper) return <Gone />;
  const page = paper.pages.find(({ id }) => id === pageId) ?? paper.pages[0];
  return <Viewer paper={paper} page={page} isSaved={!!saved} onShow={setPageId} />;
}
