// The frame of every full screen: a plain header over a grey page.
import { t } from "@lingui/core/macro";
import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { useContext, type ReactElement, type ReactNode } from "react";
import type { ViewProps, ViewStyle } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import styled from "styled-components/native";
import { SPACE, TAP_SIZE } from "../constants/theme";
import { useGoBack } from "../hooks/useGoBack";
import { Row } from "./Box";
import { IconButton } from "./Button";
import { FieldScroll } from "./keyboard";
import { Text } from "./Text";
import { ToastSlot } from "./Toast";

export const Page = styled.View`
  flex: 1;
  background-color: ${({ theme }) => theme.page};
`;

const Header = styled(Row)`
  padding: ${SPACE.small}px ${SPACE.gutter}px;
  background-color: ${({ theme }) => theme.bar};
  border-bottom-width: 1px;
  border-bottom-color: ${({ theme }) => theme.hairline};
`;

const FooterBar = styled.View`
  gap: ${SPACE.small}px;
  padding: ${SPACE.medium}px ${SPACE.gutter}px;
  background-color: ${({ theme }) => theme.bar};
`;

/** A bar pinned to the bottom of a screen. */
export const Footer = (props: ViewProps): ReactElement => (
  <>
    <ToastSlot isAboveFooter />
    <FooterBar {...props} />
  </>
);

// The sides share the room equally, so that the title is centred whenever it fits.
const SIDE: ViewStyle = { flexGrow: 1, flexBasis: 0, minWidth: "auto" as never, minHeight: TAP_SIZE };

export const BODY_PADDING: ViewStyle = {
  padding: SPACE.gutter,
  paddingBottom: SPACE.huge * 2,
  gap: SPACE.gutter,
};

const BackButton = (): ReactElement => (
  <Row style={{ marginLeft: -SPACE.medium }}>
    <IconButton label={t`Back`} icon="chevron-back" onPress={useGoBack()} />
  </Row>
);

interface Props {
  title: string;
  /** Takes the place of the Back button. */
  left?: ReactNode;
  right?: ReactNode;
  children?: ReactNode;
}

export function Screen({ title, left = <BackButton />, right, children }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  return (
    <Page style={{ paddingBottom: hasTabBar ? 0 : insets.bottom }}>
      <Header gap="small" style={{ paddingTop: insets.top + SPACE.small }}>
        <Row style={SIDE}>{left}</Row>
        <Text
          variant="title"
          role="heading"
          aria-level={1}
          numberOfLines={1}
          style={{ flexShrink: 1, maxWidth: "58%" }}
        >
          {title}
        </Text>
        <Row gap="hair" style={[SIDE, { justifyContent: "flex-end" }]}>
          {right}
        </Row>
      </Header>
      {children}
      <ToastSlot />
    </Page>
  );
}

export const Body = ({ children }: { children: ReactNode }): ReactElement => (
  <FieldScroll keyboardShouldPersistTaps="handled" contentContainerStyle={BODY_PADDING} tabIndex={0}>
    {children}
  </FieldScroll>
);
