import swagger from '@fastify/swagger';
import { refusalSchema } from '@prelude/domain/writes/writeSchemas';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';

export async function registerOpenApi(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Prelude', version: '1.0.0' },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
      security: [{ session: [] }],
    },
    transform(route) {
      const response = { ...(route.schema?.response as object | undefined), default: refusalSchema };
      return jsonSchemaTransform({ ...route, schema: { ...route.schema, response } });
    },
  });
}
