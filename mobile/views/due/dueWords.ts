import { plural, t } from "@lingui/core/macro";
import type { Job } from "@restoration/core/maintenance/job";
import type { Place } from "../../data/queries/places";

const MOST_CHORES_NAMED = 3;

export const placeName = ({ name }: Place): string => name || t`No place`;

export const assetCountWords = (count: number): string =>
  plural(count, { one: "# asset", other: "# assets" });

/** Short, since the row's button says that it is a renewal. */
export const deadlineTitle = ({ title, renewal }: Job): string =>
  title || (renewal === "insurance" ? t`Insurance` : t`Registration`);

export function choreListWords(chores: Job[]): string {
  const named = chores
    .slice(0, MOST_CHORES_NAMED)
    .map(({ title }) => title)
    .join(", ");
  const others = chores.length - MOST_CHORES_NAMED;
  return others > 0 ? t`${named} and ${others} more` : named;
}
