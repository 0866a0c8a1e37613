import { migrateDatabase } from '@prelude/backend/adapters/postgres/migrateDatabase';
import { buildPostgresServer } from '@prelude/backend/adapters/postgresServer';
import { buildMemoryServer } from '../../dev/server/memory/memoryServer';
import { addFaultSwitch } from '../../dev/server/standIns/faultSwitch';
import { createMailInbox } from '../../dev/server/standIns/mailInbox';
import { createPushOutbox } from '../../dev/server/standIns/pushOutbox';
import { TEST_APP_SECRET } from './serverProcess';
import { createThrowawayDatabase } from './throwawayDatabase';

export const STORE_NAMES = ['memory', 'postgres'] as const;

/** The API in this process, on either store, with mail and push stand-ins. Set `clock.now` to fix its time. */
export async function startInProcessApi(storeName: (typeof STORE_NAMES)[number]) {
  const clock: { now?: Date } = {};
  const inbox = createMailInbox();
  const pushOutbox = createPushOutbox();
  const dependencies = {
    mailer: inbox,
    pushSender: pushOutbox,
    appSecret: TEST_APP_SECRET,
    publicUrl: 'https://prelude.example',
    getNow: () => new Date(clock.now ?? Date.now()),
  };

  const database = storeName === 'postgres' ? await createThrowawayDatabase() : undefined;
  if (database) await migrateDatabase(database.url);
  const options = { logLevel: 'silent' } as const;
  const app = await (database
    ? buildPostgresServer(database.url, dependencies, options)
    : buildMemoryServer(dependencies, options));
  const faultSwitch = addFaultSwitch(app);
  const url = await app.listen({ port: 0, host: '127.0.0.1' });

  async function stop(): Promise<void> {
    await app.close();
    await database?.drop();
  }

  return { url, context: app.context, app, database, clock, inbox, pushOutbox, faultSwitch, stop };
}
export type InProcessApi = Awaited<ReturnType<typeof startInProcessApi>>;
