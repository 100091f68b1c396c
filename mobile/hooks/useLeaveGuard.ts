import { t } from "@lingui/core/macro";
import { useNavigation } from "@react-navigation/native";
import { useEffect, useRef } from "react";
import { ask } from "./prompts";

export const askToDiscard = (words: { message?: string; cancelLabel?: string } = {}): Promise<boolean> =>
  ask({ title: t`Discard what you typed?`, action: t`Discard`, cancelLabel: t`Keep editing`, ...words });

/** Asks before typed text is lost to Back, a swipe or the closing of a browser tab. */
export function useLeaveGuard(hasUnsavedText: () => boolean, onDiscard?: () => void): void {
  const navigation = useNavigation();
  const latest = useRef({ hasUnsavedText, onDiscard });
  useEffect(() => {
    latest.current = { hasUnsavedText, onDiscard };
  });

  useEffect(() => {
    // A tab is never removed by itself: the screen that holds its navigator is.
    const screen =
      navigation.getState()?.type === "tab" ? (navigation.getParent() ?? navigation) : navigation;
    const onUnload = (event: Event): void =>
      latest.current.hasUnsavedText() ? event.preventDefault() : undefined;
    globalThis.addEventListener?.("beforeunload", onUnload);
    const stop = screen.addListener("beforeRemove", async (event) => {
      if (!latest.current.hasUnsavedText()) return;
      event.preventDefault();
      if (!(await askToDiscard())) return;
      latest.current.onDiscard?.();
      screen.dispatch(event.data.action);
    });
    return () => {
      stop();
      globalThis.removeEventListener?.("beforeunload", onUnload);
    };
  }, [navigation]);
}
