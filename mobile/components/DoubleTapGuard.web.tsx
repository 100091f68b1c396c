// In a browser a press is a click, which does not pass through the responder system.
import { useEffect, type ReactNode } from "react";
import { watchForRepeats } from "../utils/repeatedTaps";

export function DoubleTapGuard({ children }: { children: ReactNode }): ReactNode {
  useEffect(() => {
    const isRepeat = watchForRepeats();
    const screenClick = (event: MouseEvent): void => {
      // A click that a keyboard or a screen reader makes counts no presses.
      if (event.detail === 0) return;
      if (!isRepeat({ x: event.clientX, y: event.clientY, time: event.timeStamp })) return;
      event.stopPropagation();
      // A tab is a link, which the browser would follow.
      event.preventDefault();
    };
    document.addEventListener("click", screenClick, { capture: true });
    return () => document.removeEventListener("click", screenClick, { capture: true });
  }, []);
  return children;
}
