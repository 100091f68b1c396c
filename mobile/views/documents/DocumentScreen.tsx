// A document's preview, with the button that hands it over.
import { plural, t } from "@lingui/core/macro";
import type { Attachment } from "@restoration/core/attachments/attachment";
import { fileNameFrom } from "@restoration/core/text/fileName";
import { useMemo, useState, type ReactElement, type ReactNode } from "react";
import { ActivityIndicator, Platform } from "react-native";
import { useTheme } from "styled-components/native";
import { Column } from "../../components/Box";
import { Button } from "../../components/Button";
import { Footer, Screen } from "../../components/Screen";
import { Text } from "../../components/Text";
import { useEmbeddedThumbnails, useEmbedForPrint, type EmbeddedPhotos } from "../../hooks/queries/files";
import { shareAsPdf } from "../../services/files/sharing";
import { PagePreview } from "./PagePreview";

export interface PrintedDocument {
  photos: Attachment[];
  /** Those of them that are printed larger than a thumbnail, with the length of their long edge in pixels. */
  enlarged: [photos: Attachment[], edge: number][];
  htmlWith: (photos: EmbeddedPhotos) => string;
}

interface Props {
  title: string;
  fileName: string;
  /** Undefined while its records are being read. */
  document?: PrintedDocument;
  right?: ReactNode;
  /** Takes the place of the button that prints it. */
  footer?: ReactNode;
  children?: ReactNode;
}

export function DocumentScreen({ title, fileName, document, right, footer, children }: Props): ReactElement {
  const { accent } = useTheme();
  const embedForPrint = useEmbedForPrint();
  const [isPrinting, setPrinting] = useState(false);
  const thumbnails = useEmbeddedThumbnails(document?.photos);
  const preview = useMemo(() => thumbnails && document?.htmlWith(thumbnails), [document, thumbnails]);
  const lacking = (thumbnails && document?.photos.filter(({ id }) => !thumbnails.has(id)).length) ?? 0;

  const print = async ({ enlarged, htmlWith }: PrintedDocument): Promise<void> => {
    setPrinting(true);
    try {
      const photos = new Map(thumbnails);
      for (const [group, edge] of enlarged)
        for (const [id, uri] of await embedForPrint(group, edge)) photos.set(id, uri);
      await shareAsPdf(`${fileNameFrom(fileName, title)}.pdf`, htmlWith(photos));
    } finally {
      setPrinting(false);
    }
  };

  return (
    <Screen title={title} right={right}>
      {children}
      <Column fills style={{ justifyContent: "center" }}>
        {preview ? (
          <PagePreview html={preview} label={t`Preview`} />
        ) : (
          <ActivityIndicator color={accent} aria-hidden />
        )}
      </Column>
      {footer ?? (
        <Footer>
          {lacking > 0 && (
            <Text variant="small">
              {plural(lacking, {
                one: "# photo is not on this phone yet, and is left out.",
                other: "# photos are not on this phone yet, and are left out.",
              })}
            </Text>
          )}
          <Button
            label={Platform.OS === "web" ? t`Print or save as PDF` : t`Share PDF`}
            icon="share-outline"
            tone="confirm"
            isTall
            isBusy={isPrinting}
            disabled={!preview}
            onPress={() => document && print(document)}
          />
        </Footer>
      )}
    </Screen>
  );
}
