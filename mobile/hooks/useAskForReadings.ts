// Asks for the readings that go with marking jobs done. The dialog is a screen, since it may raise questions of its own.
import { useNavigation } from "@react-navigation/native";
import { readingsToAsk, type ReadingToAsk } from "@restoration/core/maintenance/doneReadings";
import type { Job } from "@restoration/core/maintenance/job";
import type { Reading } from "@restoration/core/meters/reading";
import type { Op } from "@restoration/core/records/ops";
import { useCallback } from "react";
import { useReadAssetDetails } from "./queries/assets";
import { useNewId } from "./useCommit";
import { useToday } from "./useToday";

/** By the id of the job whose entry holds the reading. `alsoWrite` is what the owner said of a later one. */
export type ReadingsByJob = Map<string, { reading: Reading; alsoWrite: Op[] }>;

export interface ReadingsRequest {
  wanted: ReadingToAsk[];
  answer: (readings: ReadingsByJob | undefined) => void;
}

const requests = new Map<string, ReadingsRequest>();

/** Undefined after a reload. */
export const readingsRequestOf = (requestId: string): ReadingsRequest | undefined => requests.get(requestId);

/** Resolves to undefined if the owner closes the dialog, and to no readings if they skip it. */
export function useAskForReadings(): (jobs: Job[]) => Promise<ReadingsByJob | undefined> {
  const navigation = useNavigation();
  const readAssetDetails = useReadAssetDetails();
  const newId = useNewId();
  return useCallback(
    async (jobs) => {
      const assetIds = new Set(jobs.filter(({ schedule }) => schedule?.meter).map(({ assetId }) => assetId));
      const assets = await Promise.all([...assetIds].map(readAssetDetails));
      const wanted = assets.flatMap((details) =>
        details ? readingsToAsk(details, jobs, useToday.getState()) : [],
      );
      if (!wanted.length) return new Map();

      const requestId = newId();
      const answered = new Promise<ReadingsByJob | undefined>((answer) =>
        requests.set(requestId, { wanted, answer }),
      );
      navigation.navigate("DoneReadings", { requestId });
      return answered.finally(() => requests.delete(requestId));
    },
    [navigation, newId, readAssetDetails],
  );
}
