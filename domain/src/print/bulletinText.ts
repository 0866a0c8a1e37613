import type { Bulletin } from './bulletin';

function renderRow({ label, heading, details }: Bulletin['rows'][number]): string {
  return [label, [heading, ...details].join(' – ')].filter(Boolean).join(': ');
}

/** Never includes private notes, since the text leaves the app. */
export function renderBulletinText(bulletin: Bulletin): string {
  const paragraphs = [
    [...bulletin.marks, bulletin.wardName, bulletin.title, bulletin.schedule, bulletin.theme],
    bulletin.officers.map(({ label, name }) => `${label}: ${name}`),
    bulletin.rows.map(renderRow),
    [bulletin.streamUrl && `Join online: ${bulletin.streamUrl}`],
    ...bulletin.sections.map(({ heading, entries }) => [
      heading,
      ...entries.map(({ title, lines }) => [`• ${title}`, ...lines].join('\n  ')),
    ]),
  ];
  return paragraphs
    .map((lines) => lines.filter(Boolean).join('\n'))
    .filter(Boolean)
    .join('\n\n');
}
