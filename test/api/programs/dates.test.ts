import { expect } from 'vitest';
import { createWardTeam, requireSuccess } from '../../support/wardTeam';
import { advanceClock, describeOnEachStore } from '../support/apiSuite';
import { expectRefusal, listSortedStatuses, pluckField } from '../support/assertions';
import {
  createPublishedRecord,
  createRecord,
  createRecordClient,
  NEXT_SUNDAY,
  repeatConcurrently,
  SUNDAY,
} from '../support/records';

const NEW_MEETING_TIME = { meetingTime: '10:30', moveUpcomingPrograms: true };

describeOnEachStore('program dates', (test) => {
  test('a date is unique in a ward, even in concurrent requests', async ({ ward, editor }) => {
    const replies = await repeatConcurrently(3, () => createRecordClient('programs', ward).save(editor));
    expect(listSortedStatuses(replies)).toEqual([200, 409, 409]);
  });

  test('a program reserves both its working and its published date', async ({ ward, editor }) => {
    const program = await createPublishedRecord(editor, 'programs', ward, { date: SUNDAY });
    await program.save(editor, { date: NEXT_SUNDAY });

    const otherProgram = createRecordClient('programs', ward);
    expectRefusal(await otherProgram.save(editor, { date: SUNDAY }), 409, 'date_taken', '13');
    expectRefusal(await otherProgram.save(editor, { date: NEXT_SUNDAY }), 409, 'date_taken', '20');
  });

  test('publishing a moved program releases its old date', async ({ ward, editor }) => {
    const program = await createPublishedRecord(editor, 'programs', ward);
    await program.save(editor, { date: NEXT_SUNDAY });
    await program.publish(editor);
    expect((await createRecordClient('programs', ward).save(editor)).status).toBe(200);
  });

  test('deleting a program releases its date', async ({ ward, editor }) => {
    const program = await createPublishedRecord(editor, 'programs', ward);
    await editor.delete(program.path);
    expect((await createRecordClient('programs', ward).save(editor)).status).toBe(200);
  });

  test('any date is allowed, and programs are listed by date', async ({ ward, editor, member }) => {
    const dates = ['2032-02-29', '1999-12-31', '2030-03-10', '2030-01-09'];
    for (const date of dates) await createPublishedRecord(editor, 'programs', ward, { date });
    expect(pluckField(await member.get(`/wards/${ward.id}/programs`), 'date')).toEqual(dates.toSorted());
  });

  test.for([
    { timeZone: 'Pacific/Honolulu', midnight: '2030-01-14T10:00:00Z' },
    { timeZone: 'Pacific/Tongatapu', midnight: '2030-01-13T11:00:00Z' },
  ])('a program becomes past at midnight in $timeZone', async ({ timeZone, midnight }, { api }) => {
    const { ward, editor } = await createWardTeam(api, { timeZone });
    await createPublishedRecord(editor, 'programs', ward, { date: SUNDAY });
    const listPastPrograms = async () => (await editor.get(`/wards/${ward.id}/usage`)).body.programs;

    api.clock.now = new Date(Date.parse(midnight) - 1);
    expect(await listPastPrograms()).toEqual([]);
    advanceClock(api, 1);
    expect(await listPastPrograms()).toMatchObject([{ date: SUNDAY, hymnNumbers: [2] }]);
  });

  test('a new meeting time moves only upcoming programs at the old time', async ({
    ward,
    admin,
    editor,
    member,
  }) => {
    await createPublishedRecord(editor, 'programs', ward, { date: '2030-01-06' });
    await createPublishedRecord(editor, 'programs', ward, { date: SUNDAY });
    await createPublishedRecord(editor, 'programs', ward, { date: NEXT_SUNDAY, time: '14:00' });

    await admin.patch(`/wards/${ward.id}`, NEW_MEETING_TIME);
    expect(pluckField(await member.get(`/wards/${ward.id}/programs`), 'time')).toEqual([
      '09:00',
      '10:30',
      '14:00',
    ]);
  });

  test('a new meeting time publishes nothing that was unpublished', async ({
    ward,
    admin,
    editor,
    member,
  }) => {
    const editedProgram = await createPublishedRecord(editor, 'programs', ward);
    await editedProgram.save(editor, { theme: 'Unpublished theme' });
    await createPublishedRecord(editor, 'programs', ward, { date: NEXT_SUNDAY });
    await createRecord(editor, 'programs', ward, { date: '2030-01-27' });

    await admin.patch(`/wards/${ward.id}`, NEW_MEETING_TIME);
    expect(pluckField(await member.get(`/wards/${ward.id}/programs`), 'theme')).toEqual(['', '']);
    expect((await editor.get(`/wards/${ward.id}/programs?view=working`)).body).toMatchObject([
      { time: '10:30', status: 'published', hasUnpublishedChanges: true },
      { time: '10:30', status: 'published', hasUnpublishedChanges: false },
      { time: '10:30', status: 'draft' },
    ]);
  });

  test('a new meeting time moves nothing unless asked to', async ({ ward, admin, editor, member }) => {
    await createPublishedRecord(editor, 'programs', ward);
    await requireSuccess(admin.patch(`/wards/${ward.id}`, { meetingTime: '10:30' }));
    expect(pluckField(await member.get(`/wards/${ward.id}/programs`), 'time')).toEqual(['09:00']);
  });
});
