// A text that turns into a field when tapped, with a tick to keep the edit and a cross to drop it.
import { t } from "@lingui/core/macro";
import { mergeParagraphs, paragraphsOnlyIn } from "@restoration/core/text/paragraphs";
import { useRef, useState, type ReactElement, type ReactNode } from "react";
import { SPACE, TAP_SIZE } from "../constants/theme";
import { ask, attempt, showToast } from "../hooks/prompts";
import { askToDiscard, useLeaveGuard } from "../hooks/useLeaveGuard";
import { useUnmount } from "../hooks/useUnmount";
import { excerptOf } from "../utils/format";
import { Column, Row } from "./Box";
import { IconButton } from "./Button";
import { doubtThousands } from "./form/doubts";
import { Input, type InputProps } from "./Input";
import { Text } from "./Text";
import { Touchable } from "./Touchable";
import type * as z from "zod";

interface Props<T> extends Pick<InputProps, "multiline" | "inputMode"> {
  label: string;
  text: string;
  schema: z.ZodType<T, string>;
  onSave: (value: T) => Promise<unknown>;
  /** What shows until it is tapped. */
  children: ReactNode;
}

const EXCERPT_LENGTH = 200;

/** Asks only if words that were saved while the editor was open cannot be merged with what was typed. */
async function mayReplace(texts: Parameters<typeof mergeParagraphs>[0]): Promise<boolean> {
  const replaced = excerptOf(
    paragraphsOnlyIn(texts.older, [texts.base, mergeParagraphs(texts)]),
    EXCERPT_LENGTH,
  );
  if (!replaced) return true;
  return ask({
    title: t`This was changed while you were typing`,
    message: t`Saving replaces “${replaced}”.`,
    action: t`Replace`,
    cancelLabel: t`Keep editing`,
  });
}

function Editor<T>({
  label,
  text,
  schema,
  onSave,
  onClose,
  ...input
}: Omit<Props<T>, "children"> & { onClose: () => void }): ReactElement {
  // The edit belongs to the version that it started from, whatever a sync brings meanwhile.
  const [opened] = useState({ text, onSave });
  const [typed, setTyped] = useState(text);
  const [fault, setFault] = useState<string>();
  const isClosed = useRef(false);
  const isUnsaved = (): boolean => typed !== opened.text && !isClosed.current;
  const close = (): void => {
    isClosed.current = true;
    onClose();
  };
  const save = async (showFault: (message: string) => void): Promise<void> => {
    const meant = input.inputMode === "decimal" ? await doubtThousands(typed, label) : typed;
    if (meant === undefined) return;
    const checked = schema.safeParse(meant);
    if (!checked.success) return showFault(`${label}: ${checked.error.issues[0]?.message}`);
    if (isUnsaved() && !(await mayReplace({ base: opened.text, older: text, newer: typed }))) return;
    await opened.onSave(checked.data);
    close();
  };
  const cancel = async (): Promise<void> => {
    if (!isUnsaved() || (await askToDiscard())) close();
  };
  useLeaveGuard(isUnsaved, close);
  // A swipe to the next photo, or a change from another phone, can take the editor away.
  useUnmount(() => {
    if (!isUnsaved()) return;
    const question = { message: `${label}: ${excerptOf(typed, EXCERPT_LENGTH)}`, cancelLabel: t`Save it` };
    void attempt(async () => (await askToDiscard(question)) || save(showToast));
  });
  return (
    <Column gap="tiny" pad="small">
      <Input
        aria-label={label}
        autoFocus
        value={typed}
        onChangeText={setTyped}
        isInvalid={!!fault}
        {...input}
      />
      <Row gap="tiny">
        <Text variant="small" colour="dangerText" role={fault ? "alert" : undefined} fills>
          {fault}
        </Text>
        <IconButton label={t`Cancel`} icon="close-circle" colour="meta" onPress={cancel} />
        <IconButton
          label={t`Save`}
          icon="checkmark-circle"
          colour="confirmText"
          onPress={() => save(setFault)}
        />
      </Row>
    </Column>
  );
}

export function EditInPlace<T>({ children, ...props }: Props<T>): ReactElement {
  const [isEditing, setEditing] = useState(false);
  const { label } = props;
  if (isEditing) return <Editor {...props} onClose={() => setEditing(false)} />;
  return (
    <Touchable
      accessibilityHint={t`Edits ${label}`}
      onPress={() => setEditing(true)}
      style={{ minHeight: TAP_SIZE, padding: SPACE.gutter }}
    >
      {children}
    </Touchable>
  );
}
