import { html, type SafeHtml } from '../text/html';
import { joinDetails } from '../text/wording';
import type { Bulletin, BulletinSection } from './bulletin';
import { buildBulletinCss } from './bulletinCss';
import { renderPageDocument } from './pageDocument';
import { PAPER_POINTS, type PrintDocument, type PrintOptions } from './printOptions';

function renderLine(label: string, value: string): SafeHtml {
  return html`<div class="line">
    <span class="label">${label}</span><span class="leader"></span><span class="value">${value}</span>
  </div>`;
}

function renderRow({ type, label, heading, details, privateLines }: Bulletin['rows'][number]): SafeHtml {
  return html`<div class="row ${type} ${!label && 'centered'}">
    ${label ? renderLine(label, heading) : html`<p class="value">${heading}</p>`}
    ${details.map((detail) => html`<p class="detail">${detail}</p>`)}
    ${privateLines.length > 0 && html`<p class="private">${privateLines.join('\n')}</p>`}
  </div>`;
}

function renderOfficer({ label, name }: Bulletin['officers'][number]): SafeHtml {
  return html`<div>
    <dt>${label}</dt>
    <dd>${name}</dd>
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
  return html`<section>
    <h2>${heading}</h2>
    <div class="entries">${renderedEntries}</div>
  </section>`;
}

function renderCopy(bulletin: Bulletin): SafeHtml {
  const { marks, officers, theme, streamUrl } = bulletin;
  return html`<article>
    <div class="program">
      <header>
        ${marks.length > 0 && html`<p class="mark">${joinDetails(marks)}</p>`}
        <h1>${bulletin.wardName}</h1>
        <p class="title">${bulletin.title}</p>
        <p>${bulletin.schedule}</p>
        ${theme && html`<p class="theme">${theme}</p>`}
        <div class="ornament"><span></span></div>
      </header>
      ${officers.length > 0 && html`<dl>${officers.map(renderOfficer)}</dl>`} ${bulletin.rows.map(renderRow)}
      ${streamUrl && html`<p class="row centered">Join online: ${streamUrl}</p>`}
    </div>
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
    body: html`${copy}${isTwoToASheet && copy}`,
    ...(isTwoToASheet ? { width: height, height: width } : { width, height }),
  });
}
