// Opens the browser's own calendar, which belongs to an input that is never seen.
import { t } from "@lingui/core/macro";
import { useRef, type ReactElement } from "react";
import { IconButton } from "../Button";
import type { CalendarButtonProps } from "./CalendarButton";

export function CalendarButton({ label, typed, onChoose }: CalendarButtonProps): ReactElement {
  const input = useRef<HTMLInputElement>(null);
  return (
    <>
      <input
        ref={input}
        type="date"
        aria-hidden
        tabIndex={-1}
        value={typed ?? ""}
        onChange={({ target }) => target.value && onChoose(target.value)}
        style={{ position: "absolute", bottom: 0, width: 1, height: 1, padding: 0, border: 0, opacity: 0 }}
      />
      <IconButton
        label={t`Calendar for ${label}`}
        icon="calendar-outline"
        size={20}
        colour="meta"
        onPress={() => input.current?.showPicker()}
      />
    </>
  );
}
