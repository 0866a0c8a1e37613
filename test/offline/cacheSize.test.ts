import { randomUUID } from 'node:crypto';
import {
  publishAnnouncement,
  saveAnnouncement,
} from '@prelude/backend/src/services/announcements/announcementWrites';
import { importPeople } from '@prelude/backend/src/services/lists/people';
import { announcementContentSchema } from '@prelude/domain/announcements/announcementSchemas';
import { expect } from 'vitest';
import { loadEarlierPage, PUBLISHED_PROGRAM_LIST } from '../../mobile/src/services/sync/earlierPages';
import { createApiUser, type Backend } from '../support/apiUser';
import { createSampleWardTeam, requireSuccess, type WardTeam } from '../support/wardTeam';
import { DAY_MS, test } from './offlineTest';

const ANDROID_STORAGE_BYTES = 6 * 1024 * 1024;
const WEEK_COUNT = 5 * 52;
const WARD_COUNT = 4;

/** Five years of weekly programs and announcements, and a ward list of over 500 people. */
async function createOldWard(api: Backend): Promise<WardTeam> {
  const team = await createSampleWardTeam(api, { pastWeekCount: WEEK_COUNT });
  const { caller } = team.editor;
  const people = Array.from({ length: 500 }, (_, index) => ({
    id: randomUUID(),
    name: `Ward member ${index}`,
    groups: [],
  }));
  await importPeople(caller, team.ward.id, { people });
  for (let weekIndex = 1; weekIndex <= WEEK_COUNT; weekIndex += 1) {
    const content = announcementContentSchema.parse({
      title: 'Ward activity',
      body: 'Bring a friend. '.repeat(20),
      startsAt: new Date(Date.now() - weekIndex * 7 * DAY_MS).toISOString(),
      wholeWard: true,
    });
    const { id } = await saveAnnouncement(caller, randomUUID(), { ...content, wardId: team.ward.id });
    await publishAnnouncement(caller, id, {});
  }
  return team;
}

test(
  'an editor of four five-year-old wards uses under half of Android’s storage',
  { timeout: 300_000 },
  async ({ api, openDevice }) => {
    const user = await createApiUser(api);
    for (let wardIndex = 0; wardIndex < WARD_COUNT; wardIndex += 1) {
      const { admin, ward } = await createOldWard(api);
      await requireSuccess(user.post('/follows', { code: ward.code }));
      await requireSuccess(admin.patch(`/wards/${ward.id}/members/${user.id}`, { role: 'editor' }));
    }

    const device = await openDevice(user);

    expect(Object.keys(device.stores.usage.getState())).toHaveLength(WARD_COUNT);
    expect(Buffer.byteLength(device.disk.dumpText())).toBeLessThan(ANDROID_STORAGE_BYTES / 2);
  },
);

test('paging through history adds nothing to the disk', async ({ api, openDevice }) => {
  const { member, ward } = await createSampleWardTeam(api, { pastWeekCount: 10 });
  const device = await openDevice(member);
  const expectedDiskText = device.disk.dumpText();

  await loadEarlierPage(device.session, PUBLISHED_PROGRAM_LIST, ward.id);

  expect(device.stores.earlierPrograms.getState()[ward.id]!.entries).toHaveLength(8);
  expect(device.disk.dumpText()).toBe(expectedDiskText);
});
