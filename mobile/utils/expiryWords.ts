// What each sort of expiry, and each of its fields, is called.
import type { Expiry } from "@restoration/core/maintenance/expiry";
import { fieldLabels } from "./fieldWords";
import { jobTitle } from "./jobWords";

export const expiryTitle = ({ name, renewal }: Expiry): string => jobTitle({ title: name, renewal });

export function expiryLabels({ renewal }: Expiry): { date: string; number: string; issuer?: string } {
  const labels = fieldLabels();
  return {
    insurance: { date: labels.insuranceExpiry, number: labels.policyNo, issuer: labels.insurer },
    registration: { date: labels.registrationExpiry, number: labels.registrationNo },
    certificate: { date: labels.expiry, number: labels.number, issuer: labels.issuer },
  }[renewal];
}
