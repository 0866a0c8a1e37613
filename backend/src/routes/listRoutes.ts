import { missionaryContentSchema, missionarySchema } from '@prelude/domain/missionaries/missionarySchemas';
import { peopleImportSchema, personContentSchema, personSchema } from '@prelude/domain/people/personSchemas';
import {
  requestItemsSchema,
  templateContentSchema,
  templateSchema,
} from '@prelude/domain/programs/programSchemas';
import { saveRequestFields, writeReplySchema } from '@prelude/domain/writes/writeSchemas';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { MISSIONARY_KIND, saveMissionary } from '../services/lists/missionaries';
import { importPeople, PERSON_KIND, savePerson } from '../services/lists/people';
import { saveTemplate, TEMPLATE_KIND } from '../services/lists/templates';
import { addRecordDeletionRoute } from './recordDeletionRoute';
import { idParams } from './routeSchemas';

export const listRoutes: FastifyPluginAsyncZod = async (app) => {
  app.put(
    '/missionaries/:id',
    {
      schema: {
        params: idParams,
        body: missionaryContentSchema.safeExtend(saveRequestFields),
        response: { 200: missionarySchema.safeExtend(writeReplySchema.shape) },
      },
    },
    ({ caller, params, body }) => saveMissionary(caller, params.id, body),
  );

  app.put(
    '/people/:id',
    {
      schema: {
        params: idParams,
        body: personContentSchema.extend(saveRequestFields),
        response: { 200: personSchema.extend(writeReplySchema.shape) },
      },
    },
    ({ caller, params, body }) => savePerson(caller, params.id, body),
  );

  app.post(
    '/wards/:id/people',
    {
      schema: {
        params: idParams,
        body: peopleImportSchema,
        response: { 200: writeReplySchema.extend({ people: personSchema.array() }) },
      },
    },
    ({ caller, params, body }) => importPeople(caller, params.id, body),
  );

  app.put(
    '/templates/:id',
    {
      schema: {
        params: idParams,
        body: templateContentSchema.extend({ ...saveRequestFields, items: requestItemsSchema }),
        response: { 200: templateSchema.extend(writeReplySchema.shape) },
      },
    },
    ({ caller, params, body }) => saveTemplate(caller, params.id, body),
  );

  addRecordDeletionRoute(app, '/missionaries/:id', MISSIONARY_KIND);
  addRecordDeletionRoute(app, '/people/:id', PERSON_KIND);
  addRecordDeletionRoute(app, '/templates/:id', TEMPLATE_KIND);
};
