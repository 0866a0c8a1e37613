import { includesRole } from '@prelude/domain/access/roles';
import { LIMITS } from '@prelude/domain/limits';
import { summarizeUsage } from '@prelude/domain/programs/programUsage';
import { toInstant } from '@prelude/domain/time/zonedTime';
import type { WardContent, WardUsage, WardWorkspace } from '@prelude/domain/wards/snapshotSchemas';
import type { DateRange } from '../../ports/recordRepositories';
import { listUnpublishedAnnouncements, queryAnnouncements } from '../announcements/announcementReads';
import { listMissionaries } from '../lists/missionaries';
import { listPeople } from '../lists/people';
import { listTemplates } from '../lists/templates';
import { listPublishedPrograms, listWorkingPrograms } from '../programs/programReads';
import type { WardReader } from './wardAccess';

// These bounds keep a snapshot, and so the device cache, from growing with a ward's age.
const PAST_PROGRAM_COUNT = 2;
const PAST_ANNOUNCEMENT_COUNT = 10;
const UPCOMING_ANNOUNCEMENT_COUNT = 500;
const USAGE_PROGRAM_COUNT = 5 * 53;

async function loadProgramWindow<Entry>(
  reader: WardReader,
  listPrograms: (reader: WardReader, range: DateRange) => Promise<Entry[]>,
) {
  const [past, upcoming] = await Promise.all([
    listPrograms(reader, { before: reader.today, limit: PAST_PROGRAM_COUNT + 1 }),
    listPrograms(reader, { from: reader.today, limit: LIMITS.pageSize }),
  ]);
  return {
    programs: [...past.slice(-PAST_PROGRAM_COUNT), ...upcoming],
    hasEarlierPrograms: past.length > PAST_PROGRAM_COUNT,
  };
}

async function loadAnnouncementWindow(reader: WardReader) {
  const midnight = toInstant(reader.today, '00:00', reader.timeZone);
  const [upcoming, past] = await Promise.all([
    queryAnnouncements(reader, {
      statuses: ['published'],
      endsOnOrAfter: midnight,
      limit: UPCOMING_ANNOUNCEMENT_COUNT,
    }),
    queryAnnouncements(reader, {
      statuses: ['published'],
      endsBefore: midnight,
      limit: PAST_ANNOUNCEMENT_COUNT + 1,
    }),
  ]);
  return {
    announcements: [...upcoming, ...past.slice(0, PAST_ANNOUNCEMENT_COUNT)],
    hasEarlierAnnouncements: past.length > PAST_ANNOUNCEMENT_COUNT,
  };
}

export async function loadWardContent(reader: WardReader): Promise<WardContent> {
  const [programWindow, announcementWindow, missionaries] = await Promise.all([
    loadProgramWindow(reader, listPublishedPrograms),
    loadAnnouncementWindow(reader),
    listMissionaries(reader),
  ]);
  return { ...programWindow, ...announcementWindow, missionaries };
}

export async function loadWardWorkspace(reader: WardReader): Promise<WardWorkspace> {
  const announcements = await listUnpublishedAnnouncements(reader);
  if (!includesRole(reader.role, 'editor')) {
    return { announcements, programs: [], hasEarlierPrograms: false, people: [], templates: [] };
  }
  const [programWindow, people, templates] = await Promise.all([
    loadProgramWindow(reader, listWorkingPrograms),
    listPeople(reader),
    listTemplates(reader),
  ]);
  return { announcements, ...programWindow, people, templates };
}

export async function loadWardUsage(reader: WardReader): Promise<WardUsage> {
  const programs = await listPublishedPrograms(reader, { before: reader.today, limit: USAGE_PROGRAM_COUNT });
  return { programs: programs.map((program) => summarizeUsage(program.id, program)) };
}
