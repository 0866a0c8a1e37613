import { compareNewestEventFirst, isPastEvent } from '@prelude/domain/announcements/announcementSchedule';
import type { Announcement } from '@prelude/domain/announcements/announcementSchemas';
import { useMemo } from 'react';
import { ANNOUNCEMENT_LIST } from '../../services/sync/earlierPages';
import { useAccount, useSession } from '../useSession';
import { useWard, useWardEntry } from '../useWard';
import { useEarlierPages } from './useEarlierPages';
import { useLocalRecords } from './useLocalRecords';

/** Every announcement that this user may see, newest event first. */
export function useAnnouncements() {
  const { stores } = useSession();
  const { id: authorId, displayName: authorName } = useAccount();
  const content = useWardEntry(stores.content)?.body;
  const unpublished = useWardEntry(stores.workspace)?.body.announcements;
  const { entries, paging } = useEarlierPages(ANNOUNCEMENT_LIST, content?.hasEarlierAnnouncements);

  const serverAnnouncements = useMemo(() => {
    const earlierPublished = (entries ?? []).filter(({ status }) => status === 'published');
    return [...earlierPublished, ...(unpublished ?? []), ...(content?.announcements ?? [])];
  }, [entries, unpublished, content]);
  const newFields = useMemo(
    () => ({ status: 'draft' as const, rejectReason: null, publishedAt: null, authorId, authorName }),
    [authorId, authorName],
  );
  const localAnnouncements = useLocalRecords<Announcement>('announcement', serverAnnouncements, newFields);

  const lists = useMemo(() => {
    const announcements = [...localAnnouncements].sort(compareNewestEventFirst);
    return {
      announcements,
      published: announcements.filter(({ status }) => status === 'published'),
      submitted: announcements.filter(({ status }) => status === 'submitted'),
    };
  }, [localAnnouncements]);
  return { ...lists, paging };
}

/** The coming events among `published` that someone else posted after the user last read the list. */
export function useUnreadAnnouncements(published: readonly Announcement[]): Announcement[] {
  const { stores, userId } = useSession();
  const { today, ward } = useWard();
  const seenUntil = useWardEntry(stores.wardViews)?.announcementsSeenUntil ?? '';
  return published.filter(
    (entry) =>
      (entry.publishedAt ?? '') > seenUntil &&
      entry.authorId !== userId &&
      !isPastEvent(entry, today, ward.timeZone),
  );
}
