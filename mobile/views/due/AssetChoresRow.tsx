// An asset with the chores that it has due. It opens to mark them done one by one.
import { t } from "@lingui/core/macro";
import { useNavigation } from "@react-navigation/native";
import type { Day } from "@restoration/core/dates/day";
import { awaitsReading } from "@restoration/core/maintenance/job";
import { coveredByAllDone } from "@restoration/core/maintenance/rounds";
import { isSameValue } from "@restoration/core/records/ops";
import { memo, type ReactElement } from "react";
import { Button } from "../../components/Button";
import { Icon } from "../../components/Icon";
import { Pill, PillRow } from "../../components/Pills";
import { SPACE } from "../../constants/theme";
import type { AssetChores } from "../../data/queries/dueChores";
import { useMarkDone } from "../../hooks/useMarkDone";
import { repeatWords } from "../../utils/jobWords";
import { JobRow } from "../maintenance/JobRow";
import { AddReadingButton } from "../meters/AddReadingButton";
import { AssetSummary } from "./AssetSummary";
import { ExpandableRow } from "./ExpandableRow";

interface Props {
  asset: AssetChores;
  today: Day;
  isOpen: boolean;
  onToggle: (id: string) => void;
}

function Chores({ asset: { id: assetId, chores }, today }: Pick<Props, "asset" | "today">): ReactElement {
  const navigation = useNavigation();
  return (
    <>
      {chores.map((job) => (
        <JobRow key={job.id} job={job} today={today} detail={repeatWords(job, today)} />
      ))}
      <PillRow style={{ paddingHorizontal: SPACE.gutter, paddingBottom: SPACE.small }}>
        <Pill
          label={t`Note a problem`}
          icon="warning"
          onPress={() => navigation.navigate("Defect", { assetId })}
        />
        <Pill
          label={t`All its jobs`}
          icon="build"
          onPress={() => navigation.navigate("Asset", { assetId, screen: "Maintenance" })}
        />
      </PillRow>
    </>
  );
}

function RowButton({ asset, isOpen }: Pick<Props, "asset" | "isOpen">): ReactElement {
  const markDone = useMarkDone();
  const toDo = coveredByAllDone(asset.chores);
  if (toDo.length)
    return (
      <Button label={t`All done`} tone="confirm" style={{ maxWidth: "35%" }} onPress={() => markDone(toDo)} />
    );
  if (asset.chores.some(awaitsReading)) return <AddReadingButton assetId={asset.id} />;
  return <Icon name={isOpen ? "chevron-up" : "chevron-down"} colour="meta" />;
}

export const AssetChoresRow = memo(function AssetChoresRow({
  asset,
  today,
  isOpen,
  onToggle,
}: Props): ReactElement {
  return (
    <ExpandableRow
      label={asset.card.name}
      summary={<AssetSummary asset={asset} today={today} />}
      button={<RowButton asset={asset} isOpen={isOpen} />}
      isOpen={isOpen}
      onToggle={() => onToggle(asset.id)}
    >
      <Chores asset={asset} today={today} />
    </ExpandableRow>
  );
}, isSameValue);
