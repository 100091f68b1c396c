import { useEffect, useRef } from "react";

export function useUnmount(onUnmount: () => void): void {
  const latest = useRef(onUnmount);
  useEffect(() => {
    latest.current = onUnmount;
  });
  useEffect(() => () => latest.current(), []);
}
