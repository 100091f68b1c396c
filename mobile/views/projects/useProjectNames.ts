// The names that a project's screens show. An owner has them from their own records, a contributor from the server.
import { t } from "@lingui/core/macro";
import type { ProjectDetails } from "@restoration/core/projects/projectDetails";
import { useMemo } from "react";
import { useUser } from "../../data/session";
import { useAccountRecords } from "../../hooks/useAccountRecords";
import { formatMoney } from "../../utils/format";

export interface ProjectNames {
  /** E-mail addresses by user id, the user's own first. */
  people: Record<string, string>;
  personOf(userId: string): string;
  vendorOf(vendorId: string): string;
  moneyOf(hundredths: number): string;
}

export function useProjectNames({ project: { currency }, members, outside }: ProjectDetails): ProjectNames {
  const user = useUser();
  const { vendors } = useAccountRecords();
  return useMemo(() => {
    const joined = Object.fromEntries(
      members.flatMap(({ userId, email }) => (userId ? [[userId, email]] : [])),
    );
    const people: Record<string, string> = { [user.id]: user.email, ...(outside?.people ?? joined) };
    const vendorNames = outside?.vendorNames ?? Object.fromEntries(vendors.map(({ id, name }) => [id, name]));
    return {
      people,
      personOf: (userId) => people[userId] ?? t`Former contributor`,
      vendorOf: (vendorId) => vendorNames[vendorId] ?? t`Deleted vendor`,
      moneyOf: (hundredths) => formatMoney({ hundredths, currency }),
    };
  }, [currency, members, outside, user, vendors]);
}
