import { t } from "@lingui/core/macro";
import { useNavigation } from "@react-navigation/native";
import { isPhoto } from "@restoration/core/attachments/attachment";
import type { Paper } from "@restoration/core/papers/paper";
import type { ReactElement } from "react";
import { Column, Row } from "../../components/Box";
import { IconButton } from "../../components/Button";
import { Icon } from "../../components/Icon";
import { Photo } from "../../components/Photo";
import { Text } from "../../components/Text";
import { Tile } from "../../components/Tile";
import { Touchable } from "../../components/Touchable";
import { UploadBadge } from "../../components/UploadBadge";
import { RADIUS, SPACE, TAP_SIZE } from "../../constants/theme";
import { showMenu } from "../../hooks/prompts";
import { dotted } from "../../utils/format";
import { pageCountWords, paperFacts, placeLabel } from "./paperWords";
import { usePaperActions } from "./usePaperActions";

export function PaperRow({ paper, isLocked }: { paper: Paper; isLocked?: boolean }): ReactElement {
  const navigation = useNavigation();
  const actions = usePaperActions();
  const [first] = paper.pages;
  // The row stands under what it is attached to, so that one's title would say nothing new.
  const label = first.title || placeLabel(first);
  const detail = first.title ? paperFacts(paper) : first.name;
  const name = first.title || first.name || label;
  const menu = (): void =>
    showMenu(name, [
      ...actions.shareActions(paper, first),
      !isLocked && {
        label: t`Delete`,
        icon: "trash",
        tone: "danger",
        onPress: () => actions.deletePapers([paper]),
      },
    ]);
  return (
    <Row gap="tiny" style={{ paddingLeft: SPACE.gutter, paddingVertical: SPACE.small }}>
      <Touchable
        onPress={() => navigation.navigate("Paper", { pageId: first.id })}
        onHold={menu}
        style={{ flex: 1, flexDirection: "row", alignItems: "center", gap: SPACE.medium }}
      >
        <Tile style={{ width: TAP_SIZE, height: TAP_SIZE, borderRadius: RADIUS.photo }}>
          <Icon name={isPhoto(first) ? "image" : "document-text"} size={22} colour="dueText" />
          {isPhoto(first) && <Photo file={first} size="thumbnail" />}
        </Tile>
        <Column fills>
          <Text>{label}</Text>
          <Text variant="small" numberOfLines={1}>
            {dotted(paper.pages.length > 1 && pageCountWords(paper), detail)}
          </Text>
        </Column>
      </Touchable>
      <UploadBadge id={(paper.pages.find(({ storageKey }) => !storageKey) ?? first).id} />
      <IconButton label={t`More for ${name}`} icon="ellipsis-horizontal" colour="meta" onPress={menu} />
    </Row>
  );
}
