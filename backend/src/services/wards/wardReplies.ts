import type { Invite, TeamMember } from '@prelude/domain/access/accessSchemas';
import type { Role } from '@prelude/domain/access/roles';
import type { Follow } from '@prelude/domain/accounts/accountSchemas';
import type { Ward, WardPreview } from '@prelude/domain/wards/wardSchemas';
import type { StoredUser } from '../../ports/accountRepositories';
import type { StoredFollow, StoredInvite, StoredMembership, WardDetails } from '../../ports/wardRepositories';

export function toWardPreview({ id, name, meetingWeekday, meetingTime, timeZone }: WardDetails): WardPreview {
  return { id, name, meetingWeekday, meetingTime, timeZone };
}

export function toWard(ward: WardDetails, viewerRole: Role): Ward {
  return {
    lat: ward.lat,
    lng: ward.lng,
    hymnUrlPattern: ward.hymnUrlPattern,
    code: viewerRole === 'admin' ? ward.code : null,
    // Last, because in Node 20 fields after a leading spread are slow, and every refresh builds this.
    ...toWardPreview(ward),
  };
}

export function toFollow(membership: StoredFollow['membership'], ward: WardDetails): Follow {
  return {
    wardId: ward.id,
    ward: toWard(ward, membership.role),
    role: membership.role,
    auxGroup: membership.auxGroup,
    lastViewedProgramId: membership.lastViewedProgramId,
    lastViewedAt: membership.lastViewedAt?.toISOString() ?? null,
    notificationChoices: membership.notificationChoices,
  };
}

export function toTeamMember(membership: StoredMembership, { displayName, email }: StoredUser): TeamMember {
  const { wardId, userId, role, auxGroup, joinedAt } = membership;
  return { wardId, userId, role, auxGroup, joinedAt: joinedAt.toISOString(), displayName, email };
}

export function toInvite(invite: StoredInvite): Invite {
  return { ...invite, expiresAt: invite.expiresAt.toISOString() };
}
