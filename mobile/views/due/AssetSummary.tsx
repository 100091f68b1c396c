// An asset's photo and name, and the chores that it has due.
import { t } from "@lingui/core/macro";
import type { Day } from "@restoration/core/dates/day";
import { awaitsReading, isLaidUp, statusOf } from "@restoration/core/maintenance/job";
import { coveredByAllDone } from "@restoration/core/maintenance/rounds";
import type { ReactElement } from "react";
import { Column, Row } from "../../components/Box";
import { Text } from "../../components/Text";
import { CoverTile } from "../../components/Tile";
import type { AssetChores } from "../../data/queries/dueChores";
import { formatNearDay } from "../../utils/format";
import { briefDueWords } from "../../utils/jobWords";
import { choreListWords } from "./dueWords";

const COVER = { width: 48, height: 48 };

export function AssetSummary({
  asset: { card, chores },
  today,
}: {
  asset: AssetChores;
  today: Day;
}): ReactElement {
  const toDo = coveredByAllDone(chores);
  const toRead = choreListWords(chores.filter(awaitsReading));
  const overdue = toDo.find((job) => statusOf(job, today) === "overdue");
  const until = card.laidUpUntil && isLaidUp(card, today) && formatNearDay(card.laidUpUntil, today);
  return (
    <Row style={{ flexGrow: 1, flexShrink: 1 }}>
      <CoverTile type={card.type} cover={card.cover} style={COVER} />
      <Column fills>
        <Text variant="strong" numberOfLines={2}>
          {card.name}
        </Text>
        {toDo.length > 0 && (
          <Text variant="meta" colour={overdue ? "meta" : "dueText"}>
            {choreListWords(toDo)}
          </Text>
        )}
        {overdue && (
          <Text variant="meta" colour="dangerText">
            {briefDueWords(overdue, today)}
          </Text>
        )}
        {!!toRead && <Text variant="meta" colour="dueText">{t`Read the meter for ${toRead}`}</Text>}
        {chores.map(
          ({ id, title, defect }) =>
            !!defect && (
              <Text key={id} variant="meta" colour="dangerText" numberOfLines={2}>
                {t`${title}: ${defect}`}
              </Text>
            ),
        )}
        {!chores.length && <Text variant="meta">{until ? t`Laid up until ${until}` : t`No chores due`}</Text>}
      </Column>
    </Row>
  );
}
