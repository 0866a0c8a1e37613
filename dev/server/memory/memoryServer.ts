import { buildApp, type AppOptions } from '@prelude/backend/src/app';
import type { ServiceContext } from '@prelude/backend/src/services/context';
import { deliverAnnouncement } from '@prelude/backend/src/services/push/delivery';
import type { FastifyInstance } from 'fastify';
import { createMemoryDatabase } from './memoryDatabase';

/** The real routes and services over in-memory repositories. */
export async function buildMemoryServer(
  dependencies: Omit<ServiceContext, 'database'>,
  options: AppOptions,
): Promise<FastifyInstance> {
  const database = createMemoryDatabase((announcementId) => {
    deliverAnnouncement(app.context, announcementId).catch((error: unknown) =>
      app.log.warn({ failure: error }, 'job failed'),
    );
  });
  const app = await buildApp({ ...dependencies, database }, options);
  return app;
}
