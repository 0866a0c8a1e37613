import type { Repositories } from '../../ports/database';
import type { StoredMembership } from '../../ports/wardRepositories';
import { RefusalError } from '../refusalError';

export async function isLastAdmin(
  { memberships }: Repositories,
  membership: StoredMembership,
): Promise<boolean> {
  return membership.role === 'admin' && (await memberships.countAdmins(membership.wardId)) === 1;
}

/** The caller must hold the ward's lock. */
export async function assertNotLastAdmin(
  repositories: Repositories,
  membership: StoredMembership,
): Promise<void> {
  if (await isLastAdmin(repositories, membership)) {
    throw new RefusalError(
      409,
      'last_admin',
      'A ward needs at least one admin. Make someone else an admin first.',
    );
  }
}
