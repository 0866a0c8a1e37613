import { z } from 'zod';
import { idSchema, timestampSchema } from '../fields/fieldSchemas';
import { WRITE_OUTCOMES } from './latestSave';

export const revisionSchema = z.int32().min(0);

export const writeMetadataSchema = z.object({
  writeId: idSchema.optional().describe('Idempotency key: a repeat gets the first reply'),
  baseRevision: revisionSchema.optional().describe('The revision that was edited; 0 for a new record'),
  savedAgoMs: z.number().min(0).optional().describe('Milliseconds since Save was pressed'),
});
export type WriteMetadata = z.output<typeof writeMetadataSchema>;

export const publishRequestSchema = writeMetadataSchema.extend({
  revision: revisionSchema.optional().describe('The revision that the editor saw'),
});
export type PublishRequest = z.output<typeof publishRequestSchema>;

/** What a PUT body carries besides the record's content. */
export const saveRequestFields = { wardId: idSchema, ...writeMetadataSchema.shape };
export type SaveRequest<Content> = Content & WriteMetadata & { wardId: string };

/** What a reply carries besides the record's content. */
export const recordHeaderSchema = z.object({
  id: idSchema,
  wardId: idSchema,
  revision: revisionSchema,
  updatedAt: timestampSchema,
});
export type RecordHeader = z.output<typeof recordHeaderSchema>;

export const writeReplySchema = z.object({ outcome: z.enum(WRITE_OUTCOMES) });
export type WriteReply<Payload = unknown> = Payload & z.output<typeof writeReplySchema>;

export const refusalSchema = z.object({ code: z.string(), message: z.string() });
export type Refusal = z.output<typeof refusalSchema>;
