import { create as createQrCode } from 'qrcode';
import { html, type SafeHtml } from '../text/html';
import { formatMeetingTime } from '../wards/meetingSchedule';
import { buildJoinLink, buildQrPayload } from '../wards/wardLinks';
import type { Ward } from '../wards/wardSchemas';
import { renderPageDocument } from './pageDocument';
import { PAPER_POINTS, type PrintDocument, type PrintOptions } from './printOptions';

const QUIET_ZONE_MODULES = 4;

const POSTER_CSS = `
  html { font-size: 15pt; line-height: 1.35; text-align: center; }
  h1 { margin-top: 1.5rem; font-size: 2.8rem; font-weight: normal; line-height: 1.1; }
  h1.long { font-size: 1.5rem; }
  .invitation { margin: 1.6rem 0; font-size: 1.5rem; color: #4338ca; }
  .options { display: flex; gap: 1rem; }
  .option { flex: 1; padding: 1rem; border: 2px solid #4338ca; border-radius: 1.2rem; }
  h2 { font-size: 1.2rem; }
  svg { display: block; width: 100%; }
  .code { font: bold 2.2rem ui-monospace, Menlo, monospace; letter-spacing: 0.15em; }
  .link { margin-top: 0.5rem; font: bold 0.9rem sans-serif; }
  .notice { margin-top: 1.6rem; font-size: 0.7rem; }
`;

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
  const body = html`<h1 class="${ward.name.length > 44 && 'long'}">${ward.name}</h1>
    <p>${formatMeetingTime(ward)}</p>
    <p class="invitation">Today’s program, announcements and missionaries, on your phone</p>
    <div class="options">
      <div class="option">
        <h2>New or visiting?</h2>
        ${renderQrCode(joinLink)}
        <p>Point your phone’s camera here, or go to</p>
        <p class="link">${joinLink}</p>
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
  return renderPageDocument({ title: `${ward.name} poster`, css: POSTER_CSS, body, ...PAPER_POINTS[paper] });
}
