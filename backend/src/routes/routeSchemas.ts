import { idSchema } from '@prelude/domain/fields/fieldSchemas';
import { LIMITS } from '@prelude/domain/limits';
import { z } from 'zod';

export const idParams = z.object({ id: idSchema });

export const noContent = { 204: z.undefined().describe('Done') };

/** A read with an ETag serializes its own body, so `schema` only documents the reply. */
export function documentConditionalReply(schema: z.ZodType): Record<number, z.ZodType> {
  return { 200: schema, 304: z.undefined().describe('Unchanged since the ETag in If-None-Match') };
}

export const pageLimitSchema = z.coerce.number().int().min(1).max(LIMITS.pageSize).default(LIMITS.pageSize);

/** Fastify passes null for a request without a body; `schema` then parses an empty object. */
export function allowMissingBody<Schema extends z.ZodType>(schema: Schema) {
  return z.preprocess((body) => body ?? {}, schema);
}
