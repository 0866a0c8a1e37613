import { includesRole, type Role } from '@prelude/domain/access/roles';
import { announcementSchema } from '@prelude/domain/announcements/announcementSchemas';
import { allowBlank, dateSchema, idSchema, timestampSchema } from '@prelude/domain/fields/fieldSchemas';
import { missionarySchema } from '@prelude/domain/missionaries/missionarySchemas';
import { personSchema } from '@prelude/domain/people/personSchemas';
import { programSchema, templateSchema, workingProgramSchema } from '@prelude/domain/programs/programSchemas';
import {
  wardContentSchema,
  wardUsageSchema,
  wardWorkspaceSchema,
} from '@prelude/domain/wards/snapshotSchemas';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { requireWardRole } from '../middlewares/requireWardRole';
import { createWardReadCache, type ReadScope } from '../plugins/wardReadCache';
import { listVisibleAnnouncements } from '../services/announcements/announcementReads';
import { listMissionaries } from '../services/lists/missionaries';
import { listPeople } from '../services/lists/people';
import { listTemplates } from '../services/lists/templates';
import {
  getPublishedProgram,
  getWorkingProgram,
  listPublishedPrograms,
  listWorkingPrograms,
} from '../services/programs/programReads';
import { loadWardContent, loadWardUsage, loadWardWorkspace } from '../services/wards/snapshots';
import { createForbiddenError, type WardReader } from '../services/wards/wardAccess';
import { documentConditionalReply, idParams, pageLimitSchema } from './routeSchemas';

const MINIMUM_ID = '00000000-0000-0000-0000-000000000000';

const viewQuery = z.object({ view: z.enum(['published', 'working']).default('published') });
const programsQuery = viewQuery.extend({
  from: allowBlank(dateSchema),
  before: allowBlank(dateSchema),
  limit: pageLimitSchema,
});
const announcementsQuery = z.object({
  before: timestampSchema.optional().describe('The startsAt of the previous page’s last entry'),
  beforeId: idSchema.default(MINIMUM_ID).describe('The id of that entry'),
  limit: pageLimitSchema,
});
const programInAnyView = z.union([programSchema, workingProgramSchema]);

function assertCanReadWorkingCopies({ role }: WardReader): void {
  if (!includesRole(role, 'editor')) throw createForbiddenError('editor');
}

export const wardReadRoutes: FastifyPluginAsyncZod = async (app) => {
  const sendCached = createWardReadCache();

  function addRead<Body>(
    url: string,
    minimumRole: Role,
    scope: ReadScope,
    replySchema: z.ZodType<Body>,
    loadBody: (reader: WardReader) => Promise<Body>,
  ) {
    const schema = { params: idParams, response: documentConditionalReply(replySchema) };
    app.get(url, { schema, preHandler: requireWardRole(minimumRole) }, (request, reply) =>
      sendCached(request, reply, scope, loadBody),
    );
  }

  addRead('/wards/:id/content', 'member', 'content', wardContentSchema, loadWardContent);
  addRead('/wards/:id/missionaries', 'member', 'content', missionarySchema.array(), listMissionaries);
  addRead('/wards/:id/workspace', 'auxiliary', 'workspace', wardWorkspaceSchema, loadWardWorkspace);
  addRead('/wards/:id/usage', 'editor', 'content', wardUsageSchema, loadWardUsage);
  addRead('/wards/:id/people', 'editor', 'workspace', personSchema.array(), listPeople);
  addRead('/wards/:id/templates', 'editor', 'workspace', templateSchema.array(), listTemplates);

  const preHandler = requireWardRole('member');

  app.get(
    '/wards/:id/programs',
    {
      preHandler,
      schema: {
        params: idParams,
        querystring: programsQuery,
        response: documentConditionalReply(programInAnyView.array()),
      },
    },
    (request, reply) => {
      const { view, ...range } = request.query;
      if (view === 'published')
        return sendCached(request, reply, 'content', (reader) => listPublishedPrograms(reader, range));
      assertCanReadWorkingCopies(request.reader);
      return sendCached(request, reply, 'workspace', (reader) => listWorkingPrograms(reader, range));
    },
  );

  app.get(
    '/wards/:id/programs/:programId',
    {
      preHandler,
      schema: {
        params: idParams.extend({ programId: idSchema }),
        querystring: viewQuery,
        response: documentConditionalReply(programInAnyView),
      },
    },
    (request, reply) => {
      const { programId } = request.params;
      if (request.query.view === 'published') {
        return sendCached(request, reply, 'content', (reader) => getPublishedProgram(reader, programId));
      }
      assertCanReadWorkingCopies(request.reader);
      return sendCached(request, reply, 'workspace', (reader) => getWorkingProgram(reader, programId));
    },
  );

  app.get(
    '/wards/:id/announcements',
    {
      preHandler,
      schema: {
        params: idParams,
        querystring: announcementsQuery,
        response: documentConditionalReply(announcementSchema.array()),
      },
    },
    (request, reply) => {
      const { before, beforeId, limit } = request.query;
      const cursor = before === undefined ? undefined : { startsAt: new Date(before), id: beforeId };
      return sendCached(request, reply, 'workspace', (reader) =>
        listVisibleAnnouncements(reader, { cursor, limit }),
      );
    },
  );
};
