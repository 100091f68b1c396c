import { t } from "@lingui/core/macro";
import { isPhoto } from "@restoration/core/attachments/attachment";
import type { Paper } from "@restoration/core/papers/paper";
import type { ReactElement } from "react";
import { View } from "react-native";
import styled from "styled-components/native";
import { CornerTick } from "../../components/CheckRow";
import { Icon } from "../../components/Icon";
import { Photo } from "../../components/Photo";
import { Text } from "../../components/Text";
import { Tile } from "../../components/Tile";
import { Touchable } from "../../components/Touchable";
import { RADIUS, SPACE } from "../../constants/theme";
import { dotted, formatDayInYear } from "../../utils/format";
import { pageCountWords, paperTitle, paperTypeLabel } from "./paperWords";

const Page = styled(Tile)`
  aspect-ratio: 0.9;
  margin-bottom: ${SPACE.tiny}px;
  border: 1px solid ${({ theme }) => theme.hairline};
  background-color: ${({ theme }) => theme.card};
`;

const Badge = styled(View)`
  position: absolute;
  bottom: ${SPACE.tiny}px;
  padding: ${SPACE.hair}px ${SPACE.small}px;
  border-radius: ${RADIUS.chip}px;
  background-color: ${({ theme }) => theme.toast};
`;

interface Props {
  paper: Paper;
  /** Undefined unless papers are being selected. */
  isSelected?: boolean;
  onPress: () => unknown;
  onHold: () => unknown;
}

export function PaperTile({ paper, isSelected, onPress, onHold }: Props): ReactElement {
  const [first] = paper.pages;
  const title = paperTitle(paper);
  const count = pageCountWords(paper);
  const facts = dotted(paper.date && formatDayInYear(paper.date), paper.type && paperTypeLabel(paper.type));
  return (
    <Touchable
      aria-label={dotted(title, facts, count, paper.isFiled && !paper.isPublic && t`Private`)}
      {...(isSelected !== undefined && { role: "checkbox", "aria-checked": isSelected })}
      onPress={onPress}
      onHold={onHold}
    >
      <Page>
        <Icon name="document-text" size={32} colour="meta" />
        {isPhoto(first) && <Photo file={first} size="thumbnail" />}
        {!!count && (
          <Badge style={{ right: SPACE.tiny }}>
            <Text variant="small" colour="toastText" maxFontSizeMultiplier={1.3}>
              {count}
            </Text>
          </Badge>
        )}
        {paper.isFiled && !paper.isPublic && (
          <Badge style={{ left: SPACE.tiny, paddingVertical: SPACE.tiny }}>
            <Icon name="lock-closed" size={12} colour="toastText" />
          </Badge>
        )}
        {isSelected !== undefined && <CornerTick isChecked={isSelected} />}
      </Page>
      <Text variant="label" colour="text" numberOfLines={2}>
        {title}
      </Text>
      <Text variant="small" numberOfLines={2}>
        {facts}
      </Text>
    </Touchable>
  );
}
