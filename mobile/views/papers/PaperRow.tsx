import { t } from "@lingui/core/macro";
import { useNavigation } from "@react-navigation/native";
import { isPhoto, type Attachment } from "@restoration/core/attachments/attachment";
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
import { placeLabel } from "./paperWords";
import { usePaperActions } from "./usePaperActions";

export function PaperRow({ paper, isLocked }: { paper: Attachment; isLocked?: boolean }): ReactElement {
  const navigation = useNavigation();
  const actions = usePaperActions();
  const name = paper.name || placeLabel(paper);
  const open = (): unknown =>
    isPhoto(paper) ? navigation.navigate("Paper", { paperId: paper.id }) : actions.openPdf(paper);
  const menu = (): void =>
    showMenu(name, [
      { label: t`Share`, icon: "share-outline", onPress: () => actions.share(paper) },
      !isLocked && { label: t`Delete`, icon: "trash", tone: "danger", onPress: () => actions.delete(paper) },
    ]);
  return (
    <Row gap="tiny" style={{ paddingLeft: SPACE.gutter, paddingVertical: SPACE.small }}>
      <Touchable
        onPress={open}
        onHold={menu}
        style={{ flex: 1, flexDirection: "row", alignItems: "center", gap: SPACE.medium }}
      >
        <Tile style={{ width: TAP_SIZE, height: TAP_SIZE, borderRadius: RADIUS.photo }}>
          <Icon name={isPhoto(paper) ? "image" : "document-text"} size={22} colour="dueText" />
          {isPhoto(paper) && <Photo file={paper} size="thumbnail" />}
        </Tile>
        <Column fills>
          <Text>{placeLabel(paper)}</Text>
          <Text variant="small" numberOfLines={1}>
            {paper.name}
          </Text>
        </Column>
      </Touchable>
      <UploadBadge id={paper.id} />
      <IconButton label={t`More for ${name}`} icon="ellipsis-horizontal" colour="meta" onPress={menu} />
    </Row>
  );
}
