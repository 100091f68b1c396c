import { itemOf, type Item, type Kind } from "./kind";
import type { StoredRecord } from "./record";

type Compare<T> = (a: T, b: T) => number;

// Each insertion moves the items after it, so more than these are sorted in together.
const FEW = 20;

function placeOf<T>(item: T, sorted: T[], compare: Compare<T>): number {
  let [low, high] = [0, sorted.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (compare(sorted[middle] as T, item) <= 0) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** The items of a kind, sorted. Those of an `earlier` answer whose records are unchanged are not made or sorted again. */
export function itemsInOrder<K extends Kind>(
  kind: K,
  records: StoredRecord[],
  compare: Compare<Item<K>>,
  earlier: Item<K>[] = [],
): Item<K>[] {
  const unplaced = new Set(records.filter((record) => record.kind === kind.name));
  const sorted = earlier.filter(({ record }) => unplaced.delete(record));
  const added = [...unplaced].map((record) => itemOf(kind, record));
  if (added.length > FEW) return sorted.concat(added).sort(compare);
  for (const item of added) sorted.splice(placeOf(item, sorted, compare), 0, item);
  return sorted;
}
