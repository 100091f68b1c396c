import { t } from "@lingui/core/macro";
import { isPhoto, type Attachment } from "@restoration/core/attachments/attachment";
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
  })[place];

/** The name that a file has when it leaves the app. */
export const outgoingNameOf = (attachment: Attachment): string =>
  fileNameFrom(attachment.caption || attachment.name.replace(/\.\w{2,4}$/, ""), placeLabel(attachment)) +
  (isPhoto(attachment) ? ".jpg" : ".pdf");
