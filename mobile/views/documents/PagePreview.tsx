import type { ReactElement } from "react";
import { WebView } from "react-native-webview";

export const PagePreview = ({ html, label }: { html: string; label: string }): ReactElement => (
  <WebView
    aria-label={label}
    source={{ html }}
    javaScriptEnabled={false}
    // A lone string, which the types allow, crashes on Android.
    dataDetectorTypes={["none"]}
    style={{ flex: 1 }}
  />
);
