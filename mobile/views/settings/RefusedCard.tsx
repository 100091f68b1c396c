// One asset's refused work, in enough detail to enter it again.
import { t } from "@lingui/core/macro";
import { useNavigation } from "@react-navigation/native";
import type { Op } from "@restoration/core/records/ops";
import { paperOfOne } from "@restoration/core/papers/paper";
import { attachmentsAddedBy, type Descriptions } from "@restoration/core/sync/refusedWork";
import { useMemo, useState, type ReactElement } from "react";
import { Column } from "../../components/Box";
import { Button } from "../../components/Button";
import { Hairline } from "../../components/Card";
import { ListRow } from "../../components/ListRow";
import { Text } from "../../components/Text";
import { SPACE } from "../../constants/theme";
import type { RefusedGroup } from "../../data/queries/refused";
import { useRefusedActions } from "../../hooks/queries/notSaved";
import { PaperRow } from "../papers/PaperRow";
import { KeptCard } from "./KeptCard";
import { addedWords, assetNames, fieldLines, opHeading, refusalWords, refusedWorkText } from "./refusalWords";

const SHOWN_AT_FIRST = 3;
const SHOWN_PER_TAP = 100;

function RefusedRecord({ op, descriptions }: { op: Op; descriptions: Descriptions }): ReactElement {
  const [file] = attachmentsAddedBy([op], descriptions);
  // A file's own row shows its name.
  const lines = fieldLines(op, descriptions, file ? ["name"] : []);
  return (
    <>
      <Column
        gap="hair"
        style={{
          marginHorizontal: SPACE.gutter,
          marginTop: SPACE.medium,
          marginBottom: file ? 0 : SPACE.medium,
        }}
      >
        <Text variant="strong">{opHeading(op, descriptions)}</Text>
        {lines.length > 0 && <Text selectable>{lines.join("\n")}</Text>}
      </Column>
      {file && <PaperRow paper={paperOfOne(file)} isLocked />}
      <Hairline />
    </>
  );
}

function RefusedRecords({ ops, descriptions }: RefusedGroup): ReactElement {
  const [limit, setLimit] = useState(SHOWN_AT_FIRST);
  const more = Math.min(SHOWN_PER_TAP, ops.length - limit);
  return (
    <Column style={{ marginHorizontal: -SPACE.gutter }}>
      <Hairline />
      {ops.slice(0, limit).map((op, place) => (
        <RefusedRecord key={place} op={op} descriptions={descriptions} />
      ))}
      {more > 0 && (
        <ListRow
          label={t`Show ${more} more`}
          colour="link"
          mark="chevron-down"
          onPress={() => setLimit(limit + more)}
        />
      )}
    </Column>
  );
}

export function RefusedCard({ group }: { group: RefusedGroup }): ReactElement {
  const navigation = useNavigation();
  const { retry, discard } = useRefusedActions(group);
  return (
    <KeptCard
      heading={{ title: assetNames(group), contents: addedWords(group) }}
      reason={refusalWords(group.refusal)}
      text={useMemo(() => refusedWorkText(group), [group])}
      body={<RefusedRecords {...group} />}
      onDiscard={discard}
    >
      {group.refusal.code === "asset_limit" && (
        <Button label={t`Plan`} onPress={() => navigation.navigate("Plan")} />
      )}
      {group.canRetry && <Button label={t`Retry`} tone="confirm" onPress={retry} />}
    </KeptCard>
  );
}
