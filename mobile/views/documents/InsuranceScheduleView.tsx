import { t } from "@lingui/core/macro";
import { useNavigation } from "@react-navigation/native";
import { coverOf, type AssetDetails } from "@restoration/core/assets/assetDetails";
import { evidencePhotosOf } from "@restoration/core/handover/schedule";
import { policiesIn, policyKeyOf } from "@restoration/core/maintenance/policy";
import { useMemo, useState, type ReactElement } from "react";
import { Column } from "../../components/Box";
import { Rows } from "../../components/Card";
import { EmptyState } from "../../components/EmptyState";
import { ListRow } from "../../components/ListRow";
import { CheckPill, PillRow, Pills } from "../../components/Pills";
import { Screen } from "../../components/Screen";
import { withWholeCollection } from "../../components/withWholeCollection";
import { SPACE } from "../../constants/theme";
import { useUser } from "../../data/session";
import { useValuedAssets } from "../../hooks/queries/assets";
import { useAccountRecords } from "../../hooks/useAccountRecords";
import { useToday } from "../../hooks/useToday";
import { dotted } from "../../utils/format";
import { DocumentScreen, type PrintedDocument } from "./DocumentScreen";
import { insuranceScheduleHtml, type ScheduleOptions } from "./insuranceSchedule";
import { PLATE_EDGE } from "./page";

function scheduleOf(assets: AssetDetails[], options: ScheduleOptions): PrintedDocument {
  const evidence = options.showsPhotoPages ? assets.flatMap(evidencePhotosOf) : [];
  return {
    photos: [...new Set([...assets.flatMap((details) => coverOf(details) ?? []), ...evidence])],
    enlarged: [[evidence, PLATE_EDGE]],
    htmlWith: (photos) => insuranceScheduleHtml(assets, photos, options),
  };
}

function InsuranceSchedule(): ReactElement {
  const navigation = useNavigation();
  const today = useToday();
  const { email } = useUser();
  const { ownerName: name, ownerAddress: address } = useAccountRecords().preferences;
  const all = useValuedAssets();
  const [policyKey, setPolicyKey] = useState<string>();
  const [showsPlaces, setShowsPlaces] = useState(false);
  const [showsPhotoPages, setShowsPhotoPages] = useState(false);
  const policies = policiesIn(all?.map(({ asset }) => asset) ?? []).map(({ key, insurer, policyNo }) => ({
    value: key,
    label: dotted(insurer, policyNo),
  }));
  const policy = policies.find(({ value }) => value === policyKey)?.label;

  const document = useMemo(() => {
    const assets = all?.filter(({ asset }) => !policy || policyKeyOf(asset) === policyKey);
    const owner = { name, address, email };
    return assets && scheduleOf(assets, { today, owner, policy, showsPlaces, showsPhotoPages });
  }, [all, policy, policyKey, name, address, email, today, showsPlaces, showsPhotoPages]);

  if (all?.length === 0) {
    return (
      <Screen title={t`Insurance schedule`}>
        <EmptyState
          message={t`Once you have assets, this lists them with their values and policies, for your insurer.`}
        />
      </Screen>
    );
  }
  return (
    <DocumentScreen
      title={t`Insurance schedule`}
      fileName={t`Insurance schedule ${today}`}
      document={document}
    >
      {policies.length > 0 && (
        <Pills
          scrolls
          label={t`Policy`}
          choices={[{ value: undefined, label: t`All assets` }, ...policies]}
          value={policy && policyKey}
          onChange={setPolicyKey}
        />
      )}
      <Column style={{ paddingHorizontal: SPACE.gutter, paddingTop: SPACE.tiny }}>
        <Rows>
          <ListRow
            label={name || t`Add your name and address`}
            colour={name ? "text" : "link"}
            icon="person"
            onPress={() => navigation.navigate("OwnerEdit")}
          />
        </Rows>
        <PillRow role="group" aria-label={t`Also show`}>
          <CheckPill label={t`Where each is kept`} isChecked={showsPlaces} onChange={setShowsPlaces} />
          <CheckPill
            label={t`Six photos of each`}
            isChecked={showsPhotoPages}
            onChange={setShowsPhotoPages}
          />
        </PillRow>
      </Column>
    </DocumentScreen>
  );
}

export const InsuranceScheduleView = withWholeCollection(InsuranceSchedule);
