import { z } from 'zod';
import { emailSchema, idSchema, timestampSchema } from '../fields/fieldSchemas';
import { GROUPS } from './groups';
import { ROLES } from './roles';

const groupSchema = z.enum(GROUPS, 'Choose a group.');

export const groupListSchema = z
  .array(groupSchema)
  .overwrite((groups) => GROUPS.filter((group) => groups.includes(group)));

export const roleFields = {
  role: z.enum(ROLES, 'Choose a role.'),
  auxGroup: groupSchema.nullable().default(null),
};

export const roleAssignmentSchema = z
  .object(roleFields)
  .refine(({ role, auxGroup }) => role !== 'auxiliary' || auxGroup !== null, {
    path: ['auxGroup'],
    error: 'Choose the group that this leader serves.',
  })
  .overwrite((assignment) =>
    assignment.role === 'auxiliary' ? assignment : { ...assignment, auxGroup: null },
  );
export type RoleAssignment = z.output<typeof roleAssignmentSchema>;

export const inviteRequestSchema = roleAssignmentSchema.safeExtend({ email: emailSchema });
export type InviteRequest = z.output<typeof inviteRequestSchema>;

export const INVITE_STATUSES = ['pending', 'accepted', 'revoked'] as const;

export const inviteSchema = z.object({
  id: idSchema,
  wardId: idSchema,
  email: emailSchema,
  ...roleFields,
  status: z.enum(INVITE_STATUSES),
  expiresAt: timestampSchema,
});
export type Invite = z.output<typeof inviteSchema>;

export const removedFollowerSchema = z.object({
  userId: idSchema,
  displayName: z.string(),
  email: emailSchema,
});
export type RemovedFollower = z.output<typeof removedFollowerSchema>;

export const teamMemberSchema = removedFollowerSchema.extend({
  wardId: idSchema,
  ...roleFields,
  joinedAt: timestampSchema,
});
export type TeamMember = z.output<typeof teamMemberSchema>;
