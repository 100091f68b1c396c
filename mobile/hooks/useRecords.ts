// Reads over the phone's database, kept current as records change.
import { useNavigation } from "@react-navigation/native";
import type { AssetFile } from "@restoration/core/assets/assetFile";
import type { ProjectFile } from "@restoration/core/projects/projectFile";
import { keepPreviousData, QueryClient, useQuery } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { readAssetFile } from "../data/queries/assets";
import { readProjectFile } from "../data/queries/projects";
import type { RecordStore } from "../data/store/recordStore";
import type { SqlDriver } from "../services/database/sqlDriver";
import { useWorkspace } from "./useWorkspace";

const LEAVE_DELAY_MS = 200;

export function queryClientFor(store: RecordStore): QueryClient {
  const client = new QueryClient({
    // Local reads must not pause when the phone is offline.
    defaultOptions: { queries: { networkMode: "always", staleTime: Infinity, retry: false, gcTime: 60_000 } },
  });
  store.onChange(({ assets, projects }) => {
    // A write has already worked out the files that it changed, so their screens need no second read.
    for (const [id, file] of [...assets, ...projects])
      if (client.getQueryData(["home", id]) !== undefined) client.setQueryData(["home", id], file);
    // Cancelled first, because a first read that is under way would otherwise be kept as current.
    void client.cancelQueries({ queryKey: ["list"] });
    void client.invalidateQueries({ queryKey: ["list"] });
  });
  return client;
}

/** A screen learns late that it has been left, so that drawing it once more does not hold up the next. */
function useIsInView(): boolean {
  const navigation = useNavigation();
  const [isInView, setInView] = useState(navigation.isFocused);
  useEffect(() => {
    let leaving: ReturnType<typeof setTimeout>;
    const follow = (): void => {
      clearTimeout(leaving);
      if (navigation.isFocused()) setInView(true);
      else leaving = setTimeout(() => setInView(false), LEAVE_DELAY_MS);
    };
    follow();
    const stops = [navigation.addListener("focus", follow), navigation.addListener("blur", follow)];
    return () => {
      clearTimeout(leaving);
      for (const stop of stops) stop();
    };
  }, [navigation]);
  return isInView;
}

/** Undefined until first read. A screen that is out of sight is read again only when it comes back. */
export function useRead<T>(key: unknown[], read: (sql: SqlDriver) => Promise<T>): T | undefined {
  const { store } = useWorkspace();
  return useQuery<unknown>({
    queryKey: ["list", ...key],
    queryFn: () => store.use(read),
    placeholderData: keepPreviousData,
    subscribed: useIsInView(),
    throwOnError: true,
  }).data as T | undefined;
}

/** Null once the asset or project is gone. */
function useFile<File>(id: string, read: (sql: SqlDriver, id: string) => Promise<File>): File | undefined {
  const { store } = useWorkspace();
  return useQuery({
    queryKey: ["home", id],
    queryFn: () => store.use((sql) => read(sql, id)),
    subscribed: useIsInView(),
    // Comparing thousands of records with their old copies would cost more than drawing the few in view.
    structuralSharing: false,
    throwOnError: true,
  }).data;
}

export const useAssetFile = (id: string): AssetFile | null | undefined => useFile(id, readAssetFile);
export const useProjectFile = (id: string): ProjectFile | null | undefined => useFile(id, readProjectFile);
