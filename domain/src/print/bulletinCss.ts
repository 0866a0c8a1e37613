import type { PrintOptions } from './printOptions';

// Black rules and type only: a ward prints on a monochrome copier, and browsers omit backgrounds.
const BASE_CSS = `
  html { line-height: 1.25; font-variant-numeric: lining-nums; --small: 0.9rem; --caption: 0.7rem; }
  header { text-align: center; }
  h1 { font-size: 2.2rem; font-weight: normal; line-height: 1.15; }
  h2, .title, .mark, dt { font-family: Helvetica, Arial, sans-serif; letter-spacing: 0.12em; text-transform: uppercase; }
  .mark { margin-bottom: 0.6rem; padding: 0.25rem; border: 2px solid; font-size: var(--caption); font-weight: bold; }
  .title { margin: 0.45rem 0 0.25rem; font-size: var(--small); font-weight: bold; }
  .theme { margin-top: 0.25rem; font-size: 1.1rem; font-style: italic; }
  .ornament, h2 { display: flex; align-items: center; gap: 0.7rem; }
  .ornament::before, .ornament::after, h2::before, h2::after { content: ''; flex: 1; border-top: 1px solid; }
  .ornament { margin: var(--row-gap) 0; }
  .ornament span { width: 0.4rem; height: 0.4rem; border: 1px solid; transform: rotate(45deg); }
  dl { display: flex; flex-wrap: wrap; gap: 0.4rem 1rem; padding-bottom: var(--row-gap); border-bottom: 1px solid; text-align: center; }
  dl div { flex: auto; }
  dt { font-size: var(--caption); }
  dd, .value { font-weight: bold; }
  .row { margin-top: var(--row-gap); break-inside: avoid; }
  .line { display: flex; align-items: baseline; gap: 0.4rem; }
  .label { flex: none; }
  .leader { flex: 1 0 1rem; border-bottom: 1px dotted #777; }
  .value, .detail { text-align: right; }
  .detail { font-size: var(--small); font-style: italic; }
  .value, .detail, .entry p, .private { white-space: pre-line; }
  .centered, .centered .value, .centered .detail { text-align: center; }
  .sacrament { padding: calc(var(--row-gap) / 2) 0; }
  .sacrament .value { font-size: 1.2rem; }
  .sacrament .value, .note .value { font-style: italic; font-weight: normal; }
  .note { break-inside: auto; }
  .private { margin-top: 0.2rem; padding-left: 0.6rem; border-left: 3px solid; font: var(--small) / 1.35 Helvetica, Arial, sans-serif; text-align: left; }
  h2 { margin: 1.2rem 0 0.6rem; font-size: var(--small); break-after: avoid; }
  h3 { font-size: inherit; }
  .entry { padding-bottom: var(--row-gap); break-inside: avoid; }
`;

/** Announcements and missionaries start a page, which becomes the back of a double-sided sheet. */
const SECTIONS_OVERLEAF_CSS = 'section:first-of-type { break-before: page; }';
const NARROW_PREVIEW_CSS = '@media screen and (max-width: 480px) { dl div { flex: 40%; } }';

const STANDARD_CSS = `
  html { font-size: 14pt; --row-gap: 0.8rem; }
  .program { max-width: 34rem; margin: auto; }
  @media print { header { padding-top: 0.8rem; } }
  @media screen { html { font-size: 13px; } }
  ${NARROW_PREVIEW_CSS}
`;

/** Smaller type, so that announcements and missionaries share the program's page. */
const STANDARD_WITH_SECTIONS_CSS = `
  ${STANDARD_CSS}
  @media print { html { font-size: 11pt; --row-gap: 0.35rem; } header { padding-top: 0; } }
  .entries { font-size: var(--small); columns: 18rem 2; column-gap: 2rem; }
`;

const CSS_BY_LAYOUT: Record<PrintOptions['layout'], string> = {
  standard: STANDARD_CSS,
  // No text is under 18 pt, and none is in italics or capitals, which are harder to read with low vision.
  largePrint: `
    html { font-size: 18pt; --row-gap: 0.3rem; --small: 1rem; --caption: 1rem; }
    @media screen { html { font-size: 18px; } }
    h1 { font-size: 1.5rem; }
    h2, .title, .mark, dt { letter-spacing: normal; text-transform: none; }
    .theme, .detail, .sacrament .value, .note .value { font-size: 1rem; font-style: normal; }
    dt { font-family: inherit; }
    dl div { flex: 40%; }
    ${SECTIONS_OVERLEAF_CSS}
  `,
  // The gap is about two page margins, so each half is centered once the sheet is cut.
  twoToASheet: `
    html { font-size: 11pt; --row-gap: 0.8rem; }
    @media screen { html { font-size: 1.3vw; } }
    body { display: flex; gap: 10%; }
    article { flex: 1; }
    ${SECTIONS_OVERLEAF_CSS}
  `,
};

export function buildBulletinCss(layout: PrintOptions['layout'], hasSections: boolean): string {
  const sharesPage = layout === 'standard' && hasSections;
  return BASE_CSS + (sharesPage ? STANDARD_WITH_SECTIONS_CSS : CSS_BY_LAYOUT[layout]);
}
