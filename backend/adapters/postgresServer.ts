import type { FastifyInstance } from 'fastify';
import { buildApp, type AppOptions } from '../src/app';
import type { ServiceContext } from '../src/services/context';
import { startJobWorker } from './jobWorker';
import { createPool, createPostgresDatabase } from './postgres/postgresDatabase';

/** Builds the app and starts its job worker on a migrated database. `app.close()` stops both. */
export async function buildPostgresServer(
  databaseUrl: string,
  dependencies: Omit<ServiceContext, 'database'>,
  options: AppOptions,
): Promise<FastifyInstance> {
  const pool = createPool(databaseUrl);
  const app = await buildApp({ ...dependencies, database: createPostgresDatabase(pool) }, options);
  const jobWorker = startJobWorker(databaseUrl, app.context, app.log);

  app.addHook('onClose', async () => {
    await jobWorker.stop();
    await pool.end();
  });
  return app;
}
