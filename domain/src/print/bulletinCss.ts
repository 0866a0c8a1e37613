import type { PrintOptions } from './printOptions';

const FONT_SIZES_BY_LAYOUT: Record<
  PrintOptions['layout'],
  { print: string; compactPrint: string; screen: string }
> = {
  standard: { print: '13pt', compactPrint: '10.5pt', screen: '13px' },
  largePrint: { print: '18pt', compactPrint: '18pt', screen: '18px' },
  twoToASheet: { print: '10.5pt', compactPrint: '10.5pt', screen: '1.4vw' },
};

/** `hasSections` selects smaller type, so that announcements and missionaries can share the program's page. */
export function buildBulletinCss(layout: PrintOptions['layout'], hasSections: boolean): string {
  const fontSizes = FONT_SIZES_BY_LAYOUT[layout];
  const isLargePrint = layout === 'largePrint';
  const isSpacious = !isLargePrint && !hasSections;
  return `
    html { font-size: ${hasSections ? fontSizes.compactPrint : fontSizes.print}; line-height: 1.25; }
    @media screen { html { font-size: ${fontSizes.screen}; } }
    .copies { display: flex; gap: 10%; justify-content: center; }
    article { flex: 1; max-width: ${isSpacious ? '33rem' : 'none'}; --row-gap: ${isSpacious ? '0.8rem' : '0.3rem'}; --small: ${isLargePrint ? '1rem' : '0.9rem'}; }
    header { text-align: center; }
    h1 { font-size: ${isLargePrint ? '1.4rem' : '2rem'}; font-weight: normal; }
    .mark { margin-bottom: 0.5rem; padding: 0.2rem; border: 2px solid; font: bold 0.9rem sans-serif; text-transform: uppercase; }
    .title { font-size: 1.1rem; font-weight: bold; }
    .group { margin-top: calc(var(--row-gap) * 1.5); padding-top: calc(var(--row-gap) * 0.5); border-top: 1px solid; }
    .row { margin-top: var(--row-gap); break-inside: avoid; }
    .line { display: flex; align-items: baseline; gap: 0.4rem; }
    .label { flex: none; }
    .leader { flex: 1 0 1rem; border-bottom: 1px dotted #555; }
    .value { font-weight: bold; text-align: right; }
    .detail, .theme { font-style: italic; }
    .detail { font-size: var(--small); text-align: right; }
    .centered, .centered .value, .centered .detail { text-align: center; }
    .value, .detail, .entry p { white-space: pre-line; }
    .private { margin-top: 0.2rem; padding-left: 0.6rem; border-left: 3px solid; font-family: sans-serif; font-size: var(--small); text-align: left; }
    h2 { margin: 0.2rem 0 0.4rem; font-size: 1.1rem; text-align: center; break-after: avoid; }
    .entries { font-size: var(--small); columns: ${layout === 'standard' ? '18rem 2' : '1'}; column-gap: 2rem; }
    .entry { padding-bottom: 0.35rem; break-inside: avoid; }
    h3 { font-size: inherit; }
  `;
}
