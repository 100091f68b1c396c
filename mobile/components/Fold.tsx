// Options that most people never need, folded away.
import { Fragment, useState, type ReactElement, type ReactNode } from "react";
import { Column } from "./Box";
import { Card } from "./Card";
import { ListRow } from "./ListRow";

export function Fold({
  label,
  mustShow,
  isSection,
  children,
}: {
  label: string;
  mustShow?: boolean;
  /** It is one of a form's main parts, and so is drawn as a card. */
  isSection?: boolean;
  children: ReactNode;
}): ReactElement {
  // Null until it is first opened.
  const [isOpen, setOpen] = useState<boolean | null>(null);
  if (mustShow && !isOpen) setOpen(true);
  const Frame = isSection ? Card : Fragment;
  return (
    <Column gap="medium">
      <Frame>
        <ListRow
          label={label}
          colour={isSection ? "text" : "meta"}
          aria-expanded={!!isOpen}
          mark={isOpen ? "chevron-up" : "chevron-down"}
          onPress={() => setOpen(!isOpen)}
        />
      </Frame>
      {/* Closing only hides its fields, so that saving still asks about a slip in one. */}
      {isOpen !== null && (
        <Column gap="medium" style={{ display: isOpen ? "flex" : "none" }}>
          {children}
        </Column>
      )}
    </Column>
  );
}
