import { idSchema } from '@prelude/domain/fields/fieldSchemas';
import { deviceRegistrationSchema, deviceSettingSchema } from '@prelude/domain/notifications/deviceSchemas';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { registerDevice, unregisterDevice } from '../services/push/devices';
import { noContent } from './routeSchemas';

const deviceParams = z.object({ deviceId: idSchema });

export const deviceRoutes: FastifyPluginAsyncZod = async (app) => {
  app.put(
    '/devices/:deviceId/wards/:wardId',
    {
      schema: {
        params: deviceParams.extend({ wardId: idSchema }),
        body: deviceRegistrationSchema,
        response: { 200: deviceSettingSchema },
      },
    },
    ({ caller, params, body }) => registerDevice(caller, params, body),
  );

  app.delete(
    '/devices/:deviceId',
    { schema: { params: deviceParams, response: noContent } },
    async ({ caller, params }, reply) => {
      await unregisterDevice(caller, params.deviceId);
      return reply.status(204).send();
    },
  );
};
