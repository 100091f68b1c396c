import type { ReactElement } from "react";
import { WebView } from "react-native-webview";

export const PagePreview = ({ html, label }: { html: string; label: string }): ReactElement => (
  <WebView
    aria-label={label}
    source={{ html }}
    javaScriptEnabled={false}
    dataDetectorTypes="none"
    style={{ flex: 1 }}
  />
);
