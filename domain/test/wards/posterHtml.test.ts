import { expect, test } from 'vitest';
import { renderPosterDocument } from '../../src/print/posterHtml';

const WARD = {
  id: '7b0f5c0e-5a43-4d5c-9a53-0c1f6f1f3a11',
  name: 'Cedar Hollow Ward',
  code: 'CEDAR7',
  meetingWeekday: 0,
  meetingTime: '09:00',
  timeZone: 'America/Denver',
  lat: null,
  lng: null,
  hymnUrlPattern: null,
};
const OPTIONS = {
  ward: WARD,
  code: WARD.code,
  serverUrl: 'https://prelude.example',
  paper: 'letter',
} as const;

test.each(['Cedar Hollow Ward', 'Sundays at 9:00 AM', 'CEDAR7', 'https://prelude.example/join/CEDAR7'])(
  'the poster shows "%s"',
  (text) => {
    expect(renderPosterDocument(OPTIONS).html.replaceAll('<wbr />', '')).toContain(`>${text}<`);
  },
);

test('the poster has two different QR codes', () => {
  const paths = renderPosterDocument(OPTIONS).html.match(/<path d="[^"]+"/g);
  expect(new Set(paths).size).toBe(2);
});

test('markup in the ward’s name stays text', () => {
  const { html } = renderPosterDocument({ ...OPTIONS, ward: { ...WARD, name: '<b>Oak</b> & Elm' } });
  expect(html).toContain('&lt;b&gt;Oak&lt;/b&gt; &amp; Elm');
  expect(html).not.toContain('<b>');
});

test.each([
  ['letter', 612, 792],
  ['a4', 595, 842],
] as const)('%s paper is %d by %d points', (paper, width, height) => {
  expect(renderPosterDocument({ ...OPTIONS, paper })).toMatchObject({ width, height });
});
