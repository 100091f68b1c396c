import { t } from "@lingui/core/macro";
import { coverOf } from "@restoration/core/assets/assetDetails";
import { useMemo, type ReactElement } from "react";
import { EmptyState } from "../../components/EmptyState";
import { Screen } from "../../components/Screen";
import { withWholeCollection } from "../../components/withWholeCollection";
import { useUser } from "../../data/session";
import { useValuedAssets } from "../../hooks/queries/assets";
import { useEmbeddedCovers } from "../../hooks/queries/files";
import { useToday } from "../../hooks/useToday";
import type { FileRef } from "../../services/files/localFiles";
import { DocumentScreen } from "./DocumentScreen";
import { insuranceScheduleHtml } from "./insuranceSchedule";

function InsuranceSchedule(): ReactElement {
  const today = useToday();
  const { email } = useUser();
  const assets = useValuedAssets();
  const covers = assets?.flatMap((details): [string, FileRef][] => {
    const cover = coverOf(details);
    return cover ? [[details.asset.id, cover]] : [];
  });
  const photos = useEmbeddedCovers(covers, "thumbnail");
  const html = useMemo(
    () => assets && photos && insuranceScheduleHtml(assets, photos, email, today),
    [assets, photos, email, today],
  );
  if (assets?.length === 0) {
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
      html={html}
      lacksPhotos={!!photos && photos.size < (covers?.length ?? 0)}
    />
  );
}

export const InsuranceScheduleView = withWholeCollection(InsuranceSchedule);
