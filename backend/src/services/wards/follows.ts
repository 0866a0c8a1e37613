import type { RoleAssignment } from '@prelude/domain/access/accessSchemas';
import type { Follow, FollowRequest, LastViewedRequest } from '@prelude/domain/accounts/accountSchemas';
import { LIMITS } from '@prelude/domain/limits';
import type { Repositories } from '../../ports/database';
import type { MembershipKey, StoredMembership } from '../../ports/wardRepositories';
import { lockUser } from '../accounts/profile';
import type { Caller } from '../context';
import { subtractDuration } from '../durations';
import { RefusalError } from '../refusalError';
import { assertNotLastAdmin } from './lastAdmin';
import { createForbiddenError, runWardTransaction } from './wardAccess';
import { toFollow } from './wardReplies';
import { findWardByCode } from './wardSearch';

/** The caller must hold the user's lock, which makes the follow limit exact. */
export async function insertMembership(
  { memberships }: Repositories,
  fields: MembershipKey & RoleAssignment & { joinedAt: Date },
): Promise<StoredMembership> {
  const follows = await memberships.listByUser(fields.userId);
  if (follows.length >= LIMITS.followsPerAccount) {
    const message = `You can follow up to ${LIMITS.followsPerAccount} wards. Unfollow one first.`;
    throw new RefusalError(400, 'limit_reached', message);
  }
  const membership = { ...fields, lastViewedProgramId: null, lastViewedAt: null, notificationChoices: null };
  await memberships.insert(membership);
  return membership;
}

export async function followWard(caller: Caller, request: FollowRequest): Promise<Follow> {
  const wardId = request.code ? (await findWardByCode(caller, request.code)).id : request.wardId;

  return caller.database.runTransaction(async (repositories) => {
    await lockUser(repositories, caller.userId);
    const ward = wardId ? await repositories.wards.lockShared(wardId) : undefined;
    const codeRequiredError = new RefusalError(
      403,
      'code_required',
      'You need this ward’s code to follow it.',
    );
    if (!ward) throw codeRequiredError;

    const key = { wardId: ward.id, userId: caller.userId };
    const existingMembership = await repositories.memberships.find(key);
    if (existingMembership) return toFollow(existingMembership, ward);

    const isListedInNearby = ward.lat !== null;
    if (request.code !== ward.code && !isListedInNearby) throw codeRequiredError;
    if (await repositories.removals.exists(key)) {
      throw new RefusalError(
        403,
        'removed',
        'An admin removed you from this ward. Ask them to let you back in.',
      );
    }
    const joinedAt = caller.getNow();
    return toFollow(
      await insertMembership(repositories, { ...key, role: 'member', auxGroup: null, joinedAt }),
      ward,
    );
  });
}

export function unfollowWard(caller: Caller, wardId: string): Promise<void> {
  return runWardTransaction(
    caller,
    { wardId, minimumRole: 'member' },
    async ({ repositories, membership }) => {
      await assertNotLastAdmin(repositories, membership);
      await repositories.memberships.delete(membership);
    },
  );
}

/** Takes no ward lock: a whole ward calls this in the same minute. */
export function recordLastViewed(caller: Caller, wardId: string, request: LastViewedRequest): Promise<void> {
  const { lastViewedProgramId, viewedAgoMs } = request;
  const lastViewedAt = subtractDuration(caller.getNow(), viewedAgoMs);
  return caller.database.runTransaction(async ({ memberships, publications }) => {
    const membership = await memberships.find({ wardId, userId: caller.userId });
    if (!membership) throw createForbiddenError('member');
    const [publication] = await publications.findMany([lastViewedProgramId]);
    if (publication?.wardId !== wardId) {
      throw new RefusalError(404, 'not_found', 'This ward has no such published program.');
    }
    if (membership.lastViewedAt && membership.lastViewedAt > lastViewedAt) return;
    await memberships.update(membership, { lastViewedProgramId, lastViewedAt });
  });
}
