import rateLimit from '@fastify/rate-limit';
import {
  sessionGrantSchema,
  signInRequestSchema,
  verifyRequestSchema,
} from '@prelude/domain/accounts/accountSchemas';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { sendSignInCode, verifySignInCode } from '../services/accounts/signIn';
import { noContent } from './routeSchemas';

export const signInRoutes: FastifyPluginAsyncZod = async (app) => {
  // A per-process flood guard in front of the database. The limits that users can meet are in quotas.ts.
  await app.register(rateLimit, { max: 5000, timeWindow: '1 minute' });

  app.post(
    '/auth/sign-in',
    { schema: { security: [], body: signInRequestSchema, response: noContent } },
    async (request, reply) => {
      await sendSignInCode(app.context, request.body.email, request.ip);
      return reply.status(204).send();
    },
  );

  app.post(
    '/auth/verify',
    { schema: { security: [], body: verifyRequestSchema, response: { 200: sessionGrantSchema } } },
    ({ body }) => verifySignInCode(app.context, body),
  );
};
