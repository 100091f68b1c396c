// A browser has its own pinch. A double click enlarges the picture around that point, to be scrolled.
import { useLayoutEffect, useRef, useState, type MouseEvent, type ReactElement, type ReactNode } from "react";

const ZOOM = 2.5;

export function Zoomable({ children }: { children: ReactNode }): ReactElement {
  const frame = useRef<HTMLDivElement>(null);
  const [centre, setCentre] = useState<{ x: number; y: number } | null>(null);
  useLayoutEffect(() => {
    if (centre) frame.current?.scrollTo(centre.x * (ZOOM - 1), centre.y * (ZOOM - 1));
  }, [centre]);
  const toggle = ({ clientX, clientY, currentTarget }: MouseEvent): void => {
    const { left, top } = currentTarget.getBoundingClientRect();
    setCentre(centre ? null : { x: clientX - left, y: clientY - top });
  };
  const side = `${(centre ? ZOOM : 1) * 100}%`;
  return (
    <div
      ref={frame}
      onDoubleClick={toggle}
      style={{
        position: "absolute",
        inset: 0,
        overflow: centre ? "auto" : "hidden",
        cursor: centre ? "zoom-out" : "zoom-in",
      }}
    >
      <div style={{ position: "relative", width: side, height: side }}>{children}</div>
    </div>
  );
}
