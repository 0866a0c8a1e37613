import { expect, test } from 'vitest';
import { announcementContentSchema, type Announcement } from '../../src/announcements/announcementSchemas';
import { missionaryContentSchema, type Missionary } from '../../src/missionaries/missionarySchemas';
import { buildBulletin, type BulletinSource } from '../../src/print/bulletin';
import { renderBulletinDocument } from '../../src/print/bulletinHtml';
import { renderBulletinText } from '../../src/print/bulletinText';
import { DEFAULT_PRINT_OPTIONS } from '../../src/print/printOptions';
import { createBlankProgram, createItem } from '../../src/programs/programContent';

const PROGRAM = {
  ...createBlankProgram({ date: '2027-01-10', time: '09:00' }),
  presiding: 'Bishop Reyes',
  items: [
    createItem('1', 'openingHymn', { hymnNumber: 2, hymnTitle: 'The Spirit of God' }),
    createItem('2', 'invocation'),
    createItem('3', 'business', { privateNote: 'Sustain Ravi Haverleigh' }),
    createItem('4', 'musicalNumber', {
      personName: 'Ward choir',
      hymnNumber: 124,
      hymnTitle: 'Be Still, My Soul',
      accompanist: 'Ruth Kim',
    }),
    createItem('5', 'closingHymn', { hymnNumber: 9000 }),
  ],
};

const SOURCE: BulletinSource = {
  ward: { name: 'Cedar Hollow Ward', timeZone: 'Pacific/Honolulu' },
  program: PROGRAM,
  announcements: [],
  missionaries: [],
  today: '2027-01-07',
  isDraft: false,
  isConductorCopy: false,
};

function renderHtml(changes: Partial<BulletinSource> = {}): string {
  return renderBulletinDocument(buildBulletin({ ...SOURCE, ...changes }), DEFAULT_PRINT_OPTIONS).html;
}

function buildAnnouncement(fields: object): Announcement {
  return announcementContentSchema.parse({
    startsAt: '2027-01-16T04:00:00Z',
    wholeWard: true,
    ...fields,
  }) as Announcement;
}

function buildMissionary(fields: object): Missionary {
  return missionaryContentSchema.parse({
    mission: 'Japan Kobe Mission',
    startDate: '2025-08-01',
    ...fields,
  }) as Missionary;
}

test('the plain text has every filled slot, with each hymn number beside its hymn', () => {
  expect(renderBulletinText(buildBulletin(SOURCE)).split('\n')).toEqual([
    'Cedar Hollow Ward',
    'Sacrament meeting',
    'Sunday, January 10, 2027 · 9:00 AM',
    '',
    'Presiding: Bishop Reyes',
    '',
    'Opening hymn: #2 The Spirit of God',
    'Ward business',
    'Musical number: Ward choir – #124 Be Still, My Soul – Accompanied by Ruth Kim',
    'Closing hymn: Hymn 9000',
  ]);
});

test.each(['', 'Stake conference'])(
  'a noMeeting program titled "%s" says "No ward meeting" once',
  (title) => {
    const program = { ...PROGRAM, title, noMeeting: true };

    const text = renderBulletinText(buildBulletin({ ...SOURCE, program }));

    expect(text.match(/No ward meeting/g)).toHaveLength(1);
  },
);

test('performers and accompanists are printed', () => {
  expect(renderHtml()).toMatch(/Ward choir.*Accompanied by Ruth Kim/s);
});

test.each(['Sustain Ravi Haverleigh', 'Invocation', 'not for members'])(
  'only the conductor’s copy has "%s"',
  (text) => {
    expect(renderHtml()).not.toContain(text);
    expect(renderHtml({ isConductorCopy: true })).toContain(text);
  },
);

test('the plain text never has a private note', () => {
  expect(renderBulletinText(buildBulletin({ ...SOURCE, isConductorCopy: true }))).not.toContain('Ravi');
});

test('only a draft is marked as one', () => {
  expect(renderHtml()).not.toContain('Draft');
  expect(renderHtml({ isDraft: true })).toContain('Draft');
});

test('markup in any field is printed as text', () => {
  const markup = '</title><img src="x">&amp;';
  const fillFields = (...fieldNames: string[]) =>
    Object.fromEntries(fieldNames.map((name) => [name, markup]));
  const itemFields = fillFields('text', 'hymnTitle', 'personName', 'accompanist', 'privateNote');

  const html = renderHtml({
    ward: { ...SOURCE.ward, name: markup },
    program: {
      ...PROGRAM,
      ...fillFields('presiding', 'conducting', 'organist', 'musicLeader', 'title', 'theme', 'streamUrl'),
      items: PROGRAM.items.map((item) => ({ ...item, ...itemFields })),
    },
    announcements: [buildAnnouncement(fillFields('title', 'body', 'location', 'phone'))],
    missionaries: [buildMissionary(fillFields('name', 'mission', 'mailingAddress', 'phone'))],
    isConductorCopy: true,
  });

  expect(html).not.toContain('<img');
  expect(html).toContain('&lt;/title&gt;&lt;img src=&quot;x&quot;&gt;&amp;amp;');
});

test('an event that ends before the program’s date in the ward’s zone is omitted', () => {
  const announcements = [
    buildAnnouncement({ title: 'Saturday dance', startsAt: '2027-01-10T05:00:00Z' }),
    buildAnnouncement({ title: 'Sunday fireside', startsAt: '2027-01-11T05:00:00Z' }),
  ];

  expect(buildBulletin({ ...SOURCE, announcements }).sections).toMatchObject([
    { entries: [{ title: 'Sunday fireside' }] },
  ]);
});

test('a missionary who returns before the program’s date is omitted', () => {
  const missionaries = [
    buildMissionary({ name: 'Elder Hale', endDate: '2027-01-08' }),
    buildMissionary({ name: 'Sister Kim' }),
  ];

  expect(buildBulletin({ ...SOURCE, missionaries }).sections).toMatchObject([
    { entries: [{ title: 'Sister Kim' }] },
  ]);
});

test('a missionary without email is printed with the mailing address', () => {
  const missionaries = [buildMissionary({ name: 'Elder Hale', mailingAddress: 'Av. Los Cedros 120\nLima' })];

  expect(renderHtml({ missionaries })).toContain('Av. Los Cedros 120, Lima');
});

test.each([
  ['letter', 'standard', 612, 792],
  ['a4', 'largePrint', 595, 842],
  ['a4', 'twoToASheet', 842, 595],
] as const)('%s paper in the %s layout is %i by %i points', (paper, layout, width, height) => {
  const html = expect.stringContaining(`size: ${width}pt ${height}pt`);

  expect(renderBulletinDocument(buildBulletin(SOURCE), { paper, layout })).toEqual({ html, width, height });
});

test('two to a sheet has the program twice', () => {
  const { html } = renderBulletinDocument(buildBulletin(SOURCE), { paper: 'letter', layout: 'twoToASheet' });

  expect(html.match(/Bishop Reyes/g)).toHaveLength(2);
});
