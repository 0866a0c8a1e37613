import type { RoleAssignment, TeamMember } from '@prelude/domain/access/accessSchemas';
import type { Repositories } from '../../ports/database';
import type { MembershipKey } from '../../ports/wardRepositories';
import type { Caller } from '../context';
import { RefusalError } from '../refusalError';
import { assertNotLastAdmin } from './lastAdmin';
import { runWardTransaction, type WardReader } from './wardAccess';
import { toTeamMember } from './wardReplies';

async function loadTeamMember({ memberships, users }: Repositories, key: MembershipKey) {
  const membership = await memberships.find(key);
  const user = await users.find(key.userId);
  if (!membership || !user)
    throw new RefusalError(404, 'not_found', 'That person no longer follows this ward.');
  return { membership, user };
}

export async function listTeamMembers({ repositories, wardId }: WardReader): Promise<TeamMember[]> {
  const rows = await repositories.memberships.listByWard(wardId);
  return rows.map(({ membership, user }) => toTeamMember(membership, user));
}

export function assignRole(
  caller: Caller,
  key: MembershipKey,
  assignment: RoleAssignment,
): Promise<TeamMember> {
  return runWardTransaction(
    caller,
    { wardId: key.wardId, minimumRole: 'admin' },
    async ({ repositories }) => {
      const { membership, user } = await loadTeamMember(repositories, key);
      if (assignment.role !== 'admin') await assertNotLastAdmin(repositories, membership);
      await repositories.memberships.update(key, assignment);
      // An older invite would otherwise let the member undo a demotion.
      await repositories.invites.revokePending(key.wardId, user.email);
      return toTeamMember({ ...membership, ...assignment }, user);
    },
  );
}

export function removeFollower(caller: Caller, key: MembershipKey): Promise<void> {
  return runWardTransaction(
    caller,
    { wardId: key.wardId, minimumRole: 'admin' },
    async ({ repositories }) => {
      const { membership, user } = await loadTeamMember(repositories, key);
      await assertNotLastAdmin(repositories, membership);
      await repositories.memberships.delete(key);
      await repositories.invites.revokePending(key.wardId, user.email);
      if (key.userId !== caller.userId) await repositories.removals.insert(key);
    },
  );
}

export function listRemovedFollowers({ repositories, wardId }: WardReader) {
  return repositories.removals.listByWard(wardId);
}

export function liftRemoval(caller: Caller, key: MembershipKey): Promise<void> {
  return runWardTransaction(caller, { wardId: key.wardId, minimumRole: 'admin' }, ({ repositories }) =>
    repositories.removals.delete(key),
  );
}
