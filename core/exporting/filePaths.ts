// A readable path in the zip for each photo and paper.
import { isPhoto, type Attachment } from "../attachments/attachment";
import type { Address } from "../records/record";
import { fileNameFrom, uniqueNames } from "../text/fileName";

export interface ExportedFile {
  path: string;
  attachment: Attachment;
}

export function withPaths(
  attachments: Attachment[],
  folderOf: (address: Address) => string | undefined,
): ExportedFile[] {
  const pathOf = uniqueNames();
  return attachments.map((attachment) => {
    const { record, place, category, caption, name } = attachment;
    const words = fileNameFrom(
      `${place === "album" ? category : place} ${caption || name.replace(/\.\w{2,4}$/, "")}`,
      place,
    );
    const path = pathOf(`${folderOf(record)}/${words}`);
    return { attachment, path: path + (isPhoto(attachment) ? ".jpg" : ".pdf") };
  });
}
