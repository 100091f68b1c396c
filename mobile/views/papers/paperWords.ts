import { plural, t } from "@lingui/core/macro";
import { isPhoto, type Attachment, type PaperType } from "@restoration/core/attachments/attachment";
import type { Paper } from "@restoration/core/papers/paper";
import { fileNameFrom } from "@restoration/core/text/fileName";

export const placeLabel = ({ place }: Pick<Attachment, "place">): string =>
  ({
    album: t`Photo`,
    title: t`Title`,
    registration: t`Registration`,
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
    title: t`Title`,
    registration: t`Registration`,
    policy: t`Policy`,
    other: t`Other`,
  })[type];

export const paperTitle = ({ title, type, pages: [first] }: Paper): string =>
  title || (type ? paperTypeLabel(type) : first.name) || t`Paper`;

/** Empty for a single photographed page. */
export function pageCountWords({ pages }: Paper): string {
  if (!pages.some(isPhoto)) return t`PDF`;
  return pages.length > 1 ? plural(pages.length, { one: "# page", other: "# pages" }) : "";
}

/** The name that a file has when it leaves the app. */
export const outgoingNameOf = (attachment: Attachment): string =>
  fileNameFrom(attachment.caption || attachment.name.replace(/\.\w{2,4}$/, ""), placeLabel(attachment)) +
  (isPhoto(attachment) ? ".jpg" : ".pdf");
