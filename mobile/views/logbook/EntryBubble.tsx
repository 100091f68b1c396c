import { plural } from "@lingui/core/macro";
import type { Entry } from "@restoration/core/logbook/entry";
import type { Meter } from "@restoration/core/meters/meter";
import type { ReactElement } from "react";
import { Bubble } from "../../components/Bubble";
import { Text } from "../../components/Text";
import { ENTRY_ICONS } from "../../constants/icons";
import { entryWords } from "../../utils/entryWords";
import { dotted, formatDay } from "../../utils/format";

interface Props {
  entry: Entry;
  meters: Meter[];
  papers: number;
  isMarked: boolean;
  onPress: () => void;
}

export function EntryBubble({ entry, meters, papers, isMarked, onPress }: Props): ReactElement {
  const { headline, subline } = entryWords(entry, meters);
  const attached = papers > 0 && plural(papers, { one: "# paper", other: "# papers" });
  return (
    <Bubble
      icon={ENTRY_ICONS[entry.type]}
      caption={dotted(attached, formatDay(entry.date))}
      isMarked={isMarked}
      onPress={onPress}
    >
      {!!headline && <Text variant="strong">{headline}</Text>}
      {!!subline && <Text>{subline}</Text>}
      {!!entry.note && <Text>{entry.note}</Text>}
      {!!entry.privateNote && <Text colour="meta">{entry.privateNote}</Text>}
    </Bubble>
  );
}
