import type { Announcement } from '@prelude/domain/announcements/announcementSchemas';
import { computeSeenUntil } from '@prelude/domain/announcements/readMarks';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useSession } from '../../hooks/useSession';
import { useWard } from '../../hooks/useWard';
import { updateWardView } from '../../services/sync/wardViews';

const READ_TIMEOUT_MS = 20_000;

/** Marks the `shown` ones among `unread` as read when the user leaves the screen, or has had it open for a while. */
export function useMarkAsRead(unread: readonly Announcement[], shown: readonly Announcement[]): void {
  const session = useSession();
  const { wardId } = useWard();
  const isFocused = useIsFocused();

  const markAsRead = useEffectEvent(() => {
    const announcementsSeenUntil = computeSeenUntil(unread, shown);
    if (announcementsSeenUntil) void updateWardView(session, wardId, { announcementsSeenUntil });
  });
  useEffect(() => {
    if (!isFocused) return undefined;
    const timer = setTimeout(() => markAsRead(), READ_TIMEOUT_MS);
    return () => {
      clearTimeout(timer);
      markAsRead();
    };
  }, [isFocused]);
}
