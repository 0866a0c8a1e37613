import { includesRole, type Role } from '@prelude/domain/access/roles';
import type { Repositories } from '../../ports/database';
import type { StoredMembership, StoredWard } from '../../ports/wardRepositories';
import { createSignInRequiredError, renewSession } from '../accounts/sessions';
import type { Caller, ServiceContext } from '../context';
import { RefusalError } from '../refusalError';
import { getCachedWardDate } from './wardDateCache';

const MESSAGE_BY_MINIMUM_ROLE: Record<Role, string> = {
  member: 'You don’t follow this ward.',
  auxiliary: 'Only this ward’s leaders can do that.',
  editor: 'Only this ward’s editors and admins can do that.',
  admin: 'Only this ward’s admins can do that.',
};

export function createForbiddenError(minimumRole: Role): RefusalError {
  return new RefusalError(403, 'forbidden', MESSAGE_BY_MINIMUM_ROLE[minimumRole]);
}

/** An authorized read of one ward. */
export interface WardReader extends Pick<StoredWard, 'timeZone' | 'contentVersion' | 'workspaceVersion'> {
  repositories: Repositories;
  wardId: string;
  userId: string;
  role: Role;
  today: string;
}

export async function authorizeWardRead(
  context: ServiceContext,
  { tokenHash, wardId, minimumRole }: { tokenHash: string; wardId: string; minimumRole: Role },
): Promise<WardReader> {
  const { repositories } = context.database;
  const access = await repositories.wards.findAccess(tokenHash, wardId);
  if (!access) throw createSignInRequiredError();
  await renewSession(context, access.session);

  const { session, role, ward } = access;
  if (!ward || !role || !includesRole(role, minimumRole)) throw createForbiddenError(minimumRole);
  const today = getCachedWardDate(context.getNow(), ward.timeZone);
  return { repositories, wardId, userId: session.userId, role, today, ...ward };
}

/** An authorized transaction that holds the ward's lock. */
export interface WardWriter {
  repositories: Repositories;
  ward: StoredWard;
  membership: StoredMembership;
  now: Date;
}

/** Checks the role after taking the lock, so a concurrent demotion cannot be missed. */
export function runWardTransaction<Result>(
  caller: Caller,
  { wardId, minimumRole }: { wardId: string; minimumRole: Role },
  callback: (writer: WardWriter) => Promise<Result>,
): Promise<Result> {
  // Read before the lock: time spent waiting for it must not make a save look newer.
  const now = caller.getNow();
  return caller.database.runTransaction(async (repositories) => {
    const ward = await repositories.wards.lock(wardId);
    const membership = await repositories.memberships.find({ wardId, userId: caller.userId });
    if (!ward || !membership || !includesRole(membership.role, minimumRole))
      throw createForbiddenError(minimumRole);
    return callback({ repositories, ward, membership, now });
  });
}
