// A text that turns into a field when tapped, with a tick to keep the edit and a cross to drop it.
import { t } from "@lingui/core/macro";
import { useState, type ReactElement, type ReactNode } from "react";
import { SPACE, TAP_SIZE } from "../constants/theme";
import { useLeaveGuard } from "../hooks/useLeaveGuard";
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
  onSave: (value: T) => Promise<void>;
  /** What shows until it is tapped. */
  children: ReactNode;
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
  useLeaveGuard(() => typed !== opened.text);
  const save = async (): Promise<void> => {
    const meant = input.inputMode === "decimal" ? await doubtThousands(typed, label) : typed;
    if (meant === undefined) return;
    const checked = schema.safeParse(meant);
    if (!checked.success) return setFault(`${label}: ${checked.error.issues[0]?.message}`);
    await opened.onSave(checked.data);
    onClose();
  };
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
        <IconButton label={t`Cancel`} icon="close-circle" colour="meta" onPress={onClose} />
        <IconButton label={t`Save`} icon="checkmark-circle" colour="confirmText" onPress={save} />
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
