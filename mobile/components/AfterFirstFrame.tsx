// What lies below the fold is drawn a moment later, so that a screen opens sooner.
import { useEffect, useState, type ReactNode } from "react";

export function AfterFirstFrame({ children }: { children: ReactNode }): ReactNode {
  const [isDue, setDue] = useState(false);
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    const frame = requestAnimationFrame(() => (timer = setTimeout(() => setDue(true))));
    return () => {
      cancelAnimationFrame(frame);
      clearTimeout(timer);
    };
  }, []);
  return isDue && children;
}
