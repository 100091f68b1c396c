import { plural, t } from "@lingui/core/macro";
import { isPhoto, type Attachment, type PaperType } from "@restoration/core/attachments/attachment";
import type { Paper } from "@restoration/core/papers/paper";
import { nameWithoutEnding } from "@restoration/core/text/fileName";
import { dotted, formatDay } from "../../utils/format";

export const titlePaperLabel = (): string =>
  t({ message: "Title", context: "The paper that proves ownership" });

export const registrationPaperLabel = (): string =>
  t({ message: "Registration", context: "A kind of paper" });

export const placeLabel = ({ place }: Pick<Attachment, "place">): string =>
  ({
    album: t`Photo`,
    title: titlePaperLabel(),
    registration: registrationPaperLabel(),
    policy: t`Policy`,
    certificate: t`Certificate`,
    entry: t`Paper`,
    invoice: t`Invoice`,
    unfiled: t`Paper`,
    filed: t`Paper`,
  })[place];

export const paperTypeLabel = (type: PaperType): string =>
  ({
    invoice: t`Invoice`,
    certificate: t`Certificate`,
    letter: t`Letter`,
    report: t`Report`,
    article: t`Article`,
    manual: t`Manual`,
    title: titlePaperLabel(),
    registration: registrationPaperLabel(),
    policy: t`Policy`,
    other: t`Other`,
  })[type];

/** A PDF's own name usually says what it is. A photo's is only the camera's number. */
export function paperTitle({ title, type, pages: [first] }: Paper): string {
  const [name, kind] = [nameWithoutEnding(first.name), type && paperTypeLabel(type)];
  return title || (isPhoto(first) ? kind || name : name || kind) || t`Paper`;
}

/** Empty for a single photographed page. */
export function pageCountWords({ pages }: Paper): string {
  if (!pages.some(isPhoto)) return t`PDF`;
  return pages.length > 1 ? plural(pages.length, { one: "# page", other: "# pages" }) : "";
}

/** Its date and kind, where its title does not say them. */
export const paperFacts = (paper: Paper): string =>
  dotted(paper.date && formatDay(paper.date), paper.title && paper.type && paperTypeLabel(paper.type));

export const paperTypePluralLabel = (type: PaperType): string =>
  ({
    invoice: t`Invoices`,
    certificate: t`Certificates`,
    letter: t`Letters`,
    report: t`Reports`,
    article: t`Articles`,
    manual: t`Manuals`,
    title: t`Titles`,
    registration: t`Registrations`,
    policy: t`Policies`,
    other: t`Others`,
  })[type];
