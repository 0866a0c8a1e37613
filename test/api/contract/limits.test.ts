import { randomUUID } from 'node:crypto';
import type { RecordRepository, StoredRecord } from '@prelude/backend/src/ports/recordRepositories';
import { expect } from 'vitest';
import { createApiUser } from '../../support/apiUser';
import type { InProcessApi } from '../../support/inProcessApi';
import { requireSuccess, WARD_SETTINGS } from '../../support/wardTeam';
import { describeOnEachStore } from '../support/apiSuite';
import { expectRefusal, listSortedStatuses, pluckField } from '../support/assertions';
import {
  createPublishedRecord,
  createRecord,
  createRecordClient,
  repeatConcurrently,
  type Resource,
} from '../support/records';

/** Inserts `count` copies of the stored record `id`, without a request for each. */
function insertCopies(api: InProcessApi, resource: Resource, id: string, count: number) {
  return api.context.database.runTransaction(async (repositories) => {
    const repository: RecordRepository<StoredRecord> = repositories[resource];
    const [record] = await repository.findMany([id]);
    await repository.insertMany(Array.from({ length: count }, () => ({ ...record!, id: randomUUID() })));
  });
}

describeOnEachStore('limits', (test) => {
  test('a request over 256 kB gets a 413', async ({ ward, editor }) => {
    const items = Array(60).fill({ type: 'note', text: 'x'.repeat(4500) });
    expectRefusal(
      await createRecordClient('programs', ward).save(editor, { items }),
      413,
      'too_large',
      '256 kB',
    );
  });

  test.for([
    { field: 'title', limit: 200 },
    { field: 'body', limit: 5000 },
  ])('a $field has up to $limit characters', async ({ field, limit }, { ward, editor }) => {
    const announcement = await createRecord(editor, 'announcements', ward, { [field]: 'é'.repeat(limit) });
    const reply = await announcement.save(editor, { [field]: 'é'.repeat(limit + 1) });
    expectRefusal(reply, 400, 'invalid_input', limit.toLocaleString('en-US'));
  });

  test('a program has up to 100 items', async ({ ward, editor }) => {
    const program = await createRecord(editor, 'programs', ward, {
      items: Array(100).fill({ type: 'note' }),
    });
    expectRefusal(
      await program.save(editor, { items: Array(101).fill({ type: 'note' }) }),
      400,
      'invalid_input',
      '100',
    );
  });

  test.for([
    { resource: 'people', limit: 2000 },
    { resource: 'missionaries', limit: 500 },
    { resource: 'templates', limit: 100 },
  ] as const)(
    'a ward has up to $limit $resource, and can still edit them',
    async ({ resource, limit }, { api, ward, editor }) => {
      const record = await createRecord(editor, resource, ward);
      await insertCopies(api, resource, record.id, limit - 2);
      const saveNewRecord = () => createRecordClient(resource, ward).save(editor);

      expect(listSortedStatuses(await repeatConcurrently(2, saveNewRecord))).toEqual([200, 400]);
      expectRefusal(await saveNewRecord(), 400, 'limit_reached', limit.toLocaleString('en-US'));
      expect((await record.save(editor)).status).toBe(200);
    },
  );

  test('an import that would exceed 2,000 people adds nobody', async ({ api, ward, editor }) => {
    await insertCopies(api, 'people', (await createRecord(editor, 'people', ward)).id, 1998);
    const people = ['Zoe Park', 'Émile Roy'].map((name) => ({ id: randomUUID(), name }));
    expectRefusal(await editor.post(`/wards/${ward.id}/people`, { people }), 400, 'limit_reached', '2,000');
    expect((await editor.get(`/wards/${ward.id}/people`)).body).toHaveLength(1999);
  });

  test('an account creates up to 20 wards', async ({ nonMember }) => {
    await repeatConcurrently(20, () => requireSuccess(nonMember.post('/wards', WARD_SETTINGS)));
    expectRefusal(await nonMember.post('/wards', WARD_SETTINGS), 400, 'limit_reached', '20');
  });

  test('an account follows up to 50 wards', async ({ api, ward, nonMember }) => {
    for (let count = 0; count < 50; count += 1) {
      const creator = await createApiUser(api);
      const { code } = await requireSuccess(creator.post('/wards', WARD_SETTINGS));
      await requireSuccess(nonMember.post('/follows', { code }));
    }
    expectRefusal(await nonMember.post('/follows', { code: ward.code }), 400, 'limit_reached', '50');
  });

  test('programs page forwards with `from` and backwards with `before`', async ({ ward, editor, member }) => {
    const dates = ['2030-01-06', '2030-01-13', '2030-01-20', '2030-01-27'];
    for (const date of dates) await createPublishedRecord(editor, 'programs', ward, { date });
    const listDates = async (query: string) =>
      pluckField(await member.get(`/wards/${ward.id}/programs?limit=2&${query}`), 'date');

    expect(await listDates('from=2030-01-06')).toEqual(['2030-01-06', '2030-01-13']);
    expect(await listDates('before=2030-01-27')).toEqual(['2030-01-13', '2030-01-20']);
    expect(await listDates('')).toEqual(['2030-01-20', '2030-01-27']);
  });

  test('announcements page newest event first, and lose none that share a start', async ({
    ward,
    editor,
    member,
  }) => {
    const starts = ['03', '02', '02', '02', '01'].map((day) => `2030-02-${day}T18:00:00.000Z`);
    await repeatConcurrently(starts.length, (index) =>
      createPublishedRecord(editor, 'announcements', ward, { startsAt: starts[index] }),
    );
    const path = `/wards/${ward.id}/announcements?limit=3`;

    const firstPage = await requireSuccess(member.get(path));
    const { startsAt, id } = firstPage.at(-1);
    const announcements = [
      ...firstPage,
      ...(await requireSuccess(member.get(`${path}&before=${startsAt}&beforeId=${id}`))),
    ];
    expect(firstPage).toHaveLength(3);
    expect(announcements.map((announcement) => announcement.startsAt)).toEqual(starts);
    expect(new Set(announcements.map((announcement) => announcement.id)).size).toBe(starts.length);
  });

  test('revisions page backwards', async ({ ward, editor }) => {
    const program = createRecordClient('programs', ward);
    await repeatConcurrently(5, () => program.save(editor));
    expect(pluckField(await editor.get(`${program.path}/revisions?before=4&limit=2`), 'revision')).toEqual([
      3, 2,
    ]);
  });

  test('a page has up to 100 records', async ({ ward, member }) => {
    expectRefusal(await member.get(`/wards/${ward.id}/programs?limit=101`), 400, 'invalid_input', '100');
  });
});
