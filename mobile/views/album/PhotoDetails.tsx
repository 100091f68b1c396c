// Under a full-screen photo: its caption and its category.
import { t } from "@lingui/core/macro";
import type { AlbumItem } from "@restoration/core/attachments/album";
import {
  attachmentKind,
  PHOTO_CATEGORIES,
  type AttachmentFields,
} from "@restoration/core/attachments/attachment";
import { edit } from "@restoration/core/records/ops";
import type { ReactElement } from "react";
import { Column } from "../../components/Box";
import { EditInPlace } from "../../components/EditInPlace";
import { Pills } from "../../components/Pills";
import { Text } from "../../components/Text";
import type { Committed } from "../../data/commit";
import { useCommit } from "../../hooks/useCommit";
import { dotted } from "../../utils/format";
import { textInput } from "../../utils/inputs";
import { categoryLabel } from "../../utils/projectWords";

export function PhotoDetails({ item, mayChange }: { item: AlbumItem; mayChange: boolean }): ReactElement {
  const commit = useCommit();
  const { photo, category, isLink } = item;
  const set = (patch: Partial<AttachmentFields>): Promise<Committed> =>
    commit(() => edit(attachmentKind, photo, patch));
  if (isLink || !mayChange) {
    return (
      <Column pad="gutter">
        <Text>{dotted(isLink ? t`Linked reference` : categoryLabel(category), photo.caption)}</Text>
      </Column>
    );
  }
  return (
    <>
      <EditInPlace
        label={t`Caption`}
        text={photo.caption}
        schema={textInput(attachmentKind.shape.caption)}
        onSave={(caption) => set({ caption })}
      >
        <Text colour={photo.caption ? "text" : "link"} numberOfLines={4}>
          {photo.caption || t`Add a caption`}
        </Text>
      </EditInPlace>
      <Pills
        scrolls
        label={t`Category`}
        choices={PHOTO_CATEGORIES.map((value) => ({ value, label: categoryLabel(value) }))}
        value={category}
        onChange={(chosen) => set({ category: chosen })}
      />
    </>
  );
}
