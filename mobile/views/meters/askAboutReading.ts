import { t } from "@lingui/core/macro";
import type { Meter } from "@restoration/core/meters/meter";
import type { ReadingDoubt } from "@restoration/core/meters/readingDoubts";
import { askToChoose } from "../../hooks/prompts";
import { formatDay, formatMeter } from "../../utils/format";
import { formatReading, meterLabel } from "../../utils/meterWords";
import type { DoubtAnswer } from "./settleReading";

/** Undefined if the owner gives no answer. */
export function askAboutReading(
  { name }: Meter,
  { kind, earlier, later }: ReadingDoubt,
): Promise<DoubtAnswer | undefined> {
  const label = meterLabel({ name, unit: later.unit });
  const [first, firstDate] = [formatReading(earlier), formatDay(earlier.date)];
  const [second, secondDate] = [formatReading(later), formatDay(later.date)];
  const rise = formatMeter(later.total - earlier.total, later.unit);
  const option = (value: DoubtAnswer, words: string) => ({ value, label: words });
  const [slip, replaced] = [option("slip", t`It was a slip`), option("replaced", t`It was replaced`)];
  const options = {
    lower: [slip, option("wentRound", t`It went round`), replaced],
    lowerThatDay: [slip, option("right", t`It was read before the other`), replaced],
    steepRise: [slip, option("right", t`It is right`), replaced],
  };
  return askToChoose({
    title: kind === "steepRise" ? t`${label}: a rise of ${rise}?` : t`${label}: why is it lower?`,
    message: t`It read ${first} on ${firstDate}, and then ${second} on ${secondDate}. A slip that is saved already can be corrected in the logbook.`,
    options: options[kind],
  });
}
