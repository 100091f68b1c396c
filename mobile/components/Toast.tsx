// The current toast. It takes room of its own at the foot of the screen, so that it lies over no row or button.
import { plural } from "@lingui/core/macro";
import { useIsFocused } from "@react-navigation/native";
import { useEffect, useLayoutEffect, useState, type ReactElement } from "react";
import { AccessibilityInfo } from "react-native";
import styled from "styled-components/native";
import { create } from "zustand";
import { RADIUS, SPACE, TAP_SIZE } from "../constants/theme";
import { usePrompts, type Toast } from "../hooks/prompts";
import { useFilesBeingAdded } from "../hooks/useFilesBeingAdded";
import { Row } from "./Box";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const BRIEF_MS = 3000;
const LONG_MS = 8000;

const Bar = styled(Row)`
  min-height: ${TAP_SIZE}px;
  margin: ${SPACE.small}px ${SPACE.gutter}px;
  padding: 0 ${SPACE.gutter}px;
  border-radius: ${RADIUS.chip}px;
  background-color: ${({ theme }) => theme.toast};
`;

const dismiss = (): void => usePrompts.setState({ toast: null });

/** Announces each toast, and takes it away after its time, whichever screen shows it. */
export function ToastTimer(): null {
  const toast = usePrompts((state) => state.toast);
  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(dismiss, toast.actions || toast.isFailure ? LONG_MS : BRIEF_MS);
    return () => clearTimeout(timer);
  }, [toast]);
  return null;
}

interface Slot {
  isAboveFooter?: boolean;
}

const useSlotsInFront = create<Slot[]>(() => []);

/** A screen has a slot at its foot, and another above its footer if it has one. That one comes first. */
function useIsChosenSlot(props: Slot): boolean {
  const [slot] = useState({ ...props });
  const isFocused = useIsFocused();
  useLayoutEffect(() => {
    if (!isFocused) return;
    useSlotsInFront.setState((slots) => (slot.isAboveFooter ? [slot, ...slots] : [...slots, slot]), true);
    return () => useSlotsInFront.setState((slots) => slots.filter((other) => other !== slot), true);
  }, [isFocused, slot]);
  return useSlotsInFront(([first]) => first === slot);
}

function ToastBar({ toast, isAboveFooter }: Slot & { toast: Toast }): ReactElement | null {
  if (!useIsChosenSlot({ isAboveFooter })) return null;
  return (
    <Bar gap="gutter" role={toast.isFailure ? "alert" : "status"}>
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

export function ToastSlot(slot: Slot): ReactElement | null {
  const toast = usePrompts((state) => state.toast);
  const left = useFilesBeingAdded();
  const shown =
    toast ?? (left > 0 && { message: plural(left, { one: "Adding # file…", other: "Adding # files…" }) });
  return shown ? <ToastBar toast={shown} {...slot} /> : null;
}
