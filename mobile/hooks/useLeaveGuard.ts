import { t } from "@lingui/core/macro";
import { useNavigation } from "@react-navigation/native";
import { useEffect, useRef } from "react";
import { ask } from "./prompts";

/** Asks before typed text is lost to Back, a swipe or the closing of a browser tab. */
export function useLeaveGuard(hasUnsavedText: () => boolean): void {
  const navigation = useNavigation();
  const check = useRef(hasUnsavedText);
  useEffect(() => {
    check.current = hasUnsavedText;
  });

  useEffect(() => {
    // A tab is never removed by itself: the screen that holds its navigator is.
    const screen =
      navigation.getState()?.type === "tab" ? (navigation.getParent() ?? navigation) : navigation;
    const onUnload = (event: Event): void => (check.current() ? event.preventDefault() : undefined);
    globalThis.addEventListener?.("beforeunload", onUnload);
    const stop = screen.addListener("beforeRemove", async (event) => {
      if (!check.current()) return;
      event.preventDefault();
      const question = {
        title: t`Discard what you typed?`,
        action: t`Discard`,
        cancelLabel: t`Keep editing`,
      };
      if (await ask(question)) screen.dispatch(event.data.action);
    });
    return () => {
      stop();
      globalThis.removeEventListener?.("beforeunload", onUnload);
    };
  }, [navigation]);
}
