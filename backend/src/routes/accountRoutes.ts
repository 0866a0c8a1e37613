import { accountSchema, profileSchema } from '@prelude/domain/accounts/accountSchemas';
import { wardPreviewSchema } from '@prelude/domain/wards/wardSchemas';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { deleteAccount, listSoleAdminWards } from '../services/accounts/accountDeletion';
import { renameAccount } from '../services/accounts/profile';
import { revokeSession } from '../services/accounts/sessions';
import { noContent } from './routeSchemas';

export const accountRoutes: FastifyPluginAsyncZod = async (app) => {
  app.post('/auth/sign-out', { schema: { response: noContent } }, async ({ caller }, reply) => {
    await revokeSession(caller);
    return reply.status(204).send();
  });

  app.patch(
    '/me',
    { schema: { body: profileSchema, response: { 200: accountSchema } } },
    ({ caller, body }) => renameAccount(caller, body.displayName),
  );

  app.get(
    '/me/sole-admin-wards',
    { schema: { response: { 200: wardPreviewSchema.array() } } },
    ({ caller }) => listSoleAdminWards(caller.database.repositories, caller.userId),
  );

  app.delete('/me', { schema: { response: noContent } }, async ({ caller }, reply) => {
    await deleteAccount(caller);
    return reply.status(204).send();
  });
};
