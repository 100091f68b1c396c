import { plural } from "@lingui/core/macro";
import { countChores } from "@restoration/core/logbook/chores";
import type { Entry } from "@restoration/core/logbook/entry";
import type { ReactElement } from "react";
import { ListRow } from "../../components/ListRow";
import { dotted, formatDayInYear, formatSpan } from "../../utils/format";

interface Props {
  ticks: Entry[];
  isOpen: boolean;
  onPress: () => void;
}

/** A run of bare chores on one line, which opens to show each. */
export function ChoresRow({ ticks, isOpen, onPress }: Props): ReactElement {
  const [from = "", until = ""] = [ticks[0], ticks.at(-1)].map((tick) => formatDayInYear(tick?.date ?? ""));
  const count = plural(ticks.length, { one: "# chore", other: "# chores" });
  return (
    <ListRow
      label={dotted(count, formatSpan(from, until))}
      detail={countChores(ticks)
        .map(({ title, ticks: same }) => (same.length > 1 ? `${title} ×${same.length}` : title))
        .join(", ")}
      icon="checkmark-done"
      colour="meta"
      mark={isOpen ? "chevron-up" : "chevron-down"}
      aria-expanded={isOpen}
      onPress={onPress}
    />
  );
}
