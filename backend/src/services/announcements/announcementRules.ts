import { GROUP_LABELS } from '@prelude/domain/access/groups';
import { includesRole } from '@prelude/domain/access/roles';
import type { StoredAnnouncement } from '../../ports/recordRepositories';
import type { StoredMembership } from '../../ports/wardRepositories';
import type { RecordKind } from '../records/recordKind';
import { RefusalError } from '../refusalError';

export function assertAuthor({ authorId }: StoredAnnouncement, { userId }: StoredMembership): void {
  if (authorId !== userId)
    throw new RefusalError(403, 'forbidden', 'Only its author can change this announcement.');
}

export function assertAudienceAllowed(
  { wholeWard, groups }: Pick<StoredAnnouncement, 'wholeWard' | 'groups'>,
  { auxGroup }: StoredMembership,
): void {
  if (auxGroup !== null && (wholeWard || groups.some((group) => group !== auxGroup))) {
    throw new RefusalError(
      403,
      'forbidden',
      `You can write announcements for ${GROUP_LABELS[auxGroup]} only.`,
    );
  }
}

export const ANNOUNCEMENT_KIND: RecordKind<StoredAnnouncement> = {
  noun: 'announcement',
  minimumRole: 'auxiliary',
  getRepository: ({ announcements }) => announcements,
  isVisibleToMembers: ({ status }) => status === 'published',
  // Publish advances savedAt.
  getStatusChangedAt: ({ status, savedAt }) => (status === 'published' ? savedAt : null),
  assertEditable(announcement, membership) {
    const { status } = announcement;
    if (includesRole(membership.role, 'editor') && (status === 'submitted' || status === 'published')) return;
    if (status === 'published') {
      throw new RefusalError(403, 'forbidden', 'This announcement is published. Ask an editor to change it.');
    }
    assertAuthor(announcement, membership);
  },
};
