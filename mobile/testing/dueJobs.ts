import { readDueList, readLikeDeadlines } from "../data/queries/due";
import { NO_FILTER } from "../data/queries/dueFilter";

/** The jobs in each part of Due, with every row opened. */
export async function jobsInDue(sql, today, filter = NO_FILTER) {
  const { deadlines, assets, later } = await readDueList(sql, filter, today, 10_000);
  const jobsIn = (row) => (row.count > 1 ? readLikeDeadlines(sql, row, filter, today) : [row.job]);
  const opened = async (rows) => (await Promise.all(rows.map(jobsIn))).flat();
  return [await opened(deadlines), assets.flatMap(({ chores }) => chores), await opened(later)];
}
