import type { HtmlPreviewProps } from '../../src/ports/platformViews';

export function BrowserHtmlPreview({ html, title }: HtmlPreviewProps) {
  // The key replaces the frame: changing srcDoc in place would add a browser history entry.
  return (
    <iframe
      key={html}
      title={title}
      srcDoc={html}
      sandbox="allow-same-origin"
      style={{ flex: 1, border: 0 }}
    />
  );
}
