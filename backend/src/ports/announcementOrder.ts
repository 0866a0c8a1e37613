import type { AnnouncementCursor } from './recordRepositories';

/** The order of AnnouncementRepository.list: by `startsAt`, then `id`, both descending. */
export function compareNewestFirst(left: AnnouncementCursor, right: AnnouncementCursor): number {
  return right.startsAt.getTime() - left.startsAt.getTime() || right.id.localeCompare(left.id, 'en');
}
