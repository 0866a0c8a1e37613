import { DAY_MS, HOUR_MS } from '@prelude/backend/src/services/durations';
import { expect } from 'vitest';
import { advanceClock, describeOnEachStore } from '../support/apiSuite';
import { expectRefusal, pluckField } from '../support/assertions';
import {
  createPublishedRecord,
  createRecord,
  createRecordClient,
  repeatConcurrently,
} from '../support/records';

describeOnEachStore('program publishing', (test) => {
  test('members read a program only once it is published', async ({ ward, editor, member }) => {
    const program = await createRecord(editor, 'programs', ward);
    expect((await member.get(`/wards/${ward.id}/programs?from=`)).body).toEqual([]);
    expectRefusal(await member.get(`/wards/${ward.id}${program.path}`), 404, 'not_found');

    await program.publish(editor);
    expect((await member.get(`/wards/${ward.id}/programs?from=`)).body).toMatchObject([
      { ...program.content, status: 'published' },
    ]);
  });

  test('a program without items can be saved but not published', async ({ ward, editor }) => {
    const program = await createRecord(editor, 'programs', ward, { items: [] });
    expectRefusal(await program.publish(editor), 409, 'no_items', 'at least one item');
  });

  test('a save cannot set the status or the author', async ({ ward, admin, editor }) => {
    const { body } = await createRecordClient('programs', ward).save(editor, {
      status: 'published',
      updatedBy: admin.id,
    });
    expect(body).toMatchObject({ status: 'draft', updatedBy: editor.id });
  });

  test('saving a published program changes nothing for members until Publish', async ({
    ward,
    editor,
    member,
  }) => {
    const program = await createPublishedRecord(editor, 'programs', ward, { theme: 'Faith' });
    const listThemes = async () => pluckField(await member.get(`/wards/${ward.id}/programs`), 'theme');

    const { body } = await program.save(editor, { theme: 'Hope' });
    expect(body).toMatchObject({ revision: 2, publishedRevision: 1, hasUnpublishedChanges: true });
    expect(await listThemes()).toEqual(['Faith']);

    expect((await program.publish(editor, { revision: 2 })).body.hasUnpublishedChanges).toBe(false);
    expect(await listThemes()).toEqual(['Hope']);
  });

  test('Publish is refused if the revision has changed since the editor saw it', async ({
    ward,
    admin,
    editor,
  }) => {
    const program = await createRecord(editor, 'programs', ward);
    await program.save(admin);
    expectRefusal(await program.publish(editor, { revision: 1 }), 409, 'revision_changed');
  });

  test('Unpublish hides the program and keeps the working copy', async ({ ward, editor, member }) => {
    const program = await createPublishedRecord(editor, 'programs', ward);
    expect((await editor.post(`${program.path}/unpublish`)).body).toMatchObject({
      ...program.content,
      status: 'draft',
    });
    expect((await member.get(`/wards/${ward.id}/programs`)).body).toEqual([]);
  });

  test('a queued Publish does not undo a later Unpublish', async ({ api, ward, admin, editor }) => {
    const program = await createPublishedRecord(editor, 'programs', ward);
    advanceClock(api, 2 * HOUR_MS);
    await admin.post(`${program.path}/unpublish`);
    const { body } = await program.publish(editor, { revision: 1, savedAgoMs: HOUR_MS });
    expect(body).toMatchObject({ outcome: 'superseded', status: 'draft' });
  });

  test('a Publish queued behind a losing save does not run', async ({ api, ward, admin, editor }) => {
    const program = await createRecord(editor, 'programs', ward);
    advanceClock(api, 2 * DAY_MS);
    await program.save(admin, { baseRevision: 1 });
    await program.save(editor, { baseRevision: 1, savedAgoMs: DAY_MS });
    expectRefusal(
      await program.publish(editor, { revision: 1, savedAgoMs: DAY_MS }),
      409,
      'revision_changed',
    );
  });

  test('the history keeps every save, a losing one too, newest first', async ({
    api,
    ward,
    admin,
    editor,
  }) => {
    const program = await createRecord(editor, 'programs', ward, { theme: 'First' });
    advanceClock(api, 2 * DAY_MS);
    await program.save(admin, { theme: 'Latest', baseRevision: 1 });
    await program.save(editor, { theme: 'Queued', baseRevision: 1, savedAgoMs: DAY_MS });

    expect((await editor.get(`${program.path}/revisions`)).body).toMatchObject([
      { revision: 3, superseded: true, savedByName: 'Joy Tanner', content: { theme: 'Queued' } },
      { revision: 2, superseded: false, savedByName: 'Daniel Reyes', content: { theme: 'Latest' } },
      { revision: 1, superseded: false, savedByName: 'Joy Tanner', content: { theme: 'First' } },
    ]);
  });

  test('concurrent saves each get their own revision', async ({ ward, editor }) => {
    const program = createRecordClient('programs', ward);
    await repeatConcurrently(5, () => program.save(editor));
    expect(pluckField(await editor.get(`${program.path}/revisions`), 'revision')).toEqual([5, 4, 3, 2, 1]);
  });
});
