// A document's preview, with the button that hands it over.
import { t } from "@lingui/core/macro";
import type { FileRef } from "../../data/store/summaries";
import { fileNameFrom } from "@restoration/core/text/fileName";
import { useQuery } from "@tanstack/react-query";
import { fromByteArray } from "base64-js";
import type { ReactElement, ReactNode } from "react";
import { ActivityIndicator, Platform } from "react-native";
import { useTheme } from "styled-components/native";
import { Column } from "../../components/Box";
import { Button } from "../../components/Button";
import { Footer, Screen } from "../../components/Screen";
import { Text } from "../../components/Text";
import { useWorkspace } from "../../hooks/useWorkspace";
import type { FileSize } from "../../services/files/localFiles";
import { shareAsPdf } from "../../services/files/sharing";
import { PagePreview } from "./PagePreview";

/** Each asset's cover as a data address, so that a document needs no network. One that cannot be had is left out. */
export function useEmbeddedCovers(
  covers: [assetId: string, FileRef][] | undefined,
  size: FileSize,
): Map<string, string> | undefined {
  const { cabinet } = useWorkspace();
  return useQuery({
    queryKey: ["embedded", size, covers?.map(([, { id }]) => id)],
    enabled: !!covers,
    gcTime: 0,
    queryFn: async () => {
      const embedded = new Map<string, string>();
      for (const [assetId, cover] of covers ?? []) {
        const bytes = await cabinet.read(cover, size).catch(() => null);
        if (bytes) embedded.set(assetId, `data:image/jpeg;base64,${fromByteArray(bytes)}`);
      }
      return embedded;
    },
  }).data;
}

interface Props {
  title: string;
  fileName: string;
  /** Undefined while it is being made. */
  html?: string;
  lacksPhotos: boolean;
  children?: ReactNode;
}

export function DocumentScreen({ title, fileName, html, lacksPhotos, children }: Props): ReactElement {
  const { accent } = useTheme();
  return (
    <Screen title={title}>
      {children}
      <Column fills style={{ justifyContent: "center" }}>
        {html ? (
          <PagePreview html={html} label={t`Preview`} />
        ) : (
          <ActivityIndicator color={accent} aria-hidden />
        )}
      </Column>
      <Footer>
        {lacksPhotos && (
          <Text variant="small">{t`A cover photo is not on this phone yet, and is left out.`}</Text>
        )}
        <Button
          label={Platform.OS === "web" ? t`Print or save as PDF` : t`Share PDF`}
          icon="share-outline"
          tone="confirm"
          isTall
          disabled={!html}
          onPress={() => html && shareAsPdf(`${fileNameFrom(fileName, title)}.pdf`, html)}
        />
      </Footer>
    </Screen>
  );
}
