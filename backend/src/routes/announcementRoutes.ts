import { randomUUID } from 'node:crypto';
import {
  announcementContentSchema,
  announcementSchema,
  rejectionSchema,
} from '@prelude/domain/announcements/announcementSchemas';
import { idSchema } from '@prelude/domain/fields/fieldSchemas';
import {
  publishRequestSchema,
  writeMetadataSchema,
  writeReplySchema,
} from '@prelude/domain/writes/writeSchemas';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { ANNOUNCEMENT_KIND } from '../services/announcements/announcementRules';
import {
  publishAnnouncement,
  rejectAnnouncement,
  saveAnnouncement,
  submitAnnouncement,
} from '../services/announcements/announcementWrites';
import { findRecordWardId } from '../services/records/recordWrites';
import { addRecordDeletionRoute } from './recordDeletionRoute';
import { allowMissingBody, idParams } from './routeSchemas';

const createBody = announcementContentSchema.safeExtend({
  ...writeMetadataSchema.shape,
  id: idSchema.optional(),
});
const replaceBody = announcementContentSchema.safeExtend({
  ...writeMetadataSchema.shape,
  wardId: idSchema.optional(),
});
const response = { 200: announcementSchema.safeExtend(writeReplySchema.shape) };

export const announcementRoutes: FastifyPluginAsyncZod = async (app) => {
  app.post(
    '/wards/:id/announcements',
    { schema: { params: idParams, body: createBody, response } },
    ({ caller, params, body }) => {
      const { id = randomUUID(), ...request } = body;
      return saveAnnouncement(caller, id, { ...request, wardId: params.id });
    },
  );

  app.put(
    '/announcements/:id',
    { schema: { params: idParams, body: replaceBody, response } },
    async ({ caller, params, body }) => {
      const wardId = body.wardId ?? (await findRecordWardId(caller, ANNOUNCEMENT_KIND, params.id));
      return saveAnnouncement(caller, params.id, { ...body, wardId });
    },
  );

  app.post(
    '/announcements/:id/submit',
    { schema: { params: idParams, body: allowMissingBody(writeMetadataSchema), response } },
    ({ caller, params, body }) => submitAnnouncement(caller, params.id, body),
  );

  app.post(
    '/announcements/:id/publish',
    { schema: { params: idParams, body: allowMissingBody(publishRequestSchema), response } },
    ({ caller, params, body }) => publishAnnouncement(caller, params.id, body),
  );

  app.post(
    '/announcements/:id/reject',
    { schema: { params: idParams, body: rejectionSchema.extend(writeMetadataSchema.shape), response } },
    ({ caller, params, body }) => rejectAnnouncement(caller, params.id, body),
  );

  addRecordDeletionRoute(app, '/announcements/:id', ANNOUNCEMENT_KIND);
};
