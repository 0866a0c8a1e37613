import { WebView } from 'react-native-webview';
import type { HtmlPreviewProps } from '../../src/ports/platformViews';

export function PhoneHtmlPreview({ html, title }: HtmlPreviewProps) {
  // Inline HTML loads only with the wildcard. The document has no links, and scripts are off.
  return (
    <WebView
      source={{ html }}
      aria-label={title}
      originWhitelist={['*']}
      javaScriptEnabled={false}
      nestedScrollEnabled
    />
  );
}
