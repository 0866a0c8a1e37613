import {
  followRequestSchema,
  followSchema,
  lastViewedRequestSchema,
} from '@prelude/domain/accounts/accountSchemas';
import { idSchema } from '@prelude/domain/fields/fieldSchemas';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { followWard, recordLastViewed, unfollowWard } from '../services/wards/follows';
import { noContent } from './routeSchemas';

const followParams = z.object({ wardId: idSchema });

export const followRoutes: FastifyPluginAsyncZod = async (app) => {
  app.post(
    '/follows',
    { schema: { body: followRequestSchema, response: { 200: followSchema } } },
    ({ caller, body }) => followWard(caller, body),
  );

  app.patch(
    '/follows/:wardId',
    { schema: { params: followParams, body: lastViewedRequestSchema, response: noContent } },
    async ({ caller, params, body }, reply) => {
      await recordLastViewed(caller, params.wardId, body);
      return reply.status(204).send();
    },
  );

  app.delete(
    '/follows/:wardId',
    { schema: { params: followParams, response: noContent } },
    async ({ caller, params }, reply) => {
      await unfollowWard(caller, params.wardId);
      return reply.status(204).send();
    },
  );
};
