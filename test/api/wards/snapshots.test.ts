import { randomUUID } from 'node:crypto';
import {
  wardContentSchema,
  wardUsageSchema,
  wardWorkspaceSchema,
} from '@prelude/domain/wards/snapshotSchemas';
import { expect } from 'vitest';
import type { ApiUser } from '../../support/apiUser';
import { createSampleWardTeam, createWardTeam } from '../../support/wardTeam';
import { advanceClock, describeOnEachStore } from '../support/apiSuite';
import {
  createPublishedRecord,
  createRecord,
  NEXT_SUNDAY,
  repeatConcurrently,
  RESOURCES,
  SUNDAY,
} from '../support/records';

/** Reads `path`, and returns a function that reads it again with the ETag of that reply. */
async function prepareRefresh(user: ApiUser, path: string) {
  const etag = (await user.get(path)).headers.get('etag')!;
  return () => user.get(path, { 'if-none-match': etag });
}

describeOnEachStore('ward snapshots', (test) => {
  test('the account’s refresh is a 304 until its role changes', async ({ ward, admin, member }) => {
    const refresh = await prepareRefresh(member, '/me');
    expect(await refresh()).toMatchObject({ status: 304, text: '' });

    await admin.patch(`/wards/${ward.id}/members/${member.id}`, { role: 'editor' });
    expect((await refresh()).body.follows).toMatchObject([{ role: 'editor' }]);
  });

  test('access checks made at once each get their own result', async ({ api, ward, admin, member }) => {
    const { wards } = api.context.database.repositories;
    const results = await Promise.all([
      wards.findAccess('unknown-token-hash', ward.id),
      wards.findAccess(member.caller.tokenHash, ward.id),
      wards.findAccess(admin.caller.tokenHash, randomUUID()),
      wards.findAccess(admin.caller.tokenHash, ward.id),
      wards.findAccess(member.caller.tokenHash, ward.id),
    ]);

    expect(results.map((access) => access?.role)).toEqual([undefined, 'member', null, 'admin', 'member']);
  });

  test('a member’s refresh is a 304 until something is published', async ({ ward, editor, member }) => {
    const refresh = await prepareRefresh(member, `/wards/${ward.id}/content`);
    const program = await createRecord(editor, 'programs', ward);
    expect(await refresh()).toMatchObject({ status: 304, text: '' });

    await program.publish(editor);
    expect((await refresh()).body.programs).toMatchObject([{ id: program.id }]);
  });

  test.for(['programs', 'announcements'] as const)(
    'deleting from published %s changes the ETag',
    async (resource, { ward, editor, member }) => {
      const record = await createPublishedRecord(editor, resource, ward);
      const refresh = await prepareRefresh(member, `/wards/${ward.id}/content`);
      await editor.delete(record.path);
      expect((await refresh()).body[resource]).toEqual([]);
    },
  );

  test.for(['programs', 'announcements', 'people', 'templates'] as const)(
    'saving to %s changes the workspace’s ETag',
    async (resource, { ward, editor }) => {
      const refresh = await prepareRefresh(editor, `/wards/${ward.id}/workspace`);
      const { id } = await createRecord(editor, resource, ward);
      expect((await refresh()).body[resource]).toMatchObject([{ id }]);
    },
  );

  test('an author’s new name changes the ETag', async ({ ward, editor, member }) => {
    await createPublishedRecord(editor, 'announcements', ward);
    const refresh = await prepareRefresh(member, `/wards/${ward.id}/content`);
    await editor.patch('/me', { displayName: 'Joy Okafor' });
    expect((await refresh()).body.announcements).toMatchObject([{ authorName: 'Joy Okafor' }]);
  });

  test('an editor demoted to auxiliary leader gets a workspace without editors’ records', async ({
    ward,
    admin,
    editor,
  }) => {
    for (const resource of RESOURCES) await createRecord(admin, resource, ward);
    const refresh = await prepareRefresh(editor, `/wards/${ward.id}/workspace`);
    await admin.patch(`/wards/${ward.id}/members/${editor.id}`, { role: 'auxiliary', auxGroup: 'RS' });
    expect((await refresh()).body).toMatchObject({
      programs: [],
      announcements: [],
      people: [],
      templates: [],
    });
  });

  test('the content has the upcoming programs and the last two past ones', async ({
    ward,
    editor,
    member,
  }) => {
    const dates = ['2029-12-23', '2029-12-30', '2030-01-06', SUNDAY, NEXT_SUNDAY];
    for (const date of dates) await createPublishedRecord(editor, 'programs', ward, { date });
    expect((await member.get(`/wards/${ward.id}/content`)).body).toMatchObject({
      programs: dates.slice(1).map((date) => ({ date })),
      hasEarlierPrograms: true,
    });
  });

  test('each ward’s ETag changes at midnight in its own zone', async ({ api, team }) => {
    const teams = [team, await createWardTeam(api, { timeZone: 'Asia/Kathmandu' })];
    api.clock.now = new Date('2030-01-09T23:59:59.999+05:45');
    const refreshes = await Promise.all(
      teams.map(({ member, ward }) => prepareRefresh(member, `/wards/${ward.id}/content`)),
    );

    advanceClock(api, 1);
    expect(await Promise.all(refreshes.map((refresh) => refresh()))).toMatchObject([
      { status: 304 },
      { status: 200 },
    ]);
  });

  test('the content has an event in progress and the last ten past ones', async ({
    ward,
    editor,
    member,
  }) => {
    await repeatConcurrently(11, () =>
      createPublishedRecord(editor, 'announcements', ward, { startsAt: '2030-01-05T18:00:00Z' }),
    );
    const interval = { startsAt: '2029-12-01T18:00:00Z', endsAt: '2030-01-31T18:00:00Z' };
    const { id } = await createPublishedRecord(editor, 'announcements', ward, interval);

    const { body } = await member.get(`/wards/${ward.id}/content`);
    expect(body.announcements).toHaveLength(11);
    expect(body.announcements[0].id).toBe(id);
    expect(body.hasEarlierAnnouncements).toBe(true);
  });

  test('each snapshot of a sample ward has exactly the fields of its schema', async ({ api }) => {
    const { ward, editor } = await createSampleWardTeam(api);
    const schemas = { content: wardContentSchema, workspace: wardWorkspaceSchema, usage: wardUsageSchema };
    for (const [name, schema] of Object.entries(schemas)) {
      const { body } = await editor.get(`/wards/${ward.id}/${name}`);
      expect(body.programs).not.toEqual([]);
      expect(body).toEqual(schema.parse(body));
    }
  });
});
