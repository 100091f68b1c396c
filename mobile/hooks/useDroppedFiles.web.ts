import { useIsFocused } from "@react-navigation/native";
import { useEffect, useRef } from "react";
import type { Chosen } from "../services/files/pickers";
import { attempt } from "./prompts";

/** Takes the files that are dropped anywhere on the page while this screen is in front. */
export function useDroppedFiles(onDrop: (files: Chosen[]) => unknown): void {
  const isFocused = useIsFocused();
  const latest = useRef(onDrop);
  useEffect(() => {
    latest.current = onDrop;
  });
  useEffect(() => {
    if (!isFocused) return;
    const allow = (event: DragEvent): void => event.preventDefault();
    const drop = (event: DragEvent): void => {
      event.preventDefault();
      const files = [...(event.dataTransfer?.files ?? [])];
      const chosen = files.map((file) => ({
        uri: URL.createObjectURL(file),
        name: file.name,
        size: file.size,
      }));
      void attempt(() => latest.current(chosen));
    };
    document.addEventListener("dragover", allow);
    document.addEventListener("drop", drop);
    return () => {
      document.removeEventListener("dragover", allow);
      document.removeEventListener("drop", drop);
    };
  }, [isFocused]);
}
