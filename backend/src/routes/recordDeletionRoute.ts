import { writeMetadataSchema, writeReplySchema } from '@prelude/domain/writes/writeSchemas';
import type { FastifyInstance } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type { StoredRecord } from '../ports/recordRepositories';
import type { RecordKind } from '../services/records/recordKind';
import { deleteRecord } from '../services/records/recordStorage';
import { allowMissingBody, idParams } from './routeSchemas';

const schema = {
  params: idParams,
  body: allowMissingBody(writeMetadataSchema),
  response: { 200: writeReplySchema },
};

export function addRecordDeletionRoute<Stored extends StoredRecord>(
  app: FastifyInstance,
  url: string,
  kind: RecordKind<Stored>,
): void {
  app
    .withTypeProvider<ZodTypeProvider>()
    .delete(url, { schema }, ({ caller, params, body }) =>
      deleteRecord(caller, kind, { ...body, id: params.id }),
    );
}
