// A document's preview, with the button that hands it over.
import { t } from "@lingui/core/macro";
import { fileNameFrom } from "@restoration/core/text/fileName";
import type { ReactElement, ReactNode } from "react";
import { ActivityIndicator, Platform } from "react-native";
import { useTheme } from "styled-components/native";
import { Column } from "../../components/Box";
import { Button } from "../../components/Button";
import { Footer, Screen } from "../../components/Screen";
import { Text } from "../../components/Text";
import { shareAsPdf } from "../../services/files/sharing";
import { PagePreview } from "./PagePreview";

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
