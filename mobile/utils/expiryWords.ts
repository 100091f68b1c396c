// What each sort of expiry, and each of its fields, is called.
import { t } from "@lingui/core/macro";
import type { Expiry } from "@restoration/core/maintenance/expiry";
import { fieldLabels } from "./fieldWords";
import { jobTitle } from "./jobWords";

export const expiryTitle = ({ name, renewal }: Expiry): string => jobTitle({ title: name, renewal });

interface ExpiryLabels {
  date: string;
  number: string;
  issuer?: string;
  /** What a renewal may change besides the date. */
  changes: string;
}

export function expiryLabels({ renewal }: Expiry): ExpiryLabels {
  const labels = fieldLabels();
  return {
    insurance: {
      date: labels.insuranceExpiry,
      number: labels.policyNo,
      issuer: labels.insurer,
      changes: t`Change insurer, number or values`,
    },
    registration: {
      date: labels.registrationExpiry,
      number: labels.registrationNo,
      changes: t`Change number`,
    },
    certificate: {
      date: labels.expiry,
      number: labels.number,
      issuer: labels.issuer,
      changes: t`Change issuer or number`,
    },
  }[renewal];
}
