// Insurance, registration and certificates are stored differently. Everything else reads and edits them as an Expiry.
import { assetKind, type Asset } from "../assets/asset";
import type { AssetDetails } from "../assets/assetDetails";
import { certificateKind, USUAL_TERM_MONTHS, type Certificate } from "../assets/certificate";
import type { AttachmentFields } from "../attachments/attachment";
import type { Day } from "../dates/day";
import type { Renewal } from "../logbook/entry";
import type { Paper } from "../papers/paper";
import { edit, type Op } from "../records/ops";

/** How a job, a logbook entry or a screen names one of an asset's expiries. */
export interface ExpiryRef {
  renewal?: Renewal | null;
  certificateId?: string | null;
}

export interface ExpiryFields {
  number: string;
  /** A registration has none. */
  issuer?: string;
  date: Day | null;
  lead: number;
  /** The date that the owner chose not to renew. A new date brings the reminder back. */
  notRenewed: Day | null;
}

export interface Expiry extends ExpiryFields {
  asset: Asset;
  renewal: Renewal;
  certificateId?: string;
  /** Empty for insurance and registration, which the app names. */
  name: string;
  termMonths: number;
  /** The fields that make an attachment one of its papers. */
  paperFields: Pick<AttachmentFields, "place" | "holderId">;
  edit(patch: Partial<ExpiryFields>): Op[];
}

export const insuranceOf = (asset: Asset): Expiry => ({
  asset,
  renewal: "insurance",
  name: "",
  number: asset.policyNo,
  issuer: asset.insurer,
  date: asset.insuranceExpiry,
  lead: asset.insuranceLead,
  notRenewed: asset.insuranceNotRenewed,
  termMonths: USUAL_TERM_MONTHS,
  paperFields: { place: "policy", holderId: null },
  edit: ({ number, issuer, date, lead, notRenewed }) =>
    edit(assetKind, asset, {
      policyNo: number,
      insurer: issuer,
      insuranceExpiry: date,
      insuranceLead: lead,
      insuranceNotRenewed: notRenewed,
    }),
});

export const registrationOf = (asset: Asset): Expiry => ({
  asset,
  renewal: "registration",
  name: "",
  number: asset.registrationNo,
  date: asset.registrationExpiry,
  lead: asset.registrationLead,
  notRenewed: asset.registrationNotRenewed,
  termMonths: USUAL_TERM_MONTHS,
  paperFields: { place: "registration", holderId: null },
  edit: ({ number, date, lead, notRenewed }) =>
    edit(assetKind, asset, {
      registrationNo: number,
      registrationExpiry: date,
      registrationLead: lead,
      registrationNotRenewed: notRenewed,
    }),
});

/** A short term has a week's notice for each month, and always less than its length, or it would always be due. */
const certificateLead = ({ notifyDaysBefore, termMonths }: Certificate): number =>
  Math.min(notifyDaysBefore ?? Math.min(30, termMonths * 7), termMonths * 28 - 1);

export function certificateExpiryOf(asset: Asset, certificate: Certificate): Expiry {
  const { id, name, number, issuer, termMonths, notRenewed } = certificate;
  const currentLead = certificateLead(certificate);
  return {
    asset,
    renewal: "certificate",
    certificateId: id,
    name,
    number,
    issuer,
    date: certificate.expiry,
    lead: currentLead,
    notRenewed,
    termMonths,
    paperFields: { place: "certificate", holderId: id },
    edit: ({ date, lead, ...others }) =>
      edit(certificateKind, certificate, {
        ...others,
        expiry: date,
        notifyDaysBefore: lead === currentLead ? undefined : lead,
      }),
  };
}

export const expiriesOf = ({ asset, certificates }: AssetDetails): Expiry[] => [
  insuranceOf(asset),
  registrationOf(asset),
  ...certificates.map((certificate) => certificateExpiryOf(asset, certificate)),
];

export const isSameExpiry = (a: ExpiryRef, b: ExpiryRef): boolean =>
  !!a.renewal && a.renewal === b.renewal && (a.certificateId ?? null) === (b.certificateId ?? null);

/** Undefined for what is no expiry, and for a certificate that is deleted. */
export const findExpiry = (details: AssetDetails, ref: ExpiryRef): Expiry | undefined =>
  expiriesOf(details).find((expiry) => isSameExpiry(expiry, ref));

export const papersFor = ({ paperFields }: Expiry, papers: Paper[]): Paper[] =>
  papers.filter(
    ({ pages: [page] }) => page.place === paperFields.place && page.holderId === paperFields.holderId,
  );

export const isNotRenewing = ({ date, notRenewed }: Expiry): boolean => !!date && notRenewed === date;

export const setNotRenewing = (expiry: Expiry, notRenewing: boolean): Op[] =>
  expiry.edit({ notRenewed: notRenewing ? expiry.date : null });
