// What a logbook shows: its filter, its search, the runs that are open, and where it has been sent.
import type { AssetDetails } from "@restoration/core/assets/assetDetails";
import { choreTickTest } from "@restoration/core/logbook/chores";
import type { Entry, EntryType } from "@restoration/core/logbook/entry";
import { feedOf, type FeedLine } from "@restoration/core/logbook/feed";
import { timelineOf } from "@restoration/core/logbook/timeline";
import { isSameValue } from "@restoration/core/records/ops";
import type { StoredRecord } from "@restoration/core/records/record";
import { searchedFieldsOf, searchSourceOf } from "@restoration/core/search/searchFields";
import type { SearchSource } from "@restoration/core/search/searchText";
import { useEffect, useMemo, useState } from "react";
import { useMatching } from "../../hooks/useMatching";
import { entryWords } from "../../utils/entryWords";
import { savedEntry } from "./savedEntry";

const FILTER_OF: Record<EntryType, string> = {
  service: "service",
  renewal: "service",
  reading: "service",
  valuation: "value",
  condition: "value",
  award: "awards",
  history: "history",
  note: "notes",
};

/** A headline such as "Insurance renewed" is the app's wording, and is in none of the entry's fields. */
function searchSourceOfEntry(entry: Entry): SearchSource {
  const source = searchSourceOf(searchedFieldsOf(entry.record));
  if (["renewal", "condition", "history"].includes(entry.type)) source.prose.push(entryWords(entry).headline);
  return source;
}

export interface Narrowing {
  filter: string;
  search: string;
}

export interface LogbookFeed extends Narrowing {
  lines: FeedLine[];
  /** How many entries the search finds that the filter leaves out. */
  hidden: number;
  /** The line that it was last sent to, and how many times it has been sent anywhere. */
  target: { id: string | null; jumps: number };
  narrow: (patch: Partial<Narrowing>) => void;
  jumpTo: (lineId: string) => void;
  toggleRun: (ticks: Entry[], isOpen: boolean) => void;
}

export function useLogbookFeed(details: AssetDetails, opened: Narrowing): LogbookFeed {
  const [{ filter, search }, setNarrowing] = useState(opened);
  const [openIds, setOpenIds] = useState<string[]>([]);
  const [target, setTarget] = useState<LogbookFeed["target"]>({ id: null, jumps: 0 });
  const jumpTo = (id: string | null): void => setTarget({ id, jumps: target.jumps + 1 });
  const [saved, setSaved] = useState<StoredRecord>();
  useEffect(() => savedEntry.subscribe(setSaved), []);

  const entries = useMemo(() => timelineOf(details), [details]);
  const matching = useMatching(entries, searchSourceOfEntry, search);
  const shown = useMemo(
    () => matching.filter(({ type }) => filter === "all" || FILTER_OF[type] === filter),
    [matching, filter],
  );
  const lines = useMemo(
    () => feedOf(shown, search ? () => false : choreTickTest(details), openIds),
    [shown, search, details, openIds],
  );

  // Under its form, the logbook hears of the change a moment later.
  if (
    saved &&
    entries.some(({ id, record }) => id === saved.id && isSameValue(record.fields, saved.fields))
  ) {
    if (!shown.some(({ id }) => id === saved.id)) setNarrowing({ filter: "all", search: "" });
    setOpenIds([...openIds, saved.id]);
    jumpTo(saved.id);
    setSaved(undefined);
  }

  return {
    filter,
    search,
    lines,
    hidden: search ? matching.length - shown.length : 0,
    target,
    narrow(patch) {
      setNarrowing({ filter, search, ...patch });
      jumpTo(null);
    },
    jumpTo,
    toggleRun(ticks, isOpen) {
      const ids = ticks.map(({ id }) => id);
      setOpenIds(isOpen ? openIds.filter((id) => !ids.includes(id)) : [...openIds, ...ids.slice(0, 1)]);
    },
  };
}
