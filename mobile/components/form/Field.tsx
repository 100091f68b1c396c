// What every form field has: its label above, and its error or a hint below.
import type { ReactElement, ReactNode } from "react";
import { SPACE } from "../../constants/theme";
import { Column } from "../Box";
import { Text } from "../Text";

export interface FieldProps {
  name: string;
  label: string;
  hint?: string;
  /** Shares a row with other fields. */
  fills?: boolean;
  /** The label is the title of its card. */
  isHeading?: boolean;
}

interface Props extends Omit<FieldProps, "name"> {
  error?: { message?: string; type?: string };
  children: ReactNode;
}

const INSET = { paddingHorizontal: SPACE.tiny };

export function Field({ label, hint, fills, isHeading, error, children }: Props): ReactElement {
  // The server's refusals are whole sentences; a schema's are causes that follow the field's name.
  const message = error?.type === "server" ? error.message : error && `${label}: ${error.message}`;
  return (
    <Column gap="tiny" fills={fills}>
      <Text variant={isHeading ? "strong" : "small"} style={INSET} aria-hidden>
        {label}
      </Text>
      {children}
      {!!(message || hint) && (
        <Text
          variant="small"
          colour={message ? "dangerText" : "meta"}
          role={message ? "alert" : undefined}
          style={INSET}
        >
          {message || hint}
        </Text>
      )}
    </Column>
  );
}
