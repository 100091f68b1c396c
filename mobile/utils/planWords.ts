import { plural, t } from "@lingui/core/macro";
import { ASSET_LIMITS, type Plan } from "@restoration/core/plans/plan";

export const planName = (plan: Plan): string =>
  ({
    free: t`Free`,
    rat: t`Enthusiast: Rat`,
    double_rat: t`Enthusiast: Double Rat`,
    rat_fink: t`Enthusiast: Rat Fink`,
    professional: t`Professional`,
  })[plan];

export function allowanceWords(plan: Plan): string {
  const limit = ASSET_LIMITS[plan];
  return limit === null
    ? t`5 or more assets, no limit`
    : plural(limit, { one: "# asset", other: "# assets" });
}

export const usageWords = (count: number, limit: number | null): string =>
  limit === null ? plural(count, { one: "# asset", other: "# assets" }) : t`${count} of ${limit}`;
