import { GROUP_LABELS, type Group } from './groups';

/** Ordered by privilege: each role includes the ones before it. */
export const ROLES = ['member', 'auxiliary', 'editor', 'admin'] as const;
export type Role = (typeof ROLES)[number];

export const ROLE_LABELS: Record<Role, string> = {
  member: 'Member',
  auxiliary: 'Auxiliary leader',
  editor: 'Editor',
  admin: 'Admin',
};

export const ROLE_DESCRIPTIONS: Record<Role, string> = {
  member: 'Members read the program, announcements and missionaries.',
  auxiliary: 'Auxiliary leaders write announcements for their group, for an editor to publish.',
  editor: 'Editors build programs, publish announcements and keep the ward’s lists.',
  admin: 'Admins do all that editors do, and manage the ward’s settings and team.',
};

export function includesRole(role: Role, minimumRole: Role): boolean {
  return ROLES.indexOf(role) >= ROLES.indexOf(minimumRole);
}

/** "Editor", or "Young Women leader" for an auxiliary leader. */
export function describeAssignment({ role, auxGroup }: { role: Role; auxGroup: Group | null }): string {
  return auxGroup ? `${GROUP_LABELS[auxGroup]} leader` : ROLE_LABELS[role];
}
