import { create as createQrCode } from 'qrcode';
import { html, type SafeHtml } from '../text/html';
import { formatMeetingTime } from '../wards/meetingSchedule';
import { buildJoinLink, buildQrPayload } from '../wards/wardLinks';
import type { Ward } from '../wards/wardSchemas';
import { renderPageDocument } from './pageDocument';
import { PAGE_MARGIN_POINTS, PAPER_POINTS, type PrintDocument, type PrintOptions } from './printOptions';

const QUIET_ZONE_MODULES = 4;
const MAX_LARGE_NAME_LENGTH = 44;

/** WebKit can print CSS lengths about 7% larger than Chromium, so a full page would overflow on iOS. */
const PAGE_FILL_RATIO = 0.93;

const POSTER_CSS = `
  html { font-size: 15pt; line-height: 1.35; text-align: center; text-wrap: balance; }
  body { display: flex; flex-direction: column; gap: 1rem; }
  .artwork { position: relative; flex: 1; border-radius: 1.2rem; overflow: hidden; }
  .artwork svg { position: absolute; top: 0; left: 0; height: 100%; }
  h1 { font-size: 2.8rem; font-weight: normal; line-height: 1.15; }
  h1.long { font-size: 1.5rem; }
  .invitation { font-size: 1.5rem; color: #4338ca; }
  .options { display: flex; gap: 1rem; }
  .option { flex: 1; padding: 1rem; border: 2px solid #4338ca; border-radius: 1.2rem; }
  h2 { font-size: 1.2rem; }
  svg { display: block; width: 100%; }
  .code { font: bold 2.2rem ui-monospace, Menlo, monospace; letter-spacing: 0.15em; }
  .link { margin-top: 0.5rem; font: bold 0.9rem sans-serif; }
  .notice { font-size: 0.7rem; }
`;

/** An SVG, because browsers leave CSS backgrounds out of a print. */
const LANDSCAPE = html`<svg viewBox="0 0 540 200" preserveAspectRatio="none">
  <linearGradient id="sky" x2="0" y2="1">
    <stop stop-color="#c7d2fe" />
    <stop offset="0.4" stop-color="#f3e8ff" />
    <stop offset="0.7" stop-color="#ffe4d6" />
  </linearGradient>
  <rect width="540" height="200" fill="url(#sky)" />
  <path fill="#d8c6f3" d="M0 125L85 75L150 108L255 45L360 112L435 78L540 130V200H0Z" />
  <path fill="#b4bafa" d="M0 155Q120 110 270 150T540 140V200H0Z" />
  <path fill="#949df8" d="M0 185Q150 150 300 178T540 172V200H0Z" />
</svg>`;

/** Lets `link` wrap before its punctuation instead of inside a word. */
function renderLink(link: string): SafeHtml[] {
  return link.split(/\b(?=[./])/).map((segment) => html`${segment}<wbr />`);
}

function renderQrCode(payload: string): SafeHtml {
  const { size, data } = createQrCode(payload).modules;
  const path = Array.from(data, (isDark, index) =>
    isDark ? `M${index % size} ${Math.floor(index / size)}h1v1h-1z` : '',
  ).join('');
  const viewBox = [
    -QUIET_ZONE_MODULES,
    -QUIET_ZONE_MODULES,
    size + 2 * QUIET_ZONE_MODULES,
    size + 2 * QUIET_ZONE_MODULES,
  ].join(' ');
  return html`<svg viewBox="${viewBox}" shape-rendering="crispEdges"><path d="${path}" /></svg>`;
}

interface PosterOptions extends Pick<PrintOptions, 'paper'> {
  ward: Ward;
  code: string;
  serverUrl: string;
}

export function renderPosterDocument({ ward, code, serverUrl, paper }: PosterOptions): PrintDocument {
  const joinLink = buildJoinLink(serverUrl, code);
  const body = html`<div class="artwork">${LANDSCAPE}</div>
    <header>
      <h1 class="${ward.name.length > MAX_LARGE_NAME_LENGTH && 'long'}">${ward.name}</h1>
      <p>${formatMeetingTime(ward)}</p>
    </header>
    <p class="invitation">Today’s program, announcements and missionaries, on your phone</p>
    <div class="options">
      <div class="option">
        <h2>New or visiting?</h2>
        ${renderQrCode(joinLink)}
        <p>Point your phone’s camera here, or go to</p>
        <p class="link">${renderLink(joinLink)}</p>
      </div>
      <div class="option">
        <h2>Have the Prelude app?</h2>
        ${renderQrCode(buildQrPayload(code))}
        <p>Choose Scan QR in the app, or enter this code</p>
        <p class="code">${code}</p>
      </div>
    </div>
    <p class="notice">
      No ads and no tracking. Prelude is not an official app of The Church of Jesus Christ of Latter-day
      Saints.
    </p>`;
  const contentHeight = Math.floor((PAPER_POINTS[paper].height - 2 * PAGE_MARGIN_POINTS) * PAGE_FILL_RATIO);
  const css = `${POSTER_CSS} body { min-height: ${contentHeight}pt; }`;
  return renderPageDocument({ title: `${ward.name} poster`, css, body, ...PAPER_POINTS[paper] });
}
