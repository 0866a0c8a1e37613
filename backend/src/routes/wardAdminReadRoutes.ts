import { inviteSchema, removedFollowerSchema, teamMemberSchema } from '@prelude/domain/access/accessSchemas';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { requireWardRole } from '../middlewares/requireWardRole';
import { listPendingInvites } from '../services/wards/invites';
import { listRemovedFollowers, listTeamMembers } from '../services/wards/team';
import { exportWard } from '../services/wards/wardExport';
import { idParams } from './routeSchemas';

export const wardAdminReadRoutes: FastifyPluginAsyncZod = async (app) => {
  app.addHook<{ Params: { id: string } }>('preHandler', requireWardRole('admin'));

  app.get(
    '/wards/:id/members',
    { schema: { params: idParams, response: { 200: teamMemberSchema.array() } } },
    ({ reader }) => listTeamMembers(reader),
  );

  app.get(
    '/wards/:id/removals',
    { schema: { params: idParams, response: { 200: removedFollowerSchema.array() } } },
    ({ reader }) => listRemovedFollowers(reader),
  );

  app.get(
    '/wards/:id/invites',
    { schema: { params: idParams, response: { 200: inviteSchema.array() } } },
    ({ reader }) => listPendingInvites(reader),
  );

  app.get('/wards/:id/export', { schema: { params: idParams } }, ({ reader }) => exportWard(reader));
};
