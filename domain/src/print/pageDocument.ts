import { html, SafeHtml } from '../text/html';
import { PAGE_MARGIN_POINTS, type PrintDocument } from './printOptions';

interface PageOptions extends Omit<PrintDocument, 'html'> {
  title: string;
  /** CSS that holds no user input. */
  css: string;
  body: SafeHtml;
}

export function renderPageDocument({ title, css, body, width, height }: PageOptions): PrintDocument {
  const styleElement = new SafeHtml(`<style>
    @page { size: ${width}pt ${height}pt; margin: ${PAGE_MARGIN_POINTS}pt; }
    * { box-sizing: border-box; margin: 0; min-width: 0; }
    html { color: #000; background: #fff; font-family: Georgia, 'Noto Serif', 'Times New Roman', serif; -webkit-text-size-adjust: none; }
    body { overflow-wrap: anywhere; }
    @media screen { body { padding: 6%; } }
    ${css}
  </style>`);
  const markup = html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}</title>
        ${styleElement}
      </head>
      <body>
        ${body}
      </body>
    </html>`;
  return { html: markup.toString(), width, height };
}
