import { randomUUID } from 'node:crypto';
import type { Invite, InviteRequest } from '@prelude/domain/access/accessSchemas';
import { includesRole } from '@prelude/domain/access/roles';
import type { Follow } from '@prelude/domain/accounts/accountSchemas';
import type { Repositories } from '../../ports/database';
import type { StoredInvite } from '../../ports/wardRepositories';
import { lockUser } from '../accounts/profile';
import { createQuota } from '../accounts/quotas';
import type { Caller } from '../context';
import { addDuration, DAY_MS } from '../durations';
import { composeInvitationMail } from '../mail/mailMessages';
import { RefusalError } from '../refusalError';
import { insertMembership } from './follows';
import { createForbiddenError, runWardTransaction, type WardReader } from './wardAccess';
import { toFollow, toInvite } from './wardReplies';

const INVITE_LIFETIME_MS = 14 * DAY_MS;

export async function listPendingInvites({ repositories, wardId }: WardReader): Promise<Invite[]> {
  const invites = await repositories.invites.listPendingByWard(wardId);
  return invites.map(toInvite);
}

/** Replaces any pending invite to the same address, so it also serves as Resend. */
export async function sendInvite(caller: Caller, wardId: string, request: InviteRequest): Promise<Invite> {
  const quota = createQuota(caller, 'invitations', caller.userId);
  const expiresAt = addDuration(caller.getNow(), INVITE_LIFETIME_MS);
  const invite: StoredInvite = { ...request, id: randomUUID(), wardId, status: 'pending', expiresAt };

  const mail = await runWardTransaction(
    caller,
    { wardId, minimumRole: 'admin' },
    async ({ repositories, ward }) => {
      await quota.assertAvailable(repositories);
      await quota.consume(repositories);
      await repositories.invites.revokePending(wardId, invite.email);
      await repositories.invites.upsert(invite);
      const inviterName = (await repositories.users.find(caller.userId))?.displayName ?? '';
      return composeInvitationMail({ invite, inviterName, wardName: ward.name, publicUrl: caller.publicUrl });
    },
  );

  try {
    await caller.mailer.send(mail);
  } catch (cause) {
    const message =
      'The invitation is saved, but we couldn’t send the email. Check the address, or resend it later.';
    throw new RefusalError(503, 'mail_unavailable', message, { cause });
  }
  return toInvite(invite);
}

/** Reads the invite again under its ward's lock, so that a concurrent accept or revoke is seen. */
async function lockInvite({ invites, wards }: Repositories, inviteId: string) {
  const unlockedInvite = await invites.find(inviteId);
  const ward = unlockedInvite && (await wards.lock(unlockedInvite.wardId));
  const invite = await invites.find(inviteId);
  if (!ward || !invite) throw new RefusalError(404, 'not_found', 'This invitation no longer exists.');
  return { invite, ward };
}

export function acceptInvite(caller: Caller, inviteId: string): Promise<Follow> {
  return caller.database.runTransaction(async (repositories) => {
    const user = await lockUser(repositories, caller.userId);
    const { invite, ward } = await lockInvite(repositories, inviteId);
    if (invite.email !== user.email) {
      throw new RefusalError(403, 'forbidden', 'This invitation is for another email address.');
    }
    if (invite.status !== 'pending' || invite.expiresAt <= caller.getNow()) {
      throw new RefusalError(
        409,
        'invite_closed',
        'This invitation was used, withdrawn or has expired. Ask for a new one.',
      );
    }

    const key = { wardId: ward.id, userId: user.id };
    const assignment = { role: invite.role, auxGroup: invite.auxGroup };
    await repositories.invites.upsert({ ...invite, status: 'accepted' });
    await repositories.removals.delete(key);

    const membership = await repositories.memberships.find(key);
    if (!membership) {
      return toFollow(
        await insertMembership(repositories, { ...key, ...assignment, joinedAt: caller.getNow() }),
        ward,
      );
    }
    const wouldLowerRole = !includesRole(invite.role, membership.role);
    if (wouldLowerRole) return toFollow(membership, ward);
    await repositories.memberships.update(key, assignment);
    return toFollow({ ...membership, ...assignment }, ward);
  });
}

/** An admin withdraws the invite, or its recipient declines it. */
export function revokeInvite({ database, userId }: Caller, inviteId: string): Promise<void> {
  return database.runTransaction(async (repositories) => {
    const user = await lockUser(repositories, userId);
    const { invite } = await lockInvite(repositories, inviteId);
    const membership = await repositories.memberships.find({ wardId: invite.wardId, userId });
    if (membership?.role !== 'admin' && invite.email !== user.email) throw createForbiddenError('admin');
    if (invite.status === 'accepted') {
      throw new RefusalError(409, 'invite_closed', 'This invitation was already accepted.');
    }
    await repositories.invites.upsert({ ...invite, status: 'revoked' });
  });
}
