import type { Announcement, AnnouncementContent } from '@prelude/domain/announcements/announcementSchemas';
import type {
  PublishRequest,
  SaveRequest,
  WriteMetadata,
  WriteReply,
} from '@prelude/domain/writes/writeSchemas';
import type { StoredAnnouncement } from '../../ports/recordRepositories';
import type { Caller } from '../context';
import type { RecordKind } from '../records/recordKind';
import { buildNextHeader, splitSaveRequest, storeRecord } from '../records/recordStorage';
import {
  assertRevisionUnchanged,
  runRecordSave,
  runStatusChange,
  type RecordWrite,
} from '../records/recordWrites';
import { RefusalError } from '../refusalError';
import { toAnnouncement } from './announcementReads';
import { ANNOUNCEMENT_KIND, assertAudienceAllowed, assertAuthor } from './announcementRules';

type AnnouncementWrite = RecordWrite<StoredAnnouncement | undefined>;
type AnnouncementReply = Promise<WriteReply<Announcement>>;

const REVIEW_KIND: RecordKind<StoredAnnouncement> = { ...ANNOUNCEMENT_KIND, minimumRole: 'editor' };

async function buildReply(
  { repositories, outcome }: AnnouncementWrite,
  announcement: StoredAnnouncement,
): AnnouncementReply {
  const author = announcement.authorId ? await repositories.users.find(announcement.authorId) : undefined;
  return { ...toAnnouncement({ ...announcement, authorName: author?.displayName ?? null }), outcome };
}

async function storeIfLatest(write: AnnouncementWrite, announcement: StoredAnnouncement): AnnouncementReply {
  if (write.stored && write.outcome === 'superseded') return buildReply(write, write.stored);
  await storeRecord(write, ANNOUNCEMENT_KIND, announcement);
  return buildReply(write, announcement);
}

export function saveAnnouncement(
  caller: Caller,
  id: string,
  request: SaveRequest<AnnouncementContent>,
): AnnouncementReply {
  const { target, content } = splitSaveRequest(id, request);
  return runRecordSave(caller, ANNOUNCEMENT_KIND, target, (write) => {
    assertAudienceAllowed(content, write.membership);
    return storeIfLatest(write, {
      ...(write.stored ?? {
        status: 'draft',
        rejectReason: null,
        authorId: caller.userId,
        publishedAt: null,
      }),
      ...content,
      ...buildNextHeader(write),
      startsAt: new Date(content.startsAt),
      endsAt: content.endsAt === null ? null : new Date(content.endsAt),
    });
  });
}

export function submitAnnouncement(caller: Caller, id: string, request: WriteMetadata): AnnouncementReply {
  return runStatusChange(caller, ANNOUNCEMENT_KIND, { ...request, id }, (write) => {
    const { stored, membership } = write;
    assertAuthor(stored, membership);
    if (stored.status === 'published') {
      throw new RefusalError(409, 'wrong_status', 'This announcement is already published.');
    }
    assertAudienceAllowed(stored, membership);
    return storeIfLatest(write, { ...stored, status: 'submitted', rejectReason: null });
  });
}

export function publishAnnouncement(caller: Caller, id: string, request: PublishRequest): AnnouncementReply {
  const target = { ...request, id, baseRevision: request.revision ?? request.baseRevision };
  return runStatusChange(caller, REVIEW_KIND, target, async (write) => {
    const { repositories, stored, membership, now } = write;
    if (stored.status === 'draft') assertAuthor(stored, membership);
    if (stored.status === 'rejected' && stored.authorId !== caller.userId) {
      throw new RefusalError(
        409,
        'wrong_status',
        'This announcement was rejected. Its author can submit it again.',
      );
    }
    assertRevisionUnchanged(stored, target.baseRevision);
    if (stored.status === 'published' || write.outcome === 'superseded') return buildReply(write, stored);

    if (caller.pushSender) await repositories.deliveries.enqueue(id);
    const { savedAt } = buildNextHeader(write);
    return storeIfLatest(write, {
      ...stored,
      savedAt,
      status: 'published',
      rejectReason: null,
      publishedAt: now,
    });
  });
}

export function rejectAnnouncement(
  caller: Caller,
  id: string,
  request: WriteMetadata & { reason: string },
): AnnouncementReply {
  return runStatusChange(caller, REVIEW_KIND, { ...request, id }, (write) => {
    if (write.stored.status === 'draft') assertAuthor(write.stored, write.membership);
    if (write.stored.status !== 'submitted') {
      throw new RefusalError(409, 'wrong_status', 'This announcement is no longer waiting for review.');
    }
    return storeIfLatest(write, { ...write.stored, status: 'rejected', rejectReason: request.reason });
  });
}
