import { html, type SafeHtml } from '../text/html';
import type { Bulletin, BulletinSection } from './bulletin';
import { buildBulletinCss } from './bulletinCss';
import { renderPageDocument } from './pageDocument';
import { PAPER_POINTS, type PrintDocument, type PrintOptions } from './printOptions';

function renderLine(label: string, value: string): SafeHtml {
  return html`<div class="line">
    <span class="label">${label}</span><span class="leader"></span><span class="value">${value}</span>
  </div>`;
}

function renderRow({
  label,
  heading,
  details,
  hymnNumber,
  privateLines,
}: Bulletin['rows'][number]): SafeHtml {
  const value = hymnNumber === null ? heading : `#${hymnNumber}\u2002${heading}`;
  return html`<div class="row ${!label && 'centered'}">
    ${label ? renderLine(label, value) : html`<p class="value">${value}</p>`}
    ${details.map((detail) => html`<p class="detail">${detail}</p>`)}
    ${privateLines.map((line) => html`<p class="private">${line}</p>`)}
  </div>`;
}

function renderSection({ heading, entries }: BulletinSection): SafeHtml {
  const renderedEntries = entries.map(
    ({ title, lines }) =>
      html`<div class="entry">
        <h3>${title}</h3>
        ${lines.map((line) => html`<p>${line}</p>`)}
      </div>`,
  );
  return html`<div class="group">
    <h2>${heading}</h2>
    <div class="entries">${renderedEntries}</div>
  </div>`;
}

function renderCopy(bulletin: Bulletin): SafeHtml {
  const officerRows = bulletin.officers.map(
    ({ label, name }) => html`<div class="row">${renderLine(label, name)}</div>`,
  );
  return html`<article>
    <header>
      ${bulletin.marks.map((mark) => html`<p class="mark">${mark}</p>`)}
      <h1>${bulletin.wardName}</h1>
      <p class="title">${bulletin.title}</p>
      <p>${bulletin.schedule}</p>
      <p class="theme">${bulletin.theme}</p>
    </header>
    ${officerRows.length > 0 && html`<div class="group">${officerRows}</div>`}
    <div class="group">${bulletin.rows.map(renderRow)}</div>
    ${bulletin.streamUrl && html`<p class="row centered">Join online: ${bulletin.streamUrl}</p>`}
    ${bulletin.sections.map(renderSection)}
  </article>`;
}

export function renderBulletinDocument(
  bulletin: Bulletin,
  { paper, layout }: Pick<PrintOptions, 'paper' | 'layout'>,
): PrintDocument {
  const { width, height } = PAPER_POINTS[paper];
  const isTwoToASheet = layout === 'twoToASheet';
  const copy = renderCopy(bulletin);
  return renderPageDocument({
    title: `${bulletin.wardName} – ${bulletin.schedule}`,
    css: buildBulletinCss(layout, bulletin.sections.length > 0),
    body: html`<div class="copies">${copy}${isTwoToASheet && copy}</div>`,
    ...(isTwoToASheet ? { width: height, height: width } : { width, height }),
  });
}
