import { html, type SafeHtml } from '@prelude/domain/text/html';

const FOOTER = 'Prelude is not an official app of The Church of Jesus Christ of Latter-day Saints.';

/** Styles are inline because mail clients remove style sheets. */
export function renderMailHtml(heading: string, body: SafeHtml): string {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
      </head>
      <body style="margin: 0; padding: 24px 12px; background: #eef0ff; font: 16px/1.5 Arial, sans-serif">
        <div
          style="max-width: 440px; margin: auto; padding: 32px; border-radius: 20px; background: #fff; color: #0f172a; overflow-wrap: anywhere; word-break: break-word"
        >
          <p style="margin: 0; font: 600 22px Georgia, serif; color: #4338ca">Prelude</p>
          <h1 style="margin: 16px 0; font-size: 22px; line-height: 1.3">${heading}</h1>
          ${body}
        </div>
        <p style="font-size: 13px; color: #475569; text-align: center">${FOOTER}</p>
      </body>
    </html>`.toString();
}

export function renderMailText(paragraphs: string[]): string {
  return [...paragraphs, FOOTER].join('\n\n');
}
