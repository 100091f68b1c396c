// The questions that fields ask at saving.
import { t } from "@lingui/core/macro";
import { isBeforeBuilt, isFarOffExpiry, USUAL_EXPIRY_YEARS } from "@restoration/core/dates/doubtfulDay";
import { bothReadingsOf } from "@restoration/core/money/hundredths";
import { askToChoose } from "../../hooks/prompts";
import { useToday } from "../../hooks/useToday";
import { formatDay } from "../../utils/format";
import { amountText, dayInput, looseDayInput } from "../../utils/inputs";
import { DECIMAL_MARK, LOCALE } from "../../utils/locale";
import type { Doubt } from "./useDoubts";

const askToKeep = (text: string, label: string, message: string): ReturnType<Doubt> =>
  askToChoose({
    title: t`${label}: is this right?`,
    message,
    options: [{ label: t`Keep it`, value: text }],
    cancelLabel: t`Correct it`,
  });

export const doubtFarOffExpiry: Doubt = async (text, label) => {
  const today = useToday.getState();
  const expiry = dayInput.safeParse(text).data;
  if (!expiry || !isFarOffExpiry(expiry, today)) return text;
  const date = formatDay(expiry);
  const years = USUAL_EXPIRY_YEARS;
  const reason =
    expiry > today ? t`${date} is over ${years} years from now.` : t`${date} is over ${years} years ago.`;
  return askToKeep(text, label, reason);
};

export const doubtFutureDay: Doubt = async (text, label) => {
  const day = dayInput.safeParse(text).data;
  if (!day || day <= useToday.getState()) return text;
  const date = formatDay(day);
  return askToKeep(text, label, t`${date} is in the future.`);
};

export const doubtBeforeBuilt =
  (year: number | null): Doubt =>
  async (text, label) => {
    const day = looseDayInput.safeParse(text).data;
    if (!day || !isBeforeBuilt(day, year)) return text;
    const date = formatDay(day);
    const built = String(year);
    return askToKeep(text, label, t`${date} is before this asset was built, in ${built}.`);
  };

export const doubtThousands: Doubt = async (text, label) => {
  const readings = bothReadingsOf(text, DECIMAL_MARK);
  if (!readings) return text;
  const option = (hundredths: number, minimumFractionDigits: number): { label: string; value: string } => ({
    label: (hundredths / 100).toLocaleString(LOCALE, { minimumFractionDigits }),
    value: amountText(hundredths),
  });
  return askToChoose({
    title: t`${label}: which did you mean?`,
    message: t`“${text}” can be read in two ways.`,
    options: [option(readings.asThousands, 0), option(readings.asDecimals, 2)],
    cancelLabel: t`Correct it`,
  });
};
