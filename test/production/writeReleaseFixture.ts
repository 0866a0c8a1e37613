import { randomUUID } from 'node:crypto';
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import manifest from '../../package.json' with { type: 'json' };
import {
  createPublishedRecord,
  createRecord,
  createSubmittedAnnouncement,
  registerNewDevice,
} from '../api/support/records';
import { startInProcessApi } from '../support/inProcessApi';
import { createWardTeam, requireSuccess } from '../support/wardTeam';
import { dumpDatabase, FIXTURE_DIRECTORY } from './support/databaseDump';

// Run once for each release: npx tsx test/production/writeReleaseFixture.ts

const api = await startInProcessApi('postgres');
const { ward, admin, editor, auxiliary, member, addFollower } = await createWardTeam(api, {
  lat: 40.2,
  lng: -111.6,
  hymnUrlPattern: 'https://music.example/{n}',
});
const wardPath = `/wards/${ward.id}`;

const { pushToken } = await registerNewDevice(member, ward);
await createPublishedRecord(editor, 'announcements', ward, { wholeWard: true, phone: '+1 555 010 0199' });
await createSubmittedAnnouncement(auxiliary, ward, { title: 'Temple trip' });
await createRecord(editor, 'missionaries', ward, {
  email: 'ito@example.org',
  mailingAddress: '〒064-0822\n札幌市',
});
await createRecord(editor, 'templates', ward);
const person = await createRecord(editor, 'people', ward, {
  name: 'Sione ʻAlamoti Fakalelu',
  writeId: randomUUID(),
});
await requireSuccess(editor.delete((await createRecord(editor, 'people', ward)).path));

const items = [
  { type: 'openingHymn', hymnNumber: 2, hymnTitle: 'The Spirit of God' },
  { type: 'business', privateNote: 'Sustain the new organist' },
  { type: 'speaker', personId: person.id, text: 'Faith' },
];
const program = await createPublishedRecord(editor, 'programs', ward, { items });
await requireSuccess(program.save(admin, { items, theme: 'An unpublished change' }));
await requireSuccess(admin.patch(`/follows/${ward.id}`, { lastViewedProgramId: program.id }));

const removedFollower = await addFollower('Pat Removed', 'member');
await requireSuccess(admin.delete(`${wardPath}/members/${removedFollower.id}`));

const replyByPath: Record<string, any> = {};
for (const requestPath of [
  '/me',
  `${wardPath}/export`,
  `${wardPath}/removals`,
  `${program.path}/revisions`,
]) {
  replyByPath[requestPath] = await requireSuccess(admin.get(requestPath));
}
delete replyByPath[`${wardPath}/export`].exportedOn;
// In the dump but not in the expected replies, because retention deletes it once it has expired.
await requireSuccess(admin.post(`${wardPath}/invites`, { email: 'invited@example.org', role: 'editor' }));

const outputDirectory = path.join(FIXTURE_DIRECTORY, manifest.version);
const expected = { adminId: admin.id, wardId: ward.id, pushToken, replyByPath };
mkdirSync(outputDirectory, { recursive: true });
writeFileSync(path.join(outputDirectory, 'expected.json'), `${JSON.stringify(expected, null, 2)}\n`);
// Older psql releases do not know the \restrict command. Comments and blank lines are dropped for size.
writeFileSync(
  path.join(outputDirectory, 'database.sql'),
  dumpDatabase(api.database!.url).replace(/^(\\(un)?restrict .*|--.*|)\n/gm, ''),
);
await api.stop();
