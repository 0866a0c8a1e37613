import type { Announcement } from './announcementSchemas';

type Publication = Pick<Announcement, 'id' | 'publishedAt'>;

/**
 * A device keeps one timestamp per ward, and announcements published after it are unread.
 * Returns how far it can advance once `shown` were seen, without passing an `unread` one that was not.
 */
export function computeSeenUntil(
  unread: readonly Publication[],
  shown: readonly Publication[],
): string | undefined {
  const shownIds = new Set(shown.map(({ id }) => id));
  const listTimes = (entries: readonly Publication[]) =>
    entries.flatMap(({ publishedAt }) => publishedAt ?? []).sort();
  const [firstUnseenTime] = listTimes(unread.filter(({ id }) => !shownIds.has(id)));
  return listTimes(unread)
    .filter((time) => firstUnseenTime === undefined || time < firstUnseenTime)
    .at(-1);
}
