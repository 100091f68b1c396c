import { assetKind } from "@restoration/core/assets/asset";
import type { AssetDetails } from "@restoration/core/assets/assetDetails";
import { certificateKind } from "@restoration/core/assets/certificate";
import { factKind } from "@restoration/core/assets/fact";
import { entryKind } from "@restoration/core/logbook/entry";
import { activityKind } from "@restoration/core/maintenance/activity";
import { meterKind } from "@restoration/core/meters/meter";
import { useId } from "react";
import { readWholeCollection } from "../../data/queries/importing";
import { useWorkspace } from "../useWorkspace";
import { useLiveQuery } from "./liveQuery";

/** It never starts from an outdated copy, against which rows would look new. */
export const useWholeCollection = (): AssetDetails[] | undefined =>
  useLiveQuery({
    key: ["wholeCollection", useId()],
    dependsOn: [assetKind, factKind, certificateKind, entryKind, activityKind, meterKind],
    read: readWholeCollection,
  });

export function useReadWholeCollection(): () => Promise<AssetDetails[]> {
  const { db } = useWorkspace();
  return () => db.use(readWholeCollection);
}
