// Shows the current toast, just above the tab bar and the sync line.
import { plural } from "@lingui/core/macro";
import { useEffect, type ReactElement } from "react";
import { AccessibilityInfo } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import styled from "styled-components/native";
import { RADIUS, SPACE, TAP_SIZE } from "../constants/theme";
import { usePrompts, type Toast } from "../hooks/prompts";
import { useFilesBeingAdded } from "../hooks/useFilesBeingAdded";
import { Row } from "./Box";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const BRIEF_MS = 3000;
const LONG_MS = 8000;
const ABOVE_BARS = 84;

const Bar = styled(Row)`
  position: absolute;
  left: ${SPACE.gutter}px;
  right: ${SPACE.gutter}px;
  min-height: ${TAP_SIZE}px;
  padding: 0 ${SPACE.gutter}px;
  border-radius: ${RADIUS.chip}px;
  background-color: ${({ theme }) => theme.toast};
`;

const dismiss = (): void => usePrompts.setState({ toast: null });

export function ToastHost(): ReactElement | null {
  const toast = usePrompts((state) => state.toast);
  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(dismiss, toast.actions || toast.isFailure ? LONG_MS : BRIEF_MS);
    return () => clearTimeout(timer);
  }, [toast]);
  const left = useFilesBeingAdded();
  const adding: Toast = { message: plural(left, { one: "Adding # file…", other: "Adding # files…" }) };
  const shown = toast ?? (left > 0 && adding);
  return shown ? <ToastBar toast={shown} /> : null;
}

function ToastBar({ toast }: { toast: Toast }): ReactElement {
  const lift = usePrompts((state) => state.toastLift);
  const { bottom } = useSafeAreaInsets();
  return (
    <Bar
      gap="gutter"
      role={toast.isFailure ? "alert" : "status"}
      pointerEvents={toast.actions ? "auto" : "none"}
      style={{ bottom: bottom + ABOVE_BARS + lift }}
    >
      <Text variant="meta" colour="toastText" fills style={{ paddingVertical: SPACE.medium }}>
        {toast.message}
      </Text>
      {toast.actions?.map(({ label, onPress }) => (
        <Touchable
          key={label}
          style={{ minHeight: TAP_SIZE, minWidth: TAP_SIZE, justifyContent: "center" }}
          onPress={() => {
            dismiss();
            return onPress();
          }}
        >
          <Text variant="label" colour="toastAction" align="center">
            {label}
          </Text>
        </Touchable>
      ))}
    </Bar>
  );
}
