import { requireSuccess, WARD_SETTINGS } from '../../support/wardTeam';
import { describeOnEachStore } from '../support/apiSuite';
import { expectRefusal } from '../support/assertions';
import {
  CONTENT_BY_RESOURCE,
  createPublishedRecord,
  createRecord,
  createRecordClient,
  RESOURCES,
} from '../support/records';

describeOnEachStore('ids of another ward in a body', (test) => {
  test.for(RESOURCES)(
    'naming one’s own wardId does not give access to %s',
    async (resource, { ward, editor, nonMember }) => {
      const ownWard = await requireSuccess(nonMember.post('/wards', WARD_SETTINGS));
      const record = await createRecord(editor, resource, ward);
      expectRefusal(await record.save(nonMember, { wardId: ownWard.id }), 403, 'forbidden');
    },
  );

  test('a new announcement cannot take the id of another ward’s', async ({ ward, editor, nonMember }) => {
    const ownWard = await requireSuccess(nonMember.post('/wards', WARD_SETTINGS));
    const { id } = await createPublishedRecord(editor, 'announcements', ward);
    const reply = await nonMember.post(`/wards/${ownWard.id}/announcements`, {
      ...CONTENT_BY_RESOURCE.announcements,
      id,
    });
    expectRefusal(reply, 403, 'forbidden');
  });

  test('a new ward cannot take the id of an existing one', async ({ ward, member }) => {
    expectRefusal(await member.post('/wards', { ...WARD_SETTINGS, id: ward.id }), 403, 'forbidden');
  });

  test('a program cannot name a person of another ward', async ({ ward, editor, nonMember }) => {
    const ownWard = await requireSuccess(nonMember.post('/wards', WARD_SETTINGS));
    const person = await createRecord(editor, 'people', ward);
    const items = [{ type: 'speaker', personId: person.id }];
    expectRefusal(await createRecordClient('programs', ownWard).save(nonMember, { items }), 403, 'forbidden');
  });

  test('another ward’s program is not found through one’s own ward', async ({ ward, editor, nonMember }) => {
    const ownWard = await requireSuccess(nonMember.post('/wards', WARD_SETTINGS));
    const { id } = await createPublishedRecord(editor, 'programs', ward);
    expectRefusal(await nonMember.get(`/wards/${ownWard.id}/programs/${id}`), 404, 'not_found');
    expectRefusal(await nonMember.get(`/wards/${ownWard.id}/programs/${id}?view=working`), 404, 'not_found');
    expectRefusal(
      await nonMember.patch(`/follows/${ownWard.id}`, { lastViewedProgramId: id }),
      404,
      'not_found',
    );
  });
});
