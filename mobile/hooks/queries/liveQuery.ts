// Reads of the phone's database that stay current. Each says what it depends on, and only that makes it read again.
import type { Kind } from "@restoration/core/records/kind";
import { keepPreviousData, QueryClient, useQuery, type Query } from "@tanstack/react-query";
import { useState } from "react";
import type { LocalDatabase } from "../../data/database/localDatabase";
import { keepLastShown, takeLastShown } from "../../data/lastShown";
import { useIsOpening } from "../../data/session";
import type { SqlDriver } from "../../services/database/sqlDriver";
import { useIsInView } from "../useIsInView";
import { useWorkspace } from "../useWorkspace";

type Dependency = Pick<Kind, "name">;

/** For a read of the outbox, which any write may change. */
export const ANY_WRITE: Dependency = { name: "*" };

interface LiveQuery<T> {
  key: unknown[];
  /** The kinds of record whose change can alter the result. */
  dependsOn: readonly Dependency[];
  read: (sql: SqlDriver) => Promise<T>;
  /** For the first screen. The result is kept under this name, and stands in at the next start until it is read again. */
  keptAs?: string;
}

const detailsKeyOf = (id: string): string[] => ["details", id];

export function queryClientFor(db: LocalDatabase): QueryClient {
  const client = new QueryClient({
    // Local reads must not pause when the phone is offline.
    defaultOptions: { queries: { networkMode: "always", staleTime: Infinity, retry: false, gcTime: 60_000 } },
  });
  db.onChange(({ kinds, assets, projects }) => {
    // A write has already worked out the assets and projects that it changed, so their screens need no second read.
    for (const [id, details] of [...assets, ...projects])
      if (client.getQueryData(detailsKeyOf(id)) !== undefined) client.setQueryData(detailsKeyOf(id), details);

    const predicate = ({ meta }: Query): boolean =>
      !!(meta?.dependsOn as Dependency[] | undefined)?.some(
        (kind) => kind === ANY_WRITE || kinds.has(kind.name),
      );
    // Cancelled first, because a first read that is under way would otherwise be kept as current.
    void client.cancelQueries({ predicate });
    void client.invalidateQueries({ predicate });
  });
  return client;
}

/** Undefined until first read. A screen that is out of sight is read again only when it comes back. */
export function useLiveQuery<T>({ key, dependsOn, read, keptAs }: LiveQuery<T>): T | undefined {
  const { db } = useWorkspace();
  const [lastShown] = useState(() =>
    keptAs && useIsOpening.getState() ? takeLastShown<T>(db, keptAs) : undefined,
  );
  const readAndKeep = async (sql: SqlDriver): Promise<T> => {
    const result = await read(sql);
    if (keptAs) keepLastShown(db, keptAs, result);
    return result;
  };
  const { data = lastShown } = useQuery<unknown>({
    queryKey: key,
    queryFn: () => db.use(readAndKeep),
    meta: { dependsOn },
    placeholderData: keepPreviousData,
    subscribed: useIsInView(),
    throwOnError: true,
  });
  return data as T | undefined;
}

/** Depends on the records of one asset or project. Null once that is gone. */
export function useDetailsQuery<T>(id: string, read: (id: string) => Promise<T>): T | undefined {
  return useQuery({
    queryKey: detailsKeyOf(id),
    queryFn: () => read(id),
    subscribed: useIsInView(),
    // Comparing thousands of records with their old copies would cost more than drawing the few in view.
    structuralSharing: false,
    throwOnError: true,
  }).data;
}
