import { Children, Fragment, type ReactElement, type ReactNode } from "react";
import styled from "styled-components/native";
import { RADIUS, SPACE } from "../constants/theme";
import { Column } from "./Box";
import { Text } from "./Text";

export const Card = styled(Column)`
  background-color: ${({ theme }) => theme.card};
  border-radius: ${RADIUS.card}px;
  overflow: hidden;
`;

export const Hairline = styled(Column)`
  height: 1px;
  margin: 0 ${SPACE.gutter}px;
  background-color: ${({ theme }) => theme.hairline};
`;

/** A card of rows with a line between each. */
export const Rows = ({ children }: { children: ReactNode }): ReactElement => (
  <Card>
    {Children.toArray(children).map((row, index) => (
      <Fragment key={(row as ReactElement).key}>
        {index > 0 && <Hairline />}
        {row}
      </Fragment>
    ))}
  </Card>
);

export const SectionTitle = ({ children }: { children: string }): ReactElement => (
  <Text
    variant="label"
    role="heading"
    aria-level={2}
    style={{ paddingHorizontal: SPACE.tiny, paddingTop: SPACE.small }}
  >
    {children}
  </Text>
);

export const Section = ({ title, children }: { title: string; children: ReactNode }): ReactElement => (
  <Column gap="small">
    <SectionTitle>{title}</SectionTitle>
    {children}
  </Column>
);
