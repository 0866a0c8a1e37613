import { includesRole } from '@prelude/domain/access/roles';
import type { Announcement, AnnouncementStatus } from '@prelude/domain/announcements/announcementSchemas';
import type { AnnouncementQuery, StoredAnnouncement } from '../../ports/recordRepositories';
import { FORMER_MEMBER_NAME, toRecordReply } from '../records/recordReplies';
import type { WardReader } from '../wards/wardAccess';

const UNPUBLISHED_ANNOUNCEMENT_COUNT = 500;

export function toAnnouncement(stored: StoredAnnouncement & { authorName: string | null }): Announcement {
  return {
    ...toRecordReply(stored),
    startsAt: stored.startsAt.toISOString(),
    endsAt: stored.endsAt?.toISOString() ?? null,
    publishedAt: stored.publishedAt?.toISOString() ?? null,
    authorName: stored.authorName ?? FORMER_MEMBER_NAME,
  };
}

export async function queryAnnouncements(
  reader: WardReader,
  query: AnnouncementQuery,
): Promise<Announcement[]> {
  const announcements = await reader.repositories.announcements.list(reader.wardId, query);
  return announcements.map(toAnnouncement);
}

function getReviewableStatuses({ role }: WardReader): AnnouncementStatus[] {
  return includesRole(role, 'editor') ? ['submitted'] : [];
}

export function listUnpublishedAnnouncements(reader: WardReader): Promise<Announcement[]> {
  const statuses = getReviewableStatuses(reader);
  return queryAnnouncements(reader, {
    statuses,
    authorId: reader.userId,
    limit: UNPUBLISHED_ANNOUNCEMENT_COUNT,
  });
}

export function listVisibleAnnouncements(
  reader: WardReader,
  page: Pick<AnnouncementQuery, 'cursor' | 'limit'>,
): Promise<Announcement[]> {
  const statuses: AnnouncementStatus[] = ['published', ...getReviewableStatuses(reader)];
  return queryAnnouncements(reader, { ...page, statuses, authorId: reader.userId });
}
