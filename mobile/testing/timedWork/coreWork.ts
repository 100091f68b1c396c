// Core's heaviest work, with no database.
import { assetDetailsOf } from "@restoration/core/assets/assetDetails";
import { localDay } from "@restoration/core/dates/day";
import { readAssetSheet } from "@restoration/core/importing/assetImport";
import { ASSET_LAYOUT } from "@restoration/core/importing/assetLayout";
import { matchColumns } from "@restoration/core/importing/columns";
import { Questions } from "@restoration/core/importing/questions";
import { readSheetFile } from "@restoration/core/importing/sheetFile";
import { openJobsOf } from "@restoration/core/maintenance/job";
import { groupBy } from "@restoration/core/records/groupBy";
import { EMPTY_HISTORY } from "@restoration/core/reminders/history";
import { planReminders } from "@restoration/core/reminders/plan";
import { isSearchedKind, searchedFieldsOf, searchSourceOf } from "@restoration/core/search/searchFields";
import { searchTextOf } from "@restoration/core/search/searchText";
import { timesOf } from "./stopwatch";

const DAY_MS = 86_400_000;

const recordsIn = (pages) => pages.flatMap((page) => JSON.parse(page).scopes[0].records);
const assetsIn = (pages) =>
  [...groupBy(recordsIn(pages), ({ assetId }) => assetId).values()].map((records) => assetDetailsOf(records));

/** Each answers with its times. */
export const CORE_WORK = {
  searchText({ pages }) {
    const records = recordsIn(pages).filter(({ kind }) => isSearchedKind(kind));
    return timesOf(() => records.map((record) => searchTextOf(searchSourceOf(searchedFieldsOf(record)))), 1);
  },
  jobs({ pages }) {
    const assets = assetsIn(pages);
    return timesOf(() => assets.map(openJobsOf), 1);
  },
  plan({ pages, now }) {
    const jobs = assetsIn(pages).flatMap(openJobsOf);
    let history = EMPTY_HISTORY;
    return timesOf((day) => ({ history } = planReminders(jobs, history, 9, now + day * DAY_MS)));
  },
  preview({ sheet, now }) {
    const bytes = Uint8Array.from(sheet);
    return timesOf(async () => {
      const [table] = await readSheetFile(bytes, ASSET_LAYOUT);
      const { assets } = readAssetSheet({
        table,
        layout: ASSET_LAYOUT,
        targets: matchColumns(table, ASSET_LAYOUT, localDay(now)),
        questions: new Questions({}),
        today: localDay(now),
        currency: "EUR",
        dateOrder: "dayFirst",
        meterUnitOf: () => "km",
        edits: {},
      });
      if (assets.length !== table.rows.length) throw new Error("Some of the sheet's rows were not read.");
    }, 1);
  },
};
