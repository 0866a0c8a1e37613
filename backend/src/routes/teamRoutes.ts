import {
  inviteRequestSchema,
  inviteSchema,
  roleAssignmentSchema,
  teamMemberSchema,
} from '@prelude/domain/access/accessSchemas';
import { followSchema } from '@prelude/domain/accounts/accountSchemas';
import { idSchema } from '@prelude/domain/fields/fieldSchemas';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { acceptInvite, revokeInvite, sendInvite } from '../services/wards/invites';
import { assignRole, liftRemoval, removeFollower } from '../services/wards/team';
import { idParams, noContent } from './routeSchemas';

const memberParams = idParams.extend({ userId: idSchema });

export const teamRoutes: FastifyPluginAsyncZod = async (app) => {
  app.patch(
    '/wards/:id/members/:userId',
    { schema: { params: memberParams, body: roleAssignmentSchema, response: { 200: teamMemberSchema } } },
    ({ caller, params, body }) => assignRole(caller, { wardId: params.id, userId: params.userId }, body),
  );

  app.delete(
    '/wards/:id/members/:userId',
    { schema: { params: memberParams, response: noContent } },
    async ({ caller, params }, reply) => {
      await removeFollower(caller, { wardId: params.id, userId: params.userId });
      return reply.status(204).send();
    },
  );

  app.delete(
    '/wards/:id/removals/:userId',
    { schema: { params: memberParams, response: noContent } },
    async ({ caller, params }, reply) => {
      await liftRemoval(caller, { wardId: params.id, userId: params.userId });
      return reply.status(204).send();
    },
  );

  app.post(
    '/wards/:id/invites',
    { schema: { params: idParams, body: inviteRequestSchema, response: { 200: inviteSchema } } },
    ({ caller, params, body }) => sendInvite(caller, params.id, body),
  );

  app.post(
    '/invites/:id/accept',
    { schema: { params: idParams, response: { 200: followSchema } } },
    ({ caller, params }) => acceptInvite(caller, params.id),
  );

  app.delete(
    '/invites/:id',
    { schema: { params: idParams, response: noContent } },
    async ({ caller, params }, reply) => {
      await revokeInvite(caller, params.id);
      return reply.status(204).send();
    },
  );
};
