import { WebView } from 'react-native-webview';
import type { HtmlPreviewProps } from '../../src/ports/platformViews';

export function PhoneHtmlPreview({ html, title }: HtmlPreviewProps) {
  // Inline HTML loads only with the wildcard. The document has no links, and scripts are off.
  return (
    <WebView
      source={{ html }}
      accessibilityLabel={title}
      originWhitelist={['*']}
      javaScriptEnabled={false}
      // As on paper, Android's font size setting must not change the layout.
      textZoom={100}
      nestedScrollEnabled
    />
  );
}
