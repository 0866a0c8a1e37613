import type {
  Invite,
  InviteRequest,
  RemovedFollower,
  RoleAssignment,
  TeamMember,
} from '@prelude/domain/access/accessSchemas';
import { callApi } from '../api/callApi';
import type { Session } from '../session/session';
import { refreshCache } from '../sync/refresh';

export async function fetchTeam(session: Session, wardId: string) {
  const [members, invites, removedFollowers] = await Promise.all([
    callApi<TeamMember[]>(session, { method: 'GET', path: `/wards/${wardId}/members` }),
    callApi<Invite[]>(session, { method: 'GET', path: `/wards/${wardId}/invites` }),
    callApi<RemovedFollower[]>(session, { method: 'GET', path: `/wards/${wardId}/removals` }),
  ]);
  return { members, invites, removedFollowers };
}

export async function sendInvite(
  session: Session,
  wardId: string,
  { email, role, auxGroup }: InviteRequest,
): Promise<void> {
  await callApi(session, {
    method: 'POST',
    path: `/wards/${wardId}/invites`,
    body: { email, role, auxGroup },
  });
}

export function revokeInvite(session: Session, inviteId: string): Promise<void> {
  return callApi(session, { method: 'DELETE', path: `/invites/${inviteId}` });
}

export async function assignRole(
  session: Session,
  { wardId, userId }: TeamMember,
  assignment: RoleAssignment,
): Promise<void> {
  await callApi(session, { method: 'PATCH', path: `/wards/${wardId}/members/${userId}`, body: assignment });
  if (userId === session.userId) await refreshCache(session);
}

export function removeFollower(session: Session, { wardId, userId }: TeamMember): Promise<void> {
  return callApi(session, { method: 'DELETE', path: `/wards/${wardId}/members/${userId}` });
}

export function liftRemoval(session: Session, wardId: string, userId: string): Promise<void> {
  return callApi(session, { method: 'DELETE', path: `/wards/${wardId}/removals/${userId}` });
}
