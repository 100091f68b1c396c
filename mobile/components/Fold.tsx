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
  const [wasOpened, setOpened] = useState(false);
  if (mustShow && !wasOpened) setOpened(true);
  return (
    <Column gap="medium">
      <ListRow
        label={label}
        colour="meta"
        aria-expanded={wasOpened}
        mark={wasOpened ? "chevron-up" : "chevron-down"}
        onPress={() => setOpened(!wasOpened)}
      />
      {wasOpened && children}
    </Column>
  );
}
