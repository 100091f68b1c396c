import { plural, t } from "@lingui/core/macro";

import type { AssetDetails } from "@restoration/core/assets/assetDetails";
import { HISTORY_LAYOUT, historyChanges, readHistorySheet } from "@restoration/core/importing/historyImport";
import type { Reader } from "@restoration/core/importing/readRows";
import { entryKind, type EntryFields } from "@restoration/core/logbook/entry";
import { useCallback, useMemo, type ReactElement } from "react";
import { Banner } from "../../components/Banner";
import { withAssetDetails } from "../../components/withDetails";
import { withWholeCollection } from "../../components/withWholeCollection";
import { showToast } from "../../hooks/prompts";
import { useGoBack } from "../../hooks/useGoBack";
import { entryWords } from "../../utils/entryWords";
import { dotted, formatDay } from "../../utils/format";
import { usualMeterUnit } from "../../utils/meterWords";
import { ImportScreen } from "./ImportScreen";
import { problemLines } from "./importWords";
import { useSheet } from "./useSheet";

function ImportHistory({ details }: { details: AssetDetails }): ReactElement {
  const goBack = useGoBack();
  const [controls, read] = useSheet(
    HISTORY_LAYOUT,
    useCallback(
      (reader: Reader) => readHistorySheet(reader, details, usualMeterUnit(details.asset.type)),
      [details],
    ),
  );
  const groups = useMemo(() => {
    const { entries = [], problems = [], newMeters = [] } = read ?? {};
    const lines = entries.map(({ line, fields }) => {
      const { headline, subline } = entryWords({ ...entryKind.defaults, ...fields } as EntryFields, [
        ...details.meters,
        ...newMeters,
      ]);
      return {
        id: String(line),
        label: headline,
        detail: dotted(formatDay(fields.date ?? null), subline, fields.note),
      };
    });
    return [
      { title: t`Left out, until the sheet is corrected`, items: problemLines(problems) },
      { title: t`To be added`, items: lines },
    ];
  }, [details, read]);
  const count = read?.entries.length ?? 0;
  const { name } = details.asset;
  return (
    <ImportScreen
      title={t`Import history`}
      invitation={t`Choose a CSV, TSV or xlsx file with the work done on ${name}, one job in each row.`}
      keepLabel={t`Add to the note`}
      saveLabel={count ? plural(count, { one: "Import # entry", other: "Import # entries" }) : null}
      changesOf={(context) => (read ? historyChanges(context, details, read) : [])}
      onSaved={() => {
        showToast(plural(count, { one: "# entry imported.", other: "# entries imported." }));
        goBack();
      }}
      {...{ controls, groups }}
    >
      {!!read?.duplicates && (
        <Banner
          message={plural(read.duplicates, {
            one: "# row is in the logbook already.",
            other: "# rows are in the logbook already.",
          })}
        />
      )}
    </ImportScreen>
  );
}

export const ImportHistoryView = withWholeCollection(withAssetDetails(ImportHistory));
