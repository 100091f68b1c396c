// Options that most people never need, folded away.
import { useState, type ReactElement, type ReactNode } from "react";
import { Column } from "./Box";
import { ListRow } from "./ListRow";

export function Fold({
  label,
  mustShow,
  children,
}: {
  label: string;
  mustShow?: boolean;
  children: ReactNode;
}): ReactElement {
  // Null until it is first opened.
  const [isOpen, setOpen] = useState<boolean | null>(null);
  if (mustShow && !isOpen) setOpen(true);
  return (
    <Column gap="medium">
      <ListRow
        label={label}
        colour="meta"
        aria-expanded={!!isOpen}
        mark={isOpen ? "chevron-up" : "chevron-down"}
        onPress={() => setOpen(!isOpen)}
      />
      {/* Closing only hides its fields, so that saving still asks about a slip in one. */}
      {isOpen !== null && (
        <Column gap="medium" style={{ display: isOpen ? "flex" : "none" }}>
          {children}
        </Column>
      )}
    </Column>
  );
}
