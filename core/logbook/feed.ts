// A long logbook as it is read: under the headings of its years, with each run of bare chores on one line.
import { yearOf } from "../dates/day";
import { groupBy } from "../records/groupBy";
import { FEWEST_TO_FOLD } from "./chores";
import type { Entry } from "./entry";

export type FeedLine =
  | { type: "year"; id: string; year: number | null }
  | { type: "entry"; id: string; entry: Entry }
  | { type: "chores"; id: string; ticks: Entry[]; isOpen: boolean };

function runsOf(entries: Entry[], isChoreTick: (entry: Entry) => boolean): Entry[][] {
  const runs: Entry[][] = [];
  let followsChore = false;
  for (const entry of entries) {
    const isChore = isChoreTick(entry);
    if (isChore && followsChore) runs.at(-1)?.push(entry);
    else runs.push([entry]);
    followsChore = isChore;
  }
  return runs;
}

const entryLine = (entry: Entry): FeedLine => ({ type: "entry", id: entry.id, entry });

/** `entries` are oldest first. A run is open if any of its ticks is among `openIds`. */
export function feedOf(
  entries: Entry[],
  isChoreTick: (entry: Entry) => boolean,
  openIds: string[],
): FeedLine[] {
  const runLines = (run: Entry[]): FeedLine[] => {
    if (run.length < FEWEST_TO_FOLD) return run.map(entryLine);
    const isOpen = run.some(({ id }) => openIds.includes(id));
    return [
      { type: "chores", id: `chores ${run[0]?.id}`, ticks: run, isOpen },
      ...(isOpen ? run.map(entryLine) : []),
    ];
  };
  return [...groupBy(entries, ({ date }) => (date ? yearOf(date) : null))].flatMap(([year, ofYear]) => [
    { type: "year", id: `year ${year}`, year } as const,
    ...runsOf(ofYear, isChoreTick).flatMap(runLines),
  ]);
}
