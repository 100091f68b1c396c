// A message box at the bottom of a feed. Its draft survives leaving the screen and closing the app.
import { t } from "@lingui/core/macro";
import type { ReactElement, ReactNode } from "react";
import { SPACE, TAP_SIZE } from "../constants/theme";
import { useRemembered } from "../hooks/useRemembered";
import { Row } from "./Box";
import { IconButton } from "./Button";
import { Input } from "./Input";
import { Footer } from "./Screen";

const LINE_HEIGHT = 21;
const CHARACTERS_IN_LINE = 28;
const MOST_LINES = 5;

interface Props {
  draftName: string;
  placeholder: string;
  sendLabel?: string;
  onSend: (text: string) => Promise<unknown>;
  /** A button before the box. */
  leading?: ReactNode;
}

export function Composer({
  draftName,
  placeholder,
  sendLabel = t`Add note`,
  onSend,
  leading,
}: Props): ReactElement {
  const [text, setText] = useRemembered(`draft.${draftName}`, "");
  const lines = text
    .split("\n")
    .reduce((sum, line) => sum + Math.max(1, Math.ceil(line.length / CHARACTERS_IN_LINE)), 0);
  const height = TAP_SIZE + SPACE.hair + (Math.min(lines, MOST_LINES) - 1) * LINE_HEIGHT;
  const send = async (): Promise<void> => {
    await onSend(text.trim());
    setText("");
  };
  return (
    <Footer>
      <Row gap="tiny" align="flex-end">
        {leading}
        <Input
          aria-label={placeholder}
          placeholder={placeholder}
          multiline
          value={text}
          onChangeText={setText}
          style={{ flex: 1, minWidth: 0, minHeight: height, height }}
        />
        <IconButton
          label={sendLabel}
          icon="arrow-forward-circle"
          size={32}
          colour="confirmText"
          disabled={!text.trim()}
          onPress={send}
        />
      </Row>
    </Footer>
  );
}
