// The time of day at which an account gets its mail.
import { addDays, type Day } from "@restoration/core/dates/day";

const HOUR_MS = 3_600_000;
const DAY_MS = 24 * HOUR_MS;
// At this hour in UTC the date is the same from Hawaii to New Zealand, so "today" is true wherever the owner is.
const HOUR_WITHOUT_ZONE = 10;

export interface MailTime {
  hour: number;
  /** Writes an instant as the account's clocks show it: 2027-03-20 09:00. */
  clock: Intl.DateTimeFormat;
}

export const mailTimeOf = (zone: string | null, reminderHour: number): MailTime => ({
  hour: zone ? reminderHour : HOUR_WITHOUT_ZONE,
  clock: new Intl.DateTimeFormat("sv-SE", {
    timeZone: zone ?? "UTC",
    dateStyle: "short",
    timeStyle: "short",
  }),
});

export const dayAt = (instant: number, { clock }: MailTime): Day => clock.format(instant).slice(0, 10);

/** As on a phone, a skipped hour resolves to the next one, and a repeated hour to its first turn. */
export function mailInstantOn(day: Day, { clock, hour }: MailTime): number {
  const wanted = Date.parse(day) + hour * HOUR_MS;
  const shownAt = (instant: number): number => Date.parse(`${clock.format(instant)}Z`);
  const withOffsetAt = (instant: number): number => wanted - (shownAt(instant) - instant);
  const byOldOffset = withOffsetAt(wanted - DAY_MS);
  const byNewOffset = withOffsetAt(wanted + DAY_MS);
  return [byOldOffset, byNewOffset].find((instant) => shownAt(instant) === wanted) ?? byOldOffset;
}

/** The first day whose mail time is still to come at `instant`. */
export function firstMailDayFrom(instant: number, time: MailTime): Day {
  const day = dayAt(instant, time);
  return mailInstantOn(day, time) >= instant ? day : addDays(day, 1);
}
