import { idSchema } from '@prelude/domain/fields/fieldSchemas';
import { LIMITS } from '@prelude/domain/limits';
import { z } from 'zod';

export const idParams = z.object({ id: idSchema });

export const noContent = { 204: z.undefined().describe('Done') };

export const notModified = { 304: z.undefined().describe('Unchanged since the ETag in If-None-Match') };

export const pageLimitSchema = z.coerce.number().int().min(1).max(LIMITS.pageSize).default(LIMITS.pageSize);

/** Fastify passes null for a request without a body; `schema` then parses an empty object. */
export function allowMissingBody<Schema extends z.ZodType>(schema: Schema) {
  return z.preprocess((body) => body ?? {}, schema);
}
