// A row with a button, which opens in place to show what it stands for.
import type { ReactElement, ReactNode } from "react";
import styled from "styled-components/native";
import { Column, Row } from "../../components/Box";
import { Touchable } from "../../components/Touchable";
import { RADIUS, SPACE, TAP_SIZE } from "../../constants/theme";

const PADDING = { paddingHorizontal: SPACE.gutter, paddingVertical: SPACE.medium };
const SUMMARY = { flex: 1, minHeight: TAP_SIZE, justifyContent: "center" } as const;

const Inset = styled(Column)`
  margin: 0 ${SPACE.small}px ${SPACE.small}px;
  border-radius: ${RADIUS.chip}px;
  background-color: ${({ theme }) => theme.page};
`;

interface Props {
  label: string;
  summary: ReactNode;
  button: ReactNode;
  isOpen: boolean;
  onToggle: () => void;
  children: ReactNode;
}

export const ExpandableRow = ({
  label,
  summary,
  button,
  isOpen,
  onToggle,
  children,
}: Props): ReactElement => (
  <Column role="group" aria-label={label}>
    <Row style={PADDING}>
      <Touchable aria-expanded={isOpen} style={SUMMARY} onPress={onToggle}>
        {summary}
      </Touchable>
      {button}
    </Row>
    {isOpen && <Inset>{children}</Inset>}
  </Column>
);
