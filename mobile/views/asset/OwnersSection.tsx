import { t } from "@lingui/core/macro";
import { useNavigation } from "@react-navigation/native";
import type { AssetDetails } from "@restoration/core/assets/assetDetails";
import { ownersOf } from "@restoration/core/logbook/owners";
import type { ReactElement } from "react";
import { Rows, Section } from "../../components/Card";
import { ListRow } from "../../components/ListRow";
import { ownerWords } from "../../utils/entryWords";
import { InviteRow } from "./InfoRows";

/** The chain of owners, first to last. Each is a history entry. */
export function OwnersSection({ details: { asset, entries } }: { details: AssetDetails }): ReactElement {
  const navigation = useNavigation();
  const assetId = asset.id;
  return (
    <Section title={t`Owners`}>
      <Rows>
        {ownersOf(entries).map((ownership) => {
          const { owner, span } = ownerWords(ownership);
          const entryId = ownership.entry.id;
          const open = (): void => navigation.navigate("EntryEdit", { assetId, entryId });
          return <ListRow key={entryId} label={owner} detail={span} icon="person" onPress={open} />;
        })}
        <InviteRow
          label={t`Add an owner`}
          onPress={() => navigation.navigate("EntryEdit", { assetId, type: "history" })}
        />
      </Rows>
    </Section>
  );
}
