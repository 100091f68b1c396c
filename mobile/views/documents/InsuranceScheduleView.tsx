import { t } from "@lingui/core/macro";
import { coverOf } from "@restoration/core/assets/assetFile";
import { useMemo, type ReactElement } from "react";
import { EmptyState } from "../../components/EmptyState";
import { Screen } from "../../components/Screen";
import { withWholeCollection } from "../../components/withWholeCollection";
import { readValuedAssets } from "../../data/queries/assets";
import { useUser } from "../../data/session";
import type { FileRef } from "../../data/store/summaries";
import { useRead } from "../../hooks/useRecords";
import { useToday } from "../../hooks/useToday";
import { DocumentScreen, useEmbeddedCovers } from "./DocumentScreen";
import { insuranceScheduleHtml } from "./insuranceSchedule";

function InsuranceSchedule(): ReactElement {
  const today = useToday();
  const { email } = useUser();
  const files = useRead(["valuedAssets"], readValuedAssets);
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
