import type { FastifyInstance } from 'fastify';
import { buildApp, type AppOptions } from '../src/app';
import type { ServiceContext } from '../src/services/context';
import { JOB_CONCURRENCY, startJobWorker } from './jobWorker';
import { createPool, createPostgresDatabase } from './postgres/postgresDatabase';

/** Builds the app and starts its job worker on a migrated database. `app.close()` stops both. */
export async function buildPostgresServer(
  databaseUrl: string,
  dependencies: Omit<ServiceContext, 'database'>,
  options: AppOptions,
): Promise<FastifyInstance> {
  const requestPool = createPool(databaseUrl);
  // The extra connection holds graphile-worker's LISTEN.
  const jobPool = createPool(databaseUrl, JOB_CONCURRENCY + 1);
  const app = await buildApp({ ...dependencies, database: createPostgresDatabase(requestPool) }, options);
  const jobWorker = await startJobWorker(jobPool, app.context, app.log);

  app.addHook('onClose', async () => {
    await jobWorker.stop();
    await Promise.all([requestPool.end(), jobPool.end()]);
  });
  return app;
}
