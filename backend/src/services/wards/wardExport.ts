import { listVisibleAnnouncements } from '../announcements/announcementReads';
import { listMissionaries } from '../lists/missionaries';
import { listPeople } from '../lists/people';
import { listTemplates } from '../lists/templates';
import { listPublishedPrograms, listWorkingPrograms } from '../programs/programReads';
import { listTeamMembers } from './team';
import { createForbiddenError, type WardReader } from './wardAccess';
import { toWard } from './wardReplies';

/** Everything that an admin may read. Other authors' unsubmitted drafts are not included. */
export async function exportWard(reader: WardReader) {
  const ward = await reader.repositories.wards.find(reader.wardId);
  if (!ward) throw createForbiddenError('admin');
  const unpaged = { limit: Number.MAX_SAFE_INTEGER };
  return {
    formatVersion: 1,
    exportedOn: reader.today,
    ward: toWard(ward, reader.role),
    members: await listTeamMembers(reader),
    publishedPrograms: await listPublishedPrograms(reader, unpaged),
    workingPrograms: await listWorkingPrograms(reader, unpaged),
    announcements: await listVisibleAnnouncements(reader, unpaged),
    missionaries: await listMissionaries(reader),
    people: await listPeople(reader),
    templates: await listTemplates(reader),
  };
}
