import { t } from "@lingui/core/macro";
import { coverOf } from "@restoration/core/assets/assetFile";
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
  const files = useValuedAssets();
  const covers = files?.flatMap((file): [string, FileRef][] => {
    const cover = coverOf(file);
    return cover ? [[file.asset.id, cover]] : [];
  });
  const photos = useEmbeddedCovers(covers, "thumbnail");
  const html = useMemo(
    () => files && photos && insuranceScheduleHtml(files, photos, email, today),
    [files, photos, email, today],
  );
  if (files?.length === 0) {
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
