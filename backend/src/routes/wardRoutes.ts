import {
  nearbyQuerySchema,
  newWardSchema,
  wardChangesSchema,
  wardCodeSchema,
  wardPreviewSchema,
  wardSchema,
} from '@prelude/domain/wards/wardSchemas';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { findWardByCode, listNearbyWards } from '../services/wards/wardSearch';
import { createWard, deleteWard, regenerateWardCode, updateWard } from '../services/wards/wardSettings';
import { idParams, noContent } from './routeSchemas';

export const wardRoutes: FastifyPluginAsyncZod = async (app) => {
  const response = { 200: wardSchema };

  app.post('/wards', { schema: { body: newWardSchema, response } }, ({ caller, body }) =>
    createWard(caller, body),
  );

  app.patch(
    '/wards/:id',
    { schema: { params: idParams, body: wardChangesSchema, response } },
    ({ caller, params, body }) => updateWard(caller, params.id, body),
  );

  app.post('/wards/:id/code', { schema: { params: idParams, response } }, ({ caller, params }) =>
    regenerateWardCode(caller, params.id),
  );

  app.delete(
    '/wards/:id',
    { schema: { params: idParams, response: noContent } },
    async ({ caller, params }, reply) => {
      await deleteWard(caller, params.id);
      return reply.status(204).send();
    },
  );

  app.get(
    '/wards/by-code/:code',
    { schema: { params: z.object({ code: wardCodeSchema }), response: { 200: wardPreviewSchema } } },
    ({ caller, params }) => findWardByCode(caller, params.code),
  );

  app.get(
    '/wards/nearby',
    { schema: { querystring: nearbyQuerySchema, response: { 200: wardPreviewSchema.array() } } },
    ({ caller, query }) => listNearbyWards(caller, query),
  );
};
