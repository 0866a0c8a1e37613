import { randomUUID } from 'node:crypto';
import { DAY_MS, MINUTE_MS } from '@prelude/backend/src/services/durations';
import { describe, expect } from 'vitest';
import type { ApiUser } from '../../support/apiUser';
import type { InProcessApi } from '../../support/inProcessApi';
import { requireSuccess, type WardTeam } from '../../support/wardTeam';
import { advanceClock, describeOnEachStore } from '../support/apiSuite';
import { expectRefusal, pluckField } from '../support/assertions';
import {
  CONTENT_BY_RESOURCE,
  createRecord,
  createRecordClient,
  createSubmittedAnnouncement,
  repeatConcurrently,
  RESOURCES,
} from '../support/records';

const TEXT_FIELD_BY_RESOURCE = {
  programs: 'theme',
  announcements: 'title',
  missionaries: 'name',
  people: 'name',
  templates: 'name',
};

describeOnEachStore('queued writes', (test) => {
  describe.each(RESOURCES)('to %s', (resource) => {
    const field = TEXT_FIELD_BY_RESOURCE[resource];

    /** A record at revision 1 that was saved a week ago, and that any editor may change. */
    async function createSharedRecord(api: InProcessApi, { ward, editor }: WardTeam) {
      const record = await (resource === 'announcements'
        ? createSubmittedAnnouncement(editor, ward)
        : createRecord(editor, resource, ward));
      advanceClock(api, 7 * DAY_MS);
      return {
        path: record.path,
        saveText: (user: ApiUser, text: string, metadata: object = {}) =>
          record.save(user, {
            [field]: text,
            writeId: randomUUID(),
            baseRevision: 1,
            savedAgoMs: 0,
            ...metadata,
          }),
        listTexts: async () =>
          pluckField(await editor.get(`/wards/${ward.id}/${resource}?view=working`), field),
      };
    }

    test('an earlier save that arrives later is superseded', async ({ api, team, admin, editor }) => {
      const record = await createSharedRecord(api, team);
      await record.saveText(admin, 'Saturday');
      const { body } = await record.saveText(editor, 'Tuesday', { savedAgoMs: 4 * DAY_MS });

      expect(body).toMatchObject({ outcome: 'superseded', [field]: 'Saturday' });
      expect(await record.listTexts()).toEqual(['Saturday']);
    });

    test('a later save overwrites another editor’s, and reports it', async ({ api, team, admin, editor }) => {
      const record = await createSharedRecord(api, team);
      await record.saveText(admin, 'Tuesday', { savedAgoMs: 4 * DAY_MS });
      const { body } = await record.saveText(editor, 'Friday', { savedAgoMs: DAY_MS });

      expect(body.outcome).toBe('overwrote');
      expect(await record.listTexts()).toEqual(['Friday']);
    });

    test('an editor’s own saves in a row are no conflict', async ({ api, team, editor }) => {
      const record = await createSharedRecord(api, team);
      await record.saveText(editor, 'First', { savedAgoMs: 2 * MINUTE_MS });
      const { body } = await record.saveText(editor, 'Second', { savedAgoMs: MINUTE_MS });
      expect(body).toMatchObject({ outcome: 'applied', revision: 3, [field]: 'Second' });
    });

    test('a repeated writeId changes nothing and gets the first reply', async ({
      api,
      team,
      admin,
      editor,
    }) => {
      const record = await createSharedRecord(api, team);
      const writeId = randomUUID();
      const firstReply = await record.saveText(editor, 'First', { writeId });
      await record.saveText(admin, 'Second', { baseRevision: 2 });

      expect((await record.saveText(editor, 'First', { writeId })).body).toEqual(firstReply.body);
      expect(await record.listTexts()).toEqual(['Second']);
    });

    test('concurrent requests with one writeId are applied once', async ({ api, team, editor }) => {
      const record = await createSharedRecord(api, team);
      const writeId = randomUUID();
      const replies = await repeatConcurrently(3, () => record.saveText(editor, 'Once', { writeId }));
      expect(replies.map(({ body }) => body.revision)).toEqual([2, 2, 2]);
    });

    test('a save never recreates a deleted record', async ({ api, team, admin, editor }) => {
      const record = await createSharedRecord(api, team);
      await admin.delete(record.path);
      expectRefusal(await record.saveText(editor, 'Recreated'), 409, 'deleted');
      expect(await record.listTexts()).toEqual([]);
    });

    test('a queued deletion does not delete a later save', async ({ api, team, admin, editor }) => {
      const record = await createSharedRecord(api, team);
      await record.saveText(admin, 'Saturday');
      const { body } = await editor.delete(record.path, { baseRevision: 1, savedAgoMs: 4 * DAY_MS });

      expect(body.outcome).toBe('superseded');
      expect(await record.listTexts()).toEqual(['Saturday']);
    });

    test('deleting a deleted record succeeds', async ({ api, team, admin, editor }) => {
      const record = await createSharedRecord(api, team);
      await admin.delete(record.path);
      expect((await editor.delete(record.path)).status).toBe(200);
    });
  });

  describe.each(['programs', 'announcements'] as const)('to published %s', (resource) => {
    test('a queued deletion does not delete what was published later', async ({
      api,
      ward,
      editor,
      member,
    }) => {
      const record = await createRecord(editor, resource, ward);
      advanceClock(api, 7 * DAY_MS);
      await record.publish(editor);
      const { body } = await editor.delete(record.path, { baseRevision: 1, savedAgoMs: 4 * DAY_MS });

      expect(body.outcome).toBe('superseded');
      expect(pluckField(await member.get(`/wards/${ward.id}/${resource}`), 'id')).toEqual([record.id]);
    });

    test('a deletion queued behind a Publish is applied', async ({ api, ward, editor, member }) => {
      const record = await createRecord(editor, resource, ward);
      advanceClock(api, 7 * DAY_MS);
      await requireSuccess(record.publish(editor, { revision: 1, savedAgoMs: 2 * DAY_MS }));
      await editor.delete(record.path, { baseRevision: 1, savedAgoMs: DAY_MS });
      expect((await member.get(`/wards/${ward.id}/${resource}`)).body).toEqual([]);
    });
  });

  test('another user’s writeId does not return their reply', async ({ ward, editor, auxiliary }) => {
    const writeId = randomUUID();
    await createRecord(editor, 'programs', ward, { writeId });
    const announcement = createRecordClient('announcements', ward);
    expect((await announcement.save(auxiliary, { writeId })).body.id).toBe(announcement.id);
  });

  test('a repeated creation without an id makes one announcement', async ({ ward, editor }) => {
    const path = `/wards/${ward.id}/announcements`;
    const body = { ...CONTENT_BY_RESOURCE.announcements, writeId: randomUUID() };
    await repeatConcurrently(2, () => editor.post(path, body));
    expect((await editor.get(path)).body).toHaveLength(1);
  });
});
