// A dialog that rises from the bottom, with a handle. It closes on a tap outside or a pull on its top.
import { t } from "@lingui/core/macro";
import { useEffect, useMemo, useState, type ReactElement, type ReactNode } from "react";
import { Animated, PanResponder, Platform, Pressable, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import styled, { useTheme } from "styled-components/native";
import { RADIUS, SPACE } from "../constants/theme";
import { Row } from "./Box";
import { IconButton } from "./Button";
import { AboveKeyboard, ShrinkingScroll } from "./keyboard";
import { Text } from "./Text";

const RISE = 80;
const PULL_TO_CLOSE = 70;

const Panel = styled(Animated.View)`
  flex-shrink: 1;
  overflow: hidden;
  border-top-left-radius: ${RADIUS.card}px;
  border-top-right-radius: ${RADIUS.card}px;
  background-color: ${({ theme }) => theme.page};
`;

const Handle = styled.View`
  align-self: center;
  width: 44px;
  height: 5px;
  margin-top: ${SPACE.small}px;
  border-radius: 3px;
  background-color: ${({ theme }) => theme.hairline};
`;

interface Props {
  title: string;
  onClose: () => void;
  children: ReactNode;
  footer?: ReactNode;
}

export function Dialog({ title, onClose, children, footer }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const { scrim } = useTheme();
  const [offset] = useState(() => new Animated.Value(RISE));
  const settle = useMemo(
    () => () =>
      Animated.spring(offset, {
        toValue: 0,
        speed: 24,
        bounciness: 0,
        useNativeDriver: Platform.OS !== "web",
      }).start(),
    [offset],
  );
  useEffect(settle, [settle]);
  const pull = useMemo(
    () =>
      PanResponder.create({
        onMoveShouldSetPanResponder: (_, { dy }) => dy > SPACE.small,
        onPanResponderMove: (_, { dy }) => offset.setValue(Math.max(0, dy)),
        onPanResponderRelease: (_, { dy }) => {
          settle();
          if (dy > PULL_TO_CLOSE) onClose();
        },
      }),
    [offset, onClose, settle],
  );

  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor: scrim }]}>
      <AboveKeyboard>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={{ flex: 1, minHeight: insets.top + SPACE.wide }}
        />
        <Panel
          role="dialog"
          aria-modal
          aria-label={title}
          style={{ paddingBottom: insets.bottom, transform: [{ translateY: offset }] }}
        >
          <View {...pull.panHandlers}>
            <Handle />
            <Row style={{ paddingLeft: SPACE.large, paddingRight: SPACE.small }}>
              <Text variant="title" role="heading" aria-level={2} fills>
                {title}
              </Text>
              <IconButton label={t`Close`} icon="close" colour="meta" onPress={onClose} />
            </Row>
          </View>
          <ShrinkingScroll
            keyboardShouldPersistTaps="handled"
            style={{ flexGrow: 0 }}
            contentContainerStyle={{ padding: SPACE.gutter, paddingTop: SPACE.tiny, gap: SPACE.gutter }}
          >
            {children}
          </ShrinkingScroll>
          {footer}
        </Panel>
      </AboveKeyboard>
    </View>
  );
}
