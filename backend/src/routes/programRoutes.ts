import {
  programDetailsSchema,
  programRevisionSchema,
  requestItemsSchema,
  workingProgramSchema,
} from '@prelude/domain/programs/programSchemas';
import {
  publishRequestSchema,
  revisionSchema,
  saveRequestFields,
  writeMetadataSchema,
  writeReplySchema,
} from '@prelude/domain/writes/writeSchemas';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { PROGRAM_KIND } from '../services/programs/programKind';
import { publishProgram, unpublishProgram } from '../services/programs/programPublishing';
import { listRevisions } from '../services/programs/programReads';
import { saveProgram } from '../services/programs/programSaving';
import { addRecordDeletionRoute } from './recordDeletionRoute';
import { allowMissingBody, idParams, pageLimitSchema } from './routeSchemas';

const programBody = programDetailsSchema.extend({ ...saveRequestFields, items: requestItemsSchema });
const revisionsQuery = z.object({
  before: z.coerce.number().pipe(revisionSchema).optional(),
  limit: pageLimitSchema,
});
const response = { 200: workingProgramSchema.extend(writeReplySchema.shape) };

export const programRoutes: FastifyPluginAsyncZod = async (app) => {
  app.put(
    '/programs/:id',
    { schema: { params: idParams, body: programBody, response } },
    ({ caller, params, body }) => saveProgram(caller, params.id, body),
  );

  app.post(
    '/programs/:id/publish',
    { schema: { params: idParams, body: allowMissingBody(publishRequestSchema), response } },
    ({ caller, params, body }) => publishProgram(caller, params.id, body),
  );

  app.post(
    '/programs/:id/unpublish',
    { schema: { params: idParams, body: allowMissingBody(writeMetadataSchema), response } },
    ({ caller, params, body }) => unpublishProgram(caller, params.id, body),
  );

  app.get(
    '/programs/:id/revisions',
    {
      schema: {
        params: idParams,
        querystring: revisionsQuery,
        response: { 200: programRevisionSchema.array() },
      },
    },
    ({ caller, params, query }) => listRevisions(caller, params.id, query),
  );

  addRecordDeletionRoute(app, '/programs/:id', PROGRAM_KIND);
};
